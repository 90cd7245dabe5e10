import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStartAlignment } from '../../../components/useStartAlignment';
import { CardText, FollowsText } from '../../parts/CardWords';

interface FileRowProps extends PropsWithChildren {
  face: ReactNode;
  name: string;
  detail: ReactNode;
}

/** An icon beside a name and one line under it. Children take the name's place. */
export function FileRow({ face, ...words }: FileRowProps): ReactElement {
  return (
    <FollowsText text={words.name} style={styles.row}>
      <View style={styles.face}>{face}</View>
      <Words {...words} />
    </FollowsText>
  );
}

function Words({ name, detail, children }: Omit<FileRowProps, 'face'>): ReactElement {
  const start = useStartAlignment();
  return (
    <View style={styles.words}>
      {children || (
        <CardText numberOfLines={1} ellipsizeMode="middle" style={[FILE_TEXT.name, start]}>
          {name}
        </CardText>
      )}
      {typeof detail === 'string' ? (
        <CardText isHint numberOfLines={1} style={[FILE_TEXT.detail, start]}>
          {detail}
        </CardText>
      ) : (
        detail
      )}
    </View>
  );
}

export const FILE_TEXT = StyleSheet.create({
  name: { fontWeight: '600', lineHeight: 20 },
  detail: { fontSize: 13, lineHeight: 18 },
});

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  face: { width: 32, height: 32, alignItems: 'center', justifyContent: 'center' },
  words: { flex: 1 },
});

import type { CardNode } from '@corkloom/core';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { PendingChip } from '../../components/PendingChip';
import { makeStyles } from '../../theme/theme';
import { useEditor } from '../context';
import type { TypingSession } from '../editor/Typing';
import { CardBody } from '../parts/CardBody';
import { CardHostContext } from '../parts/cardHost';
import { useCardLook } from '../parts/useCardLook';
import { OutlineMenu } from './OutlineMenu';
import { useOutlineHost } from './useOutlineHost';

interface OutlineCardProps {
  node: CardNode;
  session: TypingSession | null;
  isSelected: boolean;
}

export const OutlineCard = memo(function ListedCard({
  node,
  session,
  isSelected,
}: OutlineCardProps): ReactElement {
  const styles = useStyles();
  const { typing } = useEditor();
  const { host, claim } = useOutlineHost();
  const look = useCardLook(node.record);

  const edit = (): void => {
    const pressed = claim.current;
    claim.current = undefined;
    if (!session || pressed?.by === 'words')
      typing.start(node.id, {
        place: 'outline',
        field: pressed?.by === 'words' ? pressed.field : undefined,
      });
  };
  return (
    <View style={styles.row}>
      {/* Not a button to a screen reader, which would then skip the controls inside. Its menu has Edit. */}
      <Pressable
        testID={`outline-${node.id}`}
        accessible={false}
        tabIndex={-1}
        style={[look, styles.card, isSelected && styles.selected]}
        onPress={edit}
      >
        <CardHostContext value={host}>
          <CardBody card={node.record} session={session} place="outline" />
        </CardHostContext>
      </Pressable>
      <PendingChip id={node.id} style={styles.chip} />
      <OutlineMenu node={node} />
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  card: { flex: 1, minHeight: 44, borderRadius: 10, overflow: 'hidden' },
  selected: { borderColor: colors.blue, boxShadow: `0 0 0 1px ${colors.blue}` },
  chip: { position: 'absolute', end: 54, bottom: -8 },
}));

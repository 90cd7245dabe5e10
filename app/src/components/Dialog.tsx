import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { makeStyles } from '../theme/theme';
import { Appear } from './Appear';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface DialogProps extends PropsWithChildren {
  title: string;
  onDismiss: () => void;
  width?: number;
  /** A fixed height, for a list that changes as it is searched. */
  tall?: boolean;
  corner?: ReactNode;
  /** Stays above the scrolling content. */
  pinned?: ReactNode;
}

export function Dialog({
  title,
  onDismiss,
  width = 360,
  tall,
  corner,
  pinned,
  children,
}: DialogProps): ReactElement {
  const styles = useStyles();
  return (
    <Overlay dimmed label={title} onDismiss={onDismiss}>
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.centre}>
        <Appear style={[styles.dialog, tall && styles.tall, { maxWidth: width }]}>
          <View style={styles.top}>
            <Text type="title" role="heading" style={styles.title}>
              {title}
            </Text>
            {corner}
          </View>
          {pinned && <View style={styles.pinned}>{pinned}</View>}
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </Appear>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', marginHorizontal: 20 },
  dialog: {
    width: '100%',
    maxHeight: '88%',
    borderRadius: 24,
    backgroundColor: colors.card,
    boxShadow: shadows.menu,
  },
  tall: { height: 560 },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingTop: 12,
    paddingStart: 20,
    paddingEnd: 12,
  },
  title: { flex: 1, paddingVertical: 9 },
  pinned: { paddingHorizontal: 20, paddingVertical: 6 },
  content: { padding: 20, paddingTop: 4, gap: 18 },
}));

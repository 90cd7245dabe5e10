import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useDirection } from '../i18n/direction';
import { useTheme } from '../theme/theme';
import { DirectionView } from './DirectionView';
import { TopmostSlot } from './Topmost';

interface OverlayProps extends PropsWithChildren {
  label: string;
  /** Escape, Android's Back, or a press outside. */
  onDismiss: () => void;
  dimmed?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The layer under every dialog, sheet and menu. It is open for as long as it is mounted. */
export function Overlay({ label, onDismiss, dimmed, style, children }: OverlayProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onDismiss}
    >
      <DirectionView direction={useDirection()} style={[styles.layer, style]}>
        {children}
        <TopmostSlot />
        {/* Last, so that focus starts in the content. */}
        <Pressable
          aria-hidden
          testID="backdrop"
          tabIndex={-1}
          onPress={onDismiss}
          style={[styles.backdrop, dimmed && { backgroundColor: colors.scrim }]}
        />
      </DirectionView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, overflow: 'hidden' },
  backdrop: { position: 'absolute', inset: 0, zIndex: -1, cursor: 'auto' },
});

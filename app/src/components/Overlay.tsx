import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useDirection } from '../i18n/direction';
import { TEXT_GROWTH, TextGrowthContext } from '../theme/textScale';
import { useTheme } from '../theme/theme';
import { DirectionView } from './DirectionView';
import { useOverlayFocus } from './overlayFocus';
import { TopmostSlot } from './Topmost';

interface OverlayProps extends PropsWithChildren {
  label: string;
  /** Escape, Android's Back, or a press outside. */
  onDismiss: () => void;
  dimmed?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Tells an overlay that it lies under another. A phone hides it from screen readers by itself. */
const CoverContext = createContext<((isCovered: boolean) => void) | null>(null);

/** The layer under every dialog, sheet and menu. It is open for as long as it is mounted. */
export function Overlay({ label, onDismiss, dimmed, style, children }: OverlayProps): ReactElement {
  const { colors } = useTheme();
  const [isCovered, setCovered] = useState(false);
  const coverOuter = useContext(CoverContext);
  useEffect(() => {
    coverOuter?.(true);
    return () => coverOuter?.(false);
  }, [coverOuter]);
  useOverlayFocus();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={isCovered && Platform.OS === 'web'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onDismiss}
    >
      <DirectionView direction={useDirection()} style={[styles.layer, style]}>
        <TextGrowthContext value={TEXT_GROWTH.full}>
          <CoverContext value={setCovered}>
            {children}
            <TopmostSlot />
          </CoverContext>
        </TextGrowthContext>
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

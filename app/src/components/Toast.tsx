import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEADER_HEIGHT } from '../theme/layout';
import { makeStyles } from '../theme/theme';
import { Appear } from './Appear';
import { Text } from './Text';
import { useIsInOverlay } from './Topmost';
import { Touchable } from './Touchable';

export interface ToastMessage {
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Clears two rows of floating controls. */
const LIFT = 148;

export function Toast({
  toast,
  onChange,
}: {
  toast: ToastMessage;
  onChange: (toast: null) => void;
}): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { message, action } = toast;
  // A sheet has its form where a toast would stand.
  const place = useIsInOverlay()
    ? { top: insets.top + HEADER_HEIGHT }
    : { bottom: insets.bottom + LIFT };

  return (
    <View style={[styles.lane, !action && styles.untouchable, place]}>
      <Appear role="status" aria-live="polite" style={styles.toast}>
        <Text type="small" color="onInk" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            feedback="fade"
            style={styles.action}
            onPress={() => {
              onChange(null);
              action.onPress();
            }}
          >
            <Text type="label" color="onInk">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Appear>
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  lane: {
    position: 'absolute',
    start: 16,
    end: 16,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  untouchable: { pointerEvents: 'none' },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 8,
    borderRadius: 22,
    backgroundColor: colors.ink,
    boxShadow: shadows.menu,
  },
  message: { flexShrink: 1, maxWidth: 520, paddingVertical: 12, paddingHorizontal: 10 },
  action: { minHeight: 44, justifyContent: 'center', paddingHorizontal: 12 },
}));

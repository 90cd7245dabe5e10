import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GestureResponderEvent } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Icon } from '../../components/Icon';
import { usePrompts } from '../../components/Prompts';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../services';
import { makeStyles } from '../../theme/theme';
import type { Lock } from './ClientViewLock';
import { LeaveSheet } from './LeaveSheet';
import { useClientViewLock, useOwnerPrompt } from './lockContext';

const HOLD_MS = 800;
// It tells how long is left, so it runs with reduced motion too.
const FILLING = { duration: HOLD_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

function isByPointer({ nativeEvent }: GestureResponderEvent): boolean {
  const { detail, touches } = nativeEvent as { detail?: number; touches?: unknown };
  return Boolean(detail ?? touches);
}

/** A finger or a mouse has to hold it. A keyboard or a screen reader, which cannot, only presses it. */
export function LeaveButton({ lock }: { lock: Lock }): ReactElement {
  const { t } = useTranslation('site');
  const styles = useStyles();
  const { haptics } = useServices().device;
  const { toast } = usePrompts();
  const keeper = useClientViewLock();
  const prompt = useOwnerPrompt();
  const [isAsking, setAsking] = useState(false);
  const isChecking = useRef(false);
  const held = useSharedValue(0);
  const fill = useAnimatedStyle(() => ({ width: `${held.get() * 100}%` }));

  const checkOwner = async (): Promise<void> => {
    if (isChecking.current) return;
    isChecking.current = true;
    haptics.play('menu');
    setAsking(!(await keeper.leaveByDeviceCheck(prompt)));
    isChecking.current = false;
  };

  return (
    <>
      <Touchable
        feedback="fade"
        style={styles.button}
        delayLongPress={HOLD_MS}
        accessibilityActions={[{ name: 'activate' }, { name: 'longpress' }]}
        onAccessibilityAction={() => void checkOwner()}
        onPressIn={() => held.set(withTiming(1, FILLING))}
        onPressOut={() => held.set(withTiming(0))}
        onLongPress={() => void checkOwner()}
        // A browser takes the lifting finger for a click beside the sheet, which would close it.
        onTouchEnd={event => isAsking && event.preventDefault()}
        onPress={event =>
          isByPointer(event) ? toast(t('clientView.holdLonger')) : void checkOwner()
        }
      >
        <Animated.View style={[styles.fill, fill]} />
        <Icon name="lock-outline" size={20} color="text" />
        <Text type="label">{t('clientView.hold')}</Text>
      </Touchable>
      {isAsking && (
        <LeaveSheet
          lock={lock}
          onDeviceCheck={() => void checkOwner()}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingStart: 12,
    paddingEnd: 16,
    borderRadius: 24,
    overflow: 'hidden',
    userSelect: 'none',
    backgroundColor: colors.card,
    boxShadow: shadows.control,
  },
  fill: { position: 'absolute', top: 0, bottom: 0, start: 0, backgroundColor: colors.pressed },
}));

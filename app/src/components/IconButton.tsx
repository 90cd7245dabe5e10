import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import type { ColorName } from '../theme/colors';
import { TOUCH_TARGET } from '../theme/layout';
import { SPRINGS } from '../theme/motion';
import { makeStyles } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Tooltip, type TooltipSide } from './Tooltip';
import { Touchable, type TouchableProps } from './Touchable';

export interface IconButtonProps extends Omit<TouchableProps, 'style'> {
  /** Left out when `children` draws the face. */
  icon?: IconName;
  label: string;
  /** Shown in the tooltip. */
  shortcut?: string;
  tooltipSide?: TooltipSide | 'none';
  /** For a button that stays on, such as a tool. */
  isOn?: boolean;
  /** `floating` is a circle over content; `bare` sits in a capsule or a row. */
  look?: 'floating' | 'bare' | 'well' | 'ink';
  size?: number;
  color?: ColorName;
}

const PRESSED_SCALE = 1.12;

export function IconButton(props: IconButtonProps): ReactElement {
  const {
    icon,
    label,
    shortcut,
    tooltipSide = 'below',
    look = 'bare',
    size = look === 'floating' ? 48 : TOUCH_TARGET,
    color,
    isOn,
    children,
    ...rest
  } = props;
  const styles = useStyles();
  const [isHovered, setHovered] = useState(false);
  const scale = useSharedValue(1);
  const swell = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <View>
      <Animated.View style={[styles.round, styles[look], swell]}>
        <Touchable
          {...rest}
          aria-label={label}
          {...(Platform.OS === 'web' ? { 'aria-pressed': isOn } : { 'aria-selected': isOn })}
          style={[styles.round, { width: size, height: size }]}
          onPressIn={() => {
            setHovered(false);
            scale.set(withSpring(PRESSED_SCALE, SPRINGS.pressIn));
          }}
          onPressOut={() => scale.set(withSpring(1, SPRINGS.pressOut))}
          onHoverIn={() => setHovered(true)}
          onHoverOut={() => setHovered(false)}
        >
          {icon && (
            <Icon name={icon} size={size > 50 ? 26 : 22} color={look === 'ink' ? 'onInk' : color} />
          )}
          {children}
        </Touchable>
      </Animated.View>
      {isHovered && !rest.disabled && tooltipSide !== 'none' && (
        <Tooltip label={label} shortcut={shortcut} side={tooltipSide} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  round: { borderRadius: 999, alignItems: 'center', justifyContent: 'center', alignSelf: 'center' },
  floating: { backgroundColor: colors.card, boxShadow: shadows.control },
  well: { backgroundColor: colors.well },
  ink: { backgroundColor: colors.ink },
  bare: {},
}));

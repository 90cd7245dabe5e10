import type { ReactElement, ReactNode, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { makeStyles } from '../theme/theme';
import { SPACE_PRESSES } from './keys';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
  /** `tint` suits a bare row or icon, and `fade` something with a fill of its own. */
  feedback?: 'tint' | 'fade';
}

/** Anything that can be pressed, with its hover, pressed and disabled looks. */
export function Touchable({
  style,
  feedback = 'tint',
  role = 'button',
  ...props
}: TouchableProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      {...(role !== 'button' && SPACE_PRESSES)}
      {...props}
      role={role}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        style,
        hovered && styles[`${feedback}Hovered`],
        pressed && styles[`${feedback}Pressed`],
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tintHovered: { backgroundColor: colors.hover },
  tintPressed: { backgroundColor: colors.pressed },
  fadeHovered: { opacity: 0.88 },
  fadePressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
}));

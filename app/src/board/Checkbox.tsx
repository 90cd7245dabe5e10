import type { KeyboardEvent, PropsWithChildren, ReactElement } from 'react';
import { Platform, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';

interface CheckboxProps extends PropsWithChildren {
  label: string;
  isTicked: boolean;
  style: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** A tick, after its children. */
export function Checkbox({
  label,
  isTicked,
  style,
  onPress,
  children,
}: CheckboxProps): ReactElement {
  // In a browser, React Native answers the space bar only on buttons.
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  };
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isTicked}
      {...(Platform.OS === 'web' && { onKeyDown })}
      style={[styles.box, style]}
      onPress={onPress}
    >
      {children}
      <Icon
        name={isTicked ? 'check-circle' : 'circle-outline'}
        color={isTicked ? 'ink' : 'greyText'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
});

import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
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
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isTicked}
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

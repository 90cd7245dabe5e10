import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../components/Text';
import { Checkbox } from './Checkbox';

interface TickRowProps extends PropsWithChildren {
  label: string;
  isTicked: boolean;
  onPress: () => void;
}

/** One of several things that can be chosen together. Its child is its picture. */
export function TickRow({ label, isTicked, onPress, children }: TickRowProps): ReactElement {
  return (
    <Checkbox label={label} isTicked={isTicked} style={styles.row} onPress={onPress}>
      {children}
      <Text numberOfLines={2} style={styles.label}>
        {label}
      </Text>
    </Checkbox>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 52,
    gap: 12,
    marginHorizontal: -8,
    paddingHorizontal: 8,
    borderRadius: 16,
  },
  label: { flex: 1 },
});

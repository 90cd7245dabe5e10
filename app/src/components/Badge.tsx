import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { tintOf, useTheme } from '../theme/theme';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  /** `red`, a palette name or a hex colour. Grey when left out. */
  color?: string;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, color, style }: BadgeProps): ReactElement {
  const theme = useTheme();
  const { fill, strong } =
    color === 'red'
      ? { fill: theme.colors.redFill, strong: theme.colors.red }
      : tintOf(theme, color ?? null);
  return (
    <View style={[styles.badge, { backgroundColor: color ? fill : theme.colors.well }, style]}>
      <Text type="badge" numberOfLines={1} style={{ color: strong }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingVertical: 2, paddingHorizontal: 6, borderRadius: 4 },
});

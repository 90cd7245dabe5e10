import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TEXT_GROWTH } from '../theme/textScale';
import { useTheme } from '../theme/theme';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  size: number;
  /** Ink when left out. */
  fill?: string;
}

export function Avatar({ name, size, fill }: AvatarProps): ReactElement {
  const { colors } = useTheme();
  const [initial = ''] = name.trim();
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: fill ?? colors.ink }]}
    >
      <Text
        type="title"
        color="onInk"
        maxFontSizeMultiplier={TEXT_GROWTH.none}
        style={{ fontSize: Math.max(11, size * 0.41), lineHeight: size }}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: 999, alignItems: 'center', justifyContent: 'center' },
});

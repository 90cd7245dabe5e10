import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../theme/theme';

const STOPS = [
  [0, 0.98],
  [0.6, 0.92],
  [0.75, 0.6],
  [0.95, 0.12],
  [1, 0],
] as const;

/** Fills its parent with the page's colour, thinning downward, so that content fades beneath a header. */
export function Fade(): ReactElement {
  const { colors } = useTheme();
  const id = useId();
  return (
    <View aria-hidden style={styles.fade}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            {STOPS.map(([offset, opacity]) => (
              <Stop key={offset} offset={offset} stopColor={colors.page} stopOpacity={opacity} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});

import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../theme/theme';

const STOPS = [
  [0, 1],
  [0.7, 0.97],
  [0.85, 0.7],
  [0.95, 0.2],
  [1, 0],
] as const;

/** Fills its parent with the page's colour, thinning away from an edge, so that content fades beneath controls. */
export function Fade({ from = 'top' }: { from?: 'top' | 'bottom' }): ReactElement {
  const { colors } = useTheme();
  const id = useId();
  const [y1, y2] = from === 'top' ? [0, 1] : [1, 0];
  return (
    <View aria-hidden style={styles.fade}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id} x1="0" y1={y1} x2="0" y2={y2}>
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

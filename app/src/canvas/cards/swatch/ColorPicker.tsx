import { clamp, hexOf, hsvOf, type Hsv, type Point } from '@corkloom/core';
import { useId, useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { TOUCH_TARGET } from '../../../theme/layout';
import { makeStyles } from '../../../theme/theme';
import { DRAGGABLE, useCardDrag } from '../pieces/useCardDrag';

const pure = (hue: number): string => hexOf({ hue, saturation: 1, brightness: 1 });
const grey = (brightness: number): string => hexOf({ hue: 0, saturation: 0, brightness });
const RAINBOW = [0, 1, 2, 3, 4, 5, 6].map(sixth => pure(sixth / 6));
const FIRST_OFFER: Hsv = { hue: 0.6, saturation: 0.5, brightness: 0.85 };

export function ColorPicker({
  hex,
  onChange,
}: {
  hex: string | null;
  onChange: (hex: string) => void;
}): ReactElement {
  const { t } = useTranslation('cards');
  const styles = useStyles();
  // A grey has no hue of its own, so the picked one is remembered.
  const [picked, setPicked] = useState(FIRST_OFFER);
  const hsv = !hex || hex === hexOf(picked) ? picked : hsvOf(hex);
  const pick = (next: Hsv): void => {
    setPicked(next);
    if (hexOf(next) !== hex) onChange(hexOf(next));
  };

  return (
    <View style={styles.picker}>
      <Pad
        label={t('swatch.shade')}
        at={{ x: hsv.saturation, y: 1 - hsv.brightness }}
        color={hexOf(hsv)}
        style={styles.shades}
        onPick={({ x, y }) => pick({ ...hsv, saturation: x, brightness: 1 - y })}
      >
        <Gradient colors={[grey(1), pure(hsv.hue)]} />
        <Gradient colors={[grey(0), grey(0)]} fadesInDownward />
      </Pad>
      <Pad
        label={t('swatch.hue')}
        at={{ x: hsv.hue, y: 0.5 }}
        color={pure(hsv.hue)}
        style={styles.hues}
        onPick={({ x }) => pick({ ...hsv, hue: x })}
      >
        <View style={styles.track}>
          <Gradient colors={RAINBOW} />
        </View>
      </Pad>
    </View>
  );
}

interface PadProps extends PropsWithChildren {
  label: string;
  /** As shares of the pad's size. */
  at: Point;
  color: string;
  style: ViewStyle;
  onPick: (at: Point) => void;
}

function Pad({ label, at, color, style, onPick, children }: PadProps): ReactElement {
  const styles = useStyles();
  const size = useRef({ width: 1, height: 1 });
  const drag = useCardDrag({
    onMove: (from, by) =>
      onPick({
        x: clamp((from.x + by.x) / size.current.width, 0, 1),
        y: clamp((from.y + by.y) / size.current.height, 0, 1),
      }),
  });
  return (
    <View
      {...drag}
      role="img"
      aria-label={label}
      style={[styles.pad, style, DRAGGABLE]}
      onLayout={({ nativeEvent }) => (size.current = nativeEvent.layout)}
    >
      {children}
      <View
        style={[
          styles.thumb,
          { left: `${at.x * 100}%`, top: `${at.y * 100}%`, backgroundColor: color },
        ]}
      />
    </View>
  );
}

function Gradient({
  colors,
  fadesInDownward = false,
}: {
  colors: string[];
  fadesInDownward?: boolean;
}): ReactElement {
  const id = useId();
  const down = Number(fadesInDownward);
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={id} x1={0} y1={0} x2={1 - down} y2={down}>
          {colors.map((color, stop) => (
            <Stop
              key={stop}
              offset={stop / (colors.length - 1)}
              stopColor={color}
              stopOpacity={stop === 0 ? 1 - down : 1}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" rx={6} fill={`url(#${id})`} />
    </Svg>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  picker: { paddingHorizontal: 12 },
  pad: { pointerEvents: 'box-only' },
  shades: { height: 104 },
  hues: { height: TOUCH_TARGET, justifyContent: 'center' },
  track: { height: 12 },
  thumb: {
    position: 'absolute',
    width: 20,
    height: 20,
    margin: -10,
    borderRadius: 10,
    borderWidth: 2.5,
    borderColor: colors.card,
    boxShadow: `0 0 0 1px ${colors.arrow}`,
  },
}));

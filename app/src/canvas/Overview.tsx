import type { Rect, Routes, Scene, Size } from '@corkloom/core';
import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../theme/theme';
import { Ink } from './stage/Ink';
import { Silhouettes } from './stage/Silhouettes';

/** The part of the world that a box of this size shows when `bounds` is fitted into it. */
export function framing(bounds: Rect, size: Size, margin: number, mostScale: number): Rect {
  const scale = Math.min(
    mostScale,
    (size.w - 2 * margin) / bounds.w,
    (size.h - 2 * margin) / bounds.h,
  );
  const [w, h] = [size.w / scale, size.h / scale];
  return { x: bounds.x + (bounds.w - w) / 2, y: bounds.y + (bounds.h - h) / 2, w, h };
}

interface OverviewProps {
  scene: Scene;
  routes: Routes;
  shown: Rect;
  size: Size;
}

/** A whole canvas in small, as plain shapes. */
export const Overview = memo(function SmallCanvas({
  scene,
  routes,
  shown,
  size,
}: OverviewProps): ReactElement {
  const { colors } = useTheme();
  const scale = size.w / shown.w;
  const lines = [...routes.values()].map(({ path }) => path).join('');
  return (
    <Svg width={size.w} height={size.h} viewBox={`${shown.x} ${shown.y} ${shown.w} ${shown.h}`}>
      <Silhouettes nodes={scene.shown} detail={scale} />
      {lines !== '' && (
        <Path d={lines} fill="none" stroke={colors.arrow} strokeWidth={Math.min(1.1 / scale, 14)} />
      )}
      <Ink strokes={Object.values(scene.tables.strokes)} detail={scale} leastWidth={0.8 / scale} />
    </Svg>
  );
});

import type { ArrowRoute } from '@corkloom/core';
import { memo, type ReactElement } from 'react';
import { useTheme } from '../../theme/theme';
import { arrowWidth } from './ArrowLine';
import { cellOf } from './cellOf';
import { Path } from './svgShapes';

/** Arrows as thin plain lines, in a few paths. */
export const FarLines = memo(function Lines({
  lines,
  detail,
}: {
  lines: readonly { route: ArrowRoute }[];
  detail: number;
}): ReactElement[] {
  const { colors } = useTheme();
  const paths = new Map<string, string>();
  for (const { route } of lines) {
    const cell = cellOf(route.bounds, detail);
    paths.set(cell, (paths.get(cell) ?? '') + route.path);
  }
  return [...paths].map(([cell, d]) => (
    <Path
      key={cell}
      d={d}
      fill="none"
      stroke={colors.arrow}
      strokeWidth={arrowWidth(detail) * 0.7}
    />
  ));
});

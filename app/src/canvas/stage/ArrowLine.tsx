import { headsPath, type ArrowRoute, type ArrowStyle } from '@corkloom/core';
import { memo, type ReactElement } from 'react';
import { lineColor, useTheme } from '../../theme/theme';
import { Path } from './svgShapes';

interface ArrowLineProps {
  route: ArrowRoute;
  look: Partial<ArrowStyle> & { id?: string };
  detail: number;
  isHighlighted?: boolean;
}

/** In world units. Far out it thickens, to stay about a pixel wide. */
export function arrowWidth(detail: number): number {
  return Math.max(1.75, 0.9 / detail);
}

export const ArrowLine = memo(function Arrow({
  route,
  look,
  detail,
  isHighlighted,
}: ArrowLineProps): ReactElement {
  const theme = useTheme();
  const { id, color, dash, heads = 'end' } = look;
  const width = arrowWidth(detail);
  const plain = isHighlighted ? theme.colors.blue : theme.colors.arrow;
  const pen = {
    fill: 'none',
    stroke: color ? lineColor(theme, color) : plain,
    strokeWidth: width * (isHighlighted ? 1.3 : 1),
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  const tips = headsPath(route, heads, Math.sqrt(width / 1.75));
  return (
    <>
      <Path
        {...pen}
        testID={id && `arrow-${id}`}
        d={dash ? route.path : route.path + tips}
        strokeDasharray={dash ? [width * 2.5, width * 3.2] : undefined}
      />
      {dash && tips !== '' && <Path {...pen} d={tips} />}
    </>
  );
});

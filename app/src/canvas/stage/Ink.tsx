import { strokeShape, type Stroke } from '@corkloom/core';
import { memo, type ReactElement } from 'react';
import { lineColor, useTheme } from '../../theme/theme';
import { Path } from './svgShapes';

interface InkLineProps extends Pick<Stroke, 'color' | 'width'> {
  path: string;
  id?: string;
}

export const InkLine = memo(function Line({ path, color, width, id }: InkLineProps): ReactElement {
  const theme = useTheme();
  const stroke = color ? lineColor(theme, color) : theme.colors.ink;
  return (
    <Path
      testID={id && `stroke-${id}`}
      d={path}
      fill="none"
      stroke={stroke}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

export function Ink({
  strokes,
  leastWidth = 0,
}: {
  strokes: readonly Stroke[];
  leastWidth?: number;
}): ReactElement[] {
  return strokes.map(stroke => (
    <InkLine
      key={stroke.id}
      id={leastWidth ? undefined : stroke.id}
      path={strokeShape(stroke).path}
      color={stroke.color}
      width={Math.max(leastWidth, stroke.width)}
    />
  ));
}

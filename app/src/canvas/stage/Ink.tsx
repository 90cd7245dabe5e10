import { roughStrokePath, strokePath, type Stroke } from '@corkloom/core';
import { memo, type ReactElement } from 'react';
import { lineColor, useTheme } from '../../theme/theme';
import { UNREADABLE_DETAIL } from '../editor/mounting';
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
  detail,
  leastWidth = 0,
}: {
  strokes: readonly Stroke[];
  detail: number;
  leastWidth?: number;
}): ReactElement[] {
  const pathOf = detail < UNREADABLE_DETAIL ? roughStrokePath : strokePath;
  return strokes.map(stroke => (
    <InkLine
      key={stroke.id}
      id={leastWidth ? undefined : stroke.id}
      path={pathOf(stroke)}
      color={stroke.color}
      width={Math.max(leastWidth, stroke.width)}
    />
  ));
}

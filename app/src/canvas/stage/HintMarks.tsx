import { roundedRectPath, sideMidpoint, SIDES, smoothPath, type Guide } from '@corkloom/core';
import type { ReactElement } from 'react';
import { useTheme } from '../../theme/theme';
import { useEditor, useSignal } from '../context';
import { ArrowLine } from './ArrowLine';
import { InkLine } from './Ink';
import { outlinePath } from './SelectionMarks';
import { Circle, Path } from './svgShapes';

const BOX_RADIUS = { marquee: 0, card: 10, section: 16 };

function guidePath({ kind, from, to }: Guide, tick: number): string {
  const line = `M${from.x} ${from.y}L${to.x} ${to.y}`;
  if (kind === 'line') return line;
  const ticks = [from, to].map(({ x, y }) =>
    from.y === to.y ? `M${x} ${y - tick}v${2 * tick}` : `M${x - tick} ${y}h${2 * tick}`,
  );
  return line + ticks.join('');
}

/** What the gesture in progress shows of its outcome. */
export function HintMarks(): ReactElement {
  const { colors } = useTheme();
  const editor = useEditor();
  const { guides = [], targetIds = [], box, sketch, pins, ink } = useSignal(editor.live.hints);
  const unit = 1 / editor.camera.zoom;
  const nodes = outlinePath(editor.scene.nodesOf(targetIds));
  const arrows = targetIds.map(id => editor.routes.get(id)?.path ?? '').join('');
  const blue = { fill: colors.blue, fillOpacity: 0.06, stroke: colors.blue };

  return (
    <>
      {nodes !== '' && <Path testID="target" d={nodes} {...blue} strokeWidth={2 * unit} />}
      {arrows !== '' && (
        <Path
          testID="target-arrow"
          d={arrows}
          fill="none"
          stroke={colors.blue}
          strokeOpacity={0.5}
          strokeWidth={6 * unit}
          strokeLinecap="round"
        />
      )}
      {box && (
        <Path
          d={roundedRectPath(box.rect, BOX_RADIUS[box.kind])}
          {...blue}
          strokeWidth={unit}
          strokeDasharray={box.kind === 'marquee' ? undefined : 5 * unit}
        />
      )}
      {guides.length > 0 && (
        <Path
          testID="guides"
          d={guides.map(guide => guidePath(guide, 4 * unit)).join('')}
          stroke={colors.blue}
          strokeWidth={unit}
        />
      )}
      {sketch && (
        <ArrowLine
          isHighlighted
          route={sketch.route}
          look={sketch.style}
          detail={editor.camera.mounted.get()?.detail ?? 1}
        />
      )}
      {pins &&
        SIDES.map(side => {
          const { x, y } = sideMidpoint(pins.rect, side);
          const isChosen = side === pins.chosen;
          return (
            <Circle
              key={side}
              cx={x}
              cy={y}
              r={(isChosen ? 7 : 4) * unit}
              fill={isChosen ? colors.blue : colors.card}
              stroke={colors.blue}
              strokeWidth={1.5 * unit}
            />
          );
        })}
      {ink && <InkLine path={smoothPath(ink)} {...editor.pen.get()} />}
    </>
  );
}

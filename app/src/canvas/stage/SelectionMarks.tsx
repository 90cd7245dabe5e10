import { roundedRectPath, type SceneNode } from '@corkloom/core';
import type { ReactElement } from 'react';
import { useTheme } from '../../theme/theme';
import { usePointers, useSignal, useSignalPart } from '../context';
import { handlesOf, type Handle } from '../editor/handles';
import { reachOf } from '../tools/state';
import { Circle, Path, Rect } from './svgShapes';

export function outlinePath(nodes: readonly SceneNode[]): string {
  return nodes
    .map(({ rect, resource }) => roundedRectPath(rect, resource === 'cards' ? 10 : 16))
    .join('');
}

/** Outlines round what is selected, and its handles. They keep their size on screen. */
export function SelectionMarks(): ReactElement | null {
  const { editor } = usePointers();
  return useSignalPart(editor.selection, ids => ids.size > 0) ? <Marks /> : null;
}

function Marks(): ReactElement {
  const { colors } = useTheme();
  const pointers = usePointers();
  const { editor } = pointers;
  const { scene } = useSignal(editor.picture);
  useSignal(editor.typing.drawnHeight);
  useSignalPart(editor.typing.session, session => session?.id);
  const lifted = useSignal(editor.live.lifted);
  const nodes = scene
    .nodesOf(useSignal(editor.selection))
    .filter(node => !lifted.has(node.id) && scene.shownAs(node.id) === node)
    .map(node => ({ ...node, rect: editor.typing.drawnRect(node) }));
  const zoom = useSignalPart(editor.camera.resting, view => view.zoom);
  const isZooming = useSignalPart(editor.camera.motion, motion => motion === 'zoom');
  const isBusy = useSignalPart(
    pointers.activity,
    activity => !['idle', 'pointing', 'panning'].includes(activity),
  );
  const isGathering = useSignalPart(editor.tool, tool => tool === 'selectMore');
  const reach = reachOf({ isTouch: useSignal(pointers.isTouch) });
  const handles =
    isZooming || isBusy || isGathering || lifted.size > 0 ? [] : handlesOf(editor, zoom, reach);
  const isLocked = nodes.every(({ record }) => record.locked);

  return (
    <>
      {nodes.length > 0 && (
        <Path
          testID="selection"
          d={outlinePath(nodes)}
          fill="none"
          stroke={colors.blue}
          strokeWidth={2 / zoom}
          strokeDasharray={isLocked ? [6 / zoom, 4 / zoom] : undefined}
        />
      )}
      {handles.map((handle, position) => (
        <HandleMark key={position} handle={handle} unit={1 / zoom} />
      ))}
    </>
  );
}

function HandleMark({ handle, unit }: { handle: Handle; unit: number }): ReactElement {
  const { colors } = useTheme();
  const { x, y } = handle.at;
  const hollow = { fill: colors.card, stroke: colors.blue, strokeWidth: 2 * unit };
  if (handle.kind === 'link') {
    return (
      <Circle
        testID={`handle-${handle.side}`}
        cx={x}
        cy={y}
        r={6 * unit}
        fill={colors.blue}
        stroke={colors.page}
        strokeWidth={1.5 * unit}
      />
    );
  }
  if (handle.kind === 'arrowEnd')
    return <Circle testID={`handle-${handle.end}`} cx={x} cy={y} r={5.5 * unit} {...hollow} />;
  return (
    <Rect
      x={x - 4 * unit}
      y={y - 4 * unit}
      width={8 * unit}
      height={8 * unit}
      rx={2 * unit}
      {...hollow}
    />
  );
}

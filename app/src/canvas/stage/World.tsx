import type { Rect } from '@corkloom/core';
import { memo, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectPendingIds } from '../../store/selectors';
import { useEditor, useSignal, useSignalPart } from '../context';
import { Grid } from './Grid';
import { HintMarks } from './HintMarks';
import { LiftedArrows, LiftedLabels } from './LiftedArrows';
import { LiftedNodes } from './LiftedNodes';
import { SceneLayers } from './SceneLayers';
import { SelectionMarks } from './SelectionMarks';
import { Stage, WorldViews } from './Stage';
import { useSharedSignal } from './useSharedSignal';

const SLOTS = {
  sections: <LiftedNodes layer="sections" />,
  cards: <LiftedNodes layer="cards" />,
  marks: (
    <>
      <LiftedArrows />
      <SelectionMarks />
      <HintMarks />
    </>
  ),
};

const EXTENT_STEP = 1024;

/** Rounded outward, so that most edits leave it as it is. */
function roundedOut({ x, y, w, h }: Rect): Rect {
  const down = (value: number): number => (Math.floor(value / EXTENT_STEP) - 1) * EXTENT_STEP;
  return { x: down(x), y: down(y), w: -down(-x - w) - down(x), h: -down(-y - h) - down(y) };
}

/** All that the camera looks at. */
export const World = memo(function CanvasWorld(): ReactElement {
  return (
    <MovingStage>
      <RestingLayers />
      <WorldViews>
        <LiftedLabels />
      </WorldViews>
    </MovingStage>
  );
});

function MovingStage({ children }: PropsWithChildren): ReactElement {
  const { camera, picture } = useEditor();
  const view = useSharedSignal(camera.view);
  const isMoving = useSignalPart(camera.motion, motion => motion !== 'rest');
  const bounds = useSignalPart(picture, ({ scene }) => scene.bounds());
  const extent = useMemo(() => roundedOut(bounds ?? { x: 0, y: 0, w: 0, h: 0 }), [bounds]);
  return (
    <>
      <Grid view={view} isMoving={isMoving} />
      <Stage view={view} extent={extent} mounted={camera.mounted} isMoving={isMoving}>
        {children}
      </Stage>
    </>
  );
}

function RestingLayers(): ReactElement | null {
  const editor = useEditor();
  const picture = useSignal(editor.picture);
  const mounted = useSignal(editor.camera.mounted);
  const state = {
    leftOut: useSignal(editor.live.lifted),
    selection: useSignal(editor.selection),
    session: useSignal(editor.typing.session),
    pendingIds: useAppSelector(selectPendingIds),
  };
  return mounted && <SceneLayers {...picture} {...mounted} {...state} slots={SLOTS} />;
}

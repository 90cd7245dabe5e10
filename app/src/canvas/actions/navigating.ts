import {
  arrowEndId,
  boundsOf,
  centreOf,
  inflate,
  OUTWARD,
  overlaps,
  SECTION_HEADER,
  strokeBounds,
  type ArrowEnd,
  type Point,
  type Rect,
  type Side,
} from '@corkloom/core';
import type { Editor } from '../editor/Editor';
import type { TypingSession } from '../editor/Typing';

/** Below this, a card's text is too small to edit. */
export const READABLE_ZOOM = 0.55;

export function boundsOfIds(editor: Editor, ids: Iterable<string>): Rect | undefined {
  return boundsOf(
    [...ids].flatMap(id => editor.scene.shownAs(id)?.rect ?? editor.routes.get(id)?.bounds ?? []),
  );
}

export function isAnythingIn({ scene }: Editor, area: Rect): boolean {
  return (
    scene.within(area).length > 0 ||
    Object.values(scene.tables.strokes).some(stroke => overlaps(strokeBounds(stroke), area))
  );
}

export function fitAll({ camera, scene }: Editor): void {
  camera.flyTo(camera.fitting(scene.bounds() ?? { x: 0, y: 0, w: 0, h: 0 }));
}

export function fitSelection(editor: Editor): void {
  const bounds = boundsOfIds(editor, editor.selection.get());
  if (bounds) editor.camera.flyTo(editor.camera.fitting(inflate(bounds, 8), 1.5));
}

export function zoomTo({ camera }: Editor, zoom: number): void {
  camera.flyTo(camera.centredOn(camera.centre(), zoom));
}

/** Pans to something, and zooms out only if it would not fit otherwise. */
export function bringIntoView(editor: Editor, ids: Iterable<string>): void {
  const { camera } = editor;
  const bounds = boundsOfIds(editor, ids);
  if (!bounds) return;
  const fit = camera.fitting(bounds, camera.zoom);
  if (fit.zoom < camera.zoom) camera.flyTo(fit);
  else camera.reveal(bounds);
}

/** Flies to a card, section or arrow and selects it, unfolding whatever hides it. */
export function goTo(editor: Editor, id: string): void {
  const arrow = editor.scene.tables.arrows[id];
  const nodeIds = arrow ? [arrowEndId(arrow, 'from'), arrowEndId(arrow, 'to')] : [id];
  editor.setFolded(
    nodeIds.flatMap(nodeId => editor.scene.ancestorsOf(nodeId).map(section => section.id)),
    false,
  );
  editor.select([id]);
  const bounds = boundsOfIds(editor, [id]);
  if (bounds)
    editor.camera.flyTo(editor.camera.fitting(inflate(bounds, 8), Math.max(1, editor.camera.zoom)));
}

export function goToEnd(editor: Editor, end: ArrowEnd): void {
  const arrow = editor.soleLink?.arrows[0];
  if (arrow) goTo(editor, arrowEndId(arrow, end));
}

/** Starts typing in a card, a section's title or an arrow's label, close enough to read it. */
export function editInPlace(
  editor: Editor,
  id: string,
  session: Partial<TypingSession> = {},
): void {
  const { camera, scene, routes, typing } = editor;
  const node = scene.nodes.get(id);
  typing.start(id, session);

  const labelAt = routes.get(id)?.labelAt;
  let words = node?.rect ?? (labelAt && inflate({ ...labelAt, w: 0, h: 0 }, 60));
  if (node?.resource === 'sections')
    words = { ...node.rect, w: Math.min(node.rect.w, 280), h: SECTION_HEADER };
  if (!words || typing.session.get()?.id !== id) return;
  if (camera.zoom < READABLE_ZOOM && node?.resource !== 'sections')
    camera.flyTo(camera.fitting(words));
  else camera.reveal(inflate(words, 16));
}

/** Moves the selection to the nearest node on one side. With nothing selected, takes the one in the middle. */
export function selectToward(editor: Editor, side: Side): void {
  const from = boundsOfIds(editor, editor.selection.get());
  const anchorOf = (rect: Rect, isSection: boolean): Point =>
    centreOf(isSection ? { ...rect, h: SECTION_HEADER } : rect);
  const origin = from
    ? anchorOf(from, editor.soleNode?.resource === 'sections')
    : editor.camera.centre();
  const out = OUTWARD[side];
  const [nearest] = editor.scene.shown
    .flatMap(node => {
      const { x, y } = anchorOf(node.rect, node.resource === 'sections');
      const ahead = (x - origin.x) * out.x + (y - origin.y) * out.y;
      const aside = Math.abs((x - origin.x) * out.y + (y - origin.y) * out.x);
      return from && ahead < 1 ? [] : { id: node.id, cost: Math.abs(ahead) + 2 * aside };
    })
    .sort((a, b) => a.cost - b.cost);
  if (!nearest) return;
  editor.select([nearest.id]);
  bringIntoView(editor, [nearest.id]);
}

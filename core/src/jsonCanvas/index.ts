import { clipBounds, pasteClip, type Clip } from '../canvas/edits/clip';
import type { Edit } from '../canvas/edits/Edit';
import { boundsOf } from '../canvas/geometry';

export * from './readJsonCanvas';
export * from './writeJsonCanvas';

const GAP = 160;

/** An import keeps its own coordinates on an empty canvas, and otherwise goes beside what is there. */
export function placeImport(edit: Edit, clip: Clip): string[] {
  const present = boundsOf(edit.scene.childrenOf(null).map(({ extent }) => extent));
  const arriving = clipBounds(clip);
  if (!present || !arriving) return pasteClip(edit, clip, { x: 0, y: 0 });
  return pasteClip(edit, clip, {
    x: Math.round(present.x + present.w + GAP - arriving.x),
    y: Math.round(present.y - arriving.y),
  });
}

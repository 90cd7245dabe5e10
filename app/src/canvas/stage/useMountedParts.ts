import {
  overlaps,
  strokeBounds,
  type ArrowRoute,
  type CardNode,
  type Link,
  type Rect,
  type Routes,
  type Scene,
  type SectionNode,
  type Stroke,
} from '@corkloom/core';
import { useMemo } from 'react';

interface MountedParts {
  sections: SectionNode[];
  cards: CardNode[];
  lines: { link: Link; route: ArrowRoute }[];
  strokes: Stroke[];
}

/** What lies in an area. Arrows and ink are sought again only when they change, and so not while typing. */
export function useMountedParts(
  scene: Scene,
  routes: Routes,
  area: Rect,
  leftOut: ReadonlySet<string>,
): MountedParts {
  const nodes = useMemo(() => {
    const all = scene.within(area).filter(({ id }) => !leftOut.has(id));
    return {
      sections: all.filter(node => node.resource === 'sections'),
      cards: all.filter(node => node.resource === 'cards'),
    };
  }, [scene, area, leftOut]);
  const lines = useMemo(
    () =>
      [...scene.links.values()].flatMap(link => {
        const route = routes.get(link.id);
        return route && !leftOut.has(link.id) && overlaps(route.bounds, area)
          ? { link, route }
          : [];
      }),
    [scene.links, routes, area, leftOut],
  );
  const strokes = useMemo(
    () =>
      Object.values(scene.tables.strokes)
        .filter(stroke => !leftOut.has(stroke.id) && overlaps(strokeBounds(stroke), area))
        .sort((a, b) => a.createdAt - b.createdAt),
    [scene.tables.strokes, area, leftOut],
  );
  return { ...nodes, lines, strokes };
}

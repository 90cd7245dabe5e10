import { roundedRectPath, type SceneNode } from '@corkloom/core';
import { memo, type ReactElement } from 'react';
import { withAlpha } from '../../theme/colors';
import { tintOf, useTheme } from '../../theme/theme';
import { CARD_VIEWS } from '../cards/views';
import { cellOf } from './cellOf';
import { Path } from './svgShapes';

/** Nodes as plain shapes, with a few paths for each colour. `detail` is the scale at which they are seen. */
export const Silhouettes = memo(function Shapes({
  nodes,
  detail,
}: {
  nodes: readonly SceneNode[];
  detail: number;
}): ReactElement[] {
  const theme = useTheme();
  const radius = detail < 0.15 && nodes.length > 400 ? 0 : Math.min(4 / detail, 18);
  const batches = new Map<string, { fill: string; stroke: string; d: string }>();
  for (const node of nodes) {
    const { color } = node.record;
    const kind =
      node.resource === 'cards' && CARD_VIEWS[node.record.kind].frame === 'bare'
        ? 'words'
        : node.resource;
    const key = kind + color + cellOf(node.rect, detail);
    let batch = batches.get(key);
    if (!batch) {
      const { fill, strong } = tintOf(theme, color);
      const looks = {
        words: { fill: withAlpha(strong, 0.25), stroke: 'none' },
        sections: { fill: withAlpha(fill, 0.8), stroke: 'none' },
        cards: {
          fill: color ? fill : theme.colors.card,
          stroke: withAlpha(strong, color ? 0.3 : 0.22),
        },
      };
      batches.set(key, (batch = { ...looks[kind], d: '' }));
    }
    const { rect } = node;
    batch.d += roundedRectPath(
      kind === 'words' ? { ...rect, y: rect.y + rect.h / 4, h: rect.h / 2 } : rect,
      radius,
    );
  }
  return [...batches].map(([key, batch]) => (
    <Path key={key} {...batch} strokeWidth={0.7 / detail} />
  ));
});

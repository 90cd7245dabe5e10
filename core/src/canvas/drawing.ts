import type { Arrow } from '../records/arrow';
import type { Rect } from './geometry';
import type { ArrowRoute, ArrowRouter, RouteEnd, Routes } from './routing';
import type { Scene } from './Scene';

const HEAD = { length: 8, halfWidth: 5 };

/** In a thumbnail nobody can see an arrow go round a card, so that work can be left out. */
export function routeScene(router: ArrowRouter, scene: Scene, { avoidsCards = true } = {}): Routes {
  const nodes = scene.shown.map(node => ({
    id: node.id,
    rect: node.rect,
    isObstacle: avoidsCards && (node.resource === 'cards' || node.isFolded),
  }));
  return router.update(nodes, [...scene.links.values()]);
}

function headAt({ x, y, heading }: RouteEnd, scale: number): string {
  const barb = (turn: number): string =>
    `${(x - scale * (heading.x * HEAD.length + heading.y * turn)).toFixed(1)} ${(y - scale * (heading.y * HEAD.length - heading.x * turn)).toFixed(1)}`;
  // Short of the edge by the line's own width, so that the card does not cut off the tip.
  return `M${barb(HEAD.halfWidth)}L${x - heading.x} ${y - heading.y}L${barb(-HEAD.halfWidth)}`;
}

/** SVG path data for an arrow's open heads. */
export function headsPath({ from, to }: ArrowRoute, heads: Arrow['heads'], scale = 1): string {
  return (
    (heads === 'start' || heads === 'both' ? headAt(from, scale) : '') +
    (heads === 'end' || heads === 'both' ? headAt(to, scale) : '')
  );
}

export function roundedRectPath({ x, y, w, h }: Rect, radius: number): string {
  const r = Math.min(radius, w / 2, h / 2);
  if (r === 0) return `M${x} ${y}h${w}v${h}h${-w}z`;
  const [across, down] = [w - 2 * r, h - 2 * r];
  return `M${x + r} ${y}h${across}q${r} 0 ${r} ${r}v${down}q0 ${r} ${-r} ${r}h${-across}q${-r} 0 ${-r} ${-r}v${-down}q0 ${-r} ${r} ${-r}z`;
}

import { arrowEndId, type Arrow } from '../records/arrow';
import type { Link } from './nodes';

type ShownId = (id: string) => string | undefined;

/** A head on each end at which any of the gathered arrows has one. */
function gatheredHeads({ arrows, to }: Link, shownId: ShownId): Link['heads'] {
  const pointedAt = arrows.flatMap(arrow => [
    ...(arrow.heads === 'end' || arrow.heads === 'both' ? [shownId(arrowEndId(arrow, 'to'))] : []),
    ...(arrow.heads === 'start' || arrow.heads === 'both'
      ? [shownId(arrowEndId(arrow, 'from'))]
      : []),
  ]);
  const atStart = pointedAt.some(id => id !== to);
  if (pointedAt.includes(to)) return atStart ? 'both' : 'end';
  return atStart ? 'start' : 'none';
}

function isSameLink(a: Link, b: Link): boolean {
  return (
    a.from === b.from &&
    a.to === b.to &&
    a.arrows.length === b.arrows.length &&
    a.arrows.every((arrow, position) => arrow === b.arrows[position])
  );
}

/** Arrows as drawn: an end that folding hides moves to its section, where those from one place gather. */
export function gatherLinks(
  arrows: Arrow[],
  shownId: ShownId,
  previous?: ReadonlyMap<string, Link>,
): Map<string, Link> {
  const gathered = new Map<string, Link>();
  // By id, so that every device draws the same picture whatever order its records came in.
  for (const arrow of arrows.sort((a, b) => (a.id < b.id ? -1 : 1))) {
    const [fromId, toId] = [arrowEndId(arrow, 'from'), arrowEndId(arrow, 'to')];
    const [from, to] = [shownId(fromId), shownId(toId)];
    const isWhole = from === fromId && to === toId;
    if (!from || !to || (!isWhole && from === to)) continue;

    const key = isWhole ? arrow.id : [from, to].sort().join();
    const link = gathered.get(key);
    if (link) {
      link.arrows.push(arrow);
      Object.assign(link, {
        dash: true,
        color: null,
        label: null,
        heads: gatheredHeads(link, shownId),
      });
    } else {
      const { id, route, heads, dash, color, label } = arrow;
      const [fromSide, toSide] = [
        from === fromId ? arrow.fromSide : null,
        to === toId ? arrow.toSide : null,
      ];
      gathered.set(key, {
        id,
        from,
        to,
        fromSide,
        toSide,
        route,
        heads,
        dash,
        color,
        label,
        arrows: [arrow],
      });
    }
  }

  const links = new Map<string, Link>();
  for (const link of gathered.values()) {
    const before = previous?.get(link.id);
    links.set(link.id, before && isSameLink(before, link) ? before : link);
  }
  return links;
}

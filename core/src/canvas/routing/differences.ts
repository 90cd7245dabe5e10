import { sameRect } from '../geometry';
import type { RoutingLink, RoutingNode } from './types';

const LINK_FIELDS = ['from', 'to', 'fromSide', 'toSide', 'route', 'label'] as const;

export function isSameNode(a: RoutingNode, b: RoutingNode): boolean {
  return a.isObstacle === b.isObstacle && (a.rect === b.rect || sameRect(a.rect, b.rect));
}

export function isSameLink(a: RoutingLink, b: RoutingLink): boolean {
  return a === b || LINK_FIELDS.every(field => a[field] === b[field]);
}

/** What is new, changed or (as undefined) gone. Lists mostly keep their order, which makes it quick. */
export function differences<Item extends { id: string }>(
  before: readonly Item[],
  after: readonly Item[],
  isSame: (a: Item, b: Item) => boolean,
): Map<string, Item | undefined> {
  const changes = new Map<string, Item | undefined>();
  const displaced: Item[] = [];
  for (let at = 0; at < before.length || at < after.length; at++) {
    const old = before[at];
    const item = after[at];
    if (old && old.id === item?.id && isSame(old, item)) continue;
    if (old) displaced.push(old);
    if (item) changes.set(item.id, item);
  }
  for (const old of displaced) {
    const item = changes.get(old.id);
    if (item && isSame(old, item)) changes.delete(old.id);
    else changes.set(old.id, item);
  }
  return changes;
}

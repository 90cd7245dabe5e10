import { centreOf, type CardNode } from '@corkloom/core';
import { useLayoutEffect, useReducer, useRef } from 'react';
import { useEditor } from '../context';

const CARDS_A_FRAME = 14;
const NONE: CardNode[] = [];

/** Cards that the view comes upon are mounted a few in each frame, from the middle out. Gives those that must wait. */
export function useWaitingCards(cards: CardNode[], liftedIds: ReadonlySet<string>): CardNode[] {
  const { camera } = useEditor();
  const mounted = camera.mounted.get();
  const drawn = useRef({ mounted, cards, waiting: NONE, liftedIds });
  const [, mountMore] = useReducer((turn: number) => turn + 1, 0);

  let waiting = NONE;
  const before = drawn.current;
  if (mounted !== before.mounted || before.waiting !== NONE) {
    const mountedIds = new Set([...before.liftedIds, ...before.cards.map(({ id }) => id)]);
    for (const { id } of before.waiting) mountedIds.delete(id);
    const visible = camera.visible();
    const middle = centreOf(visible);
    const farness = ({ rect }: CardNode): number => {
      const { x, y } = centreOf(rect);
      return Math.max(Math.abs(x - middle.x) / visible.w, Math.abs(y - middle.y) / visible.h);
    };
    const arriving = cards.filter(({ id }) => !mountedIds.has(id));
    if (arriving.length > CARDS_A_FRAME)
      waiting = arriving.sort((a, b) => farness(a) - farness(b)).slice(CARDS_A_FRAME);
  }

  useLayoutEffect(() => {
    drawn.current = { mounted, cards, waiting, liftedIds };
    if (waiting === NONE) return undefined;
    const frame = requestAnimationFrame(() => mountMore());
    return () => cancelAnimationFrame(frame);
  });
  return waiting;
}

import type { Card } from '@corkloom/core';
import { useEditor, useSignalPart } from '../../context';

/** Something about a card that its view is not handed, such as its size. */
export function useCardPart<Part>(id: string, pick: (card: Card) => Part): Part | undefined {
  return useSignalPart(useEditor().picture, ({ scene }) => {
    const card = scene.tables.cards[id];
    return card && pick(card);
  });
}

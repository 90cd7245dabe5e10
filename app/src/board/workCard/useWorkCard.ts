import type { WorkCard } from '@corkloom/core';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../store/hooks';
import { selectTables } from '../../store/selectors';

export function useWorkCard(
  projectId: string,
  cardId: string,
): { card?: WorkCard; columnTitle?: string } {
  return useAppSelector(state => {
    const tables = selectTables(state, projectId);
    // The id comes from an address, and may be a key that every object has.
    const card = Object.hasOwn(tables['work-cards'], cardId)
      ? tables['work-cards'][cardId]
      : undefined;
    return { card, columnTitle: card && tables.columns[card.columnId]?.title };
  }, shallowEqual);
}

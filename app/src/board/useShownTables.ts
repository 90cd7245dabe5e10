import { isEqual, type Tables, type WorkCard } from '@corkloom/core';
import { useAppSelector } from '../store/hooks';
import { selectTables } from '../store/selectors';

function faceOf({
  columnId,
  order,
  title,
  labels,
  ownerIds,
  dueAt,
  doneAt,
  checklist,
}: WorkCard): unknown[] {
  return [
    columnId,
    order,
    title,
    labels,
    ownerIds,
    dueAt,
    doneAt,
    checklist.map(({ done }) => done),
  ];
}

function lookAlike(before: Tables, after: Tables): boolean {
  const cards = Object.values(after['work-cards']);
  return (
    before.columns === after.columns &&
    before.labels === after.labels &&
    Object.keys(before['work-cards']).length === cards.length &&
    cards.every(card => {
      const earlier = before['work-cards'][card.id];
      return earlier === card || (earlier && isEqual(faceOf(earlier), faceOf(card)));
    })
  );
}

/** A board's columns and cards, as of the last change that shows on it. Typing a description draws nothing. */
export function useShownTables(
  projectId: string,
): Pick<Tables, 'columns' | 'labels' | 'work-cards'> {
  return useAppSelector(state => selectTables(state, projectId), lookAlike);
}

import type { Language } from '../account';
import { reordered } from '../cards/rows';
import { newId } from '../ids';
import type { Tables } from '../records/tables';
import { creation, deletion, update, type Operation } from '../writes/operation';
import { arrivalIn } from './moves';
import { cardsInColumn, columnsInOrder } from './order';

const STARTING_TITLES = {
  en: ['To do', 'Doing', 'Done'],
  ar: ['للتنفيذ', 'قيد التنفيذ', 'منجز'],
  es: ['Por hacer', 'En curso', 'Hecho'],
  fr: ['À faire', 'En cours', 'Terminé'],
  de: ['Zu erledigen', 'In Arbeit', 'Erledigt'],
  pt: ['A fazer', 'Em andamento', 'Concluído'],
  it: ['Da fare', 'In corso', 'Fatto'],
  tr: ['Yapılacak', 'Yapılıyor', 'Bitti'],
  hi: ['करना है', 'जारी है', 'पूरा हुआ'],
  ja: ['未着手', '進行中', '完了'],
  zh: ['待办', '进行中', '已完成'],
};

export function startingColumns(language: Language): Operation[] {
  return STARTING_TITLES[language].map((title, order) =>
    creation('columns', newId(), { title, order }),
  );
}

/** Moves a column by `step` places, among all but the last. */
export function moveColumn(tables: Tables, columnId: string, step: number): Operation[] {
  const movable = columnsInOrder(tables).slice(0, -1);
  const from = movable.findIndex(({ id }) => id === columnId);
  if (from === -1) return [];
  return reordered(movable, from, from + step).flatMap((column, order) =>
    column.order === order ? [] : update('columns', column.id, { order }),
  );
}

/** Deletes a column, after moving its cards in their order to the end of another. */
export function dissolveColumn(
  tables: Tables,
  columnId: string,
  intoId: string,
  now: number,
): Operation[] {
  const moves = cardsInColumn(tables, columnId).map(card =>
    update('work-cards', card.id, arrivalIn(tables, card, intoId, now)),
  );
  return [...moves, deletion('columns', columnId)];
}

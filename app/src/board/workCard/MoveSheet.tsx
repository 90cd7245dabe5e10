import {
  filterBoard,
  moveWorkCard,
  NO_FILTER,
  type CardPlace,
  type WorkCard,
} from '@corkloom/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet, type Choice } from '../../components/ChoiceSheet';
import { isolate } from '../../i18n/direction';
import { useAppSelector } from '../../store/hooks';
import { selectTables } from '../../store/selectors';
import { useBoardWrite } from '../useBoardWrite';

/** Every place that a drag can reach: the end of each column, then above each other card. */
export function MoveSheet({
  card,
  onClose,
}: {
  card: WorkCard;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('board');
  const write = useBoardWrite(card.projectId);
  const columns = filterBoard(
    useAppSelector(state => selectTables(state, card.projectId)),
    NO_FILTER,
    0,
  );
  const move = (place: CardPlace): boolean =>
    write(tables => moveWorkCard(tables, card.id, place, Date.now()));

  const ends = columns.map(({ column: { id, title } }): Choice => ({
    key: id,
    icon: 'view-column-outline',
    label: title,
    caption: t('move.atEnd'),
    onChoose: () => move({ columnId: id, aboveIds: [] }),
  }));
  const gaps = columns.flatMap(({ column, cards }) =>
    cards
      .filter(({ id }) => id !== card.id)
      .map(({ id, title }): Choice => ({
        key: id,
        icon: 'arrow-collapse-up',
        label: t('move.above', { name: isolate(title) }),
        caption: column.title,
        words: column.title,
        onChoose: () => move({ columnId: column.id, aboveIds: [id] }),
      })),
  );
  return <ChoiceSheet title={t('move.action')} choices={[...ends, ...gaps]} onClose={onClose} />;
}

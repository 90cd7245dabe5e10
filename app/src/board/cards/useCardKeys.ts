import { moveWorkCard, type ShownColumn } from '@corkloom/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isolate, useDirection } from '../../i18n/direction';
import type { BoardWrite } from '../useBoardWrite';

/** A new object each time, so that one card can be asked twice. */
export interface FocusRequest {
  cardId: string;
}

interface CardKeys {
  pressKey: (cardId: string, key: string, isShifted: boolean) => boolean;
  focus?: FocusRequest;
  /** Tells a screen reader where the card went. */
  announcement: string;
}

const STEPS: Partial<Record<string, [across: number, down: number]>> = {
  ArrowLeft: [-1, 0],
  ArrowRight: [1, 0],
  ArrowUp: [0, -1],
  ArrowDown: [0, 1],
};

/** The arrow keys go from card to card, and with Shift they take the card along. */
export function useCardKeys(columns: ShownColumn[], write: BoardWrite): CardKeys {
  const { t } = useTranslation('board');
  const forward = useDirection() === 'rtl' ? -1 : 1;
  const [focus, setFocus] = useState<FocusRequest>();
  const [announcement, announce] = useState('');

  const pressKey = (cardId: string, key: string, isShifted: boolean): boolean => {
    const step = STEPS[key];
    if (!step) return false;
    const reachable = columns.filter(({ cards }) => isShifted || cards.length > 0);
    const from = reachable.findIndex(({ cards }) => cards.some(({ id }) => id === cardId));
    const row = (reachable[from]?.cards.findIndex(({ id }) => id === cardId) ?? 0) + step[1];
    const to = reachable[from + step[0] * forward];
    if (!to || (step[1] !== 0 && !to.cards[row])) return true;

    if (!isShifted) {
      setFocus({ cardId: (to.cards[row] ?? to.cards.at(-1))?.id ?? cardId });
      return true;
    }
    const otherIds = to.cards.map(({ id }) => id).filter(id => id !== cardId);
    const place = { columnId: to.column.id, aboveIds: otherIds.slice(row) };
    write(tables => moveWorkCard(tables, cardId, place, Date.now()));
    setFocus({ cardId });
    announce(
      t('move.done', {
        column: isolate(to.column.title),
        position: Math.min(row, otherIds.length) + 1,
      }),
    );
    return true;
  };
  return { pressKey, focus, announcement };
}

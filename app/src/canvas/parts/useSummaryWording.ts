import { summarise, type Scene } from '@corkloom/core';
import moment from 'moment';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { useMoment } from '../../i18n/useMoment';

// Wording is slow beside counting, and the same few sums come up again and again.
const worded = new Map<string, string>();

/** Words what a section holds, as in "5 cards · 2/4 done · 14 Feb". */
export function useSummaryWording(scene: Scene): (sectionId: string) => string {
  const { t, i18n } = useTranslation('canvas');
  const toMoment = useMoment();
  const now = useNow(60_000);
  const today = useMemo(() => moment(now).format('YYYY-MM-DD'), [now]);

  return sectionId => {
    const { cards, done, total, nextDate } = summarise(scene, sectionId, today);
    const key = [i18n.language, cards, done, total, nextDate].join();
    if (!worded.has(key)) {
      const parts = [
        cards > 0 && t('section.cards', { count: cards }),
        total > 0 && t('section.done', { done, total }),
        nextDate && toMoment(nextDate).format(t('section.dateFormat')),
      ];
      worded.set(key, parts.filter(Boolean).join(' · '));
    }
    return worded.get(key) as string;
  };
}

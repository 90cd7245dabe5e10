import { daysBetween, formatMoney, localDay, type Money } from '@corkloom/core';
import { useTranslation } from 'react-i18next';
import { useDirection } from '../i18n/direction';
import { useMoment } from '../i18n/useMoment';

interface Wording {
  /** The language whose way of writing amounts is used. */
  amountLanguage: string;
  /** Keeps a number the right way round in a right-to-left sentence. */
  unmirrored: (text: string) => string;
  money: (money: Money) => string;
  day: (day: string) => string;
  time: (instant: string, now: number) => string;
}

const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

export function useWording(): Wording {
  const { t, i18n } = useTranslation(['clients', 'cards']);
  const toMoment = useMoment();
  const isMirrored = useDirection() === 'rtl';
  const amountLanguage = isMirrored ? 'en' : i18n.language;
  const unmirrored = (text: string): string => (isMirrored ? `\u2066${text}\u2069` : text);

  const day = (value: string): string => {
    const date = toMoment(value);
    const isThisYear = date.isSame(Date.now(), 'year');
    return date.format(t(isThisYear ? 'cards:when.dayFormat' : 'cards:when.dateFormat'));
  };

  return {
    amountLanguage,
    unmirrored,
    money: money => unmirrored(formatMoney(money, amountLanguage)),
    day,
    time: (instant, now) => {
      const near = NEAR_DAYS[daysBetween(localDay(now), localDay(Date.parse(instant))) + 1];
      const time = toMoment(instant).format('HH:mm');
      return near ? t(`when.${near}`, { time }) : t('when.day', { day: day(instant), time });
    },
  };
}

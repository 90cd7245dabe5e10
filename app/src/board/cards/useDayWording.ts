import { useTranslation } from 'react-i18next';
import { useMoment } from '../../i18n/useMoment';

/**
 * Words the day of a moment: "Yesterday", "Friday" or "12 Mar". A bare weekday is used only on the
 * side of today where the reader expects it, so that "Friday" cannot mean two days.
 */
export function useDayWording(): (
  at: string | number,
  today: number,
  expected: 'ahead' | 'past',
) => string {
  const { t } = useTranslation(['board', 'cards']);
  const toMoment = useMoment();
  return (at, today, expected) => {
    const day = toMoment(at).startOf('day');
    const away = Math.round(day.diff(toMoment(today).startOf('day'), 'days', true));
    const near = (['yesterday', 'today', 'tomorrow'] as const)[away + 1];
    if (near) return t(`days.${near}`);
    if (Math.abs(away) < 7 && away > 0 === (expected === 'ahead')) return day.format('dddd');
    return day.format(
      t(day.isSame(today, 'year') ? 'cards:when.dayFormat' : 'cards:when.dateFormat'),
    );
  };
}

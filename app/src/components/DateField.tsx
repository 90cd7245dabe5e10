import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoment } from '../i18n/useMoment';
import type { WhenFieldProps } from './when/when';
import { WhenPill } from './when/WhenPill';

/** A day on the calendar, as `YYYY-MM-DD`. */
export function DateField(props: WhenFieldProps): ReactElement {
  const { t } = useTranslation('cards');
  const toMoment = useMoment();
  const day = props.value ? toMoment(props.value) : undefined;
  const wording = day?.format(
    t(day.isSame(Date.now(), 'year') ? 'when.dayFormat' : 'when.dateFormat'),
  );
  return <WhenPill {...props} mode="date" wording={wording} />;
}

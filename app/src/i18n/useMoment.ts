import moment, { type Moment, type MomentInput } from 'moment';
import { useTranslation } from 'react-i18next';
import { momentLocale } from './i18n';

/** Makes moments in the chosen language. They are for display only. */
export function useMoment(): (input: MomentInput) => Moment {
  const { language } = useTranslation().i18n;
  return input => moment(input).locale(momentLocale(language));
}

import moment, { type Moment, type MomentInput } from 'moment';
import { use } from 'react';
import { I18nContext } from 'react-i18next';
import { momentLocale } from './i18n';

/** Makes moments in the chosen language. They are for display only. */
export function useMoment(): (input: MomentInput) => Moment {
  // Every row of a list calls this, and `useTranslation` is slow to mount.
  const { language } = use(I18nContext).i18n;
  return input => moment(input).locale(momentLocale(language));
}

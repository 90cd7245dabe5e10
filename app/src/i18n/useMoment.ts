import moment, { type Moment, type MomentInput } from 'moment';
import { useTranslation } from 'react-i18next';
import './momentLocales';

// Counts and amounts use Western digits in every language, so dates do too.
moment.updateLocale('ar', { postformat: (text: string) => text.replace(/,/g, '،') });
// Loading a locale makes it the global one, and stored dates must never be built in it.
moment.locale('en');

/** Makes moments in the chosen language. They are for display only. */
export function useMoment(): (input: MomentInput) => Moment {
  const { language } = useTranslation().i18n;
  return input => moment(input).locale(language);
}

import type { Language } from '@corkloom/core';
import type { ResourceLanguage } from 'i18next';
import moment from 'moment';

// Vite takes moment's ES module, which has locale files of its own.
const DATE_FORMATS = {
  ar: () => import('moment/dist/locale/ar'),
  de: () => import('moment/dist/locale/de'),
  es: () => import('moment/dist/locale/es'),
  fr: () => import('moment/dist/locale/fr'),
  hi: () => import('moment/dist/locale/hi'),
  it: () => import('moment/dist/locale/it'),
  ja: () => import('moment/dist/locale/ja'),
  pt: () => import('moment/dist/locale/pt-br'),
  tr: () => import('moment/dist/locale/tr'),
  zh: () => import('moment/dist/locale/zh-cn'),
};

export async function loadLanguage(language: Exclude<Language, 'en'>): Promise<ResourceLanguage> {
  const [texts] = await Promise.all([
    import(`./locales/${language}.json`) as Promise<{ default: ResourceLanguage }>,
    // Loading a locale makes it the global one, and stored dates must never be built in it.
    DATE_FORMATS[language]().then(() => moment.locale('en')),
  ]);
  return texts.default;
}

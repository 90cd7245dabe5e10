import { LANGUAGES, type Language } from '@corkloom/core';
import { createInstance, type i18n, type ResourceLanguage } from 'i18next';
import moment from 'moment';
import { loadLanguage } from './loadLanguage';
import en from './locales/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  ar: 'العربية',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  pt: 'Português',
  it: 'Italiano',
  tr: 'Türkçe',
  hi: 'हिन्दी',
  ja: '日本語',
  zh: '简体中文',
};

export function bestLanguage(preferredTags: string[]): Language {
  const offered = preferredTags.flatMap(tag =>
    LANGUAGES.filter(language => tag.toLowerCase().split('-')[0] === language),
  );
  return offered[0] ?? 'en';
}

function createI18n(language: Language, texts: ResourceLanguage): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    resources: { en, [language]: texts },
    initAsync: false,
    // Text is only ever rendered as text.
    interpolation: { escapeValue: false },
  });
  return instance;
}

// The English texts put the day first and count 24 hours, which moment's own English does not.
moment.updateLocale('en', {
  longDateFormat: {
    LT: 'HH:mm',
    LTS: 'HH:mm:ss',
    L: 'DD/MM/YYYY',
    LL: 'D MMMM YYYY',
    LLL: 'D MMMM YYYY, HH:mm',
    LLLL: 'dddd D MMMM YYYY, HH:mm',
  },
});

export const ENGLISH = createI18n('en', en);

export async function loadI18n(language: Language): Promise<i18n> {
  if (language === 'en') return ENGLISH;
  const texts = await loadLanguage(language);
  // Counts and amounts use Western digits in every language, so dates do too.
  const postformat = (text: string): string => (language === 'ar' ? text.replace(/,/g, '،') : text);
  moment.updateLocale(momentLocale(language), { postformat });
  moment.locale('en');
  return createI18n(language, texts);
}

export function momentLocale(language: string): string {
  return { pt: 'pt-br', zh: 'zh-cn' }[language] ?? language;
}

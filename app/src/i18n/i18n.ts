import { LANGUAGES, type Language } from '@corkloom/core';
import { createInstance, type i18n } from 'i18next';
import { ar } from './locales/ar';
import { en } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', ar: 'العربية' };

export function bestLanguage(preferredTags: string[]): Language {
  const offered = preferredTags.flatMap(tag =>
    LANGUAGES.filter(language => tag.toLowerCase().split('-')[0] === language),
  );
  return offered[0] ?? 'en';
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    resources: { en, ar },
    initAsync: false,
    // Text is only ever rendered as text.
    interpolation: { escapeValue: false },
  });
  return instance;
}

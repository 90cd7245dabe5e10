import type { Language } from '@corkloom/core';
import type { ResourceLanguage } from 'i18next';
import moment from 'moment';
import 'moment/locale/ar';
import 'moment/locale/de';
import 'moment/locale/es';
import 'moment/locale/fr';
import 'moment/locale/hi';
import 'moment/locale/it';
import 'moment/locale/ja';
import 'moment/locale/pt-br';
import 'moment/locale/tr';
import 'moment/locale/zh-cn';
import ar from './locales/ar.json';
import de from './locales/de.json';
import es from './locales/es.json';
import fr from './locales/fr.json';
import hi from './locales/hi.json';
import it from './locales/it.json';
import ja from './locales/ja.json';
import pt from './locales/pt.json';
import tr from './locales/tr.json';
import zh from './locales/zh.json';

// Loading a locale makes it the global one, and stored dates must never be built in it.
moment.locale('en');

const TEXTS = { ar, de, es, fr, hi, it, ja, pt, tr, zh };

/** A phone carries every language's texts and date formats. */
export function loadLanguage(language: Exclude<Language, 'en'>): Promise<ResourceLanguage> {
  return Promise.resolve(TEXTS[language]);
}

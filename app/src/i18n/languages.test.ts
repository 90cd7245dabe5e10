import { LANGUAGES } from '@corkloom/core';
import moment from 'moment';
import { bestLanguage, loadI18n, momentLocale } from './i18n';
import en from './locales/en.json';

const flatten = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string' ? [[prefix + key, text]] : flatten(text, `${prefix}${key}.`),
  );

// A small count may be spelt out, as in "one card".
const placeholdersOf = entries =>
  Object.fromEntries(
    entries.map(([key, text]) => [
      key,
      [...new Set(text.match(/{{.*?}}/g))]
        .filter(name => !(/_(zero|one|two)$/.test(key) && name.startsWith('{{count')))
        .sort(),
    ]),
  );

describe.each(LANGUAGES)('%s', language => {
  test('has every key, plural form and placeholder', async () => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const wanted = flatten(en)
      .filter(([key]) => !key.endsWith('_one'))
      .flatMap(([key, text]) => forms.map(form => [key.replace(/_other$/, `_${form}`), text]));
    const texts = (await loadI18n(language)).getDataByLanguage(language);
    expect(placeholdersOf(flatten(texts))).toEqual(placeholdersOf(wanted));
  });

  test('has its own dates, in Western digits', async () => {
    await loadI18n(language);
    const day = moment('2027-03-14').locale(momentLocale(language)).format('LL');
    expect(day).toMatch(/14.*2027|2027.*14/);
    expect(day === '14 March 2027').toBe(language === 'en');
    expect(moment.locale()).toBe('en');
  });
});

test('the first of the device’s languages that is offered is used', () => {
  expect(bestLanguage(['sv-SE', 'zh-Hans-CN', 'de'])).toBe('zh');
  expect(bestLanguage(['sv-SE'])).toBe('en');
});

test('a usage meter’s noun agrees with the number that is allowed', async () => {
  const t = (await loadI18n('en')).getFixedT('en', 'clients');
  const labels = [1, 3].map(count => t('usage.firms', { used: 1, count }));
  expect(labels).toEqual(['1/1 firm', '1/3 firms']);
});

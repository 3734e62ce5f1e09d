import {flattenObject, uniq} from 'es-toolkit';
import {expect, test} from 'vitest';
import * as en from './locales/en';
import * as ko from './locales/ko';

// Korean has no singular form.
const keysOf = strings =>
  uniq(Object.keys(flattenObject(strings)).map(key => key.replace(/_(one|other)$/, ''))).sort();

test.each(Object.keys(en))('%s has the same strings in English and Korean', area => {
  expect(keysOf(en[area]).length).toBeGreaterThan(0);
  expect(keysOf(ko[area])).toEqual(keysOf(en[area]));
});

test('no English sentence stands in for a Korean one', () => {
  const untranslated = Object.entries(flattenObject({...ko})).filter(
    ([, text]) =>
      !/[가-힣]/.test(text) && /[a-z]{3,} [a-z]{3,}/.test(text.replace(/\{\{.*?}}/g, '')),
  );
  expect(untranslated).toEqual([]);
});

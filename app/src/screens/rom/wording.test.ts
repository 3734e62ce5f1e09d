import {ROM_MOVEMENTS} from '@plumbline/core';
import {expect, test} from 'vitest';
import en from '../../i18n/locales/en/rom.json';
import ko from '../../i18n/locales/ko/rom.json';
import {romWording} from './wording';

test('every movement has a name, a position, a placement and tissues in both languages', () => {
  for (const {movements} of [en, ko]) {
    for (const {key} of ROM_MOVEMENTS) {
      for (const part of ['name', 'short', 'position', 'placement', 'tissues'])
        expect(movements).toHaveProperty(`${key}.${part}`, expect.stringMatching(/\S/));
    }
  }
});

test('a change of up to 5° either way is within measuring error', () => {
  const voice = {t: key => key, format: {number: String, change: String}};
  const {change} = romWording.measurement({key: 'neck.flexion', value: 40}, voice);
  expect([-6, -5, 5, 6].map(change)).toEqual(['-6°', 'rom:withinError', 'rom:withinError', '6°']);
});

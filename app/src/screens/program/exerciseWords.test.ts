import {LIBRARY_EXERCISES, libraryExercise, programItemFor} from '@plumbline/core';
import {createInstance} from 'i18next';
import {expect, test} from 'vitest';
import * as en from '../../i18n/locales/en';
import * as ko from '../../i18n/locales/ko';
import {doseWords, showBuiltIn, showOwn} from './exerciseWords';

const resources = {en: {...en}, ko: {...ko}};
const speaking = (lng: string) => createInstance().init({lng, resources});

test.each(['en', 'ko'])('every exercise has its own name and three steps in %s', async language => {
  const t = await speaking(language);
  const shown = LIBRARY_EXERCISES.map(exercise => showBuiltIn(exercise, t));
  expect(Object.keys(resources[language].exercises)).toEqual(shown.map(({id}) => id));
  expect(new Set(shown.map(({name}) => name)).size).toBe(shown.length);
  expect(shown.filter(({steps}) => steps.length !== 3)).toEqual([]);
});

test.each([
  ['wall_calf_stretch', '3 sets × 30 s · left'],
  ['neck_turn', '2 sets × 6 reps · hold 5 s · to the left'],
  ['brisk_walk', '1 set × 20 min'],
])('the dose of %s reads "%s"', async (id, words) => {
  expect(doseWords(programItemFor(libraryExercise(id), 'L'), await speaking('en'))).toBe(words);
});

test("a facility's steps lose their own numbering, and keep a figure that opens a line", () => {
  const instructions = '1. Stand tall\r\n\r\n- Step up\n2.5 kg in each hand';
  const own = {
    id: 'id',
    name: 'Ours',
    category: 'strength',
    targetRegion: 'knee',
    archived: false,
  } as const;
  expect(showOwn({...own, instructions}).steps).toEqual([
    'Stand tall',
    'Step up',
    '2.5 kg in each hand',
  ]);
});

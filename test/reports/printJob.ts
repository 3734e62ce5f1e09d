import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import i18next from 'i18next';
import * as en from '../../app/src/i18n/locales/en';
import * as ko from '../../app/src/i18n/locales/ko';
import type {PrintJob} from '../../app/src/reports';
import {themeOf} from '../../app/src/themes/palettes';
import {startStory} from '../../dev/demo/story';

const FONT_FILES = {
  rubik: {
    regular: '@expo-google-fonts/rubik/400Regular/Rubik_400Regular.ttf',
    medium: '@expo-google-fonts/rubik/500Medium/Rubik_500Medium.ttf',
  },
  pretendard: {
    regular: 'pretendard/dist/public/static/alternative/Pretendard-Regular.ttf',
    medium: 'pretendard/dist/public/static/alternative/Pretendard-SemiBold.ttf',
  },
};

const facility = {id: randomUUID(), name: 'Hillside Rehab', timeZone: 'UTC'};
const trainer = {id: randomUUID(), displayName: 'Dana Whitfield'};

export function newClient(fields = {}) {
  const story = startStory(facility, Date.parse('2027-01-07T12:00Z'));
  return story.addClient(
    trainer.id,
    {name: 'Min-jun Park', birthDate: '1992-04-18', sex: 'M', ...fields},
    100,
  );
}

export async function printJob(bundle, {language = 'en', units = 'metric', exercises = []} = {}) {
  const t = await i18next.createInstance().init({
    lng: language,
    resources: {en: {...en}, ko: {...ko}},
    defaultNS: 'common',
    interpolation: {escapeValue: false},
    saveMissing: true,
    missingKeyHandler: (_, area, key) => {
      throw new Error(`Missing string ${area}:${key}`);
    },
  });
  const number = (value: number) => String(Number(value.toFixed(1))).replace('-', '−');
  const day = (day: string, style: string) =>
    new Date(day).toLocaleDateString(language === 'en' ? 'en-GB' : language, {
      timeZone: 'UTC',
      ...(style === 'weekday' ? {weekday: 'short'} : {dateStyle: 'medium'}),
    });
  const fontsRead: string[] = [];
  return {
    bundle,
    me: {facility, colleagues: [trainer], exercises},
    today: '2027-01-07',
    voice: {
      t,
      units,
      format: {day, number, change: value => (value > 0 ? '+' : '') + number(value)},
    },
    language,
    theme: themeOf('blue', 'light'),
    readFont: (family, weight) => {
      fontsRead.push(family);
      return readFile(createRequire(import.meta.url).resolve(FONT_FILES[family][weight]));
    },
    fontsRead,
  } as unknown as PrintJob & {fontsRead: string[]};
}

import {
  FITNESS_TESTS,
  formatMoney,
  measuredValueSchema,
  type AssessmentType,
  type Me,
  type ProgramItem,
  type PutChange,
} from '@plumbline/core';
import type {OutboxEntry} from '../../sync/outboxEntry';
import type {Voice} from '../analysis/areaWording';
import {wordingFor} from '../analysis/wording';
import {itemWords} from '../program/exerciseWords';
import {sidedName} from '../special/wording';

/** Where the words for a field's fixed choices are. */
const CHOICES: Record<string, string> = {
  sex: 'common:sex',
  side: 'common:sides',
  region: 'common:regions',
  severity: 'common:severity',
  type: 'assessments:types',
  attendance: 'schedule:attendance',
  result: 'sync:results',
};
const DAYS = ['birthDate', 'firstRegisteredAt', 'date', 'onset', 'recovered', 'clearedOn'];
const PLAIN = [
  'name',
  'phone',
  'guardianName',
  'chartNotes',
  'notes',
  'description',
  'clearanceNote',
  'durationMin',
  'sessions',
  'pain',
];

/** Ids and other fields that nobody typed are left out. */
function fieldLines(
  fields: Record<string, unknown>,
  {facility, exercises}: Me,
  voice: Voice,
): string[] {
  const {t, format} = voice;
  function shown(name: string, text: string): string | undefined {
    if (name in CHOICES) return t(`${CHOICES[name]}.${text}`);
    if (DAYS.includes(name)) return format.day(text, 'date');
    if (name === 'start') return `${format.day(format.dayOf(text))} ${format.time(text)}`;
    const currency = typeof fields.currency === 'string' ? fields.currency : facility?.currency;
    if (name === 'amount' && currency) return formatMoney({amount: Number(text), currency});
    return PLAIN.includes(name) ? text : undefined;
  }

  return Object.entries(fields).flatMap(([name, value]) => {
    if (name === 'items') {
      return (value as ProgramItem[]).map(item => {
        const words = itemWords(item, voice, exercises);
        return [words.name, words.dose, item.note].filter(Boolean).join(' · ');
      });
    }
    const text =
      (typeof value === 'string' || typeof value === 'number') &&
      value !== 'none' &&
      shown(name, String(value));
    return text ? `${t(`sync:fields.${name}`)}: ${text}` : [];
  });
}

// A refused write's assessment may have left the phone, so the key has to tell its kind.
function typeMeasuring(key: string): AssessmentType {
  if (key in FITNESS_TESTS) return 'fitness_general';
  return key.startsWith('dynamic.') ? 'dynamic' : 'rom';
}

function valueLines(change: PutChange, me: Me, voice: Voice): string[] {
  const {key} = change;
  if (!change.value) return [voice.t('sync:removed')];
  if (change.kind !== 'measurements') {
    const heading =
      change.kind === 'specialTests'
        ? [voice.t(`special:tests.${change.value.testName}.name`)]
        : [];
    return [...heading, ...fieldLines(change.value, me, voice)];
  }
  const measurement = {
    key,
    ...measuredValueSchema.parse(change.value),
    normLow: null,
    normHigh: null,
    grade: null,
  };
  const {name, value} = wordingFor(voice).measurement(typeMeasuring(key), measurement);
  const side = (['L', 'R'] as const).find(letter => key.endsWith(`.${letter}`)) ?? 'none';
  return [`${sidedName(name, side, voice.t)}: ${value}`];
}

/** What a queued write does, and what the user entered for it. */
export function entryWords(
  {change}: OutboxEntry,
  me: Me,
  voice: Voice,
): {action: string; lines: string[]} {
  const {t} = voice;
  if (change.op === 'put')
    return {action: t(`sync:values.${change.kind}`), lines: valueLines(change, me, voice)};
  const record = 'resource' in change ? t(`sync:records.${change.resource}`) : undefined;
  return {
    action: t(`sync:actions.${change.op}`, {record}),
    lines: 'fields' in change ? fieldLines(change.fields, me, voice) : [],
  };
}

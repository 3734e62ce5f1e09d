import {formatMoney, type Me, type ProgramItem, type PutChange} from '@plumbline/core';
import type {OutboxEntry} from '../../sync/outboxEntry';
import type {Voice} from '../analysis/areaWording';
import {keyedValueWords} from '../analysis/keyedValueWords';
import {itemWords} from '../program/exerciseWords';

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

function measuredLine(measured: Parameters<typeof keyedValueWords>[0], voice: Voice): string {
  const {name, value} = keyedValueWords(measured, voice);
  return `${name}: ${value}`;
}

function valueLines(change: PutChange, me: Me, voice: Voice): string[] {
  if (!change.value) return [voice.t('sync:removed')];
  if (change.kind === 'measurements')
    return [measuredLine({key: change.key, ...change.value}, voice)];
  const heading =
    change.kind === 'specialTests' ? [voice.t(`special:tests.${change.value.testName}.name`)] : [];
  return [...heading, ...fieldLines(change.value, me, voice)];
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
  if (change.op === 'submit')
    return {action: t('sync:actions.submit'), lines: [measuredLine(change.body, voice)]};
  const record = 'resource' in change ? t(`sync:records.${change.resource}`) : undefined;
  return {
    action: t(`sync:actions.${change.op}`, {record}),
    lines: 'fields' in change ? fieldLines(change.fields, me, voice) : [],
  };
}

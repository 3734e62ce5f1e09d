import type {z} from 'zod';
import type {Day} from '../calendar';
import {
  checkInput,
  clientProblems,
  newClientSchema,
  type Checked,
  type FieldProblems,
  type Sex,
} from '../records';
import type {ImportField} from './contract';
import {wordOf} from './headings';
import type {SheetDates} from './sheetDates';

export type ClientCells = Record<ImportField, string>;
type CellReader = (text: string) => {value: string} | {problem: string};

/** What a decoder puts in place of bytes that it cannot read. */
export const LOST_LETTER = '\uFFFD';

const CONTROL_CODE = /(?![\t\n\r])\p{Cc}/u;

const SEX_WORDS = {
  M: 'm male man boy 남 남성 남자',
  F: 'f w female woman girl 여 녀 여성 여자',
  other: 'o x other nonbinary nb 기타',
} satisfies Record<Sex, string>;
const SEXES = new Map(
  Object.entries(SEX_WORDS).flatMap(([sex, words]) =>
    words.split(' ').map(word => [wordOf(word), sex]),
  ),
);

const oneLine = (text: string): string => text.replace(/\s+/g, ' ');

const readSex: CellReader = text => {
  const value = SEXES.get(wordOf(text));
  return value ? {value} : {problem: 'not_a_sex'};
};

const readPhone: CellReader = text => {
  if (/^\d([.,]\d+)?e\+?\d+$/i.test(text)) return {problem: 'digits_lost'};
  // A spreadsheet that took a Korean mobile number for a figure has dropped the 0 of its 010.
  return {value: oneLine(text).replace(/^10\d{8}$/, '0$&')};
};

/** A Korean surname comes first, with no space. A name that already holds the surname stays as it is. */
export function fullNameOf({name, surname}: ClientCells): string {
  if (/^[가-힣]+$/.test(surname + name))
    return name.length > 2 && name.startsWith(surname) ? name : surname + name;
  const words = oneLine(name);
  const holdsSurname = words.endsWith(` ${surname}`) || words.startsWith(`${surname},`);
  return holdsSurname ? words : oneLine(`${words} ${surname}`).trim();
}

/** Checks one row's cells by the rules of the Client form. */
export function readClientRow(
  cells: ClientCells,
  dates: SheetDates,
  today: Day,
): Checked<z.infer<typeof newClientSchema>> {
  const unread: FieldProblems = {};
  function read(field: ImportField, reader: CellReader = value => ({value})): string | undefined {
    const text = field === 'name' ? fullNameOf(cells) : cells[field];
    if (text === '') return undefined;
    const result =
      text.includes(LOST_LETTER) || CONTROL_CODE.test(text) ? {problem: 'garbled'} : reader(text);
    if ('value' in result) return result.value;
    unread[field] = result.problem;
    return undefined;
  }

  const checked = checkInput(newClientSchema, {
    name: read('name'),
    birthDate: read('birthDate', dates.read),
    sex: read('sex', readSex),
    phone: read('phone', readPhone),
    firstRegisteredAt: read('firstRegisteredAt', dates.read),
    guardianName: read('guardianName'),
    chartNotes: read('chartNotes'),
    consent: true,
  });
  const problems = {
    ...(checked.problems ??
      clientProblems(
        {...checked.value, firstRegisteredAt: checked.value.firstRegisteredAt ?? today},
        today,
      )),
    ...unread,
  };
  return Object.keys(problems).length > 0 ? {problems} : checked;
}

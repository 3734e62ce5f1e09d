import {mapValues, maxBy} from 'es-toolkit';
import {foldText} from '../membership/search';
import {NO_COLUMN, type ImportField} from './contract';

/** A row that is not empty, with its number in the file. */
export interface SheetRow {
  line: number;
  cells: string[];
}

/** How far down a title and notes may push the headings. */
export const MAX_ROWS_TO_HEADINGS = 30;

/** Letters only, and without a remark in brackets: "D.O.B. (dd/mm)" is "dob". */
export function wordOf(cell: string): string {
  return foldText(cell.slice(0, 100).replace(/[([（].*/s, '')).replace(/\P{L}/gu, '');
}

/** The likeliest heading comes first. */
const HEADINGS = mapValues(
  {
    name: 'full name, client name, member name, patient name, customer name, name, first name, given name, forename, 이름, 성명, 성함, 회원명, 회원 이름, 회원 성명, 고객명, 환자명, client, member, patient, customer, athlete, player, 회원, 고객',
    surname: 'last name, surname, family name, 성, 성씨',
    birthDate: 'birth date, date of birth, dob, birthday, born, birth, 생년월일, 생일, 출생일',
    sex: 'sex, gender, m/f, 성별, 남/여',
    phone:
      'mobile, mobile phone, mobile number, mobile no, cell, cell phone, phone, phone number, phone no, telephone, telephone number, tel, contact number, 휴대폰, 휴대폰 번호, 휴대 전화, 휴대 전화번호, 핸드폰, 핸드폰 번호, 전화번호, 연락처, 전화, contact',
    firstRegisteredAt:
      'first registered, first registered at, registered, registered on, date registered, registration date, joined, join date, date joined, member since, client since, start date, 최초 등록일, 등록일, 등록 일자, 가입일, 가입 일자',
    guardianName:
      "guardian's name, guardian name, guardian, parent/guardian, parent name, parent, 보호자 이름, 보호자 성명, 보호자명, 보호자",
    chartNotes:
      'chart notes, notes, note, comments, comment, remarks, memo, 차트 메모, 메모, 특이 사항, 비고',
  } satisfies Record<ImportField, string>,
  headings => headings.split(', ').map(wordOf),
);

export function matchColumns(headings: string[]): Record<ImportField, number> {
  const words = headings.map(wordOf);
  return mapValues(
    HEADINGS,
    known => known.map(word => words.indexOf(word)).find(at => at >= 0) ?? NO_COLUMN,
  );
}

/** A list often has several, such as Notes and Remarks, and none of them should be lost. */
export function notesColumns(headings: string[]): number[] {
  return headings.flatMap((heading, column) =>
    HEADINGS.chartNotes.includes(wordOf(heading)) ? column : [],
  );
}

export function knownHeadingCount(cells: string[]): number {
  return Object.values(matchColumns(cells)).filter(column => column !== NO_COLUMN).length;
}

/** Leaves out whatever stands above the table. `headings` is null if the table starts with a client. */
export function splitAtHeadings(rows: SheetRow[]): {headings: string[] | null; body: SheetRow[]} {
  const top = rows.slice(0, MAX_ROWS_TO_HEADINGS);
  const filled = ({cells}: SheetRow): number => cells.filter(Boolean).length;
  const holdsFigures = ({cells}: SheetRow): boolean =>
    cells.some(cell => /\d{4}|\d\W\d+\W\d/.test(cell.slice(0, 40)));
  // The row with the most known headings; failing that, the first full one.
  const best = maxBy(
    top.filter(row => !holdsFigures(row) || knownHeadingCount(row.cells) > 1),
    row => knownHeadingCount(row.cells) * 1000 + filled(row),
  );
  const firstRecord = top.find(row => filled(row) > 1 && holdsFigures(row));
  const isHeadings =
    best &&
    (knownHeadingCount(best.cells) > 1 ||
      (filled(best) > 1 && best.line < (firstRecord?.line ?? Infinity)));
  if (!isHeadings) return {headings: null, body: rows};
  // A printed list repeats its headings on every page.
  const body = rows.filter(
    ({line, cells}) => line > best.line && cells.some((cell, at) => cell !== best.cells[at]),
  );
  return {headings: best.cells, body};
}

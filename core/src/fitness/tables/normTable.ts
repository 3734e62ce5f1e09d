import {zipObject} from 'es-toolkit';

/** The publications behind the tables. docs/rules/fitness.md cites each in full. */
type NormSource =
  | 'chms'
  | 'csep'
  | 'cstf'
  | 'napfa'
  | 'paps'
  | 'presidents_challenge'
  | 'rikli_jones'
  | 'rikli_jones_2013'
  | 'steadi'
  | 'tomkinson'
  | 'ymca';

export const NORM_SEXES = ['M', 'F'] as const;
export type NormSex = (typeof NORM_SEXES)[number];

/** A published table, in its published unit. */
export interface NormTable<Column extends string> {
  source: NormSource;
  columns: readonly Column[];
  /** Ages are whole years with both ends included. A null end is open. */
  rows: [sex: NormSex, fromAge: number, toAge: number | null, ...cells: number[]][];
}

/** The people whom one row of a table describes. */
export interface NormGroup {
  source: NormSource;
  sex: NormSex;
  fromAge: number;
  toAge: number | null;
}

/** Infers a table's column names, so that reading a column it lacks does not compile. */
export function normTable<Column extends string>(table: NormTable<Column>): NormTable<Column> {
  return table;
}

export function rowFor<Column extends string>(
  {source, columns, rows}: NormTable<Column>,
  sex: NormSex,
  age: number,
): {group: NormGroup; cells: Record<Column, number>} | undefined {
  const row = rows.find(([of, from, to]) => of === sex && age >= from && age <= (to ?? Infinity));
  if (!row) return undefined;
  const [, fromAge, toAge, ...cells] = row;
  return {group: {source, sex, fromAge, toAge}, cells: zipObject(columns, cells)};
}

import {legacyHookDecode} from '@exodus/bytes/encoding.js';
import {
  IMPORT_LIMITS,
  MAX_ROWS_TO_HEADINGS,
  Refusal,
  knownHeadingCount,
  type ImportChoices,
  type SheetRow,
} from '@plumbline/core';
import Papa from 'papaparse';
import {readSheet as readXlsxSheet} from 'read-excel-file/node';
import {boundedWorkbook} from './boundedWorkbook';
import {unguarded} from './csv';

/** Empty lines count here, so there is room for one or two between every two clients. */
const MAX_LINES = 4 * IMPORT_LIMITS.rows;
const MAX_SHEETS_TRIED = 5;

function tidy(cell: unknown): string {
  if (cell instanceof Date) return cell.toISOString().slice(0, 10);
  if (typeof cell !== 'string') return cell === null ? '' : JSON.stringify(cell);
  return unguarded(
    cell
      .replace(/[\u200b\u200e\u200f\u202a-\u202e]/g, '')
      .replaceAll('\u00a0', ' ')
      .trim(),
  ).normalize();
}

function filledRows(grid: unknown[][]): SheetRow[] {
  const isFilled = (cell: unknown): boolean => cell !== null && cell !== '';
  const rows = grid.flatMap((row, index) => (row.some(isFilled) ? [{line: index + 1, row}] : []));
  if (
    rows.length > MAX_LINES ||
    rows.some(({row}) => row.slice(IMPORT_LIMITS.columns).some(isFilled))
  )
    throw new Refusal('too_large');
  return rows
    .map(({line, row}) => ({line, cells: row.slice(0, IMPORT_LIMITS.columns).map(tidy)}))
    .filter(({cells}) => cells.some(Boolean));
}

function listsClients(grid: unknown[][]): boolean {
  return grid
    .slice(0, MAX_ROWS_TO_HEADINGS)
    .some(row => knownHeadingCount(row.slice(0, IMPORT_LIMITS.columns).map(tidy)) > 1);
}

function csvGrid(file: Buffer, encoding: ImportChoices['encoding']): string[][] {
  const text = legacyHookDecode(file, encoding).replace(/\r\n?/g, '\n');
  if (text.includes('\0')) throw new Refusal('unsupported_file');
  // A title above the table misleads the parser's own guess, so the headings decide where they can.
  const delimiter = [',', ';', '\t', '|'].find(candidate =>
    listsClients(
      Papa.parse<string[]>(text, {delimiter: candidate, preview: MAX_ROWS_TO_HEADINGS}).data,
    ),
  );
  const {data, errors} = Papa.parse<string[]>(text.trimEnd(), {delimiter, preview: MAX_LINES + 1});
  if (data.length > MAX_LINES) throw new Refusal('too_large');
  // A quotation mark that is never closed would swallow the rows after it.
  const broken = errors.find(({type}) => type === 'Quotes');
  if (broken)
    throw new Refusal('invalid', {file: 'broken_quotes', line: String((broken.row ?? 0) + 1)});
  return data;
}

/** The first sheet that has known headings, or else the first. */
async function xlsxGrid(file: Buffer): Promise<unknown[][]> {
  const {workbook, sheetCount} = boundedWorkbook(file);
  for (let sheet = 1; sheet <= Math.min(sheetCount, MAX_SHEETS_TRIED); sheet++) {
    const grid = await readXlsxSheet(workbook, sheet);
    if (sheetCount === 1 || listsClients(grid)) return grid;
  }
  return readXlsxSheet(workbook);
}

/** The rows of a CSV or xlsx file, as text. */
export async function readSheet(
  file: Buffer,
  encoding: ImportChoices['encoding'],
): Promise<SheetRow[]> {
  if (file.toString('latin1', 0, 4) !== 'PK\x03\x04') return filledRows(csvGrid(file, encoding));
  try {
    return filledRows(await xlsxGrid(file));
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('unsupported_file');
  }
}

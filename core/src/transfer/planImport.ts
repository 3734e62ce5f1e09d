import {difference, mapValues, range} from 'es-toolkit';
import type {Day} from '../calendar';
import {personKeyOf} from '../membership/search';
import {Refusal, type Client} from '../records';
import {
  IMPORT_FIELDS,
  IMPORT_LIMITS,
  type ImportChoices,
  type ImportPlan,
  type ImportRow,
} from './contract';
import {matchColumns, notesColumns, splitAtHeadings, type SheetRow} from './headings';
import {LOST_LETTER, fullNameOf, readClientRow} from './readClientRow';
import {sheetDates} from './sheetDates';

export type KnownClient = Pick<Client, 'name' | 'birthDate' | 'deletedAt'>;

const MEANS_EMPTY = /^([-–—?.]*|#?n\/a|na|null|nan|unknown|미상)$/i;

const excerpt = (text: string): string => [...text.slice(0, 120)].slice(0, 60).join('');

/** What importing a sheet would do, row by row. The preview shows this, and the import carries it out. */
export function planImport(
  sheet: SheetRow[],
  choices: ImportChoices,
  known: KnownClient[],
  today: Day,
): ImportPlan {
  const {headings, body} = splitAtHeadings(sheet);
  if (body.length === 0) throw new Refusal('invalid', {file: 'no_rows'});
  if (body.length > IMPORT_LIMITS.rows) throw new Refusal('too_large');

  const columns = mapValues(
    matchColumns(headings ?? []),
    (matched, field) => choices[field] ?? matched,
  );
  const sources = mapValues(columns, (column, field) =>
    field === 'chartNotes' && choices.chartNotes === undefined
      ? notesColumns(headings ?? [])
      : [column],
  );
  const records = body.map(({line, cells: row}) => ({
    line,
    // An unquoted separator inside a value has pushed the rest of the row along.
    overruns: headings !== null && row.slice(headings.length).some(Boolean),
    cells: mapValues(sources, (from, field) =>
      from
        .map(column => row[column] ?? '')
        // Na is a name.
        .filter(cell => field === 'name' || field === 'surname' || !MEANS_EMPTY.test(cell))
        .join('\n'),
    ),
  }));
  const dates = sheetDates(
    records.flatMap(({cells}) => [cells.birthDate, cells.firstRegisteredAt]),
    today,
    choices.dayOrder,
  );

  const seen = new Map<string, 'known' | 'deleted' | 'repeated'>();
  for (const client of known) {
    const key = personKeyOf(client);
    if (seen.get(key) !== 'known') seen.set(key, client.deletedAt ? 'deleted' : 'known');
  }

  const rows = records.map(({line, cells, overruns}): ImportRow => {
    const checked = overruns
      ? {problems: {name: 'extra_cells'}}
      : readClientRow(cells, dates, today);
    if (checked.problems) {
      const problems: Record<string, string> = checked.problems;
      const field = IMPORT_FIELDS.find(name => name in problems) ?? 'name';
      const problem = problems[field] ?? 'invalid';
      return {
        line,
        outcome: 'problem',
        name: excerpt(fullNameOf(cells)),
        field,
        problem,
        value: excerpt(cells[field]),
      };
    }
    const key = personKeyOf(checked.value);
    const outcome = seen.get(key) ?? 'new';
    if (outcome === 'new') seen.set(key, 'repeated');
    return {line, outcome, client: checked.value};
  });

  const width = Math.max(...body.map(({cells}) => cells.length), headings?.length ?? 0);
  const firstValues = range(width).map(
    column => body.find(({cells}) => cells[column])?.cells[column] ?? '',
  );
  return {
    headings: firstValues.map((value, column) => excerpt(headings?.[column] || value)),
    columns,
    unusedColumns: difference(range(width), Object.values(sources).flat()).filter(
      column => firstValues[column],
    ),
    garbled: sheet.some(({cells}) => cells.some(cell => cell.includes(LOST_LETTER))),
    dayQuestion: dates.question,
    rows,
  };
}

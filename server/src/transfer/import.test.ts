import {MAX_IMPORT_BYTES} from '@plumbline/core';
import fc from 'fast-check';
import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import {describe, expect, test} from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import {newColleague} from '../../../test/support/apiClient';
import {serverForFile} from '../../../test/support/serverForFile';
import {importSheet, previewSheet} from '../../../test/support/sheets';

const server = await serverForFile();
const newcomer = await server.newAdmin();
const preview = async (file, choices?) => (await previewSheet(newcomer, file, choices)).body;
const clientsIn = async (file, choices?) =>
  (await preview(file, choices)).rows.map(row => row.client ?? row);

const CLEAN = `Name,Birth date,Sex,Phone,Notes
Tomás Rivera,1990-05-04,M,01055500134,Left ankle
Helen Okafor,1954-12-25,F,,
`;
const CLIENTS = [
  {
    name: 'Tomás Rivera',
    birthDate: '1990-05-04',
    sex: 'M',
    phone: '01055500134',
    chartNotes: 'Left ankle',
  },
  {name: 'Helen Okafor', birthDate: '1954-12-25', sex: 'F', phone: null, chartNotes: ''},
];

const dated = (day: string) => ({value: new Date(day), format: 'dd/mm/yyyy'});
const WORKBOOK = await writeExcelFile([
  {sheet: 'Cover', data: [['Hillside Rehab']]},
  {
    sheet: 'Members',
    data: [
      ['Members'],
      ['Name', 'Birth date', 'Sex', 'Phone', 'Notes'],
      ['Tomás Rivera', dated('1990-05-04'), 'M', 1055500134, 'Left ankle'],
      ['Helen Okafor', dated('1954-12-25'), 'F'],
    ],
  },
]).toBuffer();

function workbookWith(change: (xml: string) => string) {
  const parts = unzipSync(WORKBOOK);
  const name = 'xl/worksheets/sheet2.xml';
  return zipSync({...parts, [name]: strToU8(change(strFromU8(parts[name])))}, {level: 1});
}

test.each([
  ['nothing odd', CLEAN],
  ['semicolons', CLEAN.replaceAll(',', ';')],
  ['a byte-order mark and CRLF', `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}`],
  ['UTF-16 and tabs', Buffer.from(`\uFEFF${CLEAN.replaceAll(',', '\t')}`, 'utf16le')],
  [
    'a title above the headings',
    `sep=;\nClients, printed 7 Jan 2027\n\n${CLEAN.replaceAll(',', ';')}`,
  ],
  ['empty rows', CLEAN.replaceAll('\n', '\n,,,,\n\n')],
  ['the headings repeated', CLEAN.replace('Helen', `${CLEAN.split('\n')[0]}\nHelen`)],
  ['other letter case', CLEAN.replace(/.*/, line => line.toUpperCase()).replace(',M,', ',male,')],
  [
    'Korean headings',
    CLEAN.replace(/.*/, '성 명,생년월일(8자리),성별,연락처,비고').replace(',F,', ',여,'),
  ],
  [
    'other date spellings',
    CLEAN.replace('1990-05-04', '4.5.1990').replace('1954-12-25', '25.12.1954'),
  ],
  ['padding and dashes for blanks', CLEAN.replace(',F,,', ',F,-,N/A').replaceAll(',', '\u00a0, ')],
  ['a phone kept as text', CLEAN.replace('01055500134', '"=""01055500134"""')],
  [
    'names in two columns',
    CLEAN.replace('Name', 'First name,Last name').replace(/(?<=Tomás|Helen) /g, ','),
  ],
  ['a workbook with a cover sheet', WORKBOOK],
])('a file with %s reads as the clean one', async (_, file) => {
  expect(await clientsIn(file)).toMatchObject(CLIENTS);
});

test('a file in an older encoding is held back until the encoding is named', async () => {
  const western = Buffer.from(CLEAN, 'latin1');
  expect(await preview(western)).toMatchObject({
    garbled: true,
    rows: [{problem: 'garbled'}, {outcome: 'new'}],
  });
  expect(await clientsIn(western, {encoding: 'windows-1252'})).toMatchObject(CLIENTS);
  const korean = Buffer.from(
    '\xc0\xcc\xb8\xa7,\xbb\xfd\xc0\xcf\n\xb1\xe8\xbc\xf8\xc0\xda,580302',
    'latin1',
  );
  expect(await clientsIn(korean, {encoding: 'euc-kr'})).toMatchObject([
    {name: '김순자', birthDate: '1958-03-02'},
  ]);
});

test('the trainer can match unknown headings, and a file that has none loses no row', async () => {
  const columns = {name: 0, birthDate: 1, sex: 2, phone: 3, chartNotes: 4};
  const spanish = CLEAN.replace(/.*/, 'Socios\nNombre,Nacimiento,Sexo,Móvil,Notas');
  expect((await preview(spanish)).columns).toMatchObject({name: -1, birthDate: -1});
  expect(await clientsIn(spanish, columns)).toMatchObject(CLIENTS);
  expect(await clientsIn(CLEAN.replace(/.*/, ''), columns)).toMatchObject(CLIENTS);
  expect(await clientsIn(CLEAN, {phone: -1})).toMatchObject([{phone: null}, {phone: null}]);
});

test('every column of notes is kept, and the columns that are not read are named', async () => {
  const file = '이름,생년월일,메모,락커,Notes,\n김순자,1958-03-02,무릎\u00a0통증,12,checked,';
  expect(await preview(file)).toMatchObject({
    unusedColumns: [3],
    rows: [{client: {chartNotes: '무릎 통증\nchecked'}}],
  });
});

test('each faulty row is named by its line, field and cause', async () => {
  const {rows} = await preview(`Name,DOB,Sex,Phone,Joined

,1990-01-01
A,30 February 1990
B,2190-01-01
C,${new Date().getFullYear() - 10}-01-01
D,1990-01-01,2
E,1990-01-01,,1.05555E+09
F,1990-01-01,,,1980-01-01
${'G'.repeat(101)},1990-01-01
H,1990-01-01,,,,spilt
\x1b[32mI,1990-01-01`);
  expect(rows.map(({line, field, problem}) => `${line} ${field} ${problem}`)).toEqual([
    '3 name required',
    '4 birthDate not_a_date',
    '5 birthDate in_the_future',
    '6 guardianName required',
    '7 sex not_a_sex',
    '8 phone digits_lost',
    '9 firstRegisteredAt before_birth',
    '10 name too_long',
    '11 name extra_cells',
    '12 name garbled',
  ]);
});

describe('importing', () => {
  const namesOf = async user => (await user.get('/clients')).clients.map(({name}) => name).sort();

  test('saves nothing on a preview, without consent, or while the date order is open', async () => {
    const admin = await server.newAdmin();
    await previewSheet(admin, CLEAN);
    expect((await importSheet(admin, CLEAN, {consent: false})).body.fields).toHaveProperty(
      'consent',
    );
    const unclear = 'Name,DOB\nAna,04/05/1990\nBen,1990-01-01';
    expect((await importSheet(admin, unclear)).body.fields).toEqual({dayOrder: 'required'});
    expect(await namesOf(admin)).toEqual([]);
    expect((await importSheet(admin, unclear, {dayOrder: 'day_first'})).body).toEqual({added: 2});
  });

  test('twice, even at the same moment, adds nobody twice', async () => {
    const admin = await server.newAdmin();
    const file = `${CLEAN}TOMAS  RIVERA,4 May 1990`;
    const answers = await Promise.all([1, 2, 3].map(() => importSheet(admin, file)));
    expect(answers.map(({body}) => body.added).sort()).toEqual([0, 0, 2]);
    expect(await namesOf(admin)).toEqual(['Helen Okafor', 'Tomás Rivera']);
  });

  test("points out a deleted client, and tells a trainer nothing of a colleague's", async () => {
    const admin = await server.newAdmin();
    await admin.addClient(CLIENTS[0]);
    await admin.delete(`/clients/${await admin.addClient(CLIENTS[1])}`);
    const outcomesFor = async user =>
      (await previewSheet(user, CLEAN)).body.rows.map(({outcome}) => outcome);
    expect(await outcomesFor(admin)).toEqual(['known', 'deleted']);
    expect(await outcomesFor(await newColleague(admin))).toEqual(['new', 'new']);
  });
});

describe('limits', () => {
  const listOf = (rows: number) => `Name,DOB\n${'A,1990-01-01\n'.repeat(rows)}`;

  test('20,000 rows are read', async () => {
    expect((await preview(listOf(20_000))).rows).toHaveLength(20_000);
  });

  test.each([
    ['one row more', () => listOf(20_001), 'too_large'],
    ['one byte over 5 MB', () => 'x'.repeat(MAX_IMPORT_BYTES + 1), 'too_large'],
    ['a 101st column', () => `${CLEAN}${','.repeat(100)}x`, 'too_large'],
    [
      'a workbook that unpacks to 70 MB',
      () => workbookWith(xml => xml + ' '.repeat(70e6)),
      'too_large',
    ],
    [
      'a cell in the far corner',
      () => workbookWith(xml => xml.replace('"C4"', '"XFD1048576"')),
      'too_large',
    ],
    ['half a workbook', () => WORKBOOK.subarray(0, 900), 'unsupported_file'],
    ['another kind of ZIP', () => zipSync({'a.txt': strToU8(CLEAN)}), 'unsupported_file'],
    ['an old .xls', () => Buffer.from('d0cf11e0a1b11ae10000', 'hex'), 'unsupported_file'],
    ['nothing', () => '', 'invalid'],
  ])('%s is refused', async (_, file, error) => {
    expect((await preview(file())).error).toBe(error);
  });

  test('an unclosed quotation mark is refused with its row', async () => {
    expect((await preview(CLEAN.replace('Left', '"Left'))).fields).toEqual({
      file: 'broken_quotes',
      line: '2',
    });
  });

  test('no damage to a file makes the server fail', async () => {
    const admin = await server.newAdmin();
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(CLEAN, WORKBOOK),
        fc.nat(),
        fc.uint8Array(),
        async (file, at, damage) => {
          const bytes = Buffer.from(file);
          Buffer.from(damage).copy(bytes, at % bytes.length);
          expect((await importSheet(admin, bytes)).status).toBeLessThan(500);
        },
      ),
      {numRuns: 60},
    );
  });
});

import fc from 'fast-check';
import {strFromU8, unzipSync} from 'fflate';
import Papa from 'papaparse';
import {expect, test} from 'vitest';
import {download} from '../../../test/media/files';
import {newColleague} from '../../../test/support/apiClient';
import {addFullClient} from '../../../test/support/fullClient';
import {serverForFile} from '../../../test/support/serverForFile';
import {previewSheet} from '../../../test/support/sheets';
import {csvText, unguarded} from './csv';

const server = await serverForFile();
const linesOf = async (user, table: string) =>
  (await user.get(`/exports/${table}`)).trim().split('\r\n');

test("tables hold plain numbers, whole currency units and the facility's time", async () => {
  const admin = await server.newAdmin({timeZone: 'Asia/Seoul'});
  const {clientId} = await addFullClient(admin, {name: '김순자'});
  await admin.add('/payments', {
    clientId,
    amount: 600_000,
    currency: 'KRW',
    date: '2025-04-01',
    sessions: 0,
    method: '=cmd',
  });

  expect([...(await download(admin, '/exports/payments')).bytes.subarray(0, 3)]).toEqual([
    0xef, 0xbb, 0xbf,
  ]);
  expect(await linesOf(admin, 'payments')).toEqual([
    'Name,Birth date,Date,Amount,Currency,Sessions,Method',
    '김순자,1992-04-18,2025-03-01,450.5,USD,10,card',
    `김순자,1992-04-18,2025-04-01,600000,KRW,0,"'=cmd"`,
  ]);
  expect((await linesOf(admin, 'measurements'))[1]).toContain(
    '2025-03-01,rom,analysed,knee.extension,L,-12,deg',
  );
  expect((await linesOf(admin, 'bookings'))[1]).toBe(
    '김순자,1992-04-18,2025-03-02,08:30,50,attended',
  );
  expect((await linesOf(admin, 'injuries'))[1]).toBe('김순자,1992-04-18,knee,L,2025-02-20,,');
});

test('no text is written so that it would run as a formula, and all of it can be read back', async () => {
  const risky = fc.string({unit: fc.constantFrom(...'=+-@\t\r\n \'",;0a＝'), minLength: 1});
  await fc.assert(
    fc.asyncProperty(risky, async text => {
      let csv = '';
      for await (const piece of csvText([[['first', text]]])) csv += piece;
      const [[, cell]] = Papa.parse<string[]>(csv, {delimiter: ',', newline: '\r\n'}).data;
      expect(cell).not.toMatch(/^\s*[=+\-@＝]|^[\t\r]/);
      expect(unguarded(cell)).toBe(text);
    }),
  );
});

test.each(['en', 'ko'])('the clients exported in %s import elsewhere unchanged', async language => {
  const admin = await server.newAdmin();
  const clients = [
    {
      name: '=HYPERLINK("x")',
      phone: '+82 10 5550 0134',
      chartNotes: '- sore, "stiff"\n- 어깨',
      firstRegisteredAt: '2020-02-03',
    },
    {name: 'Noor Haddad', sex: 'other', phone: '007700900123', guardianName: 'Samira Haddad'},
  ];
  for (const client of clients) await admin.addClient(client);
  const {bytes} = await download(admin, `/exports/clients?language=${language}`);
  const {rows} = (await previewSheet(await server.newAdmin(), bytes)).body;
  expect(rows.map(({client}) => client)).toMatchObject(clients);
});

test('a trainer exports their own clients and an admin the facility, never the deleted', async () => {
  const admin = await server.newAdmin();
  const trainer = await newColleague(admin);
  const adminsClient = await admin.addClient({name: 'Ana'});
  await trainer.addClient({name: 'Ben'});
  await trainer.delete(`/clients/${await trainer.addClient({name: 'Cleo'})}`);
  const namesFor = async user =>
    (await linesOf(user, 'clients')).slice(1).map(line => line.split(',')[0]);

  expect(await namesFor(admin)).toEqual(['Ana', 'Ben']);
  expect(await namesFor(trainer)).toEqual(['Ben']);
  expect((await download(trainer, `/clients/${adminsClient}/export`)).status).toBe(404);
});

test("a whole record holds one client's data and files, and nobody else's", async () => {
  const admin = await server.newAdmin();
  const {clientId, mediaId} = await addFullClient(admin);
  await addFullClient(admin, {name: 'Someone Else'});
  const {revision, serverTime, ...bundle} = await admin.bundle(clientId);

  const {bytes} = await download(admin, `/clients/${clientId}/export`, {range: 'bytes=0-9'});
  const files = unzipSync(bytes);
  expect(JSON.parse(strFromU8(files['record.json']))).toEqual(bundle);
  expect(strFromU8(files['payments.csv'])).toContain('Min-jun Park,1992-04-18,2025-03-01,450.5');
  expect(Buffer.from(files[`media/${bundle.media[0].storagePath}`])).toEqual(
    (await download(admin, `/media/${mediaId}`)).bytes,
  );
  expect(bytes.includes('Someone Else')).toBe(false);
});

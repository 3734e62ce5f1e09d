import {expect, test} from 'vitest';
import {newColleague} from '../../../test/support/apiClient';
import {serverForFile} from '../../../test/support/serverForFile';

const server = await serverForFile();
const page = (user, query = {}) => user.get(`/clients?${new URLSearchParams(query)}`);
const names = async (user, query) => (await page(user, query)).clients.map(({name}) => name);

test('a trainer lists their own clients and the admin the whole facility, by name', async () => {
  const admin = await server.newAdmin();
  const trainer = await newColleague(admin);
  await admin.addClient({name: 'Zoe'});
  await trainer.addClient({name: 'Émile'});
  await trainer.addClient({name: 'de Vries', firstRegisteredAt: '2020-01-01'});
  await trainer.delete(`/clients/${await trainer.addClient({name: 'Deleted'})}`);
  await (await server.newAdmin()).addClient({name: 'Elsewhere'});

  expect(await names(admin)).toEqual(['de Vries', 'Émile', 'Zoe']);
  expect(await names(trainer)).toEqual(['de Vries', 'Émile']);
  expect(await names(admin, {trainerId: admin.id})).toEqual(['Zoe']);
  expect(await names(admin, {status: 'lapsed'})).toEqual(['de Vries']);
  expect(await names(admin, {status: 'active', trainerId: trainer.id})).toEqual(['Émile']);
  expect((await trainer.call('GET', `/clients?trainerId=${admin.id}`)).status).toBe(403);
});

test('pages neither skip nor repeat, among equal names and while clients come and go', async () => {
  const admin = await server.newAdmin();
  const ids = [];
  for (const name of ['Ben', '김민준', '김민준', '김민준', 'ﷺ'.repeat(100), 'Cy'])
    ids.push(await admin.addClient({name}));

  const seen = [];
  let current = await page(admin, {limit: 1});
  await admin.addClient({name: 'Aaron'});
  for (;;) {
    seen.push(...current.clients.map(({id}) => id));
    await admin.delete(`/clients/${seen.at(-1)}`);
    if (!current.next) break;
    current = await page(admin, {limit: 1, cursor: current.next});
  }
  expect(seen.sort()).toEqual(ids.sort());
});

test('search takes every word as plain text, in name, phone or notes', async () => {
  const admin = await server.newAdmin();
  await admin.addClient({name: 'Tomás Rivera', phone: '010-5550-0134', chartNotes: 'Left ankle'});
  await admin.addClient({name: "Walter O'Neil", chartNotes: 'Ankle 80% better'});

  expect(await names(admin, {search: ' ANKLE  tomas '})).toEqual(['Tomás Rivera']);
  expect(await names(admin, {search: '5550 0134'})).toEqual(['Tomás Rivera']);
  for (const search of ['%', "o'n"])
    expect(await names(admin, {search})).toEqual(["Walter O'Neil"]);
  for (const search of ['_', '\\']) expect(await names(admin, {search})).toEqual([]);
});

test.each(['cursor=nonsense', 'limit=0', 'limit=201', 'search=%00', 'status=deleted'])(
  '%s is refused',
  async query => {
    const admin = await server.newAdmin();
    expect((await admin.call('GET', `/clients?${query}`)).status).toBe(400);
  },
);

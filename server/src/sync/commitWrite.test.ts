import {randomUUID} from 'node:crypto';
import {DAY_MS} from '@plumbline/core';
import {describe, expect, test} from 'vitest';
import {newColleague} from '../../../test/support/apiClient';
import {serverForFile} from '../../../test/support/serverForFile';
import {sweep} from '../jobs/sweep';

const server = await serverForFile();
const admin = await server.newAdmin();

const VALID = {name: 'Ana Costa', birthDate: '1985-03-02', consent: true};
const HOUR_MS = 3_600_000;

/** An edit made some hours ago on a device whose clock is off by `skew`. */
const madeAgo = (hours, skew = 0, device = randomUUID()) => ({
  'x-device-id': device,
  'x-edited-at': Date.now() + skew - hours * HOUR_MS,
  'x-sent-at': Date.now() + skew,
});

describe('bad input names its field and stores nothing', () => {
  test.each([
    [{name: '  '}, {name: 'required'}],
    [{name: 'a\u0000b'}, {name: 'invalid'}],
    [{name: 'half \ud83d'}, {name: 'invalid'}],
    [{consent: false}, {consent: 'required'}],
    [{birthDate: '1990-02-30'}, {birthDate: 'invalid'}],
    [{birthDate: '2190-01-01'}, {birthDate: 'in_the_future'}],
    [{birthDate: `${new Date().getFullYear() - 10}-01-01`}, {guardianName: 'required'}],
    [{firstRegisteredAt: '1980-01-01'}, {firstRegisteredAt: 'before_birth'}],
    [{trainerId: randomUUID()}, {trainerId: 'unknown'}],
  ])('%j', async (fields, problems) => {
    const id = randomUUID();
    expect(await admin.call('POST', '/clients', {id, ...VALID, ...fields})).toMatchObject({
      status: 400,
      body: {fields: problems},
    });
    expect((await admin.call('GET', `/clients/${id}`)).status).toBe(404);
  });

  test('a body past the limit of size or nesting', async () => {
    expect(
      (await admin.call('POST', '/clients', {...VALID, chartNotes: 'x'.repeat(270_000)})).status,
    ).toBe(413);
    expect(
      (await admin.call('POST', '/clients', JSON.parse('['.repeat(500) + ']'.repeat(500)))).body
        .fields,
    ).toEqual({body: 'too_deep'});
  });
});

test('text is stored as it was typed', async () => {
  const chartNotes = `Robert'); drop table clients; -- <b>"김"</b> \\ 😀\n=1+1`;
  expect((await admin.bundle(await admin.addClient({chartNotes}))).client.chartNotes).toBe(
    chartNotes,
  );
});

test("Monday's edit sent on Friday loses to Wednesday's, field by field, whatever the phone's clock says", async () => {
  const id = await admin.addClient();
  await admin.patch(`/clients/${id}`, {name: 'Wednesday'}, madeAgo(48, -400 * DAY_MS));
  await admin.patch(`/clients/${id}`, {name: 'Monday', phone: 'Monday'}, madeAgo(96, 400 * DAY_MS));
  expect(await admin.get(`/clients/${id}`)).toMatchObject({name: 'Wednesday', phone: 'Monday'});
});

test('an edit stamped in the future does not beat later ones', async () => {
  const id = await admin.addClient();
  await admin.patch(`/clients/${id}`, {name: 'Future'}, madeAgo(-1000));
  await admin.patch(`/clients/${id}`, {name: 'Now'}, madeAgo(0));
  expect((await admin.get(`/clients/${id}`)).name).toBe('Now');
});

test('ten copies of a write at once take effect once', async () => {
  const clientId = await admin.addClient();
  const payment = {
    clientId,
    amount: 5000,
    currency: 'USD',
    date: '2027-01-07',
    sessions: 1,
    method: 'card',
  };
  const key = {'idempotency-key': randomUUID()};
  const answers = await Promise.all(
    Array.from({length: 10}, () => admin.post('/payments', payment, key)),
  );
  expect(new Set(answers.map(({id}) => id)).size).toBe(1);
  expect(await admin.get(`/payments?clientId=${clientId}`)).toHaveLength(1);
});

test('a write that commits late still shows in the next index', async () => {
  const [slow, fast] = [await admin.addClient(), await admin.addClient()];
  const holder = await server.services.db.$client.connect();
  await holder.query('begin');
  await holder.query('select from clients where id = $1 for update', [slow]);
  const slowWrite = admin.patch(`/clients/${slow}`, {name: 'Slow'});
  await admin.patch(`/clients/${fast}`, {name: 'Fast'});
  const before = await admin.get('/clients/revisions');
  await holder.query('commit');
  holder.release();
  await slowWrite;

  const after = await admin.get(`/clients/revisions?digest=${before.digest}`);
  expect(
    after.clients
      .filter(({revision}) => !before.clients.some(old => old.revision === revision))
      .map(({id}) => id),
  ).toEqual([slow]);
});

test('a deleted record beats any later edit and never comes back', async () => {
  const booking = {
    id: randomUUID(),
    clientId: await admin.addClient(),
    start: '2027-01-07T18:00:00+09:00',
    durationMin: 50,
  };
  await admin.post('/bookings', booking);
  expect((await admin.get(`/bookings/${booking.id}`)).start).toBe('2027-01-07T09:00:00.000Z');
  await admin.delete(`/bookings/${booking.id}`, undefined, madeAgo(100));
  expect((await admin.call('PATCH', `/bookings/${booking.id}`, {durationMin: 30})).status).toBe(
    410,
  );
  await admin.post('/bookings', booking);
  expect((await admin.bundle(booking.clientId)).bookings).toEqual([]);
});

test('a restore recovers work sent meanwhile, and a late one cannot undo a newer deletion', async () => {
  const id = await admin.addClient();
  await admin.delete(`/clients/${id}`);
  const {deletionId} = await admin.get(`/clients/${id}`);
  await admin.patch(`/clients/${id}`, {chartNotes: 'Written offline'});
  await admin.post(`/clients/${id}/restore`, {deletionId});
  expect(await admin.get(`/clients/${id}`)).toMatchObject({
    status: 'active',
    chartNotes: 'Written offline',
  });

  await admin.delete(`/clients/${id}`);
  await admin.post(`/clients/${id}/restore`, {deletionId});
  expect((await admin.get(`/clients/${id}`)).status).toBe('deleted');
});

test('a hand-over moves future bookings, and the new trainer may analyse but not edit past work', async () => {
  const [before, after] = [await newColleague(admin), await newColleague(admin)];
  const clientId = await before.addClient();
  const assessment = `/assessments/${await before.add('/assessments', {clientId, type: 'rom'})}`;
  const book = hours =>
    before.add('/bookings', {
      clientId,
      start: new Date(Date.now() + hours * HOUR_MS).toISOString(),
      durationMin: 50,
    });
  const [past, future] = [await book(-5), await book(5)];
  expect(
    (
      await admin.call('POST', `/clients/${clientId}/reassign`, {
        trainerId: (await server.newAdmin()).id,
      })
    ).status,
  ).toBe(400);
  await admin.post(`/clients/${clientId}/reassign`, {trainerId: after.id});

  expect((await after.get(`/bookings/${past}`)).trainerId).toBe(before.id);
  expect((await after.get(`/bookings/${future}`)).trainerId).toBe(after.id);
  expect((await after.post(`${assessment}/analyse`)).status).toBe('analysed');
  for (const trainer of [before, after]) {
    expect(
      (
        await trainer.call('PUT', `${assessment}/measurements/shoulder.flexion.L`, {
          value: 90,
          unit: 'deg',
        })
      ).status,
    ).toBe(403);
  }
});

test("a record cannot be hung under another client's assessment", async () => {
  const assessmentId = await admin.add('/assessments', {
    clientId: await admin.addClient(),
    type: 'rom',
  });
  const outsider = await server.newAdmin();
  const clientId = await outsider.addClient();
  expect(
    (
      await outsider.call('POST', '/findings', {
        clientId,
        assessmentId,
        region: 'knee',
        severity: 'mild',
        description: 'Planted',
      })
    ).status,
  ).toBe(404);
  expect(
    (await outsider.call('POST', '/assessments', {clientId, id: assessmentId, type: 'rom'})).status,
  ).toBe(409);
});

test('a create that arrives again long after the purge revives nothing', async () => {
  const trainer = await server.newAdmin();
  const create = () =>
    trainer.post('/clients', VALID, {'idempotency-key': '0b0e7c1e-0000-4000-8000-000000000000'});
  const {id} = await create();
  await trainer.delete(`/clients/${id}`);
  server.clock.advance(120 * DAY_MS);
  await sweep(server.services);
  await trainer.renew();
  await create();
  expect((await trainer.get('/clients/revisions')).clients).toEqual([]);
});

test("a record cannot take another's id, whose deletion mark it would share", async () => {
  const trainer = await newColleague(admin);
  const clientId = await trainer.addClient();
  const assessmentId = await trainer.add('/assessments', {clientId, type: 'rom'});
  for (const id of [clientId, assessmentId]) {
    const booking = {id, clientId, start: '2027-01-07T09:00:00Z', durationMin: 50};
    expect.soft((await admin.call('POST', '/bookings', booking)).status).toBe(409);
    await admin.call('DELETE', `/bookings/${id}`);
  }
  await trainer.patch(`/assessments/${assessmentId}`, {date: '2020-01-01'});
  await trainer.delete(`/clients/${clientId}`);
  expect((await trainer.bundle(clientId)).client.deletedAt).not.toBeNull();
});

test("a used key tells nothing of another facility's records", async () => {
  const clientId = await admin.addClient();
  const assessmentId = await admin.add('/assessments', {clientId, type: 'rom'});
  const stranger = await server.newAdmin();
  const key = {'idempotency-key': randomUUID()};
  await stranger.post('/clients', VALID, key);
  expect((await stranger.call('PATCH', `/assessments/${assessmentId}`, {}, key)).status).toBe(404);
});

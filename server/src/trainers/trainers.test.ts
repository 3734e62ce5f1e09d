import {DAY_MS, toInstant} from '@plumbline/core';
import {expect, test} from 'vitest';
import {newColleague} from '../../../test/support/apiClient';
import {serverForFile} from '../../../test/support/serverForFile';

const server = await serverForFile();

async function facilityOfThree(details = {}) {
  const admin = await server.newAdmin(details);
  return {
    admin,
    ana: await newColleague(admin, 'trainer', 'Ana'),
    ben: await newColleague(admin, 'instructor', 'Ben'),
  };
}

const refusalOf = async answer => {
  const {status, body} = await answer;
  return `${status} ${body.error}`;
};

test("the list counts clients, lapsed ones too, and the facility's month of assessments", async () => {
  server.clock.set('2026-05-31T15:30:00Z'); // Already June in Seoul.
  const {admin, ana} = await facilityOfThree({timeZone: 'Asia/Seoul'});
  await ana.addClient({firstRegisteredAt: '2020-01-01'});
  const [kept, deleted] = [await ana.addClient(), await ana.addClient()];
  await ana.add('/assessments', {clientId: kept, type: 'rom', date: '2026-05-31'});
  await ana.add('/assessments', {clientId: kept, type: 'rom', date: '2026-05-30'});
  await ana.add('/assessments', {clientId: kept, type: 'rom'});
  await ana.add('/assessments', {clientId: deleted, type: 'rom'});
  await ana.delete(`/clients/${deleted}`);

  expect(await admin.get('/trainers')).toMatchObject([
    {
      displayName: 'Ana',
      clientCount: 2,
      assessmentsThisMonth: 1,
      lastActiveAt: expect.stringMatching(/^2026-05-31T15:3/),
    },
    {displayName: 'Ben', clientCount: 0, assessmentsThisMonth: 0, lastActiveAt: null},
    {displayName: 'Dana Whitfield', role: 'admin'},
  ]);
});

test("a deactivated trainer's next request is refused, until they are reactivated", async () => {
  const {admin, ana} = await facilityOfThree();
  await ana.addClient();
  await admin.post(`/trainers/${ana.id}/deactivate`);

  const {email, password} = ana;
  const {refreshToken} = ana.tokens();
  for (const attempt of [
    ana.call('GET', '/clients'),
    server.anonymous.call('POST', '/auth/refresh', {refreshToken}),
    server.anonymous.call('POST', '/auth/session', {email, password}),
  ]) {
    expect(await refusalOf(attempt)).toBe('401 deactivated');
  }

  await admin.post(`/trainers/${ana.id}/reactivate`);
  await ana.renew();
  expect((await ana.get('/clients')).clients).toHaveLength(1);
});

test('a hand-over does to every client what reassigning one does', async () => {
  const {admin, ana, ben} = await facilityOfThree();
  async function addClient() {
    const clientId = await ana.addClient();
    await ana.add('/assessments', {clientId, type: 'rom'});
    for (const [days, attendance] of [
      [-1, 'booked'],
      [1, 'booked'],
      [2, 'cancelled'],
    ]) {
      const start = toInstant(Date.now() + days * DAY_MS);
      await ana.add('/bookings', {clientId, start, attendance, durationMin: 50});
    }
    return clientId;
  }
  const [single, inBulk, deleted] = [await addClient(), await addClient(), await addClient()];
  await ana.delete(`/clients/${deleted}`);
  const {revision} = await admin.bundle(inBulk);

  await admin.post(`/clients/${single}/reassign`, {trainerId: ben.id});
  await admin.post(`/trainers/${ana.id}/deactivate`, {handOverTo: ben.id});

  for (const id of [single, inBulk, deleted]) {
    const {client, assessments, bookings} = await ben.bundle(id);
    bookings.sort((a, b) => a.start.localeCompare(b.start));
    expect(client.trainerId).toBe(ben.id);
    expect(assessments[0].trainerId).toBe(ana.id);
    expect(bookings.map(({trainerId}) => trainerId)).toEqual([ana.id, ben.id, ana.id]);
  }
  expect((await admin.bundle(inBulk)).revision).not.toBe(revision);
});

test('clients go only to a colleague who is staying, or nothing changes', async () => {
  const {admin, ana, ben} = await facilityOfThree();
  const leaver = await newColleague(admin);
  await leaver.post('/me/deletion', {password: leaver.password});
  await admin.post(`/trainers/${ben.id}/deactivate`);
  await ana.addClient();

  for (const {id} of [ana, ben, leaver, await server.newAdmin()]) {
    const answer = admin.call('POST', `/trainers/${ana.id}/deactivate`, {handOverTo: id});
    expect(await refusalOf(answer)).toBe('400 invalid');
  }
  expect((await ana.get('/clients')).clients).toHaveLength(1);
});

test('a facility always keeps exactly one admin who can sign in', async () => {
  const {admin, ana, ben} = await facilityOfThree();
  const gone = await newColleague(admin);
  await admin.post(`/trainers/${gone.id}/deactivate`);
  const makeAdmin = ({id}) => admin.call('POST', `/trainers/${id}/make-admin`);

  expect(await refusalOf(admin.call('POST', `/trainers/${admin.id}/deactivate`))).toBe(
    '409 successor_needed',
  );
  expect(await refusalOf(makeAdmin(gone))).toBe('409 conflict');
  await makeAdmin(admin);

  const answers = await Promise.all([ana, ben].map(makeAdmin));
  expect(answers.map(({status}) => status).sort()).toEqual([204, 403]);
  const staff = await (answers[0].status === 204 ? ana : ben).get('/trainers');
  expect(staff.filter(({role}) => role === 'admin')).toHaveLength(1);
  expect((await admin.get('/me')).profile.role).toBe('instructor');
});

test.each(['deactivate', 'reactivate', 'make-admin', 'hand-over'])(
  "%s is for the trainer's own admin alone",
  async command => {
    const {ana, ben} = await facilityOfThree();
    const stranger = await server.newAdmin();
    const tryAs = user =>
      user.call(
        'POST',
        `/trainers/${ana.id}/${command}`,
        command === 'hand-over' ? {trainerId: user.id} : {},
      );
    expect(await refusalOf(tryAs(ben))).toBe('403 not_allowed');
    expect(await refusalOf(tryAs(stranger))).toBe('404 not_found');
  },
);

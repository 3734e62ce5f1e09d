import {DAY_MS, toInstant} from '@plumbline/core';
import {expect, test} from 'vitest';
import {addMediaRecord, filesIn, picture, upload} from '../../../test/media/files';
import {newColleague} from '../../../test/support/apiClient';
import {serverForFile} from '../../../test/support/serverForFile';
import {sweep} from '../jobs/sweep';

const server = await serverForFile();
const PHOTO = await picture().jpeg().toBuffer();
const HOUR_MS = 3_600_000;

const ask = (user, more = {}) =>
  user.call('POST', '/me/deletion', {password: user.password, ...more});
const exists = async (table, id) =>
  (await server.query(`select from ${table} where id = $1`, [id])).length > 0;

async function sweepAfter(ms, ...returning) {
  server.clock.advance(ms);
  await sweep(server.services);
  for (const user of returning) await user.renew();
}

async function addClientWithRecords(user) {
  const clientId = await user.addClient();
  const assessmentId = await user.add('/assessments', {clientId, type: 'rom'});
  await user.put(`/assessments/${assessmentId}/measurements/knee.flexion.L`, {
    value: 90,
    unit: 'deg',
  });
  await user.add('/bookings', {clientId, start: toInstant(Date.now() - DAY_MS), durationMin: 50});
  await upload(user, {id: await addMediaRecord(user, clientId)}, PHOTO);
  return clientId;
}

test('an account stays for 29 days and is gone within 30, however often it is asked for', async () => {
  const student = await server.signUp();
  const {status, body} = await ask(student);
  expect(status).toBe(202);
  expect(Date.parse(body.dueAt) - Date.parse(body.requestedAt)).toBe(30 * DAY_MS - HOUR_MS);

  await sweepAfter(30 * DAY_MS - 2 * HOUR_MS, student);
  expect((await ask(student)).body).toEqual(body);
  await sweepAfter(HOUR_MS);
  expect(await exists('profiles', student.id)).toBe(false);
});

test('a cancelled request removes nothing', async () => {
  const admin = await server.newAdmin();
  const clientId = await addClientWithRecords(admin);
  await ask(admin);
  await sweepAfter(29 * DAY_MS, admin);
  await admin.delete('/me/deletion');
  await sweepAfter(60 * DAY_MS, admin);

  expect((await admin.bundle(clientId)).assessments).toHaveLength(1);
  expect(await filesIn(server.mediaDir, clientId)).not.toEqual([]);
});

test("the admin sees a request at once, and a client who is moved keeps the author's work", async () => {
  const admin = await server.newAdmin();
  const trainer = await newColleague(admin);
  const [moved, left] = [await addClientWithRecords(trainer), await addClientWithRecords(trainer)];
  const {requestedAt} = (await ask(trainer)).body;
  expect(await admin.get('/trainers')).toMatchObject([{}, {deletionRequestedAt: requestedAt}]);

  await admin.post(`/clients/${moved}/reassign`, {trainerId: admin.id});
  const before = await admin.bundle(moved);
  await sweepAfter(30 * DAY_MS, admin);

  const after = await admin.bundle(moved);
  expect(after).toMatchObject({
    assessments: [{trainerId: null}],
    bookings: [{trainerId: null}],
    bodies: before.bodies,
  });
  expect(after.revision).not.toBe(before.revision);
  expect(await filesIn(server.mediaDir, moved)).not.toEqual([]);
  expect(await exists('clients', left)).toBe(false);
  expect((await admin.get('/me')).colleagues).toHaveLength(1);
});

test('an admin with staff must name one who is staying, who takes over at once', async () => {
  const admin = await server.newAdmin();
  const [successor, deactivated] = [await newColleague(admin), await newColleague(admin)];
  await admin.post(`/trainers/${deactivated.id}/deactivate`);

  for (const successorId of [undefined, admin.id, deactivated.id, (await server.newAdmin()).id])
    expect((await ask(admin, {successorId})).body.error).toBe('successor_needed');
  expect((await admin.get('/me')).profile.deletionRequestedAt).toBeNull();

  await ask(admin, {successorId: successor.id});
  expect((await successor.get('/me')).profile.role).toBe('admin');
  await sweepAfter(30 * DAY_MS, successor);
  expect(await successor.get('/trainers')).toHaveLength(2);
});

test("a lone admin's facility goes too, and sets its deactivated staff free", async () => {
  const admin = await server.newAdmin();
  const former = await newColleague(admin);
  const clientId = await addClientWithRecords(former);
  await admin.post(`/trainers/${former.id}/deactivate`);
  await ask(admin);
  await sweepAfter(30 * DAY_MS, former);

  expect(await exists('facilities', admin.facility.id)).toBe(false);
  expect(await filesIn(server.mediaDir, clientId)).toEqual([]);
  expect(await former.get('/me')).toMatchObject({facility: null, profile: {role: 'student'}});
});

test('someone who joins after a lone admin has asked keeps their work and the facility', async () => {
  const admin = await server.newAdmin();
  await ask(admin);
  const latecomer = await newColleague(admin);
  await latecomer.addClient();
  await sweepAfter(30 * DAY_MS, latecomer);

  expect(await latecomer.get('/trainers')).toMatchObject([{role: 'admin', clientCount: 1}]);
});

test('a removal that fails holds up nobody else, and two later sweeps at once finish it', async () => {
  const [admin, student] = [await server.newAdmin(), await server.signUp()];
  const clientId = await addClientWithRecords(admin);
  for (const user of [admin, student]) await ask(user);
  server.clock.advance(30 * DAY_MS);

  const removeClientFolder = () => Promise.reject(new Error('The disk failed'));
  const media = {...server.services.media, removeClientFolder};
  await expect(sweep({...server.services, media})).rejects.toThrow('The disk failed');
  expect(await exists('profiles', student.id)).toBe(false);
  expect(await exists('clients', clientId)).toBe(true);

  await Promise.all([sweep(server.services), sweep(server.services)]);
  expect(await exists('profiles', admin.id)).toBe(false);
  expect(await filesIn(server.mediaDir, clientId)).toEqual([]);
});

import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {newColleague} from '../../../test/support/apiClient';
import {serverForFile} from '../../../test/support/serverForFile';

const server = await serverForFile();
const GAIT = {title: 'Gait', date: '2027-01-07', linkText: 'Watch', url: 'https://a.example/gait'};

test('the admin adds, edits and removes lectures, and staff read them newest first', async () => {
  const admin = await server.newAdmin();
  const trainer = await newColleague(admin);
  const gait = await admin.post('/lectures', GAIT);
  const knee = await admin.post('/lectures', {...GAIT, title: 'Knee', date: '2027-01-14'});
  expect(await trainer.get('/lectures')).toEqual([knee, gait]);

  await admin.patch(`/lectures/${gait.id}`, {});
  await admin.patch(`/lectures/${gait.id}`, {url: 'b.example/gait'});
  await admin.delete(`/lectures/${knee.id}`);
  expect(await trainer.get('/lectures')).toEqual([{...gait, url: 'https://b.example/gait'}]);
});

test('sending a new lecture twice adds it once', async () => {
  const admin = await server.newAdmin();
  const id = randomUUID();
  await admin.post('/lectures', {id, ...GAIT});
  await admin.post('/lectures', {id, ...GAIT, title: 'Gait, corrected'});
  expect(await admin.get('/lectures')).toMatchObject([{id, title: 'Gait, corrected'}]);
});

test('nobody else changes a lecture, and nobody gives it an address that is not https', async () => {
  const admin = await server.newAdmin();
  const [trainer, stranger] = [await newColleague(admin), await server.newAdmin()];
  const lecture = await admin.post('/lectures', GAIT);
  const path = `/lectures/${lecture.id}`;
  const tryAs = async (user, change) => [
    (await user.call('POST', '/lectures', {...GAIT, id: lecture.id, ...change})).status,
    (await user.call('PATCH', path, change)).status,
  ];

  expect(await tryAs(admin, {url: 'http://a.example'})).toEqual([400, 400]);
  expect(await tryAs(trainer, {title: 'Mine'})).toEqual([403, 403]);
  expect(await tryAs(stranger, {title: 'Mine'})).toEqual([409, 404]);
  for (const user of [trainer, stranger]) await user.call('DELETE', path);
  expect(await admin.get('/lectures')).toEqual([lecture]);
  expect(await stranger.get('/lectures')).toEqual([]);
});

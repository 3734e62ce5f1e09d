import {DAY_MS} from '@plumbline/core';
import {expect, test} from 'vitest';
import {newColleague} from '../../../test/support/apiClient';
import {serverForFile} from '../../../test/support/serverForFile';

const server = await serverForFile();

test('an invite is listed until it is used, revoked or a week old', async () => {
  const admin = await server.newAdmin();
  const invite = role => admin.post('/invites', {role});
  const redeem = async ({code}) =>
    (await (await server.signUp()).call('POST', '/invites/redeem', {code})).status;
  const [used, revoked, left] = await Promise.all(['trainer', 'trainer', 'instructor'].map(invite));

  expect(await redeem(used)).toBe(204);
  await admin.delete(`/invites/${revoked.code.toLowerCase()}`);
  expect(await redeem(revoked)).toBe(400);
  expect((await admin.call('DELETE', `/invites/${used.code}`)).status).toBe(404);

  const stranger = await server.newAdmin();
  expect(await stranger.get('/invites')).toEqual([]);
  expect((await stranger.call('DELETE', `/invites/${left.code}`)).status).toBe(404);
  expect(await admin.get('/invites')).toEqual([left]);

  server.clock.advance(7 * DAY_MS);
  await admin.renew();
  expect(await admin.get('/invites')).toEqual([]);
});

test("the admin changes the facility's details, and colleagues' phones learn of it", async () => {
  const admin = await server.newAdmin();
  const trainer = await newColleague(admin);
  const {me} = await trainer.get('/clients/revisions');

  await admin.patch('/facility', {name: ' Lakeside ', currency: 'eur'});
  expect((await trainer.get('/me')).facility).toMatchObject({
    name: 'Lakeside',
    currency: 'EUR',
    timeZone: 'UTC',
  });
  expect((await trainer.get('/clients/revisions')).me).not.toBe(me);

  expect((await trainer.call('PATCH', '/facility', {name: 'Mine'})).status).toBe(403);
  expect((await admin.call('PATCH', '/facility', {timeZone: 'Mars/Base'})).body.fields).toEqual({
    timeZone: 'invalid',
  });
});

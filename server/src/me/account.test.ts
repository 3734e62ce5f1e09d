import {expect, test} from 'vitest';
import {newColleague} from '../../../test/support/apiClient';
import {serverForFile} from '../../../test/support/serverForFile';

const server = await serverForFile();
const newPassword = 'a brand new password';
const statusOf = async (path, body) => (await server.anonymous.call('POST', path, body)).status;

test("a new name reaches colleagues' phones, and nothing else of a profile can be set", async () => {
  const admin = await server.newAdmin();
  const trainer = await newColleague(admin);
  const {revision} = await admin.get('/me');

  await trainer.patch('/me', {displayName: 'Marcus O.'});
  const me = await admin.get('/me');
  expect(me.colleagues).toContainEqual({id: trainer.id, displayName: 'Marcus O.'});
  expect(me.revision).not.toBe(revision);

  const {body} = await trainer.call('PATCH', '/me', {displayName: 'Boss', role: 'admin'});
  expect(body.fields).toEqual({role: 'unknown'});
});

test('a password change keeps this sign-in and ends the others', async () => {
  const student = await server.signUp();
  const {email, password} = student;
  const {refreshToken} = await student.newTokens();

  await student.post('/me/password', {password, newPassword});
  expect((await student.call('GET', '/me')).status).toBe(200);
  expect(await statusOf('/auth/refresh', {refreshToken})).toBe(401);
  expect(await statusOf('/auth/session', {email, password})).toBe(401);
  expect(await statusOf('/auth/session', {email, password: newPassword})).toBe(200);
});

test('ten wrong passwords, across both routes that ask for one, stop further tries', async () => {
  const student = await server.signUp();
  for (let round = 0; round < 5; round++) {
    for (const [path, rest] of [['/me/password', {newPassword}], ['/me/deletion']]) {
      const {status, body} = await student.call('POST', path, {password: 'a guess', ...rest});
      expect([status, body.fields]).toEqual([400, {password: 'wrong_password'}]);
    }
  }
  const {password} = student;
  expect((await student.call('POST', '/me/password', {password, newPassword})).status).toBe(429);
  expect((await student.get('/me')).profile.deletionRequestedAt).toBeNull();
});

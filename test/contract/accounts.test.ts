import {DAY_MS, meSchema} from '@plumbline/core';
import {describe, expect, test} from 'vitest';
import {apiClient} from '../support/apiClient';
import {bothServers, refusal} from './bothServers';

describe.each(await bothServers())('the $name server', server => {
  test('signs in whatever the case of the email, and resolves user, role and facility from the token', async () => {
    const {email, password, id, facility} = await server.newAdmin();
    const tokens = await server.anonymous.post('/auth/session', {
      email: ` ${email.toUpperCase()} `,
      password,
    });
    const me = meSchema.parse(await apiClient(server.url, () => tokens.accessToken).get('/me'));
    expect(me).toMatchObject({profile: {id, role: 'admin'}, facility: {id: facility.id}});
    expect(
      await server.anonymous.call('POST', '/auth/session', {email, password: 'a wrong one'}),
    ).toMatchObject(refusal(401, 'wrong_credentials'));
  });

  test('answers 401 to a missing or expired token, which a refresh mends', async () => {
    const admin = await server.newAdmin();
    const signInAgain = refusal(401, 'unauthenticated');
    expect(await server.anonymous.call('POST', '/clients', {})).toMatchObject(signInAgain);
    server.clock.advance(16 * 60_000);
    expect(await admin.call('GET', '/clients/revisions')).toMatchObject(signInAgain);

    const {accessToken} = await server.anonymous.post('/auth/refresh', admin.tokens());
    expect(await apiClient(server.url, () => accessToken).get('/clients/revisions')).toMatchObject({
      clients: [],
    });
    expect(
      await server.anonymous.call('POST', '/auth/refresh', {refreshToken: 'made up'}),
    ).toMatchObject(signInAgain);
  });

  test('starts the 30-day removal once, with the password and a successor', async () => {
    const admin = await server.newAdmin();
    const trainer = await server.newColleague(admin);
    const ask = (fields: object) =>
      admin.call('POST', '/me/deletion', {password: admin.password, ...fields});
    expect(await ask({password: 'a wrong one'})).toMatchObject(refusal(400, 'wrong_password'));
    expect(await ask({})).toMatchObject(refusal(409, 'successor_needed'));

    const {status, body} = await ask({successorId: trainer.id});
    expect(status).toBe(202);
    expect(Math.ceil((Date.parse(body.dueAt) - Date.parse(body.requestedAt)) / DAY_MS)).toBe(30);
    expect((await trainer.get('/me')).profile.role).toBe('admin');
    expect((await admin.get('/me')).profile).toMatchObject({
      role: 'instructor',
      deletionRequestedAt: body.requestedAt,
    });
    server.clock.advance(60_000);
    expect((await ask({})).body).toEqual(body);
  });

  test('lets the admin keep lectures, and their own staff read them', async () => {
    const admin = await server.newAdmin();
    const trainer = await server.newColleague(admin);
    const fields = {title: 'Reading a squat', date: '2026-11-02', url: 'https://example.com/squat'};
    expect(await trainer.call('POST', '/lectures', fields)).toMatchObject(
      refusal(403, 'not_allowed'),
    );
    const id = await admin.add('/lectures', fields);
    await admin.patch(`/lectures/${id}`, {title: 'Reading a step-up'});
    expect(await trainer.get('/lectures')).toMatchObject([
      {...fields, id, title: 'Reading a step-up'},
    ]);
    expect(await (await server.newAdmin()).get('/lectures')).toEqual([]);
    await admin.delete(`/lectures/${id}`);
    expect(await trainer.get('/lectures')).toEqual([]);
  });
});

import {DAY_MS} from '@plumbline/core';
import {describe, expect, test} from 'vitest';
import {PASSWORD, apiClient, newColleague} from '../../../test/support/apiClient';
import {serverForFile} from '../../../test/support/serverForFile';

const server = await serverForFile();
const {call, post} = server.anonymous;

const refresh = ({refreshToken}) => call('POST', '/auth/refresh', {refreshToken});
const statusOfMe = async ({accessToken}) =>
  (await apiClient(server.url, () => accessToken).call('GET', '/me')).status;

describe('signing in', () => {
  test('ignores the case and outer spaces of an email', async () => {
    await post('/auth/accounts', {
      displayName: 'Dana',
      email: ' Dana@Example.com ',
      password: PASSWORD,
    });
    expect(
      await statusOfMe(
        await post('/auth/session', {email: 'DANA@example.COM', password: PASSWORD}),
      ),
    ).toBe(200);
    expect(
      await call('POST', '/auth/accounts', {
        displayName: 'Other',
        email: 'dana@example.com',
        password: PASSWORD,
      }),
    ).toMatchObject({status: 409, body: {fields: {email: 'email_taken'}}});
  });

  test('answers alike for a wrong password and an unknown email', async () => {
    const {email} = await server.signUp();
    const wrong = await call('POST', '/auth/session', {email, password: 'wrong'});
    expect(wrong.status).toBe(401);
    expect(
      (await call('POST', '/auth/session', {email: 'nobody@example.com', password: 'wrong'})).body,
    ).toEqual(wrong.body);
  });

  test('names each bad field of a sign-up and stores nothing', async () => {
    const answer = await call('POST', '/auth/accounts', {
      displayName: ' ',
      email: 'short@example.com',
      password: 'short',
    });
    expect(answer).toMatchObject({
      status: 400,
      body: {fields: {displayName: 'required', password: 'password_too_short'}},
    });
    expect(await server.query("select from accounts where email = 'short@example.com'")).toEqual(
      [],
    );
  });

  test('stores only hashes', async () => {
    const user = await server.signUp();
    expect(
      await server.query('select password_hash from accounts where email = $1', [user.email]),
    ).toEqual([{password_hash: expect.stringMatching(/^\$argon2id\$/)}]);
    expect(JSON.stringify(await server.query('select * from refresh_tokens'))).not.toContain(
      user.tokens().refreshToken,
    );
  });

  test('refuses a password that is replaced while it is being checked', async () => {
    const {email} = await server.signUp();
    const change = await server.services.db.$client.connect();
    await change.query('begin');
    await change.query("update accounts set password_hash = 'new' where email = $1", [email]);
    let answer;
    const signingIn = call('POST', '/auth/session', {email, password: PASSWORD}).then(
      given => (answer = given),
    );
    const lockWaits = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    while (!answer && (await server.query(lockWaits)).length === 0);
    await change.query('commit');
    change.release();
    expect((await signingIn).status).toBe(401);
  });

  test('limits guesses made in parallel, but never right passwords', async () => {
    const {email} = await server.signUp();
    for (let count = 0; count < 12; count++)
      await post('/auth/session', {email, password: PASSWORD});
    const guesses = await Promise.all(
      Array.from({length: 20}, () => call('POST', '/auth/session', {email, password: 'guess'})),
    );
    expect(guesses.filter(({status}) => status === 401)).toHaveLength(10);
    expect(guesses.filter(({status}) => status === 429)).toHaveLength(10);
  });
});

describe('tokens', () => {
  test('an access token lasts 15 minutes', async () => {
    const tokens = (await server.signUp()).tokens();
    server.clock.advance(14 * 60_000);
    expect(await statusOfMe(tokens)).toBe(200);
    server.clock.advance(2 * 60_000);
    expect(await statusOfMe(tokens)).toBe(401);
    expect(await statusOfMe((await refresh(tokens)).body)).toBe(200);
  });

  test('a refresh whose answer was lost can be repeated, until a successor is used', async () => {
    const original = (await server.signUp()).tokens();
    await refresh(original);
    const received = (await refresh(original)).body;
    const newest = (await refresh(received)).body;
    expect(await statusOfMe(newest)).toBe(200);

    expect((await refresh(original)).status).toBe(401);
    expect((await refresh(newest)).status).toBe(401);
    expect(await statusOfMe(newest)).toBe(401);
  });

  test('a refresh that arrives after its own repeat leaves the pair in use good', async () => {
    const original = (await server.signUp()).tokens();
    const received = (await refresh(original)).body;
    const unheard = (await refresh(original)).body;
    expect((await refresh(received)).status).toBe(200);
    expect((await refresh(unheard)).status).toBe(401);
  });

  test('signing out ends that sign-in and no other', async () => {
    const user = await server.signUp();
    const other = await user.newTokens();
    await post('/auth/sign-out', {refreshToken: other.refreshToken});
    expect([
      await statusOfMe(other),
      (await refresh(other)).status,
      await statusOfMe(user.tokens()),
    ]).toEqual([401, 401, 200]);
  });
});

describe('a reset code', () => {
  async function mailedCode(email) {
    await post('/auth/reset-code', {email});
    return /[A-Z2-9]{8}/.exec(server.mailbox.at(-1).text)[0];
  }
  const reset = (email, code) =>
    call('POST', '/auth/reset', {email, code, password: 'a new password'});

  test('works once, in any case, and ends earlier sign-ins', async () => {
    const user = await server.signUp();
    const code = await mailedCode(user.email);
    expect(await statusOfMe((await reset(user.email, ` ${code.toLowerCase()} `)).body)).toBe(200);
    expect(await statusOfMe(user.tokens())).toBe(401);
    expect((await reset(user.email, code)).status).toBe(400);
    expect(
      (await call('POST', '/auth/session', {email: user.email, password: PASSWORD})).status,
    ).toBe(401);
  });

  test('expires after 30 minutes', async () => {
    const {email} = await server.signUp();
    const code = await mailedCode(email);
    server.clock.advance(31 * 60_000);
    expect((await reset(email, code)).body.error).toBe('wrong_code');
  });

  test('cannot be guessed at more than ten times', async () => {
    const {email} = await server.signUp();
    const code = await mailedCode(email);
    for (let count = 0; count < 10; count++) await reset(email, 'AAAAAAAA');
    expect((await reset(email, code)).status).toBe(429);
  });

  test('does not tell whether an email has an account', async () => {
    const mails = server.mailbox.length;
    expect((await call('POST', '/auth/reset-code', {email: 'nobody@example.com'})).status).toBe(
      204,
    );
    expect(server.mailbox).toHaveLength(mails);
  });
});

describe('an invite', () => {
  const redeem = async code => (await server.signUp()).call('POST', '/invites/redeem', {code});

  test('gives its role', async () => {
    const admin = await server.newAdmin();
    expect((await (await newColleague(admin, 'instructor')).get('/me')).profile).toMatchObject({
      role: 'instructor',
      facilityId: admin.facility.id,
    });
  });

  test('works once, even for two people at the same moment', async () => {
    const {code} = await (await server.newAdmin()).post('/invites', {role: 'trainer'});
    expect(code).toMatch(/^[A-HJ-NP-Z2-9]{8}$/);
    expect(
      (await Promise.all([redeem(code), redeem(code)])).map(({status}) => status).sort(),
    ).toEqual([204, 400]);
  });

  test('lasts seven days', async () => {
    const {code} = await (await server.newAdmin()).post('/invites', {role: 'trainer'});
    server.clock.advance(7 * DAY_MS + 1000);
    expect((await redeem(code)).body.error).toBe('wrong_code');
  });

  test('is not used up by someone who already has a facility', async () => {
    const {code} = await (await server.newAdmin()).post('/invites', {role: 'trainer'});
    expect(
      (await (await server.newAdmin()).call('POST', '/invites/redeem', {code})).body.error,
    ).toBe('already_in_facility');
    expect((await redeem(code)).status).toBe(204);
  });
});

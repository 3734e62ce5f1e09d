import {execFileSync} from 'node:child_process';
import {once} from 'node:events';
import {readFileSync} from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import {join} from 'node:path';
import {text} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';
import {afterAll, expect, onTestFinished, test} from 'vitest';
import {DEMO_LOGINS, DEMO_PASSWORD} from '../../dev/demo/logins';
import {projectPath} from '../../dev/server/expo';
import {apiClient, newAdmin} from '../support/apiClient';
import {buildProduction, deployment, launch} from '../support/productionServer';

await buildProduction();
const site = await deployment();
afterAll(site.remove);
// Both meet an empty database at the same moment.
const [first, second] = await Promise.all([site.start(), site.start()]);

const [certFile, keyFile] = ['cert.pem', 'key.pem'].map(name =>
  join(site.settings.MEDIA_DIR, name),
);
const selfSigned =
  'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=localhost -addext subjectAltName=IP:127.0.0.1,DNS:localhost';
execFileSync('openssl', [...selfSigned.split(' '), '-out', certFile, '-keyout', keyFile], {
  stdio: 'ignore',
});

test('two processes that start at once share one migrated database and its sign-ins', async () => {
  const admin = await newAdmin(first.url);
  const id = await admin.addClient();
  expect(
    await apiClient(second.url, () => admin.tokens().accessToken).get(`/clients/${id}`),
  ).toMatchObject({name: 'Min-jun Park', status: 'active'});
});

test('it refuses to start without settings, and names every one', async () => {
  const server = launch({TOKEN_SECRET: 'too short'});
  expect(await server.exited).toBe(1);
  for (const name of [
    'DATABASE_URL',
    'TOKEN_SECRET',
    'MEDIA_DIR',
    'SMTP_URL',
    'MAIL_FROM',
    'TLS_CERT_FILE',
    'TRUSTED_PROXIES',
  ])
    expect(server.output()).toContain(name);
  expect(server.output()).not.toContain('too short');
});

test('it refuses to start with neither a certificate nor a proxy', async () => {
  await expect(site.start({TRUSTED_PROXIES: ''})).rejects.toThrow('TLS is required');
});

test('it serves a given certificate, with security headers', async () => {
  const {url} = await site.start({
    TRUSTED_PROXIES: '',
    TLS_CERT_FILE: certFile,
    TLS_KEY_FILE: keyFile,
  });
  const [response] = await once(
    https.get(`${url}/openapi.json`, {ca: readFileSync(certFile)}),
    'response',
  );
  expect(response.headers).toMatchObject({
    'strict-transport-security': expect.stringContaining('max-age'),
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });
  expect(JSON.parse(await text(response)).paths).toHaveProperty('/assessments/{id}/analyse');
});

test('behind a proxy it turns away plain traffic, and believes no other sender', async () => {
  expect((await fetch(`${first.url}/reachable`)).status).toBe(426);
  expect((await fetch(`${first.url}/health`)).status).toBe(200);
  const elsewhere = await site.start({TRUSTED_PROXIES: '127.0.0.2'});
  expect((await apiClient(elsewhere.url).call('GET', '/reachable')).status).toBe(426);
});

test('wrong passwords count across processes', async () => {
  const {email} = await newAdmin(first.url);
  const statuses = [];
  for (let attempt = 0; attempt < 12; attempt++) {
    statuses.push(
      (
        await apiClient([first, second][attempt % 2].url).call('POST', '/auth/session', {
          email,
          password: 'wrong',
        })
      ).status,
    );
  }
  expect(statuses).toEqual([...Array(10).fill(401), 429, 429]);
});

test('SIGTERM lets a request under way finish, then exits cleanly', async () => {
  const server = await site.start();
  const body = JSON.stringify({
    displayName: 'Late',
    email: 'late@example.com',
    password: 'long enough',
  });
  const request = http.request(`${server.url}/auth/accounts`, {
    method: 'POST',
    headers: {'content-type': 'application/json', 'x-forwarded-proto': 'https'},
  });
  request.write(body.slice(0, 10));
  await expect.poll(server.output, {timeout: 20_000}).toContain('incoming request');
  server.child.kill('SIGTERM');
  await expect
    .poll(
      () =>
        fetch(`${server.url}/health`).then(
          ({ok}) => ok,
          () => false,
        ),
      {timeout: 20_000},
    )
    .toBe(false);

  const [response] = await once(request.end(body.slice(10)), 'response');
  expect(response.resume().statusCode).toBe(201);
  expect(await server.exited).toBe(0);
});

test('a reset code is mailed through SMTP over TLS', async () => {
  const received = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    cert: readFileSync(certFile),
    key: readFileSync(keyFile),
    onData: (stream, {secure}, done) =>
      text(stream).then(message => done(void received.push({secure, message}))),
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => smtp.close());
  const server = await site.start({
    SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
    NODE_EXTRA_CA_CERTS: certFile,
  });
  const {email} = await newAdmin(server.url);
  await apiClient(server.url).post('/auth/reset-code', {email});
  await expect
    .poll(() => received, {timeout: 20_000})
    .toEqual([{secure: true, message: expect.stringMatching(/code in the app: [A-Z2-9]{8}/)}]);
});

test('the log holds no personal data', async () => {
  const admin = await newAdmin(first.url);
  const id = await admin.addClient({name: 'Zuzanna Private'});
  await admin.call('GET', `/clients/${id}/bundle?name=Zuzanna`);
  await admin.call('GET', '/Zuzanna');
  await admin.get('/reachable');
  await admin.get('/clients/revisions');
  await expect.poll(first.output).toContain('/clients/revisions');
  for (const secret of ['Zuzanna', admin.email, admin.password, admin.tokens().accessToken, id])
    expect(first.output()).not.toContain(secret);
});

test('the build holds no test login and no stand-in', () => {
  const {sources} = JSON.parse(readFileSync(projectPath('server/dist/main.js.map'), 'utf8'));
  expect(sources.filter(path => !/^\.\.\/(src|\.\.\/(core|node_modules))\//.test(path))).toEqual(
    [],
  );
  const code = readFileSync(projectPath('server/dist/main.js'), 'utf8');
  expect([DEMO_PASSWORD, DEMO_LOGINS.admin.email].filter(secret => code.includes(secret))).toEqual(
    [],
  );
});

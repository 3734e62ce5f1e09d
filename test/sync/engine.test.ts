import {randomUUID} from 'node:crypto';
import {setImmediate as nextTurn} from 'node:timers/promises';
import {STORE_FORMAT, openDeviceStore} from '@plumbline/app/src/sync/deviceStore';
import {StorageFailure, openJsonStore} from '@plumbline/app/src/sync/jsonStore';
import {DAY_MS, Refusal} from '@plumbline/core';
import {describe, expect, test} from 'vitest';
import {memoryStorage} from '../../dev/fakes/memoryStorage';
import {newColleague} from '../support/apiClient';
import {enginePhone, nodeTransport} from '../support/enginePhone';
import {serverForFile} from '../support/serverForFile';

const server = await serverForFile();

const edit = (id, fields) => ({op: 'patch', resource: 'clients', id, fields}) as const;
const reply = (status, data) => config => ({
  status,
  headers: {},
  data: typeof data === 'string' ? data : JSON.stringify(data),
  config,
});
const unreachable = () => Promise.reject(new Error('down'));
const hang = config => new Promise((_, reject) => config.signal.addEventListener('abort', reject));

/** A synced phone with one client. Set `network.fault` to answer some requests in the server's place. */
async function syncedPhone(user?) {
  const trainer = user ?? (await server.newAdmin());
  const clientId = await trainer.addClient();
  const network = {fault: undefined, requests: [], timers: []};
  const phone = await enginePhone(trainer, {
    timeoutMs: 3000,
    transport: async config => {
      network.requests.push(`${config.method} ${config.url}`);
      return (await network.fault?.(config)) || nodeTransport(config);
    },
    runtime: {
      random: () => 1,
      after: (delayMs, task) => {
        const timer = {delayMs, task};
        network.timers.push(timer);
        return () => (network.timers = network.timers.filter(other => other !== timer));
      },
    },
  });
  await phone.engine.sync();
  network.requests.length = 0;
  const saveAndSync = async (fields, id = clientId) => {
    await phone.engine.save(id, edit(id, fields));
    await phone.engine.sync();
  };
  const shown = async () => (await phone.engine.loadBundle(clientId))?.client;
  return {
    trainer,
    clientId,
    phone,
    network,
    saveAndSync,
    shown,
    outbox: () => phone.engine.status().outbox,
  };
}

test('a sync with nothing new is one request', async () => {
  const {phone, network} = await syncedPhone();
  await phone.engine.sync();
  expect(network.requests).toEqual(['get /clients/revisions']);
});

test('the app opens and saves with no network after a year away, and sends on its return', async () => {
  const {trainer, clientId, phone, network, saveAndSync, shown} = await syncedPhone();
  network.fault = unreachable;
  server.clock.advance(365 * DAY_MS);
  await phone.restart();
  await saveAndSync({phone: '555-0100'});
  await phone.restart();
  expect(await shown()).toMatchObject({name: 'Min-jun Park', phone: '555-0100'});

  network.fault = undefined;
  await phone.engine.sync();
  expect(phone.signedOutBy).toBe('unauthenticated');
  await phone.restart();
  await phone.engine.sync();
  await trainer.renew();
  expect((await trainer.bundle(clientId)).client.phone).toBe('555-0100');
});

describe('a write stays queued after', () => {
  test.each([
    ['no answer', unreachable],
    ['a timeout', hang],
    ['a 500', reply(500, new Refusal('server_error').body)],
    ['a 429', reply(429, new Refusal('too_many_attempts').body)],
    ["a proxy's 403", reply(403, '<h1>Forbidden</h1>')],
    ["a proxy's 404", reply(404, {message: 'no route'})],
    ["a captive portal's 200", reply(200, '<h1>Log in to Wi-Fi</h1>')],
  ])('%s', async (_, answer) => {
    const {trainer, clientId, phone, network, outbox} = await syncedPhone();
    network.fault = answer;
    const delayed = new Promise(resolve =>
      phone.engine.subscribe(({type}) => type === 'delayed' && resolve(type)),
    );
    await phone.engine.save(clientId, edit(clientId, {name: 'Renamed'}));
    await delayed;
    expect(outbox()).toMatchObject([{state: 'waiting'}]);

    network.fault = undefined;
    await phone.engine.sync();
    expect(outbox()).toEqual([]);
    expect((await trainer.bundle(clientId)).client.name).toBe('Renamed');
  });
});

test('one stuck client backs off up to a minute, is offered for discarding, and holds up nobody else', async () => {
  const {trainer, clientId, phone, network, saveAndSync, shown, outbox} = await syncedPhone();
  const otherId = await trainer.addClient();
  network.fault = config => config.url.endsWith(clientId) && reply(500, '')(config);
  await saveAndSync({name: 'Stuck'});
  const waits = [];
  for (let attempt = 0; attempt < 7; attempt++) {
    waits.push(network.timers[0].delayMs);
    await phone.engine.sync();
  }
  expect(waits).toEqual([1000, 2000, 4000, 8000, 16_000, 32_000, 60_000]);

  await saveAndSync({name: 'Through'}, otherId);
  expect((await trainer.bundle(otherId)).client.name).toBe('Through');
  expect(phone.engine.status().stuckLanes).toEqual([clientId]);
  await phone.engine.discard(outbox()[0]);
  expect((await shown()).name).toBe('Min-jun Park');
});

test('a 403 drops the write but keeps what was typed readable', async () => {
  const admin = await server.newAdmin();
  const {clientId, phone, network, saveAndSync, shown, outbox} = await syncedPhone(
    await newColleague(admin),
  );
  await admin.post(`/clients/${clientId}/reassign`, {trainerId: admin.id});
  await saveAndSync({chartNotes: 'Typed too late'});
  await phone.restart();
  await phone.engine.sync();

  expect(await shown()).toBeUndefined();
  expect(outbox()).toMatchObject([
    {
      state: 'refused',
      laneName: 'Min-jun Park',
      refusal: {message: 'Not allowed'},
      change: {fields: {chartNotes: 'Typed too late'}},
    },
  ]);
  expect(network.requests.filter(request => request.startsWith('patch'))).toHaveLength(1);
});

test('an expired token is refreshed once for all the requests that met it', async () => {
  const {trainer, clientId, phone, network, outbox} = await syncedPhone();
  const otherId = await trainer.addClient();
  await phone.engine.sync();
  network.fault = unreachable;
  for (const id of [clientId, otherId]) await phone.engine.save(id, edit(id, {name: 'Later'}));
  await phone.engine.sync();
  server.clock.advance(16 * 60_000);
  network.fault = undefined;
  await phone.engine.sync();

  expect(outbox()).toEqual([]);
  expect(network.requests.filter(request => request.endsWith('/auth/refresh'))).toHaveLength(1);
});

test('a failing refresh signs nobody out', async () => {
  const {phone, network, saveAndSync, outbox} = await syncedPhone();
  server.clock.advance(16 * 60_000);
  network.fault = config => config.url === '/auth/refresh' && reply(503, 'Busy')(config);
  await saveAndSync({name: 'Kept'});
  expect(phone.signedOutBy).toBeNull();
  expect(outbox()).toMatchObject([{state: 'waiting'}]);
});

test('a full store refuses the save and shows nothing of it', async () => {
  const {clientId, phone, shown, outbox} = await syncedPhone();
  phone.storage.full = true;
  await expect(
    phone.engine.save(clientId, edit(clientId, {name: 'Not saved'})),
  ).rejects.toBeInstanceOf(StorageFailure);
  expect((await shown()).name).toBe('Min-jun Park');
  expect(outbox()).toEqual([]);
});

test('an index that is an error or malformed removes no client', async () => {
  const {phone, network, shown} = await syncedPhone();
  for (const fault of [
    reply(500, ''),
    reply(200, {digest: 'x', clients: []}),
    reply(200, '{"digest":"x","me":"y","clients":['),
  ]) {
    network.fault = fault;
    await phone.engine.sync();
    expect(await shown()).toBeDefined();
    expect(phone.engine.status().trouble).toBe('server');
  }
});

test("a first sync brings today's clients first, and resumes where it was cut off", async () => {
  const trainer = await server.newAdmin();
  const ids = await Promise.all(Array.from({length: 30}, () => trainer.addClient()));
  const bookedId = ids.sort().at(-1);
  await trainer.post('/bookings', {
    clientId: bookedId,
    start: new Date().toISOString(),
    durationMin: 50,
  });
  const batches = [];
  const phone = await enginePhone(trainer, {
    transport: config =>
      config.url === '/clients/bundles' && batches.push(config.params.ids.split(',')) === 2
        ? unreachable()
        : nodeTransport(config),
  });
  await phone.engine.sync();
  await phone.restart();
  await phone.engine.sync();

  expect(batches[0][0]).toBe(bookedId);
  expect(batches.map(batch => batch.length)).toEqual([25, 5, 5]);
  expect(phone.engine.charts()).toHaveLength(30);
});

test('a first sync that is cut off before any client does not pass for an empty list', async () => {
  const trainer = await server.newAdmin();
  await trainer.addClient();
  const {engine} = await enginePhone(trainer, {
    transport: config =>
      config.url === '/clients/bundles' ? unreachable() : nodeTransport(config),
  });
  await engine.sync();
  expect([engine.charts(), engine.status().hasIndex]).toEqual([[], false]);
});

test('a sync ends on a network so slow that each retry comes due during the next request', async () => {
  const {clientId, phone, network} = await syncedPhone();
  network.fault = async () => {
    await nextTurn();
    if (network.requests.length < 50) network.timers.splice(0).forEach(({task}) => task());
    return unreachable();
  };
  await phone.engine.save(clientId, edit(clientId, {name: 'Slow'}));
  await phone.engine.sync();
  expect(network.requests.length).toBeLessThan(6);
  await phone.stop();
});

test('a sync asked for while a pull is failing pulls again at once', async () => {
  const {trainer, clientId, phone, network, shown} = await syncedPhone();
  await trainer.patch(`/clients/${clientId}`, {name: 'Renamed'});
  let onReconnecting;
  network.fault = () => {
    network.fault = undefined;
    onReconnecting = phone.engine.sync();
    return unreachable();
  };
  await phone.engine.sync();
  await onReconnecting;
  expect([(await shown()).name, phone.engine.status().online]).toEqual(['Renamed', true]);
});

test('an edit never flickers back while it is sent and fetched', async () => {
  const {clientId, phone, saveAndSync} = await syncedPhone();
  const names = new Set();
  phone.engine.subscribe(() => names.add(phone.engine.peekBundle(clientId).client.name));
  await saveAndSync({name: 'Steady'});
  expect([...names]).toEqual(['Steady']);
  expect([...phone.storage.values.keys()].filter(key => key.startsWith('outbox/'))).toEqual([]);
});

describe('the device store', () => {
  test("keeps values and batches that are past Android's limits", async () => {
    const storage = memoryStorage();
    const long = `a${'😀한'.repeat(400_000)}`;
    const many = Array.from({length: 2000}, (_, index) => [`n/${index}`, index]);
    await (await openJsonStore(storage)).write([['long', long], ...many]);

    const reopened = await openJsonStore(storage);
    expect(await reopened.read(['long'])).toEqual([long]);
    expect([...storage.values.values()].every(page => page.isWellFormed())).toBe(true);
    expect(await reopened.read(reopened.keysUnder('n/'))).toHaveLength(2000);
    await reopened.remove(['long', ...reopened.keysUnder('n/')]);
    expect(storage.values.size).toBe(0);
  });

  test('refuses to open, and leaves alone, the store of a newer release', async () => {
    const storage = memoryStorage();
    await (await openJsonStore(storage)).write([['identity', {format: STORE_FORMAT + 1}]]);
    await expect(openDeviceStore(storage, randomUUID)).rejects.toThrow('newer release');
    expect(storage.values.size).toBe(1);
  });
});

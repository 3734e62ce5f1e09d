import {randomUUID} from 'node:crypto';
import {DAY_MS, maxMediaBytes} from '@plumbline/core';
import {sweepMedia} from '@plumbline/server/media/sweep';
import {describe, expect, onTestFinished, test} from 'vitest';
import {clip, download, filesIn, picture} from './files';
import {mediaPhone} from './mediaPhone';
import {startServerProcess} from './serverProcess';
import {newColleague} from '../support/apiClient';
import {serverForFile} from '../support/serverForFile';
import {STALL_MS} from '../../app/src/api/media/mediaApi';
import {StorageFailure} from '../../app/src/sync/jsonStore';
import {KEPT_BYTES} from '../../app/src/sync/media/shelf';

const server = await serverForFile();
const admin = await server.newAdmin();
const JPEG = await picture().jpeg().toBuffer();
const CLIP = clip();
const PATIENTLY = {timeout: 15_000};

async function setUp(url = server.url) {
  const trainer = await newColleague(admin);
  const clientId = await trainer.addClient();
  const phone = await mediaPhone(trainer, url);
  const app = await phone.launch();
  await app.sendAll();
  const uploaded = async (id = clientId) =>
    (await trainer.bundle(id)).media.map(item => item.uploaded);

  async function expectStoredOnce(id: string) {
    await expect.poll(uploaded, PATIENTLY).toEqual([true]);
    expect(await filesIn(server.mediaDir, clientId)).toEqual([`${id}.mp4`]);
    const {bytes} = await download(trainer, `/media/${id}`);
    expect(bytes.subarray(0, 200_000).equals(CLIP.subarray(0, 200_000))).toBe(true);
  }

  async function sendHalfOfAClip() {
    phone.network.state = 'stalling';
    const id = await app.add(clientId, app.capture(CLIP, 'video'));
    await expect.poll(() => filesIn(server.mediaDir, 'incoming'), PATIENTLY).toHaveLength(1);
    phone.network.state = 'up';
    return id;
  }

  return {trainer, clientId, phone, app, uploaded, expectStoredOnce, sendHalfOfAClip};
}

describe('nothing is lost or doubled', () => {
  test('when photos of a new client are taken offline and the app restarts', async () => {
    const {phone, app, uploaded} = await setUp();
    const id = randomUUID();
    phone.network.state = 'down';
    const fields = {name: 'Ana Costa', birthDate: '1990-05-14', consent: true} as const;
    await app.engine.save(id, {op: 'create', resource: 'clients', id, fields});
    for (let page = 0; page < 3; page++) await app.add(id, app.capture(JPEG));
    await app.sendAll();
    app.kill();

    const again = await phone.launch();
    expect(again.media.unsent().map(({clientName}) => clientName)).toEqual(
      Array(3).fill('Ana Costa'),
    );
    expect(phone.network.uploads).toBe(0);
    phone.network.state = 'up';
    await again.sendAll();
    expect([await uploaded(id), phone.network.uploads, again.media.unsentCount()]).toEqual([
      [true, true, true],
      3,
      0,
    ]);
  });

  test('when the app is killed during an upload', async () => {
    const {phone, app, sendHalfOfAClip, expectStoredOnce} = await setUp();
    const id = await sendHalfOfAClip();
    app.kill();
    await (await phone.launch()).sendAll();
    await expectStoredOnce(id);
    expect(await filesIn(server.mediaDir, 'incoming')).toEqual([]);
  });

  test('when the server is killed during an upload', {timeout: 90_000}, async () => {
    const doomed = await startServerProcess(server);
    onTestFinished(doomed.kill);
    const {app, sendHalfOfAClip, expectStoredOnce} = await setUp(doomed.url);
    const id = await sendHalfOfAClip();
    await doomed.kill();
    await app.sendAll();
    expect(app.media.unsent()).toMatchObject([{id}]);

    onTestFinished((await startServerProcess(server, Number(new URL(doomed.url).port))).kill);
    await app.sendAll();
    await expectStoredOnce(id);

    await sweepMedia(server.services);
    expect(await filesIn(server.mediaDir, 'incoming')).toHaveLength(1);
    server.clock.advance(DAY_MS + 1000);
    await sweepMedia(server.services);
    expect(await filesIn(server.mediaDir, 'incoming')).toEqual([]);
  });

  test('when an upload stalls: it is given up and tried again unasked', async () => {
    const {phone, sendHalfOfAClip, expectStoredOnce} = await setUp();
    const id = await sendHalfOfAClip();
    phone.wait(STALL_MS);
    await expect.poll(() => (phone.wait(1000), phone.network.uploads), PATIENTLY).toBe(2);
    await expectStoredOnce(id);
  });

  test('when a captive portal answers, and the token then expires', async () => {
    const {trainer, clientId, phone, app, expectStoredOnce} = await setUp();
    phone.network.state = 'portal';
    const id = await app.add(clientId, app.capture(CLIP, 'video'));
    await app.sendAll();
    expect(app.media.unsent().map(({refusal}) => refusal)).toEqual([undefined]);

    phone.network.state = 'up';
    server.clock.advance(20 * 60_000);
    await app.media.flush();
    await trainer.renew();
    await expectStoredOnce(id);
  });

  test('when the app dies between the copy and the record: the photo can still be seen', async () => {
    const {clientId, phone, app, uploaded} = await setUp();
    await new Promise<void>(reached => {
      void app.media.add(
        app.capture(JPEG),
        {clientId, assessmentId: null, view: null},
        () => new Promise(() => reached()),
      );
    });
    app.kill();
    const again = await phone.launch();
    await again.sendAll();
    expect(again.media.unsent()).toMatchObject([{refusal: {error: 'not_found'}}]);
    expect([phone.disk.size, await uploaded()]).toEqual([1, []]);
  });
});

test('a file that cannot be kept makes no record, and an unsaved record keeps no file', async () => {
  const {clientId, phone, app, uploaded} = await setUp();
  const tooLarge = app.capture(new Uint8Array(maxMediaBytes('photo') + 1));
  await expect(app.add(clientId, tooLarge)).rejects.toMatchObject({code: 'too_large'});
  await expect(app.add(clientId, app.capture(new Uint8Array()))).rejects.toMatchObject({
    code: 'unsupported_file',
  });
  await expect(app.add(clientId, {...tooLarge, uri: 'removed by the system'})).rejects.toThrow(
    StorageFailure,
  );
  await expect(app.add(clientId, app.capture(JPEG), randomUUID())).rejects.toMatchObject({
    code: 'not_found',
  });
  await app.sendAll();
  expect([phone.disk.size, app.media.unsentCount(), await uploaded()]).toEqual([0, 0, []]);
});

test('a photo deleted before it was sent, alone or with its assessment, is never sent', async () => {
  const {clientId, phone, app} = await setUp();
  const assessmentId = randomUUID();
  phone.network.state = 'down';
  await app.engine.save(clientId, {
    op: 'create',
    resource: 'assessments',
    id: assessmentId,
    fields: {type: 'posture'},
  });
  await app.add(clientId, app.capture(JPEG), assessmentId);
  const page = await app.add(clientId, app.capture(JPEG));
  await app.engine.save(
    clientId,
    {op: 'delete', resource: 'media', id: page},
    {op: 'delete', resource: 'assessments', id: assessmentId},
  );
  await expect.poll(app.media.unsentCount).toBe(0);
  phone.network.state = 'up';
  await app.sendAll();
  expect([phone.network.uploads, phone.disk.size, app.media.unsentCount()]).toEqual([0, 0, 0]);
});

describe('a refused file stays viewable until it is dismissed', () => {
  async function expectKeptUntilDismissed(phone, app, error: string) {
    await app.close();
    const again = await phone.launch();
    await again.sendAll();
    const [file, ...others] = again.media.unsent();
    expect([file.refusal.error, others]).toEqual([error, []]);
    const name = await again.media.uriOf(
      {id: file.id, uploaded: false, storagePath: ''},
      'thumbnail',
    );
    expect(phone.disk.has(name)).toBe(true);
    await again.media.dismiss(file);
    expect([phone.disk.has(name), again.media.unsent(), again.engine.status().outbox]).toEqual([
      false,
      [],
      [],
    ]);
  }

  test('if its record is refused', async () => {
    const {clientId, phone, app} = await setUp();
    await admin.post(`/clients/${clientId}/reassign`, {trainerId: admin.id});
    await app.add(clientId, app.capture(JPEG));
    await app.sendAll();
    expect([app.engine.charts(), phone.network.uploads]).toEqual([[], 0]);
    await expectKeptUntilDismissed(phone, app, 'not_allowed');
  });

  test('if its upload is refused, which holds up no other', async () => {
    const {clientId, phone, app, uploaded} = await setUp();
    await app.add(clientId, app.capture(Buffer.from('not a photo')));
    await app.add(clientId, app.capture(JPEG));
    await app.sendAll();
    expect((await uploaded()).sort()).toEqual([false, true]);
    await expectKeptUntilDismissed(phone, app, 'unsupported_file');
  });

  test('or is sent on a retry, once the client has come back', async () => {
    const {trainer, clientId, app, expectStoredOnce} = await setUp();
    await admin.post(`/clients/${clientId}/reassign`, {trainerId: admin.id});
    const id = await app.add(clientId, app.capture(CLIP, 'video'));
    await app.sendAll();
    await admin.post(`/clients/${clientId}/reassign`, {trainerId: trainer.id});
    await app.media.retry(app.media.unsent()[0]);
    await expectStoredOnce(id);
  });
});

test('a second phone fetches a photo once, when asked, and drops it with the client', async () => {
  const {trainer, clientId, phone, app} = await setUp();
  const tablet = await mediaPhone(trainer);
  const second = await tablet.launch();
  const seen = async () => (await second.sendAll(), second.engine.charts()[0].media[0]);
  phone.network.state = 'portal';
  const id = await app.add(clientId, app.capture(JPEG));
  await app.sendAll();
  expect(await second.media.uriOf(await seen(), 'full')).toBeNull();

  phone.network.state = 'up';
  await app.sendAll();
  const item = await seen();
  tablet.network.state = 'portal';
  await expect(second.media.uriOf(item, 'full')).rejects.toMatchObject({kind: 'answered'});
  expect(tablet.disk.size).toBe(0);

  tablet.network.state = 'up';
  await second.media.uriOf(item, 'thumbnail');
  await Promise.all([second.media.uriOf(item, 'full'), second.media.bytesOf(item)]);
  tablet.network.state = 'down';
  expect(await second.media.uriOf(item, 'full')).toBe(`${id}.jpg`);
  expect([tablet.network.downloads, tablet.disk.size]).toEqual([3, 2]);

  tablet.network.state = 'up';
  await admin.post(`/clients/${clientId}/reassign`, {trainerId: admin.id});
  await second.sendAll();
  expect(tablet.disk.size).toBe(0);
});

describe('sent files make room, and unsent ones never do', () => {
  async function withSentAndUnsent() {
    const scene = await setUp();
    const {clientId, phone, app} = scene;
    const add = () => app.add(clientId, app.capture(JPEG));
    const sent = [await add(), await add()];
    await app.sendAll();
    phone.network.state = 'down';
    return {...scene, sent, unsent: await add(), store: await app.close()};
  }

  test('at launch, oldest first', async () => {
    const {phone, sent, unsent} = await withSentAndUnsent();
    for (const file of phone.disk.values()) file.size = KEPT_BYTES;
    await phone.launch();
    expect([...phone.disk.keys()]).toEqual([`${sent[1]}.jpg`, `${unsent}.jpg`]);
  });

  test('at a forced sign-out, while a chosen one wipes everything', async () => {
    const {phone, app, store, unsent, uploaded} = await withSentAndUnsent();
    await Promise.all([app.media.clearServerCopy(), store.clearServerCopy()]);
    expect([...phone.disk.keys()]).toEqual([`${unsent}.jpg`]);

    phone.network.state = 'up';
    const returned = await phone.launch();
    await returned.sendAll();
    expect(await uploaded()).toEqual([true, true, true]);
    await returned.close();
    await returned.media.wipe();
    expect(phone.disk.size).toBe(0);
  });
});

import {randomBytes, randomUUID} from 'node:crypto';
import {mkdir, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {crc32} from 'node:zlib';
import {DAY_MS, maxMediaBytes} from '@plumbline/core';
import sharp from 'sharp';
import {describe, expect, test} from 'vitest';
import {
  CLIP_LOCATION,
  addMediaRecord,
  authorisationOf,
  clip,
  download,
  filesIn,
  heldBack,
  picture,
  upload,
  uploadForm,
} from '../../../test/media/files';
import {newColleague} from '../../../test/support/apiClient';
import {serverForFile} from '../../../test/support/serverForFile';
import {sweep} from '../jobs/sweep';

const server = await serverForFile();
const admin = await server.newAdmin();
const trainer = await newColleague(admin);
const JPEG = await picture().jpeg().toBuffer();
const PNG = await picture().png().toBuffer();

async function newRecord(fields = {}) {
  const clientId = await trainer.addClient();
  return {clientId, id: await addMediaRecord(trainer, clientId, fields)};
}

async function stored(bytes: Uint8Array, fields = {}) {
  const record = await newRecord(fields);
  expect(await upload(trainer, {id: record.id, size: bytes.length}, bytes)).toEqual({
    status: 200,
    body: {id: record.id},
  });
  return record;
}

/** Starts an upload and returns once the server holds part of it. */
async function halfSent(id: string, signal?: AbortSignal) {
  let release;
  const {body, contentType} = await heldBack(
    uploadForm({id}, clip()),
    new Promise(done => (release = done)),
  );
  const headers = {...authorisationOf(trainer), 'content-type': contentType};
  const answer = fetch(`${server.url}/media`, {
    method: 'POST',
    headers,
    body,
    duplex: 'half',
    signal,
  });
  await expect.poll(() => filesIn(server.mediaDir, 'incoming')).toHaveLength(1);
  return {answer, release};
}

function pngClaiming(width: number, height: number) {
  const bytes = Buffer.from(PNG);
  bytes.writeUInt32BE(width, 16);
  bytes.writeUInt32BE(height, 20);
  bytes.writeUInt32BE(crc32(bytes.subarray(12, 29)), 29);
  return bytes;
}

/** A WebM header, and a segment that states this size and holds 100 bytes. */
const webm = (sizeField: string) =>
  Buffer.concat([
    Buffer.from(`1a45dfa3874282847765626d18538067${sizeField}`, 'hex'),
    Buffer.alloc(100),
  ]);

describe('a photo', () => {
  test('marks its record uploaded, changes the revision and leaves the analysis standing', async () => {
    const clientId = await trainer.addClient();
    const assessmentId = await trainer.add('/assessments', {clientId, type: 'posture'});
    const id = await addMediaRecord(trainer, clientId, {assessmentId, view: 'front'});
    await trainer.post(`/assessments/${assessmentId}/analyse`, {});
    const before = await trainer.bundle(clientId);
    expect((await download(trainer, `/media/${id}`)).status).toBe(404);

    await upload(trainer, {id}, JPEG);
    const after = await trainer.bundle(clientId);
    expect(after.media).toMatchObject([{uploaded: true, storagePath: `${clientId}/${id}.jpg`}]);
    expect(after.revision).not.toBe(before.revision);
    expect(after.assessments[0].status).toBe('analysed');
  });

  // Where the stored picture's top left corner belongs, for each EXIF orientation.
  test.each([
    [1, 60, 40, 'top left'],
    [2, 60, 40, 'top right'],
    [3, 60, 40, 'bottom right'],
    [4, 60, 40, 'bottom left'],
    [5, 40, 60, 'top left'],
    [6, 40, 60, 'top right'],
    [7, 40, 60, 'bottom right'],
    [8, 40, 60, 'bottom left'],
  ])(
    'in orientation %i is turned upright and loses its location',
    async (orientation, width, height, corner) => {
      const taken = await sharp({create: {width: 16, height: 16, channels: 3, background: 'white'}})
        .extend({right: 44, bottom: 24, background: 'black'})
        .withMetadata({orientation})
        .withExif({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '37/1 33/1 59/1'}})
        .jpeg()
        .toBuffer();
      expect(await sharp(taken).metadata()).toMatchObject({orientation, exif: expect.any(Buffer)});

      const {bytes} = await download(trainer, `/media/${(await stored(taken)).id}`);
      const served = await sharp(bytes).metadata();
      expect([served.width, served.height, served.exif]).toEqual([width, height, undefined]);
      const grey = await sharp(bytes).greyscale().raw().toBuffer();
      const [x, y] = [
        corner.endsWith('left') ? 4 : width - 4,
        corner.startsWith('top') ? 4 : height - 4,
      ];
      expect(grey[y * width + x]).toBeGreaterThan(200);
    },
  );

  test('is known by its bytes, whatever it is called, and gets a thumbnail', async () => {
    const {id} = await stored(PNG);
    const {headers, bytes} = await download(trainer, `/media/${id}/thumbnail`);
    expect([headers.get('content-type'), headers.get('cache-control')]).toEqual([
      'image/jpeg',
      'no-store',
    ]);
    expect(await sharp(bytes).metadata()).toMatchObject({format: 'jpeg', width: 300, height: 400});
  });

  test('sent five times at once, and again later, is stored once', async () => {
    const {clientId, id} = await newRecord();
    const answers = await Promise.all([1, 2, 3, 4, 5].map(() => upload(trainer, {id}, JPEG)));
    const [first, {revision}] = [
      await download(trainer, `/media/${id}`),
      await trainer.bundle(clientId),
    ];
    answers.push(await upload(trainer, {id}, PNG));

    expect(answers.map(({status}) => status)).toEqual([200, 200, 200, 200, 200, 200]);
    expect((await download(trainer, `/media/${id}`)).bytes.equals(first.bytes)).toBe(true);
    expect((await trainer.bundle(clientId)).revision).toBe(revision);
    expect(await filesIn(server.mediaDir, clientId)).toEqual([
      `${id}.jpg`,
      `${id}.jpg.thumbnail.jpg`,
    ]);
  });
});

describe('a clip', () => {
  test('keeps its frames, loses its location, and is served in ranges', async () => {
    const sent = clip();
    const {id} = await stored(sent, {kind: 'video'});
    const whole = await download(trainer, `/media/${id}`);
    expect([whole.headers.get('content-type'), whole.bytes.length]).toEqual([
      'video/mp4',
      sent.length,
    ]);
    expect([sent.includes(CLIP_LOCATION), whole.bytes.includes(CLIP_LOCATION)]).toEqual([
      true,
      false,
    ]);

    const part = await download(trainer, `/media/${id}`, {range: 'bytes=1000-199999'});
    expect([part.status, part.headers.get('content-range')]).toEqual([
      206,
      `bytes 1000-199999/${sent.length}`,
    ]);
    expect(part.bytes.equals(sent.subarray(1000, 200_000))).toBe(true);
    expect((await download(trainer, `/media/${id}`, {range: 'bytes=900000-'})).status).toBe(416);
    expect((await download(trainer, `/media/${id}/thumbnail`)).status).toBe(404);
  });

  test.each([
    ['its size', 'e4'],
    ['no size', '01ffffffffffffff'],
  ])('may be a WebM that states %s', async (_, sizeField) => {
    const {id} = await stored(webm(sizeField), {kind: 'video'});
    expect((await download(trainer, `/media/${id}`)).headers.get('content-type')).toBe(
      'video/webm',
    );
  });
});

describe('a refused upload leaves nothing behind', () => {
  const damaged = {error: 'invalid', fields: {file: 'damaged'}};
  const unsupported = {error: 'unsupported_file'};
  const tooLarge = {error: 'too_large'};

  test.each([
    [
      'an empty file',
      'photo',
      () => Buffer.alloc(0),
      {},
      {error: 'invalid', fields: {file: 'empty'}},
    ],
    ['a cut-off JPEG', 'photo', () => JPEG.subarray(0, JPEG.length - 5000), {}, damaged],
    ['a cut-off PNG', 'photo', () => PNG.subarray(0, PNG.length >> 1), {}, damaged],
    ['the first bytes of a PNG', 'photo', () => PNG.subarray(0, 12), {}, {}],
    ['a cut-off MP4', 'video', () => clip().subarray(0, 150_000), {}, damaged],
    ['an MP4 that ends before its index', 'video', () => clip().subarray(0, 200_032), {}, damaged],
    ['a cut-off WebM', 'video', () => webm('e5'), {}, damaged],
    ['the first bytes of a WebM', 'video', () => webm('e4').subarray(0, 6), {}, {}],
    ['fewer bytes than were announced', 'photo', () => JPEG, {size: JPEG.length + 1}, damaged],
    ['text', 'photo', () => Buffer.from('not a photo'), {}, unsupported],
    [
      'an SVG',
      'photo',
      () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'),
      {},
      unsupported,
    ],
    ['a clip for a photo', 'photo', clip, {}, unsupported],
    ['a photo for a clip', 'video', () => JPEG, {}, unsupported],
    [
      'a photo over 25 MB',
      'photo',
      () => Buffer.concat([JPEG], maxMediaBytes('photo') + 1),
      {},
      tooLarge,
    ],
    ['a photo over 100 megapixels', 'photo', () => pngClaiming(10_001, 10_000), {}, tooLarge],
    [
      'a clip announced as over 200 MB',
      'video',
      clip,
      {size: maxMediaBytes('video') + 1},
      tooLarge,
    ],
    ['an unknown field', 'photo', () => JPEG, {colour: 'red'}, {fields: {colour: 'unknown'}}],
  ])('%s', async (_, kind, bytes, fields, refusal) => {
    const {clientId, id} = await newRecord({kind});
    const {status, body} = await upload(trainer, {id, ...fields}, bytes());
    expect([400, 413, 415]).toContain(status);
    expect(body).toMatchObject(refusal);
    expect([
      ...(await filesIn(server.mediaDir, 'incoming')),
      ...(await filesIn(server.mediaDir, clientId)),
    ]).toEqual([]);
    expect((await upload(trainer, {id}, kind === 'photo' ? JPEG : clip())).status).toBe(200);
  });

  test('a form that is malformed, or has no file', async () => {
    const {id} = await newRecord();
    const field = `--b\r\nContent-Disposition: form-data; name="id"\r\n\r\n${id}\r\n`;
    const file = '--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nabc';
    for (const [type, body] of [
      ['application/json', JSON.stringify({id})],
      ['multipart/form-data', field],
      ['multipart/form-data; boundary=b', ''],
      ['multipart/form-data; boundary=b', randomBytes(500)],
      ['multipart/form-data; boundary=b', `${field}--b--`],
      ['multipart/form-data; boundary=b', `${field}${file}`],
      ['multipart/form-data; boundary=b', `${field}${field}${file}\r\n--b--`],
      ['multipart/form-data; boundary=b', `${file}\r\n--b--`],
    ] as const) {
      const headers = {...authorisationOf(trainer), 'content-type': type};
      expect((await fetch(`${server.url}/media`, {method: 'POST', headers, body})).status).toBe(
        400,
      );
    }
    expect(await filesIn(server.mediaDir, 'incoming')).toEqual([]);
  });

  test('a connection that breaks half way', async () => {
    const {clientId, id} = await newRecord({kind: 'video'});
    const connection = new AbortController();
    const {answer} = await halfSent(id, connection.signal);
    connection.abort();
    await expect(answer).rejects.toThrow();
    await expect.poll(() => filesIn(server.mediaDir, 'incoming')).toEqual([]);
    expect((await trainer.bundle(clientId)).media[0].uploaded).toBe(false);
  });

  test('a record that is deleted while its file is on the way', async () => {
    const {clientId, id} = await newRecord({kind: 'video'});
    const {answer, release} = await halfSent(id);
    await trainer.delete(`/media-items/${id}`);
    release();
    expect((await answer).status).toBe(410);
    expect([
      ...(await filesIn(server.mediaDir, 'incoming')),
      ...(await filesIn(server.mediaDir, clientId)),
    ]).toEqual([]);
  });
});

test("files follow the client's access rules", async () => {
  const [colleague, outsider, student] = [
    await newColleague(admin),
    await server.newAdmin(),
    await server.signUp(),
  ];
  const {clientId, id: page} = await stored(JPEG);
  const assessmentId = await trainer.add('/assessments', {clientId, type: 'posture'});
  const id = await addMediaRecord(trainer, clientId, {assessmentId, view: 'front'});
  const statuses = async attempt =>
    (await Promise.all([admin, colleague, outsider, student].map(attempt))).map(
      ({status}) => status,
    );

  expect(await statuses(user => download(user, `/media/${page}`))).toEqual([200, 404, 404, 403]);
  expect(await statuses(user => download(user, `/media/${page}/thumbnail`))).toEqual([
    200, 404, 404, 403,
  ]);
  expect(await statuses(user => upload(user, {id: page}, JPEG))).toEqual([200, 403, 404, 403]);
  expect(await statuses(user => upload(user, {id}, JPEG))).toEqual([403, 403, 404, 403]);
  expect((await server.anonymous.call('GET', `/media/${page}`)).status).toBe(401);
  expect((await upload(trainer, {id: randomUUID()}, JPEG)).status).toBe(404);
});

describe('files go', () => {
  test('with their record or their assessment', async () => {
    const {clientId, id: page} = await stored(JPEG);
    const assessmentId = await trainer.add('/assessments', {clientId, type: 'posture'});
    await upload(
      trainer,
      {id: await addMediaRecord(trainer, clientId, {assessmentId, view: 'back'})},
      JPEG,
    );
    await trainer.delete(`/media-items/${page}`);
    expect(await filesIn(server.mediaDir, clientId)).toHaveLength(2);
    await trainer.delete(`/assessments/${assessmentId}`);
    expect(await filesIn(server.mediaDir, clientId)).toEqual([]);
  });

  test('in the sweep if no record has them, unless the whole client is unknown', async () => {
    const {clientId, id} = await stored(JPEG);
    const unknown = randomUUID();
    await mkdir(join(server.mediaDir, unknown));
    for (const folder of [clientId, unknown])
      await writeFile(join(server.mediaDir, folder, 'stray.jpg'), JPEG);
    await sweep(server.services);
    expect(await filesIn(server.mediaDir, clientId)).toEqual([
      `${id}.jpg`,
      `${id}.jpg.thumbnail.jpg`,
    ]);
    expect(await filesIn(server.mediaDir, unknown)).toEqual(['stray.jpg']);
  });

  test('30 days after their client is deleted, and are hidden until then', async () => {
    const {clientId, id} = await stored(JPEG);
    await trainer.delete(`/clients/${clientId}`);
    expect((await download(trainer, `/media/${id}`)).status).toBe(410);
    server.clock.advance(29 * DAY_MS);
    await sweep(server.services);
    expect(await filesIn(server.mediaDir, clientId)).toHaveLength(2);
    server.clock.advance(DAY_MS + 1000);
    await sweep(server.services);
    expect(await filesIn(server.mediaDir, clientId)).toEqual([]);
  });
});

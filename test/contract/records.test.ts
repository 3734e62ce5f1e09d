import {randomUUID} from 'node:crypto';
import {analysedSchema, revisionIndexSchema, servedBundleSchema} from '@plumbline/core';
import {describe, expect, test} from 'vitest';
import {addMediaRecord, picture, upload} from '../media/files';
import {enginePhone} from '../support/enginePhone';
import {bothServers, refusal} from './bothServers';

const PAYMENT = {amount: 60_000, currency: 'USD', date: '2026-11-02', sessions: 10, method: 'card'};
const STIFF_SHOULDER = {key: 'shoulder.flexion.R', value: 90, unit: 'deg'} as const;

describe.each(await bothServers())('the $name server', server => {
  async function withClient() {
    const admin = await server.newAdmin();
    return {admin, clientId: await admin.addClient()};
  }

  test.each([
    ['/assessments', {type: 'rom'}, {date: '2026-10-01'}],
    ['/bookings', {start: '2026-11-02T09:00:00.000Z', durationMin: 50}, {attendance: 'no_show'}],
    ['/payments', PAYMENT, {sessions: 12}],
    ['/injuries', {region: 'knee', side: 'L', onset: '2026-09-01'}, {recovered: '2026-10-01'}],
    [
      '/programs',
      {items: []},
      {items: [{exerciseId: 'wall_slide', category: 'posture', sets: 2, reps: 10}]},
    ],
  ])('creates, changes, lists and deletes %s, and the delete wins', async (path, fields, edit) => {
    const {admin, clientId} = await withClient();
    const id = await admin.add(path, {clientId, ...fields});
    await admin.patch(`${path}/${id}`, edit);
    expect(await admin.get(`${path}/${id}`)).toMatchObject({id, clientId, ...fields, ...edit});
    expect(await admin.get(`${path}?clientId=${clientId}`)).toMatchObject([{id}]);

    await admin.delete(`${path}/${id}`);
    expect(await admin.call('PATCH', `${path}/${id}`, edit)).toMatchObject(refusal(410, 'gone'));
    await admin.post(path, {id, clientId, ...fields});
    expect(await admin.get(`${path}?clientId=${clientId}`)).toEqual([]);
  });

  test('names the fields of a bad write, and answers 409 to an id that another client holds', async () => {
    const {admin, clientId} = await withClient();
    expect(
      await admin.call('POST', '/clients', {name: ' ', birthDate: '1992-04-18', consent: true}),
    ).toMatchObject(refusal(400, 'invalid', {name: 'required'}));
    const id = await admin.add('/payments', {clientId, ...PAYMENT});
    expect(
      await admin.call('POST', '/payments', {id, clientId: await admin.addClient(), ...PAYMENT}),
    ).toMatchObject(refusal(409, 'conflict'));
  });

  test('lets the last write win for each field, and applies a repeated write once', async () => {
    const {admin, clientId} = await withClient();
    const path = `/clients/${clientId}`;
    const once = {'idempotency-key': randomUUID()};
    await admin.patch(path, {name: 'First'}, once);
    server.clock.advance(1000);
    await admin.patch(path, {name: 'Newest'});
    await admin.patch(path, {name: 'First'}, once);
    await admin.patch(
      path,
      {name: 'Typed an hour ago', chartNotes: 'Swims'},
      {'x-edited-at': 0, 'x-sent-at': 3_600_000},
    );
    expect(await admin.get(path)).toMatchObject({
      name: 'Newest',
      chartNotes: 'Swims',
      status: 'active',
    });
  });

  test('hides a deleted client until the deletion is undone', async () => {
    const {admin, clientId} = await withClient();
    await admin.post('/payments', {clientId, ...PAYMENT});
    await admin.delete(`/clients/${clientId}`);
    expect(await admin.call('GET', `/payments?clientId=${clientId}`)).toMatchObject(
      refusal(410, 'gone'),
    );
    const {deletionId} = await admin.get(`/clients/${clientId}`);
    await admin.post(`/clients/${clientId}/restore`, {deletionId});
    expect(await admin.get(`/payments?clientId=${clientId}`)).toMatchObject([PAYMENT]);
  });

  test("keeps a trainer's client from colleagues, and their assessment from the admin's edits", async () => {
    const admin = await server.newAdmin();
    const [trainer, colleague] = [
      await server.newColleague(admin),
      await server.newColleague(admin),
    ];
    const clientId = await trainer.addClient();
    const id = await trainer.add('/assessments', {clientId, type: 'rom'});
    expect((await admin.bundle(clientId)).assessments).toMatchObject([{id}]);
    expect(await admin.call('POST', `/assessments/${id}/analyse`, {})).toMatchObject(
      refusal(403, 'not_allowed'),
    );
    expect(await colleague.call('GET', `/clients/${clientId}/bundle`)).toMatchObject(
      refusal(404, 'not_found'),
    );
    expect(await colleague.get(`/clients/bundles?ids=${clientId}`)).toEqual([]);
    expect((await colleague.get(`/clients/revisions?pinned=${clientId}`)).clients).toEqual([]);
    expect((await admin.get(`/clients/revisions?pinned=${clientId}`)).clients).toMatchObject([
      {id: clientId, weight: 1},
    ]);
    expect(await (await server.newAdmin()).call('DELETE', `/assessments/${id}`)).toMatchObject(
      refusal(404, 'not_found'),
    );
  });

  test('answers 204 to a current index, and a new revision after a write', async () => {
    const {admin, clientId} = await withClient();
    const {digest, clients} = revisionIndexSchema.parse(await admin.get('/clients/revisions'));
    expect((await admin.call('GET', `/clients/revisions?digest=${digest}`)).status).toBe(204);
    await admin.post('/payments', {clientId, ...PAYMENT});
    const [{revision}] = (await admin.get(`/clients/revisions?digest=${digest}`)).clients;
    expect(revision).not.toBe(clients[0].revision);
    expect(servedBundleSchema.parse(await admin.bundle(clientId))).toMatchObject({
      revision,
      payments: [PAYMENT],
    });
  });

  test("analyses, and analyses again without doubling or touching the trainer's work", async () => {
    const {admin, clientId} = await withClient();
    const assessmentId = await admin.add('/assessments', {clientId, type: 'rom'});
    const path = `/assessments/${assessmentId}`;
    const first = analysedSchema.parse(
      await admin.post(`${path}/analyse`, {measurements: [STIFF_SHOULDER]}),
    );
    expect(first).toMatchObject({
      status: 'analysed',
      findings: [{code: 'rom.limited.shoulder.flexion', side: 'R', severity: 'moderate'}],
    });
    expect(first.suggestion).not.toEqual([]);
    expect(await admin.get(`${path}/measurements`)).toMatchObject([
      {...STIFF_SHOULDER, normHigh: 180},
    ]);

    await admin.post('/findings', {
      clientId,
      assessmentId,
      region: 'neck',
      severity: 'mild',
      description: 'Guarded',
    });
    await admin.put(`${path}/reviews/rom.limited.shoulder.flexion:R`, {
      severitySeen: 'moderate',
      dismissed: true,
    });
    await admin.put(`${path}/measurements/neck.flexion`, {value: 45, unit: 'deg'});
    expect((await admin.get(path)).status).toBe('draft');
    expect((await admin.post(`${path}/analyse`, {})).findings).toEqual(first.findings);
    expect(await admin.get(`/findings?clientId=${clientId}`)).toMatchObject([
      {source: 'trainer'},
      {source: 'rule'},
    ]);
    expect(await admin.get(`${path}/reviews`)).toMatchObject([{dismissed: true}]);
  });

  test('takes a multipart upload for a media record, also twice, but not for a deleted one', async () => {
    const {admin, clientId} = await withClient();
    const id = await addMediaRecord(admin, clientId, {width: 60, height: 80});
    const photo = await picture(60, 80).jpeg().toBuffer();
    expect(await upload(admin, {id}, photo)).toEqual({status: 200, body: {id}});
    expect(await upload(admin, {id}, photo)).toEqual({status: 200, body: {id}});
    expect((await admin.bundle(clientId)).media).toMatchObject([{id, uploaded: true}]);
    await admin.delete(`/media-items/${id}`);
    expect(await upload(admin, {id}, photo)).toMatchObject(refusal(410, 'gone'));
  });

  test("a timeout keeps the app's write queued, and fails its analysis until Retry", async () => {
    const {admin, clientId} = await withClient();
    const assessmentId = await admin.add('/assessments', {clientId, type: 'rom'});
    const {engine, stop} = await enginePhone(admin, {timeoutMs: 1500});
    const statusOnPhone = () => engine.peekBundle(clientId).assessments[0].status;
    const delay = () =>
      new Promise(resolve =>
        engine.subscribe(event => event.type === 'delayed' && resolve(statusOnPhone())),
      );
    await engine.sync();

    server.stallNext(/^POST \/payments/);
    await Promise.all([
      delay(),
      engine.save(clientId, {
        op: 'create',
        resource: 'payments',
        id: randomUUID(),
        fields: PAYMENT,
      }),
    ]);
    expect(engine.status().outbox).toMatchObject([{state: 'waiting'}]);
    server.clock.advance(16 * 60_000);
    await engine.sync();
    await admin.renew();
    expect((await admin.bundle(clientId)).payments).toHaveLength(1);

    const send = () =>
      engine.save(clientId, {op: 'analyse', assessmentId, measurements: [STIFF_SHOULDER]});
    server.stallNext(/analyse$/);
    const [statusAtTimeout] = await Promise.all([delay(), send()]);
    expect(statusAtTimeout).toBe('failed');
    await send();
    await engine.sync();
    expect(statusOnPhone()).toBe('analysed');
    expect(engine.status().outbox).toEqual([]);
    expect(await admin.get(`/findings?clientId=${clientId}`)).toHaveLength(1);
    await stop();
  });
});

import sharp from 'sharp';
import {newColleague} from '../support/apiClient';
import {serverForFile} from '../support/serverForFile';

/** In every text of the client's, so that a leak shows in any kind of answer. */
export const SECRET = 'Zephyrine';

async function addRecords(owner) {
  const clientId = await owner.addClient({name: SECRET, chartNotes: SECRET});
  const add = (path, fields) => owner.add(`/${path}`, {clientId, ...fields});
  const assessmentId = await add('assessments', {type: 'rom'});
  const postureId = await add('assessments', {type: 'posture'});
  const newRecords = {
    assessments: {type: 'special'},
    findings: {assessmentId, region: 'knee', severity: 'mild', description: SECRET},
    'media-items': {assessmentId: postureId, kind: 'photo', view: 'front', width: 30, height: 40},
    programs: {items: []},
    bookings: {start: new Date().toISOString(), durationMin: 50},
    payments: {amount: 5000, currency: 'USD', date: '2027-01-07', sessions: 1, method: SECRET},
    injuries: {region: 'knee', side: 'L', onset: '2026-12-01', notes: SECRET},
  };
  const ids: Record<string, string> = {clients: clientId, posture: postureId};
  for (const [path, fields] of Object.entries(newRecords)) ids[path] = await add(path, fields);
  await owner.post(`/assessments/${assessmentId}/analyse`, {
    measurements: [{key: 'shoulder.flexion.L', value: 90, unit: 'deg'}],
  });
  return {newRecords, ids: {...ids, special: ids.assessments, assessments: assessmentId}};
}

/** Copies every table, and gives a way to see what has changed since and to put it all back. */
async function snapshotTables({query}) {
  const tables = (await query("select tablename from pg_tables where schemaname = 'public'")).map(
    ({tablename}) => tablename,
  );
  const each = (sql, separator) => tables.map(sql).join(separator);
  await query(
    `create schema kept; ${each(name => `create table kept.${name} as table ${name}`, ';')}`,
  );
  const differs = name =>
    `select '${name}' as name where exists ((table ${name} except table kept.${name}) union all (table kept.${name} except table ${name}))`;

  return async function undoChanges() {
    const changed = (await query(each(differs, ' union all '))).map(({name}) => name);
    // One statement each way, so that foreign keys are checked only at its end.
    const atOnce = sql => `with ${each(name => `done_${name} as (${sql(name)})`, ',')} select;`;
    if (changed.length > 0)
      await query(
        atOnce(name => `delete from ${name}`) +
          atOnce(name => `insert into ${name} table kept.${name}`),
      );
    return changed.filter(name => name !== 'rate_limits');
  };
}

/** One facility with one of everything, every kind of caller, and every route that the server has. */
export async function buildWorld() {
  const routes = [];
  const server = await serverForFile({
    prepare: api =>
      void api.addHook(
        'onRoute',
        route =>
          void (
            route.method === 'HEAD' || routes.push({...route, name: `${route.method} ${route.url}`})
          ),
      ),
  });

  const admin = await server.newAdmin();
  const callers = {
    admin,
    owner: await newColleague(admin),
    otherTrainer: await newColleague(admin),
    instructor: await newColleague(admin, 'instructor'),
    student: await server.signUp(),
    otherFacility: await server.newAdmin(),
    noToken: null,
  };
  const {newRecords, ids} = await addRecords(callers.owner);
  const lecture = {
    title: 'Reading a squat',
    date: '2027-01-07',
    linkText: 'Watch',
    url: 'https://lectures.example/squat',
  };
  ids.lectures = await admin.add('/lectures', lecture);
  const exercise = {
    name: 'Sled push',
    category: 'strength',
    targetRegion: 'knee',
    instructions: 'Push the sled.',
  };
  ids.exercises = await admin.add('/exercises', exercise);
  ids.invites = (await admin.post('/invites', {role: 'trainer'})).code;
  const lesson = await callers.instructor.post('/classes');
  await callers.student.post(`/classes/${lesson.code}/join`);
  Object.assign(ids, {classes: lesson.id, classCode: lesson.code});
  ids.media = ids['media-items'];
  ids.trainers = callers.owner.id;

  const upload = new FormData();
  upload.set('id', ids.media);
  upload.set(
    'file',
    new Blob([
      await sharp({create: {width: 30, height: 40, channels: 3, background: 'teal'}})
        .jpeg()
        .toBuffer(),
    ]),
    'photo.jpg',
  );

  /** Sends any body: a form, raw text, or a value as JSON. */
  async function send(caller, method, path, body?, headers = {}) {
    const isForm = body instanceof FormData;
    const response = await fetch(server.url + path, {
      method,
      body: isForm || typeof body === 'string' ? body : JSON.stringify(body),
      headers: {
        ...(body !== undefined && !isForm && {'content-type': 'application/json'}),
        ...(caller && {authorization: `Bearer ${caller.tokens().accessToken}`}),
        ...headers,
      },
    });
    return {status: response.status, text: await response.text()};
  }
  await send(callers.owner, 'POST', '/media', upload);

  // Reads come first: a removed file, unlike a row, is not put back.
  routes.sort((a, b) => Number(b.method === 'GET') - Number(a.method === 'GET'));
  return {
    routes,
    callers,
    ids,
    newRecords,
    lecture,
    exercise,
    upload,
    send,
    undoChanges: await snapshotTables(server),
  };
}

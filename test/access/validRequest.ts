import {randomUUID} from 'node:crypto';
import {PASSWORD} from '../support/apiClient';

const CSV = 'Name,Birth date\nAna Costa,1985-03-02\n';

/** A request that the route would accept, aimed at the world's records. */
export function validRequest(
  {ids, callers, newRecords, lecture, exercise, upload},
  {name, method, url},
) {
  const clientId = ids.clients;
  const [, resource, , part] = url.split('/');
  const trainerId = callers.otherTrainer.id;
  const {email} = callers.student;
  const {refreshToken} = callers.student.tokens();

  const [id = ids[resource], key, value] =
    {
      measurements: [ids.assessments, 'shoulder.flexion.L', {value: 120, unit: 'deg'}],
      'special-tests': [
        ids.special,
        'shoulder.neer.L',
        {region: 'shoulder', testName: 'shoulder.neer', side: 'L', result: 'pos'},
      ],
      landmarks: [ids.posture, ids['media-items'], {points: []}],
      reviews: [
        ids.assessments,
        'rom.limited.shoulder.flexion:L',
        {severitySeen: 'moderate', dismissed: true},
      ],
    }[part] ?? [];

  const particular = {
    'POST /auth/accounts': {
      body: {displayName: 'New', email: 'new@example.com', password: PASSWORD},
    },
    'POST /auth/session': {body: {email, password: PASSWORD}},
    'POST /auth/refresh': {body: {refreshToken}},
    'POST /auth/sign-out': {body: {refreshToken}},
    'POST /auth/reset-code': {body: {email}},
    'POST /auth/reset': {body: {email, code: 'ABCDEFGH', password: PASSWORD}},
    'PATCH /me': {body: {displayName: 'Renamed'}},
    'POST /me/password': {body: {password: PASSWORD, newPassword: 'another password'}},
    'POST /me/deletion': {body: {password: PASSWORD}},
    'POST /facilities': {body: {name: 'New', timeZone: 'Asia/Seoul', currency: 'KRW'}},
    'PATCH /facility': {body: {name: 'Renamed'}},
    'POST /invites': {body: {role: 'trainer'}},
    'POST /invites/redeem': {body: {code: ids.invites}},
    'POST /trainers/:id/hand-over': {body: {trainerId}},
    'GET /clients/revisions': {query: {pinned: clientId}},
    'GET /clients/bundles': {query: {ids: clientId}},
    'POST /clients': {body: {name: 'New', birthDate: '1990-05-14', consent: true}},
    'PATCH /clients/:id': {body: {name: 'Renamed'}},
    'POST /clients/:id/restore': {body: {deletionId: randomUUID()}},
    'POST /clients/:id/reassign': {body: {trainerId}},
    'POST /clients/import/preview': {body: CSV},
    'POST /clients/import': {body: CSV, query: {consent: 'true'}},
    'POST /media': {body: upload},
    'GET /stats': {query: {from: '2027-01-01', to: '2027-01-31'}},
    'PATCH /classes/:id': {body: {subjects: ['Subject A']}},
    'POST /classes/:code/submissions': {body: {key: 'knee.flexion.R', value: 120}},
    'POST /exercises': {body: exercise},
    'PATCH /exercises/:id': {body: {archived: true}},
    'POST /lectures': {body: lecture},
    'PATCH /lectures/:id': {body: {title: 'Renamed'}},
  }[name];

  const isCollection = url === `/${resource}` && resource in newRecords;
  return {
    params: {id, key, code: resource === 'classes' ? ids.classCode : ids.invites},
    query: isCollection && method === 'GET' ? {clientId} : {},
    body: {POST: isCollection ? {clientId, ...newRecords[resource]} : {}, PATCH: {}, PUT: value}[
      method
    ],
    ...particular,
  };
}

export function pathOf({url}, {params, query}) {
  const path = url.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(String(params[name]).toWellFormed()),
  );
  return `${path}?${new URLSearchParams(query)}`;
}

import type {TestUser} from './apiClient';

type Sheet = string | Uint8Array;

async function postSheet(user: TestUser, path: string, file: Sheet, choices: object) {
  const response = await fetch(`${user.baseUrl}${path}?${new URLSearchParams({...choices})}`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${user.tokens().accessToken}`,
      'content-type': 'application/octet-stream',
    },
    body: Buffer.from(file),
  });
  return {status: response.status, body: JSON.parse(await response.text())};
}

export const previewSheet = (user: TestUser, file: Sheet, choices = {}) =>
  postSheet(user, '/clients/import/preview', file, choices);

export const importSheet = (user: TestUser, file: Sheet, choices = {}) =>
  postSheet(user, '/clients/import', file, {consent: true, ...choices});

import {randomUUID} from 'node:crypto';

export const PASSWORD = 'correct horse battery';

/** Calls a running API. `call` answers with any status; the verbs return the body and throw on a refusal. */
export function apiClient(baseUrl: string, token: () => string | undefined = () => undefined) {
  async function call(method: string, path: string, body?: unknown, headers = {}) {
    const response = await fetch(baseUrl + path, {
      method,
      body: body === undefined ? undefined : JSON.stringify(body),
      headers: {
        // As a TLS proxy would say, which the production server insists on.
        'x-forwarded-proto': 'https',
        ...(body !== undefined && {'content-type': 'application/json'}),
        ...(token() && {authorization: `Bearer ${token()}`}),
        ...headers,
      },
    });
    const text = await response.text();
    const isJson = text && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(text) : text,
    };
  }
  const verb = (method: string) => async (path: string, body?: unknown, headers?: object) => {
    const answer = await call(method, path, body, headers);
    if (answer.status >= 400)
      throw new Error(`${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
    return answer.body;
  };
  return {
    call,
    get: verb('GET'),
    post: verb('POST'),
    put: verb('PUT'),
    patch: verb('PATCH'),
    delete: verb('DELETE'),
  };
}

/** A signed-in user, with short cuts for seeding through the API. */
export async function signIn(baseUrl: string, email: string, password = PASSWORD) {
  const newTokens = () => apiClient(baseUrl).post('/auth/session', {email, password});
  let tokens = await newTokens();
  const api = apiClient(baseUrl, () => tokens.accessToken);
  const add = async (path: string, fields: object): Promise<string> =>
    (await api.post(path, fields)).id;
  return {
    ...api,
    baseUrl,
    email,
    password,
    id: (await api.get('/me')).profile.id as string,
    tokens: () => tokens,
    /** A sign-in of its own, as for another device. */
    newTokens,
    /** Needed after a test moves the clock past the access token's 15 minutes. */
    renew: async () => void (tokens = await newTokens()),
    add,
    addClient: (fields = {}) =>
      add('/clients', {
        name: 'Min-jun Park',
        birthDate: '1992-04-18',
        sex: 'M',
        consent: true,
        ...fields,
      }),
    bundle: (clientId: string) => api.get(`/clients/${clientId}/bundle`),
  };
}

export type TestUser = Awaited<ReturnType<typeof signIn>>;

/** A new account with no facility: a student. */
export async function signUp(baseUrl: string, displayName = 'Sam Becker') {
  const email = `${randomUUID()}@example.com`;
  await apiClient(baseUrl).post('/auth/accounts', {displayName, email, password: PASSWORD});
  return signIn(baseUrl, email);
}

/** The admin of a new, empty facility. */
export async function newAdmin(baseUrl: string, facility = {}, displayName = 'Dana Whitfield') {
  const admin = await signUp(baseUrl, displayName);
  return {
    ...admin,
    facility: await admin.post('/facilities', {
      name: 'Hillside Rehab',
      timeZone: 'UTC',
      currency: 'USD',
      ...facility,
    }),
  };
}

export async function newColleague(
  admin: TestUser,
  role = 'trainer',
  displayName = 'Marcus Oyelaran',
) {
  const colleague = await signUp(admin.baseUrl, displayName);
  await colleague.post('/invites/redeem', {code: (await admin.post('/invites', {role})).code});
  return colleague;
}

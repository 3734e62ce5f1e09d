import {createGate} from '@plumbline/app/src/session/gate';
import {openSession} from '@plumbline/app/src/session/session';
import {expect, test, vi} from 'vitest';
import {memorySecureStore} from '../../dev/fakes/memorySecureStore';
import {nodeTransport} from '../support/enginePhone';
import {serverForFile} from '../support/serverForFile';

// A real session needs React Native.
vi.mock('@plumbline/app/src/session/session', () => ({
  openSession: vi.fn(async () => ({engine: {subscribe: () => undefined, me: () => ({})}})),
}));

const server = await serverForFile();

test('a slow sign-in that is answered after another opens no second session', async () => {
  const [first, late] = await Promise.all([server.signUp(), server.signUp()]);
  const secureStore = memorySecureStore();
  const gate = createGate({secureStore, transport: nodeTransport}, server.url, {dispatch: vi.fn()});
  await Promise.all([gate.enter(first.tokens()), gate.enter(late.tokens())]);

  expect(openSession).toHaveBeenCalledOnce();
  expect(JSON.parse(await secureStore.read()).userId).toBe(first.id);
});

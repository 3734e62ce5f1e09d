import {removalDueAt, tokenPairSchema, type RefusalCode, type TokenPair} from '@plumbline/core';
import {z} from 'zod';
import {revokeSignIn} from '../api/auth/authApi';
import {createHttp, type Http} from '../api/http';
import {fetchMe} from '../api/sync/syncApi';
import {createTurns} from '../lib/inTurn';
import type {Device} from '../native/device';
import {profileChanged, signedIn, signedOut, startFailed} from '../store/sessionSlice';
import type {AppStore} from '../store/store';
import {openSession, type Session} from './session';

/** What the secure store holds. Both tokens share one item, so they are replaced together. */
export const storedSignInSchema = tokenPairSchema.extend({userId: z.string()});
type StoredSignIn = z.infer<typeof storedSignInSchema>;

/** Lets users in and out, one at a time. */
export interface Gate {
  /** For calls made before anyone is signed in. */
  anonymous: Http;
  session: () => Session | null;
  resume: () => Promise<void>;
  enter: (tokens: TokenPair) => Promise<void>;
  /** Removes everything of the user's from this phone, unsent work included. */
  signOut: () => Promise<void>;
}

export function createGate(device: Device, apiUrl: string, {dispatch}: AppStore): Gate {
  const connection = {baseUrl: apiUrl, transport: device.transport};
  const anonymous = createHttp(connection);
  const inTurn = createTurns();
  let session: Session | null = null;
  let signIn: StoredSignIn | null = null;

  async function remember(next: StoredSignIn): Promise<void> {
    await device.secureStore.write(JSON.stringify(next));
    signIn = next;
  }

  async function leave(unsentWork: 'keep' | 'wipe', reason: RefusalCode | null): Promise<void> {
    const closing = session;
    [session, signIn] = [null, null];
    dispatch(signedOut(reason));
    await Promise.all([closing?.close(unsentWork), device.secureStore.clear()]);
  }

  function isAccountRemoved(): boolean {
    const requestedAt = session?.engine.me().profile.deletionRequestedAt;
    return requestedAt ? Date.parse(removalDueAt(requestedAt)) <= Date.now() : false;
  }

  async function open({userId, ...initial}: StoredSignIn): Promise<void> {
    const opened = await openSession(device, connection, userId, {
      initial,
      store: tokens => remember({userId, ...tokens}),
      onRefused: reason => void inTurn(() => leave(isAccountRemoved() ? 'wipe' : 'keep', reason)),
    });
    opened.engine.subscribe(({type}) => {
      if (type === 'me') dispatch(profileChanged(opened.engine.me()));
    });
    session = opened;
    dispatch(signedIn(opened.engine.me()));
  }

  return {
    anonymous,
    session: () => session,

    resume: () =>
      inTurn(async () => {
        if (session) return;
        try {
          const stored = await device.secureStore.read();
          signIn = stored ? storedSignInSchema.parse(JSON.parse(stored)) : null;
          if (signIn) await open(signIn);
          else dispatch(signedOut(null));
        } catch {
          // A locked keystore or a failing disk passes, and is no reason to wipe anything.
          dispatch(startFailed());
        }
      }),

    enter: tokens =>
      inTurn(async () => {
        // The answer to a slow form that the user left, and has since got in another way.
        if (session) return;
        const {profile} = await fetchMe(anonymous, {authorization: `Bearer ${tokens.accessToken}`});
        const entering = {userId: profile.id, ...tokens};
        await remember(entering);
        await open(entering);
      }),

    signOut: () =>
      inTurn(async () => {
        // Offline, the token is only forgotten; the server lets it expire.
        if (signIn) revokeSignIn(anonymous, signIn.refreshToken).catch(() => undefined);
        await leave('wipe', null);
      }),
  };
}

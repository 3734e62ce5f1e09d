import type {RefusalCode, TokenPair} from '@plumbline/core';
import {refreshTokens} from './auth/authApi';
import {ApiFailure} from './failure';
import {createHttp, type Connection, type Http} from './http';

export interface TokenKeeper {
  initial: TokenPair;
  store: (tokens: TokenPair) => Promise<void>;
  /** The server has explicitly ended this sign-in. */
  onRefused: (code: RefusalCode) => void;
}

export interface UserHttp extends Http {
  baseUrl: string;
  /** Aborted at sign-out. */
  signal: AbortSignal;
  /** Gives transfers made outside axios the same refresh. `send` rejects with an `ApiFailure`. */
  withToken: <T>(send: (authorization: string) => Promise<T>) => Promise<T>;
  close: () => void;
}

const isUnauthorised = (error: unknown): error is ApiFailure =>
  error instanceof ApiFailure && error.status === 401;

/** One user's requests. A refused token is refreshed once, by one refresh that all callers share. */
export function createUserHttp(connection: Connection, keeper: TokenKeeper): UserHttp {
  const lifetime = new AbortController();
  const anonymous = createHttp(connection, lifetime.signal);
  let tokens = keeper.initial;
  let refreshing: Promise<void> | null = null;

  async function refresh(): Promise<void> {
    try {
      const next = await refreshTokens(anonymous, tokens.refreshToken);
      // Stored before use: using the new pair retires the old one.
      await keeper.store(next);
      tokens = next;
    } catch (error) {
      if (isUnauthorised(error) && error.refusal) keeper.onRefused(error.refusal.error);
      throw error;
    } finally {
      refreshing = null;
    }
  }

  async function withToken<T>(send: (authorization: string) => Promise<T>): Promise<T> {
    const used = tokens;
    try {
      return await send(`Bearer ${used.accessToken}`);
    } catch (error) {
      if (!isUnauthorised(error)) throw error;
      if (tokens === used) await (refreshing ??= refresh());
      return send(`Bearer ${tokens.accessToken}`);
    }
  }

  return {
    baseUrl: connection.baseUrl,
    signal: lifetime.signal,
    withToken,
    request: (call, answer) =>
      withToken(authorization =>
        anonymous.request({...call, headers: {...call.headers, authorization}}, answer),
      ),
    close: () => lifetime.abort(),
  };
}

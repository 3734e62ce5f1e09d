import {
  tokenPairSchema,
  type TokenPair,
  type resetSchema,
  type signInSchema,
  type signUpSchema,
} from '@plumbline/core';
import {z} from 'zod';
import type {Http} from '../http';

function postForTokens(http: Http, path: string, body: object): Promise<TokenPair> {
  return http.request({method: 'POST', path, body}, tokenPairSchema);
}

export function signIn(http: Http, credentials: z.infer<typeof signInSchema>): Promise<TokenPair> {
  return postForTokens(http, '/auth/session', credentials);
}

export function signUp(http: Http, account: z.infer<typeof signUpSchema>): Promise<TokenPair> {
  return postForTokens(http, '/auth/accounts', account);
}

export function refreshTokens(http: Http, refreshToken: string): Promise<TokenPair> {
  return postForTokens(http, '/auth/refresh', {refreshToken});
}

export function resetPassword(http: Http, reset: z.infer<typeof resetSchema>): Promise<TokenPair> {
  return postForTokens(http, '/auth/reset', reset);
}

export function mailResetCode(http: Http, email: string, language: string): Promise<void> {
  return http.request(
    {
      method: 'POST',
      path: '/auth/reset-code',
      body: {email},
      headers: {'accept-language': language},
    },
    z.void(),
  );
}

export function revokeSignIn(http: Http, refreshToken: string): Promise<void> {
  return http.request({method: 'POST', path: '/auth/sign-out', body: {refreshToken}}, z.void());
}

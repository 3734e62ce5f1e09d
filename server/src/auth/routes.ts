import {
  refreshSchema,
  resetRequestSchema,
  resetSchema,
  signInSchema,
  signUpSchema,
  tokenPairSchema,
} from '@plumbline/core';
import {resetMail} from '../mail/resetMail';
import type {Api, Services} from '../services';
import {RESET_CODE_MINUTES, issueResetCode, resetPassword, signIn, signUp} from './accounts';
import {attemptLimit} from './attemptLimit';
import {endSession, refreshSession} from './sessions';

const config = {access: 'public'} as const;

export function authRoutes(api: Api, services: Services): void {
  const {db, mailer} = services;
  const fromAddress = attemptLimit(db, 'address', 500);
  // The tight limit includes the address, so that a stranger cannot cheaply lock someone out.
  const signInsFromAddress = attemptLimit(db, 'sign-in-from', 10);
  const signIns = attemptLimit(db, 'sign-in', 100);
  const resetMails = attemptLimit(db, 'reset-mail', 5);
  const resetGuesses = attemptLimit(db, 'reset-code', 10);

  api.post(
    '/auth/accounts',
    {config, schema: {summary: 'Sign up', body: signUpSchema, response: {201: tokenPairSchema}}},
    async ({body, ip}, reply) =>
      reply.code(201).send(await fromAddress.countFailures(ip, () => signUp(services, body))),
  );

  api.post(
    '/auth/session',
    {config, schema: {summary: 'Sign in', body: signInSchema, response: {200: tokenPairSchema}}},
    ({body, ip}) =>
      fromAddress.countFailures(ip, () =>
        signInsFromAddress.countFailures(`${ip} ${body.email}`, () =>
          signIns.countFailures(body.email, () => signIn(services, body)),
        ),
      ),
  );

  api.post(
    '/auth/refresh',
    {
      config,
      schema: {summary: 'Rotate the tokens', body: refreshSchema, response: {200: tokenPairSchema}},
    },
    ({body}) => refreshSession(services, body.refreshToken),
  );

  api.post(
    '/auth/sign-out',
    {config, schema: {summary: 'Sign out', body: refreshSchema}},
    async ({body}, reply) => {
      await endSession(services, body.refreshToken);
      return reply.code(204).send();
    },
  );

  api.post(
    '/auth/reset-code',
    {config, schema: {summary: 'Mail a password reset code', body: resetRequestSchema}},
    async ({body: {email}, ip, headers, log}, reply) => {
      await fromAddress.count(ip);
      await resetMails.count(email);
      const code = await issueResetCode(services, email);
      // Not awaited: the time taken would tell which emails have an account.
      if (code) {
        mailer
          .send(resetMail(email, code, RESET_CODE_MINUTES, headers['accept-language']))
          .catch((err: unknown) => log.error({err}, 'reset mail failed'));
      }
      return reply.code(204).send();
    },
  );

  api.post(
    '/auth/reset',
    {
      config,
      schema: {
        summary: 'Set a password with a mailed code',
        body: resetSchema,
        response: {200: tokenPairSchema},
      },
    },
    ({body, ip}) =>
      fromAddress.countFailures(ip, () =>
        resetGuesses.countFailures(body.email, () => resetPassword(services, body)),
      ),
  );
}

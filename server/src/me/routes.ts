import {meSchema, passwordChangeSchema, profilePatchSchema} from '@plumbline/core';
import {callerOf} from '../auth/guard';
import type {Api, Services} from '../services';
import {readMe, rename} from './me';
import {changePassword} from './password';

const config = {access: 'signedIn'} as const;

export function meRoutes(api: Api, services: Services): void {
  const {db} = services;

  api.get(
    '/me',
    {
      config,
      schema: {summary: 'The caller, their facility and its exercises', response: {200: meSchema}},
    },
    request => readMe(db, callerOf(request)),
  );

  api.patch(
    '/me',
    {config, schema: {summary: "Change the caller's name", body: profilePatchSchema}},
    async (request, reply) => {
      await rename(db, callerOf(request), request.body.displayName);
      return reply.code(204).send();
    },
  );

  api.post(
    '/me/password',
    {
      config,
      schema: {summary: 'Change the password and end other sign-ins', body: passwordChangeSchema},
    },
    async (request, reply) => {
      await changePassword(services, callerOf(request), request.body);
      return reply.code(204).send();
    },
  );
}

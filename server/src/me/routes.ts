import {meSchema} from '@plumbline/core';
import {callerOf} from '../auth/guard';
import type {Api, Services} from '../services';
import {readMe} from './me';

export function meRoutes(api: Api, {db}: Services): void {
  api.get(
    '/me',
    {
      config: {access: 'signedIn'},
      schema: {summary: 'The caller, their facility and its exercises', response: {200: meSchema}},
    },
    request => readMe(db, callerOf(request)),
  );
}

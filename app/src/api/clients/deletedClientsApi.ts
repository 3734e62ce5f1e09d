import {deletedClientSchema, type DeletedClient} from '@plumbline/core';
import {z} from 'zod';
import type {Http} from '../http';

export function fetchColleaguesDeleted(http: Http): Promise<DeletedClient[]> {
  return http.request({path: '/clients/deleted'}, z.array(deletedClientSchema));
}

import {
  idSchema,
  meSchema,
  revisionIndexSchema,
  servedBundleSchema,
  type Me,
  type RestCall,
  type RevisionIndex,
  type ServedBundle,
} from '@plumbline/core';
import {z} from 'zod';
import type {Call, Http} from '../http';

const indexAnswer = revisionIndexSchema.optional();
const bundlesAnswer = z.array(servedBundleSchema);
const acknowledgement = z.object({id: idSchema});

export function fetchMe(http: Http, headers?: Call['headers']): Promise<Me> {
  return http.request({path: '/me', headers}, meSchema);
}

/** Undefined when nothing has changed since `digest`. */
export function fetchIndex(
  http: Http,
  digest: string | undefined,
  pinned: string[],
): Promise<RevisionIndex | undefined> {
  return http.request(
    {path: '/clients/revisions', query: {digest, pinned: pinned.join() || undefined}},
    indexAnswer,
  );
}

export function fetchBundles(http: Http, clientIds: string[]): Promise<ServedBundle[]> {
  return http.request({path: '/clients/bundles', query: {ids: clientIds.join()}}, bundlesAnswer);
}

export async function sendWrite(
  http: Http,
  call: RestCall,
  headers: Call['headers'],
): Promise<void> {
  await http.request({...call, headers}, acknowledgement);
}

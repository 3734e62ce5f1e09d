import {
  pendingDeletionSchema,
  type DeletionRequest,
  type FacilityPatch,
  type PasswordChange,
} from '@plumbline/core';
import {z} from 'zod';
import type {Http} from '../http';

/** A new time zone has the server go through every client before it answers. */
const ZONE_CHANGE_TIMEOUT_MS = 60_000;

export function changeProfile(http: Http, body: {displayName: string}): Promise<void> {
  return http.request({method: 'PATCH', path: '/me', body}, z.void());
}

export function changePassword(http: Http, body: PasswordChange): Promise<void> {
  return http.request({method: 'POST', path: '/me/password', body}, z.void());
}

export function changeFacility(http: Http, body: FacilityPatch): Promise<void> {
  return http.request(
    {method: 'PATCH', path: '/facility', body, timeoutMs: ZONE_CHANGE_TIMEOUT_MS},
    z.void(),
  );
}

export function requestDeletion(http: Http, body: DeletionRequest): Promise<unknown> {
  return http.request({method: 'POST', path: '/me/deletion', body}, pendingDeletionSchema);
}

export function cancelDeletion(http: Http): Promise<void> {
  return http.request({method: 'DELETE', path: '/me/deletion'}, z.void());
}

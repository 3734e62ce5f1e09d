import {facilitySchema, type Facility, type newFacilitySchema} from '@plumbline/core';
import {z} from 'zod';
import type {Http} from '../http';

export function createFacility(
  http: Http,
  body: z.infer<typeof newFacilitySchema>,
): Promise<Facility> {
  return http.request({method: 'POST', path: '/facilities', body}, facilitySchema);
}

export function redeemInvite(http: Http, code: string): Promise<void> {
  return http.request({method: 'POST', path: '/invites/redeem', body: {code}}, z.void());
}

import {inviteSchema, type Invite} from '@plumbline/core';
import {z} from 'zod';
import type {Http} from '../http';

const invitesAnswer = z.array(inviteSchema);

export function fetchInvites(http: Http): Promise<Invite[]> {
  return http.request({path: '/invites'}, invitesAnswer);
}

export function createInvite(http: Http, role: Invite['role']): Promise<Invite> {
  return http.request({method: 'POST', path: '/invites', body: {role}}, inviteSchema);
}

export function revokeInvite(http: Http, code: string): Promise<void> {
  return http.request({method: 'DELETE', path: `/invites/${code}`}, z.void());
}

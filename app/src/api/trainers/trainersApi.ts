import {staffMemberSchema, type StaffMember} from '@plumbline/core';
import {z} from 'zod';
import type {Http} from '../http';

const staffAnswer = z.array(staffMemberSchema);

export type StaffCommand =
  | {action: 'deactivate'; handOverTo: string | null}
  | {action: 'hand-over'; trainerId: string}
  | {action: 'reactivate' | 'make-admin'};

export function fetchStaff(http: Http): Promise<StaffMember[]> {
  return http.request({path: '/trainers'}, staffAnswer);
}

export function sendStaffCommand(
  http: Http,
  trainerId: string,
  {action, ...body}: StaffCommand,
): Promise<void> {
  return http.request({method: 'POST', path: `/trainers/${trainerId}/${action}`, body}, z.void());
}

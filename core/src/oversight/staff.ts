import {z} from 'zod';
import {idSchema, instantSchema, profileSchema, type UserProfile} from '../records';

export const staffMemberSchema = profileSchema
  .pick({
    id: true,
    displayName: true,
    email: true,
    role: true,
    active: true,
    deletionRequestedAt: true,
  })
  .extend({
    /** Lapsed clients count; deleted ones do not. */
    clientCount: z.int(),
    assessmentsThisMonth: z.int(),
    lastActiveAt: instantSchema.nullable(),
  });
export type StaffMember = z.infer<typeof staffMemberSchema>;

export const deactivationSchema = z.strictObject({handOverTo: idSchema.nullish()});

/** Only someone who is staying may be given clients, or the admin role. */
export function isStayingOn({
  active,
  deletionRequestedAt,
}: Pick<UserProfile, 'active' | 'deletionRequestedAt'>): boolean {
  return active && deletionRequestedAt === null;
}

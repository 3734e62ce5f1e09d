import {dayIn, monthAround, type StaffMember} from '@plumbline/core';
import {and, between, desc, eq, isNotNull, isNull, notInArray} from 'drizzle-orm';
import type {StaffCaller} from '../auth/guard';
import {accounts, profiles} from '../auth/tables';
import {assessments, clients} from '../records/tables';
import type {Services} from '../services';

export function listStaff({db, clock}: Services, {facility}: StaffCaller): Promise<StaffMember[]> {
  const month = monthAround(dayIn(clock.now(), facility.timeZone));
  const deletedClients = db
    .select({id: clients.id})
    .from(clients)
    .where(and(eq(clients.facilityId, facility.id), isNotNull(clients.deletedAt)));
  const {id, displayName, role, active, deletionRequestedAt, lastActiveAt} = profiles;
  return db
    .select({
      ...{id, displayName, role, active, deletionRequestedAt, lastActiveAt},
      email: accounts.email,
      clientCount: db.$count(clients, and(eq(clients.trainerId, id), isNull(clients.deletedAt))),
      assessmentsThisMonth: db.$count(
        assessments,
        and(
          eq(assessments.trainerId, id),
          between(assessments.date, month.from, month.to),
          notInArray(assessments.clientId, deletedClients),
        ),
      ),
    })
    .from(profiles)
    .innerJoin(accounts, eq(accounts.id, profiles.authId))
    .where(eq(profiles.facilityId, facility.id))
    .orderBy(desc(active), displayName, id);
}

import {Refusal, belongsTo} from '@plumbline/core';
import {and, eq, isNull, type SQL} from 'drizzle-orm';
import type {StaffCaller} from '../auth/guard';
import {clients} from '../records/tables';

/** The undeleted clients whom the caller may read. An admin may narrow them to one trainer's. */
export function visibleClients(caller: StaffCaller, askedTrainerId?: string): SQL | undefined {
  const trainerId = belongsTo(caller, 'admin') ? askedTrainerId : caller.id;
  if (askedTrainerId && askedTrainerId !== trainerId) throw new Refusal('not_allowed');
  return and(
    eq(clients.facilityId, caller.facilityId),
    isNull(clients.deletedAt),
    trainerId ? eq(clients.trainerId, trainerId) : undefined,
  );
}

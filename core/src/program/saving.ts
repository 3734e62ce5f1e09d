import {orderBy} from 'es-toolkit';
import {dayIn, type Day} from '../calendar';
import type {Chart, Program} from '../records';
import type {Change} from '../sync/change';

/** The client's current program, then the earlier ones. */
export function programsNewestFirst({programs}: Pick<Chart, 'programs'>): Program[] {
  return orderBy(programs, ['createdAt', 'id'], ['desc', 'desc']);
}

/** Saving again on the same day corrects that day's program. On a later day it keeps the old one. */
export function programSaveChange(
  latest: Program | undefined,
  fields: Pick<Program, 'items' | 'declined'>,
  {newId, today, timeZone}: {newId: string; today: Day; timeZone: string},
): Change {
  if (latest?.items === fields.items)
    return {op: 'patch', resource: 'programs', id: latest.id, fields: {declined: fields.declined}};
  return latest && dayIn(latest.createdAt, timeZone) >= today
    ? {op: 'patch', resource: 'programs', id: latest.id, fields}
    : {op: 'create', resource: 'programs', id: newId, fields};
}

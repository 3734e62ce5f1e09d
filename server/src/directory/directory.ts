import {
  dayIn,
  idSchema,
  searchTerms,
  textSchema,
  type DirectoryEntry,
  type DirectoryFilter,
  type DirectoryPage,
} from '@plumbline/core';
import {and, like, lte, not, sql} from 'drizzle-orm';
import {z} from 'zod';
import type {StaffCaller} from '../auth/guard';
import {clients} from '../records/tables';
import type {Services} from '../services';
import {visibleClients} from './visibleClients';

const ID_LENGTH = 36;

/** A place in the list. It holds the name too, so it outlives a rename or a purge of that client. */
export const cursorSchema = z
  .string()
  .transform(cursor => Buffer.from(cursor, 'base64url').toString())
  .transform(text => ({id: text.slice(0, ID_LENGTH), sortName: text.slice(ID_LENGTH)}))
  .pipe(z.object({id: idSchema, sortName: textSchema(200)}));
type Place = z.infer<typeof cursorSchema>;

const cursorAt = ({id, sortName}: Place): string =>
  Buffer.from(id + sortName).toString('base64url');

const containing = (term: string): string => `%${term.replace(/[\\%_]/g, '\\$&')}%`;

export async function readDirectoryPage(
  {db, clock}: Services,
  caller: StaffCaller,
  {
    search = '',
    status,
    trainerId,
    cursor,
    limit,
  }: DirectoryFilter & {cursor?: Place; limit: number},
): Promise<DirectoryPage> {
  const today = dayIn(clock.now(), caller.facility.timeZone);
  const hasLapsed = lte(clients.lapsesOn, today);
  const {id, sortName, name, birthDate, sex, firstRegisteredAt} = clients;
  const rows = await db
    .select({
      ...{id, sortName, name, birthDate, sex, firstRegisteredAt},
      trainerId: clients.trainerId,
      status: sql<DirectoryEntry['status']>`case when ${hasLapsed} then 'lapsed' else 'active' end`,
    })
    .from(clients)
    .where(
      and(
        visibleClients(caller, trainerId),
        status && (status === 'lapsed' ? hasLapsed : not(hasLapsed)),
        cursor && sql`(${sortName}, ${id}) > (${cursor.sortName}, ${cursor.id})`,
        ...searchTerms(search).map(term => like(clients.searchText, containing(term))),
      ),
    )
    .orderBy(sortName, id)
    .limit(limit + 1);
  const last = rows[limit - 1];
  return {clients: rows.slice(0, limit), next: last && rows.length > limit ? cursorAt(last) : null};
}

import {Refusal, belongsTo, type Audience, type UserProfile} from '@plumbline/core';
import {eq, getTableColumns, sql} from 'drizzle-orm';
import {omit} from 'es-toolkit';
import type {FastifyRequest} from 'fastify';
import {facilities} from '../facilities/tables';
import type {Api, Services} from '../services';
import {sessionIdOf} from './sessions';
import {accounts, profiles, sessions} from './tables';

type FacilityRow = typeof facilities.$inferSelect;

export interface Caller extends UserProfile {
  sessionId: string;
  facility: FacilityRow | null;
}

export interface StaffCaller extends Caller {
  facilityId: string;
  facility: FacilityRow;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Audience | 'public';
  }
  interface FastifyRequest {
    caller: Caller | null;
  }
}

export function callerOf({caller}: FastifyRequest): Caller {
  if (!caller) throw new Refusal('unauthenticated');
  return caller;
}

export function staffOf(request: FastifyRequest): StaffCaller {
  const caller = callerOf(request);
  if (!caller.facility) throw new Refusal('not_allowed');
  return {...caller, facility: caller.facility, facilityId: caller.facility.id};
}

/** Admits a request only to a route that names its audience. Role and standing are read afresh each time. */
export function guardRoutes(api: Api, services: Services): void {
  const findCaller = services.db
    .select({
      ...omit(getTableColumns(profiles), ['lastActiveAt']),
      email: accounts.email,
      sessionId: sessions.id,
      facility: facilities,
    })
    .from(sessions)
    .innerJoin(profiles, eq(profiles.id, sessions.profileId))
    .innerJoin(accounts, eq(accounts.id, profiles.authId))
    .leftJoin(facilities, eq(facilities.id, profiles.facilityId))
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare('find_caller');

  api.decorateRequest('caller', null);
  // Before the body is read, so that nobody unknown can make the server parse one.
  api.addHook('preParsing', async request => {
    const {access} = request.routeOptions.config;
    if (access === 'public' || request.is404) return;
    if (!access) throw new Refusal('not_allowed');

    const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
    const [caller] = await findCaller.execute({sessionId: await sessionIdOf(services, token)});
    if (!caller) throw new Refusal('unauthenticated');
    // A 401, because a 403 would make the phone drop the trainer's queued work.
    if (!caller.active) throw new Refusal('deactivated');
    if (!belongsTo(caller, access)) throw new Refusal('not_allowed');
    request.caller = caller;
  });
}

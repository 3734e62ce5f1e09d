import {
  DAY_MS,
  MAX_BUNDLES_PER_REQUEST,
  MAX_PINNED_CLIENTS,
  Refusal,
  idSchema,
  mayReadClient,
  revisionIndexSchema,
  servedBundleSchema,
  toInstant,
} from '@plumbline/core';
import {and, between, eq, sql} from 'drizzle-orm';
import {partition} from 'es-toolkit';
import type {FastifyRequest} from 'fastify';
import {z} from 'zod';
import {callerOf, staffOf} from '../auth/guard';
import {digestOf} from '../auth/secrets';
import {sendJsonText} from '../http/sendJsonText';
import {meRevisionOf} from '../me/me';
import {readBundleRows} from '../records/readBundles';
import {bookings, clients} from '../records/tables';
import type {Api, Services} from '../services';

const idListSchema = (most: number): z.ZodType<string[], string> =>
  z
    .string()
    .transform(text => text.split(',').filter(Boolean))
    .pipe(z.array(idSchema).max(most));

export function syncRoutes(api: Api, {db, clock}: Services): void {
  const listRevisions = db
    .select({
      id: clients.id,
      revision: clients.revision,
      weight: clients.assessmentCount,
      facilityId: clients.facilityId,
      trainerId: clients.trainerId,
    })
    .from(clients)
    .where(
      sql`${clients.trainerId} = ${sql.placeholder('trainerId')} or ${clients.id} = any(${sql.placeholder('pinned')}::uuid[])`,
    )
    .orderBy(clients.id)
    .prepare('list_revisions');

  const listBooked = db
    .select({clientId: bookings.clientId})
    .from(bookings)
    .where(
      and(
        eq(bookings.trainerId, sql.placeholder('trainerId')),
        between(bookings.start, sql.placeholder('from'), sql.placeholder('to')),
      ),
    )
    .prepare('list_booked');

  /** Phones fetch in the order listed, so a first sync brings today's clients in its first batch. */
  async function bookedSoonFirst<T extends {id: string}>(
    trainerId: string,
    listed: T[],
  ): Promise<T[]> {
    const now = clock.now();
    const booked = await listBooked.execute({
      trainerId,
      from: toInstant(now - DAY_MS),
      to: toInstant(now + DAY_MS),
    });
    const bookedIds = new Set(booked.map(({clientId}) => clientId));
    return partition(listed, ({id}) => bookedIds.has(id)).flat();
  }

  async function servedBundles(request: FastifyRequest, clientIds: string[]): Promise<string[]> {
    const caller = staffOf(request);
    const rows = await readBundleRows(db, clientIds);
    // Read after the snapshot, so that no stamp inside a bundle is later than its time.
    const opening = `{"serverTime":${clock.now()},`;
    return rows.filter(row => mayReadClient(caller, row)).map(({json}) => opening + json.slice(1));
  }

  api.get(
    '/clients/revisions',
    {
      config: {access: 'signedIn'},
      schema: {
        summary: "The revision of each of the caller's clients; 204 when `digest` is still current",
        querystring: z.object({
          digest: z.string().optional(),
          pinned: idListSchema(MAX_PINNED_CLIENTS).optional(),
        }),
        response: {200: revisionIndexSchema, 204: z.null()},
      },
    },
    async (request, reply) => {
      const caller = callerOf(request);
      const rows = await listRevisions.execute({
        trainerId: caller.id,
        pinned: request.query.pinned ?? [],
      });
      const readable = rows
        .filter(row => mayReadClient(caller, row))
        .map(({id, revision, weight}) => ({id, revision, weight}));
      const me = meRevisionOf(caller);
      const digest = digestOf(me + readable.map(({revision}) => revision).join());
      if (digest === request.query.digest) return reply.code(204).send(null);
      const listed =
        readable.length > MAX_BUNDLES_PER_REQUEST
          ? await bookedSoonFirst(caller.id, readable)
          : readable;
      return sendJsonText(reply, JSON.stringify({digest, me, clients: listed}));
    },
  );

  api.get(
    '/clients/bundles',
    {
      config: {access: 'staff'},
      schema: {
        summary: 'Several bundles; those that the caller may not read are left out',
        querystring: z.object({ids: idListSchema(MAX_BUNDLES_PER_REQUEST)}),
        response: {200: z.array(servedBundleSchema)},
      },
    },
    async (request, reply) =>
      sendJsonText(reply, `[${(await servedBundles(request, request.query.ids)).join()}]`),
  );

  api.get(
    '/clients/:id/bundle',
    {
      config: {access: 'staff'},
      schema: {
        summary: 'A client with all their records',
        params: z.object({id: idSchema}),
        response: {200: servedBundleSchema},
      },
    },
    async (request, reply) => {
      const [bundle] = await servedBundles(request, [request.params.id]);
      if (!bundle) throw new Refusal('not_found');
      return sendJsonText(reply, bundle);
    },
  );
}

import {deactivationSchema, idSchema, reassignSchema, staffMemberSchema} from '@plumbline/core';
import {z} from 'zod';
import {staffOf} from '../auth/guard';
import type {Api, Services} from '../services';
import {listStaff} from './listStaff';
import {changeStaff, deactivate, handOver, makeAdmin, reactivate, type StaffChange} from './staff';

const config = {access: 'admin'} as const;
const params = z.object({id: idSchema});
const noBody = z.strictObject({}).nullish();

export function trainerRoutes(api: Api, services: Services): void {
  api.get(
    '/trainers',
    {
      config,
      schema: {
        summary: "The facility's staff, with their client counts and activity",
        response: {200: z.array(staffMemberSchema)},
      },
    },
    request => listStaff(services, staffOf(request)),
  );

  function command<Body>(
    name: string,
    summary: string,
    body: z.ZodType<Body>,
    apply: (change: StaffChange, body: Body) => Promise<void>,
  ): void {
    api.post(
      `/trainers/:id/${name}`,
      {config, schema: {summary, params, body}},
      async (request, reply) => {
        await changeStaff(services, staffOf(request), request.params.id, change =>
          apply(change, request.body as Body),
        );
        return reply.code(204).send();
      },
    );
  }

  command(
    'deactivate',
    "Cut a trainer's access, and hand their clients over if asked to",
    deactivationSchema.nullish(),
    (change, body) => deactivate(change, body?.handOverTo),
  );
  command('reactivate', 'Let a deactivated trainer in again', noBody, reactivate);
  command(
    'hand-over',
    "Move all a trainer's clients and future bookings to another",
    reassignSchema,
    (change, {trainerId}) => handOver(change, trainerId),
  );
  command('make-admin', 'Pass the admin role on', noBody, makeAdmin);
}

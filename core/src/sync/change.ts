import {z} from 'zod';
import {idSchema, keySchema, measuredValueSchema, type Chart} from '../records';
import {
  RESOURCES,
  VALUE_KINDS,
  type NewFields,
  type PatchFields,
  type Resource,
  type ValueInput,
  type ValueKind,
} from './resources';

export const restoreSchema = z.strictObject({deletionId: idSchema});
export const reassignSchema = z.strictObject({trainerId: idSchema});
export const analyseSchema = z.strictObject({
  measurements: z
    .array(measuredValueSchema.extend({key: keySchema}))
    .max(200)
    .default([]),
});

export type CreateChange = {
  [R in Resource]: {op: 'create'; resource: R; id: string; fields: NewFields<R>};
}[Resource];
export type PatchChange = {
  [R in Resource]: {op: 'patch'; resource: R; id: string; fields: PatchFields<R>};
}[Resource];
export interface DeleteChange {
  op: 'delete';
  resource: Resource;
  id: string;
}
/** A null value removes the key. */
export type PutChange = {
  [K in ValueKind]: {
    op: 'put';
    kind: K;
    assessmentId: string;
    key: string;
    value: ValueInput<K> | null;
  };
}[ValueKind];
export interface AnalyseChange {
  op: 'analyse';
  assessmentId: string;
  measurements: (ValueInput<'measurements'> & {key: string})[];
}

/** Everything that can be done to one client and the records under them. */
export type Change =
  | CreateChange
  | PatchChange
  | DeleteChange
  | PutChange
  | AnalyseChange
  | {op: 'restore'; deletionId: string}
  | {op: 'reassign'; trainerId: string};

/** The record whose field stamps and deletion mark govern a change. */
export function targetOf(clientId: string, change: Change): string {
  if ('assessmentId' in change) return change.assessmentId;
  return 'id' in change ? change.id : clientId;
}

/** The assessment that a change is to, or under. */
export function assessmentIdOf(chart: Chart | null, change: Change): string | null {
  if ('assessmentId' in change) return change.assessmentId;
  if (!('resource' in change)) return null;
  if (change.resource === 'assessments') return change.id;
  if (change.resource !== 'findings' && change.resource !== 'media') return null;
  if (change.op === 'create') return change.fields.assessmentId ?? null;
  return chart?.[change.resource].find(({id}) => id === change.id)?.assessmentId ?? null;
}

export const WRITE_HEADERS = {
  writeId: 'idempotency-key',
  deviceId: 'x-device-id',
  editedAt: 'x-edited-at',
  sentAt: 'x-sent-at',
  seenAt: 'x-seen-at',
} as const;

const epochMsSchema = z.coerce.number().int().min(0).optional();

/** All optional: a write without them counts as made now, once, on a device of its own. */
export const writeHeadersSchema = z.looseObject({
  [WRITE_HEADERS.writeId]: idSchema.optional(),
  [WRITE_HEADERS.deviceId]: idSchema.optional(),
  [WRITE_HEADERS.editedAt]: epochMsSchema,
  [WRITE_HEADERS.sentAt]: epochMsSchema,
  [WRITE_HEADERS.seenAt]: epochMsSchema,
});
export type WriteHeaders = z.infer<typeof writeHeadersSchema>;

export interface RestCall {
  method: 'POST' | 'PATCH' | 'PUT' | 'DELETE';
  path: string;
  body?: object;
}

export function restCallFor(clientId: string, change: Change): RestCall {
  switch (change.op) {
    case 'create': {
      const parent = change.resource === 'clients' ? {} : {clientId};
      return {
        method: 'POST',
        path: RESOURCES[change.resource].path,
        body: {id: change.id, ...parent, ...change.fields},
      };
    }
    case 'patch':
      return {
        method: 'PATCH',
        path: `${RESOURCES[change.resource].path}/${change.id}`,
        body: change.fields,
      };
    case 'delete':
      return {method: 'DELETE', path: `${RESOURCES[change.resource].path}/${change.id}`};
    case 'put': {
      const path = `/assessments/${change.assessmentId}/${VALUE_KINDS[change.kind].segment}/${encodeURIComponent(change.key)}`;
      return change.value ? {method: 'PUT', path, body: change.value} : {method: 'DELETE', path};
    }
    case 'analyse':
      return {
        method: 'POST',
        path: `/assessments/${change.assessmentId}/analyse`,
        body: {measurements: change.measurements},
      };
    case 'restore':
      return {
        method: 'POST',
        path: `/clients/${clientId}/restore`,
        body: {deletionId: change.deletionId},
      };
    case 'reassign':
      return {
        method: 'POST',
        path: `/clients/${clientId}/reassign`,
        body: {trainerId: change.trainerId},
      };
  }
}

import type {z} from 'zod';
import {dayIn, type Day, type Instant} from '../calendar';
import * as records from '../records';

/** Who made a write, and when. Core has no clock, so time arrives here. */
export interface WriteContext {
  writeId: string;
  actorId: string;
  facilityId: string;
  timeZone: string;
  at: Instant;
}

export function dayOfWrite({at, timeZone}: WriteContext): Day {
  return dayIn(at, timeZone);
}

/** The records that have an id of their own. */
export const RESOURCES = {
  clients: {
    path: '/clients',
    record: records.clientSchema,
    create: records.newClientSchema,
    patch: records.clientPatchSchema,
  },
  assessments: {
    path: '/assessments',
    record: records.assessmentSchema,
    create: records.newAssessmentSchema,
    patch: records.assessmentPatchSchema,
  },
  findings: {
    path: '/findings',
    record: records.trainerFindingSchema,
    create: records.newFindingSchema,
    patch: records.findingPatchSchema,
  },
  media: {
    path: '/media-items',
    record: records.mediaItemSchema,
    create: records.newMediaSchema,
    patch: records.mediaPatchSchema,
  },
  programs: {
    path: '/programs',
    record: records.programSchema,
    create: records.newProgramSchema,
    patch: records.programPatchSchema,
  },
  bookings: {
    path: '/bookings',
    record: records.bookingSchema,
    create: records.newBookingSchema,
    patch: records.bookingPatchSchema,
  },
  payments: {
    path: '/payments',
    record: records.paymentSchema,
    create: records.newPaymentSchema,
    patch: records.paymentPatchSchema,
  },
  injuries: {
    path: '/injuries',
    record: records.injurySchema,
    create: records.newInjurySchema,
    patch: records.injuryPatchSchema,
  },
} as const;

type Resources = typeof RESOURCES;
export type Resource = keyof Resources;
export type ChildResource = Exclude<Resource, 'clients'>;
export type RecordOf<R extends Resource> = z.output<Resources[R]['record']>;
export type NewFields<R extends Resource> = z.input<Resources[R]['create']>;
export type PatchFields<R extends Resource> = z.input<Resources[R]['patch']>;

/** Parents come before the records that refer to them. */
export const CHILD_RESOURCES = Object.keys(RESOURCES).filter(
  name => name !== 'clients',
) as ChildResource[];

/** The fields of a new record that its author may not, or need not, give. */
export const PRESETS: {
  [R in Resource]: (context: WriteContext, trainerId: string) => Partial<RecordOf<R>>;
} = {
  clients: context => ({
    facilityId: context.facilityId,
    trainerId: context.actorId,
    firstRegisteredAt: dayOfWrite(context),
    consentAt: context.at,
    deletedAt: null,
    deletionId: null,
  }),
  assessments: context => ({
    trainerId: context.actorId,
    status: 'draft',
    createdAt: context.at,
    classId: null,
    date: dayOfWrite(context),
  }),
  findings: () => ({source: 'trainer'}),
  media: ({at}) => ({createdAt: at, storagePath: '', uploaded: false}),
  programs: ({at}) => ({createdAt: at}),
  bookings: (_, trainerId) => ({trainerId}),
  payments: ({at}) => ({createdAt: at}),
  injuries: () => ({}),
};

/** The values inside an assessment, each addressed by a natural key. */
export const VALUE_KINDS = {
  measurements: {
    segment: 'measurements',
    value: records.measuredValueSchema,
    stored: records.measurementSchema,
  },
  specialTests: {
    segment: 'special-tests',
    value: records.specialTestValueSchema,
    stored: records.specialTestResultSchema,
  },
  landmarks: {
    segment: 'landmarks',
    value: records.landmarksValueSchema,
    stored: records.landmarkSetSchema,
  },
  reviews: {segment: 'reviews', value: records.reviewValueSchema, stored: records.reviewSchema},
} as const;

export type ValueKind = keyof typeof VALUE_KINDS;
export type ValueInput<K extends ValueKind> = z.input<(typeof VALUE_KINDS)[K]['value']>;
export const VALUE_KIND_NAMES = Object.keys(VALUE_KINDS) as ValueKind[];

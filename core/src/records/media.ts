import {z} from 'zod';
import {idSchema, instantSchema} from './primitives';

export const viewSchema = z.enum(['front', 'back', 'left', 'right']);
export type MediaView = z.infer<typeof viewSchema>;

const pixelsSchema = z.int().min(1).max(65_535);

export const newMediaSchema = z.strictObject({
  /** Null for a photo of a paper chart. */
  assessmentId: idSchema.nullable().default(null),
  /** Its place in the paper chart. Photos saved together are too close in time to be ordered by it. */
  page: z.int().min(1).max(100_000).nullable().default(null),
  kind: z.enum(['photo', 'video']),
  view: viewSchema.nullable().default(null),
  /** The size of the upright picture, in which angles are computed. */
  width: pixelsSchema,
  height: pixelsSchema,
  durationMs: z.int().min(0).max(60_000).nullable().default(null),
});

export const mediaItemSchema = z.object({
  id: idSchema,
  clientId: idSchema,
  ...newMediaSchema.shape,
  createdAt: instantSchema,
  storagePath: z.string(),
  uploaded: z.boolean(),
});
export type MediaItem = z.infer<typeof mediaItemSchema>;

export const mediaPatchSchema = z.strictObject({view: viewSchema}).partial();

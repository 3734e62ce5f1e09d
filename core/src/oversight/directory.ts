import {z} from 'zod';
import {clientSchema, clientStatusSchema, idSchema, textSchema} from '../records';

const listedStatusSchema = clientStatusSchema.exclude(['deleted']);

export const directoryFilterSchema = z.object({
  search: textSchema(100).optional(),
  status: listedStatusSchema.optional(),
  trainerId: idSchema.optional(),
});
export type DirectoryFilter = z.infer<typeof directoryFilterSchema>;

const directoryEntrySchema = clientSchema
  .pick({
    id: true,
    trainerId: true,
    name: true,
    birthDate: true,
    sex: true,
    firstRegisteredAt: true,
  })
  .extend({status: listedStatusSchema});
export type DirectoryEntry = z.infer<typeof directoryEntrySchema>;

export const directoryPageSchema = z.object({
  clients: z.array(directoryEntrySchema),
  /** The `cursor` of the next page; null on the last. */
  next: z.string().nullable(),
});
export type DirectoryPage = z.infer<typeof directoryPageSchema>;

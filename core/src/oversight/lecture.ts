import {z} from 'zod';
import {daySchema, idSchema, textSchema} from '../records';

const MAX_URL_LENGTH = 2000;

/** The address as a browser reads it, if it is https and holds no sign-in that could disguise its host. */
export function secureUrlOf(address: string): URL | null {
  try {
    const url = new URL(address);
    return url.protocol === 'https:' && !url.username && !url.password ? url : null;
  } catch {
    return null;
  }
}

const HAS_SCHEME = /^[a-z][a-z\d+.-]*:(?!\d)/i;

const lectureUrlSchema = textSchema(MAX_URL_LENGTH)
  .min(1, {abort: true})
  // People leave the scheme out: "youtu.be/abc".
  .overwrite(typed => (HAS_SCHEME.test(typed) ? typed : `https://${typed}`))
  .refine(address => secureUrlOf(address)?.hostname.includes('.'), 'not_https')
  .overwrite(address => secureUrlOf(address)?.href ?? address)
  .max(MAX_URL_LENGTH);

const editable = {
  title: textSchema(200).min(1),
  date: daySchema,
  linkText: textSchema(100),
  url: lectureUrlSchema,
};

export const newLectureSchema = z.strictObject({
  ...editable,
  linkText: editable.linkText.default(''),
});
export type LectureFields = z.infer<typeof newLectureSchema>;

export const lecturePatchSchema = z.strictObject(editable).partial();

export const lectureSchema = z.object({
  id: idSchema,
  facilityId: idSchema,
  ...editable,
  url: z.string().startsWith('https://'),
});
export type Lecture = z.infer<typeof lectureSchema>;

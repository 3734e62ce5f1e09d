import type {MediaItem} from '../records';

export type MediaKind = MediaItem['kind'];

/** A photo has both. A clip has no thumbnail. */
export type MediaVariant = 'full' | 'thumbnail';

export const MAX_MEDIA_MEGABYTES: Record<MediaKind, number> = {photo: 25, video: 200};
export const MAX_PHOTO_PIXELS = 100_000_000;

export function maxMediaBytes(kind: MediaKind): number {
  return MAX_MEDIA_MEGABYTES[kind] * 1024 * 1024;
}

import {findOrRefuse, type NewFields} from '@plumbline/core';
import type {Services} from '@plumbline/server/services';
import type {StoryClient} from './story';

/** Gives an invented client a photo or clip, stored as an upload would be. Returns its id. */
export async function addMediaFile(
  {media}: Services,
  client: StoryClient,
  bytes: Uint8Array,
  fields: NewFields<'media'>,
  daysAgo?: number,
): Promise<string> {
  const id = client.add('media', fields, daysAgo);
  const item = findOrRefuse(client.bundle.media, id);
  const storagePath = await media.receive({kind: item.kind, content: [bytes]}, keep => keep(item));
  // No change can set these two: only the server does.
  Object.assign(item, {storagePath, uploaded: true});
  return id;
}

import type {MediaVariant} from '@plumbline/core';
import type {PrivateFolder, Transfer} from '../../native/files/parts';
import type {Runtime} from '../../sync/engine';
import {ApiFailure} from '../failure';
import {failureFor} from '../http';
import type {UserHttp} from '../userHttp';

/** A clip may take minutes to send, so a transfer is given up only when nothing moves for this long. */
export const STALL_MS = 30_000;

/** Both reject with an `ApiFailure`. */
export interface MediaApi {
  upload: (file: {id: string; name: string; size: number}) => Promise<void>;
  download: (mediaId: string, variant: MediaVariant, name: string) => Promise<void>;
}

export function createMediaApi(
  http: UserHttp,
  folder: PrivateFolder,
  after: Runtime['after'],
): MediaApi {
  async function watched<T>(
    path: string,
    authorization: string,
    move: (transfer: Transfer) => Promise<T>,
  ): Promise<T> {
    if (http.signal.aborted) throw new ApiFailure('cancelled');
    const controller = new AbortController();
    const {signal} = controller;
    const abort = (): void => controller.abort();
    let cancelStall = after(STALL_MS, abort);
    const onProgress = (): void => {
      cancelStall();
      cancelStall = after(STALL_MS, abort);
    };
    http.signal.addEventListener('abort', abort);
    try {
      return await move({url: http.baseUrl + path, authorization, signal, onProgress});
    } catch {
      if (http.signal.aborted) throw new ApiFailure('cancelled');
      throw new ApiFailure(signal.aborted ? 'timeout' : 'unreachable');
    } finally {
      cancelStall();
      http.signal.removeEventListener('abort', abort);
    }
  }

  return {
    upload: ({id, name, size}) =>
      http.withToken(async authorization => {
        const {status, text} = await watched('/media', authorization, transfer =>
          folder.upload(name, {id, size: String(size)}, transfer),
        );
        // A captive portal answers 200 too, but does not know the id.
        if (status !== 200 || !text.includes(id)) throw failureFor(status, text);
      }),

    download: (mediaId, variant, name) =>
      http.withToken(async authorization => {
        const path = `/media/${mediaId}${variant === 'thumbnail' ? '/thumbnail' : ''}`;
        // Under a name of its own until it is whole, in case the app dies meanwhile.
        const partial = `${name}.part`;
        try {
          const {status, contentType} = await watched(path, authorization, transfer =>
            folder.download(partial, transfer),
          );
          if (status !== 200 || !/^(image|video)\//.test(contentType))
            throw failureFor(status, new TextDecoder().decode(await folder.read(partial)));
          await folder.rename(partial, name);
        } finally {
          await folder.remove(partial);
        }
      }),
  };
}

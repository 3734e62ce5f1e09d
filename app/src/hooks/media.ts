import {
  MAX_MEDIA_MEGABYTES,
  MAX_PHOTO_PIXELS,
  mediaUnder,
  type Chart,
  type MediaVariant,
} from '@plumbline/core';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useCallback, useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {refusalOf} from '../api/failure';
import {showFailure, showProblem} from '../components/toast';
import {useSession} from '../session/contexts';
import type {MediaQueue} from '../sync/media/mediaQueue';
import type {Locatable} from '../sync/media/shelf';
import type {UnsentFile} from '../sync/media/unsentFile';

/** Keeps a captured file, saves its record and shows any failure. Resolves with its id, or null. */
export function useAddMedia(): MediaQueue['add'] {
  const {t} = useTranslation('media');
  const {media} = useSession();
  return useCallback(
    (file, place, save) =>
      media.add(file, place, save).catch((error: unknown) => {
        const limits = {
          megabytes: MAX_MEDIA_MEGABYTES[file.kind],
          megapixels: MAX_PHOTO_PIXELS / 1e6,
        };
        if (refusalOf(error)?.error === 'too_large')
          showProblem(t(`tooLarge.${file.kind}`, limits));
        else showFailure(error);
        return null;
      }),
    [media, t],
  );
}

/** A local address for an item, fetched on demand. Null while only another phone has the file. */
export function useMediaUri(
  item: Locatable | undefined,
  variant: MediaVariant = 'full',
): UseQueryResult<string | null> {
  const {media} = useSession();
  return useQuery({
    queryKey: ['media', item?.id, variant, item?.uploaded],
    queryFn: () => (item ? media.uriOf(item, variant) : null),
    // The picture stays on screen at the moment that its upload is confirmed.
    placeholderData: (uri, previous) => (previous?.queryKey[1] === item?.id ? uri : undefined),
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useUnsentFiles(): UnsentFile[] {
  const {media} = useSession();
  return useSyncExternalStore(media.subscribe, media.unsent);
}

/** The n and m of "Uploading n of m", or null when none of these files is waiting. */
export function useUploadProgress(
  chart: Chart,
  assessmentId: string | null,
): {current: number; total: number} | null {
  const unsent = useUnsentFiles();
  const items = mediaUnder(chart, assessmentId);
  const waiting = items.filter(item => unsent.some(({id, refusal}) => id === item.id && !refusal));
  if (waiting.length === 0) return null;
  return {current: items.length - waiting.length + 1, total: items.length};
}

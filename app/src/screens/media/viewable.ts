import type {MediaKind, MediaVariant} from '@plumbline/core';
import type {UseQueryResult} from '@tanstack/react-query';
import {useMediaUri} from '../../hooks/media';
import type {CapturedFile} from '../../native/files/parts';
import type {Locatable} from '../../sync/media/shelf';

/** A photo or clip that is kept, or one that is only captured so far. */
export type Viewable = (Locatable & {kind: MediaKind}) | CapturedFile;

export function isCaptured(viewable: Viewable): viewable is CapturedFile {
  return 'uri' in viewable;
}

export function viewableKey(viewable: Viewable): string {
  return isCaptured(viewable) ? viewable.uri : viewable.id;
}

export function useViewableUri(
  viewable: Viewable,
  variant: MediaVariant,
): Pick<UseQueryResult<string | null>, 'data' | 'error' | 'refetch'> {
  const {data, error, refetch} = useMediaUri(isCaptured(viewable) ? undefined : viewable, variant);
  return {data: isCaptured(viewable) ? viewable.uri : data, error, refetch};
}

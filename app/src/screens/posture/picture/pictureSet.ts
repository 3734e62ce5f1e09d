import {
  isSideView,
  markedMediaOf,
  readDynamic,
  readPosture,
  type Change,
  type MarkedMedia,
  type MarkedPicture,
  type Markup,
  type MediaItem,
  type MediaView,
  type PictureReading,
  type Side,
} from '@plumbline/core';
import {maxBy} from 'es-toolkit';
import type {AssessmentDraft} from '../../../hooks/assessments';
import {useAddMedia, useMediaUri} from '../../../hooks/media';
import type {CapturedFile} from '../../../native/files/parts';

/** Either side fills the one side slot. */
export type Slot = 'front' | 'back' | 'side';

export const slotOf = (view: MediaView): Slot => (isSideView(view) ? 'side' : view);

export interface ShownPicture extends MarkedPicture, Pick<MediaItem, 'id' | 'kind' | 'durationMs'> {
  /** Undefined until the file is at hand, and null while only another phone has it. */
  uri: string | null | undefined;
  /** Present when fetching the file has failed. */
  retry?: () => unknown;
}

/** An assessment's photos or clips. Each change shows its own failure, and resolves true if saved. */
export interface PictureSet {
  pictures: Partial<Record<Slot, ShownPicture>>;
  /** Replaces whatever is in that view's slot. */
  add: (file: CapturedFile, view: MediaView) => Promise<boolean>;
  mark: (picture: ShownPicture, markup: Markup) => Promise<boolean>;
  turn: (picture: ShownPicture, view: MediaView) => Promise<boolean>;
  remove: (picture: ShownPicture) => Promise<boolean>;
}

/** Photos are read for posture, and clips for a dynamic test on `side`. */
export function readingsOf(picture: ShownPicture, side: Side = 'both'): PictureReading[] {
  return picture.kind === 'photo' ? readPosture(picture) : readDynamic(picture, side);
}

export function usePictureFile(item: MarkedMedia | undefined): Pick<ShownPicture, 'uri' | 'retry'> {
  const {data, isError, refetch} = useMediaUri(item);
  return {uri: data, retry: isError ? refetch : undefined};
}

function useSlot(draft: AssessmentDraft, slot: Slot): ShownPicture | undefined {
  const item = maxBy(
    markedMediaOf(draft).filter(({view}) => slotOf(view) === slot),
    ({createdAt}) => Date.parse(createdAt),
  );
  const file = usePictureFile(item);
  return item && {...item, ...file};
}

export function useDraftPictures(draft: AssessmentDraft): PictureSet {
  const addMedia = useAddMedia();
  const place = {clientId: draft.client.id, assessmentId: draft.assessment.id};
  const clearing = (view: MediaView): Change[] =>
    draft.media
      .filter(item => item.view && slotOf(item.view) === slotOf(view))
      .map(({id}) => ({op: 'delete', resource: 'media', id}));
  return {
    pictures: {
      front: useSlot(draft, 'front'),
      back: useSlot(draft, 'back'),
      side: useSlot(draft, 'side'),
    },
    add: async (file, view) =>
      (await addMedia(file, {...place, view}, create => draft.save(...clearing(view), create))) !==
      null,
    mark: ({id}, markup) => draft.put('landmarks', id, markup),
    turn: ({id}, view) => draft.save({op: 'patch', resource: 'media', id, fields: {view}}),
    remove: ({view}) => draft.save(...clearing(view)),
  };
}

import type {MarkedMedia} from '@plumbline/core';
import type {ReactNode} from 'react';
import {MarkedPictureView, type MarkedViewOptions} from '../picture/MarkedPictureView';
import {usePictureFile} from '../picture/pictureSet';

/** A stored photo or clip, marked up. Its file is fetched if this phone lacks it. */
export function MarkedMediaView({
  item,
  ...options
}: MarkedViewOptions & {item: MarkedMedia}): ReactNode {
  return <MarkedPictureView picture={{...item, ...usePictureFile(item)}} {...options} />;
}

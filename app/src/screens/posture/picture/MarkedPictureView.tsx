import {pictureOverlay, type Side} from '@plumbline/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {WHOLE_PICTURE} from './framing';
import {MissingFile} from './MissingFile';
import {OverlayLayer} from './OverlayLayer';
import {PictureLayer} from './PictureLayer';
import {readingsOf, slotOf, type ShownPicture} from './pictureSet';
import {Stage} from './Stage';

export interface MarkedViewOptions {
  /** The side that a dynamic test was done on. */
  side?: Side;
  /** Must give it a size. Left out, it fills its parent's width at 3:4. */
  className?: string;
  onPress?: () => void;
}

/** A whole picture under its grid, plumb line, points and angles. */
export function MarkedPictureView({
  picture,
  side,
  className = 'aspect-[3/4] w-full',
  onPress,
}: MarkedViewOptions & {picture: ShownPicture}): ReactNode {
  const {t} = useTranslation('posture');
  return (
    <Stage className={className}>
      {stage => {
        if (!picture.uri) return <MissingFile picture={picture} />;
        const framing = {stage, picture, zoom: WHOLE_PICTURE};
        return (
          <Pressable
            role={onPress ? 'button' : 'img'}
            aria-label={t(`${picture.kind}.names.${slotOf(picture.view)}`)}
            disabled={!onPress}
            onPress={onPress}
            className="flex-1 active:opacity-80">
            <PictureLayer {...framing} />
            <OverlayLayer
              framing={framing}
              overlay={pictureOverlay(picture, readingsOf(picture, side))}
            />
          </Pressable>
        );
      }}
    </Stage>
  );
}

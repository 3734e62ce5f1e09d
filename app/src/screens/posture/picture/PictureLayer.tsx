import {Image} from 'expo-image';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDevice} from '../../../native/device';
import {fittedSize, type Framing} from './framing';
import type {ShownPicture} from './pictureSet';

export interface ShownFraming extends Framing {
  picture: ShownPicture;
}

/** The photo, or the clip's marked frame, straightened and laid on the stage. */
export function PictureLayer({
  stage,
  picture,
  zoom,
  enlargeable = false,
}: ShownFraming & {enlargeable?: boolean}): ReactNode {
  const {ClipView} = useDevice();
  const {uri, kind, frameMs, straightenDeg} = picture;
  if (!uri) return null;
  const {width, height} = fittedSize(stage, picture);
  return (
    <View
      aria-hidden
      style={{
        position: 'absolute',
        pointerEvents: 'none',
        left: (stage.width - width) / 2,
        top: (stage.height - height) / 2,
        width,
        height,
        transform: [
          {translateX: zoom.x},
          {translateY: zoom.y},
          {scale: zoom.scale},
          {rotate: `${straightenDeg}deg`},
        ],
      }}>
      {kind === 'video' ? (
        <ClipView uri={uri} positionMs={frameMs ?? 0} />
      ) : (
        <Image
          source={uri}
          contentFit="contain"
          cachePolicy="memory"
          allowDownscaling={!enlargeable}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

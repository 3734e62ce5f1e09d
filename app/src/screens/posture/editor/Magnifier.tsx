import type {PicturePoint} from '@plumbline/core';
import {clamp} from 'es-toolkit';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {centredOn} from '../picture/framing';
import {ON_PHOTO} from '../picture/OverlayLayer';
import {PictureLayer, type ShownFraming} from '../picture/PictureLayer';

const RADIUS = 54;
const POWER = 3;
/** From the fingertip to the glass's centre. */
const DISTANCE = RADIUS + 36;
const CROSSHAIR = `M${RADIUS - 20} ${RADIUS}h14m12 0h14M${RADIUS} ${RADIUS - 20}v14m0 12v14`;

/** Shows what the finger hides. It stays mounted, so that a clip's frame is ready at a touch. */
export function Magnifier({
  framing,
  spot,
}: {
  framing: ShownFraming;
  spot?: PicturePoint;
}): ReactNode {
  const {stage} = framing;
  const {x, y} = spot ?? {x: 0, y: 0};
  const beside = x < stage.width / 2 ? DISTANCE : -DISTANCE;
  const centre = y > DISTANCE + RADIUS ? {x, y: y - DISTANCE} : {x: x + beside, y};
  return (
    <View
      aria-hidden
      testID="magnifier"
      className="absolute overflow-hidden rounded-full bg-well"
      style={{
        pointerEvents: 'none',
        opacity: spot ? 1 : 0,
        left: clamp(centre.x, RADIUS, stage.width - RADIUS) - RADIUS,
        top: clamp(centre.y, RADIUS, stage.height - RADIUS) - RADIUS,
        width: 2 * RADIUS,
        height: 2 * RADIUS,
      }}>
      <View
        style={{...stage, left: RADIUS - stage.width / 2, top: RADIUS - stage.height / 2}}
        className="absolute">
        <PictureLayer enlargeable {...framing} zoom={centredOn({x, y}, POWER, framing)} />
      </View>
      <View className="absolute">
        <Svg width={2 * RADIUS} height={2 * RADIUS}>
          <Path d={CROSSHAIR} stroke={ON_PHOTO.card} strokeWidth={3.5} strokeLinecap="round" />
          <Path d={CROSSHAIR} stroke={ON_PHOTO.accent} strokeWidth={1.5} />
          <Circle cx={RADIUS} cy={RADIUS} r={1.5} fill={ON_PHOTO.accent} />
          <Circle
            cx={RADIUS}
            cy={RADIUS}
            r={RADIUS - 1.5}
            fill="none"
            stroke={ON_PHOTO.accent}
            strokeWidth={3}
          />
        </Svg>
      </View>
    </View>
  );
}

import {clamp} from 'es-toolkit';
import {
  PAINT,
  blob,
  frameAt,
  limb,
  mix,
  oval,
  pointsOf,
  reach,
  rounded,
  stickers,
  stroke,
  symmetric,
  type Drawing,
  type Frame,
  type Point,
} from './shapes';

export interface FaceOnPose {
  view: 'front' | 'back';
  /** Degrees by which the client's right is higher. */
  tilts?: {ears: number; shoulders: number; pelvis: number};
  /** From 0, standing, to 1, the bottom of a squat in which the right knee caves. */
  squat?: number;
}

const {skin, crease, hair, lips, top, shorts} = PAINT;
const SIDES = [-1, 1];

function head(on: Frame, isFront: boolean): string {
  const shape = (half: string, fill: string): string => blob(symmetric(half).map(on), fill);
  const ears = SIDES.map(way => oval(on([48 * way, 6]), 8, 15, '#D69E7C')).join('');
  const skull = shape('0,-64 36,-50 47,-12 45,22 32,52 13,67 0,69', skin);
  if (!isFront) {
    const scalp = shape('0,-73 38,-58 52,-20 44,18 26,46 0,52', hair);
    return ears + rounded(scalp) + rounded(oval(on([0, -34]), 29, 27, '#4B352A'));
  }
  const features = SIDES.flatMap(way => {
    const at: Frame = ([x, y]) => on([x * way, y]);
    return [
      oval(at([20, 2]), 9, 4.4, '#FBF6F0'),
      oval(at([20, 1.6]), 4.2, 4.4, hair),
      stroke(pointsOf('10,2 20,-7 30,1').map(at), hair, 2),
      stroke(pointsOf('9,-11 21,-17 33,-10').map(at), hair, 3),
      oval(at([27, 25]), 11, 8, lips, 0.13),
    ];
  });
  return [
    oval(on([0, -66]), 25, 17, hair),
    ears,
    rounded(skull),
    ...features,
    stroke(pointsOf('-7,24 0,30 7,24').map(on), crease, 2.2),
    shape('0,39 6,38 15,41 7,47 0,48', lips),
    shape('0,-73 38,-58 52,-22 47,-2 39,-22 22,-39 0,-46', hair),
  ].join('');
}

function arm(shoulder: Point, way: number, isClasped: boolean): string {
  const elbow = reach(shoulder, way * 9, isClasped ? 130 : 165);
  const heading = way * (isClasped ? -122 : 5);
  const wrist = reach(elbow, heading, isClasped ? 100 : 145);
  return [
    limb(shoulder, elbow, '-0.16,6,8 -0.05,25,22 0.2,29,24 0.6,23,22 1,18,18 1.1,8,8', skin, way),
    limb(elbow, wrist, '-0.1,8,8 0,18,18 0.25,21,20 0.7,14,14 1,11,11 1.06,6,6', skin, way),
    limb(
      wrist,
      reach(wrist, heading - way * 5, isClasped ? 62 : 92),
      '0,11,11 0.35,16,15 0.7,13,10 1,2,6',
      skin,
      way,
    ),
    limb(wrist, reach(wrist, heading - way * 27, 58), '0.1,6,6 0.5,8,7 0.9,5,5 1,2,2', skin, way),
  ].join('');
}

export function drawFaceOn({
  view,
  tilts = {ears: 0, shoulders: 0, pelvis: 0},
  squat,
}: FaceOnPose): Drawing {
  const isFront = view === 'front';
  const turn = isFront ? 1 : -1;
  const depth = squat ?? 0;
  const pelvisY = mix(555, 720, depth);
  const trunkLength = mix(270, 215, depth);

  /** y runs from 0 at the shoulders to 270 at the top of the pelvis. */
  const trunk: Frame = ([x, y]) => {
    const share = clamp(y / 270, 0, 1);
    const origin: Point = [450, pelvisY - trunkLength * (1 - share)];
    return frameAt(
      origin,
      turn * mix(tilts.shoulders, tilts.pelvis, share),
    )([x, (y - 270 * share) * mix(1, 0.6, depth)]);
  };
  const onTrunk = (half: string, fill: string): string => blob(symmetric(half).map(trunk), fill);
  const onHead = frameAt([450, pelvisY - trunkLength - mix(118, 100, depth)], turn * tilts.ears);

  const landmarks: Drawing['landmarks'] = {};
  const legs = SIDES.map(way => {
    const side = way * turn < 0 ? 'R' : 'L';
    const stance = squat === undefined ? 52 : 84;
    const hip = trunk([52 * way, 308]);
    const kneeOut = mix((stance + 50) / 2, side === 'R' ? 44 : 70, depth);
    const knee: Point = [
      450 + way * kneeOut,
      mix(830, 880, depth) + way * turn * tilts.pelvis * 0.3,
    ];
    const ankle: Point = [450 + way * stance, 1068];
    const pelvisMark = isFront ? {asis: trunk([70 * way, 270])} : {psis: trunk([34 * way, 270])};
    const standing = {ear: onHead([49 * way, 6]), acromion: trunk([104 * way, 0]), ...pelvisMark};
    for (const [part, point] of Object.entries({
      ...(squat === undefined ? standing : {hip}),
      knee,
      ankle,
    }))
      landmarks[`${part}.${side}`] = point;

    const foot = isFront
      ? '-16,-8 17,-8 23,22 36,50 24,61 -6,63 -20,54 -19,22'
      : '-15,-8 16,-8 20,14 36,30 20,44 0,52 -19,44 -17,18';
    return {
      skin: [
        limb(hip, knee, '-0.1,30,30 0.15,52,48 0.5,46,44 0.85,32,31 1,29,29', skin, way),
        oval(knee, 27, 32, skin),
        limb(knee, ankle, '0,28,28 0.12,29,27 0.32,34,33 0.6,24,23 0.88,15,15 1,18,18', skin, way),
        blob(
          pointsOf(foot).map(([x, y]) => frameAt(ankle)([x * way, y])),
          skin,
        ),
      ].join(''),
      shorts: limb(
        hip,
        knee,
        '-0.1,40,30 0.15,55,50 0.32,53,50 0.45,48,46 0.47,16,16',
        shorts,
        way,
      ),
      crease: stroke(
        pointsOf(isFront ? '-13,12 0,26 13,12' : '-17,1 0,6 17,1').map(frameAt(knee)),
        crease,
        2,
        0.5,
      ),
    };
  });

  const arms = SIDES.map(way => arm(trunk([99 * way, 24]), way, squat !== undefined));
  const neckline = isFront ? '0,42 28,30' : '0,12 26,4';
  const svg = [
    oval([450, 1118], 170, 22, '#3A2A18', 0.16),
    rounded(...legs.map(leg => leg.skin)),
    ...legs.map(leg => leg.crease),
    rounded(
      limb(onHead([0, 20]), trunk([0, 0]), '0,27,27 0.5,25,25 0.75,31,31 1,50,50', skin),
      onTrunk('0,-34 30,-30 66,-13 104,-2 104,40 84,100 70,185 88,265 0,300', skin),
      ...arms,
    ),
    rounded(
      onTrunk('0,236 78,232 86,244 99,290 105,335 50,362 0,366', shorts),
      ...legs.map(leg => leg.shorts),
    ),
    rounded(
      onTrunk(
        `${neckline} 44,-20 54,-21 66,-14 70,40 87,84 81,135 73,185 81,228 80,240 0,244`,
        top,
      ),
    ),
    squat === undefined ? '' : rounded(...arms),
    head(onHead, isFront),
    stickers(landmarks),
  ].join('');
  return {svg, landmarks};
}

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
  type Drawing,
  type Frame,
  type Point,
} from './shapes';

export interface SideOnPose {
  /** How far the ear is ahead of the acromion, in pixels. */
  headAhead: number;
  /** From 0, standing, to 1, the bottom of a squat that leans too far. */
  squat?: number;
}

const {skin, crease, hair, lips, top, shorts} = PAINT;

const outline = (text: string, on: Frame, fill: string): string =>
  blob(pointsOf(text).map(on), fill);

/** Around the ear. */
function head(on: Frame): string {
  return [
    rounded(
      outline(
        '-4,-70 38,-60 56,-30 58,-8 70,17 60,24 62,36 58,44 57,58 42,64 10,44 -30,20 -50,-24',
        on,
        skin,
      ),
    ),
    outline('52,38 61,33 63,37 60,44', on, lips),
    oval(on([47, -4]), 4, 4, hair),
    stroke(pointsOf('36,-16 46,-21 55,-16').map(on), hair, 3),
    rounded(
      outline(
        '-6,-79 36,-70 55,-42 34,-42 18,-22 10,-6 -8,-14 -16,16 -34,32 -56,2 -56,-44',
        on,
        hair,
      ),
      oval(on([-64, -48]), 26, 26, hair),
    ),
    oval(on([-2, 0]), 10, 15, '#D69E7C'),
    stroke(pointsOf('2,-8 -12,-8 -2,8').map(on), crease, 2),
  ].join('');
}

/** The client's right side, so they face the picture's right. */
export function drawSideOn({headAhead, squat}: SideOnPose): Drawing {
  const depth = squat ?? 0;
  const lean = mix(0, 49, depth);
  const ankle: Point = [436, 1072];
  const knee = reach(ankle, 180 - mix(3, 29, depth), 240);
  const hip = reach(knee, 180 + mix(0, 73, depth), 236);
  const trunk = frameAt(hip, lean);
  const acromion = trunk([-6, -308]);
  const shoulder = trunk([-6, -284]);
  const ear = trunk([-6 + headAhead - 26 * depth, -422]);
  const onHead = frameAt(ear, lean * 0.25);
  const [upper, fore] = squat === undefined ? [-5, -2] : [mix(14, 20, depth), 135];
  const elbow = reach(shoulder, upper, 162);
  const wrist = reach(elbow, fore, 142);

  const landmarks: Drawing['landmarks'] =
    squat === undefined
      ? {ear, acromion, asis: trunk([46, -40]), knee, ankle}
      : {hip, knee, ankle, shoulder};

  const svg = [
    oval([470, 1118], 150, 18, '#3A2A18', 0.16),
    rounded(
      limb(hip, knee, '-0.1,30,30 0.15,54,54 0.5,50,44 0.85,34,30 1,30,28', skin),
      oval(knee, 31, 31, skin),
      limb(knee, ankle, '0,29,28 0.14,25,35 0.32,24,44 0.6,19,29 0.88,17,17 1,20,20', skin),
      outline('-19,-10 18,-10 44,16 92,32 116,39 110,49 40,49 -18,49 -29,34', frameAt(ankle), skin),
    ),
    rounded(
      limb(onHead([-4, 10]), trunk([-6, -290]), '0,28,28 0.45,25,27 0.75,32,36 1,44,46', skin),
      outline('-30,-326 24,-318 52,-262 50,-160 -44,-160 -58,-270', trunk, skin),
    ),
    rounded(
      outline('-44,-78 48,-78 55,-40 55,10 0,60 -58,42 -72,0 -58,-44', trunk, shorts),
      limb(hip, knee, '-0.1,40,40 0.15,57,57 0.32,56,52 0.45,52,47 0.47,16,16', shorts),
    ),
    rounded(
      outline(
        '-34,-324 -12,-326 20,-290 54,-256 73,-216 58,-178 52,-120 53,-72 0,-68 -49,-72 -42,-130 -55,-200 -61,-268',
        trunk,
        top,
      ),
    ),
    head(onHead),
    rounded(
      limb(shoulder, elbow, '-0.19,10,10 -0.06,28,28 0.2,30,30 0.6,25,25 1,19,19 1.1,8,8', skin),
      limb(elbow, wrist, '-0.1,8,8 0,19,19 0.25,22,20 0.7,15,14 1,12,12 1.06,6,6', skin),
      limb(wrist, reach(wrist, fore, 92), '0,12,12 0.35,19,19 0.7,16,17 1,5,6', skin),
      limb(wrist, reach(wrist, fore + 29, 58), '0.1,6,6 0.5,8,7 0.9,5,5 1,2,2', skin),
    ),
    stickers(landmarks),
  ].join('');
  return {svg, landmarks};
}

import type {Pose} from '../figure';
import type {RomMovementKey} from './movements';

/** `secondPhone` is where the phone goes next: the lower segment, or the lower landmark. */
type Drawing = Pose & {secondPhone?: Pose['phone']};

const SEATED: Pose = {hip: [0, 28], leg: [86, 0], arm: [8, 62], props: [{kind: 'chair', x: 0}]};
const SEATED_FACE_ON: Pose = {...SEATED, view: 'front', leg: [[0, 0.1], 0], arm: [12, -4]};
const FACE_UP: Pose = {spine: [270], hip: [0, 6], leg: [86], arm: [85], farArm: [85]};
const KNEE_BENT: Pose['leg'] = {to: [24, 3], tip: 86};
const FACE_UP_KNEES_BENT: Pose = {...FACE_UP, leg: KNEE_BENT};
const ON_ONE_SIDE: Pose = {
  view: 'front',
  spine: [264],
  hip: [0, 10],
  arm: [92, 80],
  farArm: [270, 200, 150],
};
/** Lying, seen from the head of the couch. */
const END_ON: Pose = {
  only: ['chest', 'head', 'upperArm', 'forearm', 'hand', 'farUpperArm'],
  hip: [0, 6],
  floor: true,
  spine: [[180, 0]],
  head: [
    [180, 0],
    [180, 0.9],
  ],
  farArm: [[-78, 0.6]],
};

const HEAD: Pose = {highlight: ['neck', 'head'], phone: {on: 'head'}};
const ARM: Pose = {highlight: ['upperArm', 'forearm', 'hand'], phone: {on: 'upperArm', along: 0.6}};
const FOREARM: Pose = {highlight: ['forearm', 'hand'], phone: {on: 'forearm', along: 0.6}};
const ELBOW: Drawing = {
  ...ARM,
  only: ARM.highlight,
  hip: [28, 10],
  spine: [270],
  props: [{kind: 'table', from: -4, to: 19, height: 7}],
  phone: {on: 'upperArm'},
  secondPhone: {on: 'forearm'},
};
const HAND_ON_TABLE: Pose = {
  only: ['forearm', 'hand'],
  hip: [0, 28],
  props: [{kind: 'table', from: -2, to: 11, height: 37.8}],
  highlight: ['hand'],
};
const TURNING_FOREARM: Pose = {
  ...FOREARM,
  only: ARM.highlight,
  hip: [0, 28],
  arm: [0, [80, 0.8], [80, 0.8]],
  thumb: 170,
  phone: {on: 'forearm', along: 0.75, turn: 100},
};
const UPPER_BACK: Drawing = {
  highlight: ['chest'],
  phone: {on: 'chest', along: 1},
  secondPhone: {on: 'chest', along: 0},
};
const LOW_BACK: Drawing = {
  highlight: ['lumbar'],
  phone: {on: 'lumbar', along: 1},
  secondPhone: {on: 'pelvis', along: 0.3},
};
const BENT_OVER: Pose = {
  view: 'back',
  head: [
    [180, 0],
    [180, 0.3],
  ],
};
const THIGH: Pose = {highlight: ['thigh', 'shin', 'foot'], phone: {on: 'thigh', along: 0.6}};
const SHIN: Pose = {highlight: ['shin', 'foot'], phone: {on: 'shin'}};
const KNEE: Drawing = {
  ...FACE_UP,
  ...THIGH,
  only: ['lumbar', 'pelvis', 'thigh', 'shin', 'foot'],
  floor: true,
  secondPhone: SHIN.phone,
};
const SACRUM: Pose = {
  arm: [50, 200],
  highlight: ['pelvis'],
  phone: {on: 'pelvis', offset: 7},
};
const FOOT: Pose = {only: THIGH.highlight, highlight: ['foot'], phone: {on: 'foot', offset: -3}};
const SOLE: Pose = {
  ...FOOT,
  only: SHIN.highlight,
  view: 'front',
  phone: {on: 'foot', along: 1.6, turn: 90},
};

/** From the side, the phone lies on the back and not over the middle of the trunk. */
function fromTheSide({phone, secondPhone, ...pose}: Drawing): Drawing {
  const onBack = (place: Pose['phone']): Pose['phone'] => place && {...place, offset: 7.5};
  return {...pose, phone: onBack(phone), secondPhone: onBack(secondPhone)};
}

type Arc = NonNullable<Pose['arc']>;
const arc = (at: Arc['at'], from: number, to: number, radius: number): Pose => ({
  arc: {at, from, to, radius},
});

// prettier-ignore
const DRAWINGS: Record<RomMovementKey, Drawing> = {
  'neck.flexion': {...SEATED, ...HEAD, head: [150, 128], ...arc('collar', 185, 120, 27)},
  'neck.extension': {...SEATED, ...HEAD, head: [202, 226], ...arc('collar', 172, 236, 27)},
  'neck.lateral_flexion': {...SEATED_FACE_ON, ...HEAD, view: 'back', head: [158, 136], ...arc('collar', 188, 124, 27)},
  'neck.rotation': {
    ...FACE_UP_KNEES_BENT, ...HEAD, face: 40,
    phone: {on: 'head', along: 2.9, turn: 90}, ...arc([-43, 25], 300, 30, 7),
  },
  'shoulder.flexion': {...FACE_UP_KNEES_BENT, ...ARM, arm: [215], ...arc('shoulder', 128, 208, 42)},
  'shoulder.extension': {...ARM, arm: [-50], farArm: [3], ...arc('shoulder', -14, -50, 43)},
  'shoulder.abduction': {...ARM, view: 'front', arm: [135], farArm: [-10, -4], ...arc('shoulder', 12, 126, 38)},
  'shoulder.adduction': {...ARM, view: 'front', arm: [-38], farArm: [-48], ...arc('shoulder', 14, -40, 44)},
  'shoulder.internal_rotation': {...FACE_UP_KNEES_BENT, ...FOREARM, arm: [[180, 0.2], 135], ...arc('elbow', 190, 132, 27)},
  'shoulder.external_rotation': {...FACE_UP_KNEES_BENT, ...FOREARM, arm: [[180, 0.2], 222], ...arc('elbow', 170, 230, 27)},
  'shoulder.horizontal_adduction': {...END_ON, ...ARM, view: 'front', arm: [204], ...arc('shoulder', 92, 194, 32)},
  'shoulder.horizontal_abduction': {...END_ON, ...ARM, view: 'back', arm: [128], ...arc('shoulder', 90, 120, 36)},
  'elbow.flexion': {...ELBOW, arm: [90, 220], ...arc('elbow', 92, 204, 13)},
  'elbow.extension': {...ELBOW, arm: [90, 100], ...arc('elbow', 160, 110, 17)},
  'elbow.pronation': {...TURNING_FOREARM, ...arc([23, 37], 200, -70, 4.5)},
  'elbow.supination': {...TURNING_FOREARM, ...arc([23, 37], -30, 240, 4.5)},
  'wrist.flexion': {...HAND_ON_TABLE, arm: [0, 90, 30], phone: {on: 'hand', along: 0.6, offset: 3}, ...arc('wrist', 90, 28, 11)},
  'wrist.extension': {...HAND_ON_TABLE, arm: [0, 90, 150], phone: {on: 'hand', along: 0.6, offset: -3}, ...arc('wrist', 90, 152, 11)},
  'wrist.radial_deviation': {
    ...HAND_ON_TABLE, arm: [0, 90, [110, 1.4]], thumb: 175, phone: {on: 'hand', along: 0.55}, ...arc('wrist', 84, 122, 14),
  },
  'wrist.ulnar_deviation': {
    ...HAND_ON_TABLE, arm: [0, 90, [62, 1.4]], thumb: 140, phone: {on: 'hand', along: 0.55}, ...arc('wrist', 96, 52, 14),
  },
  'thoracic.flexion': {
    ...SEATED, ...fromTheSide(UPPER_BACK), spine: [184, 176, 142], head: [125], arm: [-6, 70], ...arc('ribs', 180, 125, 38),
  },
  'thoracic.extension': {
    ...SEATED, ...fromTheSide(UPPER_BACK), props: [{kind: 'box', from: -8, to: 15, height: 22}],
    spine: [176, 180, 204], arm: [50, 200], ...arc('ribs', 170, 215, 38),
  },
  'thoracic.lateral_flexion': {
    ...SEATED_FACE_ON, ...UPPER_BACK, view: 'back', spine: [180, 176, 154], arm: [6], farArm: [-28, -8], ...arc('ribs', 185, 140, 38),
  },
  'thoracic.rotation': {
    ...BENT_OVER, ...UPPER_BACK, spine: [[180, 0.5], [172, 0.4], [150, 0.5]], arm: [60], farArm: [240],
    phone: {on: 'chest', along: 1.2, turn: 90}, secondPhone: {on: 'lumbar', along: 1, turn: 90}, ...arc('collar', 285, 228, 52),
  },
  'lumbar.flexion': {...fromTheSide(LOW_BACK), leg: [5], spine: [135, 100, 72], arm: [0], ...arc('sacrum', 172, 108, 36)},
  'lumbar.extension': {...fromTheSide(LOW_BACK), leg: [-6], spine: [184, 204, 214], arm: [75, -5, -20], ...arc('waist', 172, 218, 48)},
  'lumbar.lateral_flexion': {
    ...LOW_BACK, view: 'back', spine: [178, 158, 148], arm: [-4], farArm: [-36, -14], ...arc('waist', 185, 140, 48),
  },
  'lumbar.rotation': {
    ...BENT_OVER, ...LOW_BACK, spine: [[180, 0.5], [168, 0.5], [160, 0.6]], arm: [70], farArm: [250],
    phone: {on: 'lumbar', along: 1, turn: 90}, secondPhone: {on: 'pelvis', along: 0, turn: 90}, ...arc('collar', 285, 236, 52),
  },
  'pelvis.hip_flexion': {...FACE_UP, ...THIGH, leg: [202, 85], farLeg: [86], ...arc('hip', 104, 205, 41)},
  'pelvis.hip_extension': {
    ...THIGH, spine: [90], hip: [0, 7], arm: [-82], leg: [-110, -110, -80], farLeg: [-85, -88, -70], ...arc('hip', -92, -116, 61),
  },
  'pelvis.hip_abduction': {...ON_ONE_SIDE, ...THIGH, leg: [126], farLeg: [88, 88, [90, 0.5]], ...arc('hip', 86, 118, 48)},
  'pelvis.hip_adduction': {
    ...ON_ONE_SIDE, leg: [135, 90], farLeg: [106, 106, [106, 0.5]], props: [{kind: 'box', from: 28, to: 42, height: 29}],
    highlight: ['farThigh', 'farShin', 'farFoot'], phone: {on: 'farThigh', along: 0.7}, ...arc('farHip', 88, 110, 58),
  },
  'pelvis.hip_internal_rotation': {...SEATED_FACE_ON, ...SHIN, leg: [[0, 0.1], 42], farLeg: SEATED_FACE_ON.leg, ...arc('knee', 40, 76, 32)},
  'pelvis.hip_external_rotation': {
    ...SEATED_FACE_ON, ...SHIN, leg: [[0, 0.1], -42], farLeg: [[-70, 0.4], -12], ...arc([12, 30], 34, -20, 25),
  },
  'pelvis.straight_leg_raise': {...FACE_UP, ...THIGH, phone: SHIN.phone, leg: [160], farLeg: [86], ...arc('hip', 102, 152, 48)},
  'pelvis.anterior_tilt': {...SACRUM, hip: [-2, 50], leg: [3], spine: [148, 192, 186], ...arc('sacrum', 130, 50, 19)},
  'pelvis.posterior_tilt': {...SACRUM, hip: [2, 50], leg: [-3], spine: [206, 176, 172], ...arc('sacrum', 45, 120, 17)},
  'knee.flexion': {...KNEE, leg: {to: [20, 3], tip: 86}, ...arc('knee', 110, 56, 28)},
  'knee.extension': {...KNEE, leg: [101, 90], props: [{kind: 'ball', at: [45, 4], radius: 4}], arrows: [[24, 24, 0]]},
  'ankle.dorsiflexion': {...FOOT, leg: [[90, 0.6], 0, 110], ...arc('ankle', 78, 128, 15)},
  'ankle.plantarflexion': {...FOOT, leg: [[90, 0.6], 0, 45], ...arc('ankle', 95, 42, 15)},
  'ankle.inversion': {...SOLE, leg: [0, [0, 0.7], [-32, 0.5]], ...arc('ankle', 8, -48, 12)},
  'ankle.eversion': {...SOLE, leg: [0, [0, 0.7], [20, 0.5]], ...arc('ankle', -12, 40, 12)},
  'ankle.lunge_dorsiflexion': {
    ...SHIN, hip: [0, 40], spine: [172], leg: [42, -34, 86], farLeg: {to: [-26, 5], tip: 66}, arm: {to: [25, 68], tip: 175},
    props: [{kind: 'wall', x: 28}], arrows: [[15, 34, 90]],
  },
};

/** The end position, with the phone at its first or its second place. */
export function romPose(key: RomMovementKey, place: 'first' | 'second'): Pose {
  const {secondPhone, ...pose} = DRAWINGS[key];
  return place === 'second' && secondPhone ? {...pose, phone: secondPhone} : pose;
}

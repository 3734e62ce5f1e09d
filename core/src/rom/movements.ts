import type {Region} from '../records';

/**
 * `single`: the phone rides on one segment. `across_joint`: the pose is held while the phone goes
 * from the upper segment to the lower. `subtract`: the lower landmark's reading is taken from the upper's.
 */
export type RomMethod = 'single' | 'across_joint' | 'subtract';

/** Each movement's normal range in degrees (0: straight; null: no norm), its sides and its method. */
const TABLE = {
  'neck.flexion': [45, 'unsided', 'single'],
  'neck.extension': [45, 'unsided', 'single'],
  'neck.lateral_flexion': [45, 'sided', 'single'],
  'neck.rotation': [60, 'sided', 'single'],
  'shoulder.flexion': [180, 'sided', 'single'],
  'shoulder.extension': [60, 'sided', 'single'],
  'shoulder.abduction': [180, 'sided', 'single'],
  'shoulder.adduction': [null, 'sided', 'single'],
  'shoulder.internal_rotation': [70, 'sided', 'single'],
  'shoulder.external_rotation': [90, 'sided', 'single'],
  'shoulder.horizontal_adduction': [135, 'sided', 'single'],
  'shoulder.horizontal_abduction': [45, 'sided', 'single'],
  'elbow.flexion': [150, 'sided', 'across_joint'],
  'elbow.extension': [0, 'sided', 'across_joint'],
  'elbow.pronation': [80, 'sided', 'single'],
  'elbow.supination': [80, 'sided', 'single'],
  'wrist.flexion': [80, 'sided', 'single'],
  'wrist.extension': [70, 'sided', 'single'],
  'wrist.radial_deviation': [20, 'sided', 'single'],
  'wrist.ulnar_deviation': [30, 'sided', 'single'],
  'thoracic.flexion': [25, 'unsided', 'subtract'],
  'thoracic.extension': [25, 'unsided', 'subtract'],
  'thoracic.lateral_flexion': [25, 'sided', 'subtract'],
  'thoracic.rotation': [30, 'sided', 'subtract'],
  'lumbar.flexion': [50, 'unsided', 'subtract'],
  'lumbar.extension': [25, 'unsided', 'subtract'],
  'lumbar.lateral_flexion': [25, 'sided', 'subtract'],
  'lumbar.rotation': [null, 'sided', 'subtract'],
  'pelvis.hip_flexion': [120, 'sided', 'single'],
  'pelvis.hip_extension': [20, 'sided', 'single'],
  'pelvis.hip_abduction': [45, 'sided', 'single'],
  'pelvis.hip_adduction': [30, 'sided', 'single'],
  'pelvis.hip_internal_rotation': [45, 'sided', 'single'],
  'pelvis.hip_external_rotation': [45, 'sided', 'single'],
  'pelvis.straight_leg_raise': [80, 'sided', 'single'],
  'pelvis.anterior_tilt': [null, 'unsided', 'single'],
  'pelvis.posterior_tilt': [null, 'unsided', 'single'],
  'knee.flexion': [135, 'sided', 'across_joint'],
  'knee.extension': [0, 'sided', 'across_joint'],
  'ankle.dorsiflexion': [20, 'sided', 'single'],
  'ankle.plantarflexion': [50, 'sided', 'single'],
  'ankle.inversion': [35, 'sided', 'single'],
  'ankle.eversion': [15, 'sided', 'single'],
  'ankle.lunge_dorsiflexion': [40, 'sided', 'single'],
} satisfies Record<`${Region}.${string}`, [number | null, 'sided' | 'unsided', RomMethod]>;

export type RomMovementKey = keyof typeof TABLE;
export type RomSide = 'L' | 'R' | 'none';

/** A `deficit` value is signed: below 0 is short of straight, above 0 is past it. */
type Norm = {rule: 'percent' | 'deficit'; normal: number} | {rule: 'compare_only'; normal: null};

export type RomMovement = Norm & {
  key: RomMovementKey;
  region: Region;
  /** For the spine, the side is the direction of the movement. */
  sided: boolean;
  method: RomMethod;
};

export function romMovement(key: RomMovementKey): RomMovement {
  const [normal, sides, method] = TABLE[key];
  const norm: Norm =
    normal === null
      ? {rule: 'compare_only', normal}
      : {rule: normal === 0 ? 'deficit' : 'percent', normal};
  return {key, region: key.split('.')[0] as Region, sided: sides === 'sided', method, ...norm};
}

/** All movements, from head to foot. */
export const ROM_MOVEMENTS = (Object.keys(TABLE) as RomMovementKey[]).map(romMovement);

/** One thing to measure: a movement on one side. */
export interface RomTarget {
  /** The measurement's key: `shoulder.flexion.L`, or `neck.flexion` where there are no sides. */
  key: string;
  movement: RomMovement;
  side: RomSide;
}

/** The movement on that side if it has sides, the left by default. */
export function romTarget(movement: RomMovement, wanted: RomSide = 'L'): RomTarget {
  if (!movement.sided) return {key: movement.key, movement, side: 'none'};
  const side = wanted === 'R' ? 'R' : 'L';
  return {key: `${movement.key}.${side}`, movement, side};
}

export function romTargetsOf(movement: RomMovement): RomTarget[] {
  return movement.sided
    ? [romTarget(movement, 'L'), romTarget(movement, 'R')]
    : [romTarget(movement)];
}

export const ROM_TARGETS = ROM_MOVEMENTS.flatMap(romTargetsOf);

const TARGETS_BY_KEY = new Map(ROM_TARGETS.map(target => [target.key, target]));

export function parseRomKey(key: string): RomTarget | undefined {
  return TARGETS_BY_KEY.get(key);
}

export function oppositeRomTarget({movement, side}: RomTarget): RomTarget | undefined {
  return movement.sided ? romTarget(movement, side === 'L' ? 'R' : 'L') : undefined;
}

import {mapValues} from 'es-toolkit';
import {romMovement, romTargetsOf, type RomMovementKey, type RomTarget} from './movements';

/** Each is in an order that keeps the client in one position for as long as it can. */
const SET_MOVEMENTS = {
  quick: [
    'shoulder.flexion',
    'neck.rotation',
    'pelvis.straight_leg_raise',
    'pelvis.hip_internal_rotation',
    'ankle.lunge_dorsiflexion',
  ],
  neckAndShoulder: [
    'neck.flexion',
    'neck.extension',
    'neck.lateral_flexion',
    'shoulder.abduction',
    'neck.rotation',
    'shoulder.flexion',
    'shoulder.internal_rotation',
    'shoulder.external_rotation',
  ],
  lowerLimb: [
    'pelvis.hip_flexion',
    'pelvis.straight_leg_raise',
    'knee.flexion',
    'knee.extension',
    'pelvis.hip_extension',
    'pelvis.hip_internal_rotation',
    'pelvis.hip_external_rotation',
    'ankle.lunge_dorsiflexion',
  ],
  spine: [
    'thoracic.flexion',
    'thoracic.extension',
    'lumbar.flexion',
    'lumbar.extension',
    'lumbar.lateral_flexion',
    'thoracic.rotation',
  ],
} satisfies Record<string, RomMovementKey[]>;

export const ROM_SETS: Record<keyof typeof SET_MOVEMENTS, RomTarget[]> = mapValues(
  SET_MOVEMENTS,
  keys => keys.map(romMovement).flatMap(romTargetsOf),
);

/** The first of `targets` after `current` that has no value, going round once. */
export function nextRomTarget(
  targets: RomTarget[],
  current: RomTarget,
  values: {key: string}[],
): RomTarget | undefined {
  const taken = new Set([current, ...values].map(({key}) => key));
  const after = targets.findIndex(({key}) => key === current.key) + 1;
  return [...targets.slice(after), ...targets.slice(0, after)].find(({key}) => !taken.has(key));
}

import type {Region, Side} from '../records';

export type ReferralUrgency = 'before_exercise' | 'same_day';

export interface SpecialTest {
  /** `shoulder.neer`: a result's `testName`. */
  key: string;
  region: Region;
  sided: boolean;
  /** Set where every positive calls for referral. */
  urgency?: ReferralUrgency;
  /** Names the question whose Yes makes a positive a referral. */
  question?: string;
  /** What a positive points to, where that rules out stretching. `damage` is a fracture or a tear. */
  sign?: 'nerve' | 'instability' | 'damage' | 'hip_impingement';
  /** Names a warning that is shown whatever the result. */
  caution?: string;
}

function row(region: Region, name: string, traits: Partial<SpecialTest> = {}): SpecialTest {
  return {key: `${region}.${name}`, region, sided: true, ...traits};
}

/** Model-compiled, not reviewed by a clinician. See docs/rules/special-tests.md. */
export const SPECIAL_TESTS: readonly SpecialTest[] = [
  row('neck', 'spurling', {question: 'nerveLoss', sign: 'nerve'}),
  row('neck', 'cervical_distraction', {sided: false, question: 'nerveLoss', sign: 'nerve'}),
  row('neck', 'upper_limb_neurodynamic_test_1', {question: 'nerveLoss', sign: 'nerve'}),
  row('neck', 'rotation_under_60_degrees'),
  row('neck', 'flexion_rotation', {question: 'headache'}),
  row('neck', 'hoffmann_sign', {urgency: 'before_exercise', sign: 'nerve'}),
  row('neck', 'babinski_sign', {urgency: 'same_day', sign: 'nerve'}),
  row('neck', 'sharp_purser', {
    sided: false,
    urgency: 'same_day',
    sign: 'instability',
    caution: 'recordOnly',
  }),
  row('shoulder', 'neer'),
  row('shoulder', 'hawkins_kennedy'),
  row('shoulder', 'painful_arc'),
  row('shoulder', 'empty_can', {question: 'markedWeakness'}),
  row('shoulder', 'resisted_external_rotation', {question: 'markedWeakness'}),
  row('shoulder', 'drop_arm', {urgency: 'before_exercise', sign: 'damage'}),
  row('shoulder', 'anterior_apprehension', {urgency: 'before_exercise', sign: 'instability'}),
  row('shoulder', 'obrien', {question: 'catching', sign: 'instability'}),
  row('shoulder', 'speed'),
  row('elbow', 'cozen'),
  row('elbow', 'mill'),
  row('elbow', 'maudsley'),
  row('elbow', 'golfers_elbow_test', {question: 'youngThrower'}),
  row('elbow', 'elbow_valgus_stress', {question: 'looseLigament', sign: 'instability'}),
  row('elbow', 'moving_valgus_stress', {urgency: 'before_exercise', sign: 'instability'}),
  row('elbow', 'elbow_varus_stress', {question: 'looseLigament', sign: 'instability'}),
  row('elbow', 'tinel_at_the_cubital_tunnel', {question: 'nerveWorsening', sign: 'nerve'}),
  row('elbow', 'elbow_extension_sign', {urgency: 'same_day', sign: 'damage'}),
  row('wrist', 'finkelstein'),
  row('wrist', 'phalen', {question: 'nerveWorsening', sign: 'nerve'}),
  row('wrist', 'tinel_at_the_carpal_tunnel', {question: 'nerveWorsening', sign: 'nerve'}),
  row('wrist', 'watson_scaphoid_shift', {urgency: 'before_exercise', sign: 'instability'}),
  row('wrist', 'tfcc_load', {question: 'unstableWrist', sign: 'instability'}),
  row('wrist', 'snuffbox_tenderness', {urgency: 'same_day', sign: 'damage', caution: 'afterFall'}),
  row('wrist', 'scaphoid_tubercle_tenderness', {
    urgency: 'same_day',
    sign: 'damage',
    caution: 'afterFall',
  }),
  row('wrist', 'thumb_axial_compression', {
    urgency: 'same_day',
    sign: 'damage',
    caution: 'afterFall',
  }),
  row('thoracic', 'adams_forward_bend', {sided: false, question: 'curve'}),
  row('thoracic', 'closed_fist_percussion', {sided: false, urgency: 'same_day', sign: 'damage'}),
  row('thoracic', 'supine_sign', {sided: false, urgency: 'same_day', sign: 'damage'}),
  row('thoracic', 'rib_compression', {urgency: 'same_day', sign: 'damage', caution: 'breathless'}),
  row('thoracic', 'roos', {question: 'armCirculation', sign: 'nerve'}),
  row('thoracic', 'adson', {question: 'armCirculation', sign: 'nerve'}),
  row('thoracic', 'cervical_rotation_lateral_flexion'),
  row('thoracic', 'beevor_sign', {sided: false, urgency: 'before_exercise', sign: 'nerve'}),
  row('lumbar', 'straight_leg_raise', {question: 'nerveWorsening', sign: 'nerve'}),
  row('lumbar', 'crossed_straight_leg_raise', {urgency: 'before_exercise', sign: 'nerve'}),
  row('lumbar', 'slump', {question: 'nerveWorsening', sign: 'nerve'}),
  row('lumbar', 'femoral_nerve_stretch', {question: 'nerveWorsening', sign: 'nerve'}),
  row('lumbar', 'quadrant', {question: 'nerveWorsening', sign: 'nerve'}),
  row('lumbar', 'single_leg_extension', {
    question: 'youngAthlete',
    sign: 'damage',
    caution: 'youngAthlete',
  }),
  row('lumbar', 'prone_instability', {sided: false, sign: 'instability'}),
  row('lumbar', 'schober', {sided: false, question: 'inflammatory'}),
  row('pelvis', 'sacroiliac_distraction', {sided: false, question: 'sacroiliac'}),
  row('pelvis', 'thigh_thrust', {question: 'sacroiliac'}),
  row('pelvis', 'sacroiliac_compression', {sided: false, question: 'sacroiliac'}),
  row('pelvis', 'sacral_thrust', {sided: false, question: 'sacroiliac'}),
  row('pelvis', 'faber', {question: 'hipJoint'}),
  row('pelvis', 'fadir', {question: 'groin', sign: 'hip_impingement'}),
  row('pelvis', 'thomas'),
  row('pelvis', 'trendelenburg', {question: 'painfulLimp'}),
  row('pelvis', 'ober'),
  row('knee', 'lachman', {urgency: 'before_exercise', sign: 'instability'}),
  row('knee', 'posterior_drawer', {urgency: 'before_exercise', sign: 'instability'}),
  row('knee', 'knee_valgus_stress', {question: 'looseLigament', sign: 'instability'}),
  row('knee', 'knee_varus_stress', {question: 'looseLigament', sign: 'instability'}),
  row('knee', 'mcmurray', {question: 'locking'}),
  row('knee', 'patellar_apprehension', {question: 'dislocation', sign: 'instability'}),
  row('knee', 'sweep', {urgency: 'before_exercise', caution: 'hotJoint'}),
  row('knee', 'squat_pain'),
  row('knee', 'noble_compression'),
  row('ankle', 'ottawa_ankle_and_foot_rules', {
    urgency: 'same_day',
    sign: 'damage',
    caution: 'doFirst',
  }),
  row('ankle', 'ankle_anterior_drawer', {question: 'unstableAnkle', sign: 'instability'}),
  row('ankle', 'talar_tilt', {question: 'unstableAnkle', sign: 'instability'}),
  row('ankle', 'squeeze', {urgency: 'before_exercise', sign: 'instability'}),
  row('ankle', 'external_rotation', {urgency: 'before_exercise', sign: 'instability'}),
  row('ankle', 'thompson', {urgency: 'same_day', sign: 'damage', caution: 'painless'}),
  row('ankle', 'heel_bump', {urgency: 'before_exercise', sign: 'damage'}),
  row('ankle', 'tinel_at_the_tarsal_tunnel', {question: 'nerveWorsening', sign: 'nerve'}),
  row('ankle', 'windlass'),
];

export function specialCodeOf(testKey: string): string {
  return `special.${testKey}`;
}

const BY_CODE = new Map(SPECIAL_TESTS.map(test => [specialCodeOf(test.key), test]));

export const SPECIAL_FINDING_CODES = [...BY_CODE.keys()];

export function specialTestOfCode(code: string): SpecialTest | undefined {
  return BY_CODE.get(code);
}

export function sidesOfSpecialTest({sided}: SpecialTest): Side[] {
  return sided ? ['L', 'R'] : ['none'];
}

/** `shoulder.neer.R`, or the test's own key where it has no side. */
export function specialResultKey(testKey: string, side: Side): string {
  return side === 'none' ? testKey : `${testKey}.${side}`;
}

/** Stretching aggravates an irritated nerve, a loose joint, a pinched hip, and broken or torn tissue. */
export function forbidsStretching(code: string): boolean {
  return BY_CODE.get(code)?.sign !== undefined;
}

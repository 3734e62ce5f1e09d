import type {Area, Finding} from '../records';

/**
 * An exercise that answers a finding. It takes the finding's side, unless the finding names a
 * high side and the exercise must move away from it.
 */
export type Remedy = string | {awayFromSide: string};

/** By movement, whether it is limited, short of straight, or less than the other side. */
const FOR_MOVEMENT: Record<string, Remedy[]> = {
  'neck.flexion': ['chin_to_chest', 'chin_tuck'],
  'neck.extension': ['towel_look_up', 'chin_tuck', 'chair_back_arch'],
  'neck.lateral_flexion': ['upper_trapezius_stretch', 'neck_side_press'],
  'neck.rotation': ['neck_turn', 'chin_tuck'],
  'shoulder.flexion': ['kneeling_lat_stretch', 'wall_slide', 'prone_y_raise'],
  'shoulder.extension': ['stick_back_lift', 'seated_band_row'],
  'shoulder.abduction': ['stick_side_raise', 'wall_slide', 'diagonal_raise'],
  'shoulder.adduction': ['cross_body_stretch', 'blade_squeeze'],
  'shoulder.internal_rotation': ['towel_back_stretch', 'band_inward_turn'],
  'shoulder.external_rotation': ['doorway_chest_stretch', 'band_outward_turn'],
  'shoulder.horizontal_adduction': ['cross_body_stretch', 'wall_push_up'],
  'shoulder.horizontal_abduction': ['doorway_chest_stretch', 'blade_squeeze', 'seated_band_row'],
  'elbow.flexion': ['overhead_triceps_stretch', 'seated_curl'],
  'elbow.extension': ['elbow_hang', 'band_press_down'],
  'elbow.pronation': ['palm_down_stretch', 'hammer_turn'],
  'elbow.supination': ['palm_up_stretch', 'hammer_turn'],
  'wrist.flexion': ['wrist_extensor_stretch', 'wrist_curl'],
  'wrist.extension': ['wrist_flexor_stretch', 'slow_wrist_lowering'],
  'wrist.radial_deviation': ['wrist_side_glide', 'hammer_lift'],
  'wrist.ulnar_deviation': ['wrist_side_glide', 'hammer_lift'],
  'thoracic.flexion': ['cat_cow', 'rib_breathing'],
  'thoracic.extension': ['roller_back_arch', 'wall_stand', 'seated_band_row'],
  'thoracic.lateral_flexion': ['seated_side_reach', 'rib_breathing'],
  'thoracic.rotation': ['kneeling_trunk_turn', 'rib_breathing'],
  'lumbar.flexion': ['heel_sit_reach', 'lying_pelvic_tilt'],
  'lumbar.extension': ['prone_press_up', 'bird_dog', 'bridge'],
  'lumbar.lateral_flexion': ['standing_side_reach', 'knee_side_plank'],
  'lumbar.rotation': ['knee_roll', 'dead_bug'],
  'pelvis.hip_flexion': ['knee_to_chest', 'lying_march', 'hip_hinge'],
  'pelvis.hip_extension': ['kneeling_hip_flexor_stretch', 'single_leg_bridge'],
  'pelvis.hip_abduction': ['side_lunge_stretch', 'side_lying_leg_lift'],
  'pelvis.hip_adduction': ['outer_hip_stretch', 'knee_squeeze'],
  'pelvis.hip_internal_rotation': ['seated_hip_turn', 'side_lying_leg_lift'],
  'pelvis.hip_external_rotation': ['seated_figure_four', 'band_side_step'],
  'pelvis.straight_leg_raise': ['strap_hamstring_stretch', 'hip_hinge'],
  'knee.flexion': ['standing_quad_stretch', 'sit_to_stand'],
  'knee.extension': ['heel_prop', 'thigh_squeeze', 'seated_hamstring_stretch'],
  'ankle.dorsiflexion': ['wall_calf_stretch', 'toe_raise', 'single_leg_stance'],
  'ankle.plantarflexion': ['toe_point', 'heel_raise'],
  'ankle.inversion': ['ankle_side_rock', 'single_leg_stance'],
  'ankle.eversion': ['ankle_side_rock', 'band_foot_turn'],
  'ankle.lunge_dorsiflexion': ['knee_to_wall', 'heel_raise', 'single_leg_stance'],
};

const NECK_NERVE = ['lying_chin_nod', 'blade_squeeze'];
const SUBACROMIAL = ['band_outward_turn', 'blade_squeeze', 'pendulum'];
const TENNIS_ELBOW = ['slow_wrist_lowering', 'wrist_extensor_stretch', 'hammer_turn'];
const THORACIC_OUTLET = ['rib_breathing', 'blade_squeeze'];
const LUMBAR_NERVE = ['lying_pelvic_tilt', 'lying_march'];
const SACROILIAC = ['bridge', 'knee_squeeze', 'bird_dog'];
const KNEE_LIGAMENT = ['straight_leg_lift', 'single_leg_stance', 'bridge'];
const ANKLE_LIGAMENT = ['single_leg_stance', 'band_foot_turn', 'heel_raise'];

const FOR_CODE: Record<string, Remedy[]> = {
  'posture.shoulder_tilt': [
    {awayFromSide: 'upper_trapezius_stretch'},
    'wall_slide',
    'seated_band_row',
  ],
  'posture.pelvic_tilt': [
    'hip_hitch',
    {awayFromSide: 'standing_side_reach'},
    'side_lying_leg_lift',
  ],
  'posture.forward_head': ['chin_tuck', 'chair_back_arch', 'head_lift'],

  'dynamic.knee_valgus': ['band_side_step', 'mirror_knee_bend', 'single_leg_bridge'],
  'dynamic.trunk_lean': ['squat', 'knee_to_wall', 'bird_dog'],
  'dynamic.heel_rise': ['knee_to_wall', 'toe_raise', 'wall_calf_stretch'],
  'dynamic.pelvic_drop': ['side_lying_leg_lift', 'hip_hitch', 'side_plank'],

  'fitness.push_ups': ['knee_push_up', 'plank'],
  'fitness.sit_ups': ['curl_up', 'plank'],
  'fitness.sit_and_reach': ['strap_hamstring_stretch', 'heel_sit_reach', 'hip_hinge'],
  'fitness.step_test': ['brisk_walk', 'step_up'],
  'fitness.grip': ['ball_squeeze', 'loaded_carry'],
  'fitness.chair_stand': ['squat', 'seated_knee_straightening'],
  'fitness.arm_curl': ['seated_curl', 'seated_band_row'],
  'fitness.six_min_walk': ['brisk_walk', 'step_up'],
  'fitness.two_min_step': ['step_up', 'brisk_walk'],
  'fitness.chair_sit_and_reach': ['strap_hamstring_stretch', 'hip_hinge'],
  'fitness.back_scratch': ['towel_back_stretch', 'wall_slide'],
  'fitness.up_and_go': ['single_leg_stance', 'squat', 'side_lying_leg_lift'],

  'special.neck.spurling': NECK_NERVE,
  'special.neck.cervical_distraction': NECK_NERVE,
  'special.neck.upper_limb_neurodynamic_test_1': NECK_NERVE,
  'special.neck.rotation_under_60_degrees': ['neck_turn', 'chin_tuck'],
  'special.neck.flexion_rotation': ['chin_tuck', 'neck_turn'],
  'special.shoulder.neer': SUBACROMIAL,
  'special.shoulder.hawkins_kennedy': SUBACROMIAL,
  'special.shoulder.painful_arc': SUBACROMIAL,
  'special.shoulder.empty_can': ['band_outward_turn', 'blade_squeeze', 'diagonal_raise'],
  'special.shoulder.resisted_external_rotation': ['band_outward_turn', 'blade_squeeze'],
  'special.shoulder.obrien': ['blade_squeeze', 'band_outward_turn'],
  'special.shoulder.speed': ['blade_squeeze', 'band_outward_turn', 'seated_curl'],
  'special.elbow.cozen': TENNIS_ELBOW,
  'special.elbow.mill': TENNIS_ELBOW,
  'special.elbow.maudsley': TENNIS_ELBOW,
  'special.elbow.golfers_elbow_test': ['wrist_curl', 'wrist_flexor_stretch', 'hammer_turn'],
  'special.elbow.elbow_valgus_stress': ['wrist_curl', 'ball_squeeze'],
  'special.elbow.elbow_varus_stress': ['wrist_hold', 'ball_squeeze'],
  'special.elbow.tinel_at_the_cubital_tunnel': ['blade_squeeze'],
  'special.wrist.finkelstein': ['tendon_glide', 'wrist_hold'],
  'special.wrist.phalen': ['tendon_glide'],
  'special.wrist.tinel_at_the_carpal_tunnel': ['tendon_glide'],
  'special.wrist.tfcc_load': ['wrist_hold', 'ball_squeeze'],
  'special.thoracic.adams_forward_bend': ['wall_stand', 'knee_side_plank', 'bird_dog'],
  'special.thoracic.roos': THORACIC_OUTLET,
  'special.thoracic.adson': THORACIC_OUTLET,
  'special.thoracic.cervical_rotation_lateral_flexion': [
    'rib_breathing',
    {awayFromSide: 'upper_trapezius_stretch'},
  ],
  'special.lumbar.straight_leg_raise': LUMBAR_NERVE,
  'special.lumbar.slump': LUMBAR_NERVE,
  'special.lumbar.femoral_nerve_stretch': LUMBAR_NERVE,
  'special.lumbar.quadrant': ['lying_pelvic_tilt', 'dead_bug'],
  'special.lumbar.single_leg_extension': ['lying_march', 'lying_pelvic_tilt'],
  'special.lumbar.prone_instability': ['bird_dog', 'dead_bug', 'knee_side_plank'],
  'special.lumbar.schober': ['heel_sit_reach', 'lying_pelvic_tilt'],
  'special.pelvis.sacroiliac_distraction': SACROILIAC,
  'special.pelvis.thigh_thrust': SACROILIAC,
  'special.pelvis.sacroiliac_compression': SACROILIAC,
  'special.pelvis.sacral_thrust': SACROILIAC,
  'special.pelvis.faber': ['bridge', 'side_lying_leg_lift'],
  'special.pelvis.fadir': ['side_lying_leg_lift', 'bridge'],
  'special.pelvis.thomas': ['kneeling_hip_flexor_stretch', 'bridge', 'standing_pelvic_tilt'],
  'special.pelvis.trendelenburg': ['side_lying_leg_lift', 'hip_hitch'],
  'special.pelvis.ober': ['outer_hip_stretch', 'side_lying_leg_lift'],
  'special.knee.knee_valgus_stress': KNEE_LIGAMENT,
  'special.knee.knee_varus_stress': KNEE_LIGAMENT,
  'special.knee.mcmurray': ['straight_leg_lift', 'heel_slide', 'single_leg_stance'],
  'special.knee.patellar_apprehension': ['thigh_squeeze', 'side_lying_leg_lift'],
  'special.knee.squat_pain': ['band_side_step', 'straight_leg_lift', 'step_down'],
  'special.knee.noble_compression': ['band_side_step', 'hip_hitch', 'outer_hip_stretch'],
  'special.ankle.ankle_anterior_drawer': ANKLE_LIGAMENT,
  'special.ankle.talar_tilt': ANKLE_LIGAMENT,
  'special.ankle.tinel_at_the_tarsal_tunnel': ['seated_heel_raise', 'heel_to_toe_stand'],
  'special.ankle.windlass': ['wall_calf_stretch', 'single_leg_heel_raise'],
};

/**
 * For a trainer's own finding, and for a referral once it is cleared. The rules cannot know the
 * cause, so these are each region's gentlest, and none is a stretch.
 */
const FOR_REGION: Record<Area, Remedy[]> = {
  neck: ['lying_chin_nod', 'blade_squeeze'],
  shoulder: ['blade_squeeze', 'wall_outward_press'],
  elbow: ['ball_squeeze'],
  wrist: ['tendon_glide'],
  thoracic: ['rib_breathing', 'blade_squeeze'],
  lumbar: ['lying_pelvic_tilt', 'lying_march'],
  pelvis: ['bridge', 'lying_pelvic_tilt'],
  knee: ['thigh_squeeze', 'heel_to_toe_stand'],
  ankle: ['seated_heel_raise', 'heel_to_toe_stand'],
  general: ['brisk_walk'],
};

/** For a client with no findings. */
export const MAINTENANCE = [
  'single_leg_stance',
  'kneeling_trunk_turn',
  'kneeling_hip_flexor_stretch',
  'squat',
  'knee_push_up',
];

export function remediesForCode(code: string): Remedy[] | undefined {
  const [area, , ...movement] = code.split('.');
  return area === 'rom' ? FOR_MOVEMENT[movement.join('.')] : FOR_CODE[code];
}

/** The most useful first. */
export function remediesFor(finding: Finding): Remedy[] {
  const specific = finding.source === 'rule' ? remediesForCode(finding.code) : undefined;
  return specific ?? FOR_REGION[finding.region];
}

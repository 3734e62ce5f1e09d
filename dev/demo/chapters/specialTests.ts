import type {Region, Side, ValueInput} from '@plumbline/core';
import {mapValues} from 'es-toolkit';
import type {Demo} from '../demo';
import type {StoryClient} from '../story';

type Outcome = Pick<ValueInput<'specialTests'>, 'result' | 'pain' | 'refers'>;

const NEGATIVE: Outcome = {result: 'neg'};
const positive = (pain: number, refers: boolean | null = null): Outcome => ({
  result: 'pos',
  pain,
  refers,
});

function examine(client: StoryClient, daysAgo: number, outcomes: Record<string, Outcome>): string {
  const specialTests = mapValues(outcomes, (outcome, key) => {
    const [region, name, side = 'none'] = key.split('.') as [Region, string, Side?];
    return {region, testName: `${region}.${name}`, side, ...outcome};
  });
  return client.assess({type: 'special'}, daysAgo, {specialTests});
}

export function addSpecialTests({cast, dayAgo}: Demo): void {
  const firstVisit = examine(cast.minjun, 84, {
    'shoulder.neer.R': positive(5),
    'shoulder.hawkins_kennedy.R': positive(6),
    'shoulder.painful_arc.R': positive(4),
    'shoulder.empty_can.R': NEGATIVE,
    'shoulder.resisted_external_rotation.R': NEGATIVE,
    'shoulder.drop_arm.R': NEGATIVE,
  });
  const winging = cast.minjun.add('findings', {
    assessmentId: firstVisit,
    region: 'shoulder',
    side: 'R',
    severity: 'mild',
    description: 'Shoulder blade wings as the arm comes down',
  });
  cast.minjun.fill(firstVisit, {
    reviews: {[winging]: {severitySeen: 'mild', clearedOn: dayAgo(14)}},
  });
  examine(cast.minjun, 14, {
    'shoulder.neer.R': NEGATIVE,
    'shoulder.hawkins_kennedy.R': positive(2),
    'shoulder.painful_arc.R': NEGATIVE,
  });

  const sprain = examine(cast.tomas, 45, {
    'ankle.ottawa_ankle_and_foot_rules.L': positive(6),
    'ankle.ankle_anterior_drawer.L': positive(3, false),
    'ankle.squeeze.L': NEGATIVE,
    'ankle.thompson.L': NEGATIVE,
  });
  cast.tomas.fill(sprain, {
    reviews: {
      'special.ankle.ottawa_ankle_and_foot_rules:L': {
        severitySeen: 'severe',
        clearedOn: dayAgo(43),
        clearanceNote: 'Dr Amin: no fracture on the X-ray. Load as pain allows.',
      },
    },
  });
  examine(cast.tomas, 17, {
    'ankle.ottawa_ankle_and_foot_rules.L': NEGATIVE,
    'ankle.ankle_anterior_drawer.L': positive(0, false),
    'ankle.talar_tilt.L': NEGATIVE,
  });

  examine(cast.noor, 2, {
    'knee.squat_pain.R': positive(5),
    'knee.squat_pain.L': NEGATIVE,
    'knee.sweep.R': positive(2),
    'knee.lachman.R': NEGATIVE,
    'knee.mcmurray.R': NEGATIVE,
    'pelvis.trendelenburg.R': positive(0, false),
  });
  examine(cast.ana, 118, {
    'neck.flexion_rotation.R': positive(3, false),
    'neck.spurling.L': NEGATIVE,
    'neck.spurling.R': NEGATIVE,
  });
  examine(cast.priya, 20, {
    'knee.noble_compression.L': positive(5),
    'knee.mcmurray.L': NEGATIVE,
    'pelvis.ober.L': positive(0),
    'pelvis.ober.R': NEGATIVE,
  });
  examine(cast.jonas, 5, {
    'elbow.cozen.R': positive(5),
    'elbow.mill.R': positive(3),
    'elbow.golfers_elbow_test.R': NEGATIVE,
  });
  examine(cast.grace, 9, {
    'lumbar.prone_instability': positive(3),
    'lumbar.slump.L': NEGATIVE,
    'lumbar.slump.R': NEGATIVE,
  });
}

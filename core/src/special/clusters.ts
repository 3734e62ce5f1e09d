import {uniq} from 'es-toolkit';
import type {Region, Side, SpecialTestResult} from '../records';

export interface TestCluster {
  key: string;
  region: Region;
  tests: string[];
  /** The number of positives at which its authors count it as met. */
  threshold: number;
  /** Meeting it answers its tests' referral questions with Yes. */
  refers: boolean;
}

function cluster(
  key: string,
  region: Region,
  names: string[],
  {threshold = names.length, refers = false} = {},
): TestCluster {
  return {key, region, tests: names.map(name => `${region}.${name}`), threshold, refers};
}

/** Only published clusters whose every item is one of the app's tests. */
export const TEST_CLUSTERS: readonly TestCluster[] = [
  cluster(
    'wainner',
    'neck',
    [
      'spurling',
      'cervical_distraction',
      'upper_limb_neurodynamic_test_1',
      'rotation_under_60_degrees',
    ],
    {threshold: 3, refers: true},
  ),
  cluster(
    'michener',
    'shoulder',
    ['neer', 'hawkins_kennedy', 'painful_arc', 'empty_can', 'resisted_external_rotation'],
    {threshold: 3},
  ),
  cluster('park_subacromial', 'shoulder', [
    'hawkins_kennedy',
    'painful_arc',
    'resisted_external_rotation',
  ]),
  cluster('park_cuff_tear', 'shoulder', ['painful_arc', 'drop_arm', 'resisted_external_rotation']),
  cluster('scaphoid', 'wrist', [
    'snuffbox_tenderness',
    'scaphoid_tubercle_tenderness',
    'thumb_axial_compression',
  ]),
  cluster(
    'laslett',
    'pelvis',
    ['sacroiliac_distraction', 'thigh_thrust', 'sacroiliac_compression', 'sacral_thrust'],
    {threshold: 2},
  ),
];

export interface ClusterTally {
  cluster: TestCluster;
  side: Side;
  positive: number;
  negative: number;
  notDone: number;
  /** `open` while the tests not done could still meet it: not done is not negative. */
  verdict: 'met' | 'open' | 'notMet';
}

/** A test without a side counts for either side. */
export function countsToward(
  result: SpecialTestResult,
  {cluster, side}: Pick<ClusterTally, 'cluster' | 'side'>,
): boolean {
  return cluster.tests.includes(result.testName) && [side, 'none'].includes(result.side);
}

/** One tally for each cluster and side that has a positive in one visit's results. */
export function tallyClusters(results: readonly SpecialTestResult[]): ClusterTally[] {
  return TEST_CLUSTERS.flatMap(cluster => {
    const done = results.filter(
      ({testName, result}) => result !== 'not_done' && cluster.tests.includes(testName),
    );
    const tested = uniq(done.map(({side}) => side)).filter(side => side !== 'none');
    const sides: Side[] = tested.length > 0 ? tested.sort() : ['none'];
    return sides.map((side): ClusterTally => {
      const counted = done.filter(result => countsToward(result, {cluster, side}));
      const positive = counted.filter(({result}) => result === 'pos').length;
      const notDone = cluster.tests.length - counted.length;
      const unmet = positive + notDone >= cluster.threshold ? 'open' : 'notMet';
      return {
        cluster,
        side,
        positive,
        negative: counted.length - positive,
        notDone,
        verdict: positive >= cluster.threshold ? 'met' : unmet,
      };
    });
  }).filter(({positive}) => positive > 0);
}

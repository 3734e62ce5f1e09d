import type {Evaluation, FindingDraft, RuleSet} from '../analysis/ruleSet';
import type {Measurement, Region} from '../records';
import {
  derivedMeasurement,
  derivedProblems,
  landmarkProblems,
  markedMediaOf,
  type MarkedPicture,
} from './picture';
import {
  POSTURE_LIMITS,
  POSTURE_METRICS,
  postureLandmarks,
  readPostureSet,
  type PostureMetric,
  type PostureReading,
} from './readings';

export const POSTURE_FINDING_CODES = [
  'posture.forward_head',
  'posture.shoulder_tilt',
  'posture.pelvic_tilt',
] as const;

const REGIONS: Record<PostureMetric, Region> = {
  ear_tilt: 'neck',
  forward_head: 'neck',
  shoulder_tilt: 'shoulder',
  pelvic_tilt: 'pelvis',
  knee_tilt: 'knee',
  ankle_tilt: 'ankle',
};

/** A line's measurement key, which is also its topic and its finding's code. */
const keyOf = (metric: PostureMetric): string => `posture.${metric}`;

export function postureMetricOf(key: string): PostureMetric | undefined {
  return POSTURE_METRICS.find(metric => keyOf(metric) === key);
}

function findingsOf({metric, value, unit, verdict}: PostureReading): FindingDraft[] {
  const limits = POSTURE_LIMITS[metric];
  if (!limits || !verdict || verdict === 'good') return [];
  const higherSide = value > 0 ? 'R' : 'L';
  return [
    {
      code: keyOf(metric),
      topic: keyOf(metric),
      region: REGIONS[metric],
      side: unit === 'deg' ? higherSide : 'none',
      severity: verdict,
      figures: {value: Math.abs(value), limit: limits[0]},
    },
  ];
}

function measurementOf(reading: PostureReading): Measurement {
  const normHigh = POSTURE_LIMITS[reading.metric]?.[0] ?? null;
  const normLow = normHigh !== null && reading.unit === 'deg' ? -normHigh : null;
  return derivedMeasurement(keyOf(reading.metric), reading, {normLow, normHigh});
}

export function evaluatePosture(pictures: MarkedPicture[]): Evaluation {
  const readings = readPostureSet(pictures);
  return {
    findings: readings.flatMap(findingsOf),
    measurements: readings.map(measurementOf),
    topics: readings.map(({metric}) => keyOf(metric)),
  };
}

export const postureRules: RuleSet = {
  accepts: {
    landmarks: (set, subject) => landmarkProblems(set, subject, postureLandmarks),
    measurements: value => (postureMetricOf(value.key) ? derivedProblems(value) : {key: 'unknown'}),
  },
  evaluate: subject => evaluatePosture(markedMediaOf(subject)),
};

import type {Evaluation, FindingDraft, RuleSet, Subject} from '../analysis/ruleSet';
import {
  derivedMeasurement,
  derivedProblems,
  landmarkProblems,
  markedMediaOf,
  type MarkedPicture,
} from '../posture/picture';
import {isSideView} from '../posture/views';
import {
  dynamicTestSchema,
  type Assessment,
  type DynamicTest,
  type FieldProblems,
  type Measurement,
  type Region,
  type Side,
} from '../records';
import {
  DYNAMIC_LIMITS,
  dynamicLandmarks,
  readDynamic,
  type DynamicMetric,
  type DynamicReading,
} from './readings';

export const DYNAMIC_FINDING_CODES = [
  'dynamic.knee_valgus',
  'dynamic.trunk_lean',
  'dynamic.heel_rise',
  'dynamic.pelvic_drop',
] as const;

type Code = (typeof DYNAMIC_FINDING_CODES)[number];

const REGIONS: Record<Code, Region> = {
  'dynamic.knee_valgus': 'knee',
  'dynamic.trunk_lean': 'lumbar',
  'dynamic.heel_rise': 'ankle',
  'dynamic.pelvic_drop': 'pelvis',
};

/** What the trainer saw by eye. Each is stored as a count of 1 under `dynamicCheckKey`. */
export const DYNAMIC_CHECKS = ['heel_rise', 'knee_cave', 'pelvic_drop'] as const;
export type DynamicCheck = (typeof DYNAMIC_CHECKS)[number];

export const dynamicCheckKey = (check: DynamicCheck): string => `dynamic.${check}`;

export function dynamicCheckOf(key: string): DynamicCheck | undefined {
  return DYNAMIC_CHECKS.find(check => dynamicCheckKey(check) === key);
}

export function seenDynamicChecks(measurements: Measurement[]): DynamicCheck[] {
  return DYNAMIC_CHECKS.filter(check =>
    measurements.some(({key, value}) => key === dynamicCheckKey(check) && value === 1),
  );
}

/**
 * The faults that were looked for, so that a switch left off means "not seen". A clip from the side
 * shows only the heel. With no clip, any switch that is on says that the trainer watched by eye.
 */
export function watchedDynamicChecks(
  clips: MarkedPicture[],
  measurements: Measurement[],
): DynamicCheck[] {
  const answered = measurements.flatMap(({key}) => dynamicCheckOf(key) ?? []);
  const isInView = (check: DynamicCheck): boolean =>
    clips.length === 0
      ? answered.length > 0
      : check === 'heel_rise' || clips.some(({view}) => !isSideView(view));
  return DYNAMIC_CHECKS.filter(check => answered.includes(check) || isInView(check));
}

export interface DynamicTrial {
  test: DynamicTest;
  side: Side;
}

/** An assessment that names neither is a squat on both legs. */
export function dynamicTrialOf({dynamicTest, side}: Assessment): DynamicTrial {
  return {test: dynamicTest ?? 'squat', side: side === 'none' ? 'both' : side};
}

/** `dynamic.squat.knee_valgus.L`: one test's figures are never compared with another's. */
function keyOf(trial: DynamicTrial, name: DynamicMetric | DynamicCheck, ownSide: Side): string {
  const side = ownSide === 'none' ? trial.side : ownSide;
  return `dynamic.${trial.test}.${name}${side === 'both' ? '' : `.${side}`}`;
}

const ANGLE_KEY = new RegExp(
  `^dynamic\\.(${dynamicTestSchema.options.join('|')})\\.(${Object.keys(DYNAMIC_LIMITS).join('|')})(\\.[LR])?$`,
);

export function dynamicAngleOf(key: string): {test: DynamicTest; metric: DynamicMetric} | null {
  const match = ANGLE_KEY.exec(key);
  return match && {test: match[1] as DynamicTest, metric: match[2] as DynamicMetric};
}

function angleFindings(trial: DynamicTrial, reading: DynamicReading): FindingDraft[] {
  const {metric, side, value, verdict} = reading;
  if (metric === 'depth' || !verdict || verdict === 'good') return [];
  const code: Code = `dynamic.${metric}`;
  return [
    {
      code,
      topic: keyOf(trial, metric, side),
      region: REGIONS[code],
      side,
      severity: verdict,
      figures: {test: trial.test, value, limit: DYNAMIC_LIMITS[metric][0]},
    },
  ];
}

/** The finding's side is the test's own, which in a pelvic drop is the standing leg. */
function checkFinding(trial: DynamicTrial, check: DynamicCheck): FindingDraft {
  const code: Code = check === 'knee_cave' ? 'dynamic.knee_valgus' : `dynamic.${check}`;
  return {
    code,
    topic: keyOf(trial, check, 'none'),
    region: REGIONS[code],
    side: trial.side,
    severity: 'mild',
    figures: {test: trial.test, seen: true},
  };
}

function evaluate(subject: Subject): Evaluation {
  const trial = dynamicTrialOf(subject.assessment);
  const clips = markedMediaOf(subject);
  const readings = new Map<string, DynamicReading>();
  for (const reading of clips.flatMap(clip => readDynamic(clip, trial.side))) {
    const key = keyOf(trial, reading.metric, reading.side);
    if (reading.value > (readings.get(key)?.value ?? -Infinity)) readings.set(key, reading);
  }

  const checks = subject.body.measurements.filter(({key}) => dynamicCheckOf(key));
  const measured = [...readings.values()].flatMap(reading => angleFindings(trial, reading));
  const seen = seenDynamicChecks(checks).map(check => checkFinding(trial, check));
  const isAmong = (findings: FindingDraft[], {code}: FindingDraft): boolean =>
    findings.some(other => other.code === code);

  return {
    findings: [
      ...measured.map(finding =>
        isAmong(seen, finding) ? {...finding, figures: {...finding.figures, seen: true}} : finding,
      ),
      ...seen.filter(finding => !isAmong(measured, finding)),
    ],
    measurements: [
      ...checks,
      ...[...readings].map(([key, reading]) =>
        derivedMeasurement(key, reading, {
          normLow: null,
          normHigh: DYNAMIC_LIMITS[reading.metric]?.[0] ?? null,
        }),
      ),
    ],
    topics: [
      ...readings.keys(),
      ...watchedDynamicChecks(clips, checks).map(check => keyOf(trial, check, 'none')),
    ],
  };
}

function checkProblems({key, value, unit}: Measurement): FieldProblems {
  if (!dynamicCheckOf(key)) return {key: 'unknown'};
  if (unit !== 'count') return {unit: 'invalid'};
  return value === 0 || value === 1 ? {} : {value: 'out_of_range'};
}

export const dynamicRules: RuleSet = {
  accepts: {
    landmarks: (set, subject) =>
      landmarkProblems(set, subject, view => dynamicLandmarks(view, 'both')),
    measurements: value => (dynamicAngleOf(value.key) ? derivedProblems : checkProblems)(value),
  },
  evaluate,
};

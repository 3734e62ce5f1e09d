import {compact, round} from 'es-toolkit';
import type {Evaluation, FindingDraft, RuleSet} from '../analysis/ruleSet';
import type {FieldProblems, Measurement} from '../records';
import {
  ROM_ASYMMETRY_LIMITS,
  isPossibleRom,
  romAsymmetryVerdict,
  romLimits,
  romVerdict,
} from './grading';
import {
  ROM_MOVEMENTS,
  parseRomKey,
  romTargetsOf,
  type RomMovement,
  type RomTarget,
} from './movements';

const GRADES = {normal: 'normal', mild: 'below', moderate: 'low'} as const;

const shortfallCode = ({key, rule}: RomMovement): string =>
  `rom.${rule === 'deficit' ? 'deficit' : 'limited'}.${key}`;
const asymmetryCode = ({key}: RomMovement): string => `rom.asymmetry.${key}`;
const asymmetryTopic = ({key}: RomMovement): string => `${key}.symmetry`;

export const ROM_FINDING_CODES: string[] = ROM_MOVEMENTS.flatMap(movement =>
  compact([
    movement.normal !== null && shortfallCode(movement),
    movement.sided && asymmetryCode(movement),
  ]),
);

function shortfallOf(
  {key, movement, side}: RomTarget,
  {value, painful}: Measurement,
): FindingDraft | null {
  const severity = romVerdict(movement, value);
  const limits = romLimits(movement);
  if (!limits || !severity || severity === 'normal') return null;
  return {
    code: shortfallCode(movement),
    topic: key,
    region: movement.region,
    side,
    severity,
    figures: {value, normal: movement.normal ?? 0, limit: limits.mild, painful},
  };
}

function asymmetryOf(movement: RomMovement, left: number, right: number): FindingDraft | null {
  const difference = round(Math.abs(left - right), 6);
  const severity = romAsymmetryVerdict(difference);
  if (severity === 'normal') return null;
  // The smaller side is straight, so the difference comes from the other going past straight.
  const pastStraight =
    movement.rule === 'deficit' && romVerdict(movement, Math.min(left, right)) === 'normal';
  return {
    code: asymmetryCode(movement),
    topic: asymmetryTopic(movement),
    region: movement.region,
    side: left < right ? 'L' : 'R',
    severity,
    figures: {
      left,
      right,
      difference,
      limit: ROM_ASYMMETRY_LIMITS.mild,
      ...(pastStraight && {pastStraight}),
    },
  };
}

function withNorm({movement}: RomTarget, measurement: Measurement): Measurement {
  const verdict = romVerdict(movement, measurement.value);
  return {
    ...measurement,
    normLow: verdict && 0,
    normHigh: movement.normal,
    grade: verdict && GRADES[verdict],
  };
}

/** Grades the values of one visit. Findings come in the order of the movements. */
export function evaluateRom(values: Measurement[]): Evaluation {
  const byKey = new Map(values.map(measurement => [measurement.key, measurement]));
  const findings: (FindingDraft | null)[] = [];
  const measurements: Measurement[] = [];
  const topics: string[] = [];

  for (const movement of ROM_MOVEMENTS) {
    const targets = romTargetsOf(movement);
    for (const target of targets) {
      const measurement = byKey.get(target.key);
      if (!measurement) continue;
      measurements.push(withNorm(target, measurement));
      topics.push(target.key);
      findings.push(shortfallOf(target, measurement));
    }
    const [left, right] = targets.map(({key}) => byKey.get(key));
    if (left && right) {
      topics.push(asymmetryTopic(movement));
      findings.push(asymmetryOf(movement, left.value, right.value));
    }
  }
  return {findings: compact(findings), measurements, topics};
}

export function romValueProblems({
  key,
  value,
  unit,
}: Pick<Measurement, 'key' | 'value' | 'unit'>): FieldProblems {
  const target = parseRomKey(key);
  if (!target) return {key: 'unknown'};
  if (unit !== 'deg') return {unit: 'invalid'};
  return isPossibleRom(target.movement, value) ? {} : {value: 'out_of_range'};
}

export const romRules: RuleSet = {
  accepts: {measurements: romValueProblems},
  evaluate: ({body}) => evaluateRom(body.measurements),
};

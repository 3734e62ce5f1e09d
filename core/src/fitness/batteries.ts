import {ageOn, type Day} from '../calendar';
import {bodyOf, newestFirst, type Assessment, type Bundle, type Unit} from '../records';

export const FITNESS_BATTERIES = {
  fitness_general: ['push_ups', 'sit_ups', 'sit_and_reach', 'step_test', 'grip'],
  fitness_senior: [
    'chair_stand',
    'arm_curl',
    'six_min_walk',
    'two_min_step',
    'chair_sit_and_reach',
    'back_scratch',
    'up_and_go',
  ],
} as const;

export type FitnessBattery = keyof typeof FITNESS_BATTERIES;
export type FitnessTest = (typeof FITNESS_BATTERIES)[FitnessBattery][number];

type Bounds = readonly [least: number, most: number];

interface FitnessTestFacts {
  unit: Exclude<Unit, 'deg' | 'percent'>;
  /** 1 where a higher score is better, and -1 where a lower one is. */
  direction: 1 | -1;
  possible: Bounds;
  likely: Bounds;
}

/** The bounds are our own judgement, in metric units and with the toes at 0. */
export const FITNESS_TESTS: Record<FitnessTest, FitnessTestFacts> = {
  push_ups: {unit: 'count', direction: 1, possible: [0, 200], likely: [0, 80]},
  sit_ups: {unit: 'count', direction: 1, possible: [0, 120], likely: [0, 75]},
  sit_and_reach: {unit: 'cm', direction: 1, possible: [-50, 50], likely: [-26, 30]},
  step_test: {unit: 'bpm', direction: -1, possible: [30, 220], likely: [50, 180]},
  grip: {unit: 'kg', direction: 1, possible: [0, 120], likely: [5, 80]},
  chair_stand: {unit: 'count', direction: 1, possible: [0, 60], likely: [0, 30]},
  arm_curl: {unit: 'count', direction: 1, possible: [0, 60], likely: [0, 35]},
  six_min_walk: {unit: 'm', direction: 1, possible: [0, 1200], likely: [100, 850]},
  two_min_step: {unit: 'count', direction: 1, possible: [0, 250], likely: [15, 160]},
  chair_sit_and_reach: {unit: 'cm', direction: 1, possible: [-60, 50], likely: [-35, 30]},
  back_scratch: {unit: 'cm', direction: 1, possible: [-80, 30], likely: [-45, 15]},
  up_and_go: {unit: 's', direction: -1, possible: [2, 120], likely: [3, 20]},
};

const SENIOR_AGE = 60;

export function suggestedBattery(age: number): FitnessBattery {
  return age >= SENIOR_AGE ? 'fitness_senior' : 'fitness_general';
}

export function isFitnessBattery(type: string): type is FitnessBattery {
  return Object.hasOwn(FITNESS_BATTERIES, type);
}

/** The named assessment's battery, or else the one under way today, or else the one for the age. */
export function openingBattery(bundle: Bundle, today: Day, assessmentId?: string): FitnessBattery {
  const isUnderWay = ({id, status, date}: Assessment): boolean =>
    status === 'draft' && date === today && bodyOf(bundle, id).measurements.length > 0;
  const opened = bundle.assessments
    .filter(assessmentId ? ({id}) => id === assessmentId : isUnderWay)
    .sort(newestFirst)
    .map(({type}) => type)
    .find(isFitnessBattery);
  return opened ?? suggestedBattery(ageOn(bundle.client.birthDate, today));
}

import type {Pose} from '../../figure';
import type {Area, Category, ProgramItem, Region} from '../../records';

export type Dose = Pick<ProgramItem, 'sets' | 'reps' | 'holdSec'>;

/** A built-in exercise. Its name and steps are in the app's `exercises` strings, under its id. */
export interface LibraryExercise {
  id: string;
  category: Category;
  targetRegion: Area;
  /** Other regions that it loads or stretches. What rules them out rules it out. */
  alsoLoads: readonly Region[];
  /** What a side means: the limb that works, or the way the spine moves. Null if it has none. */
  sided: 'limb' | 'direction' | null;
  dose: Dose;
  poses: {start: Pose; end: Pose};
  /** The ids of all its versions, its own included, easiest first. */
  ladder: readonly string[];
}

export const ON_HANDS_AND_KNEES = [
  'shoulder',
  'elbow',
  'wrist',
  'pelvis',
  'knee',
  'ankle',
] as const;

type Traits = Partial<Pick<LibraryExercise, 'alsoLoads' | 'sided'>>;

interface Rung extends Traits {
  id: string;
  dose: Dose;
  start: Pose;
  /** Only what differs from the start. */
  end: Pose;
}

export function reps(sets: number, count: number, holdSec: number | null = null): Dose {
  return {sets, reps: count, holdSec};
}

export function hold(sets: number, holdSec: number): Dose {
  return {sets, reps: null, holdSec};
}

type LadderMaker = (category: Category, shared: Traits, ...rungs: Rung[]) => LibraryExercise[];

/** Makes a region's ladders: exercises with one purpose, from the easiest to the hardest. */
export function laddersFor(targetRegion: Area): LadderMaker {
  return (category, shared, ...rungs) =>
    rungs.map(({start, end, ...rung}) => ({
      category,
      targetRegion,
      alsoLoads: [],
      sided: null,
      ...shared,
      ...rung,
      poses: {start, end: {...start, ...end}},
      ladder: rungs.map(({id}) => id),
    }));
}

import {
  FITNESS_TESTS,
  readTypedScore,
  scoreScale,
  type FitnessTest,
  type ScoreScale,
  type TypedScore,
} from '@plumbline/core';
import {useState} from 'react';
import type {AssessmentDraft} from '../../hooks/assessments';
import {usePreference, useRemembered} from '../../hooks/preferences';

interface Typing extends TypedScore {
  text: string;
  /** What was stored when this edit began. It stays stored while the text is in doubt. */
  before: number | null;
  saveFailed?: boolean;
}

export interface ScoreEntry {
  text: string;
  /** The score to grade: null while the field is blank, refused or unfinished. */
  value: number | null;
  /** What to tell the trainer now. */
  notice: TypedScore['doubt'] | 'save_failed';
  /** What the reading is for a score of 0: where the reach box has the toes. */
  zeroAt: number;
  type: (text: string) => void;
  /** Ends an edit, after which any doubt about it is shown. */
  settle: () => void;
  /** Stores an unlikely score, or one that failed to save. */
  keep: () => void;
}

interface ScoreForm {
  entryOf: (test: FitnessTest) => ScoreEntry;
  /** The tests whose typed text is not stored. */
  unsaved: FitnessTest[];
  chooseBox: (toesAt: number) => void;
}

/** The fields of both batteries. Every keystroke that leaves a sound score is stored. */
export function useScoreForm(draft: AssessmentDraft): ScoreForm {
  const units = usePreference('units');
  const [boxToes, rememberBox] = useRemembered('fitness.reachBoxToes', 0);
  const [typings, setTypings] = useState<Partial<Record<FitnessTest, Typing>>>({});

  const zeroOf = (test: FitnessTest): number => (test === 'sit_and_reach' ? boxToes : 0);
  const storedOf = (test: FitnessTest): number | null =>
    draft.body.measurements.find(({key}) => key === test)?.value ?? null;

  function amend(test: FitnessTest, change: (typing: Typing) => Partial<Typing>): void {
    setTypings(all => (all[test] ? {...all, [test]: {...all[test], ...change(all[test])}} : all));
  }

  async function store(test: FitnessTest, value: number | null): Promise<void> {
    const measured = value === null ? null : {value, unit: FITNESS_TESTS[test].unit};
    if (!(await draft.put('measurements', test, measured))) amend(test, () => ({saveFailed: true}));
  }

  function type(test: FitnessTest, text: string, scale: ScoreScale): void {
    const last = typings[test];
    const before = last ? last.before : storedOf(test);
    const typed = readTypedScore(test, text, scale);
    setTypings(all => ({...all, [test]: {...typed, text, before}}));
    // Typing 150 passes through 15, which must not stay behind once 150 is refused.
    const wanted = typed.doubt ? before : typed.value;
    const lastWanted = last && !last.doubt ? last.value : before;
    if (wanted !== lastWanted || last?.saveFailed) void store(test, wanted);
  }

  function entryOf(test: FitnessTest): ScoreEntry {
    const scale = scoreScale(test, units, zeroOf(test));
    const textOf = (value: number | null): string =>
      value === null ? '' : String(scale.toReading(value));
    const stored = storedOf(test);
    const {
      text = textOf(stored),
      value = stored,
      doubt,
      mayBeUnfinished,
      saveFailed,
    } = typings[test] ?? {};
    const notice = mayBeUnfinished ? undefined : doubt;
    return {
      text,
      value: !doubt || notice === 'unlikely' ? value : null,
      notice: notice ?? (saveFailed && !doubt ? 'save_failed' : undefined),
      zeroAt: zeroOf(test),
      type: next => type(test, next, scale),
      settle: () =>
        amend(test, typing =>
          typing.doubt
            ? {mayBeUnfinished: false}
            : {text: textOf(typing.value), before: typing.value},
        ),
      keep: () => {
        amend(test, () => ({doubt: undefined, saveFailed: false, before: value}));
        void store(test, value);
      },
    };
  }

  return {
    entryOf,
    unsaved: (Object.keys(typings) as FitnessTest[]).filter(
      test => typings[test]?.doubt ?? typings[test]?.saveFailed,
    ),
    chooseBox: toesAt => {
      rememberBox(toesAt);
      // A reading typed just now was taken on this box. An older score only changes how it reads.
      const text = typings.sit_and_reach?.text;
      if (text) type('sit_and_reach', text, scoreScale('sit_and_reach', units, toesAt));
    },
  };
}

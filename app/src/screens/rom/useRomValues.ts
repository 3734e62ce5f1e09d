import {
  nextRomTarget,
  romTargetsOf,
  signedRom,
  type Measurement,
  type RomEntry,
} from '@plumbline/core';
import {pick} from 'es-toolkit';
import {showToast} from '../../components/toast';
import {useVoice} from '../../hooks/useVoice';
import {
  romCapture,
  type RomCapture,
  type RomMarks,
  type UnsavedRom,
} from '../../store/romCaptureSlice';
import {useAppDispatch} from '../../store/store';
import {useToastEndsWithScreen} from '../assessments/useToastEndsWithScreen';
import {angleWords, sidedName} from './wording';

const STORED_FIELDS = ['value', 'unit', 'source', 'mode', 'painful', 'readings'] as const;

export type RomValue = Pick<Measurement, (typeof STORED_FIELDS)[number]>;

/** Stores a value, or removes it when given null. It shows its own failure, and then gives false. */
export type SaveRomValue = (key: string, value: RomValue | null) => Promise<boolean>;

export interface RomValueActions {
  /** The chosen measurement's stored value, unless it is being taken again. */
  settled: Measurement | undefined;
  marks: RomMarks;
  mark: (changes: Partial<RomMarks>) => void;
  /** Saves a value, first asking if there is a doubt. */
  offer: (entry: RomEntry, source: UnsavedRom['source']) => void;
  keep: (unsaved: UnsavedRom) => Promise<void>;
  retake: () => void;
  remove: () => Promise<void>;
}

function marksOf({mode, painful, value}: Measurement): RomMarks {
  return {mode: mode ?? 'active', painful, offStraight: value > 0 ? 'past' : 'short'};
}

/** What the trainer can do with the chosen measurement's value. */
export function useRomValues(
  capture: RomCapture,
  values: Measurement[],
  save: SaveRomValue,
): RomValueActions {
  const dispatch = useAppDispatch();
  const voice = useVoice();
  const {target} = capture;
  const {key, movement} = target;
  const stored = values.find(value => value.key === key);
  const settled = capture.retaking || capture.unsaved ? undefined : stored;
  const marks = settled ? marksOf(settled) : capture.marks;
  const name = sidedName(movement.key, target.side, voice);
  useToastEndsWithScreen();

  async function undo(): Promise<void> {
    if (await save(key, stored ? pick(stored, STORED_FIELDS) : null))
      dispatch(romCapture.saveUndone(target));
  }

  async function keep(unsaved: Omit<UnsavedRom, 'stage'>): Promise<void> {
    const {value, readings, source} = unsaved;
    const {mode, painful} = marks;
    dispatch(romCapture.valueHeld({...unsaved, stage: 'saving'}));
    if (!(await save(key, {value, unit: 'deg', source, mode, painful, readings}))) {
      dispatch(romCapture.saveFailed());
      return;
    }
    const ownSet = capture.set?.some(each => each.key === key) ? capture.set : null;
    const run = ownSet ?? (capture.handsFree ? romTargetsOf(movement) : []);
    dispatch(romCapture.valueSaved(nextRomTarget(run, target, values) ?? target));
    showToast(voice.t('rom:savedValue', {name, angle: angleWords(movement, value, voice)}), undo);
  }

  return {
    settled,
    marks,
    mark: changes => {
      const {offStraight, ...rest} = {...marks, ...changes};
      dispatch(romCapture.marked({offStraight, ...rest}));
      if (!settled) return;
      const value = signedRom(movement, Math.abs(settled.value), offStraight);
      void save(key, {...pick(settled, STORED_FIELDS), ...rest, value});
    },
    offer: (entry, source) => {
      if (entry.doubt) dispatch(romCapture.valueHeld({...entry, source, stage: 'asking'}));
      else void keep({...entry, source});
    },
    keep,
    retake: () => void dispatch(romCapture.retakeStarted(marks)),
    remove: async () => {
      if (await save(key, null)) showToast(voice.t('rom:removedValue', {name}), undo);
    },
  };
}

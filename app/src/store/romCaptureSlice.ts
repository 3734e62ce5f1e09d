import {
  romMovement,
  romTarget,
  type Measurement,
  type MeterEvent,
  type OffStraight,
  type ReadingOutcome,
  type RomEntry,
  type RomTarget,
} from '@plumbline/core';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** What the trainer says about a value, as against what the sensor does. */
export interface RomMarks {
  mode: NonNullable<Measurement['mode']>;
  painful: boolean;
  offStraight: OffStraight;
}

/** A value that has been taken and is not stored yet. */
export interface UnsavedRom extends RomEntry {
  source: 'sensor' | 'manual';
  stage: 'asking' | 'saving' | 'failed';
}

/** One try at one measurement. */
interface Attempt {
  zeroed: boolean;
  /** A value is stored already, and stays until this one replaces it. */
  retaking: boolean;
  upperReading: number | null;
  unsaved: UnsavedRom | null;
  problem: Extract<MeterEvent | ReadingOutcome, {reason: string}>['reason'] | null;
}

/** The live angle is not here: it changes 30 times a second, and only the dial needs it. */
export interface RomCapture extends Attempt {
  /** Counts attempts, so that the meter knows when to drop its Zero. */
  attempt: number;
  savedCount: number;
  target: RomTarget;
  set: RomTarget[] | null;
  marks: RomMarks;
  handsFree: boolean;
  byHand: boolean;
}

const NEW_ATTEMPT: Attempt = {
  zeroed: false,
  retaking: false,
  upperReading: null,
  unsaved: null,
  problem: null,
};

const initialState: RomCapture = {
  ...NEW_ATTEMPT,
  attempt: 0,
  savedCount: 0,
  target: romTarget(romMovement('shoulder.flexion')),
  set: null,
  marks: {mode: 'active', painful: false, offStraight: 'short'},
  handsFree: false,
  byHand: false,
};

function restarted(state: RomCapture, changes: Partial<RomCapture>): RomCapture {
  return {...state, ...NEW_ATTEMPT, attempt: state.attempt + 1, ...changes};
}

/** Active or passive holds for the visit. Pain belongs to one measurement. */
function movedTo(state: RomCapture, target: RomTarget): RomCapture {
  return restarted(state, {target, marks: {...initialState.marks, mode: state.marks.mode}});
}

export const romCaptureSlice = createSlice({
  name: 'romCapture',
  initialState,
  reducers: {
    targetChosen: (state, {payload}: PayloadAction<RomTarget>) => movedTo(state, payload),
    setChosen: (state, {payload}: PayloadAction<Pick<RomCapture, 'set' | 'target'>>) => ({
      ...movedTo(state, payload.target),
      set: payload.set,
    }),
    retakeStarted: (state, {payload}: PayloadAction<RomMarks>) =>
      restarted(state, {retaking: true, marks: payload}),
    byHandSet: (state, {payload}: PayloadAction<boolean>) => {
      state.byHand = payload;
    },
    handsFreeSet: (state, {payload}: PayloadAction<boolean>) => {
      state.handsFree = payload;
    },
    marked: (state, {payload}: PayloadAction<RomMarks>) => {
      state.marks = payload;
    },
    zeroedSet: (state, {payload}: PayloadAction<boolean>) => {
      state.zeroed = payload;
      state.problem = null;
    },
    upperRead: (state, {payload}: PayloadAction<number>) =>
      restarted(state, {retaking: state.retaking, upperReading: payload}),
    problemMet: (state, {payload}: PayloadAction<NonNullable<Attempt['problem']>>) => {
      state.problem = payload;
      if (payload !== 'unsteady') state.zeroed = false;
      if (payload === 'lower_exceeds_upper' || payload === 'impossible') state.upperReading = null;
    },
    valueHeld: (state, {payload}: PayloadAction<UnsavedRom>) =>
      restarted(state, {retaking: state.retaking, unsaved: payload}),
    saveFailed: state => {
      if (state.unsaved) state.unsaved.stage = 'failed';
    },
    /** Moves on to the given target, unless the trainer has already gone elsewhere. */
    valueSaved: (state, {payload}: PayloadAction<RomTarget>) => ({
      ...(state.unsaved ? movedTo(state, payload) : state),
      savedCount: state.savedCount + 1,
    }),
    /** Undo can be tapped after the screen has closed, when there is nothing to go back to. */
    saveUndone: (state, {payload}: PayloadAction<RomTarget>) =>
      state.savedCount > 0 ? movedTo(state, payload) : state,
    closed: () => initialState,
  },
});

export const romCapture = romCaptureSlice.actions;

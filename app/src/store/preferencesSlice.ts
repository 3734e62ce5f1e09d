import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Language} from '../i18n/languages';
import type {Accent} from '../themes/palettes';

export type UnitSystem = 'metric' | 'imperial';

/** Choices that belong to this phone. They hold nothing about a user or a client. */
export interface Preferences {
  units: UnitSystem;
  /** Null follows the phone's language. */
  language: Language | null;
  appearance: 'light' | 'dark' | 'system';
  accent: Accent;
  /** Small things that one feature remembers, by name; see `useRemembered`. */
  remembered: Record<string, unknown>;
}

const DEFAULT_PREFERENCES: Preferences = {
  units: 'metric',
  language: null,
  appearance: 'system',
  accent: 'blue',
  remembered: {},
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULT_PREFERENCES,
  reducers: {
    preferencesChanged: (state, {payload}: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
    valueRemembered: (state, {payload}: PayloadAction<{name: string; value: unknown}>) => {
      state.remembered[payload.name] = payload.value;
    },
  },
});

export const {preferencesChanged, valueRemembered} = preferencesSlice.actions;

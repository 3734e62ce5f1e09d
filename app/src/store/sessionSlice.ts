import type {Me, RefusalCode} from '@plumbline/core';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export interface SessionState {
  phase: 'starting' | 'startFailed' | 'signedOut' | 'signedIn';
  me: Me | null;
  /** Why the server ended the last sign-in, if it did. */
  endedBy: RefusalCode | null;
}

const initialState: SessionState = {phase: 'starting', me: null, endedBy: null};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_, {payload}: PayloadAction<Me>): SessionState => ({
      phase: 'signedIn',
      me: payload,
      endedBy: null,
    }),
    signedOut: (_, {payload}: PayloadAction<RefusalCode | null>): SessionState => ({
      phase: 'signedOut',
      me: null,
      endedBy: payload,
    }),
    startFailed: (): SessionState => ({...initialState, phase: 'startFailed'}),
    profileChanged: (state, {payload}: PayloadAction<Me>) => {
      if (state.me?.profile.id === payload.profile.id) state.me = payload;
    },
  },
});

export const {signedIn, signedOut, startFailed, profileChanged} = sessionSlice.actions;

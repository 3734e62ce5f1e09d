import {combineSlices, configureStore, type EnhancedStore} from '@reduxjs/toolkit';
import {useDispatch, useSelector} from 'react-redux';
import {preferencesSlice} from './preferencesSlice';
import {romCaptureSlice} from './romCaptureSlice';
import {sessionSlice} from './sessionSlice';

const reducer = combineSlices(sessionSlice, preferencesSlice, romCaptureSlice);

export type AppState = ReturnType<typeof reducer>;
export type AppStore = EnhancedStore<AppState>;

export function createAppStore(): AppStore {
  return configureStore({reducer, devTools: false});
}

export const useAppSelector = useSelector.withTypes<AppState>();
export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();

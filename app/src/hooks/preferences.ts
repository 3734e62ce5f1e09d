import {useCallback} from 'react';
import {valueRemembered, type Preferences} from '../store/preferencesSlice';
import {useAppDispatch, useAppSelector} from '../store/store';

export function usePreference<K extends keyof Preferences>(name: K): Preferences[K] {
  return useAppSelector(state => state.preferences[name]);
}

/** Like `useState`, but kept on this phone for every user. Never put a client's data in it. */
export function useRemembered<T>(name: string, initial: T): [T, (value: T) => void] {
  const dispatch = useAppDispatch();
  const stored = useAppSelector(state => state.preferences.remembered[name]) as T | undefined;
  const remember = useCallback(
    (value: T) => void dispatch(valueRemembered({name, value})),
    [dispatch, name],
  );
  return [stored ?? initial, remember];
}

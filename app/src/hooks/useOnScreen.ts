import {useNavigation} from '@react-navigation/native';
import type {NotifyOnChangeProps} from '@tanstack/react-query';
import {startTransition, useEffect, useReducer, useRef, useState} from 'react';

/** Whether this screen is showing. Being covered is not urgent news, so it never delays the next screen. */
export function useOnScreen(): boolean {
  const navigation = useNavigation();
  const [onScreen, setOnScreen] = useState(() => navigation.isFocused());
  useEffect(() => navigation.addListener('focus', () => setOnScreen(true)), [navigation]);
  useEffect(
    () => navigation.addListener('blur', () => startTransition(() => setOnScreen(false))),
    [navigation],
  );
  return onScreen;
}

/** For a query's `notifyOnChangeProps`: a covered screen is not redrawn, and catches up only if it missed something. */
export function useNotifyOnScreen(): NotifyOnChangeProps {
  const navigation = useNavigation();
  const missed = useRef(false);
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useEffect(
    () =>
      navigation.addListener('focus', () => {
        if (missed.current) redraw();
        missed.current = false;
      }),
    [navigation],
  );
  return () => {
    if (navigation.isFocused()) return ['data', 'error'];
    missed.current = true;
    return [];
  };
}

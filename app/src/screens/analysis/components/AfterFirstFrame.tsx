import {useDeferredValue, type PropsWithChildren, type ReactNode} from 'react';

/** Content below the fold, drawn just after the screen so that it does not hold the screen up. */
export function AfterFirstFrame({children}: PropsWithChildren): ReactNode {
  return useDeferredValue(true, false) && children;
}

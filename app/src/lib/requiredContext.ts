import {createContext, use, type Context} from 'react';

/** A context with no sensible default, and the hook that reads it. */
export function requiredContext<T>(name: string): [Context<T | null>, () => T] {
  const context = createContext<T | null>(null);
  function useValue(): T {
    const value = use(context);
    if (value === null) throw new Error(`No ${name} was provided`);
    return value;
  }
  return [context, useValue];
}

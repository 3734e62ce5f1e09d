export type InTurn = <T>(task: () => Promise<T>) => Promise<T>;

/** Runs tasks one after another, in the order they were handed over. */
export function createTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return task => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}

import {forEachAsync} from 'es-toolkit';

/** Runs a task for every item, in order, even if some fail. Only then does it throw the first failure. */
export async function attemptEach<T>(
  items: readonly T[],
  task: (item: T) => Promise<void>,
  concurrency = 1,
): Promise<void> {
  const failures: unknown[] = [];
  const attempt = (item: T): Promise<void> =>
    task(item).catch((error: unknown) => void failures.push(error));
  await forEachAsync(items, attempt, {concurrency});
  if (failures.length > 0) throw failures[0];
}

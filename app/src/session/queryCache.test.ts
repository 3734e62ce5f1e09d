import {QueryObserver} from '@tanstack/react-query';
import {delay} from 'es-toolkit';
import {expect, test} from 'vitest';
import {FOLLOWS_WRITES, openQueryCache} from './queryCache';

test('a long outbox has an open server read fetched twice more, not once for each write', async () => {
  let emit;
  const engine = {subscribe: listener => ((emit = listener), () => undefined)};
  const json = {read: async () => [], write: async () => undefined};
  const {queryClient, close} = await openQueryCache(engine, json);
  const answers = [];
  let written = 0;
  const read = new QueryObserver(queryClient, {
    queryKey: [FOLLOWS_WRITES],
    queryFn: () => {
      const seen = written;
      return new Promise(resolve => answers.push(() => resolve(seen)));
    },
  });
  read.subscribe(() => undefined);
  while (written < 20) {
    written++;
    emit({type: 'acknowledged'});
    await delay(0);
  }
  expect(answers).toHaveLength(2);

  answers[1]();
  await expect.poll(() => answers.length).toBe(3);
  answers[2]();
  await expect.poll(() => read.getCurrentResult().data).toBe(20);
  close();
});

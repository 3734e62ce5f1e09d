import {delay} from 'es-toolkit';
import {expect, test} from 'vitest';
import {attemptEach} from './attemptEach';

test('items run one after another despite failures, and the first failure is thrown', async () => {
  const finished = [];
  const attempts = attemptEach([6, 3, 0], async wait => {
    await delay(wait);
    finished.push(wait);
    if (wait > 0) throw new Error(`failed at ${wait}`);
  });
  await expect(attempts).rejects.toThrow('failed at 6');
  expect(finished).toEqual([6, 3, 0]);
});

import {expect, test} from 'vitest';
import {simulate} from './simulate';

test(
  'three phones on a bad network end equal to the server, with nothing lost, doubled or revived',
  {timeout: 180_000},
  async () => {
    const {applied} = await simulate({runs: 6, seed: 1});
    expect(applied).toBeGreaterThan(100);
  },
);

test('the simulation notices when receipts are turned off', {timeout: 180_000}, async () => {
  await expect(simulate({runs: 20, seed: 1, receipts: false})).rejects.toThrow(
    'a write was applied twice',
  );
});

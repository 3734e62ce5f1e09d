import {parseArgs} from 'node:util';
import {z} from 'zod';
import {simulate} from './simulate';

const {values} = parseArgs({
  options: {
    runs: {type: 'string', default: '50'},
    seed: {type: 'string', default: '1'},
    'no-receipts': {type: 'boolean'},
  },
});
const count = z.coerce.number().int().nonnegative();
const {data: options} = z.object({runs: count, seed: count}).safeParse(values);
if (!options) {
  console.error('Usage: npm run test:sync -- [--runs N] [--seed N] [--no-receipts]');
  process.exit(2);
}

const {writes, applied} = await simulate({
  ...options,
  receipts: !values['no-receipts'],
  onRun: done => void (done % 25 === 0 && console.log(`${done} of ${options.runs} runs`)),
});
console.log(
  `${options.runs} runs from seed ${options.seed} kept every promise: ${writes} writes saved, ${applied} applied once, the rest refused or set aside in view.`,
);

import {DYNAMIC_FINDING_CODES} from '../dynamic/rules';
import {FITNESS_FINDING_CODES} from '../fitness/rules';
import {POSTURE_FINDING_CODES} from '../posture/rules';
import {ROM_FINDING_CODES} from '../rom/rules';
import {SPECIAL_FINDING_CODES} from '../special/tests';

export const ALL_FINDING_CODES: readonly string[] = [
  ...POSTURE_FINDING_CODES,
  ...DYNAMIC_FINDING_CODES,
  ...FITNESS_FINDING_CODES,
  ...ROM_FINDING_CODES,
  ...SPECIAL_FINDING_CODES,
];

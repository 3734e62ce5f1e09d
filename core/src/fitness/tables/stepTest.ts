import {normTable} from './normTable';

/** Beats in the minute after stepping. */
// prettier-ignore
export const STEP_TEST = normTable({
  source: 'ymca',
  columns: [
    'excellent_max', 'good_max', 'above_average_max',
    'average_max', 'below_average_max', 'poor_max',
  ],
  rows: [
    ['M', 18, 25, 76, 84, 93, 100, 107, 119],
    ['M', 26, 35, 76, 85, 94, 102, 110, 121],
    ['M', 36, 45, 76, 88, 98, 105, 113, 124],
    ['M', 46, 55, 82, 93, 101, 111, 119, 126],
    ['M', 56, 65, 77, 94, 100, 109, 117, 128],
    ['M', 66, null, 81, 92, 102, 110, 118, 126],
    ['F', 18, 25, 81, 93, 102, 110, 120, 131],
    ['F', 26, 35, 80, 92, 101, 110, 119, 129],
    ['F', 36, 45, 84, 96, 104, 112, 120, 132],
    ['F', 46, 55, 91, 101, 110, 118, 124, 132],
    ['F', 56, 65, 92, 103, 111, 118, 127, 135],
    ['F', 66, null, 92, 101, 111, 121, 126, 133],
  ],
});

import {normTable} from './normTable';

/** Chair stands in 30 seconds. */
// prettier-ignore
export const FALL_RISK = normTable({
  source: 'steadi',
  columns: ['below_average_if_under'],
  rows: [
    ['M', 60, 64, 14],
    ['M', 65, 69, 12],
    ['M', 70, 74, 12],
    ['M', 75, 79, 11],
    ['M', 80, 84, 10],
    ['M', 85, 89, 8],
    ['M', 90, 94, 7],
    ['F', 60, 64, 12],
    ['F', 65, 69, 11],
    ['F', 70, 74, 10],
    ['F', 75, 79, 10],
    ['F', 80, 84, 9],
    ['F', 85, 89, 8],
    ['F', 90, 94, 4],
  ],
});

/** The scores linked with staying independent in later life. */
// prettier-ignore
export const INDEPENDENCE = normTable({
  source: 'rikli_jones_2013',
  columns: [
    'chair_stand_min', 'arm_curl_min', 'six_min_walk_yd_min',
    'two_min_step_min', 'up_and_go_s_max',
  ],
  rows: [
    ['M', 60, 64, 17, 19, 680, 106, 4.8],
    ['M', 65, 69, 16, 18, 650, 101, 5.1],
    ['M', 70, 74, 15, 17, 620, 95, 5.5],
    ['M', 75, 79, 14, 16, 580, 88, 5.9],
    ['M', 80, 84, 13, 15, 530, 80, 6.4],
    ['M', 85, 89, 11, 13, 470, 71, 7.1],
    ['M', 90, 94, 9, 11, 400, 60, 8.0],
    ['F', 60, 64, 15, 17, 625, 97, 5.0],
    ['F', 65, 69, 15, 17, 605, 93, 5.3],
    ['F', 70, 74, 14, 16, 580, 89, 5.6],
    ['F', 75, 79, 13, 15, 550, 84, 6.0],
    ['F', 80, 84, 12, 14, 510, 78, 6.5],
    ['F', 85, 89, 11, 13, 460, 70, 7.1],
    ['F', 90, 94, 9, 11, 400, 60, 8.0],
  ],
});

/** The scores linked with losing everyday mobility. */
// prettier-ignore
export const AT_RISK = normTable({
  source: 'rikli_jones',
  columns: [
    'chair_stand_under', 'arm_curl_under', 'six_min_walk_yd_under',
    'two_min_step_under', 'up_and_go_s_over',
  ],
  rows: [
    ['M', 60, 94, 8, 11, 350, 65, 9],
    ['F', 60, 94, 8, 11, 350, 65, 9],
  ],
});

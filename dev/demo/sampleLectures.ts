/** A name that never resolves: the browser's web view draws these pages itself, so the demo needs no internet. */
const SITE = 'https://lectures.plumbline.test';

export const SAMPLE_LECTURES = [
  {
    daysAgo: -7,
    title: 'Talking through findings without alarming anyone',
    linkText: 'Consultation skills · read ahead',
    url: `${SITE}/findings`,
    points: [
      "Begin with the client's own goal, and with what went well.",
      'Describe what was measured. Do not name a condition.',
      'Agree on one thing to work on, and on a date to measure it again.',
    ],
  },
  {
    daysAgo: 0,
    title: 'Measuring the shoulder with a phone',
    linkText: 'Assessment · notes',
    url: `${SITE}/shoulder`,
    points: [
      'Hold the phone flat along the upper arm, and keep the same grip throughout.',
      'Tap Zero at the start position, once the reading is steady.',
      'Stop where the ribs lift or the back arches, then tap Capture.',
      'Measure both sides at the same visit.',
    ],
  },
  {
    daysAgo: 0,
    title: 'Packages, no-shows and renewals',
    linkText: 'Using the app · notes',
    url: `${SITE}/packages`,
    points: [
      'Attended and No-show each use a session. Cancelled does not.',
      'Mark every booking on its day, so that the balance stays true.',
      'Raise the next package while two sessions are still left.',
    ],
  },
  {
    daysAgo: 7,
    title: 'Running the senior fitness battery',
    linkText: 'Assessment · checklist',
    url: `${SITE}/senior-battery`,
    points: [
      'Stand the chair against a wall, and clear the walking course.',
      'Show each test and allow a practice before scoring it.',
      'Leave a test blank if it was not done. A zero is a score.',
    ],
  },
  {
    daysAgo: 14,
    title: 'Why the knee drifts inward in a squat',
    linkText: 'Theory · notes',
    url: `${SITE}/knee`,
    points: [
      'Film from straight in front, with the camera at knee height.',
      'Look above and below the knee: at hip control and at ankle range.',
      'Judge several repetitions, not one.',
    ],
  },
  {
    daysAgo: 21,
    title: 'Posture photos that can be compared',
    linkText: 'Assessment · checklist',
    url: `${SITE}/posture`,
    points: [
      'Mark the floor for the feet and for the camera.',
      'Level the phone before each photo.',
      'Ask the client to march on the spot, then stand as they usually do.',
    ],
  },
];

import {mapValues} from 'es-toolkit';
import type {Story, StoryClient} from './story';

/** The demo's current clients: who trains them, their age, and how many days ago they registered. */
const CAST = {
  minjun: [
    'admin',
    34,
    84,
    {
      name: 'Min-jun Park',
      sex: 'M',
      phone: '010-5550-0134',
      chartNotes:
        'Club swimmer. Right shoulder pain on overhead strokes since a training camp. Wants to race again by spring.',
    },
  ],
  helen: [
    'admin',
    72,
    190,
    {
      name: 'Helen Okafor',
      sex: 'F',
      phone: '555-0172',
      chartNotes:
        'Retired teacher. One fall last winter, no fracture. Wants to manage stairs without the rail.',
    },
  ],
  tomas: [
    'admin',
    27,
    45,
    {
      name: 'Tomás Rivera',
      sex: 'M',
      phone: '555-0127',
      chartNotes:
        'Amateur footballer, left ankle sprained twice. Trains on Tuesday and Thursday evenings.',
    },
  ],
  ana: [
    'admin',
    41,
    120,
    {
      name: 'Ana Costa',
      sex: 'F',
      phone: '555-0141',
      chartNotes: 'Architect, long days at a desk. Neck stiffness and afternoon headaches.',
    },
  ],
  noor: [
    'admin',
    16,
    30,
    {
      name: 'Noor Haddad',
      sex: 'F',
      guardianName: 'Samira Haddad',
      phone: '555-0116',
      chartNotes: 'School volleyball. Front of the right knee aches after jumping.',
    },
  ],
  walter: [
    'admin',
    66,
    420,
    {
      name: "Walter O'Neil",
      sex: 'M',
      phone: '555-0166',
      chartNotes: 'Golfer with a stiff lower back. Travels in winter.',
    },
  ],
  priya: [
    'trainer',
    29,
    100,
    {
      name: 'Priya Raman',
      sex: 'F',
      phone: '555-0129',
      chartNotes: 'Marathon runner. Outer left knee pain beyond 15 km.',
    },
  ],
  jonas: [
    'trainer',
    52,
    240,
    {
      name: 'Jonas Lindqvist',
      sex: 'M',
      phone: '555-0152',
      chartNotes: 'Plays tennis twice a week. Right elbow sore on backhands.',
    },
  ],
  sunja: [
    'trainer',
    68,
    150,
    {
      name: '김순자',
      sex: 'F',
      phone: '010-5550-0168',
      chartNotes: '등산을 다시 시작하는 것이 목표. 내리막에서 양쪽 무릎이 불편함.',
    },
  ],
  elliot: [
    'instructor',
    23,
    60,
    {
      name: 'Elliot Brandt',
      sex: 'other',
      phone: '555-0123',
      chartNotes: 'Boulders three times a week. Left wrist stiff after a fall onto the mat.',
    },
  ],
  grace: [
    'instructor',
    45,
    130,
    {
      name: 'Grace Mwangi',
      sex: 'F',
      phone: '555-0145',
      chartNotes: 'Nurse on rotating shifts. Lower back tires when lifting.',
    },
  ],
} as const;

export type Cast = Record<keyof typeof CAST, StoryClient>;

export function addCast(
  story: Story,
  people: Record<'admin' | 'trainer' | 'instructor', string>,
): Cast {
  return mapValues(CAST, ([trainer, age, daysAgo, fields]) =>
    story.addClient(
      people[trainer],
      {...fields, birthDate: story.dayAgo(Math.round(age * 365.25) + 100 + age)},
      daysAgo,
    ),
  );
}

import {ADULT_AGE, type Region} from '@plumbline/core';
import type {Chance} from './chance';
import type {Demo} from './demo';
import type {StoryClient} from './story';

const words = (list: string): string[] => list.split(' ');
const GIVEN_NAMES = {
  F: words(
    'Amara Bea Camille Dalia Eun-ji Freya Gita Hye-jin Ingrid Julia Keiko Leila Maren Nadia Olivia Paloma Ruth Soo-ah Tessa Yasmin',
  ),
  M: words(
    'Adrian Bruno Callum Dae-ho Emeka Felix Gabriel Hugo Isaac Joon-ho Karim Luca Mateo Nikhil Owen Pavel Rafael Sung-min Theo Yusuf',
  ),
  other: words('Alex Robin Sasha'),
};
const FAMILY_NAMES = words(
  'Abbott Baek Carvalho Choi Dubois Eriksen Farouk Gallagher Hoang Iyer Jung Kowalski Lim Moreau Nakamura Osei Petrov Quinn Romano Schneider Thompson Usman Vargas Walsh Yoon Zhang Adeyemi Novak Shin',
);

/** For each site: how common it is, the usual days to recover, and the movement that is followed with its normal range. */
const COMPLAINTS = {
  knee: [9, 52, 'knee.flexion', 135],
  shoulder: [7, 60, 'shoulder.flexion', 180],
  lumbar: [6, 38, 'lumbar.lateral_flexion', 25],
  ankle: [4, 28, 'ankle.plantarflexion', 50],
  neck: [3, 24, 'neck.rotation', 60],
  pelvis: [2, 45, 'pelvis.hip_flexion', 120],
  elbow: [1, 56, 'elbow.flexion', 150],
  wrist: [1, 30, 'wrist.extension', 70],
  thoracic: [1, 21, 'thoracic.rotation', 30],
} satisfies Record<Region, [number, number, string, number]>;
const SITES = Object.entries(COMPLAINTS).flatMap(([region, [weight]]) =>
  Array<Region>(weight).fill(region as Region),
);

const RENEWAL_CHANCE = 0.62;
const PACKAGES = [
  {sessions: 5, amount: 37_500},
  {sessions: 8, amount: 56_000},
  {sessions: 10, amount: 65_000},
  {sessions: 10, amount: 65_000},
];

interface Arrival {
  /** Spreads names and hours, so that neither is often shared. */
  number: number;
  chance: Chance;
  trainerId: string;
  joinedDaysAgo: number;
}

/** Weekly visits on one package after another, until one is not renewed. Returns how many days ago they last came. */
function addVisits(
  {facility, dayAgo, timeAgo}: Demo,
  client: StoryClient,
  {number, chance, joinedDaysAgo}: Arrival,
): number {
  const time = `${String(7 + (number % 13)).padStart(2, '0')}:00`;
  const method = chance.weighted({card: 6, transfer: 3, cash: 1});
  function buySessions(daysAgo: number): number {
    const bought = chance.pick(PACKAGES);
    client.add(
      'payments',
      {...bought, currency: facility.currency, date: dayAgo(daysAgo), method},
      daysAgo,
    );
    return bought.sessions;
  }

  let sessionsLeft = buySessions(joinedDaysAgo);
  for (let daysAgo = joinedDaysAgo; daysAgo > -14 && sessionsLeft > 0; daysAgo -= 7) {
    const attendance =
      daysAgo < 0 ? 'booked' : chance.weighted({no_show: 2, attended: 26, cancelled: 3});
    client.add('bookings', {start: timeAgo(daysAgo, time), durationMin: 50, attendance});
    if (attendance !== 'cancelled') sessionsLeft--;
    if (sessionsLeft > 0 || daysAgo < 0) continue;
    if (chance.random() > RENEWAL_CHANCE) return daysAgo;
    sessionsLeft = buySessions(daysAgo);
  }
  return joinedDaysAgo % 7;
}

/** An invented client who came with one injury, trained weekly for a while, and may still be coming. */
export function addPastClient(demo: Demo, arrival: Arrival): void {
  const {number, chance, trainerId, joinedDaysAgo} = arrival;
  const sex = chance.weighted({F: 26, M: 22, other: 1});
  const age = chance.between(8, 40) + chance.between(8, 42);
  const inTurn = (names: string[]): string => names[(number * 7) % names.length] ?? '';
  const family = inTurn(FAMILY_NAMES);
  const client = demo.addClient(
    trainerId,
    {
      name: `${inTurn(GIVEN_NAMES[sex])} ${family}`,
      sex,
      birthDate: demo.dayAgo(joinedDaysAgo + age * 366 + chance.between(0, 280)),
      guardianName: age < ADULT_AGE ? `${chance.pick(GIVEN_NAMES.F)} ${family}` : null,
    },
    joinedDaysAgo,
  );
  const lastSeenDaysAgo = addVisits(demo, client, arrival);

  const region = chance.pick(SITES);
  const side = chance.pick(['L', 'R'] as const);
  const [, usualDays, movement, normal] = COMPLAINTS[region];
  const onsetDaysAgo = joinedDaysAgo + chance.between(0, 1);
  const healedDaysAgo = onsetDaysAgo - Math.round((usualDays * chance.between(55, 150)) / 100);
  client.add('injuries', {
    region,
    side,
    onset: demo.dayAgo(onsetDaysAgo),
    recovered: healedDaysAgo > 0 ? demo.dayAgo(healedDaysAgo) : null,
  });

  const measure = (daysAgo: number, percentOfNormal: number): string =>
    client.assess({type: 'rom'}, daysAgo, {
      measurements: {
        [`${movement}.${side}`]: {value: Math.round((normal * percentOfNormal) / 100), unit: 'deg'},
      },
    });
  measure(joinedDaysAgo, chance.between(60, 78));
  if (lastSeenDaysAgo < healedDaysAgo) measure(lastSeenDaysAgo, chance.between(84, 98));
}

import {randomUUID} from 'node:crypto';
import {
  addDays,
  applyChange,
  dayIn,
  instantAt,
  toInstant,
  type Bundle,
  type Change,
  type ChildResource,
  type Day,
  type Facility,
  type Instant,
  type NewFields,
  type ValueInput,
  type ValueKind,
} from '@plumbline/core';

export type AssessmentValues = {[K in ValueKind]?: Record<string, ValueInput<K>>};

/** One invented client, built through the same rules as a real one. */
export interface StoryClient {
  readonly bundle: Bundle;
  apply: (change: Change, daysAgo?: number) => void;
  /** Returns the new record's id. */
  add: <R extends ChildResource>(resource: R, fields: NewFields<R>, daysAgo?: number) => string;
  fill: (assessmentId: string, values: AssessmentValues) => void;
  analyse: (assessmentId: string) => void;
  /** Adds an assessment, fills it in and analyses it. Returns its id. */
  assess: (fields: NewFields<'assessments'>, daysAgo: number, values: AssessmentValues) => string;
}

/** Invents a facility's clients in memory, dated from today. `insertBundles` stores them. */
export interface Story {
  clients: StoryClient[];
  /** A negative count lies in the future. */
  dayAgo: (days: number) => Day;
  timeAgo: (days: number, time: string) => Instant;
  addClient: (
    trainerId: string,
    fields: Omit<NewFields<'clients'>, 'consent'>,
    daysAgo: number,
  ) => StoryClient;
}

export function startStory(
  {id: facilityId, timeZone}: Pick<Facility, 'id' | 'timeZone'>,
  now: number,
): Story {
  const today = dayIn(now, timeZone);
  const clients: StoryClient[] = [];
  const dayAgo: Story['dayAgo'] = days => addDays(today, -days);
  const timeAgo: Story['timeAgo'] = (days, time) => instantAt(dayAgo(days), time, timeZone);

  const addClient: Story['addClient'] = (actorId, fields, registeredDaysAgo) => {
    const applied = (to: Bundle | null, change: Change, daysAgo = 0): Bundle =>
      applyChange(to, change, {
        writeId: randomUUID(),
        actorId,
        facilityId,
        timeZone,
        at: daysAgo === 0 ? toInstant(now) : timeAgo(daysAgo, '10:00'),
      });
    let bundle = applied(
      null,
      {op: 'create', resource: 'clients', id: randomUUID(), fields: {...fields, consent: true}},
      registeredDaysAgo,
    );

    const client: StoryClient = {
      get bundle() {
        return bundle;
      },
      apply: (change, daysAgo) => {
        bundle = applied(bundle, change, daysAgo);
      },
      add: (resource, given, daysAgo) => {
        const id = randomUUID();
        client.apply({op: 'create', resource, id, fields: given} as Change, daysAgo);
        return id;
      },
      fill: (assessmentId, values) => {
        for (const [kind, byKey] of Object.entries(values)) {
          for (const [key, value] of Object.entries<object>(byKey))
            client.apply({op: 'put', kind, assessmentId, key, value} as Change);
        }
      },
      analyse: assessmentId => client.apply({op: 'analyse', assessmentId, measurements: []}),
      assess: (given, daysAgo, values) => {
        const id = client.add('assessments', given, daysAgo);
        client.fill(id, values);
        client.analyse(id);
        return id;
      },
    };
    clients.push(client);
    return client;
  };

  return {clients, dayAgo, timeAgo, addClient};
}

import type {Role} from '../records/account';
import type {Assessment} from '../records/assessment';
import type {Chart} from '../records/bundle';
import type {Client} from '../records/client';
import {assessmentIdOf, type Change} from '../sync/change';

export interface Actor {
  id: string;
  role: Role;
  facilityId: string | null;
}

type ClientHolder = Pick<Client, 'facilityId' | 'trainerId'>;

const AUDIENCE_ROLES = {
  signedIn: ['admin', 'instructor', 'trainer', 'student'],
  staff: ['admin', 'instructor', 'trainer'],
  teacher: ['admin', 'instructor'],
  admin: ['admin'],
} satisfies Record<string, Role[]>;

/** Who may call a route or see a part of the app, before any record is looked at. */
export type Audience = keyof typeof AUDIENCE_ROLES;

export function belongsTo(actor: Actor, audience: Audience): boolean {
  const roles: Role[] = AUDIENCE_ROLES[audience];
  return roles.includes(actor.role) && (audience === 'signedIn' || actor.facilityId !== null);
}

export function trainsClient(actor: Actor, client: ClientHolder): boolean {
  return (
    belongsTo(actor, 'staff') &&
    actor.facilityId === client.facilityId &&
    actor.id === client.trainerId
  );
}

function overseesClient(actor: Actor, client: ClientHolder): boolean {
  return belongsTo(actor, 'admin') && actor.facilityId === client.facilityId;
}

export function mayReadClient(actor: Actor, client: ClientHolder): boolean {
  return trainsClient(actor, client) || overseesClient(actor, client);
}

export function mayEditAssessment(
  actor: Actor,
  client: ClientHolder,
  assessment: Assessment,
): boolean {
  return trainsClient(actor, client) && assessment.trainerId === actor.id;
}

/** Decides every write to an existing client. */
export function mayChange(actor: Actor, chart: Chart, change: Change): boolean {
  const {client} = chart;
  const trains = trainsClient(actor, client);
  const manages = mayReadClient(actor, client);
  const assessmentId = assessmentIdOf(chart, change);
  const assessment = chart.assessments.find(({id}) => id === assessmentId);
  // The client's trainer may learn that an assessment is missing; applying the change says so.
  const authors = assessment ? mayEditAssessment(actor, client, assessment) : trains;

  switch (change.op) {
    case 'reassign':
      return overseesClient(actor, client);
    case 'restore':
      return manages;
    case 'analyse':
      return change.measurements.length > 0 ? authors : trains;
    case 'put':
      return change.kind === 'reviews' ? trains : authors;
  }
  switch (change.resource) {
    case 'clients':
    case 'bookings':
    case 'payments':
      return manages;
    case 'programs':
    case 'injuries':
      return trains;
    case 'assessments':
      return authors;
    case 'findings':
      return change.op === 'delete' ? trains : authors;
    case 'media':
      return assessmentId === null ? manages : authors;
    default:
      return false;
  }
}

import {isEqual, omit, omitBy, pickBy} from 'es-toolkit';
import {addDays} from '../calendar';
import {isFitnessBattery} from '../fitness/batteries';
import {fitnessTakerOf} from '../fitness/grade';
import {
  EMPTY_BODY,
  Refusal,
  bodyOf,
  clientProblems,
  injuryProblems,
  parseInput,
  type Assessment,
  type Bundle,
  type Client,
  type FieldProblems,
  type Injury,
} from '../records';
import {assessmentIdOf, type CreateChange, type DeleteChange, type PatchChange} from './change';
import {findOrRefuse, withItem, withStatus} from './lists';
import {PRESETS, RESOURCES, dayOfWrite, type Resource, type WriteContext} from './resources';

type Fields = Record<string, unknown>;
type AnyRecord = Fields & {id: string};

export function recordsOf(bundle: Bundle, resource: Resource): AnyRecord[] {
  return resource === 'clients' ? [bundle.client] : bundle[resource];
}

function problemsAcrossFields(
  resource: Resource,
  record: AnyRecord,
  context: WriteContext,
): FieldProblems {
  if (resource === 'clients') return clientProblems(record as Client, dayOfWrite(context));
  if (resource === 'injuries') return injuryProblems(record as Injury);
  // An assessment dated ahead would supersede every real one until then. A day's slack is for clocks.
  const isDatedAhead =
    resource === 'assessments' && (record as Assessment).date > addDays(dayOfWrite(context), 1);
  return isDatedAhead ? {date: 'in_the_future'} : {};
}

function withRecord(
  bundle: Bundle,
  resource: Resource,
  record: AnyRecord,
  context: WriteContext,
  replaced?: AnyRecord,
): Bundle {
  const problems = problemsAcrossFields(resource, record, context);
  // A stored record can look wrong on a phone with a wrong clock. That must not block other edits.
  const isInherited =
    replaced && isEqual(problems, problemsAcrossFields(resource, replaced, context));
  if (Object.keys(problems).length > 0 && !isInherited) throw new Refusal('invalid', problems);
  return resource === 'clients'
    ? {...bundle, client: record as Client}
    : {...bundle, [resource]: withItem(recordsOf(bundle, resource), record, 'id')};
}

function givenFields(change: CreateChange | PatchChange): Fields {
  const fields = parseInput<Fields>(RESOURCES[change.resource][change.op], change.fields);
  return omitBy(fields, value => value === undefined);
}

const NO_RECORDS = {
  assessments: [],
  findings: [],
  media: [],
  programs: [],
  bookings: [],
  payments: [],
  injuries: [],
  suggestion: [],
  bodies: {},
};

export function createRecord(
  bundle: Bundle | null,
  change: CreateChange,
  context: WriteContext,
): Bundle {
  const {resource, id} = change;
  if (bundle && recordsOf(bundle, resource).some(record => record.id === id)) return bundle;
  const record = {
    id,
    ...PRESETS[resource](context, bundle?.client.trainerId ?? context.actorId),
    ...givenFields(change),
  };
  if (resource === 'clients')
    return withRecord({...NO_RECORDS, client: record as Client}, resource, record, context);
  if (!bundle) throw new Refusal('not_found');

  const created = withRecord(bundle, resource, {...record, clientId: bundle.client.id}, context);
  if (resource === 'assessments')
    return {...created, bodies: {...created.bodies, [id]: EMPTY_BODY}};
  const parentId = assessmentIdOf(bundle, change);
  if (parentId) findOrRefuse(bundle.assessments, parentId);
  return created;
}

/** Whether a fitness test is now graded for another age, or by the other sex's table. */
function hasNewTaker(before: Bundle, after: Bundle, {id, type, date}: Assessment): boolean {
  if (!isFitnessBattery(type)) return false;
  const earlierDate = findOrRefuse(before.assessments, id).date;
  return !isEqual(fitnessTakerOf(before.client, earlierDate), fitnessTakerOf(after.client, date));
}

export function patchRecord(bundle: Bundle, change: PatchChange, context: WriteContext): Bundle {
  const record = findOrRefuse(recordsOf(bundle, change.resource), change.id);
  const changed = pickBy(givenFields(change), (value, field) => !isEqual(value, record[field]));
  if (Object.keys(changed).length === 0) return bundle;
  const patched = withRecord(bundle, change.resource, {...record, ...changed}, context, record);
  // Findings go stale when an input of their rules changes. A date matters only through the age.
  const changesInput =
    change.resource !== 'findings' && Object.keys(changed).some(field => field !== 'date');
  const editedId = changesInput && assessmentIdOf(bundle, change);
  return withStatus(
    patched,
    'draft',
    assessment => assessment.id === editedId || hasNewTaker(bundle, patched, assessment),
  );
}

function withoutLandmarks(bundle: Bundle, assessmentId: string, mediaId: string): Bundle {
  const body = bodyOf(bundle, assessmentId);
  const landmarks = body.landmarks.filter(({key}) => key !== mediaId);
  if (landmarks.length === body.landmarks.length) return bundle;
  const bodies = {...bundle.bodies, [assessmentId]: {...body, landmarks}};
  return withStatus({...bundle, bodies}, 'draft', ({id}) => id === assessmentId);
}

export function deleteRecord(bundle: Bundle, change: DeleteChange, context: WriteContext): Bundle {
  const {resource, id} = change;
  if (resource === 'clients') {
    // A second deletion takes a new id but keeps the first date, so that it cannot put off the purge.
    return {
      ...bundle,
      client: {
        ...bundle.client,
        deletedAt: bundle.client.deletedAt ?? context.at,
        deletionId: context.writeId,
      },
    };
  }
  const record = findOrRefuse(recordsOf(bundle, resource), id);
  const rest = {
    ...bundle,
    [resource]: recordsOf(bundle, resource).filter(other => other !== record),
  };
  if (resource === 'assessments') {
    return {
      ...rest,
      bodies: omit(rest.bodies, [id]),
      findings: rest.findings.filter(finding => finding.assessmentId !== id),
      media: rest.media.filter(item => item.assessmentId !== id),
    };
  }
  const parentId = assessmentIdOf(bundle, change);
  return resource === 'media' && parentId ? withoutLandmarks(rest, parentId, id) : rest;
}

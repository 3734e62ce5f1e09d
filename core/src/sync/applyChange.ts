import {withAnalysis} from '../analysis/analyse';
import {Refusal, type Bundle} from '../records';
import {createRecord, deleteRecord, patchRecord} from './applyToRecord';
import {putValue} from './applyToValue';
import type {AnalyseChange, Change} from './change';
import {findOrRefuse, withStatus} from './lists';
import {dayOfWrite, type WriteContext} from './resources';

function analyseAssessment(
  bundle: Bundle,
  {assessmentId, measurements}: AnalyseChange,
  context: WriteContext,
): Bundle {
  const measured = measurements.reduce(
    (merged, {key, ...value}) =>
      putValue(merged, {op: 'put', kind: 'measurements', assessmentId, key, value}),
    bundle,
  );
  const marked = withStatus(measured, 'analysed', ({id}) => id === assessmentId);
  return withAnalysis(marked, findOrRefuse(marked.assessments, assessmentId), dayOfWrite(context));
}

function reassign(bundle: Bundle, trainerId: string, {at}: WriteContext): Bundle {
  return {
    ...bundle,
    client: {...bundle.client, trainerId},
    bookings: bundle.bookings.map(booking =>
      booking.attendance === 'booked' && booking.start >= at ? {...booking, trainerId} : booking,
    ),
  };
}

/**
 * What a change does to a client's records. The server stores the result, and the phone shows it
 * while the write waits. Untouched records keep their identity, which is how the server finds the
 * rows to write. Throws a `Refusal` for a change that is not valid.
 */
export function applyChange(bundle: Bundle | null, change: Change, context: WriteContext): Bundle {
  if (change.op === 'create') return createRecord(bundle, change, context);
  if (!bundle) throw new Refusal('not_found');
  switch (change.op) {
    case 'patch':
      return patchRecord(bundle, change, context);
    case 'delete':
      return deleteRecord(bundle, change, context);
    case 'put':
      return putValue(bundle, change);
    case 'analyse':
      return analyseAssessment(bundle, change, context);
    case 'reassign':
      return reassign(bundle, change.trainerId, context);
    case 'restore':
      return bundle.client.deletionId === change.deletionId
        ? {...bundle, client: {...bundle.client, deletedAt: null, deletionId: null}}
        : bundle;
  }
}

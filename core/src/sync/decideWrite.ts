import {belongsTo, mayChange, type Actor} from '../access/policy';
import {toInstant} from '../calendar';
import {Refusal, type Bundle} from '../records';
import {applyChange} from './applyChange';
import {recordsOf} from './applyToRecord';
import type {Change, CreateChange} from './change';
import {mergeFields, type FieldStamps, type Stamp} from './fieldMerge';
import {RESOURCES, type Resource} from './resources';

/** What a server remembers about one record beside its fields. */
export interface RecordMarks {
  stamps: FieldStamps;
  deleted: boolean;
}

export const NO_MARKS: RecordMarks = {stamps: {}, deleted: false};

export interface IncomingWrite {
  writeId: string;
  actor: Actor;
  timeZone: string;
  change: Change;
  stamp: Stamp;
  now: number;
}

/** Marks go by id alone, so deleting one of two records with the same id would freeze the other. */
function takesAnothersId(bundle: Bundle, {resource, id}: CreateChange): boolean {
  return (Object.keys(RESOURCES) as Resource[]).some(
    other => other !== resource && recordsOf(bundle, other).some(record => record.id === id),
  );
}

/**
 * A server's whole decision on one write: access, deletes winning, the field merge and the effect.
 * `marks` are those of the record that `targetOf` names. Throws a `Refusal`.
 */
export function decideWrite(
  bundle: Bundle | null,
  marks: RecordMarks,
  {writeId, actor, timeZone, change, stamp, now}: IncomingWrite,
): {bundle: Bundle; marks: RecordMarks} {
  const {facilityId} = actor;
  if (facilityId === null || !belongsTo(actor, 'staff')) throw new Refusal('not_allowed');
  if (bundle && bundle.client.facilityId !== facilityId) throw new Refusal('not_found');
  if (bundle && !mayChange(actor, bundle, change)) throw new Refusal('not_allowed');
  if (bundle && change.op === 'create' && takesAnothersId(bundle, change))
    throw new Refusal('conflict');
  if (bundle && marks.deleted) {
    if (change.op === 'create' || change.op === 'delete') return {bundle, marks};
    throw new Refusal('gone');
  }

  const {winner, stamps} = mergeFields(change, marks.stamps, stamp);
  if (bundle && !winner) return {bundle, marks};
  // The 30 days for restoring a client run from when the server heard of the deletion.
  const at = toInstant(change.op === 'create' ? stamp.at : now);
  return {
    bundle: applyChange(bundle, winner ?? change, {
      writeId,
      actorId: actor.id,
      facilityId,
      timeZone,
      at,
    }),
    marks:
      change.op === 'delete' && change.resource !== 'clients'
        ? {stamps: {}, deleted: true}
        : {stamps, deleted: false},
  };
}

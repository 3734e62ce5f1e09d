import {clamp, pickBy} from 'es-toolkit';
import {WRITE_HEADERS, type Change, type WriteHeaders} from './change';

export interface Stamp {
  at: number;
  device: string;
}

/** When and where each field of one record was last written. */
export type FieldStamps = Record<string, Stamp>;

/**
 * Places an edit on the server's clock. Only the time it waited on the phone is trusted, so a
 * constant clock error cancels. It is never put before the data that its author was looking at,
 * nor in the future, where it would beat every honest edit.
 */
export function stampFor(headers: WriteHeaders, writeId: string, now: number): Stamp {
  const editedAt = headers[WRITE_HEADERS.editedAt];
  const sentAt = headers[WRITE_HEADERS.sentAt];
  const waited = editedAt === undefined || sentAt === undefined ? 0 : sentAt - editedAt;
  const seenAt = Math.min(headers[WRITE_HEADERS.seenAt] ?? 0, now);
  return {at: clamp(now - waited, seenAt, now), device: headers[WRITE_HEADERS.deviceId] ?? writeId};
}

/** Last write wins per field: cuts a change down to the parts that win, or null if none is left. */
export function mergeFields(
  change: Change,
  stored: FieldStamps,
  stamp: Stamp,
): {winner: Change | null; stamps: FieldStamps} {
  const stamps = {...stored};
  const claim = (field: string): boolean => {
    const last = stored[field];
    // A device sends in order, so its later write stands whatever its clock did in between.
    if (last && last.at > stamp.at && last.device !== stamp.device) return false;
    stamps[field] = {at: Math.max(stamp.at, last?.at ?? 0), device: stamp.device};
    return true;
  };

  switch (change.op) {
    case 'patch': {
      const fields = pickBy<Record<string, unknown>>(change.fields, (_, field) => claim(field));
      return {winner: {...change, fields}, stamps};
    }
    case 'put':
      return {winner: claim(`${change.kind}/${change.key}`) ? change : null, stamps};
    case 'analyse': {
      const measurements = change.measurements.filter(({key}) => claim(`measurements/${key}`));
      return {winner: {...change, measurements}, stamps};
    }
    default:
      return {winner: change, stamps};
  }
}

import type {ErrorBody, MediaKind} from '@plumbline/core';
import type {OutboxEntry} from '../outboxEntry';

/** A file that the server does not have. */
export interface UnsentFile {
  format: 1;
  /** Its record's id. */
  id: string;
  clientId: string;
  /** Kept so that the entry stays readable if the client is taken away. */
  clientName: string;
  assessmentId: string | null;
  kind: MediaKind;
  name: string;
  size: number;
  addedAt: number;
  /** A refused file is kept only to be looked at. */
  refusal?: ErrorBody;
}

export function createsRecordOf(file: UnsentFile, {change}: OutboxEntry): boolean {
  return change.op === 'create' && change.id === file.id;
}

export function deletesRecordOf(file: UnsentFile, {change, state}: OutboxEntry): boolean {
  return (
    state === 'waiting' &&
    change.op === 'delete' &&
    (change.id === file.id || change.id === file.assessmentId)
  );
}

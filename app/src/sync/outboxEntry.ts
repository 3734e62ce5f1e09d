import {
  assessmentIdOf,
  targetOf,
  type Change,
  type ClassSubmission,
  type ErrorBody,
} from '@plumbline/core';

/** A value for a class. Its lane is the class's code. */
interface SubmitToClass {
  op: 'submit';
  body: ClassSubmission;
}

export interface OutboxEntry {
  format: 1;
  id: string;
  sequence: number;
  /** A client's id or a class's code. Order is kept within a lane, and lanes never wait for each other. */
  lane: string;
  /** The client's or class's name, kept so that the entry stays readable if they are taken away. */
  laneName: string;
  change: Change | SubmitToClass;
  editedAt: number;
  /** The server time of the copy that was edited. */
  seenAt: number;
  /** `failed` is an analysis set aside for Retry; `refused` is kept only to be read. */
  state: 'waiting' | 'failed' | 'refused';
  refusal?: ErrorBody;
}

function needs({lane, change}: OutboxEntry, recordId: string): boolean {
  if (change.op === 'submit') return false;
  const named = [
    lane,
    targetOf(lane, change),
    assessmentIdOf(null, change),
    change.op === 'put' && change.key,
  ];
  return named.includes(recordId);
}

/** An entry, and the later ones that make no sense without it. */
export function withDependants(entry: OutboxEntry, outbox: readonly OutboxEntry[]): OutboxEntry[] {
  const group = [entry];
  for (const later of outbox.filter(
    ({lane, sequence}) => lane === entry.lane && sequence > entry.sequence,
  )) {
    if (group.some(({change}) => change.op === 'create' && needs(later, change.id)))
      group.push(later);
  }
  return group;
}

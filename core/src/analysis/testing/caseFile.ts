import type {AssessmentType, Bundle} from '../../records';
import {applyChange, findOrRefuse, type Change} from '../../sync';
import {assessmentFindings} from '../reviewedFindings';

/** A number is an angle, or for a special test a positive with that pain. */
type Entry = number | 'neg' | 'not_done' | [pain: number, refers: boolean];

function valueFor(type: AssessmentType, key: string, entry: Entry) {
  if (type !== 'special') return {kind: 'measurements', value: {value: entry, unit: 'deg'}};
  const [region, name, side] = key.split('.');
  const [pain, refers] = typeof entry === 'string' ? [] : [entry].flat();
  const result = typeof entry === 'string' ? entry : 'pos';
  return {
    kind: 'specialTests',
    value: {region, testName: `${region}.${name}`, side, result, pain, refers},
  };
}

/** One client, changed only through the real write path. */
export function caseFile() {
  let count = 0;
  const newId = () => `00000000-0000-4000-8000-${String(++count).padStart(12, '0')}`;
  const context = {
    writeId: newId(),
    actorId: newId(),
    facilityId: newId(),
    timeZone: 'UTC',
    at: '2027-01-07T09:00:00.000Z',
  };
  const file = {
    bundle: null as Bundle,
    apply: (change: object) =>
      void (file.bundle = applyChange(file.bundle, change as Change, context)),
    add(resource: string, fields: object) {
      const id = newId();
      file.apply({op: 'create', resource, id, fields});
      return id;
    },
    enter(assessmentId: string, entries: Record<string, Entry>) {
      const {type} = findOrRefuse(file.bundle.assessments, assessmentId);
      for (const [key, entry] of Object.entries(entries))
        file.apply({op: 'put', assessmentId, key, ...valueFor(type, key, entry)});
    },
    send: (assessmentId: string) => file.apply({op: 'analyse', assessmentId, measurements: []}),
    assess(type: AssessmentType, entries: Record<string, Entry>, date = '2027-01-07') {
      const id = file.add('assessments', {type, date});
      file.enter(id, entries);
      file.send(id);
      return id;
    },
    findingsOf: (id: string) =>
      assessmentFindings(file.bundle, findOrRefuse(file.bundle.assessments, id)),
  };
  file.add('clients', {name: 'Min-jun Park', birthDate: '1992-04-18', sex: 'M', consent: true});
  return file;
}

import {expect, test} from 'vitest';
import {caseFile} from '../analysis/testing/caseFile';

// He was born on 18 April 1992 and tested on 7 January 2027, aged 34.
test.each([
  ['clients', {birthDate: '1992-04-19'}, false],
  ['clients', {birthDate: '1992-01-08'}, false],
  ['clients', {birthDate: '1992-01-07'}, true],
  ['clients', {sex: 'F'}, true],
  ['clients', {sex: 'other'}, true],
  ['clients', {sex: 'other', referenceSex: 'M'}, false],
  ['clients', {referenceSex: 'F'}, false],
  ['assessments', {date: '2026-04-18'}, false],
  ['assessments', {date: '2026-04-17'}, true],
])('patching %s with %j makes a sent fitness test a draft: %s', (resource, fields, isDraft) => {
  const file = caseFile();
  const assessmentId = file.add('assessments', {type: 'fitness_general'});
  file.apply({op: 'analyse', assessmentId, measurements: [{key: 'grip', value: 40, unit: 'kg'}]});
  file.assess('rom', {'shoulder.flexion.L': 120});

  const id = resource === 'clients' ? file.bundle.client.id : assessmentId;
  file.apply({op: 'patch', resource, id, fields});
  expect(file.bundle.assessments.map(({status}) => status === 'draft')).toEqual([isDraft, false]);
});

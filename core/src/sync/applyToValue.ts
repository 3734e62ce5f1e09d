import {isEqual, pick} from 'es-toolkit';
import {z} from 'zod';
import {RULES_BY_TYPE} from '../analysis/analyse';
import {subjectOf} from '../analysis/ruleSet';
import {
  Refusal,
  bodyOf,
  keySchema,
  parseInput,
  ungradedMeasurement,
  type Bundle,
  type FieldProblems,
} from '../records';
import type {PutChange} from './change';
import {findOrRefuse, withItem, withStatus} from './lists';
import {VALUE_KINDS} from './resources';

type KeyedValue = Record<string, unknown> & {key: string};

const keyedSchema = z.object({key: keySchema});

function problemsWith(
  bundle: Bundle,
  {kind, assessmentId}: PutChange,
  value: KeyedValue,
): FieldProblems {
  if (kind === 'reviews') return {};
  const assessment = findOrRefuse(bundle.assessments, assessmentId);
  const check = RULES_BY_TYPE[assessment.type].accepts[kind];
  // The value was parsed with the schema of this same kind.
  return check ? check(value as never, subjectOf(bundle, assessment)) : {key: 'unknown'};
}

export function putValue(bundle: Bundle, change: PutChange): Bundle {
  const {kind, assessmentId} = change;
  const {key} = parseInput(keyedSchema, change);
  findOrRefuse(bundle.assessments, assessmentId);
  const body = bodyOf(bundle, assessmentId);
  const stored: KeyedValue[] = body[kind];
  const current = stored.find(value => value.key === key);

  let values = stored.filter(value => value !== current);
  if (change.value) {
    const given = parseInput<Record<string, unknown>>(VALUE_KINDS[kind].value, change.value);
    if (current && isEqual(pick(current, Object.keys(given)), given)) return bundle;
    const value =
      change.kind === 'measurements' ? ungradedMeasurement(key, change.value) : {key, ...given};
    const problems = problemsWith(bundle, change, value);
    if (Object.keys(problems).length > 0) throw new Refusal('invalid', problems);
    values = withItem(values, value, 'key');
  } else if (!current) {
    return bundle;
  }

  const changed = {
    ...bundle,
    bodies: {...bundle.bodies, [assessmentId]: {...body, [kind]: values}},
  };
  return kind === 'reviews' ? changed : withStatus(changed, 'draft', ({id}) => id === assessmentId);
}

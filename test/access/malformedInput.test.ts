import fc from 'fast-check';
import {mapValues} from 'es-toolkit';
import {expect, test} from 'vitest';
import {z} from 'zod';
import {pathOf, validRequest} from './validRequest';
import {buildWorld} from './world';

const world = await buildWorld();

const awkward = fc.constantFrom(
  null,
  true,
  [],
  [[]],
  {},
  -1,
  0.5,
  2 ** 31,
  2 ** 53,
  -1e308,
  5e-324,
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  "'; --",
  '%',
  '\\',
  '../..',
  'constructor',
  '__proto__',
  'x'.repeat(3000),
  '0000-00-00',
  '0001-01-01',
  '9999-12-31',
  '2027-02-30',
  '2027-01-07T24:00:00+99:99',
);

const BY_FORMAT = {
  uuid: fc.oneof(fc.uuid(), fc.constantFrom(...Object.values(world.ids), world.callers.student.id)),
  date: fc.constantFrom('1900-01-01', '2027-01-07', '2199-12-31'),
  'date-time': fc.constantFrom('1900-01-01T00:00:00+14:00', '2199-12-31T23:59:59.999999-12:00'),
};

/** Values of the schema's own kind, at and just past its bounds, so that they reach the code behind it. */
function nearlyValid(schema) {
  if (schema.anyOf) return fc.oneof(...schema.anyOf.map(nearlyValid));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.properties)
    return fc.record(mapValues(schema.properties, nearlyValid), {
      requiredKeys: schema.required ?? [],
    });
  if (schema.items) return fc.array(anyFor(schema.items), {maxLength: 3});
  if (schema.type === 'string')
    return BY_FORMAT[schema.format] ?? fc.string({unit: 'binary', maxLength: 12});
  const bounds = [schema.minimum, schema.maximum].filter(Number.isFinite);
  return bounds.length > 0
    ? fc.constantFrom(...bounds.flatMap(bound => [bound - 1, bound, bound + 1]))
    : awkward;
}

const anyFor = schema => fc.oneof(nearlyValid(schema), awkward);

/** Each spoils one field of a valid request, or its whole body. */
function spoilers(route, valid) {
  const oneField = Object.entries({params: 'params', querystring: 'query', body: 'body'}).flatMap(
    ([declared, part]) => {
      const schema =
        route.schema?.[declared] &&
        z.toJSONSchema(route.schema[declared], {io: 'input', unrepresentable: 'any'});
      return Object.entries((schema?.anyOf?.[0] ?? schema)?.properties ?? {}).map(
        ([field, ofField]) =>
          anyFor(ofField).map(value => ({
            [part]: {
              ...valid[part],
              [field]: part === 'body' || typeof value === 'string' ? value : JSON.stringify(value),
            },
          })),
      );
    },
  );
  const clocks = fc.record({
    'x-edited-at': fc.maxSafeInteger(),
    'x-sent-at': fc.maxSafeNat(),
    'x-seen-at': fc.maxSafeNat(),
  });
  const wholeBody = fc.oneof(
    awkward,
    fc.json({maxDepth: 3}),
    fc.constantFrom('{"a":', '{"__proto__":{}}', '['.repeat(50_000)),
  );
  return route.method === 'GET'
    ? oneField
    : [...oneField, fc.record({body: wholeBody}), fc.record({headers: clocks})];
}

const cases = world.routes
  .map(route => ({...route, valid: validRequest(world, route)}))
  .filter(route => spoilers(route, route.valid).length > 0);

test.each(cases)('$name never answers malformed input with a 5xx', async route => {
  const {admin, instructor, owner, student} = world.callers;
  const caller = {admin, teacher: instructor, staff: owner, signedIn: student}[route.config.access];
  const ways = spoilers(route, route.valid);
  await fc.assert(
    fc.asyncProperty(fc.oneof(...ways), async spoilt => {
      const request = {...route.valid, ...spoilt};
      const {status} = await world.send(
        caller,
        route.method,
        pathOf(route, request),
        request.body,
        request.headers,
      );
      if (route.method !== 'GET' && (status < 400 || status === 429)) await world.undoChanges();
      expect(status).toBeLessThan(500);
    }),
    {numRuns: ways.length * Number(process.env.MALFORMED_ROUNDS ?? 6), endOnFailure: true},
  );
});

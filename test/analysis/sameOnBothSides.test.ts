import {randomUUID} from 'node:crypto';
import {
  addDays,
  assessmentFindings,
  assessmentTypeSchema,
  clientFindings,
  dayIn,
  findOrRefuse,
  reviewChange,
} from '@plumbline/core';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {enginePhone, nodeTransport} from '../support/enginePhone';
import {serverForFile} from '../support/serverForFile';
import {arbitraryVisit} from './arbitraryVisit';

const server = await serverForFile();
const TYPES = assessmentTypeSchema.options;

const person = fc.record({
  age: fc.noBias(fc.integer({min: 19, max: 90})),
  sex: fc.constantFrom('M', 'F', 'other', null),
});
const earlierVisits = fc.array(fc.oneof(...TYPES.map(arbitraryVisit)), {maxLength: 2});

test.each(TYPES)(
  "an offline phone and the server's route give equal findings and programs: %s",
  async type => {
    const admin = await server.newAdmin();
    const today = dayIn(Date.now(), 'UTC');
    let isOnline = true;
    const fromRoute = [];
    const {engine, stop} = await enginePhone(admin, {
      transport: async config => {
        if (!isOnline) throw new Error('No network');
        const answer = await nodeTransport(config);
        if (config.url.endsWith('/analyse')) fromRoute.push(JSON.parse(answer.data));
        return answer;
      },
    });
    let findingsCompared = 0;

    await fc.assert(
      fc.asyncProperty(
        person,
        earlierVisits,
        arbitraryVisit(type),
        async ({age, sex}, earlier, last) => {
          isOnline = false;
          const clientId = randomUUID();
          const onPhone = () => engine.peekBundle(clientId);
          const client = {
            name: 'Alex Kim',
            birthDate: addDays(today, -age * 366),
            sex,
            consent: true,
          } as const;
          await engine.save(clientId, {
            op: 'create',
            resource: 'clients',
            id: clientId,
            fields: client,
          });

          const fromPhone = [];
          for (const {fields, daysAgo, fillings, dismissesFirst} of [...earlier, last]) {
            const id = randomUUID();
            await engine.save(
              clientId,
              {
                op: 'create',
                resource: 'assessments',
                id,
                fields: {...fields, date: addDays(today, -daysAgo)},
              },
              ...fillings.flatMap(fill => fill(id)),
              {op: 'analyse', assessmentId: id, measurements: []},
            );
            const {bodies, suggestion, assessments} = onPhone();
            fromPhone.push({
              id,
              clientId,
              status: 'analysed',
              findings: bodies[id].ruleFindings,
              suggestion,
            });
            const [worst] = assessmentFindings(onPhone(), findOrRefuse(assessments, id));
            if (worst && dismissesFirst)
              await engine.save(clientId, reviewChange(worst, {dismissed: true}));
          }
          const standing = clientFindings(onPhone());
          expect(fromRoute).toEqual([]);

          isOnline = true;
          await engine.sync();
          expect(fromRoute.splice(0)).toEqual(fromPhone);
          expect(clientFindings(await admin.bundle(clientId))).toEqual(standing);
          findingsCompared += fromPhone.at(-1).findings.length;
        },
      ),
      {numRuns: Number(process.env.PROPERTY_RUNS ?? 8), endOnFailure: true},
    );
    await stop();
    expect(findingsCompared).toBeGreaterThan(0);
  },
);

import {randomUUID} from 'node:crypto';
import {clientFindings, suggestProgram} from '@plumbline/core';
import {mapValues} from 'es-toolkit';
import {startStory} from '../../dev/demo/story';

/** A client in memory, assessed through the real rules. Each call is a later visit. */
export function clientAged(age = 35) {
  const story = startStory({id: randomUUID(), timeZone: 'UTC'}, Date.parse('2027-01-07T12:00Z'));
  const birthDate = `${2027 - age}-01-07`;
  const client = story.addClient(randomUUID(), {name: 'Ana', sex: 'F', birthDate}, 100);
  let daysAgo = 90;
  const visits = {
    client,
    measure(angles: Record<string, number>, painful = false) {
      const measurements = mapValues(angles, value => ({value, unit: 'deg' as const, painful}));
      client.assess({type: 'rom'}, daysAgo--, {measurements});
      return visits;
    },
    /** Positive special tests, by keys such as `knee.lachman.R`. */
    examine(keys: string[], outcome = {}) {
      const results = keys.map(key => {
        const [region, name, side = 'none'] = key.split('.');
        const testName = `${region}.${name}`;
        return [key, {region, testName, side, result: 'pos', pain: 0, refers: false, ...outcome}];
      });
      client.assess({type: 'special'}, daysAgo--, {specialTests: Object.fromEntries(results)});
      return visits;
    },
    findings: () => clientFindings(client.bundle).current,
    suggestion: () => suggestProgram(client.bundle, story.dayAgo(0)),
    /** "exercise side" for each suggested item. */
    suggested: () => visits.suggestion().map(({exerciseId, side}) => `${exerciseId} ${side}`),
  };
  return visits;
}

import {afterAll, afterEach} from 'vitest';
import {startMemoryServer, type MemoryServer} from '../memoryServer/memoryServer';
import {stalls} from '../memoryServer/stalls';
import {newColleague} from '../support/apiClient';
import {serverForFile} from '../support/serverForFile';

/** For `describe.each(await bothServers())('the $name server', server => …)`. */
export async function bothServers() {
  const {install, stallNext} = stalls();
  const real = await serverForFile({prepare: async api => install(api)});
  const inMemory = await startMemoryServer();
  afterEach(inMemory.clock.reset);
  afterAll(inMemory.stop);
  return [
    {name: 'real', ...real, newColleague, stallNext},
    {name: 'in-memory', ...inMemory},
  ] as (MemoryServer & {name: string})[];
}

/** For `toMatchObject` on an answer. */
export const refusal = (status: number, error: string, fields = {}) => ({
  status,
  body: {error, fields},
});

import {afterAll, afterEach} from 'vitest';
import {startTestServer} from './testServer';

/** One server for a Vitest file: `const server = await serverForFile();` */
export async function serverForFile(...options: Parameters<typeof startTestServer>) {
  const server = await startTestServer(...options);
  afterEach(server.clock.reset);
  afterAll(server.stop);
  return server;
}

import {fork} from 'node:child_process';
import {once} from 'node:events';
import {fileURLToPath} from 'node:url';
import type {TestServer} from '../support/testServer';

/** A second server on the same database and media folder, in a process that can be killed or measured. */
export async function startServerProcess({databaseUrl, mediaDir, services}: TestServer, port = 0) {
  const settings = {databaseUrl, mediaDir, auth: services.auth, port};
  const child = fork(fileURLToPath(new URL('serverProcessMain.ts', import.meta.url)), {
    execArgv: ['--import', 'tsx'],
    env: {...process.env, SERVER_SETTINGS: JSON.stringify(settings)},
  });
  const exited = once(child, 'exit');
  const [url] = await once(child, 'message');
  return {
    url: url as string,
    /** Resident memory in bytes: now, and the most since it began to listen. */
    memory: async (): Promise<{now: number; peak: number}> => {
      child.send('memory');
      return (await once(child, 'message'))[0];
    },
    kill: async () => {
      child.kill('SIGKILL');
      await exited;
    },
  };
}

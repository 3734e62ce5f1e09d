import {execFile, spawn} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {projectPath} from '../../dev/server/expo';
import {createTestDatabase} from './testDatabase';

export const buildProduction = () =>
  promisify(execFile)('npm', ['run', 'build'], {cwd: projectPath('.')});

/** Starts the compiled server with exactly these settings. `listening` rejects if it exits first. */
export function launch(settings: Record<string, string>) {
  const child = spawn(process.execPath, [projectPath('server/dist/main.js')], {env: settings});
  const exited = once(child, 'close').then(([code]) => code);
  let output = '';
  const listening = new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', chunk => {
        // A load test logs far more than is worth keeping.
        if (output.length > 200_000) return;
        output += chunk;
        const address = /listening at (http[^"]+)/.exec(chunk)?.[1];
        if (address) resolve(address);
      });
    }
    exited.then(() => reject(new Error(output)));
  });
  listening.catch(() => undefined);
  return {child, exited, listening, output: () => output};
}

/** An empty database and a media folder, and the settings of a deployment behind a proxy on this machine. */
export async function deployment(overrides: Record<string, string> = {}) {
  const database = await createTestDatabase({migrated: false});
  const folder = await mkdtemp(join(tmpdir(), 'plumbline-deployment-'));
  const settings = {
    DATABASE_URL: database.url,
    TOKEN_SECRET: randomUUID(),
    MEDIA_DIR: folder,
    SMTP_URL: 'smtp://mail.invalid',
    MAIL_FROM: 'Plumbline <plumbline@example.com>',
    TRUSTED_PROXIES: '127.0.0.1',
    HOST: '127.0.0.1',
    PORT: '0',
    ...overrides,
  };
  const started = [];
  return {
    settings,
    start: async (changes = {}) => {
      const server = launch({...settings, ...changes});
      started.push(server);
      return {...server, url: await server.listening};
    },
    remove: async () => {
      for (const {child} of started) child.kill('SIGKILL');
      await Promise.all(started.map(({exited}) => exited));
      await Promise.all([database.drop(), rm(folder, {recursive: true, force: true})]);
    },
  };
}

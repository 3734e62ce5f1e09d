import {spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {createRequire} from 'node:module';
import {availableParallelism} from 'node:os';
import {fileURLToPath} from 'node:url';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

// By itself Metro leaves a core free, which on two cores doubles a first build.
const EVERY_CORE = ['--max-workers', String(Math.min(availableParallelism(), 8))];

export const projectPath = (path: string): string =>
  fileURLToPath(new URL(`../../${path}`, import.meta.url));

/** Starts Expo's command line in a workspace, with no calls to Expo's own servers. */
export function startExpo(
  workspace: 'app' | 'dev',
  args: string[],
  env: Record<string, string> = {},
): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI, ...args, ...EVERY_CORE], {
    cwd: projectPath(workspace),
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      NODE_OPTIONS: '',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_NO_DEPENDENCY_VALIDATION: '1',
      BROWSER: 'none',
      ...env,
    },
  });
}

export async function runExpo(...command: Parameters<typeof startExpo>): Promise<void> {
  const expo = startExpo(...command);
  await once(expo, 'exit');
  if (expo.exitCode !== 0) throw new Error(`expo ${command[1].join(' ')} failed`);
}

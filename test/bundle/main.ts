// Builds both release bundles, compiles them for Hermes, and looks for anything that must not ship.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import {createRequire} from 'node:module';
import {dirname, join} from 'node:path';
import {DEMO_LOGINS, DEMO_PASSWORD} from '../../dev/demo/logins';
import {projectPath, runExpo} from '../../dev/server/expo';

const HERMESC = join(
  dirname(createRequire(import.meta.url).resolve('hermes-compiler/package.json')),
  'hermesc',
  {darwin: 'osx-bin/hermesc', linux: 'linux64-bin/hermesc', win32: 'win64-bin/hermesc.exe'}[
    process.platform
  ],
);
const TEST_LOGINS = [DEMO_PASSWORD, ...Object.values(DEMO_LOGINS).map(({email}) => email)];
const TOOLING =
  /^\/?(dev|test|bench)\/|^\/?(app|core)\/(?!node_modules).*(__mocks__\/|testing\/|\.test\.)/;

for (const platform of ['ios', 'android']) {
  const folder = projectPath(`app/dist/${platform}`);
  const [bundle, map, bytecode] = ['main.js', 'main.js.map', 'main.hbc'].map(name =>
    join(folder, name),
  );
  mkdirSync(folder, {recursive: true});
  await runExpo(
    'app',
    [
      'export:embed',
      '--platform',
      platform,
      '--dev',
      'false',
      '--minify',
      'false',
      '--entry-file',
      projectPath('app/index.js'),
      '--bundle-output',
      bundle,
      '--sourcemap-output',
      map,
    ],
    {EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? 'https://plumbline.example'},
  );

  const modules: string[] = JSON.parse(readFileSync(map, 'utf8')).sources.map(path =>
    path.replace(projectPath(''), ''),
  );
  if (!modules.some(path => /^\/?app\/src\/App\.tsx$/.test(path)))
    throw new Error('The source map does not list the app by its path');
  const code = readFileSync(bundle, 'utf8');
  const strays = [
    ...modules.filter(path => TOOLING.test(path)),
    ...TEST_LOGINS.filter(login => code.includes(login)),
  ];
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}`);

  execFileSync(HERMESC, ['-O', '-w', '-emit-binary', '-out', bytecode, bundle], {stdio: 'inherit'});
  console.log(
    `${platform}: ${modules.length} modules, ${(statSync(bytecode).size / 1e6).toFixed(1)} MB of bytecode, no stand-in or test login`,
  );
}

import {build} from 'esbuild';
import manifest from './package.json';

// core is source, so it is compiled in. Every other dependency stays in node_modules.
await build({
  entryPoints: ['src/main.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  external: Object.keys(manifest.dependencies).filter(name => name !== '@plumbline/core'),
  logLevel: 'info',
});

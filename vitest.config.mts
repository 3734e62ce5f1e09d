import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    // Tests of screens and adapters end in .test.tsx and run under Jest's phone presets.
    include: ['{core/src,app/src,server/src,dev,test}/**/*.test.ts'],
    setupFiles: 'test/support/seedProperties.ts',
    // Files share no state, and loading the server afresh for each would take longer than the tests.
    isolate: false,
    // They spend much of their time waiting for PostgreSQL.
    maxWorkers: '100%',
    testTimeout: 90_000,
    hookTimeout: 90_000,
  },
});

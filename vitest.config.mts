import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      // Tests of screens and adapters end in .test.tsx and run under Jest's phone presets.
      {
        test: {
          name: 'pure',
          include: ['{core,app}/src/**/*.test.ts'],
          setupFiles: 'test/support/seedProperties.ts',
          testTimeout: 30_000,
        },
      },
      {
        test: {
          name: 'postgres',
          include: ['{server/src,dev,test}/**/*.test.ts'],
          setupFiles: 'test/support/seedProperties.ts',
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
    ],
  },
});

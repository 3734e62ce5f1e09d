const TRANSFORMED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@sentry/react-native',
  '@formatjs',
  '@exodus',
  'nativewind',
  'pretendard',
  'lucide-react-native',
  'gifted-charts-core',
  'immer',
  'react-redux',
  '@reduxjs',
  'standard-navigation',
];

// Their CommonJS builds, which spares Babel some 600 files.
const PREBUILT = [
  'core',
  'core/browser',
  'browser',
  'browser-utils',
  'feedback',
  'react',
  'replay',
  'replay-canvas',
].map(name => [`^@sentry/${name}$`, require.resolve(`@sentry/${name}`)]);

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    // Tests that end in .test.ts need no phone, and run under Vitest.
    testMatch: ['<rootDir>/src/**/*.test.tsx'],
    transform: {'\\.mjs$': preset.transform['\\.[jt]sx?$']},
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED.join('|')})`],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/src/testing/stylesheet.js',
      ...Object.fromEntries(PREBUILT),
    },
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.js'],
  };
}

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: './src/testing/startServer.js',
  testTimeout: 300_000,
  // One for each platform. More would transform the same files twice.
  maxWorkers: 2,
};

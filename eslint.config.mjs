import js from '@eslint/js';
import i18next from 'eslint-plugin-i18next';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.*', '**/__mocks__/**', '**/testing/**', 'test/**'];

const workspace = (name, message) => ({regex: `^(@plumbline/|(\\.\\./)+)${name}(/|$)`, message});
const tooling = workspace('(dev|test|bench)', 'What ships never imports dev/, test/ or bench/.');
const app = workspace('app', 'Imports point from app and server to core.');
const server = workspace('server', 'Imports point from app and server to core.');
const impure = {regex: '^(node:|react|expo|axios)', message: 'core has no React and no I/O.'};
const phoneOnly = {
  regex:
    '^(react-native-(sensors|keychain|blob-util|share|permissions|webview|image-picker|video)|@react-native-community/(datetimepicker|netinfo)|@sentry/|expo-(camera|haptics|audio|document-picker))|/native/(.*/)?phone',
  message: 'Phone-only code stays in app/src/native/. Use the Device that App is handed.',
};
const axios = {regex: '^axios$', message: 'A screen reaches the server through a hook.'};
const views = {regex: '^(react|expo)', message: 'The sync engine runs without React or Expo.'};

function forbid(files, patterns, ignores = []) {
  return {
    files,
    ignores: [...TESTS, ...ignores],
    rules: {'no-restricted-imports': ['error', {patterns}]},
  };
}

function typed(files, project) {
  return {
    files,
    ignores: TESTS,
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: {parserOptions: {project, tsconfigRootDir: import.meta.dirname}},
  };
}

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/.cache',
    '**/test-results',
    'app/android',
    'app/ios',
    '.data',
  ]),
  js.configs.recommended,
  {files: ['**/*.{js,mjs}'], languageOptions: {globals: globals.node}},
  {files: TESTS, languageOptions: {globals: globals.jest}},
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [tseslint.configs.recommended],
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  typed(['{core/src,server,dev/server,dev/demo}/**/*.ts'], 'tsconfig.node.json'),
  typed(['{app/src,dev/browser}/**/*.{ts,tsx}'], 'tsconfig.app.json'),
  {
    files: ['{app/src,dev/browser}/**/*.{ts,tsx}'],
    plugins: {'react-hooks': reactHooks},
    rules: {'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error'},
  },
  {
    files: ['app/src/{screens,components,navigation}/**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: {i18next},
    rules: {
      'i18next/no-literal-string': 'error',
      'no-restricted-syntax': [
        'error',
        {selector: 'Literal[value=/^#[0-9a-f]{3,8}$/i]', message: 'Colours come from themes/.'},
      ],
    },
  },
  forbid(['core/**'], [tooling, app, server, impure]),
  forbid(['server/**'], [tooling, app]),
  forbid(['app/**'], [tooling, server]),
  forbid(['app/src/**'], [tooling, server, phoneOnly], ['app/src/native/**']),
  forbid(['app/src/{screens,components}/**'], [tooling, server, phoneOnly, axios]),
  forbid(['app/src/sync/**'], [tooling, server, phoneOnly, views]),
);

import js from '@eslint/js';
import imports from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

/** Lets `folder` import only itself and the `allowed` folders beside it. */
const layer = (root, folder, allowed) => ({
  target: `${root}/${folder}`,
  from: root,
  except: [...new Set([folder, ...allowed, 'node_modules'])],
  message: `${folder} may import only: ${allowed.join(', ') || 'itself'}.`,
});

const BASICS = ['styles', 'utils', 'constants', 'assets'];
const SCREENS = ['auth', 'client', 'freelancer', 'common'];
const BELOW_ENTRANCES = ['domain', 'db'];

const zones = [
  layer('app', 'screens', ['hooks', 'context', 'components', ...BASICS]),
  layer('app', 'hooks', ['context', 'services', ...BASICS]),
  layer('app', 'context', ['services', 'constants']),
  layer('app', 'services', ['api', 'utils', 'constants']),
  layer('app', 'api', []),
  layer('app', 'components', BASICS),
  ...BASICS.map((folder) => layer('app', folder, BASICS)),
  ...SCREENS.map((folder) => layer('app/screens', folder, ['common'])),
  ...['http', 'realtime', 'tasks'].map((folder) => layer('server/src', folder, BELOW_ENTRANCES)),
  layer('server/src', 'domain', ['db']),
  layer('server/src', 'db', []),
  layer('server/src', 'adapters', []),
  { target: 'rules', from: ['app', 'server'] },
  { target: 'app', from: 'server' },
  { target: 'server', from: 'app' },
];

// Jest and Chromium have these, so only lint can tell that a phone's Hermes may not.
const MISSING_IN_HERMES = [
  ...['toSorted', 'toReversed', 'toSpliced', 'isWellFormed', 'toWellFormed'].map((property) => ({
    property,
  })),
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
  ...['any', 'timeout'].map((property) => ({ object: 'AbortSignal', property })),
  { object: 'Promise', property: 'withResolvers' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'crypto' },
  { object: 'Intl' },
].map((entry) => ({ ...entry, message: 'Hermes may lack it.' }));

const PHONE_IMPORTS = [
  { name: '@expo/vector-icons', message: 'It bundles every icon font. Use the Icon component.' },
  { name: 'react-native', importNames: ['Alert'], message: 'Use a toast or a dialog.' },
];
const WIRE_IMPORTS = ['axios', 'socket.io-client'].map((name) => ({
  name,
  message: 'Only api/ talks to the server.',
}));

export default [
  { ignores: ['app/dist/', 'app/android/', 'app/ios/', '**/.expo/', 'data*/', 'test-results/'] },
  js.configs.recommended,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    plugins: { import: imports },
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaVersion: 'latest' } },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/default': 'error',
      'import/export': 'error',
      'import/named': 'error',
      'import/namespace': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
    },
  },
  {
    ignores: ['app/**', 'rules/src/**'],
    languageOptions: { globals: globals.nodeBuiltin },
  },
  { files: ['**/*.cjs'], languageOptions: { globals: globals.node } },
  {
    files: ['app/**/*.js', 'rules/src/**'],
    ignores: ['app/test/**'],
    rules: {
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-imports': ['error', ...PHONE_IMPORTS, ...WIRE_IMPORTS],
    },
  },
  {
    files: ['app/**/*.js'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: {
        ...globals['shared-node-browser'],
        __DEV__: false,
        process: false,
        require: false,
        requestAnimationFrame: false,
        cancelAnimationFrame: false,
      },
    },
    settings: { react: { version: '19' } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      ...reactHooks.configs.flat.recommended.rules,
      'react/no-unescaped-entities': 'off',
      'react/prop-types': 'off',
    },
  },
  { files: ['app/api/**'], rules: { 'no-restricted-imports': ['error', ...PHONE_IMPORTS] } },
  {
    // Node runs these as they are, in the tests of the chat client.
    files: ['app/api/**', 'app/services/chat/**'],
    rules: { 'import/extensions': ['error', 'ignorePackages'] },
  },
  {
    // Playwright runs some of a test's functions inside the page.
    files: ['app/**/*.web.js', 'e2e/**', 'bench/app/**'],
    languageOptions: { globals: globals.browser },
  },
  { files: ['app/test/**'], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
];

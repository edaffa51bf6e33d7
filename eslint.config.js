import js from '@eslint/js';
import reactNative from '@react-native/eslint-config/flat';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import globals from 'globals';

// Imports run down these lists, never up.
const APP_LAYERS = [
  'Root.js',
  'Routes.js',
  'Screens',
  'Widgets',
  'Hooks',
  'Workflows',
  'Store',
  'Requests',
  'Device',
  'Theme',
];
const SERVER_LAYERS = [
  'cli.js',
  'commands',
  'app.js',
  'routes.js',
  'cleanUp.js',
  'backup',
  'live',
  'reports',
  'imports',
  'admins',
  'photos',
  'tasks',
  'geocode',
  'spreadsheets',
  'agents',
  'auth',
  'http',
  'database',
];
const layerZones = (folder, layers) =>
  layers.slice(1).map((layer, index) => ({
    target: `${folder}/${layer}`,
    from: layers.slice(0, index + 1).map(above => `${folder}/${above}`),
    message: 'Imports run down the layers, never up.',
  }));
const partZones = [
  { target: 'contract', from: ['server', 'app', 'dashboard'] },
  { target: 'server', from: ['app', 'dashboard'] },
  { target: ['app/src', 'dashboard'], from: 'server' },
];

const TESTS = ['**/*.test.js', '**/testing/**'];
const notInHermes = 'Hermes lacks this, though Node and Chromium have it.';

export default [
  {
    ignores: ['**/dist', 'data', 'test-results', 'app/android', 'app/ios'],
  },
  js.configs.recommended,
  // The template's blocks for Flow and TypeScript are left out: with the
  // default parser, a type annotation is a syntax error.
  ...reactNative.filter(block => !block.languageOptions?.parser),
  {
    files: ['**/*.{js,jsx,mjs,cjs}'],
    languageOptions: {
      globals: { ...globals.node, ...globals.browser },
      parserOptions: { ecmaFeatures: { jsx: true } },
    },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [createNodeResolver()],
      'import-x/ignore': ['node_modules'],
    },
    rules: {
      'no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'react/react-in-jsx-scope': 'off',
      'import-x/named': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['**/*.{js,jsx}'],
    ignores: TESTS,
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            ...layerZones('app/src', APP_LAYERS),
            ...layerZones('server', SERVER_LAYERS),
            ...partZones,
          ],
        },
      ],
    },
  },
  {
    files: ['app/src/{Workflows,Store,Requests}/**/*.js'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['react', 'react-native', 'react-redux', '**/Device/*'],
              message:
                'This layer runs in Node too: take `device` as an argument.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['app/index.js', 'app/src/**/*.js', 'contract/**/*.js'],
    ignores: [...TESTS, '**/*.web.js'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...[
          'TextDecoder',
          'structuredClone',
          'crypto',
          'URL',
          'URLSearchParams',
          'Buffer',
          'document',
          'localStorage',
        ].map(name => ({ name, message: notInHermes })),
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'toWellFormed', 'isWellFormed'].map(
          property => ({ property, message: notInHermes }),
        ),
        ...['RelativeTimeFormat', 'Segmenter'].map(property => ({
          object: 'Intl',
          property,
          message: notInHermes,
        })),
        ...['any', 'timeout'].map(property => ({
          object: 'AbortSignal',
          property,
          message: notInHermes,
        })),
      ],
    },
  },
  { files: ['app/testing/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['dashboard/**'],
    rules: { 'react-native/no-inline-styles': 'off' },
  },
];

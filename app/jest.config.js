// Libraries that ship JSX, Flow or ES modules.
const UNCOMPILED = [
  '[^/]*react-native[^/]*',
  '@[^/]+/react-native[^/]*',
  '@react-navigation',
  '@rneui',
  '@shopify',
  '@reduxjs',
  'immer',
  'p-limit',
  'yocto-queue',
  'react-redux',
  'react-error-boundary',
  'standard-navigation',
];

const babel = [
  'babel-jest',
  { configFile: require.resolve('./babel.config.js') },
];

// Compiling a thousand library files for each platform was most of a first run.
// SWC is far quicker at it, and `lazy` skips what is never used, as Metro does.
const swc = parser => [
  '@swc/jest',
  {
    sourceMaps: false,
    jsc: {
      parser,
      target: 'es2022',
      transform: {
        react: { runtime: 'automatic' },
        useDefineForClassFields: false,
      },
    },
    module: { lazy: { patterns: ['.'] }, strictMode: false },
  },
];

const project = (platform, testMatch) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  resolver: '<rootDir>/testing/resolver.js',
  testEnvironment: '<rootDir>/testing/environment.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/flash-list/jestSetup.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
  transform: {
    // Its animations need Babel's worklets plugin.
    'react-native-actions-sheet/.+\\.js$': babel,
    'node_modules/.+\\.ts$': swc({ syntax: 'typescript' }),
    'node_modules/.+\\.tsx$': swc({ syntax: 'typescript', tsx: true }),
    'node_modules/.+\\.(js|jsx|mjs)$': swc({
      syntax: 'flow',
      jsx: true,
      enums: true,
      components: true,
    }),
    '\\.js$': babel,
  },
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED.join('|')})/)`],
  testMatch,
});

module.exports = {
  // A test named *.phones.test.js runs on both platforms, the rest on iOS.
  projects: [
    project('ios', ['<rootDir>/src/**/*.test.js']),
    project('android', ['<rootDir>/src/**/*.phones.test.js']),
  ],
  // The first launch of the app on a fresh clone compiles all of it. Each wait
  // inside a test has its own, much shorter limit.
  testTimeout: 300_000,
  maxWorkers: 2,
};

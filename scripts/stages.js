import { join } from 'node:path';
import { DEPLOYMENT, testsIn } from './testFiles.js';

const nodeTest = files => {
  if (files.length === 0) {
    throw new Error('No test files were found.');
  }
  return [
    process.execPath,
    '--test',
    '--test-reporter=spec',
    '--test-concurrency=2',
    ...files,
  ];
};

// Started in this order, which puts the longest first.
//   isSystem   left out of a plain `npm test`
//   programs   what must be installed
//   after      a stage that must pass first
//   summary    the runner's closing lines; a stage without one is one check
export const STAGES = {
  build: { command: () => ['npm', 'run', 'build'] },
  browser: {
    isSystem: true,
    programs: ['chromium'],
    after: 'build',
    summary: 'playwright',
    command: () => [
      ...['npx', '--no', '--', 'playwright', 'test'],
      ...['--config', 'e2e/playwright.config.js', '--reporter=list'],
    ],
  },
  deployment: {
    isSystem: true,
    programs: ['postgres', 'nginx', 'openssl'],
    after: 'build',
    summary: 'node',
    command: () => nodeTest(testsIn(DEPLOYMENT)),
  },
  native: {
    isSystem: true,
    summary: 'node',
    command: () => ['npm', 'run', 'check:native', '-w', 'app'],
  },
  postgres: {
    isSystem: true,
    programs: ['postgres'],
    after: 'build',
    summary: 'node',
    command: () => [
      process.execPath,
      join('scripts', 'withPostgres.js'),
      ...nodeTest(testsIn('server')),
    ],
  },
  webkit: {
    isSystem: true,
    programs: ['webkit', 'xvfb'],
    after: 'build',
    summary: 'node',
    command: () => nodeTest(testsIn(join('e2e', 'webkit'))),
  },
  server: {
    after: 'build',
    summary: 'node',
    command: () => nodeTest(testsIn('server')),
  },
  app: {
    summary: 'jest',
    command: () => ['npm', 'test', '-w', 'app', '--', '--maxWorkers=2'],
  },
  simulation: {
    summary: 'node',
    command: () => nodeTest(testsIn(join('e2e', 'simulation'))),
  },
  lint: { command: () => ['npm', 'run', 'lint'] },
  unit: {
    summary: 'node',
    command: () =>
      nodeTest(['contract', 'scripts', 'dashboard/src'].flatMap(testsIn)),
  },
};

const ALL = Object.keys(STAGES);
export const GROUPS = {
  quick: ALL.filter(name => !STAGES[name].isSystem),
  system: ALL.filter(name => STAGES[name].isSystem),
  all: ALL,
};

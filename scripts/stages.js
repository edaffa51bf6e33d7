import { readdirSync } from 'node:fs';
import { join } from 'node:path';

const DEPLOYMENT = join('server', 'system-tests', 'deployment');

const testsIn = folder =>
  readdirSync(folder, { recursive: true })
    .filter(file => file.endsWith('.test.js'))
    .map(file => join(folder, file))
    .sort();

const serverTests = () =>
  testsIn('server').filter(file => !file.startsWith(DEPLOYMENT));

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
//   programs   what must be installed
//   after      a stage that must pass first
//   summary    the runner's closing lines; a stage without one is one check
//   onCluster  runs with the address of a throwaway PostgreSQL cluster
export const STAGES = {
  build: { command: () => ['npm', 'run', 'build'] },
  browser: {
    programs: ['chromium'],
    after: 'build',
    summary: 'playwright',
    command: () => [
      ...['npx', '--no', '--', 'playwright', 'test'],
      ...['--config', 'e2e/playwright.config.js', '--reporter=list'],
    ],
  },
  deployment: {
    programs: ['postgres', 'nginx', 'openssl'],
    after: 'build',
    summary: 'node',
    command: () => nodeTest(testsIn(DEPLOYMENT)),
  },
  native: {
    summary: 'node',
    command: () => ['npm', 'run', 'check:native', '-w', 'app'],
  },
  postgres: {
    programs: ['postgres'],
    after: 'build',
    onCluster: true,
    summary: 'node',
    command: () => nodeTest(serverTests()),
  },
  server: {
    after: 'build',
    summary: 'node',
    command: () => nodeTest(serverTests()),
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

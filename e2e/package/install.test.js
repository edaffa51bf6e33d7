import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import {
  cp,
  mkdtemp,
  readdir,
  readFile,
  rm,
  writeFile,
} from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { promisify } from 'node:util';
import { chromium, expect } from '@playwright/test';
import { spawnServer } from '../../server/testing/index.js';
import {
  availability,
  cardOf,
  deliver,
  openApp,
} from '../app/testing/phone.js';
import config from '../playwright.config.js';
import { createBrowserGuard } from '../support/browserGuard.js';
import { addAgent, card, createTask } from '../support/dashboardSteps.js';

const CHECKOUT = join(import.meta.dirname, '..', '..');
const SQLITE = join('node_modules', 'better-sqlite3');
const SQLITE_BINARY = join(SQLITE, 'build', 'Release', 'better_sqlite3.node');

const folder = await mkdtemp(join(tmpdir(), 'fleet-field-install-'));
const installed = join(folder, 'node_modules', 'fleet-field');
const command = join(folder, 'node_modules', '.bin', 'fleet-field');

const run = async (program, words, cwd = folder) =>
  (await promisify(execFile)(program, words, { cwd })).stdout;
const install = (...words) =>
  run('npm', ['install', '--no-audit', '--no-fund', ...words]);

const sqliteVersionIn = async root =>
  JSON.parse(await readFile(join(root, SQLITE, 'package.json'))).version;

// Compiling better-sqlite3 takes minutes, so the checkout's binary is reused
// when it is of the version that the install chose.
const installTarball = async () => {
  const packing = ['pack', '--ignore-scripts', '--pack-destination', folder];
  const tarball = (await run('npm', packing, CHECKOUT)).trim();
  await install('--ignore-scripts', '--prefer-offline', `./${tarball}`);
  if ((await sqliteVersionIn(folder)) === (await sqliteVersionIn(CHECKOUT))) {
    await cp(join(CHECKOUT, SQLITE_BINARY), join(folder, SQLITE_BINARY));
  } else {
    await run('npm', ['rebuild', 'better-sqlite3']);
  }
};

// FLEET_FIELD_TEST_INSTALL names something else to install, such as a git URL,
// with no short cut.
before(async () => {
  await writeFile(join(folder, 'package.json'), '{"private": true}');
  const other = process.env.FLEET_FIELD_TEST_INSTALL;
  await (other ? install(other) : installTarball());
});
after(() => rm(folder, { recursive: true }));

test('the package brings no React Native, React or tests', async () => {
  const { packages } = JSON.parse(
    await readFile(join(folder, 'package-lock.json')),
  );
  assert.ok(packages['node_modules/fastify']);
  assert.deepEqual(
    Object.keys(packages).filter(name => /react/.test(name)),
    [],
  );
  const files = await readdir(installed, { recursive: true });
  assert.deepEqual(
    files.filter(name => /\.test\.js$|testing|^app\/(?!dist)/.test(name)),
    [],
  );
  assert.match(await run(command, ['--version']), /^\d+\.\d+\.\d+\n$/);
});

test('the installed command runs the main job in a browser', async t => {
  const server = await spawnServer({ cli: command });
  t.after(server.stop);
  const browser = await chromium.launch(config.use.launchOptions);
  t.after(() => browser.close());
  const guard = createBrowserGuard();
  const newPage = async options => {
    const context = await browser.newContext({
      baseURL: server.url,
      ...options,
    });
    return (await guard.watch(context)).newPage();
  };

  const dashboard = await newPage();
  await dashboard.request.post('/admin/setup', {
    failOnStatusCode: true,
    data: {
      token: server.setupLink.split('=').at(-1),
      companyName: 'Harbour Couriers',
      email: 'dispatch@example.com',
      password: 'a long admin passphrase',
    },
  });
  const page = await dashboard.goto('/dashboard/');
  assert.match(page.headers()['content-encoding'], /^(br|gzip)$/);
  const agent = { name: 'Ana Silva', loginId: '+447400123456' };
  agent.password = await addAgent(dashboard, agent);

  const phone = await newPage({ viewport: { width: 390, height: 844 } });
  await openApp(phone, agent);
  await availability(phone).click();
  await dashboard.goto('/dashboard/');
  await dashboard.getByRole('row', { name: /Ana Silva.*Online/ }).waitFor();
  const reference = await createTask(dashboard, {
    recipientName: 'Ben Okafor',
    address: '12 High Street, Leeds',
    agentName: agent.name,
  });
  await cardOf(phone, { reference }).click();
  await deliver(phone, 'Left in the porch');

  await dashboard.getByText('Left in the porch').waitFor();
  const proof = card(dashboard, 'Proof').getByRole('img').first();
  await expect(proof).toHaveJSProperty('naturalWidth', 640);
  assert.deepEqual(guard.faults, []);
});

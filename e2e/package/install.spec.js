import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { spawnServer } from '../../server/testing/index.js';
import { MINUTE } from '../../server/times.js';
import {
  availability,
  cardOf,
  deliver,
  expect,
  openApp,
  test as base,
} from '../app/testing/phone.js';
import { addAgent, card, createTask, row } from '../support/dashboardSteps.js';
import { installPackage, run } from './installPackage.js';

const COMMAND = join('node_modules', '.bin', 'fleet-field');

const test = base.extend({
  // A folder outside the checkout, with the package installed in it.
  folder: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const folder = await mkdtemp(join(tmpdir(), 'fleet-field-install-'));
      await installPackage(folder)
        .then(() => provide(folder))
        .finally(() => rm(folder, { recursive: true }));
    },
    { scope: 'worker', timeout: 30 * MINUTE },
  ],
  server: [
    async ({ folder }, provide) => {
      const server = await spawnServer({ cli: join(folder, COMMAND) });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
});

// One worker, so one install.
test.describe.configure({ mode: 'default' });

test('the package brings no React Native, React or tests', async ({
  folder,
}) => {
  const lockfile = await readFile(join(folder, 'package-lock.json'));
  const packages = Object.keys(JSON.parse(lockfile).packages);
  expect(packages).toContain('node_modules/fastify');
  expect(packages.filter(name => /react/.test(name))).toEqual([]);

  const files = await readdir(join(folder, 'node_modules', 'fleet-field'), {
    recursive: true,
  });
  const unwanted = /\.test\.js$|testing\/|^app\/(?!dist)/;
  expect(files.filter(name => unwanted.test(name))).toEqual([]);
  expect(await run(folder, COMMAND, '--version')).toMatch(/^\d+\.\d+\.\d+\n$/);
});

test('the installed command runs the main job', async ({ dashboard, page }) => {
  const reply = await dashboard.reload();
  expect(reply.headers()['content-encoding']).toMatch(/^(br|gzip)$/);
  const agent = { name: 'Ana Silva', loginId: '+447400123456' };
  agent.password = await addAgent(dashboard, agent);

  await openApp(page, agent);
  await availability(page).click();
  await expect(row(dashboard, agent.name)).toContainText('Online');
  const reference = await createTask(dashboard, {
    recipientName: 'Ben Okafor',
    address: '12 High Street, Leeds',
    agentName: agent.name,
  });
  await cardOf(page, { reference }).click();
  await deliver(page, 'Left in the porch');

  await expect(dashboard.getByText('Left in the porch')).toBeVisible();
  const proof = card(dashboard, 'Proof').getByRole('img').first();
  await expect(proof).toHaveJSProperty('naturalWidth', 640);
});

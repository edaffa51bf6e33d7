import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { scratchFolder } from '../server/system-tests/testing/support.js';
import { bodyOf, signInAdmin, signInAgent } from '../server/testing/index.js';

test('the demo prints credentials that work, and leaves nothing behind', async t => {
  const temporary = await scratchFolder(t);
  const demo = spawn(process.execPath, [join(import.meta.dirname, 'demo.js')], {
    env: { ...process.env, TMPDIR: temporary },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  t.after(() => demo.kill());
  const closed = once(demo, 'close');
  const printed = String(
    await Promise.race([once(demo.stdout, 'data'), closed]),
  );

  const server = { url: /(\S+)\/dashboard\/$/m.exec(printed)[1] };
  assert.ok(printed.includes(`${server.url}/app/`));
  const [admin, secondAdmin, ...agents] = Array.from(
    printed.matchAll(/^ {2}.{16}(\S+) +(\S+)$/gm),
    ([, loginId, password]) => ({ loginId, email: loginId, password }),
  );
  const dashboard = await signInAdmin(server, admin);
  const { tasks } = await bodyOf(dashboard.get('/admin/tasks?limit=100'));
  assert.deepEqual(
    new Set(tasks.map(({ status }) => status)),
    new Set(['assigned', 'in_progress', 'completed']),
  );
  const office = await signInAdmin(server, secondAdmin);
  const toCheck = await bodyOf(
    office.get('/admin/tasks?toCheck=true&limit=100'),
  );
  assert.ok(toCheck.tasks.some(task => task.hasOpenProblem));
  assert.ok(toCheck.tasks.some(task => task.reportedDone));
  assert.equal(agents.length, 12);
  await Promise.all(agents.map(agent => signInAgent(server, agent)));

  demo.kill('SIGINT');
  assert.deepEqual(await closed, [0, null]);
  assert.deepEqual(await readdir(temporary), []);
});

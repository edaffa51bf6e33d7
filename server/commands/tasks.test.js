import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { addCompany, runCli, spawnServer } from '../testing/index.js';

test('tasks import says what stops it, and then reaches an open app through the running server', async t => {
  const server = await spawnServer();
  t.after(server.stop);
  const company = await addCompany(server);
  const agent = await company.signedInAgent();
  const path = join(server.dataDir, 'orders.csv');
  await writeFile(
    path,
    'Ref,Name,Wo,Date,Driver,Price\nA1,Ann,1 Quay,03/04/2031,Ana Silva,4\nA2,Bo,,,,5\n',
  );
  const run = flags =>
    runCli(server, [
      ...['tasks', 'import', path, '--admin-email', company.email],
      ...`--column address=Wo --time-zone Asia/Tokyo ${flags}`.split(' '),
    ]);

  const unsure = await run('--dry-run');
  assert.equal(unsure.code, 1);
  assert.match(unsure.stdout, /^Not used.*: Price$/m);
  assert.match(
    unsure.stdout,
    /^Line 3: invalid: A2 \| Bo \| It has no address\.$/m,
  );
  assert.match(unsure.stdout, /Add --date-order/);

  const offline = await run('--date-order dmy --skip-invalid');
  assert.equal(offline.code, 1);
  assert.match(offline.stderr, /Ana Silva is Offline.*--override/s);

  const stream = await agent.events('/events');
  const { code, stdout } = await run(
    '--date-order dmy --skip-invalid --override',
  );
  assert.equal(code, 0);
  assert.match(
    stdout,
    /^Line 2: new: A1 \| Ann \| 1 Quay \| from 2031-04-03 00:00/m,
  );
  assert.match(stdout, /^Created 1 task\.$/m);
  await stream.next('task', event => event.kind === 'assigned');
  const [task] = (await agent.get('/tasks?status=active')).body.tasks;
  assert.equal(task.windowStart, '2031-04-02T15:00:00.000Z');
});

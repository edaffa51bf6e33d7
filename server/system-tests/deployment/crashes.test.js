import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { usingDatabase } from '../../database/index.js';
import { photosDir } from '../../photos/files.js';
import { addCompany, spawnServer } from '../../testing/index.js';
import { keepDelivering } from '../testing/deliveries.js';
import { filesIn, owned } from '../testing/support.js';

const KILLS = 50;

test(`${KILLS} kill -9 lose nothing acknowledged and leave no half photo`, async t => {
  const server = await owned(t, spawnServer({ databaseUrl: null }));
  const company = await addCompany(server);
  const agent = await company.signedInAgent();
  const run = keepDelivering({ servers: [server], company, agent, drivers: 4 });

  try {
    for (let kill = 0; kill < KILLS; kill += 1) {
      await run.progress(1 + (kill % 7));
      await run.killAndRestart(server);
    }
  } finally {
    await run.finish();
  }

  assert.ok(run.interrupted >= KILLS / 2, 'The kills fell between requests');
  assert.deepEqual(run.faults, []);
  await run.check(server);

  const folder = photosDir(server.dataDir);
  const photos = (await filesIn(folder)).filter(name => name.endsWith('.jpg'));
  assert.ok(photos.length >= run.deliveries.length);
  for (const name of photos) {
    const kept = await readFile(join(folder, name));
    assert.ok(
      run.deliveries.some(({ bytes }) => bytes.equals(kept)),
      name,
    );
  }

  const { rows } = await usingDatabase(server, ({ write }) =>
    write(trx => sql`pragma integrity_check`.execute(trx)),
  );
  assert.deepEqual(rows, [{ integrity_check: 'ok' }]);
});

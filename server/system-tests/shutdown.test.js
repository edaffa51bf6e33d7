import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect } from 'node:net';
import { test } from 'node:test';
import { photosDir } from '../photos/files.js';
import { addCompany, bodyOf, jpeg, spawnServer } from '../testing/index.js';
import { halfUpload } from './testing/slowUpload.js';
import { eventually, filesIn, owned } from './testing/support.js';

test('SIGTERM, even twice, finishes requests, closes all else and exits cleanly', async t => {
  const server = await owned(t, spawnServer());
  const company = await addCompany(server);
  const agent = await company.signedInAgent();
  const task = await company.addTask({ agentId: agent.id });
  const streams = [
    await agent.events('/events'),
    await company.admin.events('/admin/events'),
  ];
  const unusedClosed = once(connect(server.port, '127.0.0.1'), 'close');
  const bytes = await jpeg({ width: 640, height: 480 });
  const upload = await halfUpload(server, agent, task, bytes);
  await eventually(async () =>
    assert.equal((await filesIn(photosDir(server.dataDir))).length, 1),
  );

  const halting = server.halt('SIGTERM');
  await Promise.all(streams.map(stream => stream.ended()));
  await unusedClosed;
  server.child.kill('SIGTERM');
  upload.sendRest();
  const { status, body } = await upload.outcome;
  assert.equal(status, 201);
  await halting;
  assert.equal(server.child.exitCode, 0);

  await server.start();
  assert.ok(bytes.equals(await bodyOf(agent.get(body.storageUrl))));
});

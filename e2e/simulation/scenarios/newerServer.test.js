// Phones are updated after the server. These change the real server's replies
// as a later release might.
import assert from 'node:assert/strict';
import { afterEach, mock } from 'node:test';
import { selectSyncWarning } from '../../../app/src/Store/syncSelectors.js';
import { scenario } from './scenario.js';

afterEach(() => mock.restoreAll());

const rewriteReplies = ({ server }, rewrite) => {
  const { handle, openStream } = server;
  mock.method(server, 'handle', async request => {
    const reply = await handle(request);
    return { ...reply, data: rewrite(reply.data) };
  });
  mock.method(server, 'openStream', stream =>
    openStream({ ...stream, onText: text => stream.onText(rewrite(text)) }),
  );
};

const refuseStarts = ({ server }, status, code) => {
  const { handle } = server;
  const data = JSON.stringify({ code, message: 'Scan the parcel first' });
  mock.method(server, 'handle', request =>
    request.url.endsWith('/start')
      ? { status, headers: {}, data }
      : handle(request),
  );
};

scenario(
  'unknown kinds, actors, fields and messages are passed over',
  async s => {
    rewriteReplies(s.world, text =>
      text
        .replaceAll('"kind":"edited"', '"kind":"weighed"')
        .replaceAll(/("kind":"created".*?"actor":)"admin"/g, '$1"robot"')
        .replaceAll('"status":', '"grams":250,"status":')
        .replaceAll(/^event: availability/gm, 'event: rain\ndata: 1\n\n$&'),
    );
    await s.phone.restart();
    await s.world.pass(3);
    await s.world.edit(s.task, { remarks: 'Ring twice' });
    await s.world.pass(1);
    const { remarks, events } = s.view(s.task);
    assert.equal(remarks, 'Ring twice');
    assert.deepEqual(
      events.map(({ kind }) => kind),
      ['assigned'],
    );

    await s.phone.signOut();
    await s.world.pass(3);
    await s.phone.signIn(s.agent);
    await s.world.pass(3);
    await s.deliver(s.task);
    await s.world.pass(5);
    assert.deepEqual(
      [s.waiting(), s.phone.select(selectSyncWarning)],
      [[], null],
    );
  },
);

scenario('a list that cannot be read is not called lost signal', async s => {
  rewriteReplies(s.world, text => text.replace('"tasks":', '"jobs":'));
  await s.world.addTask(s.agent);
  s.phone.foreground();
  await s.world.pass(60);
  const { kind, text } = s.phone.select(selectSyncWarning);
  assert.equal(kind, 'outOfDate');
  assert.match(text, /reply that this app cannot read/);
  assert.equal(s.view(s.task).reference, 'A');
});

scenario('a refusal with an unknown code shows its message', async s => {
  refuseStarts(s.world, 422, 'scan_required');
  await s.tap('start', s.view(s.task));
  await s.world.pass(60);
  assert.equal(s.waiting()[0].failure, 'Scan the parcel first');
  assert.equal(s.phone.link.sent(/start/).length, 1);
  assert.equal(s.phone.select(selectSyncWarning), null);

  mock.restoreAll();
  s.phone.appVersion = '1.2.0';
  await s.phone.restart();
  await s.world.pass(3);
  assert.deepEqual(s.waiting(), [], 'an updated app sends it again');
});

for (const [status, code] of [
  [426, 'https_required'],
  [401, 'gateway_login'],
]) {
  scenario(
    `work turned away with ${code} goes by itself afterwards`,
    async s => {
      refuseStarts(s.world, status, code);
      await s.tap('start', s.view(s.task));
      await s.world.pass(60);
      assert.equal(s.waiting()[0].delay, 'Scan the parcel first');
      mock.restoreAll();
      await s.world.pass(31);
      assert.deepEqual(s.waiting(), []);
    },
  );
}

scenario("a gateway's own error is not taken for a refusal", async s => {
  refuseStarts(s.world, 408, 'RequestTimeout');
  await s.tap('start', s.view(s.task));
  await s.world.pass(60);
  assert.match(s.waiting()[0].delay, /proxy.*408/);
  mock.restoreAll();
  await s.world.pass(31);
  assert.deepEqual(s.waiting(), []);
});

scenario('an app that is too old says so, and keeps its queue', async s => {
  s.phone.appVersion = '0.9.12';
  await s.phone.restart();
  await s.world.pass(3);
  await s.deliver(s.task);
  await s.world.pass(600);
  assert.equal(s.phone.select(selectSyncWarning).title, 'Update the app');
  assert.deepEqual(
    s.waiting().map(({ refusal }) => refusal),
    [null, null, null],
  );
  assert.deepEqual(s.phone.link.sent(/^POST \/tasks/), []);

  s.phone.appVersion = '1.10.0';
  await s.phone.restart();
  await s.world.pass(5);
  assert.equal((await s.world.readTask(s.task)).status, 'completed');
  assert.equal(s.phone.select(selectSyncWarning), null);
});

scenario(
  'an updated app fetches the fields that the old one dropped',
  async s => {
    const report = { reason: 'no_access' };
    await s.tap('reportProblem', s.view(s.task), report);
    await s.tap('reportProblem', s.view(s.other), report);
    await s.deliver(s.other);
    await s.world.pass(5);
    await s.tap('syncNow');
    s.phone.kill();
    for (const { id } of [s.task, s.other]) {
      const key = `saved/${s.agent.id}/${id}`;
      const stored = JSON.parse(s.phone.disk.get(key));
      delete stored.data.task.problems;
      s.phone.disk.set(key, JSON.stringify(stored));
    }
    const counts = () =>
      [s.task, s.other].map(one => s.view(one).problems.length);

    s.phone.appVersion = '1.2.0';
    s.phone.setSignal(false);
    await s.phone.boot();
    assert.deepEqual(counts(), [0, 0]);
    await s.reconnect();
    assert.deepEqual(counts(), [1, 1]);
  },
);

scenario('100 edits while the phone is away take under 100 KB', async s => {
  s.phone.setSignal(false);
  for (let count = 1; count <= 100; count += 1) {
    await s.world.edit(s.task, { remarks: `Edit ${count}` });
  }
  let bytes = 0;
  rewriteReplies(s.world, text => {
    bytes += Buffer.byteLength(text);
    return text;
  });
  await s.reconnect(60);
  assert.equal(s.view(s.task).remarks, 'Edit 100');
  assert.ok(bytes > 0 && bytes < 100_000, `${bytes} bytes`);
});

// The app's own uploader, over real sockets that keep breaking.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { selectActiveTasks } from '../../../app/src/Store/selectors.js';
import { startPhone } from '../../../bench/support/nodePhone.js';
import { largestPhoto } from '../../../bench/support/photos.js';
import { startShapedLink } from '../../../bench/support/shapedLink.js';
import { until } from '../../../bench/support/timing.js';
import { addCompany, spawnServer } from '../../testing/index.js';
import { startBufferingNginx } from '../testing/nginx.js';
import { eventually, owned } from '../testing/support.js';

test('behind a buffering nginx, an upload goes on after drops and restarts', async t => {
  const server = await owned(t, spawnServer());
  const company = await addCompany(server);
  const agent = await company.addAgent();
  const task = await company.addTask({ agentId: agent.id });
  const nginx = await startBufferingNginx(t, server);
  const link = await startShapedLink(nginx, { bitsPerSecond: 1_500_000 });
  t.after(link.close);
  const phone = await startPhone({
    url: link.url,
    credentials: { loginId: agent.loginId, password: agent.password },
    finallyDo: stop => t.after(stop),
  });

  const bytes = await largestPhoto();
  const [shown] = phone.select(selectActiveTasks);
  await phone.session.start(shown);
  await phone.session.addPhoto(shown, bytes);
  await phone.session.complete(shown, '');

  // nginx throws the first request away, and keeps most of the pieces after it.
  for (const [afterBytes, whileDown] of [
    [800_000],
    [300_000, server.restart],
    [300_000, phone.restart],
  ]) {
    await until(() => link.bytesUp > afterBytes);
    link.cut();
    await whileDown?.();
    Object.assign(link, { isUp: true, bytesUp: 0 });
    phone.reportSignal(true);
  }

  const [{ storageUrl }] = await eventually(async () => {
    const { status, photos } = await company.readTask(task);
    assert.equal(status, 'completed');
    return photos;
  });
  assert.ok(bytes.equals((await company.admin.get(storageUrl)).body));
  assert.ok(
    link.bytesUp < bytes.length - 400_000,
    `${link.bytesUp} bytes were left after the last drop`,
  );
});

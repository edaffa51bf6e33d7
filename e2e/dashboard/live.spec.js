import { addPhone } from '../support/agentPhone.js';
import { liveState, row } from '../support/dashboardSteps.js';
import { expect, test } from '../support/fixtures.js';

const staleWarning = page => page.getByText('What you see may be out of date');

test('a dropped stream is announced, and what was missed arrives afterwards', async ({
  dashboard: page,
  company,
  server,
}) => {
  const phone = await addPhone(company, { name: 'Ana Silva', online: false });
  const ana = row(page, 'Ana Silva');
  await expect(ana).toContainText('Offline');

  await page.route('**/admin/events', route => route.abort());
  await server.restart();
  await expect(liveState(page)).toHaveText('Not live');
  await expect(staleWarning(page)).toBeVisible();
  await phone.setAvailability('online');
  await phone.receiveTask({ reference: 'JOB-1' });
  await expect(ana).not.toContainText('Online');

  await page.unroute('**/admin/events');
  await expect(liveState(page)).toHaveText('Live');
  await expect(ana).toContainText(/Online.*JOB-1/);
});

test('a refetch that gets a 502 is announced, and tried again', async ({
  dashboard: page,
  company,
}) => {
  const phone = await addPhone(company, { name: 'Ana Silva' });
  await page.route('**/admin/board?*', route =>
    route.fulfill({ status: 502, body: 'Bad Gateway' }),
  );
  await phone.receiveTask({ reference: 'JOB-1' });
  await expect(liveState(page)).toHaveText('Not live');
  await expect(staleWarning(page)).toBeVisible();

  await page.unrouteAll();
  await expect(row(page, 'Ana Silva')).toContainText('JOB-1');
  await expect(liveState(page)).toHaveText('Live');
});

test('a stream that is cut as soon as it opens is tried less and less often', async ({
  dashboard: page,
}) => {
  const tries = [];
  await page.route('**/admin/events', route => {
    tries.push(Date.now());
    return route.fulfill({ contentType: 'text/event-stream', body: '' });
  });
  await page.reload();
  await expect.poll(() => tries.length).toBeGreaterThanOrEqual(3);
  // The shortest that the first two waits can be.
  expect(tries[2] - tries[0]).toBeGreaterThanOrEqual(500 + 1000);
});

test('a stream that goes silent counts as dropped', async ({
  dashboard: page,
}) => {
  await page.clock.install();
  await page.reload();
  await expect(liveState(page)).toHaveText('Live');
  await page.route('**/admin/events', route => route.abort());
  // Retried in case a heartbeat was on its way during the jump.
  await expect(async () => {
    await page.clock.fastForward('01:00');
    await expect(liveState(page)).toHaveText('Not live', { timeout: 1000 });
  }).toPass();
});

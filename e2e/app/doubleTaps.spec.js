import {
  addPhotos,
  button,
  expect,
  expectAllSent,
  goBack,
  prepareDelivery,
  test,
} from './testing/phone.js';

const GAPS_MS = [100, 330];

// The page's clock stands still between the taps, so a busy machine cannot
// stretch the gap.
const doubleTap = async (page, target, gapMs) => {
  await target.click({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  const tap = drift =>
    page.touchscreen.tap(x + width / 2 + drift, y + height / 2 + drift);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await tap(0);
  await page.clock.runFor(gapMs);
  await tap(6);
  await page.clock.resume();
};

test.beforeEach(({ page }) => page.clock.install());

test('a double tap on Complete does not press Confirm', async ({
  page,
  startNewTask,
  readSynced,
}) => {
  const task = await startNewTask();
  await addPhotos(page);
  await expectAllSent(page);
  for (const gapMs of GAPS_MS) {
    await doubleTap(page, button(page, 'Complete'), gapMs);
    await button(page, 'Confirm').click({ trial: true });
    await goBack(page);
  }
  expect((await readSynced(task)).status).toBe('in_progress');
});

test('a double tap neither closes the sheet that it opens, nor goes through one that it closes', async ({
  page,
  openNewTask,
  readSynced,
}) => {
  const task = await openNewTask();
  await prepareDelivery(page);
  for (const gapMs of GAPS_MS) {
    await doubleTap(page, button(page, 'Remove photo 1'), gapMs);
    await doubleTap(page, button(page, 'Cancel'), gapMs);
    await button(page, 'Confirm').click({ trial: true });
  }
  await goBack(page);
  expect((await readSynced(task)).status).toBe('in_progress');
});

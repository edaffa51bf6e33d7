import { bodyOf } from '../../server/testing/index.js';
import {
  availability,
  button,
  cardOf,
  expect,
  expectAllSent,
  groupHeadings,
  loseSignal,
  openApp,
  regainSignal,
  startAndGo,
  test,
  text,
  WITH_CAMERA,
} from './testing/phone.js';

test.use(WITH_CAMERA);

const STOPS = 25;
const SIGNAL_LOST_AT = 8;
const NOBODY_HOME_AT = 11;
const SIGNAL_BACK_AT = 17;

test('a day of 25 stops takes five taps each, partly with no signal, with a problem and a second visit', async ({
  page,
  agent,
  assign,
  company,
}) => {
  test.slow();
  // Created in reverse, so that only the stop order can put them right.
  const tasks = [];
  for (let stop = STOPS; stop > 0; stop -= 1) {
    tasks.unshift(await assign({ address: `${stop} Mill Lane` }));
  }
  await bodyOf(company.setStops(agent, tasks));
  await page.addInitScript(() => {
    Object.assign(window, { taps: 0, links: [] });
    window.open = link => window.links.push(link) && {};
    window.addEventListener('pointerdown', () => (window.taps += 1), true);
  });
  const tap = async (...names) => {
    for (const name of names) {
      await button(page, name).tap();
    }
  };
  const takeTapCount = () =>
    page.evaluate(() => [window.taps, (window.taps = 0)][0]);
  const finish = () => tap('Add photo', 'Take photo', 'Complete', 'Confirm');

  await openApp(page, agent);
  await availability(page).tap();
  for (let stop = 1; stop <= STOPS; stop += 1) {
    if (stop === SIGNAL_LOST_AT) {
      await loseSignal(page);
    } else if (stop === SIGNAL_BACK_AT) {
      await regainSignal(page);
      // The page moves up as the strip goes, and a tap aimed before would miss.
      await expect(text(page, 'No connection')).toHaveCount(0);
    }
    await expect(groupHeadings(page).first()).toHaveText(
      `Today · ${STOPS + 1 - stop} left`,
    );
    await expect(cardOf(page, tasks[stop - 1])).toContainText(`Stop ${stop}`);
    await expect(startAndGo(page)).toBeInViewport({ ratio: 1 });
    await takeTapCount();

    await startAndGo(page).tap();
    if (stop === 1) {
      await tap('Waze');
    }
    if (stop === NOBODY_HOME_AT) {
      await tap('Report a problem', 'Nobody home');
      await tap('Add photo', 'Take photo', 'Done', 'Send report');
    } else {
      await finish();
      expect(await takeTapCount()).toBe(stop === 1 ? 6 : 5);
    }
  }

  const missed = tasks[NOBODY_HOME_AT - 1];
  await expect(groupHeadings(page)).toHaveText(['Waiting for the office · 1']);
  await cardOf(page, missed).tap();
  await tap('Start');
  await expect(button(page, 'Complete')).toBeDisabled();
  await finish();
  await expect(text(page, /^No tasks assigned/)).toBeVisible();
  await expectAllSent(page);

  expect(await page.evaluate(() => window.links)).toEqual(
    tasks.map(
      ({ address }) =>
        `https://waze.com/ul?q=${encodeURIComponent(address)}&navigate=yes`,
    ),
  );
  const onePhoto = [expect.anything()];
  for (const task of tasks) {
    expect(await company.readTask(task)).toMatchObject({
      status: 'completed',
      photos: onePhoto,
      problems:
        task === missed ? [{ reason: 'nobody_home', photos: onePhoto }] : [],
    });
  }
});

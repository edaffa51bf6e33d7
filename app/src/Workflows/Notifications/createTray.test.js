import { createVirtualClock } from '../../../../e2e/simulation/world/virtualClock.js';
import { phone } from '../../../testing/phone.js';
import { device } from '../../Device/index.js';
import { createTray } from './createTray.js';

const { notifier } = device;
const titles = () => phone.notifications.shown.map(({ title }) => title);
const message = (id, delivery, title = id) => ({
  id,
  delivery,
  title,
  body: 'Changed: Remarks',
  taskId: title,
});

let clock;
let tray;
beforeEach(async () => {
  await notifier.requestPermission();
  clock = createVirtualClock(0);
  tray = createTray({ device, clock, agentId: 'agent' });
});

const addEvery = async (ms, ids) => {
  for (const id of ids) {
    tray.add(message(id, id));
    await clock.advance(ms);
  }
};

test('three quick changes stay single, as do any number with pauses between', async () => {
  await addEvery(11_000, 'abcd');
  await addEvery(100, 'efg');
  expect(titles()).toEqual([...'abcdefg']);
});

test('500 in a minute make one, updated quietly and at most once a second', async () => {
  const show = jest.spyOn(notifier, 'show');
  const ids = Array.from({ length: 500 }, (_, index) => `T-${index + 1}`);
  await addEvery(120, ids);
  await clock.advance(1000);
  expect(phone.notifications.shown).toMatchObject([
    {
      title: '500 changes to your tasks',
      body: 'T-500; T-499; T-498; T-497; T-496; and 495 more',
      ios: { interruptionLevel: 'passive' },
    },
  ]);
  expect(show.mock.calls.length).toBeLessThan(66);
});

test('changes that arrive together make one that alerts, and leave older ones alone', async () => {
  await addEvery(11_000, ['older']);
  tray.add(message('a', 9));
  tray.add(message('b', 9));
  await clock.advance(0);
  expect(titles()).toEqual(['older', '2 changes to your tasks']);
  expect(phone.notifications.shown[1].ios.sound).toBe('default');
});

test('a change after the agent has opened the summary is shown by itself', async () => {
  await addEvery(1000, 'abcd');
  tray.endBurst();
  await addEvery(1000, 'e');
  expect(titles()).toEqual(['4 changes to your tasks', 'e']);
});

test('the same change twice in one replay is told once', async () => {
  tray.add(message('first', 9, 'a'));
  tray.add(message('second', 9, 'a'));
  await clock.advance(0);
  expect(titles()).toEqual(['a']);
});

test('nothing appears once it is closed, not even what was on its way', async () => {
  await addEvery(100, 'abcde');
  await tray.close();
  await addEvery(11_000, 'fg');
  expect(titles()).toEqual([]);
});

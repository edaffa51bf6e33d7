import { device } from '../../Device/index.js';
import { phone } from '../../../testing/phone.js';
import { createTray } from './createTray.js';

const settle = () => new Promise(setImmediate);
const titles = () => phone.notifications.shown.map(({ title }) => title);
const message = (id, delivery, title = id) => ({
  id,
  delivery,
  title,
  body: 'Changed: Remarks',
  taskId: title,
});

let tray;
beforeEach(async () => {
  await device.notifier.requestPermission();
  tray = createTray({ device, agentId: 'agent' });
});

test('live changes stay single, however quickly they come', async () => {
  [...'abcde'].forEach((id, seq) => tray.add(message(id, seq)));
  await settle();
  expect(titles()).toEqual([...'abcde']);
});

test('a replay that arrives in pieces ends as one summary, and spares older news', async () => {
  tray.add(message('older', 1));
  for (const id of 'abcde') {
    tray.add(message(id, 9));
    await settle();
  }
  expect(titles()).toEqual(['older', '5 changes to your tasks']);
});

test('the same news twice in one replay is told once', async () => {
  tray.add(message('first', 9, 'a'));
  tray.add(message('second', 9, 'a'));
  await settle();
  expect(titles()).toEqual(['a']);
});

test('nothing appears once it is closed, not even what was on its way', async () => {
  tray.add(message('a', 1));
  await tray.close();
  tray.add(message('b', 2));
  await settle();
  expect(titles()).toEqual([]);
});

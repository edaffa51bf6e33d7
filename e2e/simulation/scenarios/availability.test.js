import assert from 'node:assert/strict';
import {
  selectActiveTasks,
  selectAvailability,
} from '../../../app/src/Store/selectors.js';
import { controlsOf, scenario } from './scenario.js';

const switchOn = phone => Object.values(phone.select(selectAvailability));
const board = s => s.world.readAgent(s.agent);

scenario('the switch moves at once, and is confirmed later', async s => {
  s.phone.setSignal(false);
  await s.tap('setAvailability', 'online');
  assert.deepEqual(switchOn(s.phone), ['online', false]);
  await s.reconnect();
  assert.deepEqual(switchOn(s.phone), ['online', true]);
  assert.equal((await board(s)).availability, 'online');
});

scenario('late duplicates never undo the last choice', async s => {
  const choices = ['online', 'offline', 'online', 'offline'];
  s.phone.link.inject('doubled request', { times: 3, only: /^PUT/ });
  for (const choice of choices) {
    await s.tap('setAvailability', choice);
  }
  await s.world.pass(120);
  assert.deepEqual(switchOn(s.phone), ['offline', true]);
  const { changes } = await s.world.admin(
    'GET',
    `/agents/${s.agent.id}/availability`,
  );
  assert.deepEqual(
    changes.map(change => change.availability).reverse(),
    choices,
  );
  assert.equal(s.phone.select(selectActiveTasks).length, 2);
});

scenario('a change by another phone or the admin shows here', async s => {
  const second = await s.world.addPhone(s.agent);
  await controlsOf(s.world, second).tap('setAvailability', 'online');
  await s.world.pass(2);
  assert.deepEqual(switchOn(s.phone), ['online', true]);
  await s.world.admin('PUT', `/agents/${s.agent.id}/availability`, {
    availability: 'offline',
  });
  await s.world.pass(2);
  assert.deepEqual(switchOn(s.phone), ['offline', true]);
});

scenario('the app checks in each minute only while Online', async s => {
  const checkInsOver = async seconds => {
    await s.world.pass(70);
    s.phone.link.requests.length = 0;
    await s.world.pass(seconds);
    return s.phone.link.sent(/check-in/).filter(r => r.status === 200).length;
  };
  assert.equal(await checkInsOver(600), 0);
  await s.tap('setAvailability', 'online');
  assert.equal(await checkInsOver(600), 10);
});

scenario('the board learns what waits, and what has arrived', async s => {
  s.phone.link.inject('server 500', { times: 99, only: /start/ });
  await s.tap('start', s.view(s.task));
  await s.world.pass(15);
  assert.equal((await board(s)).waiting, 1);

  s.phone.setSignal(false);
  await s.world.edit(s.other, { remarks: 'Back door' });
  assert.equal((await s.world.readTask(s.other)).notOnPhone, true);
  s.phone.link.heal();
  await s.reconnect();
  assert.equal((await s.world.readTask(s.other)).notOnPhone, false);
  assert.equal((await board(s)).waiting, 0);
});

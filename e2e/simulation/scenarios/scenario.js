import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import {
  selectNotices,
  selectTask,
  selectWaitingItems,
} from '../../../app/src/Store/selectors.js';
import { createWorld } from '../world/createWorld.js';
import { startSimulatedServer } from '../world/simulatedServer.js';

let server;
before(async () => {
  server = await startSimulatedServer({ accessTokenSeconds: 900 });
});
after(() => server.stop());

// What an agent can do and see on one phone.
export const controlsOf = (world, phone) => {
  const view = task => phone.select(selectTask, task.id);
  const tap = (command, ...args) =>
    phone.finish(phone.session()[command](...args));
  const addPhoto = async (task, { bytes, ...options } = {}) => {
    const { uri } = world.takePhoto(phone, bytes);
    await tap('addPhoto', view(task), uri, options);
    return view(task).photos.at(-1);
  };
  return {
    view,
    tap,
    addPhoto,
    waiting: () => phone.select(selectWaitingItems),
    notices: () => phone.select(selectNotices).map(({ message }) => message),
    deliver: async (task, note = 'Left with the porter') => {
      await tap('start', view(task));
      await addPhoto(task);
      await tap('complete', view(task), note);
    },
    reconnect: async (seconds = 5) => {
      phone.setSignal(true);
      await world.pass(seconds);
    },
  };
};

// A test that begins with an agent signed in and caught up, holding two tasks.
export const scenario = (name, run, phoneOptions) =>
  test(name, async t => {
    const world = await createWorld(server);
    t.after(world.end);
    const agent = await world.addAgent();
    const task = await world.addTask(agent, { reference: 'A' });
    const other = await world.addTask(agent, { reference: 'B' });
    const phone = await world.addPhone(agent, phoneOptions);
    await world.pass(3);
    await run({
      world,
      agent,
      task,
      other,
      phone,
      ...controlsOf(world, phone),
    });
    assert.deepEqual(
      phone.errors,
      [],
      'nothing else went to the crash reports',
    );
  });

import assert from 'node:assert/strict';
import { scenario } from './scenario.js';

const HOUR_MS = 3_600_000;

// The clock is `hours` wrong until it is corrected, before or after the
// delivery. The signal is gone for `waitHours` after that.
const deliverAndCorrect = async (s, { hours, isCorrectedFirst, waitHours }) => {
  s.phone.clockOffsetMs = hours * HOUR_MS;
  await s.phone.restart();
  await s.world.pass(3);
  s.phone.setSignal(false);
  await s.world.pass(600);
  if (isCorrectedFirst) {
    s.phone.clockOffsetMs = 0;
  }
  await s.deliver(s.task);
  await s.tap('setAvailability', 'online');
  const doneAt = s.world.clock.now();
  s.phone.kill();
  s.phone.clockOffsetMs = 0;
  await s.world.clock.advance(waitHours * HOUR_MS);
  await s.phone.boot();
  await s.reconnect();

  const { events, photos } = await s.world.readTask(s.task);
  const path = `/agents/${s.agent.id}/availability`;
  const { changes } = await s.world.admin('GET', path);
  const records = [...events.slice(-2), changes[0]];
  const times = [...records.map(({ at }) => at), photos[0].takenAt];
  return {
    marks: records.map(record => record.timeIsApproximate),
    errorMs: Math.max(...times.map(at => Math.abs(Date.parse(at) - doneAt))),
  };
};

for (const hours of [-4, 4]) {
  for (const isCorrectedFirst of [true, false]) {
    const when = isCorrectedFirst ? 'before' : 'after';
    scenario(
      `a clock ${hours} hours out, corrected ${when} the work, does not move it`,
      async s => {
        const options = { hours, isCorrectedFirst, waitHours: 1 };
        const { marks, errorMs } = await deliverAndCorrect(s, options);
        assert.ok(errorMs < 2000, `${errorMs} ms out`);
        assert.deepEqual(marks, [false, false, false]);
      },
    );
  }
}

scenario(
  'a time that could be either of two is marked as approximate',
  async s => {
    const { marks } = await deliverAndCorrect(s, {
      hours: -1,
      isCorrectedFirst: true,
      waitHours: 2,
    });
    assert.deepEqual(marks, [true, true, true]);
  },
);

scenario(
  'a clock put back just after a slow Start does not reorder the next step',
  async s => {
    s.phone.link.setShape({ roundTripMs: 8000 });
    await s.tap('start', s.view(s.task));
    await s.world.pass(1);
    s.phone.link.setShape();
    s.phone.clockOffsetMs = -HOUR_MS;
    await s.tap('unstart', s.view(s.task));
    await s.world.pass(10);
    assert.deepEqual(s.waiting(), []);
    assert.equal((await s.world.readTask(s.task)).status, 'assigned');
  },
);

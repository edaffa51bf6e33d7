import sharp from 'sharp';
import { bodyOf } from '../../server/testing/index.js';
import { DAY, HOUR, MINUTE } from '../../server/times.js';
import { NOTES, PARCEL_AT_A_DOOR, PROBLEMS } from './company.js';
import { between, newOrder, oneIn, oneOf } from './orders.js';

const STOPS_A_ROUND = 20;
const UNASSIGNED_TODAY = 10;
const UNASSIGNED_TOMORROW = 24;
const STOPS_BEFORE_BREAKDOWN = 6;

/**
 * Plans a short yesterday, a today of 250 stops that is half done at `now`, and
 * some of tomorrow. One of today's stops in ten fails, and the third van breaks
 * down. Gives [{ time, act }] up to `now`.
 */
export const planWorkday = async ({ company, phones, now }) => {
  const bytes = await sharp(Buffer.from(PARCEL_AT_A_DOOR)).jpeg().toBuffer();
  const plan = [];
  const at = (time, act) => plan.push({ time, act });

  const finish = async (phone, task, fails) => {
    await bodyOf(phone.upload(task, { bytes }));
    await bodyOf(
      fails
        ? phone.problem(task, oneOf(PROBLEMS))
        : phone.complete(task, { note: oneIn(2) ? oneOf(NOTES) : null }),
    );
  };

  // Delivered with no signal, while the office gave the task to a colleague.
  const deliverLate = async (phone, colleague) => {
    const task = await company.addTask({ ...newOrder(now), agentId: phone.id });
    await bodyOf(company.assign(task, colleague));
    await phone.start(task);
    await phone.upload(task, { bytes });
    await phone.complete(task, { note: oneOf(NOTES) });
  };

  const planRound = (phone, start, { stops, visited = stops, canFail }) => {
    const tasks = [];
    const plannedPace = 24 * MINUTE;
    const pace = between(20, oneIn(3) ? 48 : 28) * MINUTE;
    at(start - between(20, 40) * MINUTE, () =>
      bodyOf(phone.setAvailability('online')),
    );
    at(start - 15 * MINUTE, async () => {
      for (let stop = 0; stop < stops; stop += 1) {
        const order = newOrder(start + stop * plannedPace);
        tasks.push(await company.addTask({ ...order, agentId: phone.id }));
      }
      await bodyOf(company.setStops(phone, tasks));
    });
    for (let stop = 0; stop < visited; stop += 1) {
      at(start + stop * pace, () => bodyOf(phone.start(tasks[stop])));
      at(start + (stop + 0.8) * pace, () =>
        finish(phone, tasks[stop], canFail && oneIn(10)),
      );
    }
    at(start + visited * pace, () => bodyOf(phone.setAvailability('offline')));
  };

  const start = now - 4 * HOUR;
  phones.forEach((phone, index) => {
    planRound(phone, start - DAY, { stops: between(5, 10) });
    planRound(phone, start, {
      stops: STOPS_A_ROUND,
      canFail: true,
      visited: index === 2 ? STOPS_BEFORE_BREAKDOWN : STOPS_A_ROUND,
    });
  });
  at(now - 20 * MINUTE, () => deliverLate(phones[4], phones[5]));
  for (const [count, from] of [
    [UNASSIGNED_TODAY, now],
    [UNASSIGNED_TOMORROW, start + DAY],
  ]) {
    for (let order = 0; order < count; order += 1) {
      at(now - between(1, 180) * MINUTE, () =>
        company.addTask(newOrder(from + between(0, 3) * HOUR)),
      );
    }
  }
  return plan
    .filter(({ time }) => time < now)
    .sort((one, other) => one.time - other.time);
};

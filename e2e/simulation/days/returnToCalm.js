// The faults stop, and every agent comes back to every phone that they used.
import {
  selectActiveTasks,
  selectAvailability,
  selectCompletedTasks,
  selectWaitingItems,
} from '../../../app/src/Store/selectors.js';
import { isActive } from '../../../contract/taskStates.js';
import { taskOfItem } from '../../../app/src/Workflows/Sync/createWorkCommands.js';
import { pickUp, signIn, signOut } from './phoneSteps.js';

const DRAIN_MS = 10 * 60_000;
const CATCH_UP_SECONDS = 100;

// The phone knows the order in which it took them. The server only estimates it.
const idsOf = photos => photos.map(({ id }) => id).sort();

const summary = tasks =>
  tasks
    .map(({ id, status, version, address, remarks, photos }) =>
      [id, status, version, address, remarks, idsOf(photos)].join(),
    )
    .sort()
    .join('\n');

// Two phones can undo each other's photos, and so can a removal on one.
const isFairRefusal = (day, { refusal, taskId }) =>
  ['photo_limit', 'photo_required', 'task_closed'].includes(refusal.code) &&
  (day.world.phones.length > 1 ||
    day.ledger.some(deed => deed.kind === 'removal' && deed.taskId === taskId));

// The agent's only taps are Retry on a failed photo, once, and giving up on
// what the server refuses.
const drain = async (day, phone) => {
  const waiting = () => phone.select(selectWaitingItems);
  const retried = new Set();
  const stuck = () =>
    waiting().find(
      item => item.refusal || (item.failure && !retried.has(item.id)),
    );
  const isSettled = () => waiting().length === 0 || stuck();
  while (await day.world.clock.runUntil(isSettled, DRAIN_MS)) {
    const item = stuck();
    if (!item) {
      return;
    }
    if (!item.refusal) {
      retried.add(item.id);
      await phone.finish(phone.session().retry(item.id));
      continue;
    }
    if (!isFairRefusal(day, item)) {
      day.violations.push({ check: 'never lost', detail: item.failure });
    }
    day.givenUp.push({ ...item, bytes: phone.files.get(item.fileName) });
    const session = phone.session();
    await phone.finish(
      item.kind === 'photo'
        ? session.removePhoto(taskOfItem(item), item.id)
        : session.discard(item.id),
    );
  }
  day.violations.push({
    check: 'the queue drains',
    detail: JSON.stringify(waiting()),
  });
};

const drainAll = async day => {
  for (const phone of day.world.phones) {
    await pickUp(day, phone);
  }
  // Long enough for late requests to land and for ended sessions to be noticed.
  await day.world.pass(CATCH_UP_SECONDS);
  for (const phone of day.world.phones) {
    await pickUp(day, phone);
    await drain(day, phone);
  }
};

const checkAgreement = async (day, phone) => {
  const { world } = day;
  const agent = await world.readAgent({ id: phone.session().agentId });
  const { tasks } = await world.admin(
    'GET',
    `/tasks?agentId=${agent.id}&limit=100`,
  );
  const active = phone.select(selectActiveTasks).filter(isActive);
  const pairs = {
    'active tasks': [summary(active), summary(tasks.filter(isActive))],
    history: [
      summary(phone.select(selectCompletedTasks)),
      summary(tasks.filter(task => task.status === 'completed')),
    ],
    availability: [
      phone.select(selectAvailability).availability,
      agent.availability,
    ],
  };
  for (const [what, [shown, truth]] of Object.entries(pairs)) {
    if (shown !== truth) {
      day.violations.push({
        check: 'phone and server agree',
        detail: `${what}:\n${shown}\non the server:\n${truth}`,
      });
    }
  }
};

export const returnToCalm = async (day, whenSettled) => {
  const { phones } = day.world;
  for (const phone of phones) {
    Object.assign(phone, { isFull: false, writesBeforeKill: null });
    phone.link.heal();
  }
  await drainAll(day);
  // A blocked stream hides a session's end, and photos have no live event.
  phones.forEach(phone => phone.foreground());
  await day.world.pass(5);
  for (const phone of phones) {
    await checkAgreement(day, phone);
  }
  await whenSettled();

  for (const phone of phones) {
    for (const agent of day.usedBy.get(phone)) {
      if (agent.id !== phone.session().agentId) {
        await signOut(day, phone);
        await signIn(day, phone, agent);
        await drain(day, phone);
      }
    }
  }
};

// The faults stop, and every agent comes back to every phone that they used.
// A slow link stays slow and keeps breaking, though NetInfo no longer says so.
import {
  selectActiveTasks,
  selectAvailability,
  selectCompletedTasks,
} from '../../../app/src/Store/selectors.js';
import { isActive } from '../../../contract/taskStates.js';
import { drain, drainPastFirewall } from './drain.js';
import { signOut } from './phoneSteps.js';

// Long enough for late requests to land.
const SETTLE_SECONDS = 45;

// The phone knows the order in which it took them. The server only estimates it.
const idsOf = photos => photos.map(({ id }) => id).sort();

const summary = tasks =>
  tasks
    .map(({ id, status, version, address, remarks, photos }) =>
      [id, status, version, address, remarks, idsOf(photos)].join(),
    )
    .sort()
    .join('\n');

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

export const endFaults = async (day, whenSettled) => {
  const { world } = day;
  const { phones } = world;
  const forEachPhone = async act => {
    for (const phone of phones) {
      await act(day, phone);
    }
  };
  day.haveFaultsEnded = true;
  for (const phone of phones) {
    Object.assign(phone, { isFull: false, writesBeforeKill: null });
    phone.link.heal();
  }
  await world.pass(SETTLE_SECONDS);
  if (day.refusedTaskId) {
    await forEachPhone(drainPastFirewall);
  }
  await forEachPhone(drain);

  for (const phone of phones) {
    phone.stopInterrupting?.();
    phone.link.setShape();
  }
  if (day.keepsBreaking) {
    // A request that the last break swallowed has yet to time out.
    await world.pass(20);
  }
  // A blocked stream hides a session's end, and photos have no live event.
  phones.forEach(phone => phone.foreground());
  await world.pass(5);
  await forEachPhone(drain);
  await world.pass(5);
  await forEachPhone(checkAgreement);
  await whenSettled();

  for (const phone of phones) {
    const { agentId: drainedId } = phone.session();
    for (const agent of day.usedBy.get(phone)) {
      if (agent.id !== drainedId) {
        day.holders.set(phone, agent);
        await signOut(day, phone);
        await drain(day, phone);
      }
    }
  }
  await world.pass(1);
};

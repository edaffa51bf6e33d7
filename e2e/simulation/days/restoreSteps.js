// The operator takes a backup, and later goes back to it.
import { decode, KEYS } from '../../../app/src/Store/documents.js';

const queuedItems = ({ phone, agentId }) => {
  const queue = decode(phone.disk.get(KEYS.queue(agentId)) ?? null);
  return queue ? [...queue.actions, ...queue.photos] : [];
};

// A restore may undo what the server had confirmed. What still waits on a phone
// must arrive, and so must the photos that a waiting step was taken with.
const markUndoneDeeds = day => {
  const deeds = day.ledger.filter(deed => deed.taskId);
  const photoIdOf = deed => day.photoIds.get(deed.bytes);
  const waiting = deeds.filter(deed =>
    queuedItems(deed).some(
      ({ id, payload }) =>
        id === photoIdOf(deed) || (deed.note && payload?.note === deed.note),
    ),
  );
  const goesWith = (step, deed) =>
    step.sessionKey === deed.sessionKey &&
    step.photoIds?.includes(photoIdOf(deed));
  for (const deed of deeds) {
    deed.mayBeUndone ||= !waiting.some(
      one => one === deed || goesWith(one, deed),
    );
  }
};

export const RESTORE_STEPS = {
  backUp: ({ day }) => {
    day.tasksInBackup = [...day.tasks];
    return day.world.server.backUp();
  },
  restore: async ({ day }) => {
    const { world } = day;
    world.count('restore');
    await world.restoreServer();
    markUndoneDeeds(day);
    Object.assign(day, { tasks: day.tasksInBackup, wasRestored: true });
    day.agents.forEach(({ id }) => day.wasReset.add(id));
    world.phones.forEach(phone =>
      day.aheadOfServer.add(phone.state().session.key),
    );
  },
};

// The operator takes a backup, and later goes back to it.
import { decode, KEYS } from '../../../app/src/Store/documents.js';

const queuedItems = ({ phone, agentId }) => {
  const queue = decode(phone.disk.get(KEYS.queue(agentId)) ?? null);
  return queue ? [...queue.actions, ...queue.photos] : [];
};

// A restore may undo what the server had confirmed. What still waits on a phone
// must arrive, and so must the photos that a waiting step was taken with.
const markUndoneOperations = day => {
  const operations = day.operations.filter(operation => operation.taskId);
  const photoIdOf = operation => day.photoIds.get(operation.bytes);
  const waiting = operations.filter(operation =>
    queuedItems(operation).some(
      ({ id, payload }) =>
        id === photoIdOf(operation) ||
        (operation.note && payload?.note === operation.note),
    ),
  );
  // Another phone's problem report had taken its photos, and was confirmed.
  const hasNoPhotos = step =>
    queuedItems(step).some(
      ({ payload, refusal }) =>
        payload?.note === step.note && refusal?.code === 'photo_required',
    );
  const goesWith = (step, operation) =>
    !hasNoPhotos(step) &&
    step.sessionKey === operation.sessionKey &&
    step.photoIds?.includes(photoIdOf(operation));
  for (const operation of operations) {
    operation.mayBeUndone ||= !waiting.some(
      one => one === operation || goesWith(one, operation),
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
    markUndoneOperations(day);
    Object.assign(day, { tasks: day.tasksInBackup, wasRestored: true });
    day.agents.forEach(({ id }) => day.wasReset.add(id));
    world.phones.forEach(phone =>
      day.aheadOfServer.add(phone.state().session.key),
    );
  },
};

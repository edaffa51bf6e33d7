// Once the faults end, a running, signed-in app sends its work with no tap,
// foreground or NetInfo event.
import { isPhoto } from '../../../app/src/Store/queueItems.js';
import { selectWaitingItems } from '../../../app/src/Store/selectors.js';
import { selectSendableCount } from '../../../app/src/Store/syncSelectors.js';
import { taskOfItem } from '../../../app/src/Workflows/Sync/createWorkCommands.js';
import { pickUp } from './phoneSteps.js';

const RECOVERY_MS = 60_000;
const REMINDER_SECONDS = 60;

// A minute to notice the recovery, and a few times what the work itself takes.
// On a link that keeps breaking, a few tries in a row can fall into a break.
const allowedMs = (day, { link, files, select }) => {
  const { bitsPerSecond, roundTripMs } = link.shape;
  const msOf = ({ fileName }) =>
    500 +
    roundTripMs +
    ((files.get(fileName)?.length ?? 0) * 8000) / bitsPerSecond;
  const workMs = select(selectWaitingItems).reduce(
    (sum, item) => sum + msOf(item),
    0,
  );
  return (day.keepsBreaking ? 3 : 1) * RECOVERY_MS + 6 * workMs;
};

const isFairRefusal = (day, { refusal: { code }, taskId }) => {
  const isKnown = day.tasksInBackup?.some(({ id }) => id === taskId);
  if (code === 'not_found') {
    return day.wasRestored && (!isKnown || day.takenAway.has(taskId));
  }
  // Two phones can undo each other's photos, and so can a removal or a restore.
  const isUndoing = operation =>
    operation.kind === 'removal' || operation.mayBeUndone;
  return (
    ['photo_limit', 'photo_required', 'has_photos', 'task_closed'].includes(
      code,
    ) &&
    (day.world.phones.length > 1 ||
      day.operations.some(
        operation => operation.taskId === taskId && isUndoing(operation),
      ))
  );
};

const giveUp = (day, phone, item) => {
  const session = phone.session();
  if (!isFairRefusal(day, item)) {
    day.violations.push({ check: 'never lost', detail: item.failure });
  }
  if (item.refusal.code === 'not_found') {
    day.operations
      .filter(
        ({ taskId, agentId }) =>
          taskId === item.taskId && agentId === session.agentId,
      )
      .forEach(operation => (operation.mayBeUndone = true));
    return session.discardWork(item.taskId);
  }
  day.givenUp.push({ ...item, bytes: phone.files.get(item.fileName) });
  return isPhoto(item)
    ? session.removePhoto(taskOfItem(item), item.id)
    : session.discard(item.id);
};

// The agent has no reason to open a suspended app unless it asks.
const checkReminder = async (day, phone) => {
  await day.world.pass(REMINDER_SECONDS);
  const asks = ({ title }) => title.startsWith('Open Fleet Field');
  if (!phone.notifier.shown.some(asks)) {
    day.violations.push({
      check: 'a suspended app asks to be opened',
      detail: JSON.stringify(phone.select(selectWaitingItems)),
    });
  }
};

// Waits for `isDone(items)`. The agent only opens an app that is closed or asks
// for it, signs in, and gives up on what the server refuses.
const drainUntil = async (day, phone, isDone) => {
  const waiting = () => phone.select(selectWaitingItems);
  const refused = () => waiting().find(item => item.refusal);
  const isSettled = () =>
    !phone.session() || isDone(waiting()) || phone.isSuspended() || refused();
  while (await day.world.clock.runUntil(isSettled, allowedMs(day, phone))) {
    if (!phone.session()) {
      await day.world.pass(1);
    } else if (isDone(waiting())) {
      return;
    } else if (phone.isSuspended() && phone.select(selectSendableCount) > 0) {
      await checkReminder(day, phone);
    }
    await pickUp(day, phone);
    if (phone.session() && refused()) {
      await phone.finish(giveUp(day, phone, refused()));
    }
  }
  day.violations.push({
    check: 'the queue drains by itself',
    detail: JSON.stringify(waiting()),
  });
};

export const drain = (day, phone) =>
  drainUntil(day, phone, items => items.length === 0);

// What the firewall refuses is shown and kept, and the rest goes on.
export const drainPastFirewall = async (day, phone) => {
  await drainUntil(
    day,
    phone,
    items =>
      items.every(({ taskId }) => taskId === day.refusedTaskId) &&
      (items.length === 0 || items.some(item => item.failure || item.delay)),
  );
  phone.link.firewall = null;
};

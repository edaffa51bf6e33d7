import pLimit from 'p-limit';
import { summaryWording } from './wording.js';

const BURST_ENDS_AFTER_MS = 10_000;
const MOST_SHOWN_SINGLY = 3;
// Android drops updates that come faster than five a second, the last included.
const UPDATE_EVERY_MS = 1000;

// Shows each message once. Those that arrive together, or more than three in
// quick succession, become one notification that is kept up to date.
export const createTray = ({ device, clock, agentId }) => {
  const { notifier, reportError } = device;
  const runExclusive = pLimit(1);
  let current = null;
  let isClosed = false;

  const enqueue = action =>
    runExclusive(() => !isClosed && action()).catch(reportError);

  const show = ({ taskId, id, title, body, isUpdate }) =>
    notifier.show({
      id,
      title,
      body,
      isUpdate,
      data: { messageId: device.newId(), agentId, taskId: taskId ?? '' },
    });

  // The summary takes the place of the burst's first notification.
  const showSummary = async burst => {
    const { messages, shownIds } = burst;
    const [{ id, taskId }] = messages;
    const count = messages.length;
    clock.setTimeout(() => {
      burst.isThrottled = false;
      if (messages.length > count) {
        updateSummary(burst);
      }
    }, UPDATE_EVERY_MS);
    burst.shownIds = [id];
    await show({
      ...summaryWording(messages),
      id,
      taskId: messages.every(other => other.taskId === taskId) ? taskId : null,
      isUpdate: shownIds.length > 0,
    });
    await Promise.all(shownIds.slice(1).map(notifier.clear));
  };

  const updateSummary = burst => {
    if (!burst.isThrottled) {
      burst.isThrottled = true;
      enqueue(() => showSummary(burst));
    }
  };

  const showSingly = async (burst, message) => {
    if (!burst.isSummary) {
      burst.shownIds.push(message.id);
      await show(message);
    }
  };

  // Judged by the clock, since a sleeping phone runs no timers.
  const joinBurst = () => {
    const now = clock.now();
    if (!current || Math.abs(now - current.lastAt) > BURST_ENDS_AFTER_MS) {
      current = { messages: [], shownIds: [], keys: new Set() };
    }
    return Object.assign(current, { lastAt: now });
  };

  return {
    add(message) {
      const burst = joinBurst();
      const { delivery, taskId, title, body } = message;
      const key = JSON.stringify([delivery, taskId, title, body]);
      if (burst.keys.has(key)) {
        return;
      }
      burst.keys.add(key);
      burst.isSummary ||=
        burst.messages.length >= MOST_SHOWN_SINGLY ||
        burst.messages.some(other => other.delivery === delivery);
      burst.messages.push(message);
      if (burst.isSummary) {
        updateSummary(burst);
      } else {
        enqueue(() => showSingly(burst, message));
      }
    },
    // Once the agent has opened a notification, the next change alerts again.
    endBurst() {
      current = null;
    },
    // For a notification that is never folded into a summary.
    showAlone: message => enqueue(() => show(message)),
    clear: id => enqueue(() => notifier.clear(id)),
    close() {
      isClosed = true;
      return runExclusive(notifier.clearAll);
    },
  };
};

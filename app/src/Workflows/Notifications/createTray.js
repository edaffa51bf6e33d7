import { createSerial } from '../../Store/createSerial.js';
import { summaryWording } from './wording.js';

const MOST_SHOWN_SINGLY = 3;

// Shows each message once, or one summary when many were held back together.
// It uses no timer, since Android can freeze those in the background.
export const createTray = ({ device: { notifier, reportError }, agentId }) => {
  const inTurn = createSerial();
  let batch = null;
  let isClosed = false;

  const show = ({ id, title, body, taskId }) =>
    notifier.show({
      id,
      title,
      body,
      data: { messageId: id, agentId, taskId: taskId ?? '' },
    });

  const showNews = async ({ messages, shownIds }) => {
    const unshown = messages.filter(({ id }) => !shownIds.has(id));
    if (isClosed || unshown.length === 0) {
      return;
    }
    const earlier = [...shownIds];
    unshown.forEach(({ id }) => shownIds.add(id));
    if (messages.length <= MOST_SHOWN_SINGLY) {
      await Promise.all(unshown.map(show));
      return;
    }
    // A long replay arrives in pieces, and each brings the summary up to date.
    await Promise.all(earlier.slice(0, MOST_SHOWN_SINGLY).map(notifier.clear));
    await show({
      ...summaryWording(messages),
      id: `summary-${messages[0].id}`,
    });
  };

  return {
    add(message) {
      if (batch?.delivery !== message.delivery) {
        const { delivery } = message;
        batch = { delivery, messages: [], shownIds: new Set() };
      }
      const current = batch;
      const isRepeat = current.messages.some(
        ({ taskId, title, body }) =>
          taskId === message.taskId &&
          title === message.title &&
          body === message.body,
      );
      if (!isRepeat) {
        current.messages.push(message);
        inTurn(() => showNews(current)).catch(reportError);
      }
    },
    close() {
      isClosed = true;
      return inTurn(notifier.clearAll);
    },
  };
};

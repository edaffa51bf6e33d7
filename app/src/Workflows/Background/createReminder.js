import pLimit from 'p-limit';

const ID = 'open-the-app';

// An app that is killed or suspended gets no chance to say so. Its reminder is
// therefore scheduled beforehand, and put off for as long as the app runs.
export const createReminder = ({ device, clock }) => {
  const { notifier, reportError } = device;
  const runExclusive = pLimit(1);
  let timer;

  const set = (wording, withinMs) => {
    clock.clearTimeout(timer);
    timer = clock.setTimeout(() => {
      set(wording, withinMs);
    }, withinMs / 3);
    return runExclusive(async () => {
      await notifier.schedule({ id: ID, ...wording }, withinMs);
      await notifier.clear(ID);
    }).catch(reportError);
  };

  return {
    set,
    withdraw: () => {
      clock.clearTimeout(timer);
      return runExclusive(() => notifier.unschedule(ID)).catch(reportError);
    },
  };
};

import { CHECK_IN_SECONDS } from '../../../../contract/limits.js';
import { checkIn } from '../../Requests/agentRequests.js';
import { REQUEST_SILENCE_MS } from '../../Requests/createHttp.js';
import {
  selectAvailability,
  selectCaughtUpSeq,
  selectHighestSeq,
  selectWaitingCount,
} from '../../Store/selectors.js';
import { selectFailingCount } from '../../Store/syncSelectors.js';
import { agentReceived } from '../../Store/workSlice.js';
import { createLoop } from '../createLoop.js';

// A draining backlog is reported at leisure, to leave it the bandwidth.
const SETTLED_DELAY_MS = 500;
const BUSY_DELAY_MS = 10_000;

// A reply that took long, or that a suspended app read late, compares nothing.
const compareClocks = (serverAt, askedAt, phoneAt) =>
  serverAt && Math.abs(phoneAt - askedAt) < REQUEST_SILENCE_MS
    ? { phoneAt, serverAt }
    : null;

// Tells the board what waits on this phone and how far it has caught up.
export const startCheckIns = context => {
  const { device, clock, store, client, writer, refresher } = context;
  const position = () => ({
    waiting: selectWaitingCount(store.getState()),
    stuck: selectFailingCount(store.getState()),
    seq: selectCaughtUpSeq(store.getState()),
  });
  let reported = null;
  let due = null;
  let isStopped = false;

  const cancelDue = () => {
    clock.clearTimeout(due?.timer);
    due = null;
  };

  const delayNeeded = () => {
    const now = position();
    if (Object.keys(now).some(key => now[key] !== reported[key])) {
      return now.waiting === 0 ? SETTLED_DELAY_MS : BUSY_DELAY_MS;
    }
    const { availability } = selectAvailability(store.getState());
    return availability === 'online' ? CHECK_IN_SECONDS * 1000 : Infinity;
  };

  const schedule = () => {
    const delayMs = reported && !isStopped ? delayNeeded() : Infinity;
    if (delayMs < (due?.delayMs ?? Infinity)) {
      cancelDue();
      due = { delayMs, timer: clock.setTimeout(loop.wake, delayMs) };
    }
  };

  const loop = createLoop({
    clock,
    device,
    step: async () => {
      const sent = position();
      const isDraining = sent.waiting > 0 && sent.waiting !== reported?.waiting;
      cancelDue();
      // Until this one lands, the loop's own backoff sets the pace.
      reported = null;
      const askedAt = clock.now();
      const seqBefore = selectHighestSeq(store.getState());
      const { agent, serverAt } = await checkIn(client, sent);
      const clockCheck = compareClocks(serverAt, askedAt, clock.now());
      const isAhead = agent.seq < seqBefore;
      const isBehind = agent.seq > position().seq;
      const syncedAt = isBehind ? null : clock.now();
      // The server's data was rolled back, and the list starts the phone afresh.
      if (isAhead) {
        await refresher.refreshAll();
        loop.wake();
      }
      await writer.save(agentReceived({ agent, syncedAt, clockCheck }));
      // Some changes have no live event, and a network can block the stream.
      if (isBehind && !isDraining) {
        await refresher.refreshActive();
      }
      reported = sent;
      schedule();
    },
  });

  return {
    now: loop.wake,
    storeChanged: schedule,
    stop: () => {
      isStopped = true;
      cancelDue();
      loop.stop();
    },
  };
};

import { CHECK_IN_SECONDS } from '../../../../contract/limits.js';
import { checkIn } from '../../Requests/agentRequests.js';
import {
  selectAvailability,
  selectCaughtUpSeq,
  selectWaitingCount,
} from '../../Store/selectors.js';
import { agentReceived } from '../../Store/workActions.js';
import { createLoop } from '../Timing/createLoop.js';

// A draining backlog is reported at leisure, to leave it the bandwidth.
const SETTLED_DELAY_MS = 500;
const BUSY_DELAY_MS = 10_000;

// Tells the board what waits on this phone and how far it has caught up.
export const startCheckIns = context => {
  const { device, clock, store, client, writer, refresher } = context;
  const position = () => ({
    waiting: selectWaitingCount(store.getState()),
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
    const { waiting, seq } = position();
    if (waiting !== reported.waiting || seq !== reported.seq) {
      return waiting === 0 ? SETTLED_DELAY_MS : BUSY_DELAY_MS;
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
      const agent = await checkIn(client, sent);
      const isBehind = agent.seq > position().seq;
      const syncedAt = isBehind ? null : clock.now();
      await writer.save(agentReceived({ agent, syncedAt }));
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
    workChanged: schedule,
    stop: () => {
      isStopped = true;
      cancelDue();
      loop.stop();
    },
  };
};

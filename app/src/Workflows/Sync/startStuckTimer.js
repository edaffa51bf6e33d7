import { stuckWorkChanged } from '../../Store/activitySlice.js';
import { selectWaitingItems } from '../../Store/selectors.js';

const STUCK_AFTER_MS = 5 * 60_000;

// Says in the store when the oldest unsent item has waited too long.
export const startStuckTimer = ({ clock, store }) => {
  let oldestId;
  let timer;

  const setStuck = isStuck => {
    if (store.getState().activity.hasStuckWork !== isStuck) {
      store.dispatch(stuckWorkChanged(isStuck));
    }
  };

  const queueChanged = () => {
    const [oldest] = selectWaitingItems(store.getState());
    if (oldest?.id === oldestId) {
      return;
    }
    oldestId = oldest?.id;
    clock.clearTimeout(timer);
    const ageMs = oldest ? clock.now() - Date.parse(oldest.createdAt) : 0;
    const leftMs = STUCK_AFTER_MS - Math.max(ageMs, 0);
    if (oldest && leftMs > 0) {
      timer = clock.setTimeout(() => setStuck(true), leftMs);
    }
    setStuck(leftMs <= 0);
  };

  queueChanged();
  return { queueChanged, stop: () => clock.clearTimeout(timer) };
};

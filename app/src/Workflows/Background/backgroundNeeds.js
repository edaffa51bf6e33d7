import { isInProgress } from '../../../../contract/taskStates.js';
import {
  selectActiveTasks,
  selectAvailability,
  selectPreferences,
} from '../../Store/selectors.js';
import { selectSendableCount } from '../../Store/syncSelectors.js';

const hasWorkToSend = state => selectSendableCount(state) > 0;

// When each of `device.background`'s means is needed. If the app stops running
// meanwhile, the agent is asked to open it within `remindWithinMs`.
export const NEEDS = {
  wakeLockService: {
    isNeeded: state =>
      hasWorkToSend(state) ||
      selectAvailability(state).availability === 'online' ||
      selectActiveTasks(state).some(isInProgress),
    remindWithinMs: 6 * 60_000,
  },
  plainService: {
    isNeeded: state => !selectPreferences(state).backgroundOnlyWhileOnline,
  },
  extraTime: { isNeeded: hasWorkToSend, remindWithinMs: 30_000 },
};

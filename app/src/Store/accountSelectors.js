import { selectAgent, selectAvailability } from './selectors.js';

// When an admin set the agent Offline, until the agent taps the switch. Else null.
export const selectSetOfflineAt = state => {
  const { availability, isConfirmed } = selectAvailability(state);
  return availability === 'offline' && isConfirmed
    ? (selectAgent(state).setOfflineAt ?? null)
    : null;
};

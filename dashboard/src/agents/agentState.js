import { CHECK_IN_SECONDS } from '../../../contract/limits.js';
import { searchable } from '../../../contract/plainText.js';
import { LONG_SHIFT_HOURS } from '../../../contract/reportRules.js';
import { HOUR } from '../time.js';

const QUIET_AFTER_MS = 5 * CHECK_IN_SECONDS * 1000;

export const isOnline = agent => agent.availability === 'online';

export const isOnLongShift = (agent, now) =>
  isOnline(agent) &&
  now - new Date(agent.availabilityChangedAt) > LONG_SHIFT_HOURS * HOUR;

export const isQuiet = (agent, now) =>
  isOnline(agent) && now - new Date(agent.lastSeenAt) > QUIET_AFTER_MS;

export const onlineFirst = agents => [
  ...agents.filter(isOnline),
  ...agents.filter(agent => !isOnline(agent)),
];

export const searchAgents = (agents, typed = '') => {
  const wanted = searchable(typed);
  // A number typed the local way starts with a zero that its login ID lacks.
  const wantedId = wanted.replace(/^0+(?=\d)/, '');
  return wanted
    ? agents.filter(
        ({ name, loginId }) =>
          searchable(loginId).includes(wantedId) ||
          searchable(name).includes(wanted),
      )
    : agents;
};

import { HOUR } from '../time.js';
import { searchable } from '../words.js';

export const LONG_SHIFT_HOURS = 12;

export const isOnline = agent => agent.availability === 'online';

export const isOnLongShift = (agent, now) =>
  isOnline(agent) &&
  now - new Date(agent.availabilityChangedAt) > LONG_SHIFT_HOURS * HOUR;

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

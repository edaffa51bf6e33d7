import { inserter } from '../database/prepared.js';
import { publishAgent, updateAgent } from './rows.js';

// Sessions are numbered from 1 for each agent, in the order of sign-in.
const ADMIN = 0;

const insertChange = inserter('availabilityChanges');

/**
 * Applies a choice to a locked agent, and gives what stands. A choice that
 * changes nothing is still noted, since it outranks earlier ones to come.
 */
const choose = async (trx, agent, choice, now) => {
  const { availability, by, at, ranksAt = at } = choice;
  const changes = {
    availabilityChosenBy: by,
    availabilityChosenAt: Math.max(ranksAt, agent.availabilityChosenAt),
  };
  const isChange = availability !== agent.availability;
  const seq = agent.seq + Number(isChange);

  if (isChange) {
    const changedAt = Math.max(at, agent.availabilityChangedAt ?? 0);
    Object.assign(changes, {
      availability,
      availabilityChangedAt: changedAt,
      availabilitySeq: seq,
      seq,
    });
    await insertChange(trx, {
      agentId: agent.id,
      seq,
      availability,
      actor: by === ADMIN ? 'admin' : 'agent',
      at: changedAt,
      receivedAt: now,
    });
    publishAgent(trx, agent);
  }
  await updateAgent(trx, { id: agent.id, ...changes });
  return { availability, seq };
};

export const currentAvailability = ({ availability, seq }) => ({
  availability,
  seq,
});

// A phone sends its queue in order across its sessions, which says more than
// times from a clock that may have jumped.
const followsOnSamePhone = async (trx, agent, { by }) => {
  if (by < agent.availabilityChosenBy) {
    return false;
  }
  const [one, other] = await trx
    .selectFrom('sessions')
    .select('deviceId')
    .where('agentId', '=', agent.id)
    .where('number', 'in', [by, agent.availabilityChosenBy])
    .execute();
  return Boolean(one.deviceId) && one.deviceId === other?.deviceId;
};

export const chooseAsAgent = async (trx, agent, choice, now) => {
  const isOutranked =
    choice.by !== agent.availabilityChosenBy &&
    choice.at < agent.availabilityChosenAt &&
    !(await followsOnSamePhone(trx, agent, choice));
  return isOutranked
    ? currentAvailability(agent)
    : choose(trx, agent, choice, now);
};

export const setOfflineAsAdmin = (trx, agent, now) =>
  choose(trx, agent, { availability: 'offline', by: ADMIN, at: now }, now);

// A sign-out made without signal arrives late and has no time of its own, so
// it never outranks what a newer session chose, whichever arrives first.
export const goOfflineOnSignOut = async (trx, agent, sessionNumber, now) => {
  if (agent.availabilityChosenBy > sessionNumber) {
    return;
  }
  const isNewest = sessionNumber === agent.sessionCount;
  const next =
    !isNewest &&
    (await trx
      .selectFrom('sessions')
      .select('createdAt')
      .where('agentId', '=', agent.id)
      .where('number', '>', sessionNumber)
      .orderBy('number')
      .limit(1)
      .executeTakeFirst());
  const ranksAt = next ? next.createdAt : now;
  await choose(
    trx,
    agent,
    { availability: 'offline', by: sessionNumber, at: now, ranksAt },
    now,
  );
};

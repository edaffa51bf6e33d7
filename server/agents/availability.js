import { claimIdempotencyKey } from '../database/idempotencyKeys.js';
import { datedAction } from '../times.js';
import {
  addEntries,
  entryAfter,
  entryInForce,
  laterEntryOfSession,
  latestChange,
  redated,
} from './availabilityRecord.js';
import { publishProfile } from './profile.js';
import { isLive, publishAgent, sessionsOf, updateAgent } from './rows.js';

// Which choice of Online or Offline stands. Every `agent` here is a locked row,
// and a `caller` is one of their sessions. The last choice is noted on the row,
// with its time and its session's number, since it outranks earlier ones that
// are still on their way.

// Sessions are numbered from 1 for each agent, in the order of sign-in.
const ADMIN = 0;

const currentAvailability = ({ availability, seq }) => ({ availability, seq });

// A tap that waited through the end of a session holds again from the sign-in
// that sent it. The agent saw it then, and their next taps come after that.
const resumesAt = async (trx, agent, { sessionNumber = ADMIN }, now) => {
  const signIn = await sessionsOf(trx, agent)
    .select('createdAt as at')
    .where('number', '=', sessionNumber)
    .where('createdAt', '<', now)
    .executeTakeFirst();
  return signIn && !(await entryAfter(trx, agent, signIn)) ? signIn.at : now;
};

/**
 * Adds `entries` to the record and makes `standing` the present state. If a
 * later entry says otherwise, `standing` takes effect again after it.
 */
const apply = async (trx, agent, { entries, standing, columns }, now) => {
  const { availability } = standing;
  await addEntries(trx, agent, entries, now);
  let latest = await latestChange(trx, agent);
  if ((latest?.availability ?? 'offline') !== availability) {
    latest = { ...standing, at: await resumesAt(trx, agent, standing, now) };
    await addEntries(trx, agent, [latest], now);
  }
  const isChange = availability !== agent.availability;
  const seq = agent.seq + Number(isChange);
  await updateAgent(trx, {
    id: agent.id,
    availability,
    availabilityChangedAt: latest?.at ?? null,
    availabilitySeq: isChange ? seq : agent.availabilitySeq,
    seq,
    ...columns,
  });
  publishAgent(trx, agent);
  return { availability, seq };
};

const chosen = (agent, by, at, now) => ({
  availabilityChosenBy: by,
  availabilityChosenAt: Math.min(Math.max(at, agent.availabilityChosenAt), now),
});

// Whether a session's tap came after the last choice, whatever their times say:
// the server's clock has stepped back, or the same phone sent both, in order.
const followsLastChoice = async (trx, agent, caller, now) => {
  const { availabilityChosenAt: at, availabilityChosenBy: by } = agent;
  if (at > now || by === caller.sessionNumber) {
    return true;
  }
  return Boolean(
    caller.deviceId &&
    by < caller.sessionNumber &&
    (await sessionsOf(trx, agent)
      .select('id')
      .where('number', '=', by)
      .where('deviceId', '=', caller.deviceId)
      .executeTakeFirst()),
  );
};

// Gives a session's taps as entries, none dated before the phone's previous
// one, and says whether the last of them is the agent's latest choice.
const placeTaps = async (trx, agent, caller, taps, now) => {
  const { sessionNumber } = caller;
  const follows = await followsLastChoice(trx, agent, caller, now);
  let previous = follows
    ? { at: Math.min(agent.availabilityChosenAt, now) }
    : await laterEntryOfSession(trx, agent, { sessionNumber, at: taps[0].at });
  const entries = taps.map(tap => {
    previous = redated(tap, Math.max(tap.at, previous?.at ?? 0));
    return { ...previous, actor: 'agent', sessionNumber };
  });
  return {
    entries,
    isLatest: follows || taps.at(-1).at >= agent.availabilityChosenAt,
  };
};

const applyAsChoice = (trx, agent, { entries, ranksAt }, now) => {
  const standing = entries.at(-1);
  const columns = {
    ...chosen(agent, standing.sessionNumber, ranksAt ?? standing.at, now),
    setOfflineAt: null,
  };
  return apply(trx, agent, { entries, standing, columns }, now);
};

const sessionsBegunAfter = (trx, agent, { at, sessionNumber }) =>
  sessionsOf(trx, agent)
    .select('createdAt as at')
    .where('createdAt', '>', at)
    .where('number', '!=', sessionNumber)
    .orderBy('createdAt')
    .limit(1);

// An agent who signs in and finds the switch Online has no need to tap it, so
// an earlier Offline that arrives late holds only until that sign-in.
const onlineAtNextSignIn = async (trx, agent, entry) => {
  const signIn = await sessionsBegunAfter(trx, agent, entry).executeTakeFirst();
  const found = signIn && (await entryInForce(trx, agent, signIn));
  return found?.availability === 'online' && found.at <= entry.at
    ? [{ availability: 'online', actor: 'agent', at: signIn.at }]
    : [];
};

// Records taps that something later has overtaken, and changes nothing else.
const applyAsHistory = async (trx, agent, entries, now) => {
  const resumed = await onlineAtNextSignIn(trx, agent, entries.at(-1));
  const standing = { availability: agent.availability, actor: 'agent' };
  return apply(
    trx,
    agent,
    { entries: [...entries, ...resumed], standing },
    now,
  );
};

const tapOf = (body, now) => ({
  availability: body.availability,
  ...datedAction(body, now, 0),
});

const claimTap = (trx, agent, key) =>
  claimIdempotencyKey(trx, { ownerId: agent.id, key: `availability ${key}` });

export const chooseAsAgent = async (trx, agent, { caller, body, key }, now) => {
  if (key && !(await claimTap(trx, agent, key))) {
    return currentAvailability(agent);
  }
  const taps = [tapOf(body, now)];
  const { entries, isLatest } = await placeTaps(trx, agent, caller, taps, now);
  if (isLatest) {
    return applyAsChoice(trx, agent, { entries }, now);
  }
  // An overtaken tap holds until the next entry, so it needs one.
  return (await entryAfter(trx, agent, entries[0]))
    ? applyAsHistory(trx, agent, entries, now)
    : currentAvailability(agent);
};

const sessionsAfter = (trx, agent, { sessionNumber }) =>
  sessionsOf(trx, agent)
    .select('createdAt')
    .where('number', '>', sessionNumber)
    .orderBy('number')
    .limit(1);

// A sign-out with no time of its own may have been made long ago, so it never
// outranks what a newer session chose, whichever arrives first.
const rankUndated = async (trx, agent, caller) => {
  const next = await sessionsAfter(trx, agent, caller).executeTakeFirst();
  return {
    stands: agent.availabilityChosenBy <= caller.sessionNumber,
    ranksAt: next?.createdAt,
  };
};

const rankDated = async (trx, agent, { entries, isLatest }, now) => ({
  stands:
    isLatest &&
    !(await sessionsBegunAfter(trx, agent, entries.at(-1))
      .where(isLive(now))
      .executeTakeFirst()),
});

// A slow request or a changed clock can date a sign-out too late, but it was
// surely made before the same phone signed in again.
const beforeNextSignIn = async (trx, agent, caller, signOut) => {
  const next = await sessionsAfter(trx, agent, caller)
    .where('deviceId', '=', caller.deviceId)
    .executeTakeFirst();
  return next?.createdAt <= signOut.at
    ? redated(signOut, next.createdAt - 1)
    : signOut;
};

// The unsent changes come first and Offline last, so none of them can stand.
export const recordSignOut = async (trx, agent, { caller, body }, now) => {
  const { occurredAt, sentAt } = body;
  const isDated = occurredAt && sentAt;
  const asSent = tapOf({ ...body, availability: 'offline' }, now);
  const signOut = isDated
    ? await beforeNextSignIn(trx, agent, caller, asSent)
    : asSent;
  const taps = [];
  for (const change of body.changes ?? []) {
    if (await claimTap(trx, agent, change.id)) {
      const tap = tapOf({ ...change, sentAt }, now);
      taps.push(redated(tap, Math.min(tap.at, signOut.at)));
    }
  }
  const placed = await placeTaps(trx, agent, caller, [...taps, signOut], now);
  const { entries } = placed;
  const { stands, ranksAt } = await (isDated
    ? rankDated(trx, agent, placed, now)
    : rankUndated(trx, agent, caller));
  await (stands
    ? applyAsChoice(trx, agent, { entries, ranksAt }, now)
    : applyAsHistory(trx, agent, entries, now));
};

export const setOfflineAsAdmin = async (trx, agent, now) => {
  const standing = { availability: 'offline', actor: 'admin' };
  const columns = {
    ...chosen(agent, ADMIN, now, now),
    setOfflineAt: agent.setOfflineAt ?? now,
  };
  await apply(trx, agent, { entries: [], standing, columns }, now);
  await publishProfile(trx, agent);
};

// For an agent left with no live session. This is nobody's choice, so a tap
// that still waits on their phone stands once they have signed in again.
export const setOfflineWithoutSession = (trx, agent, ending, now) => {
  const standing = { ...ending, availability: 'offline' };
  const isByAdmin = ending.actor === 'admin' && agent.availability === 'online';
  const columns = isByAdmin ? { setOfflineAt: now } : {};
  return apply(trx, agent, { entries: [standing], standing, columns }, now);
};

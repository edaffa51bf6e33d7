// Who is signed in, and on which phone.
import { attempt } from './agentSteps.js';

const note = (day, operation) => {
  const entry = { ...operation, at: day.world.clock.now() };
  day.operations.push(entry);
  return entry;
};

// A sign-in finds the switch as it is, which can be either way.
const signIn = (day, phone, agent) => {
  day.usedBy.get(phone).add(agent);
  note(day, { kind: 'signIn', agentId: agent.id, phone, availability: null });
  return attempt(phone, phone.runtime.account.signIn(agent));
};

export const signOut = async (day, phone) => {
  const { agentId, key } = phone.session();
  const availability = 'offline';
  const entry = note(day, { kind: 'signOut', agentId, phone, availability });
  day.signedOut.add(key);
  // It lives only in memory until there is room or signal.
  day.mayLoseSignOut ||= phone.isFull;
  entry.isSaved = await attempt(phone, phone.runtime.account.signOut());
};

const takeOutOfPocket = (day, phone) =>
  day.pocketed.delete(phone) && phone.foreground();

// Opens the app, and signs its last agent in again if it asks.
export const pickUp = async (day, phone) => {
  takeOutOfPocket(day, phone);
  if (!phone.isRunning() || phone.state().session.status === 'blocked') {
    await phone.restart();
  }
  if (phone.isRunning() && phone.state().session.status === 'signedOut') {
    await signIn(day, phone, day.holders.get(phone));
  }
};

export const PHONE_STEPS = {
  handOver: async ({ day, phone }) => {
    const next = day.agents.find(agent => agent !== day.holders.get(phone));
    day.world.count('second agent on the phone');
    day.holders.set(phone, next);
    await signOut(day, phone);
  },
  signOut: ({ day, phone }) => signOut(day, phone),
  foreground: ({ phone }) => phone.foreground(),
  pocket: ({ day, phone }) => {
    day.pocketed.add(phone);
    phone.background();
  },
};

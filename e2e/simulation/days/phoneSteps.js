// Who is signed in, and on which phone.
import { attempt } from './agentSteps.js';

export const signIn = (day, phone, agent) => {
  day.usedBy.get(phone).add(agent);
  return attempt(phone, phone.runtime.account.signIn(agent));
};

export const signOut = (day, phone) => {
  const { agentId, key } = phone.session();
  day.signedOut.add(key);
  day.ledger.push({
    kind: 'signOut',
    agentId,
    phone,
    at: day.world.clock.now(),
  });
  return phone.signOut();
};

// Opens the app, and signs its last agent in again if it asks.
export const pickUp = async (day, phone) => {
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
};

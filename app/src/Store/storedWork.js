import { decode, encode, KEYS, keysUnder, readText } from './documents.js';
import { freshSaved } from './savedRules.js';
import { loadQueue } from './storedQueue.js';

const DEFAULT_PREFERENCES = {
  navigationApp: null,
  travelMode: 'car',
  avoidTolls: false,
  avoidHighways: false,
  backgroundOnlyWhileOnline: false,
  // The key of the session in which the invitation was dismissed.
  passwordInviteDismissedIn: null,
};

export const dropSavedState = async storage =>
  storage.removeMany(await keysUnder(storage, KEYS.allSaved));

// The server has all of this, so if any part is damaged it is fetched again.
const loadSaved = async (storage, agent) => {
  const summaryKey = KEYS.saved(agent.id);
  const { [summaryKey]: summaryText, ...taskTexts } = await storage.getMany(
    await keysUnder(storage, summaryKey),
  );
  const summary = decode(summaryText);
  const entries = Object.values(taskTexts).map(decode);
  if (!summary?.agent || !entries.every(entry => entry?.task)) {
    await dropSavedState(storage);
    return freshSaved(agent);
  }
  return {
    ...summary,
    entries: Object.fromEntries(entries.map(entry => [entry.task.id, entry])),
  };
};

export const loadWork = async (device, agent) => ({
  queue: await loadQueue(device, agent.id),
  preferences: {
    ...DEFAULT_PREFERENCES,
    ...decode(await readText(device.storage, KEYS.preferences(agent.id))),
  },
  saved: await loadSaved(device.storage, agent),
});

// Stores what differs. The one setMany is atomic, so a kill leaves either the
// old work or the new.
export const storeWork = async (storage, agentId, before, after) => {
  const texts = {};
  const forgotten = [];
  for (const part of ['queue', 'preferences']) {
    if (after[part] !== before[part]) {
      texts[KEYS[part](agentId)] = encode(after[part]);
    }
  }
  if (after.saved !== before.saved) {
    const { entries, ...summary } = after.saved;
    texts[KEYS.saved(agentId)] = encode(summary);
    for (const id of Object.keys({ ...before.saved.entries, ...entries })) {
      if (!entries[id]) {
        forgotten.push(KEYS.task(agentId, id));
      } else if (entries[id] !== before.saved.entries[id]) {
        texts[KEYS.task(agentId, id)] = encode(entries[id]);
      }
    }
  }
  await storage.setMany(texts);
  return forgotten;
};

import {
  decode,
  encode,
  KEYS,
  keysUnder,
  readText,
  readTextsUnder,
  removeKeys,
} from './documents.js';
import { freshSaved } from './savedRules.js';
import { encodeQueue, loadQueue } from './storedQueue.js';

const DEFAULT_PREFERENCES = {
  navigationApp: null,
  travelMode: 'car',
  avoidTolls: false,
  avoidHighways: false,
  backgroundOnlyWhileOnline: false,
  // The key of the session in which the invitation was dismissed.
  passwordInviteDismissedIn: null,
  // Completion notes that are typed but not confirmed, by task id.
  noteDrafts: {},
};

export const dropSavedState = async storage =>
  removeKeys(storage, await keysUnder(storage, KEYS.allSaved));

// The server has all of this, so if any part is damaged it is fetched again.
const loadSaved = async (storage, agent) => {
  const summaryKey = KEYS.saved(agent.id);
  const { [summaryKey]: summaryText, ...taskTexts } = await readTextsUnder(
    storage,
    summaryKey,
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
  if (after.queue !== before.queue) {
    texts[KEYS.queue(agentId)] = encodeQueue(after.queue, before.queue);
  }
  if (after.preferences !== before.preferences) {
    texts[KEYS.preferences(agentId)] = encode(after.preferences);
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

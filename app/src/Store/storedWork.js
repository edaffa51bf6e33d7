import { createNextState } from '@reduxjs/toolkit';
import { TASK_DEFAULTS } from '../Requests/taskReplies.js';
import {
  decode,
  encode,
  KEYS,
  keysUnder,
  readText,
  readTextsUnder,
  removeKeys,
  writeTexts,
} from './documents.js';
import { emptyMarks } from './markRules.js';
import { freshSaved } from './savedRules.js';
import { requeueSentPhotos } from './sentPhotos.js';
import { encodeQueue, loadQueue } from './storedQueue.js';
import { upgradeWork } from './upgradeWork.js';

// Each of these is stored as a summary, and an entry for each task. Marks are
// written first, since the server cannot bring them back.
const PARTS_BY_TASK = ['marks', 'saved'];

const DEFAULT_PREFERENCES = {
  navigationApp: null,
  travelMode: 'car',
  avoidTolls: false,
  avoidHighways: false,
  backgroundOnlyWhileOnline: false,
  // The occasion on which each banner was last dismissed.
  passwordInviteDismissedIn: null,
  setOfflineDismissed: null,
  waitingElsewhereDismissed: null,
  // Completion notes that are typed but not confirmed, by task id.
  noteDrafts: {},
};

export const dropSavedState = async storage => {
  for (const part of PARTS_BY_TASK) {
    await removeKeys(storage, await keysUnder(storage, `${part}/`));
  }
};

const readPart = async (storage, key) => {
  const { [key]: summary, ...texts } = await readTextsUnder(storage, key);
  const entries = Object.entries(texts).map(([entryKey, text]) => [
    entryKey.slice(`${key}/`.length),
    decode(text),
  ]);
  return { ...decode(summary), entries: Object.fromEntries(entries) };
};

// The server has all of this, so if any part is damaged it is fetched again.
const checkSaved = async (storage, agent, { saved, marks }) => {
  const entries = Object.values(saved.entries);
  if (!saved.agent || !entries.every(entry => entry?.task)) {
    await dropSavedState(storage);
    return { saved: freshSaved(agent), marks: emptyMarks() };
  }
  for (const entry of entries) {
    entry.task = { ...TASK_DEFAULTS, ...entry.task };
  }
  return {
    saved: { ...freshSaved(agent), ...saved },
    marks: { ...emptyMarks(), ...marks },
  };
};

// Stores what differs, and gives the keys that are no longer needed.
export const storeWork = async (storage, agentId, before, after) => {
  const texts = { entries: {}, summaries: {} };
  const forgotten = [];
  const hasChanged = part => after[part] !== before[part];
  if (hasChanged('queue')) {
    texts.summaries[KEYS.queue(agentId)] = encodeQueue(
      after.queue,
      before.queue,
    );
  }
  if (hasChanged('preferences')) {
    texts.summaries[KEYS.preferences(agentId)] = encode(after.preferences);
  }
  for (const part of PARTS_BY_TASK.filter(hasChanged)) {
    const { entries, ...summary } = after[part];
    const earlier = before[part].entries;
    texts.summaries[KEYS[part](agentId)] = encode(summary);
    for (const id of Object.keys({ ...earlier, ...entries })) {
      if (!entries[id]) {
        forgotten.push(KEYS.entry(part, agentId, id));
      } else if (entries[id] !== earlier[id]) {
        texts.entries[KEYS.entry(part, agentId, id)] = encode(entries[id]);
      }
    }
  }
  await writeTexts(storage, texts);
  return forgotten;
};

export const loadWork = async (device, agent) => {
  const { storage } = device;
  const [queue, preferences, saved, marks] = await Promise.all([
    loadQueue(device, agent.id),
    readText(storage, KEYS.preferences(agent.id)).then(decode),
    readPart(storage, KEYS.saved(agent.id)),
    readPart(storage, KEYS.marks(agent.id)),
  ]);
  const stored = {
    queue,
    preferences: { ...DEFAULT_PREFERENCES, ...preferences },
    ...(await checkSaved(storage, agent, { saved, marks })),
  };
  const work = createNextState(upgradeWork(stored), draft => {
    // A restore ends every session, so a new one trusts nothing from the last.
    if (draft.saved.listSeq === null) {
      requeueSentPhotos(draft);
    }
  });
  if (work !== stored) {
    // A full phone must still open its tasks.
    await storeWork(storage, agent.id, stored, work).catch(device.reportError);
  }
  return work;
};

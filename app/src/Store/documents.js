// Everything on the phone is stored as { format, data }.
export const FORMAT = 2;

export class NewerFormatError extends Error {
  constructor() {
    super(
      'This phone holds data from a newer version of Fleet Field. Update the app to open it. Nothing was changed.',
    );
    this.name = 'NewerFormatError';
  }
}

export const encode = data => JSON.stringify({ format: FORMAT, data });

// Gives undefined for text that is absent or damaged. Older formats are read
// as they are, and upgradeWork.js brings them up to date.
export const decode = text => {
  let stored;
  try {
    stored = JSON.parse(text);
  } catch {
    return undefined;
  }
  if (stored?.format > FORMAT) {
    throw new NewerFormatError();
  }
  return stored?.format >= 1 ? stored.data : undefined;
};

export const readText = async (storage, key) =>
  (await storage.getMany([key]))[key] ?? null;

// `saved/` and `marks/` go with the session. The rest stays.
export const KEYS = {
  phone: 'phone',
  queues: 'queue/',
  queue: agentId => `queue/${agentId}`,
  setAside: (agentId, id) => `set-aside/${agentId}/${id}`,
  preferences: agentId => `preferences/${agentId}`,
  saved: agentId => `saved/${agentId}`,
  marks: agentId => `marks/${agentId}`,
  // One key a task keeps each write small, and under Android's row limit.
  entry: (part, agentId, taskId) => `${part}/${agentId}/${taskId}`,
};

export const keysUnder = async (storage, prefix) =>
  (await storage.getAllKeys()).filter(key => key.startsWith(prefix));

// Before Android 12, SQLite refuses a query that names over 999 keys.
const KEYS_AT_ONCE = 500;
const inBatches = async (items, call) => {
  const results = [];
  for (let start = 0; start < items.length; start += KEYS_AT_ONCE) {
    results.push(await call(items.slice(start, start + KEYS_AT_ONCE)));
  }
  return results;
};

export const readTextsUnder = async (storage, prefix) => {
  const keys = await keysUnder(storage, prefix);
  const batches = await inBatches(keys, batch => storage.getMany(batch));
  return Object.assign({}, ...batches);
};

export const removeKeys = (storage, keys) =>
  inBatches(keys, batch => storage.removeMany(batch));

// One write is atomic. If `entries` are too many for one, they go first, so that
// after a kill the `summaries` never describe entries that were not stored.
export const writeTexts = async (storage, { entries, summaries }) => {
  const pairs = Object.entries(entries);
  if (pairs.length <= KEYS_AT_ONCE) {
    return storage.setMany({ ...entries, ...summaries });
  }
  await inBatches(pairs, batch => storage.setMany(Object.fromEntries(batch)));
  return storage.setMany(summaries);
};

const pending = new WeakMap();

// Tells every server process about a change, if and when `trx` commits.
export const publish = (trx, message) => {
  pending.get(trx).push(message);
};

export const collectPublished = async (trx, work) => {
  const messages = [];
  pending.set(trx, messages);
  return { result: await work(trx), messages };
};

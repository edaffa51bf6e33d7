// Open streams, grouped by agent or by company.
export const createStreamGroups = streamsPerSession => {
  const groups = new Map();

  const add = (key, stream) => {
    const streams = groups.get(key) ?? new Set();
    // Past the cap the oldest goes: it is the likeliest to be a dead line.
    const ofSession = [...streams].filter(
      other => other.isOpen && other.sessionId === stream.sessionId,
    );
    if (ofSession.length >= streamsPerSession) {
      ofSession[0].end();
    }
    groups.set(key, streams.add(stream));
    stream.onClose(() => {
      streams.delete(stream);
      if (streams.size === 0) {
        groups.delete(key);
      }
    });
  };

  return {
    add,
    of: key => [...(groups.get(key) ?? [])],
    forEach: visit => groups.forEach(streams => streams.forEach(visit)),
  };
};

import { setImmediate } from 'node:timers/promises';
import pLimit from 'p-limit';
import { ApiError } from '../http/errors.js';
import { firstPlace, readUnsent } from './agentMessages.js';
import { coalesceRuns } from './coalesceRuns.js';
import { createStreamGroups } from './streamGroups.js';

const HEARTBEAT = ':\n\n';
// When every stream catches up together, requests still get a connection.
const READS_AT_ONCE = 4;

/**
 * A published change only wakes a stream, which then reads on from its own place
 * in the database. So live and missed events take one path, in one order.
 */
export const createAgentFeed = ({ database, now, settings }, log) => {
  const streams = createStreamGroups(settings.streamsPerSession);
  const limit = pLimit(READS_AT_ONCE);

  const catchUp = coalesceRuns(async stream => {
    try {
      let hasMore = true;
      while (hasMore && stream.isOpen) {
        const changes = await limit(() =>
          database.read(db => readUnsent(db, stream, now())),
        );
        ({ hasMore, place: stream.place } = changes);
        if (changes.texts.length > 0) {
          stream.send(changes.texts.join(''));
        }
        if (hasMore) {
          await stream.drained();
          await setImmediate();
        }
      }
    } catch (err) {
      if (stream.isOpen && !(err instanceof ApiError)) {
        log.warn({ err }, "an agent's stream could not catch up");
      }
      stream.end();
    }
  });

  return {
    add: (stream, agent, { lastEventId, isCompact }) => {
      stream.place = firstPlace(agent, lastEventId);
      stream.isCompact = isCompact;
      streams.add(agent.id, stream);
      catchUp(stream);
    },
    onMessage: ({ agentIds }) =>
      agentIds.forEach(id => streams.of(id).forEach(catchUp)),
    onGap: () => streams.forEach(catchUp),
    beat: () => streams.forEach(stream => stream.beat(HEARTBEAT)),
    close: () => streams.forEach(stream => stream.end()),
  };
};

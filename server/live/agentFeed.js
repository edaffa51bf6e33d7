import { setImmediate } from 'node:timers/promises';
import pLimit from 'p-limit';
import { requireSession } from '../agents/sessions.js';
import { prepared } from '../database/prepared.js';
import { ApiError } from '../http/errors.js';
import { findTask } from '../tasks/rows.js';
import { agentAccess } from '../tasks/agentAccess.js';
import { readStops } from '../tasks/stops.js';
import { eventView } from '../tasks/views.js';
import { eventText } from './EventStream.js';
import { createStreamGroups } from './streamGroups.js';
import { coalesceRuns } from './coalesceRuns.js';

const HEARTBEAT = ':\n\n';
const EVENTS_AT_ONCE = 25;
// When every stream catches up together, requests still get a connection.
const READS_AT_ONCE = 4;

const entriesAfter = prepared((db, $) =>
  db
    .selectFrom('agentEvents')
    .select(['seq', 'taskId', 'position'])
    .where('agentId', '=', $.agentId)
    .where('seq', '>', $.after)
    .orderBy('seq')
    .limit(EVENTS_AT_ONCE),
);

// What a stream has not had yet, and the place that it will then be at.
const readUnsent = async (db, { sessionId, place }, now) => {
  const agent = await requireSession(db, sessionId, now);
  const { id: agentId, companyId, seq, availability, availabilitySeq } = agent;
  const texts = [];
  if (availabilitySeq !== place.availabilitySeq) {
    texts.push(eventText('availability', { availability, seq }));
  }
  const { profileVersion } = agent;
  if (profileVersion !== place.profileVersion) {
    texts.push(eventText('profile', {}));
  }
  const entries =
    seq > place.seq
      ? await entriesAfter(db, { agentId, after: place.seq })
      : [];
  for (const entry of entries) {
    const task = await findTask(db, { id: entry.taskId, companyId });
    const { view } = await agentAccess(db, task, agentId);
    const event = eventView(task.events[entry.position]);
    texts.push(eventText('task', { ...event, task: view(), seq }, entry.seq));
  }
  const hasMore = entries.length === EVENTS_AT_ONCE;
  const told = { ...place, availabilitySeq, profileVersion };
  if (hasMore) {
    return { texts, hasMore, place: { ...told, seq: entries.at(-1).seq } };
  }
  const stops = await readStops(db, { agentId, ifSetAfter: place.stopsSeq });
  if (stops.length > 0) {
    texts.push(eventText('stops', { stops, seq }));
  }
  return { texts, hasMore, place: { ...told, seq, stopsSeq: seq } };
};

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
    add: (stream, agent, lastEventId = agent.seq) => {
      stream.place = {
        availabilitySeq: null,
        profileVersion: agent.profileVersion,
        seq: lastEventId,
        stopsSeq: lastEventId,
      };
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

import { requireSession } from '../agents/sessions.js';
import { prepared } from '../database/prepared.js';
import { agentAccess } from '../tasks/agentAccess.js';
import { findTasks } from '../tasks/rows.js';
import { readStops } from '../tasks/stops.js';
import { eventView } from '../tasks/views.js';
import { eventText } from './EventStream.js';

const EVENTS_AT_ONCE = 25;

const entriesAfter = prepared((db, $) =>
  db
    .selectFrom('agentEvents')
    .select(['seq', 'taskId', 'position'])
    .where('agentId', '=', $.agentId)
    .where('seq', '>', $.after)
    .orderBy('seq')
    .limit(EVENTS_AT_ONCE),
);

// A place says how much a stream has been sent. A phone is ahead of the server
// only if the server's data was rolled back.
export const firstPlace = (agent, lastEventId = agent.seq) => {
  const seq = Math.min(lastEventId, agent.seq);
  const { profileVersion } = agent;
  return { seq, stopsSeq: seq, availabilitySeq: null, profileVersion };
};

// On a compact stream, `sentAt` holds the seq at which each task was last sent.
const readTaskTexts = async (db, agent, entries, sentAt) => {
  const { companyId, seq } = agent;
  const ids = entries.map(entry => entry.taskId);
  const tasks = await findTasks(db, { ids, companyId });
  const texts = [];
  for (const entry of entries) {
    const task = tasks.find(({ id }) => id === entry.taskId);
    const event = eventView(task.events[entry.position]);
    if (sentAt?.get(task.id) !== seq) {
      event.task = (await agentAccess(db, task, agent.id)).view();
      sentAt?.set(task.id, seq);
    }
    texts.push(eventText('task', { ...event, seq }, entry.seq));
  }
  return texts;
};

// What a stream has not had yet, and the place that it will then be at.
export const readUnsent = async (db, { sessionId, isCompact, place }, now) => {
  const agent = await requireSession(db, sessionId, now);
  const { id: agentId, seq, availabilitySeq, profileVersion } = agent;
  const texts = [];
  if (availabilitySeq !== place.availabilitySeq) {
    const { availability } = agent;
    texts.push(eventText('availability', { availability, seq }));
  }
  if (profileVersion !== place.profileVersion) {
    texts.push(eventText('profile', {}));
  }
  const reached = { availabilitySeq, profileVersion, seq, stopsSeq: seq };

  if (seq > place.seq) {
    const sentAt = isCompact ? (place.sentAt ?? new Map()) : null;
    const entries = await entriesAfter(db, { agentId, after: place.seq });
    texts.push(...(await readTaskTexts(db, agent, entries, sentAt)));
    if (entries.length === EVENTS_AT_ONCE) {
      const midway = { seq: entries.at(-1).seq, stopsSeq: place.stopsSeq };
      return { texts, hasMore: true, place: { ...reached, ...midway, sentAt } };
    }
  }
  const ifSetAfter = place.stopsSeq;
  const stops =
    seq > ifSetAfter ? await readStops(db, { agentId, ifSetAfter }) : [];
  if (stops.length > 0) {
    texts.push(eventText('stops', { stops, seq }));
  }
  return { texts, hasMore: false, place: reached };
};

import { setImmediate } from 'node:timers/promises';
import { readAdminAgentsById } from '../agents/views.js';
import { prepared } from '../database/prepared.js';
import { findTasks } from '../tasks/rows.js';
import { adminViews } from '../tasks/views.js';
import { eventText } from './EventStream.js';
import { createStreamGroups } from './streamGroups.js';
import { coalesceRuns } from './coalesceRuns.js';

// A named event, since a browser's EventSource does not report comments.
const HEARTBEAT = eventText('heartbeat', {});
// An import publishes thousands together, and requests must get in between.
const MESSAGES_AT_ONCE = 100;

const openSessions = prepared((db, $) =>
  db
    .selectFrom('adminSessions')
    .innerJoin('admins', 'admins.id', 'adminSessions.adminId')
    .select('adminSessions.id')
    .where('companyId', '=', $.companyId),
);

const readTexts = async (db, companyId, messages) => {
  const ofTasks = messages.filter(message => message.taskId);
  const ids = ofTasks.map(message => message.taskId);
  const tasks = await adminViews(db, await findTasks(db, { ids, companyId }));
  const texts = [];
  for (const { taskId, position } of ofTasks) {
    const task = tasks.find(({ id }) => id === taskId);
    texts.push(
      position === undefined
        ? eventText('proof', { taskId, task })
        : eventText('task', { ...task.events[position], task }),
    );
  }
  for (const { stopsOf } of messages.filter(message => message.stopsOf)) {
    texts.push(eventText('stops', { agentId: stopsOf }));
  }
  const agentIds = messages.flatMap(message => message.agentIds);
  for (const agent of await readAdminAgentsById(db, agentIds)) {
    texts.push(eventText('agent', agent));
  }
  return texts;
};

// The dashboard reloads what it shows whenever its stream opens, so nothing is
// replayed: a stream that may have missed something is ended instead.
export const createBoardFeed = ({ database, settings }, log) => {
  const streams = createStreamGroups(settings.streamsPerSession);
  const unsent = new Map();
  const close = () => streams.forEach(stream => stream.end());

  const update = coalesceRuns(async companyId => {
    await setImmediate();
    const waiting = unsent.get(companyId) ?? [];
    const messages = waiting.splice(0, MESSAGES_AT_ONCE);
    if (waiting.length > 0) {
      update(companyId);
    } else {
      unsent.delete(companyId);
    }
    const readers = streams.of(companyId);
    try {
      const { sessions, texts } = await database.read(async db => ({
        sessions: await openSessions(db, { companyId }),
        texts: await readTexts(db, companyId, messages),
      }));
      for (const stream of readers) {
        if (!sessions.some(({ id }) => id === stream.sessionId)) {
          stream.end();
        } else if (texts.length > 0) {
          stream.send(texts.join(''));
        }
      }
    } catch (err) {
      log.warn({ err }, "a board's stream could not be updated");
      readers.forEach(stream => stream.end());
    }
  });

  return {
    add: (stream, admin) => {
      streams.add(admin.companyId, stream);
      stream.send(HEARTBEAT);
    },
    onMessage: message => {
      const { companyId } = message;
      if (streams.of(companyId).length > 0) {
        const messages = unsent.get(companyId) ?? [];
        messages.push(message);
        unsent.set(companyId, messages);
        update(companyId);
      }
    },
    onGap: close,
    beat: () => streams.forEach(stream => stream.beat(HEARTBEAT)),
    close,
  };
};

import { isAmong } from '../database/prepared.js';

const countLiveSessions = ({ selectFrom, fn }) =>
  selectFrom('sessions')
    .select(fn.countAll().as('count'))
    .whereRef('sessions.agentId', '=', 'agents.id')
    .where('sessions.endReason', 'is', null);

// With a third table in this join, even by `exists`, PostgreSQL takes the agent's
// id from that one, and then reads all of their events.
const selectUnconfirmedEvents = (db, whichAgents) =>
  db
    .selectFrom('agents')
    .innerJoin('agentEvents', 'agentEvents.agentId', 'agents.id')
    .select(['agents.id as agentId', 'agents.name as agentName', 'taskId'])
    .where(whichAgents)
    .whereRef('agentEvents.seq', '>', 'agents.syncedSeq')
    .where(countLiveSessions, '>', 0);

// Tasks that an agent has lost, where their signed-in phone has not yet
// confirmed it. They may still be on their way.
const selectUnconfirmedLosses = (db, whichAgents) =>
  db
    .with(
      table => table('events').materialized(),
      () => selectUnconfirmedEvents(db, whichAgents),
    )
    .selectFrom('events')
    .crossJoin('lostTasks')
    .innerJoin('tasks', 'tasks.id', 'lostTasks.taskId')
    .select('events.agentId')
    .whereRef('lostTasks.taskId', '=', 'events.taskId')
    .whereRef('lostTasks.agentId', '=', 'events.agentId')
    .whereRef('tasks.agentId', 'is distinct from', 'events.agentId');

export const readUnawareHolders = (db, task) => {
  const losers = db
    .selectFrom('lostTasks')
    .select('agentId')
    .where('taskId', '=', task.id);
  return selectUnconfirmedLosses(db, eb => eb('agents.id', 'in', losers))
    .select('agentName')
    .where('lostTasks.taskId', '=', task.id)
    .groupBy(['events.agentId', 'agentName', 'lostTasks.version'])
    .orderBy('lostTasks.version')
    .execute();
};

// By agent id, for those who have any.
export const countStillOnPhones = async (db, agentIds) => {
  const named = isAmong(db, 'agents.id', JSON.stringify(agentIds));
  const rows = await selectUnconfirmedLosses(db, named)
    .select(eb => eb.fn.count('tasks.id').distinct().as('count'))
    .groupBy('events.agentId')
    .execute();
  return new Map(rows.map(row => [row.agentId, row.count]));
};

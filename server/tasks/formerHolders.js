import { isAmong } from '../database/prepared.js';

const selectUnconfirmedEvents = (db, whichAgents) =>
  db
    .selectFrom('agents')
    .innerJoin('agentEvents', 'agentEvents.agentId', 'agents.id')
    .select(['agents.id as agentId', 'agents.name as agentName', 'taskId'])
    .where(whichAgents)
    .whereRef('agentEvents.seq', '>', 'agents.syncedSeq')
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('sessions')
          .select('sessions.id')
          .whereRef('sessions.agentId', '=', 'agents.id')
          .where('sessions.endReason', 'is', null),
      ),
    );

// Tasks that an agent has lost, where their signed-in phone has not yet
// confirmed it. They may still be on their way.
const selectUnconfirmedLosses = (db, whichAgents) =>
  db
    // Found first, or PostgreSQL may read all of an agent's events for each loss.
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

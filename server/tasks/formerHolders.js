import { isAmong } from '../database/prepared.js';

// Tasks that an agent has lost, where their signed-in phone has not yet
// confirmed it. They may still be on their way.
const selectUnconfirmedLosses = db =>
  db
    .selectFrom('agents')
    .innerJoin('agentEvents', 'agentEvents.agentId', 'agents.id')
    .innerJoin('lostTasks', 'lostTasks.taskId', 'agentEvents.taskId')
    .innerJoin('tasks', 'tasks.id', 'lostTasks.taskId')
    .select('agents.id as agentId')
    .whereRef('agentEvents.seq', '>', 'agents.syncedSeq')
    .whereRef('lostTasks.agentId', '=', 'agents.id')
    .whereRef('tasks.agentId', 'is distinct from', 'agents.id')
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('sessions')
          .select('sessions.id')
          .whereRef('sessions.agentId', '=', 'agents.id')
          .where('sessions.endReason', 'is', null),
      ),
    );

export const readUnawareHolders = (db, task) =>
  selectUnconfirmedLosses(db)
    .select('agents.name as agentName')
    .where('lostTasks.taskId', '=', task.id)
    .groupBy(['agents.id', 'lostTasks.version'])
    .orderBy('lostTasks.version')
    .execute();

// By agent id, for those who have any.
export const countStillOnPhones = async (db, agentIds) => {
  const rows = await selectUnconfirmedLosses(db)
    .select(eb => eb.fn.count('tasks.id').distinct().as('count'))
    .where(isAmong(db, 'agents.id', JSON.stringify(agentIds)))
    .groupBy('agents.id')
    .execute();
  return new Map(rows.map(row => [row.agentId, row.count]));
};

// Agents who lost this task, and whose signed-in phone has not yet confirmed
// it. They may still be on their way.
export const readUnawareHolders = (db, task) =>
  db
    .selectFrom('lostTasks')
    .innerJoin('agents', 'agents.id', 'lostTasks.agentId')
    .select(['agents.id as agentId', 'agents.name as agentName'])
    .where('lostTasks.taskId', '=', task.id)
    .where('agents.id', 'is distinct from', task.agentId)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('agentEvents')
          .select('agentEvents.seq')
          .whereRef('agentEvents.agentId', '=', 'agents.id')
          .whereRef('agentEvents.seq', '>', 'agents.syncedSeq')
          .where('agentEvents.taskId', '=', task.id),
      ),
    )
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('sessions')
          .select('sessions.id')
          .whereRef('sessions.agentId', '=', 'agents.id')
          .where('sessions.endReason', 'is', null),
      ),
    )
    .orderBy('lostTasks.version')
    .execute();

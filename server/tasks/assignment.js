import { LIMITS } from '../../contract/limits.js';
import { lockAgent } from '../agents/rows.js';
import { prepared } from '../database/prepared.js';
import { ApiError } from '../http/errors.js';
import { changeTask } from './changes.js';
import { turnProofIntoLateWork } from './lateWork.js';
import { ACTIVE } from '../database/taskStages.js';

const activeCounts = prepared((db, $) =>
  db
    .selectFrom('tasks')
    .select(eb => eb.fn.countAll().as('count'))
    .where('agentId', '=', $.id)
    .where('stage', '=', ACTIVE),
);

const refuseUnlessFree = async (trx, agent, { override, holderId }) => {
  if (!agent.active) {
    throw new ApiError('agent_disabled', `${agent.name} is disabled`);
  }
  if (agent.availability === 'offline' && !override) {
    throw new ApiError('agent_offline', `${agent.name} is Offline`);
  }
  const [{ count }] = await activeCounts(trx, agent);
  if (agent.id !== holderId && count >= LIMITS.activeTasksPerAgent) {
    throw new ApiError(
      'task_limit',
      `${agent.name} already has ${count} active tasks, the most allowed`,
    );
  }
};

// Locks the present and the next holder, and checks that the next may have it.
export const prepareHandover = async (
  trx,
  { companyId, agentId: holderId },
  { agentId, override },
) => {
  for (const id of [holderId, agentId].filter(Boolean).sort()) {
    const agent = await lockAgent(trx, { id, companyId });
    if (id === agentId) {
      await refuseUnlessFree(trx, agent, { override, holderId });
    }
  }
};

const recordLoss = (trx, { id, reference, version }, agentId) =>
  trx
    .insertInto('lostTasks')
    .values({ taskId: id, agentId, reference, version })
    .onConflict(conflict =>
      conflict
        .columns(['taskId', 'agentId'])
        .doUpdateSet({ reference, version }),
    )
    .execute();

export const assignTask = async (trx, task, body, { by, now }) => {
  const holderId = task.agentId;
  await prepareHandover(trx, task, body);
  if (body.agentId === holderId) {
    return;
  }
  await turnProofIntoLateWork(trx, task);
  await changeTask(trx, task, {
    kind: holderId ? 'reassigned' : 'assigned',
    fields: { agentId: body.agentId, status: 'assigned', startedAt: null },
    by,
    now,
  });
  if (holderId) {
    await recordLoss(trx, task, holderId);
  }
};

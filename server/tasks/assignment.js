import { LIMITS } from '../../contract/limits.js';
import { lockAgent } from '../agents/rows.js';
import { prepared } from '../database/prepared.js';
import { IS_OPEN } from '../database/taskConditions.js';
import { ApiError } from '../http/errors.js';
import { changeTask } from './changes.js';
import { turnProofIntoLateWork } from './lateWork.js';
import { refuseIfFinished, refuseIfHolderOrStatusChanged } from './refusals.js';

const openCounts = prepared((db, $) =>
  db
    .selectFrom('tasks')
    .select(eb => eb.fn.countAll().as('count'))
    .where('agentId', '=', $.id)
    .where(IS_OPEN),
);

const recordLoss = prepared((db, { taskId, agentId, reference, version }) =>
  db
    .insertInto('lostTasks')
    .values({ taskId, agentId, reference, version })
    .onConflict(conflict =>
      conflict
        .columns(['taskId', 'agentId'])
        .doUpdateSet({ reference, version }),
    ),
);

// Gives a Map of the agents by id. `ids` may hold nulls and repeats.
export const lockAgents = async (trx, companyId, ids, alreadyLocked) => {
  const agents = new Map();
  for (const id of [...new Set(ids)].filter(Boolean).sort()) {
    agents.set(
      id,
      alreadyLocked?.get(id) ?? (await lockAgent(trx, { id, companyId })),
    );
  }
  return agents;
};

// Checks that a locked agent may be given `added` more tasks, and counts them in.
export const admitTasks = async (trx, agent, { override, added }) => {
  if (!agent.active) {
    throw new ApiError('agent_disabled', `${agent.name} is disabled`);
  }
  if (agent.availability === 'offline' && !override) {
    throw new ApiError('agent_offline', `${agent.name} is Offline`);
  }
  const count = agent.openCount ?? (await openCounts(trx, agent))[0].count;
  const most = LIMITS.activeTasksPerAgent;
  if (count + added > most) {
    throw new ApiError(
      'task_limit',
      `${agent.name} already has ${count} active tasks, and ${most} is the most allowed`,
    );
  }
  agent.openCount = count + added;
};

// Gives a task to an agent, or to nobody, to be started afresh.
export const handOver = async (trx, task, agentId, event) => {
  const holderId = task.agentId;
  await turnProofIntoLateWork(trx, task);
  await changeTask(trx, task, {
    ...event,
    fields: {
      agentId,
      status: 'assigned',
      startedAt: null,
      stop: null,
      hasOpenProblem: false,
    },
  });
  if (holderId) {
    await recordLoss(trx, { ...task, taskId: task.id, agentId: holderId });
  }
};

export const assignTask = async (trx, task, body, context) => {
  const { agentId, override, baseVersion } = body;
  await refuseIfHolderOrStatusChanged(trx, task, baseVersion);
  refuseIfFinished(task);
  const isNewHolder = agentId !== task.agentId;
  const agents = await lockAgents(
    trx,
    task.companyId,
    [task.agentId, agentId],
    context.batch?.agents,
  );
  if (agentId) {
    const added = Number(isNewHolder);
    await admitTasks(trx, agents.get(agentId), { override, added });
  }
  if (isNewHolder) {
    const kind = task.agentId ? 'reassigned' : 'assigned';
    await handOver(trx, task, agentId, { kind, ...context });
  }
};

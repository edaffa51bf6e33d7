import { hashToken } from '../auth/tokens.js';
import { claimIdempotencyKey } from '../database/idempotencyKeys.js';
import { ApiError } from '../http/errors.js';
import { actionTime } from '../times.js';
import { byAgent, changeTask } from './changes.js';
import { keepLateAction } from './lateWork.js';
import { lockTask } from './rows.js';
import { agentAccess } from './agentAccess.js';

export const START = {
  kind: 'start',
  event: 'started',
  isDone: task => task.status !== 'assigned',
  changes: (task, body, at) => ({
    fields: { status: 'in_progress', startedAt: at },
  }),
};

export const COMPLETE = {
  kind: 'complete',
  event: 'completed',
  isDone: task => task.status === 'completed',
  changes: (task, { baseVersion, note = null }, at) => {
    if (task.status === 'assigned') {
      throw new ApiError('not_started', 'Start the task before completing it');
    }
    if (task.photos.length === 0) {
      throw new ApiError('photo_required', 'Add at least one proof photo');
    }
    return {
      fields: { status: 'completed', completedAt: at, completionNote: note },
      columns: { staleLocation: Number(baseVersion < task.locationVersion) },
    };
  },
};

const wasAppliedSince = (task, step, { agent, body }) =>
  task.events.some(
    ({ kind, actorId, version }) =>
      kind === step.event && actorId === agent.id && version > body.baseVersion,
  );

/**
 * Starts or completes a task. A conflict is returned, not thrown, so that the
 * late work that it leaves is committed.
 */
export const takeStep = async (trx, step, action, now) => {
  const { agent, taskId, body, key } = action;
  const task = await lockTask(trx, { id: taskId, companyId: agent.companyId });
  const access = await agentAccess(trx, task, agent.id, body.baseVersion);
  const { inConflict, wasTakenAway } = access;

  const seenBefore = async name =>
    !(await claimIdempotencyKey(trx, {
      ownerId: agent.id,
      key: `${step.kind} ${taskId} ${name}`,
    }));
  const previousStepAt =
    step === COMPLETE && !wasTakenAway ? task.startedAt : null;
  const at = actionTime(body, now, previousStepAt ?? task.createdAt);
  const note = body.note ?? null;
  const keepAsLateWork = () =>
    keepLateAction(trx, task, {
      agentId: agent.id,
      kind: step.kind,
      note,
      at,
      receivedAt: now,
    });

  // Without a key, a repeat in conflict is known by the history and its content.
  const isRepeated = key
    ? await seenBefore(key)
    : inConflict &&
      (wasAppliedSince(task, step, action) ||
        (await seenBefore(hashToken(`${body.baseVersion} ${note}`))));

  if (!isRepeated) {
    if (inConflict) {
      await keepAsLateWork();
    } else if (!step.isDone(task)) {
      const { fields, columns } = step.changes(task, body, at);
      // Acting on the latest version proves that it reached the phone.
      const isCurrent = body.baseVersion === task.version;
      await changeTask(trx, task, {
        kind: step.event,
        fields,
        columns: { ...columns, ...(isCurrent && { adminChangeSeq: 0 }) },
        by: byAgent(agent),
        at,
        now,
      });
    } else if (step === COMPLETE && key) {
      await keepAsLateWork();
    }
  }
  return { inConflict, taskAndSeq: await access.taskAndSeq() };
};

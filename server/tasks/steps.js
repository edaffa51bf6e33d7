import { isFinished, isInProgress } from '../../contract/taskStates.js';
import { hashToken } from '../auth/tokens.js';
import { claimIdempotencyKey } from '../database/idempotencyKeys.js';
import { ApiError } from '../http/errors.js';
import { fromIso } from '../times.js';
import { agentAccess } from './agentAccess.js';
import { byAgent, changeTask } from './changes.js';
import { completionChanges, reportDone } from './lateCompletion.js';
import { keepLateAction } from './lateWork.js';
import { keepLateProblem, recordProblem } from './problems.js';
import { lockTask } from './rows.js';
import { dateStep, eventsAfterStep } from './stepTimes.js';

const nothing = () => {};

/**
 * What the server adds to the steps of contract/taskSteps.js. Each function
 * takes (trx, task, action). A step that needs only the defaults has no entry.
 *
 *   record         stores what else it makes, and gives more for changeTask
 *   inConflict     what it does on a task that was cancelled or taken away
 *   whenCompleted  what it does on a completed task
 */
const DEFAULT_RULES = {
  record: nothing,
  inConflict: keepLateAction,
  whenCompleted: nothing,
};
const RULES = {
  complete: {
    record: (trx, task, { body }) => completionChanges(task, body),
    inConflict: async (trx, task, action) => {
      await keepLateAction(trx, task, action);
      await reportDone(trx, task, action);
    },
    // Without a key, it is taken for a repeat of the first completion.
    whenCompleted: (trx, task, action) =>
      action.key && keepLateAction(trx, task, action),
  },
  problem: {
    record: recordProblem,
    inConflict: keepLateProblem,
    whenCompleted: keepLateProblem,
  },
  unstart: { inConflict: nothing },
};

// Remembers the action, and says whether it is new.
const claimAction = async (trx, task, action, { inConflict }) => {
  const { step, agent, body, key, isDelayed } = action;
  const claim = name =>
    claimIdempotencyKey(trx, {
      ownerId: agent.id,
      key: `${step.kind} ${task.id} ${name}`,
    });
  if (key) {
    return claim(key);
  }

  // Without a key, the task's status mostly shows a repeat. Where it cannot,
  // the action's content and the task's history do.
  const { baseVersion, reason = '', note = null } = body;
  const claimContent = () =>
    claim(hashToken(`${baseVersion}${reason} ${note}`));
  if (step.from.includes(step.to)) {
    const endsNewVisit = isInProgress(task) && !inConflict && !isDelayed;
    return (await claimContent()) || endsNewVisit;
  }
  const applied = task.events.filter(
    ({ kind, actorId, version }) =>
      kind === step.event && actorId === agent.id && version > baseVersion,
  );
  if (inConflict) {
    return applied.length === 0 && claimContent();
  }
  // After a problem, only the time of the tap tells a repeated Start from a new one.
  const tappedAt = fromIso(body.occurredAt);
  return !tappedAt || applied.every(event => event.phoneTime !== tappedAt);
};

// The status and fields that the step gives, or null if it changes none.
const transitionOf = (task, { step, body, at, isDelayed }) => {
  const isDone = task.status === step.to && !step.from.includes(task.status);
  if (isDone || isDelayed) {
    return null;
  }
  const refusal = step.refusal(task);
  if (refusal) {
    throw new ApiError(refusal.code, refusal.message);
  }
  return { status: step.to, ...step.fields(body, at) };
};

const applyAction = async (trx, task, action, rules) => {
  const { step, agent, body, at, timeIsApproximate, now } = action;
  const transition = transitionOf(task, action);
  const recorded = await rules.record(trx, task, action);
  if (transition || recorded) {
    // Acting on the latest version proves that it reached the phone.
    const isCurrent = body.baseVersion === task.version;
    await changeTask(trx, task, {
      kind: step.event,
      fields: { ...transition, ...recorded?.fields },
      columns: {
        ...recorded?.columns,
        ...(isCurrent && { adminChangeSeq: 0 }),
      },
      previous: recorded?.previous,
      by: byAgent(agent),
      at,
      phoneTime: fromIso(body.occurredAt),
      timeIsApproximate,
      now,
    });
  }
};

/**
 * Takes one of TASK_STEPS. `request` is { step, agent, taskId, body, key, now }.
 * A conflict is returned, not thrown, so that its late work is committed.
 */
export const takeStep = async (trx, request) => {
  const { step, agent, taskId, body, now } = request;
  const rules = { ...DEFAULT_RULES, ...RULES[step.kind] };
  const task = await lockTask(trx, { id: taskId, companyId: agent.companyId });
  const access = await agentAccess(trx, task, agent.id, body.baseVersion);
  const { inConflict, wasTakenAway } = access;

  // The end of an earlier visit changes no status.
  const later = step.endsVisit ? eventsAfterStep(task, body, now) : {};
  const isDelayed = Boolean(later.start ?? later.move);
  const action = {
    isDelayed,
    nextVisitAt: later.start?.at ?? Infinity,
    ...request,
    ...dateStep(task, request, { followsOn: !wasTakenAway && !later.start }),
  };

  if (await claimAction(trx, task, action, access)) {
    if (inConflict) {
      await rules.inConflict(trx, task, action);
    } else if (isFinished(task)) {
      await rules.whenCompleted(trx, task, action);
    } else {
      await applyAction(trx, task, action, rules);
    }
  }
  return { inConflict, taskAndSeq: await access.taskAndSeq() };
};

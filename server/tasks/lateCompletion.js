import { LIMITS } from '../../contract/limits.js';
import { isActive } from '../../contract/taskStates.js';
import { ApiError } from '../http/errors.js';
import { handOver, lockAgents } from './assignment.js';
import { byAgent, changeTask } from './changes.js';
import {
  readLateActions,
  readLatePhotos,
  refreshLateFlags,
} from './lateWork.js';
import { loadPhotos, namesPhoto, setPhotoState } from './rows.js';
import { refuseIfFinished, refuseIfHolderOrStatusChanged } from './refusals.js';

// Tells the present holder that someone else has done the task. The event is
// the admin's, since a 1.0.0 app notifies of no agent's event.
export const reportDone = async (trx, task, { agent, now }) => {
  if (isActive(task) && !task.reportedDone) {
    await changeTask(trx, task, {
      kind: 'edited',
      fields: { reportedDone: true },
      by: { ...byAgent(agent), actor: 'admin' },
      now,
    });
  }
};

// What any completion changes besides the step's own fields.
export const completionChanges = (task, { baseVersion }) => {
  // Late work kept by 1.0.0 has no version.
  const isStale = Number((baseVersion ?? Infinity) < task.locationVersion);
  return {
    fields: { reportedDone: false },
    columns: { staleLocation: isStale, locationToCheck: isStale },
  };
};

// The agent's latest late completion, with its Start and its photos.
const readLateVisit = async (trx, task, agentId) => {
  const isTheirs = work => work.agentId === agentId;
  const actions = (await readLateActions(trx, task)).filter(isTheirs);
  const completion = actions.findLast(({ kind }) => kind === 'complete');
  if (!completion) {
    throw new ApiError(
      'nothing_to_accept',
      'That agent has no unapplied completion of this task',
    );
  }
  const photos = (await readLatePhotos(trx, task))
    .filter(isTheirs)
    .filter(photo => !actions.some(action => namesPhoto(action, photo)))
    .slice(-LIMITS.photosPerTask);
  if (photos.length === 0) {
    throw new ApiError(
      'photo_required',
      `No proof photo has arrived from ${completion.agentName} yet`,
    );
  }
  const startTimes = [
    ...actions.filter(({ kind }) => kind === 'start'),
    ...task.events.filter(
      ({ kind, actorId }) => kind === 'started' && actorId === agentId,
    ),
  ]
    .map(({ at }) => at)
    .filter(at => at <= completion.at);
  const startedAt = startTimes.length ? Math.max(...startTimes) : completion.at;
  return { completion, photos, startedAt };
};

export const acceptCompletion = async (trx, task, body, { by, now }) => {
  const { agentId } = body;
  await refuseIfHolderOrStatusChanged(trx, task, body.baseVersion);
  refuseIfFinished(task);
  await lockAgents(trx, task.companyId, [task.agentId, agentId]);
  const visit = await readLateVisit(trx, task, agentId);
  const { completion } = visit;

  await handOver(trx, task, agentId, { kind: 'reassigned', by, now });
  await setPhotoState(trx, visit.photos, 'proof');
  await loadPhotos(trx, task);
  await trx
    .deleteFrom('lateActions')
    .where('taskId', '=', task.id)
    .where('agentId', '=', agentId)
    .where(eb => eb('id', '=', completion.id).or('kind', '=', 'start'))
    .execute();
  await refreshLateFlags(trx, task);

  const { fields, columns } = completionChanges(task, completion);
  await changeTask(trx, task, {
    kind: 'completed',
    fields: {
      status: 'completed',
      startedAt: visit.startedAt,
      completedAt: completion.at,
      completionNote: completion.note,
      ...fields,
    },
    // The admin has just dealt with the late work, and need not check it again.
    columns: { ...columns, lateWorkToCheck: 0 },
    by: byAgent({ id: agentId, name: completion.agentName }),
    at: completion.at,
    timeIsApproximate: completion.timeIsApproximate,
    now,
  });
};

import { randomUUID } from 'node:crypto';
import { id as uuid } from '../../contract/fields.js';
import { inserter } from '../database/prepared.js';
import { keepLateAction, readLateActions, readLatePhotos } from './lateWork.js';
import { loadPhotos, namesPhoto, setPhotoState } from './rows.js';

const insertProblem = inserter('problems');

/**
 * Adds a problem to a locked task, and gives what its event must record. One
 * that names no photos takes those that the task has from its own visit.
 */
export const recordProblem = async (trx, task, action) => {
  const { agent, body, key, at, timeIsApproximate, nextVisitAt } = action;
  const photoIds =
    body.photoIds ??
    task.photos
      .filter(photo => photo.takenAt < nextVisitAt)
      .map(photo => photo.id);
  const earlierIds = task.problems.map(({ id }) => id);
  const problem = {
    taskId: task.id,
    position: task.problemCount,
    // The phone shows a queued problem under its key.
    id: uuid.safeParse(key).data ?? randomUUID(),
    agentId: agent.id,
    reason: body.reason,
    note: body.note ?? null,
    photoIds: JSON.stringify(photoIds),
    at,
    timeIsApproximate,
  };
  await insertProblem(trx, problem);
  task.problems = [...task.problems, problem].sort((a, b) => a.at - b.at);

  const arrived = task.photos.filter(photo => namesPhoto(problem, photo));
  await setPhotoState(trx, arrived, 'problem');
  await loadPhotos(trx, task);
  return {
    previous: { problems: earlierIds },
    columns: { problemCount: task.problems.length },
  };
};

// One that names no photos takes its agent's late ones from before it, so that
// accepting a later completion does not make them proof.
export const keepLateProblem = async (trx, task, action) => {
  const { agent, body, at } = action;
  const photoIds =
    body.photoIds ??
    (await readLatePhotos(trx, task))
      .filter(photo => photo.agentId === agent.id && photo.takenAt <= at)
      .map(photo => photo.id);
  await keepLateAction(trx, task, { ...action, body: { ...body, photoIds } });
};

// The state of an arriving photo that a problem has named, or null. It is never
// proof, even if that problem was only kept as late work.
export const stateOfProblemPhoto = async (db, task, photo) => {
  const isNamedBy = problems => problems.some(one => namesPhoto(one, photo));
  if (isNamedBy(task.problems)) {
    return 'problem';
  }
  return isNamedBy(await readLateActions(db, task)) ? 'late' : null;
};

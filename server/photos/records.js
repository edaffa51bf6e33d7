import { randomUUID } from 'node:crypto';
import { LIMITS } from '../../contract/limits.js';
import { isActive } from '../../contract/taskStates.js';
import { inserter, prepared } from '../database/prepared.js';
import { ApiError, notFound } from '../http/errors.js';
import { afterPhotoChange } from '../tasks/photoChanges.js';
import { stateOfProblemPhoto } from '../tasks/problems.js';
import { findTask, lockTask } from '../tasks/rows.js';
import { agentAccess, taskChanged, taskClosed } from '../tasks/agentAccess.js';
import { datedAction } from '../times.js';

const insertPhoto = inserter('photos');
const photosByAgent = prepared((db, $) =>
  db
    .selectFrom('photos')
    .selectAll()
    .where('taskId', '=', $.taskId)
    .where('agentId', '=', $.agentId),
);

// A photo's id comes from the phone, so it counts only with its task and agent.
const loadPhoto = async (trx, loadTask, { agent, taskId, id, baseVersion }) => {
  const task = await loadTask(trx, { id: taskId, companyId: agent.companyId });
  const access = await agentAccess(trx, task, agent.id, baseVersion);
  const key = { taskId, agentId: agent.id, id };
  const own = await photosByAgent(trx, key);
  return { task, access, key, own, known: own.find(one => one.id === id) };
};

const MOST = {
  proof: LIMITS.photosPerTask,
  late: LIMITS.latePhotosPerAgentAndTask,
  // Each report can name only a few.
  problem: Infinity,
};

export const findPhoto = async (db, upload) => {
  const { access, known } = await loadPhoto(db, findTask, upload);
  return known ? { photo: known, taskAndSeq: await access.taskAndSeq() } : null;
};

export const recordPhoto = async (trx, upload, now) => {
  const { task, access, key, own, known } = await loadPhoto(
    trx,
    lockTask,
    upload,
  );
  if (known) {
    return { photo: known, taskAndSeq: await access.taskAndSeq() };
  }
  const state =
    (await stateOfProblemPhoto(trx, task, key)) ??
    (access.inConflict || !isActive(task) ? 'late' : 'proof');
  if (own.filter(one => one.state === state).length >= MOST[state]) {
    throw new ApiError(
      'photo_limit',
      `This task already has ${MOST[state]} ${state} photos, the most allowed`,
    );
  }
  const photo = {
    ...key,
    fileId: upload.fileId,
    bytes: upload.bytes,
    state,
    fromGallery: Number(upload.fromGallery ?? false),
    takenAt: datedAction(upload, now, task.createdAt).at,
    updatedAt: now,
  };
  await insertPhoto(trx, photo);
  await afterPhotoChange(trx, task, state, { isNew: true });
  return { photo, taskAndSeq: await access.taskAndSeq() };
};

// The row stays, so that an upload that arrives later cannot bring it back.
export const removePhoto = async (trx, removal, now) => {
  const { task, access, key, known } = await loadPhoto(trx, lockTask, removal);
  const removed = { state: 'removed', updatedAt: now };
  if (!known) {
    const fileId = randomUUID();
    await insertPhoto(trx, { ...key, ...removed, fileId, takenAt: now });
  } else if (known.state !== 'removed') {
    if (access.inConflict) {
      throw taskChanged(await access.taskAndSeq());
    }
    if (!isActive(task)) {
      throw taskClosed(task);
    }
    if (known.state === 'problem') {
      throw new ApiError(
        'task_closed',
        'This photo is in a problem report, and cannot be removed',
      );
    }
    await trx
      .updateTable('photos')
      .set(removed)
      .where('fileId', '=', known.fileId)
      .execute();
    await afterPhotoChange(trx, task, known.state, { isNew: false });
  }
  return access.taskAndSeq();
};

const photosByFile = prepared((db, $) =>
  db
    .selectFrom('photos')
    .innerJoin('agents', 'agents.id', 'photos.agentId')
    .select(['agentId', 'companyId'])
    .where('fileId', '=', $.fileId)
    .where('state', '!=', 'removed'),
);

export const requireViewer = async (db, fileId, { agent, admin }) => {
  const [photo] = await photosByFile(db, { fileId });
  const maySee =
    photo &&
    (agent ? photo.agentId === agent.id : photo.companyId === admin.companyId);
  if (!maySee) {
    throw notFound('photo');
  }
};

import { randomUUID } from 'node:crypto';
import { inserter } from '../database/prepared.js';
import { withIsoTimes } from '../times.js';
import { publishProof } from './changes.js';
import { updateTask } from './rows.js';
import { photoView } from './views.js';

const insertAction = inserter('lateActions');

const lateActions = (db, task) =>
  db.selectFrom('lateActions').where('taskId', '=', task.id);
const latePhotos = (db, task) =>
  db
    .selectFrom('photos')
    .where('taskId', '=', task.id)
    .where('state', '=', 'late');

// Lists flag late work by a column, which is set again whenever it changes.
export const refreshLateFlag = async (trx, task) => {
  const any = query => query.select('id').limit(1).executeTakeFirst();
  const found =
    (await any(lateActions(trx, task))) ?? (await any(latePhotos(trx, task)));
  task.hasLateWork = found ? 1 : 0;
  await updateTask(trx, { id: task.id, hasLateWork: task.hasLateWork });
};

export const keepLateAction = async (trx, task, action) => {
  await insertAction(trx, { id: randomUUID(), taskId: task.id, ...action });
  await refreshLateFlag(trx, task);
  publishProof(trx, task);
};

// The next agent needs proof of their own.
export const turnProofIntoLateWork = async (trx, task) => {
  if (task.photos.length > 0) {
    await trx
      .updateTable('photos')
      .set({ state: 'late' })
      .where('taskId', '=', task.id)
      .where('state', '=', 'proof')
      .execute();
    task.photos = [];
    await refreshLateFlag(trx, task);
  }
};

export const readLateWork = async (db, task) => {
  const withAgent = query =>
    query
      .innerJoin('agents', 'agents.id', 'agentId')
      .select(['agentId', 'agents.name as agentName'])
      .execute();
  const actions = await withAgent(
    lateActions(db, task)
      .select(['kind', 'note', 'at', 'receivedAt'])
      .orderBy('at')
      .orderBy('kind', 'desc'),
  );
  const photos = await withAgent(
    latePhotos(db, task)
      .select(['photos.id', 'fileId', 'takenAt'])
      .orderBy('takenAt'),
  );
  return {
    actions: actions.map(withIsoTimes),
    photos: photos.map(({ agentId, agentName, ...photo }) => ({
      ...photoView(photo),
      agentId,
      agentName,
    })),
  };
};

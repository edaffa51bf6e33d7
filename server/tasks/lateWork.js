import { randomUUID } from 'node:crypto';
import { inserter } from '../database/prepared.js';
import { toIso } from '../times.js';
import { publishProof, setColumns } from './changes.js';
import { setPhotoState } from './rows.js';
import { photoView } from './views.js';

const insertAction = inserter('lateActions');

const selectLate = (db, table, task) =>
  db
    .selectFrom(table)
    .innerJoin('agents', 'agents.id', `${table}.agentId`)
    .selectAll(table)
    .select('agents.name as agentName')
    .where('taskId', '=', task.id);

export const readLateActions = async (db, task) =>
  task.hasLateWork
    ? selectLate(db, 'lateActions', task)
        .orderBy('at')
        .orderBy('kind', 'desc')
        .execute()
    : [];

export const readLatePhotos = async (db, task) =>
  task.hasLateWork
    ? selectLate(db, 'photos', task)
        .where('state', '=', 'late')
        .orderBy('takenAt')
        .execute()
    : [];

export const flagLateWork = (trx, task) =>
  setColumns(trx, task, { hasLateWork: 1, lateWorkToCheck: 1 });

// For when some late work has gone, which may have been the last.
export const refreshLateFlags = async (trx, task) => {
  const left = [
    ...(await readLateActions(trx, task)),
    ...(await readLatePhotos(trx, task)),
  ];
  if (left.length === 0) {
    await setColumns(trx, task, { hasLateWork: 0, lateWorkToCheck: 0 });
  }
};

export const keepLateAction = async (trx, task, action) => {
  const { step, agent, body, at, timeIsApproximate, now } = action;
  await insertAction(trx, {
    id: randomUUID(),
    taskId: task.id,
    agentId: agent.id,
    kind: step.kind,
    baseVersion: body.baseVersion,
    reason: body.reason ?? null,
    note: body.note ?? null,
    photoIds: JSON.stringify(body.photoIds ?? []),
    at,
    timeIsApproximate,
    receivedAt: now,
  });
  await flagLateWork(trx, task);
  publishProof(trx, task);
};

// The next agent needs proof of their own.
export const turnProofIntoLateWork = async (trx, task) => {
  if (task.photos.length > 0) {
    await setPhotoState(trx, task.photos.splice(0), 'late');
    await flagLateWork(trx, task);
  }
};

const doneBy = ({ agentId, agentName }) => ({ agentId, agentName });

export const readLateWork = async (db, task) => ({
  actions: (await readLateActions(db, task)).map(action => ({
    ...doneBy(action),
    kind: action.kind,
    reason: action.reason,
    note: action.note,
    at: toIso(action.at),
    timeIsApproximate: Boolean(action.timeIsApproximate),
    receivedAt: toIso(action.receivedAt),
  })),
  photos: (await readLatePhotos(db, task)).map(photo => ({
    ...doneBy(photo),
    ...photoView(photo),
  })),
});

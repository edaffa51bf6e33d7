import { sql } from 'kysely';
import { isAmong, prepared, updater } from '../database/prepared.js';
import { notFound } from '../http/errors.js';
import { EVENT_VIEW_COLUMNS } from './views.js';

// A loaded task is its row, with its `events`, its proof `photos`, and its
// `problems`, which have `photos` of their own.

export const updateTask = updater('tasks');

const selectEvents = db =>
  db.selectFrom('taskEvents').selectAll().orderBy('taskId').orderBy('position');
const selectProblems = db =>
  db.selectFrom('problems').selectAll().orderBy('at').orderBy('position');
const selectPhotos = db =>
  db
    .selectFrom('photos')
    .selectAll()
    .where('state', 'in', ['proof', 'problem'])
    .orderBy('takenAt')
    .orderBy('updatedAt')
    .orderBy('id');
const selectTask = (db, $) =>
  db
    .selectFrom('tasks')
    .selectAll()
    .where('id', '=', $.id)
    .where('companyId', '=', $.companyId);

const ofOneTask = select =>
  prepared((db, $) => select(db).where('taskId', '=', $.id));
const eventsOf = ofOneTask(selectEvents);
const problemsOf = ofOneTask(selectProblems);
const photosOf = ofOneTask(selectPhotos);

// A photo's id comes from the phone, so it counts only with its agent.
export const namesPhoto = ({ agentId, photoIds }, photo) =>
  agentId === photo.agentId && JSON.parse(photoIds).includes(photo.id);

const placePhotos = (task, photos) => {
  const inState = state => photos.filter(photo => photo.state === state);
  task.photos = inState('proof');
  for (const problem of task.problems) {
    problem.photos = inState('problem').filter(photo =>
      namesPhoto(problem, photo),
    );
  }
};

export const loadPhotos = async (db, task) =>
  placePhotos(task, await photosOf(db, task));

const oneTask =
  query =>
  async (db, { id, companyId }) => {
    const [task] = await query(db, { id, companyId });
    if (!task) {
      throw notFound('task');
    }
    task.events = await eventsOf(db, task);
    task.problems = task.problemCount > 0 ? await problemsOf(db, task) : [];
    await loadPhotos(db, task);
    return task;
  };

export const findTask = oneTask(prepared(selectTask));
export const lockTask = oneTask(
  prepared((db, $) => selectTask(db, $).forNoKeyUpdate()),
);

// Gives a function that reads the rows of many tasks, as a Map by task id.
const ofEachTask = select => {
  const query = prepared((db, $) =>
    select(db).where(isAmong(db, 'taskId', $.ids)),
  );
  return async (db, tasks) => {
    const groups = new Map(tasks.map(task => [task.id, []]));
    if (groups.size > 0) {
      const rows = await query(db, { ids: JSON.stringify([...groups.keys()]) });
      rows.forEach(row => groups.get(row.taskId).push(row));
    }
    return groups;
  };
};
const photosOfEach = ofEachTask(selectPhotos);
const problemsOfEach = ofEachTask(selectProblems);

const manyTasks = eventsOfEach => async (db, rows) => {
  const events = await eventsOfEach(db, rows);
  const photos = await photosOfEach(db, rows);
  const problems = await problemsOfEach(
    db,
    rows.filter(row => row.problemCount > 0),
  );
  for (const task of rows) {
    task.events = events.get(task.id);
    task.problems = problems.get(task.id) ?? [];
    placePhotos(task, photos.get(task.id));
  }
  return rows;
};

export const loadTasks = manyTasks(ofEachTask(selectEvents));
// Of each event, this reads only what an agent is shown.
export const loadTasksForAgent = manyTasks(
  ofEachTask(db => selectEvents(db).clearSelect().select(EVENT_VIEW_COLUMNS)),
);

const manyRows = refine => {
  const query = prepared((db, $) =>
    db
      .selectFrom('tasks')
      .selectAll()
      .where(isAmong(db, 'id', $.ids))
      // With a plain comparison, SQLite would read all of the company's tasks.
      .where(sql`"companyId" || ''`, '=', $.companyId)
      .$call(refine),
  );
  return async (db, { ids, companyId }) => {
    const rows = await query(db, { ids: JSON.stringify(ids), companyId });
    const byId = new Map(rows.map(row => [row.id, row]));
    return [...new Set(ids)].flatMap(id => byId.get(id) ?? []);
  };
};

// These give the company's tasks among `ids`, in that order.
const findRows = manyRows(query => query);
export const lockRows = manyRows(query => query.orderBy('id').forNoKeyUpdate());
export const findTasks = async (db, which) =>
  loadTasks(db, await findRows(db, which));

// A photo's state is `proof`, `problem`, `late` or `removed`.
export const setPhotoState = async (trx, photos, state) => {
  const fileIds = photos.map(photo => photo.fileId);
  if (fileIds.length > 0) {
    await trx
      .updateTable('photos')
      .set({ state })
      .where('fileId', 'in', fileIds)
      .execute();
  }
};

import { prepared, updater } from '../database/prepared.js';
import { notFound } from '../http/errors.js';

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
const selectTasks = (db, companyId) =>
  db.selectFrom('tasks').selectAll().where('companyId', '=', companyId);
const selectTask = (db, $) =>
  selectTasks(db, $.companyId).where('id', '=', $.id);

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

// Reads the rows of many tasks in one query. Gives a Map by the task's id.
const ofEachTask = async (query, tasks) => {
  const groups = new Map(tasks.map(task => [task.id, []]));
  if (groups.size > 0) {
    const rows = await query
      .where('taskId', 'in', [...groups.keys()])
      .execute();
    rows.forEach(row => groups.get(row.taskId).push(row));
  }
  return groups;
};

export const loadTasks = async (db, rows) => {
  const events = await ofEachTask(selectEvents(db), rows);
  const photos = await ofEachTask(selectPhotos(db), rows);
  const problems = await ofEachTask(
    selectProblems(db),
    rows.filter(row => row.problemCount > 0),
  );
  for (const task of rows) {
    task.events = events.get(task.id);
    task.problems = problems.get(task.id) ?? [];
    placePhotos(task, photos.get(task.id));
  }
  return rows;
};

const manyRows =
  refine =>
  async (db, { ids, companyId }) => {
    const query = selectTasks(db, companyId).where('id', 'in', ids);
    const rows = ids.length > 0 ? await refine(query).execute() : [];
    const byId = new Map(rows.map(row => [row.id, row]));
    return [...new Set(ids)].flatMap(id => byId.get(id) ?? []);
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

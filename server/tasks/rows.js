import { prepared, updater } from '../database/prepared.js';
import { notFound } from '../http/errors.js';

// A loaded task is its row, with its `events` and its proof `photos`.

export const updateTask = updater('tasks');

const selectEvents = db =>
  db.selectFrom('taskEvents').selectAll().orderBy('taskId').orderBy('position');
const selectProof = db =>
  db
    .selectFrom('photos')
    .select(['taskId', 'id', 'fileId', 'takenAt'])
    .where('state', '=', 'proof')
    .orderBy('takenAt')
    .orderBy('updatedAt')
    .orderBy('id');
const selectTask = (db, $) =>
  db
    .selectFrom('tasks')
    .selectAll()
    .where('id', '=', $.id)
    .where('companyId', '=', $.companyId);

const eventsOf = prepared((db, $) =>
  selectEvents(db).where('taskId', '=', $.id),
);
export const proofOf = prepared((db, $) =>
  selectProof(db).where('taskId', '=', $.id),
);

const oneTask =
  query =>
  async (db, { id, companyId }) => {
    const [task] = await query(db, { id, companyId });
    if (!task) {
      throw notFound('task');
    }
    task.events = await eventsOf(db, task);
    task.photos = await proofOf(db, task);
    return task;
  };

export const findTask = oneTask(prepared(selectTask));
export const lockTask = oneTask(
  prepared((db, $) => selectTask(db, $).forNoKeyUpdate()),
);

// Loads the events and photos of many tasks, in two queries.
export const loadTasks = async (db, rows) => {
  const tasks = new Map(
    rows.map(row => [row.id, Object.assign(row, { events: [], photos: [] })]),
  );
  if (tasks.size > 0) {
    const ofThese = query =>
      query.where('taskId', 'in', [...tasks.keys()]).execute();
    for (const event of await ofThese(selectEvents(db))) {
      tasks.get(event.taskId).events.push(event);
    }
    for (const photo of await ofThese(selectProof(db))) {
      tasks.get(photo.taskId).photos.push(photo);
    }
  }
  return rows;
};

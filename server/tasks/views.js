import * as schemas from '../../contract/taskSchemas.js';
import { toIso } from '../times.js';

// The columns that an agent's views are made from. Most of a list's time goes on
// reading columns, so it reads no others.
const columnsOf = (schema, derived) =>
  Object.keys(schema.shape).flatMap(field => derived[field] ?? field);
export const EVENT_VIEW_COLUMNS = columnsOf(schemas.taskEvent, {
  changedFields: 'previous',
});
export const TASK_VIEW_COLUMNS = columnsOf(schemas.task, {
  problems: 'problemCount',
  photos: [],
  events: [],
});

export const storageUrlOf = ({ fileId }) => `/photos/${fileId}`;

export const photoView = photo => ({
  id: photo.id,
  storageUrl: storageUrlOf(photo),
  takenAt: toIso(photo.takenAt),
  fromGallery: Boolean(photo.fromGallery),
});

export const changedFieldsOf = event => Object.keys(JSON.parse(event.previous));

export const eventView = event => ({
  id: event.id,
  taskId: event.taskId,
  kind: event.kind,
  changedFields: changedFieldsOf(event),
  actor: event.actor,
  at: toIso(event.at),
  receivedAt: toIso(event.receivedAt),
});

export const taskFieldsView = task => ({
  id: task.id,
  reference: task.reference,
  status: task.status,
  agentId: task.agentId,
  senderName: task.senderName,
  senderPhone: task.senderPhone,
  senderAddress: task.senderAddress,
  recipientName: task.recipientName,
  recipientPhone: task.recipientPhone,
  address: task.address,
  lat: task.lat,
  lng: task.lng,
  remarks: task.remarks,
  windowStart: toIso(task.windowStart),
  windowEnd: toIso(task.windowEnd),
  version: task.version,
  startedAt: toIso(task.startedAt),
  completedAt: toIso(task.completedAt),
  completionNote: task.completionNote,
  updatedAt: toIso(task.updatedAt),
  stop: task.stop,
  hasOpenProblem: Boolean(task.hasOpenProblem),
  reportedDone: Boolean(task.reportedDone),
});

const problemView = (problem, photos) => ({
  id: problem.id,
  reason: problem.reason,
  note: problem.note,
  at: toIso(problem.at),
  photos: photos.map(photoView),
});

// A task as its agent sees it, which is without another agent's photos.
export const taskView = task =>
  Object.assign(taskFieldsView(task), {
    problems: task.problems.map(problem =>
      problemView(
        problem,
        problem.agentId === task.agentId ? problem.photos : [],
      ),
    ),
    photos: task.photos.map(photoView),
    events: task.events.map(eventView),
  });

const adminEventView = event =>
  Object.assign(eventView(event), {
    timeIsApproximate: Boolean(event.timeIsApproximate),
    previous: JSON.parse(event.previous),
    actorId: event.actorId,
    actorName: event.actorName,
  });

const reasonsToCheck = (task, notOnPhone) =>
  [
    task.hasOpenProblem && 'problem',
    task.reportedDone && 'reported_done',
    task.lateWorkToCheck && 'late_work',
    task.locationToCheck && 'old_address',
    task.cancellationToCheck && notOnPhone && 'unconfirmed_cancellation',
  ].filter(Boolean);

// The tasks' holders and those who reported their problems, in a Map by id.
const readAgentsOf = async (db, tasks) => {
  const named = tasks.flatMap(task => [task, ...task.problems]);
  const ids = [...new Set(named.map(one => one.agentId))].filter(Boolean);
  const agents = ids.length
    ? await db
        .selectFrom('agents')
        .select(['id', 'name', 'syncedSeq'])
        .where('id', 'in', ids)
        .execute()
    : [];
  return new Map(agents.map(agent => [agent.id, agent]));
};

// Tasks as their company's admins see them.
export const adminViews = async (db, tasks) => {
  const agents = await readAgentsOf(db, tasks);
  return tasks.map(task => {
    const agent = agents.get(task.agentId);
    const notOnPhone = Boolean(agent) && task.adminChangeSeq > agent.syncedSeq;
    return Object.assign(taskFieldsView(task), {
      problems: task.problems.map(problem => ({
        ...problemView(problem, problem.photos),
        timeIsApproximate: Boolean(problem.timeIsApproximate),
        agentId: problem.agentId,
        agentName: agents.get(problem.agentId).name,
      })),
      photos: task.photos.map(photoView),
      events: task.events.map(adminEventView),
      createdAt: toIso(task.createdAt),
      agentName: agent?.name ?? null,
      notOnPhone,
      hasLateWork: Boolean(task.hasLateWork),
      staleLocation: Boolean(task.staleLocation),
      toCheck: reasonsToCheck(task, notOnPhone),
    });
  });
};

export const adminView = async (db, task) => (await adminViews(db, [task]))[0];

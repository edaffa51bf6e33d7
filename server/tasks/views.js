import { toIso } from '../times.js';

export const storageUrlOf = ({ fileId }) => `/photos/${fileId}`;

export const photoView = photo => ({
  id: photo.id,
  storageUrl: storageUrlOf(photo),
  takenAt: toIso(photo.takenAt),
});

export const eventView = event => ({
  id: event.id,
  taskId: event.taskId,
  kind: event.kind,
  changedFields: Object.keys(JSON.parse(event.previous)),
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
});

export const taskView = (task, viewEvent = eventView) =>
  Object.assign(taskFieldsView(task), {
    photos: task.photos.map(photoView),
    events: task.events.map(viewEvent),
  });

const adminEventView = event =>
  Object.assign(eventView(event), {
    previous: JSON.parse(event.previous),
    actorId: event.actorId,
    actorName: event.actorName,
  });

// Tasks as their company's admins see them.
export const adminViews = async (db, tasks) => {
  const agentIds = [...new Set(tasks.map(task => task.agentId))].filter(
    Boolean,
  );
  const agents = agentIds.length
    ? await db
        .selectFrom('agents')
        .select(['id', 'name', 'syncedSeq'])
        .where('id', 'in', agentIds)
        .execute()
    : [];
  return tasks.map(task => {
    const agent = agents.find(({ id }) => id === task.agentId);
    return Object.assign(taskView(task, adminEventView), {
      createdAt: toIso(task.createdAt),
      agentName: agent?.name ?? null,
      notOnPhone: Boolean(agent) && task.adminChangeSeq > agent.syncedSeq,
      hasLateWork: Boolean(task.hasLateWork),
      staleLocation: Boolean(task.staleLocation),
    });
  });
};

export const adminView = async (db, task) => (await adminViews(db, [task]))[0];

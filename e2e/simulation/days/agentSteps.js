// What an agent does on a phone. Each operation is recorded, and is marked
// `isSaved` once the app has said that it is.
import { randomUUID } from 'node:crypto';
import { CANNOT_SAVE } from '../../../app/src/Store/createWriter.js';
import {
  selectActiveTasks,
  selectAvailability,
  selectCompletedTasks,
  selectNotices,
  selectWaitingItems,
} from '../../../app/src/Store/selectors.js';
import { PROBLEM_REASONS } from '../../../contract/taskStates.js';
import { uniquePhoto } from '../world/createWorld.js';

// Refusals that the app shows to the agent, who then knows the tap did not count.
const isShownRefusal = error =>
  error.message === CANNOT_SAVE ||
  error.name === 'RequestFailure' ||
  /could not be saved|photos at most/.test(error.message);

export const attempt = (phone, promise) =>
  phone.finish(promise.then(() => true)).catch(error => {
    if (!isShownRefusal(error)) {
      throw error;
    }
    return false;
  });

const record = async ({ day, phone }, operation, command) => {
  const session = phone.session();
  const entry = {
    ...operation,
    phone,
    agentId: session.agentId,
    sessionKey: session.key,
    at: day.world.clock.now(),
  };
  day.operations.push(entry);
  entry.isSaved = await attempt(phone, command(session));
};

// By reference, since tasks made in the same millisecond have no set order.
const pickTask = ({ phone, pick }, isFit) =>
  pick(
    [selectActiveTasks, selectCompletedTasks]
      .flatMap(selector => phone.select(selector))
      .filter(isFit)
      .sort((a, b) => a.reference.localeCompare(b.reference)),
  );

const addPhoto = (step, task) => {
  const { world, photoBytes } = step.day;
  const { uri, bytes } = world.takePhoto(step.phone, uniquePhoto(photoBytes));
  return record(step, { kind: 'photo', taskId: task.id, bytes }, session =>
    session.addPhoto(task, uri),
  );
};

// Repeated taps count as saved if one is, as when a full disk frees up between two.
const anyOf = async taps => {
  const errors = (await Promise.allSettled(taps)).flatMap(
    ({ reason }) => reason ?? [],
  );
  const crash = errors.find(error => !isShownRefusal(error));
  if (crash || errors.length === taps.length) {
    throw crash ?? errors[0];
  }
};

// `tap(session, note)` may come several times, as from a hurried thumb.
const tapStep = (step, task, kind, tap) => {
  const note = ['complete', 'problem'].includes(kind) && randomUUID();
  const photoIds = task.photos.map(({ id }) => id);
  const taps = step.chance(0.3) ? 5 : 1;
  const replaced = step.phone
    .select(selectWaitingItems)
    .filter(one => one.refusal && one.kind === kind && one.taskId === task.id);
  step.day.givenUp.push(...replaced);
  step.day.world.count(kind);
  return record(step, { kind, taskId: task.id, note, photoIds }, session =>
    anyOf(Array.from({ length: taps }, () => tap(session, note))),
  );
};

const advance = (step, task) => {
  if (task.canStart) {
    return tapStep(step, task, 'start', session => session.start(task));
  }
  if (!task.canComplete || (task.canAddPhoto && step.chance(0.3))) {
    return addPhoto(step, task);
  }
  return tapStep(step, task, 'complete', (session, note) =>
    session.complete(task, note),
  );
};

const canAdvance = task =>
  task.canStart || task.canAddPhoto || task.canComplete;

export const AGENT_STEPS = {
  // One to three steps of a task, in quick succession.
  work: async step => {
    const { id } = pickTask(step, canAdvance) ?? {};
    for (let left = step.pick([1, 2, 3]); left > 0; left -= 1) {
      const task =
        step.phone.session() &&
        pickTask(step, view => view.id === id && canAdvance(view));
      if (task) {
        await advance(step, task);
      }
    }
  },
  toggle: step => {
    const shown = step.phone.select(selectAvailability).availability;
    const availability = shown === 'online' ? 'offline' : 'online';
    return record(step, { kind: 'availability', availability }, session =>
      session.setAvailability(availability),
    );
  },
  reportProblem: async step => {
    const task = pickTask(step, view => view.canReportProblem);
    const reason = step.pick(PROBLEM_REASONS);
    if (task) {
      await tapStep(step, task, 'problem', (session, note) =>
        session.reportProblem(task, { reason, note }),
      );
    }
  },
  unstart: async step => {
    const task = pickTask(step, view => view.canUnstart);
    if (task) {
      await tapStep(step, task, 'unstart', session => session.unstart(task));
    }
  },
  removePhoto: async step => {
    const { day, pick } = step;
    const canRemove = photo => photo.canRemove;
    const task = pickTask(step, view => view.photos.some(canRemove));
    if (!task) {
      return;
    }
    const { id: taskId, status, photos } = task;
    const photoId = pick(photos.filter(canRemove)).id;
    const withdraws = status === 'completed' && photos.length === 1;
    day.operations
      .filter(
        operation =>
          operation.taskId === taskId && operation.kind === 'complete',
      )
      .forEach(operation => (operation.mayBeUndone ||= withdraws));
    const operation = { kind: 'removal', taskId, photoId, withdraws };
    await record(step, operation, session =>
      session.removePhoto(task, photoId),
    );
  },
  dismiss: async ({ phone, pick }) => {
    const notice = pick(phone.select(selectNotices));
    if (notice) {
      await attempt(phone, phone.session().dismissNotice(notice.id));
    }
  },
  pull: ({ phone }) => {
    phone
      .session()
      .syncNow()
      .catch(() => {});
  },
};

// What an agent does on a phone. Each deed goes in the ledger, and is marked
// `isSaved` once the app has said that it is.
import { randomUUID } from 'node:crypto';
import { CANNOT_SAVE } from '../../../app/src/Store/createWriter.js';
import {
  selectActiveTasks,
  selectAvailability,
  selectNotices,
} from '../../../app/src/Store/selectors.js';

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

const record = async ({ day, phone }, deed, command) => {
  const session = phone.session();
  const entry = {
    ...deed,
    phone,
    agentId: session.agentId,
    sessionKey: session.key,
    at: day.world.clock.now(),
  };
  day.ledger.push(entry);
  entry.isSaved = await attempt(phone, command(session));
};

const pickTask = ({ phone, pick }, isFit) =>
  pick(phone.select(selectActiveTasks).filter(isFit));

const addPhoto = (step, task) => {
  const { uri, bytes } = step.day.world.takePhoto(step.phone);
  return record(step, { kind: 'photo', taskId: task.id, bytes }, session =>
    session.addPhoto(task, uri),
  );
};

const advance = (step, task) => {
  if (task.canStart) {
    return record(step, { kind: 'start', taskId: task.id }, session =>
      session.start(task),
    );
  }
  if (!task.canComplete || (task.canAddPhoto && step.chance(0.3))) {
    return addPhoto(step, task);
  }
  const note = randomUUID();
  const taps = step.chance(0.3) ? 5 : 1;
  return record(step, { kind: 'complete', taskId: task.id, note }, session =>
    Promise.all(
      Array.from({ length: taps }, () => session.complete(task, note)),
    ),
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
  removePhoto: async step => {
    const task = pickTask(step, view => view.photos.some(p => p.canRemove));
    if (task) {
      const photoId = step.pick(task.photos.filter(p => p.canRemove)).id;
      await record(
        step,
        { kind: 'removal', taskId: task.id, photoId },
        session => session.removePhoto(task, photoId),
      );
    }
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

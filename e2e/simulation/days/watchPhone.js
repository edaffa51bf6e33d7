// Checks that hold at every moment, made on each change of a phone's screen.
import {
  selectNotices,
  selectSaved,
  selectTask,
} from '../../../app/src/Store/selectors.js';
import { TASK_STEPS } from '../../../contract/taskSteps.js';

const PROGRESS = { assigned: 0, in_progress: 1, completed: 2, cancelled: 2 };

const wasRemoved = (day, id) =>
  day.operations.some(operation => operation.photoId === id) ||
  day.givenUp.some(item => item.id === id);

const photosOf = ({ photos = [], problems = [] }) => [
  ...photos,
  ...problems.flatMap(problem => problem.photos),
];

// The agent's latest step took it back. Their other phone's arrive at any time.
const wasTakenBack = (day, { id }) => {
  const operations = day.operations.filter(
    operation =>
      operation.taskId === id &&
      (TASK_STEPS[operation.kind] || operation.withdraws),
  );
  return operations
    .slice(day.world.phones.length > 1 || day.wasRestored ? 0 : -1)
    .some(
      operation =>
        operation.withdraws || TASK_STEPS[operation.kind].to === 'assigned',
    );
};

const sharedPhotos = ({ photos = [] }, other) =>
  photos
    .map(({ id }) => id)
    .filter(id => other.photos?.some(photo => photo.id === id))
    .join();

const jumpsBack = (day, before, now) => {
  if (now.version < before.version) {
    return 'its version fell';
  }
  // A refusal or a change of hands rightly takes pending work off the screen.
  if (now.hasFailed || now.assignmentId !== before.assignmentId) {
    return null;
  }
  if (
    PROGRESS[now.status] < PROGRESS[before.status] &&
    !wasTakenBack(day, now)
  ) {
    return `it went from ${before.status} to ${now.status}`;
  }
  if (sharedPhotos(before, now) !== sharedPhotos(now, before)) {
    return 'its photos changed places';
  }
  const isGone = photo =>
    !photosOf(now).some(({ id }) => id === photo.id) &&
    !wasRemoved(day, photo.id);
  return PROGRESS[now.status] < 2 && photosOf(before).some(isGone)
    ? 'a photo vanished'
    : null;
};

export const watchPhone = (day, phone) => {
  let last = { key: null };
  const fail = (check, detail) => day.violations.push({ check, detail });

  phone.onChange.add(() => {
    const { session } = phone.state();
    if (session.status !== 'signedIn') {
      const isExplained =
        day.signedOut.has(last.key) || day.wasReset.has(last.agentId);
      if (session.status === 'signedOut' && last.key && !isExplained) {
        fail('nobody is signed out', session.ending?.message);
      }
      return;
    }
    const { agent, availability, entries } = phone.select(selectSaved);
    if (session.key !== last.key) {
      last = { key: session.key, agentId: agent.id, seq: 0, views: new Map() };
    }
    if (availability.seq < last.seq) {
      fail('nothing jumps back', 'the switch took an older reply');
    }
    last.seq = availability.seq;

    for (const id of Object.keys(entries)) {
      const view = phone.select(selectTask, id);
      const before = last.views.get(id);
      const jump = before && before !== view && jumpsBack(day, before, view);
      if (jump) {
        fail('nothing jumps back', `${view.reference}: ${jump}`);
      }
      if (view.agentId && view.agentId !== agent.id) {
        fail('never as someone else', `${view.reference} is on their screen`);
      }
      last.views.set(id, view);
    }
    for (const notice of phone.select(selectNotices)) {
      if (!day.takenAway.has(notice.id)) {
        fail('no false conflict', `${notice.reference}: ${notice.message}`);
      }
    }
  });
};

// What a phone shows with no pending mark, the server must have.
export const checkClaims = async (day, phone) => {
  const views = Object.keys(phone.select(selectSaved).entries)
    .map(id => phone.select(selectTask, id))
    .filter(view => view.status && !view.isPending && !day.claims.has(view));
  for (const view of views) {
    day.claims.add(view);
    const truth = await day.world.readTask(view);
    const isTrue =
      truth.version > view.version ||
      (truth.version === view.version && truth.status === view.status);
    const held = [...photosOf(truth), ...truth.lateWork.photos];
    const isOnlyShown = ({ id }) =>
      !held.some(photo => photo.id === id) && !wasRemoved(day, id);
    if (!isTrue || photosOf(view).some(isOnlyShown)) {
      day.violations.push({
        check: 'the screen never claims more than the server has',
        detail: `${view.reference} shows ${view.status} with ${view.photos.length} photos, and is ${truth.status} with ${held.length}`,
      });
    }
  }
};

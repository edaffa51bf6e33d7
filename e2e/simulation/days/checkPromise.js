// Compares what agents did with what the admin can see.
import { stepOfEvent, TASK_STEPS } from '../../../contract/taskSteps.js';

const findings = async (world, task) => {
  const { status, lateWork, photos, problems, events, ...rest } =
    await world.readTask(task);
  const { completionNote: note, agentId } = rest;
  const withBytes = async photo => ({
    ...photo,
    bytes: await world.admin.download(photo.storageUrl),
  });
  return {
    status,
    notes: [{ note, agentId }, ...problems, ...lateWork.actions],
    photos: await Promise.all(
      [
        ...photos.map(photo => ({ ...photo, agentId, isProof: true })),
        ...problems.flatMap(problem =>
          problem.photos.map(photo => ({ ...problem, ...photo, problem })),
        ),
        ...lateWork.photos,
      ].map(withBytes),
    ),
    steps: [
      ...events.map(event => ({
        kind: stepOfEvent(event)?.kind,
        agentId: event.actorId,
      })),
      ...lateWork.actions,
    ],
    lateWork,
  };
};

const mustArrive = operation => operation.isSaved && !operation.mayBeUndone;

const checkOnce = (fail, operation, matches, mayBeAbsent) => {
  if (matches.length > 1) {
    fail('never doubled', operation.kind);
  } else if (matches.length === 0 && mustArrive(operation) && !mayBeAbsent) {
    fail('never lost', operation.kind);
  } else if (matches.some(({ agentId }) => agentId !== operation.agentId)) {
    fail('never as someone else', operation.kind);
  }
};

const checkNotes = ({ operations, found, givenUp, fail }) => {
  for (const operation of operations.filter(({ note }) => note)) {
    checkOnce(
      fail,
      operation,
      found.notes.filter(({ note }) => note === operation.note),
      givenUp.some(item => item.payload?.note === operation.note),
    );
  }
};

const checkPhotos = ({ day, task, operations, found, givenUp, fail }) => {
  // Problems from two phones can both show one photo.
  const stored = new Map(found.photos.map(one => [one.storageUrl, one]));
  const removals = operations.filter(({ kind }) => kind === 'removal');
  for (const operation of operations.filter(({ bytes }) => bytes)) {
    checkOnce(
      fail,
      operation,
      [...stored.values()].filter(({ bytes }) => bytes.equals(operation.bytes)),
      removals.some(one => one.photoId === day.photoIds.get(operation.bytes)) ||
        givenUp.some(item => item.bytes === operation.bytes),
    );
  }
  for (const { photoId } of removals.filter(mustArrive)) {
    const isBack = found.photos.some(p => p.isProof && p.id === photoId);
    const wasOverruled =
      day.takenAway.has(task.id) ||
      givenUp.some(item => item.payload?.photoId === photoId);
    if (isBack && !wasOverruled) {
      fail('never lost', 'a removed photo is still proof');
    }
  }
};

const checkProblemPhotos = ({ operations, found, hasRival, fail }) => {
  for (const { id, isProof, problem } of found.photos) {
    const reports = operations.filter(
      ({ kind, photoIds }) => kind === 'problem' && photoIds.includes(id),
    );
    if (problem && !reports.some(({ note }) => note === problem.note)) {
      fail('each visit keeps its photos', 'a problem has a photo of another');
    } else if (isProof && !hasRival && reports.some(mustArrive)) {
      fail('each visit keeps its photos', "a problem's photo is proof");
    }
  }
};

const checkStarts = ({ day, operations, found, fail }) => {
  // A Complete sends a Start again, if a restore or another phone undid it.
  const mayRepeat = day.wasRestored || day.world.phones.length > 1;
  for (const { id } of day.agents) {
    const theirs = (steps, kind) =>
      steps.filter(step => step.kind === kind && step.agentId === id);
    const spare = {
      start: mayRepeat ? theirs(operations, 'complete').length : 0,
      unstart: 0,
    };
    for (const kind of ['start', 'unstart']) {
      const made = theirs(operations, kind);
      const { length: recorded } = theirs(found.steps, kind);
      if (recorded > made.length + spare[kind]) {
        fail(made.length > 0 ? 'never doubled' : 'never as someone else', kind);
      } else if (kind === 'start' && !recorded && made.some(mustArrive)) {
        fail('never lost', kind);
      }
    }
  }
};

// With nobody else at it, a task ends as the agent's last step left it.
const checkOutcome = ({ operations, found, givenUp, hasRival, fail }) => {
  const last = operations.findLast(
    ({ kind, isSaved }) => TASK_STEPS[kind] && isSaved !== false,
  );
  if (hasRival) {
    return;
  }
  // A report's photo follows it at any time, and a restore may lose the report.
  const lostItsReport = ({ id }) =>
    operations.some(
      ({ kind, photoIds, mayBeUndone }) =>
        kind === 'problem' && mayBeUndone && photoIds.includes(id),
    );
  const { actions, photos } = found.lateWork;
  if (actions.length > 0 || !photos.every(lostItsReport)) {
    fail('no false conflict', 'late work on a task that stayed theirs');
  }
  const isSure = last && mustArrive(last) && givenUp.length === 0;
  if (isSure && found.status !== TASK_STEPS[last.kind].to) {
    fail('the last step stands', `${found.status} after ${last.kind}`);
  }
};

const CHECKS = [
  checkNotes,
  checkPhotos,
  checkProblemPhotos,
  checkStarts,
  checkOutcome,
];

export const checkWork = async day => {
  for (const task of day.tasks) {
    const isOfTask = ({ taskId }) => taskId === task.id;
    const evidence = {
      day,
      task,
      operations: day.operations.filter(isOfTask),
      givenUp: day.givenUp.filter(isOfTask),
      found: await findings(day.world, task),
      hasRival: day.takenAway.has(task.id) || day.world.phones.length > 1,
      fail: (check, detail) =>
        day.violations.push({ check, detail: `${task.reference}: ${detail}` }),
    };
    CHECKS.forEach(check => check(evidence));
  }
};

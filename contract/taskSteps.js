import * as z from 'zod';
import { id, optionalText, phoneTimes, version } from './fields.js';
import { LIMITS } from './limits.js';
import { PROBLEM_REASONS } from './taskStates.js';

const stepBody = z.object({ baseVersion: version, ...phoneTimes });

export const noteForm = z.object({ note: optionalText(LIMITS.note) });

export const problemForm = noteForm
  .extend({ reason: z.enum(PROBLEM_REASONS, 'Choose a reason') })
  .refine(({ reason, note }) => reason !== 'other' || note, {
    path: ['note'],
    error: 'Say what the problem is',
  });

/**
 * Everything that an agent can do to a task. The server's routes, and the
 * phone's queue, overlay, sending order and wording, all derive from this.
 *
 *   from, to        the statuses that it applies to, and the one that it gives
 *   event           the kind of event that records it
 *   eventField      tells it from other steps of that kind, in `changedFields`
 *   body            of POST /tasks/{id}/{kind}
 *   fields          what else it sets on the task, given the body and its time
 *   lists           how it changes the task's photos and problems
 *   refusal         the error, if the task is not ready for it
 *   missingStep     by error code, the step that the phone then sends again
 *   isOffered       false where the phone hides a step that the server would take
 *   waitsForPhotos  the phone sends it only once the task's photos are up
 *   endsVisit       photos and Starts made after it belong to the next visit
 *   label, icon     for the step while it waits on the phone
 *   eventLabel      for its event in a task's history
 */
const STEPS = [
  {
    kind: 'start',
    from: ['assigned'],
    to: 'in_progress',
    event: 'started',
    body: stepBody,
    fields: (_, at) => ({ startedAt: at, hasOpenProblem: false }),
    summary: 'Start a task',
    label: 'Start',
    icon: 'play',
    eventLabel: 'Started',
  },
  {
    kind: 'complete',
    from: ['in_progress'],
    to: 'completed',
    event: 'completed',
    body: stepBody.extend(noteForm.shape),
    fields: ({ note }, at) => ({
      completedAt: at,
      completionNote: note ?? null,
    }),
    refusal: ({ status, photos }) =>
      (status === 'assigned' && {
        code: 'not_started',
        message: 'Start the task before completing it',
      }) ||
      (photos.length === 0 && {
        code: 'photo_required',
        message: 'Add at least one proof photo',
      }),
    missingStep: { not_started: 'start' },
    waitsForPhotos: true,
    summary: 'Complete a task',
    label: 'Completion',
    icon: 'checkmark-circle',
    eventLabel: 'Completed',
  },
  {
    kind: 'problem',
    from: ['assigned', 'in_progress'],
    to: 'assigned',
    event: 'assigned',
    eventField: 'problems',
    body: problemForm.safeExtend({
      ...stepBody.shape,
      photoIds: z.array(id).max(LIMITS.photosPerTask).nullish(),
    }),
    fields: () => ({ startedAt: null, hasOpenProblem: true }),
    lists: (task, { reason, note, photoIds }, record) => {
      if (task.problems.some(problem => problem.id === record.id)) {
        return {};
      }
      const isShown = photo => photoIds?.includes(photo.id) ?? true;
      const photos = task.photos.filter(isShown);
      return {
        photos: task.photos.filter(photo => !isShown(photo)),
        problems: [
          ...task.problems,
          { ...record, reason, note: note ?? null, photos },
        ],
      };
    },
    isOffered: task => !task.hasOpenProblem,
    endsVisit: true,
    summary: 'Report a problem with a task',
    label: 'Problem report',
    icon: 'warning',
    eventLabel: 'Problem reported',
  },
  {
    kind: 'unstart',
    from: ['in_progress'],
    to: 'assigned',
    event: 'assigned',
    eventField: 'startedAt',
    body: stepBody,
    fields: () => ({ startedAt: null }),
    refusal: ({ photos }) =>
      photos.length > 0 && {
        code: 'has_photos',
        message: 'Remove the photos before taking back the Start',
      },
    endsVisit: true,
    summary: 'Take back a Start that was made by mistake',
    label: 'Undoing the Start',
    icon: 'arrow-undo',
    eventLabel: 'Start taken back',
  },
];

const DEFAULTS = {
  eventField: null,
  lists: () => ({}),
  refusal: () => false,
  missingStep: {},
  isOffered: () => true,
  waitsForPhotos: false,
  endsVisit: false,
};

export const TASK_STEPS = Object.fromEntries(
  STEPS.map(step => [step.kind, { ...DEFAULTS, ...step }]),
);

// The kinds of step that an agent can take next.
export const offeredSteps = task =>
  Object.values(TASK_STEPS)
    .filter(step => step.from.includes(task.status))
    .filter(step => step.isOffered(task) && !step.refusal(task))
    .map(step => step.kind);

// The task after a step. `record` is the step's own { id, at }.
export const applyStep = (step, task, body, record) => ({
  ...task,
  status: step.to,
  ...step.fields(body, record.at),
  ...step.lists(task, body, record),
});

// The step that an event records, or undefined for an admin's change.
export const stepOfEvent = ({ actor, kind, changedFields }) =>
  Object.values(TASK_STEPS).find(
    ({ event, eventField }) =>
      actor === 'agent' &&
      kind === event &&
      (!eventField || changedFields.includes(eventField)),
  );

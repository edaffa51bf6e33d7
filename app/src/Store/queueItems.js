// A queued item is a photo, or an action: a step of a task, a photo's removal
// or a change of availability.
import { TASK_STEPS } from '../../../contract/taskSteps.js';

const UPLOAD_FAILED = 'This photo could not be sent.';
const WORDING = {
  ...TASK_STEPS,
  photo: { label: 'Photo', icon: 'image' },
  removePhoto: { label: 'Photo removal', icon: 'trash' },
  online: { label: 'Going Online', icon: 'toggle' },
  offline: { label: 'Going Offline', icon: 'moon' },
};

export const ACTION_KINDS = [
  ...Object.keys(TASK_STEPS),
  'removePhoto',
  'availability',
];

export const isPhoto = item => item.kind === 'photo';
export const isPhotoRemoval = item => item.kind === 'removePhoto';
export const isAvailability = item => item.kind === 'availability';
// The item's row in the table of steps, if it is a step.
export const stepOf = item => TASK_STEPS[item.kind];
export const waitsForPhotos = item => Boolean(stepOf(item)?.waitsForPhotos);

// The server refused it because it has no such task for this agent.
export const isForUnknownTask = item =>
  Boolean(item.taskId) && item.refusal?.code === 'not_found';

export const itemsOf = ({ actions, photos }) => [...actions, ...photos];

// Why an item shows as failed, or null.
export const failureOf = item =>
  item.refusal?.message ??
  (item.uploadState === 'failed' ? UPLOAD_FAILED : null);

// What the agent calls an item. `title` also names its task.
export const describeItem = ({ kind, payload, reference }) => {
  const { label, icon } = WORDING[payload?.availability ?? kind];
  return { label, icon, title: reference ? `${label} of ${reference}` : label };
};

// A task that is taken away and given back is a new assignment.
export const isSameAssignment = (one, other) =>
  one.taskId === other.taskId && one.assignmentId === other.assignmentId;

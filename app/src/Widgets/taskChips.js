import { MESSAGES } from '../../../contract/messages.js';
import { labelOfProblem, STATUS_LABELS } from '../../../contract/taskStates.js';

const STATUS_LOOKS = {
  assigned: { tone: 'neutral', icon: 'person' },
  in_progress: { tone: 'primary', icon: 'play' },
  completed: { tone: 'success', icon: 'checkmark-circle' },
  cancelled: { tone: 'danger', icon: 'close-circle' },
};

const PROBLEM_ICONS = {
  nobody_home: 'home',
  refused: 'thumbs-down',
  wrong_address: 'map',
  no_access: 'lock-closed',
  damaged: 'bandage',
  other: 'chatbubble-ellipses',
};

// Each of these is the props of a Chip.
export const PENDING = {
  label: 'Pending',
  tone: 'warning',
  icon: 'cloud-upload-outline',
};
export const FAILED = { label: 'Failed', tone: 'danger', icon: 'alert-circle' };
export const UPDATED = {
  label: MESSAGES.taskUpdated,
  tone: 'warning',
  icon: 'pencil',
};
export const DESTINATION_CHANGED = {
  label: 'Destination changed',
  tone: 'danger',
  icon: 'location',
};

export const REPORTED_DONE = {
  label: 'Reported done',
  tone: 'danger',
  icon: 'hand-left',
};
export const OVERDUE = { label: 'Overdue', tone: 'danger', icon: 'alarm' };
const NEW = { label: 'New', tone: 'success', icon: 'sparkles' };

export const iconOfProblem = ({ reason }) =>
  PROBLEM_ICONS[reason] ?? PROBLEM_ICONS.other;

const problemChipOf = problem => ({
  label: labelOfProblem(problem),
  tone: 'warning',
  icon: iconOfProblem(problem),
});

export const statusChipOf = ({ status }) => ({
  label: STATUS_LABELS[status],
  ...STATUS_LOOKS[status],
});

export const syncChipOf = ({ hasFailed, isPending }) =>
  hasFailed ? { ...FAILED, label: 'Not sent' } : isPending && PENDING;

// All that a task's card says besides its status, the most urgent first.
export const markChipsOf = (task, isOverdue) =>
  [
    task.reportedDone && REPORTED_DONE,
    task.destinationChanged && DESTINATION_CHANGED,
    isOverdue && OVERDUE,
    task.hasOpenProblem && problemChipOf(task.problems.at(-1)),
    syncChipOf(task),
    task.isNew && NEW,
    !task.destinationChanged && task.changedFields.length > 0 && UPDATED,
  ].filter(Boolean);

import { MESSAGES } from '../../../contract/messages.js';
import { STATUS_LABELS } from '../../../contract/taskStates.js';

const STATUS_LOOKS = {
  assigned: { tone: 'neutral', icon: 'person' },
  in_progress: { tone: 'primary', icon: 'play' },
  completed: { tone: 'success', icon: 'checkmark-circle' },
  cancelled: { tone: 'danger', icon: 'close-circle' },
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

export const statusChipOf = ({ status }) => ({
  label: STATUS_LABELS[status],
  ...STATUS_LOOKS[status],
});

export const syncChipOf = ({ hasFailed, isPending }) =>
  hasFailed ? { ...FAILED, label: 'Not sent' } : isPending && PENDING;

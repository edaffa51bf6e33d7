export const TASK_STATUSES = [
  'assigned',
  'in_progress',
  'completed',
  'cancelled',
];
const ACTIVE_STATUSES = ['assigned', 'in_progress'];

export const STATUS_LABELS = {
  assigned: 'Assigned',
  in_progress: 'In progress',
  completed: 'Completed',
  cancelled: 'Cancelled',
};

export const EVENT_KINDS = [
  'created',
  'assigned',
  'edited',
  'started',
  'completed',
  'cancelled',
  'reassigned',
];

export const PROBLEM_LABELS = {
  nobody_home: 'Nobody home',
  refused: 'Refused',
  wrong_address: 'Wrong address',
  no_access: 'No access',
  damaged: 'Damaged',
  other: 'Other',
};
export const PROBLEM_REASONS = Object.keys(PROBLEM_LABELS);
// A newer server may know more reasons than this app.
export const labelOfProblem = ({ reason }) =>
  PROBLEM_LABELS[reason] ?? PROBLEM_LABELS.other;

// The fields that an admin can edit, and what people call them.
export const FIELD_LABELS = {
  reference: 'Reference',
  senderName: 'Sender name',
  senderPhone: 'Sender phone',
  senderAddress: 'Sender address',
  recipientName: 'Recipient name',
  recipientPhone: 'Recipient phone',
  address: 'Address',
  lat: 'Pin',
  lng: 'Pin',
  remarks: 'Remarks',
  windowStart: 'Time window',
  windowEnd: 'Time window',
};
export const EDITABLE_FIELDS = Object.keys(FIELD_LABELS);
export const LOCATION_FIELDS = ['address', 'lat', 'lng'];
export const WINDOW_FIELDS = ['windowStart', 'windowEnd'];
export const SENDER_FIELDS = ['senderName', 'senderAddress', 'senderPhone'];

export const isActive = task => ACTIVE_STATUSES.includes(task.status);
export const isInProgress = task => task.status === 'in_progress';
export const isCompleted = task => task.status === 'completed';
export const isCancelled = task => task.status === 'cancelled';
// No step or edit changes a finished task.
export const isFinished = task => isCompleted(task) || isCancelled(task);
// What is left to an agent of a task that was reassigned. It has no status.
export const isLost = task => task.reassigned === true;

export const labelsOfFields = fields => [
  ...new Set(fields.map(field => FIELD_LABELS[field]).filter(Boolean)),
];

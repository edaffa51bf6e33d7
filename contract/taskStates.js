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

export const isActive = task => ACTIVE_STATUSES.includes(task.status);
export const isLost = task => task.reassigned === true;

export const labelsOfFields = fields => [
  ...new Set(fields.map(field => FIELD_LABELS[field]).filter(Boolean)),
];

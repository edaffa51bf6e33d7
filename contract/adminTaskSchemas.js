import * as z from 'zod';
import {
  date,
  id,
  optionalText,
  requiredText,
  time,
  timeZone,
  version,
} from './fields.js';
import { LIMITS } from './limits.js';

const degrees = max =>
  z
    .number('Must be a number')
    .min(-max, `Must be between -${max} and ${max}`)
    .max(max, `Must be between -${max} and ${max}`)
    .nullish();

// A year typed as 27 arrives as 0027.
const windowTime = time
  .refine(iso => !iso.startsWith('0'), 'Check the year')
  .nullish();

const taskFields = z.object({
  reference: optionalText(LIMITS.name),
  senderName: optionalText(LIMITS.name),
  senderPhone: optionalText(LIMITS.name),
  senderAddress: optionalText(LIMITS.address),
  recipientName: requiredText(LIMITS.name, "Enter the recipient's name"),
  recipientPhone: optionalText(LIMITS.name),
  address: requiredText(LIMITS.address, 'Enter an address'),
  lat: degrees(90),
  lng: degrees(180),
  remarks: optionalText(LIMITS.remarks),
  windowStart: windowTime,
  windowEnd: windowTime,
});

// Rules across fields, as { field: message }. An edit is judged as merged.
export const taskFaults = ({ lat, lng, windowStart, windowEnd }) => {
  const faults = {};
  if (Number.isFinite(lat) !== Number.isFinite(lng)) {
    faults[Number.isFinite(lat) ? 'lng' : 'lat'] =
      'A pin needs both latitude and longitude';
  } else if (lat === 0 && lng === 0) {
    faults.lat = '0, 0 is in the ocean. Leave the pin empty instead';
  }
  if (windowStart && windowEnd && new Date(windowEnd) < new Date(windowStart)) {
    faults.windowEnd = 'The window ends before it starts';
  }
  return faults;
};

const holder = z.object({
  agentId: id.nullable(),
  override: z.boolean().nullish(),
});
const seenAt = { baseVersion: version.nullish() };

export const newTaskBody = taskFields.extend(holder.partial().shape);
export const taskEditBody = taskFields
  .partial()
  .extend({ baseVersion: version });
export const assignBody = holder.extend(seenAt);
export const checkedBody = z.object(seenAt);
export const acceptBody = z.object({ agentId: id, ...seenAt });

const listOf = (item, most) =>
  z.array(item, 'Must be a list').max(most, `Choose ${most} tasks or fewer`);

const bulkAction = (action, fields) =>
  z.object({
    tasks: listOf(z.object({ id, ...seenAt }), LIMITS.tasksPerBulkChange),
    action: z.literal(action),
    ...fields,
  });
export const bulkBody = z.discriminatedUnion(
  'action',
  [
    bulkAction('assign', holder.shape),
    bulkAction('move', { date, timeZone }),
    bulkAction('cancel'),
    bulkAction('checked'),
  ],
  'Must be assign, move, cancel or checked',
);

export const stopsBody = z.object({
  taskIds: listOf(id, LIMITS.activeTasksPerAgent).refine(
    ids => new Set(ids).size === ids.length,
    'Name each task once',
  ),
});

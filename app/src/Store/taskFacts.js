import { LOCATION_FIELDS } from '../../../contract/taskStates.js';

const compareText = (a, b) => Number(a > b) - Number(a < b);

export const destinationKey = task =>
  JSON.stringify(LOCATION_FIELDS.map(field => task[field]));

export const lastAssignmentIndex = task =>
  task.events
    .map(event => event.kind === 'assigned' || event.kind === 'reassigned')
    .lastIndexOf(true);

// The ids of this phone's photos of a task, in the order they were taken.
// Uploads finish in any order, and no photo may move under the agent's thumb.
export const photoOrderOf = ({ task, photoOrder = [] }, queuedPhotos) => [
  ...new Set([
    ...photoOrder,
    ...queuedPhotos.filter(one => one.taskId === task.id).map(({ id }) => id),
  ]),
];

// Times are UTC in one spelling, so they sort as text.
export const newestFirst = (a, b) =>
  compareText(b.completedAt, a.completedAt) || compareText(b.id, a.id);

export const byWindowStart = (a, b) =>
  Number(!a.windowStart) - Number(!b.windowStart) ||
  compareText(a.windowStart, b.windowStart) ||
  compareText(a.events[0]?.receivedAt, b.events[0]?.receivedAt) ||
  compareText(a.id, b.id);

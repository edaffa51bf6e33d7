import { destinationOf, formatPin } from '../../../contract/navigationLinks.js';
import { isCancelled } from '../../../contract/taskStates.js';

const compareText = (a, b) => Number(a > b) - Number(a < b);

// What a navigation link to the task's 'recipient' or 'sender' leads to.
export const linkTarget = (task, place) => {
  const { pin, address } = destinationOf(
    place === 'sender' ? { address: task.senderAddress } : task,
  );
  return pin ? formatPin(pin) : address;
};

const isAssignment = ({ kind, actor }) =>
  actor === 'admin' && (kind === 'assigned' || kind === 'reassigned');

// The event that last gave the task to this agent, and all that followed it.
export const eventsOfAssignment = ({ events }) =>
  events.slice(Math.max(events.map(isAssignment).lastIndexOf(true), 0));

// By field, the id of its last edit since the task was given to this agent.
export const lastEdits = task =>
  Object.fromEntries(
    eventsOfAssignment(task)
      .filter(({ kind }) => kind === 'edited')
      .flatMap(({ id, changedFields }) =>
        changedFields.map(name => [name, id]),
      ),
  );

// The ids of this phone's photos of a task, in the order they were taken.
// Uploads finish in any order, and no photo may move on the screen.
export const photoOrderOf = ({ photoOrder = [] }, queuedPhotos) => [
  ...new Set([...photoOrder, ...queuedPhotos.map(({ id }) => id)]),
];

export const showsCancelledCard = ({ task, wasListed }, marks) =>
  isCancelled(task) && wasListed && !marks?.isDismissed;

// Times are UTC in one spelling, so they sort as text.
export const newestFirst = (a, b) =>
  compareText(b.completedAt, a.completedAt) || compareText(b.id, a.id);

export const byWindowStart = (a, b) =>
  Number(!a.windowStart) - Number(!b.windowStart) ||
  compareText(a.windowStart, b.windowStart) ||
  compareText(a.events[0]?.receivedAt, b.events[0]?.receivedAt) ||
  compareText(a.id, b.id);

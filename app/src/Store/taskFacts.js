import { destinationOf, formatPin } from '../../../contract/navigationLinks.js';
import { isCancelled } from '../../../contract/taskStates.js';

const compareText = (a, b) => Number(a > b) - Number(a < b);

// `place` is 'recipient' or 'sender'. A sender has no pin.
export const destinationAt = (task, place) =>
  destinationOf(place === 'sender' ? { address: task.senderAddress } : task);

// What a navigation link to that place leads to.
export const linkTarget = (task, place) => {
  const { pin, address } = destinationAt(task, place);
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

import {
  isActive,
  isLost,
  labelsOfFields,
  LOCATION_FIELDS,
} from '../../../../contract/taskStates.js';

const editWording = ({ task, changedFields }, { destinationChanged }) =>
  destinationChanged && changedFields.some(f => LOCATION_FIELDS.includes(f))
    ? {
        title: `Destination changed: ${task.reference}`,
        body: `Navigate again. Now: ${task.address}`,
      }
    : {
        title: `Task updated: ${task.reference}`,
        body: `Changed: ${labelsOfFields(changedFields).join(', ')}`,
      };

// What to tell the agent about a live event, or null for nothing. The event
// carries the task as it is now, so news that was overtaken is left out.
// `shown` is the phone's own view of the task.
export const wordingOf = (event, shown = {}) => {
  const { kind, actor, task } = event;
  if (actor === 'agent') {
    return null;
  }
  if (kind === 'reassigned' && isLost(task)) {
    return {
      title: `Task reassigned: ${task.reference}`,
      body: 'Your admin took this task off your list. You need not go.',
    };
  }
  if (kind === 'cancelled' && !isLost(task)) {
    return {
      title: `Task cancelled: ${task.reference}`,
      body: 'Your admin cancelled this task. You need not go.',
    };
  }
  if (!isActive(task)) {
    return null;
  }
  return kind === 'edited'
    ? editWording(event, shown)
    : {
        title: `New task: ${task.reference}`,
        body: `${task.recipientName}, ${task.address}`,
      };
};

export const summaryWording = messages => ({
  title: `${messages.length} changes to your tasks`,
  body: messages.map(({ title }) => title).join('; '),
});

export const TEST_WORDING = {
  title: 'Notifications work',
  body: 'New and changed tasks will show like this.',
};

export const SERVICE_WORDING = {
  title: 'Listening for tasks',
  body: 'Fleet Field stays connected while you use other apps.',
};

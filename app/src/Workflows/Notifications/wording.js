import { countOf } from '../../../../contract/messages.js';
import {
  isActive,
  isLost,
  labelsOfFields,
  LOCATION_FIELDS,
} from '../../../../contract/taskStates.js';

const TITLES_IN_SUMMARY = 5;
const FLAGS_TO_CHECK = ['hasOpenProblem', 'reportedDone'];

const describeEdit = changedFields => {
  const labels = labelsOfFields(changedFields);
  if (labels.length > 0) {
    return `Changed: ${labels.join(', ')}`;
  }
  return changedFields.some(field => FLAGS_TO_CHECK.includes(field))
    ? 'The office has checked it, and it is still to do.'
    : 'Your admin changed it.';
};

// `destinationChanged` names the place whose link is no longer the one followed.
const editWording = ({ task, changedFields }, { destinationChanged }) => {
  const [linkFields, address] =
    destinationChanged === 'sender'
      ? [['senderAddress'], task.senderAddress]
      : [LOCATION_FIELDS, task.address];
  if (destinationChanged && changedFields.some(f => linkFields.includes(f))) {
    return {
      title: `Destination changed: ${task.reference}`,
      body: address
        ? `Navigate again. Now: ${address}`
        : 'The sender’s address was removed.',
    };
  }
  return {
    title: `Task updated: ${task.reference}`,
    body: describeEdit(changedFields),
  };
};

// What to tell the agent about a live event, or null for nothing. The event
// carries the task as it is now, so a change that was overtaken is left out.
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
  if (task.reportedDone && event.changedFields.includes('reportedDone')) {
    return {
      title: `Reported done: ${task.reference}`,
      body: 'Another agent says that they completed it. Check with the office before you go.',
    };
  }
  return kind === 'edited'
    ? editWording(event, shown)
    : {
        title: `New task: ${task.reference}`,
        body: `${task.recipientName}, ${task.address}`,
      };
};

// Names the latest changes, newest first.
export const summaryWording = messages => {
  const titles = messages.slice(-TITLES_IN_SUMMARY).map(({ title }) => title);
  const more = messages.length - titles.length;
  return {
    title: `${messages.length} changes to your tasks`,
    body: titles.reverse().join('; ') + (more > 0 ? `; and ${more} more` : ''),
  };
};

export const TEST_WORDING = {
  title: 'Notifications work',
  body: 'New and changed tasks will show like this.',
};

export const STUCK_WORDING = {
  title: 'Some of your work is not sent yet',
  body: 'It is saved on this phone. Open Fleet Field to see what is waiting.',
};

export const SERVICE_WORDING = {
  title: 'Listening for tasks',
  body: 'Fleet Field stays connected while you use other apps.',
};

export const reminderWording = unsentCount =>
  unsentCount > 0
    ? {
        title: `Open Fleet Field to send ${countOf(unsentCount, 'change')}`,
        body: 'Your work is saved on this phone, but your admin cannot see it yet.',
      }
    : {
        title: 'Open Fleet Field to get your tasks',
        body: 'Your phone stopped the app, so new and changed tasks cannot reach you.',
      };

// What only this phone knows of its tasks. These change an Immer draft.
import { isInProgress } from '../../../contract/taskStates.js';
import { linkTarget } from './taskFacts.js';

export const emptyMarks = () => ({
  // The task that the agent left for a navigation app.
  returnToTaskId: null,
  // By task id, any of:
  //   openedAssignmentId  the assignment in which the agent last opened it
  //   seenEdits           by field, the id of the last edit that was on screen
  //   headedTo            { place, target }: where the agent set off to
  //   photoOrder          this phone's photo ids, in the order they were taken
  //   isDismissed         its cancelled card was dismissed
  entries: {},
});

export const marksOf = (marks, taskId) => {
  marks.entries[taskId] ??= {};
  return marks.entries[taskId];
};

// `place` is 'recipient' or 'sender'.
export const markSetOff = (marks, task, place) => {
  marksOf(marks, task.id).headedTo = { place, target: linkTarget(task, place) };
};

// Starting a task counts as setting off. Any other step or status ends the trip.
export const followStatus = (marks, task) => {
  if (!isInProgress(task)) {
    delete marks.entries[task.id]?.headedTo;
  } else if (!marks.entries[task.id]?.headedTo) {
    markSetOff(marks, task, 'recipient');
  }
};

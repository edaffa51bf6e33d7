import { createNextState, original } from '@reduxjs/toolkit';
import { isLost } from '../../../contract/taskStates.js';
import { eventsOfAssignment, lastEdits, linkTarget } from './taskFacts.js';

const marksOfFormat1 = entry => {
  const { task, seenEvents, headedTo, photoOrder, isDismissed } = entry;
  const seen = { events: task.events.slice(0, seenEvents) };
  const [address, lat, lng] = JSON.parse(headedTo ?? '[]');
  const place = 'recipient';
  return {
    openedAssignmentId: eventsOfAssignment(seen)[0]?.id,
    seenEdits: lastEdits(seen),
    headedTo: headedTo && {
      place,
      target: linkTarget({ address, lat, lng }, place),
    },
    photoOrder,
    isDismissed,
  };
};

// Format 1 kept the phone's own marks inside the server's state.
const moveMarksOut = ({ saved, marks }) => {
  marks.returnToTaskId ??= saved.returnToTaskId ?? null;
  delete saved.returnToTaskId;
  for (const [id, entry] of Object.entries(original(saved).entries)) {
    if ('seenEvents' in entry) {
      const { task, seq, wasListed = false, isMissing } = entry;
      marks.entries[id] ??= isLost(task) ? {} : marksOfFormat1(entry);
      saved.entries[id] = { task, seq, wasListed, isMissing };
    }
  }
};

// Brings work that an older app stored up to date. Other work is given back as it is.
export const upgradeWork = work => createNextState(work, moveMarksOut);

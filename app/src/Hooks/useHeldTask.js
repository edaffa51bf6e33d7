import { useState } from 'react';
import { isLost } from '../../../contract/taskStates.js';
import { useSavedTask } from './useTasks.js';

// Follows a task until the admin cancels or reassigns it, even back again, and
// then keeps its last view, so that work in hand can still be sent as late work.
export const useHeldTask = firstView => {
  const latest = useSavedTask(firstView.id);
  const [held, setHeld] = useState(firstView);
  const isOvertaken =
    !latest ||
    isLost(latest) ||
    latest.status === 'cancelled' ||
    latest.assignmentId !== firstView.assignmentId;
  if (!isOvertaken && latest !== held) {
    setHeld(latest);
  }
  return { task: isOvertaken ? held : latest, isOvertaken };
};

import { useState } from 'react';
import {
  isCancelled,
  isCompleted,
  isLost,
} from '../../../contract/taskStates.js';
import { useSavedTask } from './useTasks.js';

const endingOf = (firstView, latest) => {
  const isTaken =
    !latest ||
    isLost(latest) ||
    isCancelled(latest) ||
    latest.assignmentId !== firstView.assignmentId;
  if (isTaken) {
    return 'taken';
  }
  return isCompleted(latest) ? 'completed' : null;
};

const readOnly = task => ({
  ...task,
  photos: task.photos.map(photo => ({ ...photo, canRemove: false })),
});

// Follows a task while it is open and the agent's, and then keeps its last view,
// so that work in hand can still be sent for the admin to see. `ending` is null
// until then: 'taken' if the admin cancelled or reassigned it, even back again,
// or else 'completed'.
export const useHeldTask = firstView => {
  const latest = useSavedTask(firstView.id);
  const [held, setHeld] = useState(firstView);
  const ending = endingOf(firstView, latest);
  if (!ending && latest !== held) {
    setHeld(latest);
  }
  return { task: ending ? readOnly(held) : latest, ending };
};

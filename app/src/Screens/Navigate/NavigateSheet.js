import { useEffect, useSyncExternalStore } from 'react';
import { MESSAGES } from '../../../../contract/messages.js';
import { isLost } from '../../../../contract/taskStates.js';
import { useTask } from '../../Hooks/useTasks.js';
import { Banner } from '../../Widgets/Banner.js';
import { Sheet } from '../../Widgets/Sheet.js';
import { createListeners } from '../../Workflows/createListeners.js';
import { Directions } from './Directions.js';

// One sheet serves every card and screen, so opening it draws none of them again.
const changes = createListeners();
let request = null;
const setRequest = next => {
  request = next;
  changes.emit();
};

// Takes `{ taskId }`, with `to: 'sender'` for the sender's address.
export const openNavigateSheet = setRequest;
export const closeNavigateSheet = () => setRequest(null);

// Reads the task itself, so an edit made while it is open changes the route.
const Content = ({ taskId, to }) => {
  const { task } = useTask(taskId);
  const isPickup = to === 'sender';
  return task && !isLost(task) && (!isPickup || task.senderAddress) ? (
    <Directions task={task} isPickup={isPickup} onOpened={closeNavigateSheet} />
  ) : (
    <Banner tone="warning" title={MESSAGES.taskChanged} />
  );
};

export const NavigateSheet = () => {
  const shown = useSyncExternalStore(changes.add, () => request);
  useEffect(() => closeNavigateSheet, []);
  return (
    shown && (
      <Sheet title="Navigate" onClose={closeNavigateSheet}>
        <Content {...shown} />
      </Sheet>
    )
  );
};

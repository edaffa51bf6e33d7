import { MESSAGES } from '../../../../contract/messages.js';
import { isLost } from '../../../../contract/taskStates.js';
import { useTask } from '../../Hooks/useTasks.js';
import { Banner } from '../../Widgets/Banner.js';
import { Sheet, closeAllSheets, openSheet } from '../../Widgets/Sheet.js';
import { Directions } from './Directions.js';

// Takes `{ taskId }`, with `to: 'sender'` for the sender's address.
export const openNavigateSheet = request => openSheet('navigate', request);

// Reads the task itself, so an edit made while it is open changes the route.
const Content = ({ taskId, to }) => {
  const { task } = useTask(taskId);
  const isPickup = to === 'sender';
  return task && !isLost(task) && (!isPickup || task.senderAddress) ? (
    <Directions task={task} isPickup={isPickup} onOpened={closeAllSheets} />
  ) : (
    <Banner tone="warning" title={MESSAGES.taskChanged} />
  );
};

export const NavigateSheet = ({ payload }) => (
  <Sheet title="Navigate">
    <Content {...payload} />
  </Sheet>
);

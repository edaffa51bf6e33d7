import { MESSAGES } from '../../../../contract/messages.js';
import { isLost } from '../../../../contract/taskStates.js';
import { useSavedTask } from '../../Hooks/useTasks.js';
import { Banner } from '../../Widgets/Banner.js';
import { Sheet, openSheet } from '../../Widgets/Sheet.js';
import { Directions } from './Directions.js';

// `place` is 'recipient' or 'sender'. `triedAppId` is an app that just failed to open.
export const openNavigateSheet = (task, place, triedAppId) =>
  openSheet('navigate', { taskId: task.id, place, triedAppId });

// Reads the task itself, so an edit made while it is open changes the route.
const Content = ({ taskId, place, triedAppId }) => {
  const task = useSavedTask(taskId);
  return task && !isLost(task) && (place !== 'sender' || task.senderAddress) ? (
    <Directions task={task} place={place} triedAppId={triedAppId} />
  ) : (
    <Banner tone="warning" title={MESSAGES.taskChanged} />
  );
};

export const NavigateSheet = ({ payload }) => (
  <Sheet title="Navigate">
    <Content {...payload} />
  </Sheet>
);

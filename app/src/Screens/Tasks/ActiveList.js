import { memo } from 'react';
import { MESSAGES } from '../../../../contract/messages.js';
import { isLost } from '../../../../contract/taskStates.js';
import {
  useActiveTaskIds,
  useHasLoadedTasks,
  useRefresh,
  useSavedTask,
} from '../../Hooks/useTasks.js';
import { EmptyState } from '../../Widgets/EmptyState.js';
import { UpdateOffer } from '../../Widgets/UpdateOffer.js';
import { AccountBanners } from './AccountBanners.js';
import { FirstLoad } from './FirstLoad.js';
import { TaskCard } from './TaskCard.js';
import { TaskList } from './TaskList.js';

// Reads its own task, so that a live event draws one card and not the list.
const ActiveCard = memo(({ taskId, today }) => {
  const task = useSavedTask(taskId);
  return task && !isLost(task) && <TaskCard task={task} today={today} />;
});

const renderCard = ({ item, extraData }) => (
  <ActiveCard taskId={item} today={extraData} />
);
const keyOf = taskId => taskId;

export const ActiveList = () => {
  const { refresh } = useRefresh();
  return (
    <TaskList
      data={useActiveTaskIds()}
      keyExtractor={keyOf}
      renderItem={renderCard}
      refresh={refresh}
      header={
        <>
          <UpdateOffer />
          <AccountBanners />
        </>
      }
      ListEmptyComponent={
        useHasLoadedTasks() ? (
          <EmptyState icon="cube-outline" title={MESSAGES.noActiveTasks} />
        ) : (
          <FirstLoad />
        )
      }
    />
  );
};

import { isLost } from '../../../../contract/taskStates.js';
import { useTask } from '../../Hooks/useTasks.js';
import { Button } from '../../Widgets/Button.js';
import { ConnectionStrip } from '../../Widgets/ConnectionStrip.js';
import { EmptyState, LoadFailed, Loading } from '../../Widgets/EmptyState.js';
import { Header } from '../../Widgets/Header.js';
import { Page, PageBody } from '../../Widgets/Page.js';
import { SyncBanners } from '../../Widgets/SyncBanners.js';
import { Failures } from '../Sync/UnsentWork.js';
import { WaitingCount } from '../Sync/WaitingCount.js';
import { TaskPage } from './TaskPage.js';

const WAITING_COUNT = <WaitingCount />;

const TakenTask = ({ taskId, onLeave }) => (
  <PageBody>
    <Failures taskId={taskId} />
    <SyncBanners taskId={taskId} />
    <EmptyState
      icon="swap-horizontal"
      tone="neutral"
      title="This task is no longer yours"
      text="Your admin reassigned it. There is nothing more to do."
    >
      <Button title="Back to tasks" onPress={onLeave} />
    </EmptyState>
  </PageBody>
);

export const TaskDetailScreen = ({ navigation, route }) => {
  const { taskId } = route.params;
  const { task, error, retry } = useTask(taskId);
  const isTaken = task === null || (task !== undefined && isLost(task));

  return (
    <Page>
      <Header title={task?.reference ?? 'Task'} aside={WAITING_COUNT} />
      <ConnectionStrip />
      {task && !isTaken && <TaskPage task={task} />}
      {isTaken && (
        <TakenTask taskId={taskId} onLeave={() => navigation.popToTop()} />
      )}
      {task === undefined && !error && <Loading label="Loading the task" />}
      {error && (
        <LoadFailed
          title="This task is not on the phone yet"
          error={error}
          onRetry={retry}
        />
      )}
    </Page>
  );
};

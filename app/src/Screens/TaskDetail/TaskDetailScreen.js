import { isLost } from '../../../../contract/taskStates.js';
import { useRefresh, useTask } from '../../Hooks/useTasks.js';
import { useToday } from '../../Hooks/useToday.js';
import { useVisit } from '../../Hooks/useVisit.js';
import { Button } from '../../Widgets/Button.js';
import { ConnectionStrip } from '../../Widgets/ConnectionStrip.js';
import { EmptyState, LoadFailed, Loading } from '../../Widgets/EmptyState.js';
import { Header } from '../../Widgets/Header.js';
import { Page, PageBody } from '../../Widgets/Page.js';
import { RefreshPull } from '../../Widgets/RefreshPull.js';
import { SyncBanners } from '../../Widgets/SyncBanners.js';
import { useScrollToAlerts } from '../../Widgets/useScrollToAlerts.js';
import { ProofCard } from '../Proof/ProofCard.js';
import { WaitingCount } from '../Sync/WaitingCount.js';
import { ChangeHistory } from './ChangeHistory.js';
import { EditBanner } from './EditBanner.js';
import { hasChanged } from './Highlight.js';
import { TaskActions } from './TaskActions.js';
import { TaskAlerts } from './TaskAlerts.js';
import {
  CompletionCard,
  RecipientCard,
  RemarksCard,
  SENDER_FIELDS,
  SenderCard,
} from './TaskCards.js';

const OwnTask = ({ task }) => {
  const today = useToday();
  const { refresh } = useRefresh();
  const urgent = [
    task.destinationChanged,
    task.hasFailed,
    task.status === 'cancelled',
  ];
  const page = useScrollToAlerts(
    urgent.filter(Boolean).length + task.changedFields.length,
  );
  // Leaving counts as having seen an edit, so none may be only out of sight:
  // new remarks come first, and edits below the first card are named.
  const hasNewRemarks = hasChanged(task, ['remarks']);
  const editsBelow = task.changedFields.filter(field =>
    hasNewRemarks ? field !== 'remarks' : SENDER_FIELDS.includes(field),
  );

  useVisit(task);
  return (
    <>
      <PageBody ref={page} refreshControl={<RefreshPull refresh={refresh} />}>
        <TaskAlerts task={task} />
        <EditBanner fields={editsBelow} />
        {hasNewRemarks && <RemarksCard task={task} />}
        <RecipientCard task={task} today={today} />
        {!hasNewRemarks && <RemarksCard task={task} />}
        <CompletionCard task={task} today={today} />
        <ProofCard task={task} />
        <SenderCard task={task} />
        <ChangeHistory events={task.events} />
      </PageBody>
      <TaskActions task={task} />
    </>
  );
};

const TakenTask = ({ taskId, onLeave }) => (
  <PageBody>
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
      <Header title={task?.reference ?? 'Task'} aside={<WaitingCount />} />
      <ConnectionStrip />
      {task && !isTaken && <OwnTask task={task} />}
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

import { SENDER_FIELDS } from '../../../../contract/taskStates.js';
import { useToday } from '../../Hooks/useClock.js';
import { useRefresh } from '../../Hooks/useTasks.js';
import { PageBody } from '../../Widgets/Page.js';
import { PullToRefresh } from '../../Widgets/PullToRefresh.js';
import { useScrollToAlerts } from '../../Widgets/useScrollToAlerts.js';
import { ProofCard } from '../Proof/ProofCard.js';
import { ChangeHistory } from './ChangeHistory.js';
import { EditBanner } from './EditBanner.js';
import { HelpCard } from './HelpCard.js';
import { hasChanged } from './Highlight.js';
import { ProblemsCard } from './ProblemsCard.js';
import { TaskActions } from './TaskActions.js';
import { TaskAlerts, countAlerts } from './TaskAlerts.js';
import {
  CompletionCard,
  RecipientCard,
  RemarksCard,
  SenderCard,
} from './TaskCards.js';
import { Highlights, useShownEdits } from './useShownEdits.js';

// All of a task that is the agent's own, under the screen's header.
export const TaskPage = ({ task }) => {
  const today = useToday();
  const { refresh } = useRefresh();
  const page = useScrollToAlerts(
    countAlerts(task) + task.changedFields.length,
    task.status,
  );
  const { highlights, check } = useShownEdits(task, page);
  // New remarks come first, and edits below the first card are named.
  const hasNewRemarks = hasChanged(task, ['remarks']);
  const editsBelow = task.changedFields.filter(field =>
    hasNewRemarks ? field !== 'remarks' : SENDER_FIELDS.includes(field),
  );

  return (
    <Highlights value={highlights}>
      <PageBody
        ref={page}
        refreshControl={<PullToRefresh refresh={refresh} />}
        scrollEventThrottle={100}
        onScroll={check}
        onContentSizeChange={check}
      >
        <TaskAlerts task={task} />
        <EditBanner fields={editsBelow} />
        {hasNewRemarks && <RemarksCard task={task} />}
        <RecipientCard task={task} today={today} />
        {!hasNewRemarks && <RemarksCard task={task} />}
        <CompletionCard task={task} today={today} />
        <ProblemsCard task={task} today={today} />
        <HelpCard task={task} />
        <ProofCard task={task} />
        <SenderCard task={task} />
        <ChangeHistory events={task.events} today={today} />
      </PageBody>
      <TaskActions task={task} />
    </Highlights>
  );
};

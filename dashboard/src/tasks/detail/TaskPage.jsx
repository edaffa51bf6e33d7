import { Group, Stack, Text } from '@mantine/core';
import { Link } from 'wouter';
import { useHistoryState } from 'wouter/use-browser-location';
import { countOf } from '../../../../contract/messages.js';
import { formatPin } from '../../../../contract/navigationLinks.js';
import { isActive } from '../../../../contract/taskStates.js';
import { AvailabilityChip } from '../../agents/AgentChips.jsx';
import { useAgent } from '../../api/agents.js';
import { useTask } from '../../api/tasks.js';
import { formatWindow } from '../../time.js';
import { Card } from '../../widgets/Card.jsx';
import { Fact, Facts } from '../../widgets/Facts.jsx';
import { Loaded } from '../../widgets/Loaded.jsx';
import { Page } from '../../widgets/Page.jsx';
import { useNow } from '../../widgets/useNow.js';
import { NavigationLinks } from '../NavigationLinks.jsx';
import { NewTaskWarnings } from '../NewTaskWarnings.jsx';
import { OverdueChip, StatusChip } from '../TaskChips.jsx';
import { useWithFilters } from '../useWithFilters.js';
import { formatCompletionTime } from '../work/DoneAt.jsx';
import { Photos } from '../work/Photos.jsx';
import { HistoryCard } from './HistoryCard.jsx';
import { LateWorkCard } from './LateWorkCard.jsx';
import { ProblemsCard } from './ProblemsCard.jsx';
import { TaskActions } from './TaskActions.jsx';
import { TaskWarnings } from './TaskWarnings.jsx';
import { ToCheckNotice } from './ToCheckNotice.jsx';

const Holder = ({ task }) => {
  const agent = useAgent(task.agentId).data;
  return (
    <Group gap={8}>
      <Link href={`/agents/${task.agentId}`} className="name-link">
        {task.agentName}
      </Link>
      {agent && isActive(task) && <AvailabilityChip agent={agent} />}
    </Group>
  );
};

const describeStop = ({ stop, stopsBefore }) =>
  [
    stop && `Stop ${stop}`,
    stopsBefore === 0 && 'No stops before it',
    stopsBefore > 0 && `${countOf(stopsBefore, 'stop')} before it`,
  ]
    .filter(Boolean)
    .join(' · ');

const JobCard = ({ task }) => (
  <Card title="Job">
    <Facts>
      <Fact label="Agent">
        {task.agentId ? <Holder task={task} /> : 'Nobody'}
      </Fact>
      <Fact label="Time window">{formatWindow(task)}</Fact>
      <Fact label="Order">{describeStop(task)}</Fact>
      <Fact label="Remarks">{task.remarks}</Fact>
    </Facts>
  </Card>
);

const RecipientCard = ({ task }) => (
  <Card title="Recipient">
    <Facts>
      <Fact label="Name">{task.recipientName}</Fact>
      <Fact label="Phone">{task.recipientPhone}</Fact>
      <Fact label="Address">{task.address}</Fact>
      <Fact label="Pin">
        {task.lat === null
          ? 'None: the agent’s app searches for the address'
          : formatPin(task)}
        <NavigationLinks place={task} />
      </Fact>
    </Facts>
  </Card>
);

const SenderCard = ({ task: { senderName, senderPhone, senderAddress } }) =>
  (senderName || senderPhone || senderAddress) && (
    <Card title="Sender">
      <Facts>
        <Fact label="Name">{senderName}</Fact>
        <Fact label="Phone">{senderPhone}</Fact>
        {senderAddress && (
          <Fact label="Address">
            <bdi>{senderAddress}</bdi>
            <NavigationLinks place={{ address: senderAddress }} />
          </Fact>
        )}
      </Facts>
    </Card>
  );

const ProofCard = ({ task }) => (
  <Card title="Proof">
    {task.completedAt && (
      <Facts>
        <Fact label="Completed">{formatCompletionTime(task)}</Fact>
        <Fact label="Note">{task.completionNote}</Fact>
      </Facts>
    )}
    {task.photos.length > 0 ? (
      <Photos photos={task.photos} kind="Proof photo" />
    ) : (
      <Text c="dimmed">No photos{isActive(task) && ' yet'}.</Text>
    )}
  </Card>
);

// The task form leaves this state when it opens the task that it created.
const JustCreated = ({ task }) => {
  const { isNew, earlier } = useHistoryState() ?? {};
  return isNew && <NewTaskWarnings task={task} earlier={earlier} />;
};

const TaskDetail = ({ task, now }) => (
  <Page
    title={task.reference}
    badge={
      <div className="chips">
        <StatusChip task={task} />
        <OverdueChip task={task} now={now} />
      </div>
    }
    back={{ href: useWithFilters()('/tasks'), label: 'Back to tasks' }}
    actions={<TaskActions task={task} />}
  >
    <JustCreated task={task} />
    <ToCheckNotice task={task} />
    <TaskWarnings task={task} />
    <div className="columns">
      <Stack>
        {task.hasLateWork && <LateWorkCard lateWork={task.lateWork} />}
        {(task.startedAt || task.photos.length > 0) && (
          <ProofCard task={task} />
        )}
        {task.problems.length > 0 && <ProblemsCard problems={task.problems} />}
        <JobCard task={task} />
        <RecipientCard task={task} />
        <SenderCard task={task} />
      </Stack>
      <HistoryCard task={task} />
    </div>
  </Page>
);

const TaskPage = ({ params }) => {
  const now = useNow();
  return (
    <Loaded query={useTask(params.id)}>
      {task => <TaskDetail task={task} now={now} />}
    </Loaded>
  );
};

export default TaskPage;

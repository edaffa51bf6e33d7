import { Group, Stack, Text } from '@mantine/core';
import { Link } from 'wouter';
import { formatPin } from '../../../../contract/navigationLinks.js';
import { isActive } from '../../../../contract/taskStates.js';
import { AvailabilityChip } from '../../agents/AgentChips.jsx';
import { useAgent } from '../../api/agents.js';
import { useTask } from '../../api/tasks.js';
import { formatTime, formatWindow } from '../../time.js';
import { Card } from '../../widgets/Card.jsx';
import { Fact, Facts } from '../../widgets/Facts.jsx';
import { Loaded } from '../../widgets/Loaded.jsx';
import { Page } from '../../widgets/Page.jsx';
import { useDayChange } from '../../widgets/useNow.js';
import { NavigationLinks } from '../NavigationLinks.jsx';
import { StatusChip } from '../TaskChips.jsx';
import { useWithFilters } from '../useWithFilters.js';
import { HistoryCard } from './HistoryCard.jsx';
import { LateWorkCard } from './LateWorkCard.jsx';
import { Photos } from './Photos.jsx';
import { TaskActions } from './TaskActions.jsx';
import { TaskWarnings } from './TaskWarnings.jsx';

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

const JobCard = ({ task }) => (
  <Card title="Job">
    <Facts>
      <Fact label="Agent">
        {task.agentId ? <Holder task={task} /> : 'Nobody'}
      </Fact>
      <Fact label="Time window">{formatWindow(task)}</Fact>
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
        <Fact label="Completed">{formatTime(task.completedAt)}</Fact>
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

const TaskDetail = ({ task }) => (
  <Page
    title={task.reference}
    badge={<StatusChip task={task} />}
    back={{ href: useWithFilters()('/tasks'), label: 'Back to tasks' }}
    actions={isActive(task) && <TaskActions task={task} />}
  >
    <TaskWarnings task={task} />
    <div className="columns">
      <Stack>
        {task.hasLateWork && <LateWorkCard lateWork={task.lateWork} />}
        {(task.startedAt || task.photos.length > 0) && (
          <ProofCard task={task} />
        )}
        <JobCard task={task} />
        <RecipientCard task={task} />
        <SenderCard task={task} />
      </Stack>
      <HistoryCard task={task} />
    </div>
  </Page>
);

const TaskPage = ({ params }) => {
  useDayChange();
  return (
    <Loaded query={useTask(params.id)}>
      {task => <TaskDetail task={task} />}
    </Loaded>
  );
};

export default TaskPage;

import { Box, Button, Group, Text } from '@mantine/core';
import { useState } from 'react';
import { Link } from 'wouter';
import { useTasks } from '../api/tasks.js';
import { AssignDialog } from '../tasks/AssignDialog.jsx';
import { formatWindow } from '../time.js';
import { Card } from '../widgets/Card.jsx';
import { Loaded } from '../widgets/Loaded.jsx';
import { useDayChange } from '../widgets/useNow.js';

const UNASSIGNED = { agentId: 'none', status: 'active' };
const TASKS_SHOWN = 6;

const WaitingTask = ({ task, onAssign }) => (
  <Group component="li" wrap="nowrap" gap={8}>
    <Box flex={1} miw={0}>
      <Link href={`/tasks/${task.id}`} className="name-link clamped">
        <bdi>{task.reference}</bdi> · <bdi>{task.recipientName}</bdi>
      </Link>
      <bdi className="note clamped">{task.address}</bdi>
      <div className="note">{formatWindow(task)}</div>
    </Box>
    <Button
      variant="light"
      px="sm"
      aria-label={`Assign ${task.reference}`}
      onClick={() => onAssign(task)}
    >
      Assign
    </Button>
  </Group>
);

export const UnassignedCard = () => {
  useDayChange();
  const [assigning, setAssigning] = useState(null);
  const list = ({ tasks, hasMore }) =>
    tasks.length === 0 ? (
      <Text c="dimmed" size="sm">
        No task is waiting for an agent.
      </Text>
    ) : (
      <ul className="rows">
        {tasks.map(task => (
          <WaitingTask key={task.id} task={task} onAssign={setAssigning} />
        ))}
        {hasMore && (
          <li>
            <Link
              href={`/tasks?${new URLSearchParams(UNASSIGNED)}`}
              className="name-link"
            >
              All unassigned tasks
            </Link>
          </li>
        )}
      </ul>
    );
  return (
    <Card title="Unassigned">
      <Loaded query={useTasks({ ...UNASSIGNED, limit: TASKS_SHOWN })}>
        {list}
      </Loaded>
      {assigning && (
        <AssignDialog task={assigning} onClose={() => setAssigning(null)} />
      )}
    </Card>
  );
};

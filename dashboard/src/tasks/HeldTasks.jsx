import { Group, Stack } from '@mantine/core';
import { Link } from 'wouter';
import { useTasks } from '../api/tasks.js';
import { countOf } from '../words.js';
import { FlagChips, StatusChip } from './TaskChips.jsx';

const SomeTasks = ({ agent, limit }) => {
  const query = { agentId: agent.id, status: 'active' };
  const tasks = useTasks({ ...query, limit }).data?.tasks ?? [];
  const rest = agent.activeTasks - tasks.length;
  return (
    <Stack gap={8} align="flex-start">
      {tasks.map(task => (
        <Group key={task.id} gap="4px 8px">
          <Link href={`/tasks/${task.id}`} className="clamped text-link">
            <bdi>{task.reference}</bdi> · <bdi>{task.recipientName}</bdi>
          </Link>
          {task.status === 'in_progress' && <StatusChip task={task} />}
          <FlagChips task={task} />
        </Group>
      ))}
      {rest > 0 && (
        <Link
          href={`/tasks?${new URLSearchParams(query)}`}
          className="name-link"
        >
          {countOf(rest, tasks.length > 0 ? 'more task' : 'task')}
        </Link>
      )}
    </Stack>
  );
};

// An agent's newest active tasks, and a link to the rest.
export const HeldTasks = props =>
  props.agent.activeTasks > 0 ? (
    <SomeTasks {...props} />
  ) : (
    <div className="note">No active tasks</div>
  );

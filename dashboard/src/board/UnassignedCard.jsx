import { Text } from '@mantine/core';
import { Link } from 'wouter';
import { useChangeDialog } from '../tasks/change/useChangeDialog.jsx';
import { listHref } from '../tasks/list/listQuery.js';
import { TaskLink } from '../tasks/TaskLink.jsx';
import { TimeWindow } from '../tasks/TimeWindow.jsx';
import { Card } from '../widgets/Card.jsx';
import { SmallButton } from '../widgets/SmallButton.jsx';

const ALL_UNASSIGNED = listHref({
  agentId: 'none',
  status: 'active',
  by: 'due',
});
const TASKS_SHOWN = 6;

export const UnassignedCard = ({ count, tasks, now }) => {
  const { dialog, open } = useChangeDialog();
  return (
    <Card title="Unassigned" action={<b className="count">{count}</b>}>
      {count === 0 ? (
        <Text c="dimmed" size="sm">
          No task is waiting for an agent.
        </Text>
      ) : (
        <ul className="rows">
          {tasks.slice(0, TASKS_SHOWN).map(task => (
            <li key={task.id} className="unassigned-task">
              <TaskLink task={task} className="name-link one-line" />
              <div className="note">
                <bdi className="one-line">{task.address}</bdi>
                <TimeWindow task={task} now={now} />
              </div>
              <SmallButton
                aria-label={`Assign ${task.reference}`}
                onClick={() => open('assign', [task])}
              >
                Assign
              </SmallButton>
            </li>
          ))}
        </ul>
      )}
      {count > 1 && (
        <Link href={ALL_UNASSIGNED} className="name-link">
          All {count} unassigned tasks
        </Link>
      )}
      {dialog}
    </Card>
  );
};

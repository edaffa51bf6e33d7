import { Link } from 'wouter';
import { countOf } from '../../../contract/messages.js';
import { useTasks } from '../api/tasks.js';
import { FlagChips, StatusChip } from './TaskChips.jsx';

const TaskLines = query =>
  useTasks(query).data?.tasks.map(task => (
    <div key={task.id} className="chips">
      <Link href={`/tasks/${task.id}`} className="clamped text-link">
        <bdi>{task.reference}</bdi> · <bdi>{task.recipientName}</bdi>
      </Link>
      {task.status === 'in_progress' && <StatusChip task={task} />}
      <FlagChips task={task} />
    </div>
  ));

// What an agent is working on, then their newest tasks and a link to the rest.
export const HeldTasks = ({ agent, limit }) => {
  const { id, activeTasks, inProgressTasks } = agent;
  if (activeTasks === 0) {
    return <div className="note">No active tasks</div>;
  }
  const room = limit - inProgressTasks;
  return (
    <div className="lines">
      {inProgressTasks > 0 && (
        <TaskLines agentId={id} status="in_progress" limit={limit} />
      )}
      {activeTasks > inProgressTasks && room > 0 && (
        <TaskLines agentId={id} status="assigned" limit={room} />
      )}
      {activeTasks > limit && (
        <Link href={`/tasks?agentId=${id}&status=active`} className="name-link">
          {countOf(activeTasks - limit, 'more task')}
        </Link>
      )}
    </div>
  );
};

import { Button } from '@mantine/core';
import { ClipboardList, SearchX } from 'lucide-react';
import { memo } from 'react';
import { Link } from 'wouter';
import { useTasks } from '../api/tasks.js';
import { formatTime, formatWindow, startOfDay } from '../time.js';
import { Empty } from '../widgets/Empty.jsx';
import { Loaded } from '../widgets/Loaded.jsx';
import { Page } from '../widgets/Page.jsx';
import { Pager, ROWS_PER_PAGE, Table } from '../widgets/Table.jsx';
import { useDayChange } from '../widgets/useNow.js';
import { useUrlFilters } from '../widgets/useUrlFilters.js';
import { NewTaskButton } from './NewTaskButton.jsx';
import { FlagChips, StatusChip } from './TaskChips.jsx';
import { TaskFilters } from './TaskFilters.jsx';
import { useWithFilters } from './useWithFilters.js';

const COLUMNS = {
  Reference: '16%',
  Recipient: undefined,
  'Time window': '19%',
  Agent: '15%',
  Status: 192,
};

const TaskRow = memo(({ task, href }) => {
  useDayChange();
  return (
    <tr>
      <th scope="row">
        <Link href={href} className="name-link row-link">
          <span className="clamped">{task.reference}</span>
        </Link>
        <div className="note">{formatTime(task.createdAt)}</div>
      </th>
      <td>
        <bdi className="clamped">{task.recipientName}</bdi>
        <bdi className="clamped note">{task.address}</bdi>
      </td>
      <td>{formatWindow(task)}</td>
      <td>
        <bdi className="clamped">{task.agentName ?? '–'}</bdi>
      </td>
      <td>
        <div className="chips">
          <StatusChip task={task} />
          <FlagChips task={task} />
        </div>
      </td>
    </tr>
  );
});

const NoTasks = ({ isFiltered, onClear }) =>
  isFiltered ? (
    <Empty
      icon={SearchX}
      title="No task matches"
      action={
        <Button variant="light" onClick={onClear}>
          Clear the filters
        </Button>
      }
    />
  ) : (
    <Empty icon={ClipboardList} title="No tasks yet">
      Choose New task. It reaches the agent’s phone as soon as you assign it.
    </Empty>
  );

const TasksPage = () => {
  const { filters, page, setFilter, setPage, clear } = useUrlFilters();
  const withFilters = useWithFilters();
  const { q, status, agentId, from, to } = filters;
  const query = useTasks({
    q,
    status,
    agentId,
    from: from && startOfDay(from),
    to: to && startOfDay(to, 1),
    page,
    limit: ROWS_PER_PAGE,
  });
  const isFiltered = Object.keys(filters).length > 0 || page > 1;

  const list = ({ tasks, hasMore }) =>
    tasks.length === 0 ? (
      <NoTasks isFiltered={isFiltered} onClear={clear} />
    ) : (
      <>
        <Table label="Tasks" columns={COLUMNS}>
          {tasks.map(task => (
            <TaskRow
              key={task.id}
              task={task}
              href={withFilters(`/tasks/${task.id}`)}
            />
          ))}
        </Table>
        <Pager page={page} hasMore={hasMore} onChange={setPage} />
      </>
    );

  return (
    <Page title="Tasks" actions={<NewTaskButton />}>
      <div className="card">
        <TaskFilters filters={filters} setFilter={setFilter} />
        <div aria-busy={query.isPlaceholderData}>
          <Loaded query={query}>{list}</Loaded>
        </div>
      </div>
    </Page>
  );
};

export default TasksPage;

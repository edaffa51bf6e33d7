import './taskList.css';
import { Button, Fieldset } from '@mantine/core';
import { ClipboardList, SearchX } from 'lucide-react';
import { useTasks } from '../../api/tasks.js';
import { ImportButton } from '../../imports/ImportButton.jsx';
import { DownloadMenu } from '../../widgets/DownloadMenu.jsx';
import { Empty } from '../../widgets/Empty.jsx';
import { Loaded } from '../../widgets/Loaded.jsx';
import { Page } from '../../widgets/Page.jsx';
import { Pager, ROWS_PER_PAGE, Table } from '../../widgets/Table.jsx';
import { useNow } from '../../widgets/useNow.js';
import { useUrlFilters } from '../../widgets/useUrlFilters.js';
import { NewTaskButton } from '../NewTaskButton.jsx';
import { useWithFilters } from '../useWithFilters.js';
import { listQuery } from './listQuery.js';
import { SelectionBar } from './SelectionBar.jsx';
import { TaskFilters } from './TaskFilters.jsx';
import { TASK_COLUMNS, TaskRow, Tick } from './TaskRow.jsx';
import { useSelection } from './useSelection.js';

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
      Choose New task, or Import a spreadsheet. A task reaches the agent’s phone
      as soon as you assign it.
    </Empty>
  );

const TaskTable = ({ tasks, selection }) => {
  const withFilters = useWithFilters();
  const now = useNow();
  const hasAll = tasks.every(selection.has);
  const tickAll = (
    <Tick
      label="Select all on this page"
      checked={hasAll}
      isMixed={!hasAll && tasks.some(selection.has)}
      onChange={() => selection.tick(tasks, !hasAll)}
    />
  );
  return (
    <Table label="Tasks" columns={TASK_COLUMNS} tickAll={tickAll}>
      {tasks.map(task => (
        <TaskRow
          key={task.id}
          task={task}
          href={withFilters(`/tasks/${task.id}`)}
          now={now}
          isTicked={selection.has(task)}
          onTick={selection.tick}
        />
      ))}
    </Table>
  );
};

// Takes the filters' inputs as children, so that a tick does not redraw them.
const TaskList = ({ children }) => {
  const { filters, page, setPage, clear } = useUrlFilters();
  const query = listQuery(filters);
  const result = useTasks({ ...query, page, limit: ROWS_PER_PAGE });
  const selection = useSelection(JSON.stringify(query));
  const isFiltered = Object.keys(filters).length > 0 || page > 1;

  const list = ({ tasks, hasMore }) =>
    tasks.length === 0 ? (
      <NoTasks isFiltered={isFiltered} onClear={clear} />
    ) : (
      <>
        {/* The last filter's rows show until the next arrive. Ticking them
            would select tasks that are then out of sight. */}
        <Fieldset variant="unstyled" m={0} disabled={result.isPlaceholderData}>
          <TaskTable tasks={tasks} selection={selection} />
        </Fieldset>
        <Pager page={page} hasMore={hasMore} onChange={setPage} />
      </>
    );

  return (
    <>
      <div className="card">
        {children}
        <div
          className="task-list stacks-rows"
          aria-busy={result.isPlaceholderData}
        >
          <Loaded query={result}>{list}</Loaded>
        </div>
      </div>
      <SelectionBar
        query={query}
        selection={selection}
        hasOtherPages={page > 1 || result.data?.hasMore}
      />
    </>
  );
};

const ListActions = () => (
  <>
    <DownloadMenu
      label="Export"
      path="/tasks/export"
      query={listQuery(useUrlFilters().filters)}
    />
    <ImportButton />
    <NewTaskButton />
  </>
);

const TasksPage = () => (
  <Page title="Tasks" actions={<ListActions />}>
    <TaskList>
      <TaskFilters />
    </TaskList>
  </Page>
);

export default TasksPage;

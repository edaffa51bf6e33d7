import { memo, useState } from 'react';
import { MESSAGES } from '../../../../contract/messages.js';
import { isLost } from '../../../../contract/taskStates.js';
import { useHasMoreTasksThan, useTaskRows } from '../../Hooks/useTaskRows.js';
import {
  useHasLoadedTasks,
  useRefresh,
  useSavedTask,
} from '../../Hooks/useTasks.js';
import { EmptyState } from '../../Widgets/EmptyState.js';
import { SearchField } from '../../Widgets/Field.js';
import { Text } from '../../Widgets/Text.js';
import { UpdateOffer } from '../../Widgets/UpdateOffer.js';
import { AccountBanners } from './AccountBanners.js';
import { FirstLoad } from './FirstLoad.js';
import { TaskCard } from './TaskCard.js';
import { TaskList } from './TaskList.js';

// A list this short is quicker to scroll than to search.
const SHORT_LIST = 7;

// Reads its own task, so that a live event draws one card and not the list.
const ActiveCard = memo(({ taskId, ...card }) => {
  const task = useSavedTask(taskId);
  return task && !isLost(task) && <TaskCard task={task} {...card} />;
});

const renderRow = ({ item: { type, key, ...row }, extraData: today }) =>
  type === 'heading' ? (
    <Text role="heading" aria-level={2} variant="label" color="mutedText">
      {row.title}
    </Text>
  ) : (
    <ActiveCard taskId={key} today={today} {...row} />
  );
const keyOf = row => row.key;
const typeOf = row => row.type;

const NoRows = ({ query }) => {
  if (!useHasLoadedTasks()) {
    return <FirstLoad />;
  }
  return query ? (
    <EmptyState
      icon="search"
      title="No active task matches"
      text="Search by reference, name or address."
    />
  ) : (
    <EmptyState icon="cube-outline" title={MESSAGES.noActiveTasks} />
  );
};

// Each new `view` starts at the top, with no search.
export const ActiveList = memo(({ view }) => {
  const [search, setSearch] = useState({ query: '', view });
  const query = search.view === view ? search.query : '';
  const isSearchable = useHasMoreTasksThan(SHORT_LIST) || query !== '';
  const { refresh } = useRefresh();

  return (
    <TaskList
      data={useTaskRows(query, view.onlyNew)}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={renderRow}
      refresh={refresh}
      view={view}
      header={
        <>
          <UpdateOffer />
          <AccountBanners />
          {isSearchable && (
            <SearchField
              label="Search tasks"
              placeholder="Reference, name or address"
              value={query}
              onChange={typed => setSearch({ query: typed, view })}
            />
          )}
        </>
      }
      ListEmptyComponent={<NoRows query={query} />}
    />
  );
});

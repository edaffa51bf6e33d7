import { useState } from 'react';
import { MESSAGES } from '../../../../contract/messages.js';
import { useHasMoreTasksThan, useTaskRows } from '../../Hooks/useTaskRows.js';
import { useHasLoadedTasks, useRefresh } from '../../Hooks/useTasks.js';
import { EmptyState } from '../../Widgets/EmptyState.js';
import { SearchField } from '../../Widgets/Field.js';
import { UpdateOffer } from '../../Widgets/UpdateOffer.js';
import { AccountBanners } from './AccountBanners.js';
import { FirstLoad } from './FirstLoad.js';

// A list this short is quicker to scroll than to search.
const SHORT_LIST = 7;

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

// What the list shows under Active. Each new `view` starts with no search.
export const useActiveTab = view => {
  const [search, setSearch] = useState({ query: '', view });
  const query = search.view === view ? search.query : '';
  const isSearchable = useHasMoreTasksThan(SHORT_LIST) || query !== '';
  const { refresh } = useRefresh();

  return {
    data: useTaskRows(query, view.onlyNew),
    refresh,
    header: (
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
    ),
    ListEmptyComponent: <NoRows query={query} />,
  };
};

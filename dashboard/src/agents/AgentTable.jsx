import { Button } from '@mantine/core';
import { SearchX } from 'lucide-react';
import { Empty } from '../widgets/Empty.jsx';
import { SearchField } from '../widgets/SearchField.jsx';
import { pageOf, Pager, Table } from '../widgets/Table.jsx';
import { useUrlFilters } from '../widgets/useUrlFilters.js';
import { searchAgents } from './agentState.js';

// A searchable table that draws a page of agents, however many there are.
export const AgentTable = ({ agents, columns, Row, ...rowProps }) => {
  const {
    filters,
    page: chosenPage,
    setFilter,
    setPage,
    clear,
  } = useUrlFilters();
  const matches = searchAgents(agents, filters.q);
  const { shown, start, page, hasMore } = pageOf(matches, chosenPage);
  return (
    <>
      <SearchField
        aria-label="Search agents"
        placeholder="Search by name or login ID"
        m="md"
        mb={4}
        maw={400}
        value={filters.q ?? ''}
        onSearch={q => setFilter('q', q)}
      />
      {matches.length === 0 ? (
        <Empty
          icon={SearchX}
          title="No agent matches"
          action={
            <Button variant="light" onClick={clear}>
              Show everyone
            </Button>
          }
        />
      ) : (
        <>
          <Table label="Agents" columns={columns}>
            {shown.map(agent => (
              <Row key={agent.id} agent={agent} {...rowProps} />
            ))}
          </Table>
          <Pager
            page={page}
            hasMore={hasMore}
            summary={`${start + 1}–${start + shown.length} of ${matches.length}`}
            onChange={setPage}
          />
        </>
      )}
    </>
  );
};

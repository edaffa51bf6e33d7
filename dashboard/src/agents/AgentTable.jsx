import { Button } from '@mantine/core';
import { SearchX } from 'lucide-react';
import { Empty } from '../widgets/Empty.jsx';
import { SearchField } from '../widgets/SearchField.jsx';
import { Pager, ROWS_PER_PAGE, Table } from '../widgets/Table.jsx';
import { useUrlFilters } from '../widgets/useUrlFilters.js';
import { searchAgents } from './agentState.js';

// A searchable table that draws a page of agents, however many there are.
export const AgentTable = ({ agents, columns, Row, ...rowProps }) => {
  const { filters, page, setFilter, setPage, clear } = useUrlFilters();
  const matches = searchAgents(agents, filters.q);
  const shownPage = Math.min(page, Math.ceil(matches.length / ROWS_PER_PAGE));
  const start = (shownPage - 1) * ROWS_PER_PAGE;
  const end = Math.min(start + ROWS_PER_PAGE, matches.length);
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
            {matches.slice(start, end).map(agent => (
              <Row key={agent.id} agent={agent} {...rowProps} />
            ))}
          </Table>
          <Pager
            page={shownPage}
            hasMore={end < matches.length}
            summary={`${start + 1}–${end} of ${matches.length}`}
            onChange={setPage}
          />
        </>
      )}
    </>
  );
};

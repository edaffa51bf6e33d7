import { Group, Text } from '@mantine/core';
import { useState } from 'react';
import { countOutcomes } from '../../../contract/importFields.js';
import { isPast } from '../time.js';
import { pageOf, Pager, Table } from '../widgets/Table.jsx';
import { Toggle } from '../widgets/Toggle.jsx';
import { OUTCOMES, PreviewRow, ROW_COLUMNS } from './PreviewRow.jsx';

// Faults come first, and then warnings, so that none hides on a later page.
const urgencyOf = ({ outcome, message, task }) =>
  ({ invalid: 2, new: message || isPast(task) ? 1 : 0 })[outcome] ?? 0;

export const RowsCard = ({ rows, alsoLines, onAlsoLines }) => {
  const [view, setView] = useState({ outcome: null, page: 1 });
  const counts = countOutcomes(rows);
  const outcome = counts[view.outcome] > 0 ? view.outcome : null;
  // Then the rarer outcome: two new rows among 248 duplicates, or the reverse.
  const listed = rows
    .filter(row => !outcome || row.outcome === outcome)
    .sort(
      (one, other) =>
        urgencyOf(other) - urgencyOf(one) ||
        counts[one.outcome] - counts[other.outcome],
    );
  const { shown, page, lastPage, hasMore } = pageOf(listed, view.page);
  const tick = (line, isOn) =>
    onAlsoLines(
      isOn ? [...alsoLines, line] : alsoLines.filter(l => l !== line),
    );

  return (
    <div className="card import-rows stacks-rows">
      <Group gap={8} p="md" role="group" aria-label="Show only">
        {Object.entries(counts).map(([name, count]) => (
          <Toggle
            key={name}
            isOn={name === outcome}
            onChange={isOn => setView({ outcome: isOn ? name : null, page: 1 })}
          >
            {count.toLocaleString()} {OUTCOMES[name].label.toLowerCase()}
          </Toggle>
        ))}
      </Group>
      {rows.length === 0 ? (
        <Text c="dimmed" p="md">
          The file has no rows under its headings.
        </Text>
      ) : (
        <Table label="Rows" columns={ROW_COLUMNS}>
          {shown.map(row => (
            <PreviewRow
              key={row.line}
              row={row}
              isTicked={alsoLines.includes(row.line)}
              onTick={tick}
            />
          ))}
        </Table>
      )}
      <Pager
        page={page}
        hasMore={hasMore}
        summary={`Page ${page} of ${lastPage}`}
        onChange={next => setView({ outcome, page: next })}
      />
    </div>
  );
};

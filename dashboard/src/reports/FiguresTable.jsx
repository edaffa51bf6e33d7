import { Title } from '@mantine/core';
import { Radio, TriangleAlert } from 'lucide-react';
import { useState } from 'react';
import { SHIFT_MARK_LABELS } from '../../../contract/reportRules.js';
import { Chip } from '../widgets/Chip.jsx';
import { pageOf, Pager, Table } from '../widgets/Table.jsx';
import { formatHours, sumOf } from './totals.js';

// A month's days fit on one page.
const ROWS_PER_PAGE = 31;

const Marks = ({ marks }) => (
  <div className="chips">
    {marks.map(mark => (
      <Chip
        key={mark}
        {...(mark === 'still_online'
          ? { tone: 'neutral', icon: Radio }
          : { tone: 'warning', icon: TriangleAlert })}
      >
        {SHIFT_MARK_LABELS[mark]}
      </Chip>
    ))}
  </div>
);

const Figure = ({ name, share, children }) => (
  <td>
    <div className={`figure of-${name}`}>
      <span>{children}</span>
      {share > 0 && (
        <div className="bar" style={{ width: `${share * 100}%` }} />
      )}
    </div>
  </td>
);

const Figures = ({ row, largest = {} }) => (
  <>
    <Figure name="stops" share={row.completed / largest.completed}>
      {row.completed.toLocaleString()}
    </Figure>
    <Figure name="stops">{row.problems.toLocaleString()}</Figure>
    <Figure name="hours" share={row.onlineMinutes / largest.onlineMinutes}>
      {formatHours(row.onlineMinutes)}
    </Figure>
  </>
);

// `heading` heads the first column, and `nameOf(row)` fills it.
export const FiguresTable = ({ title, heading, rows, nameOf }) => {
  const [chosenPage, setPage] = useState(1);
  const { shown, page, lastPage, hasMore } = pageOf(
    rows,
    chosenPage,
    ROWS_PER_PAGE,
  );
  const most = name => Math.max(...rows.map(row => row[name]));
  const largest = {
    completed: most('completed'),
    onlineMinutes: most('onlineMinutes'),
  };
  const columns = {
    [heading]: '20%',
    Completed: '22%',
    Problems: '10%',
    Online: '28%',
    Check: undefined,
  };
  return (
    <div className="card figures">
      <Title order={2} px="md" pt="md">
        {title}
      </Title>
      <Table label={title} columns={columns}>
        {shown.map(row => (
          <tr key={`${row.agentId} ${row.date}`}>
            <th scope="row">{nameOf(row)}</th>
            <Figures row={row} largest={largest} />
            <td>
              <Marks marks={row.marks} />
            </td>
          </tr>
        ))}
        <tr className="total">
          <th scope="row">{lastPage > 1 ? 'Total of all pages' : 'Total'}</th>
          <Figures row={sumOf(rows)} />
          <td />
        </tr>
      </Table>
      <Pager page={page} hasMore={hasMore} onChange={setPage} />
    </div>
  );
};

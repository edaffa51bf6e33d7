import { Button, Group, Text } from '@mantine/core';
import { ChevronLeft, ChevronRight } from 'lucide-react';

export const ROWS_PER_PAGE = 20;

// Gives the last page when `wanted` is past it, as after the list has shrunk.
export const pageOf = (all, wanted, size = ROWS_PER_PAGE) => {
  const lastPage = Math.max(1, Math.ceil(all.length / size));
  const page = Math.min(wanted, lastPage);
  const start = (page - 1) * size;
  const shown = all.slice(start, start + size);
  return { shown, start, page, lastPage, hasMore: page < lastPage };
};

// `columns` maps each heading to its width. `tickAll` heads a first column of
// checkboxes.
export const Table = ({ label, columns, tickAll, children }) => (
  <div role="region" aria-label={label} style={{ overflowX: 'auto' }}>
    <table className="table">
      <thead>
        <tr>
          {tickAll && <td className="tick-cell">{tickAll}</td>}
          {Object.entries(columns).map(([heading, width]) => (
            <th key={heading} scope="col" style={{ width }}>
              {heading}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>{children}</tbody>
    </table>
  </div>
);

export const Pager = ({ page, hasMore, summary, onChange }) => {
  if (page === 1 && !hasMore) {
    return null;
  }
  const turnTo = next => {
    onChange(next);
    window.scrollTo(0, 0);
  };
  return (
    <Group
      px="md"
      py="xs"
      gap={8}
      style={{ borderTop: '1px solid var(--border)' }}
    >
      <Text size="sm" c="dimmed" flex={1}>
        {summary ?? `Page ${page}`}
      </Text>
      <Button
        variant="subtle"
        leftSection={<ChevronLeft size={18} />}
        disabled={page === 1}
        onClick={() => turnTo(page - 1)}
      >
        Previous
      </Button>
      <Button
        variant="subtle"
        rightSection={<ChevronRight size={18} />}
        disabled={!hasMore}
        onClick={() => turnTo(page + 1)}
      >
        Next
      </Button>
    </Group>
  );
};

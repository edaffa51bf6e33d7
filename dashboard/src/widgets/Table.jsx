import { Button, Group, Text } from '@mantine/core';
import { ChevronLeft, ChevronRight } from 'lucide-react';
import { useDeferredValue } from 'react';

export const ROWS_PER_PAGE = 20;

// Rows are drawn in the background, so they never hold up a click's answer.
const Body = ({ children }) => (
  <tbody>{useDeferredValue(children, null)}</tbody>
);

// `columns` maps each heading to its width.
export const Table = ({ label, columns, children }) => (
  <div role="region" aria-label={label} style={{ overflowX: 'auto' }}>
    <table className="table">
      <thead>
        <tr>
          {Object.entries(columns).map(([heading, width]) => (
            <th key={heading} scope="col" style={{ width }}>
              {heading}
            </th>
          ))}
        </tr>
      </thead>
      <Body>{children}</Body>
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

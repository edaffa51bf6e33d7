import { Button, Group } from '@mantine/core';
import { CircleCheck } from 'lucide-react';
import { Link } from 'wouter';
import { countOutcomes } from '../../../contract/importFields.js';
import { countOf } from '../../../contract/messages.js';
import { Card } from '../widgets/Card.jsx';
import { Empty } from '../widgets/Empty.jsx';

const summaryOf = rows => {
  const { new: made, ...others } = countOutcomes(rows);
  const holders = rows.flatMap(({ outcome, task }) =>
    outcome === 'new' && task.agentId ? task.agentId : [],
  );
  const leftOut = Object.entries(others)
    .filter(([, count]) => count > 0)
    .map(([outcome, count]) => `${count} ${outcome}`);
  return [
    holders.length > 0 &&
      `${holders.length} went to ${countOf(new Set(holders).size, 'agent')}.`,
    made > holders.length && `${made - holders.length} stayed unassigned.`,
    leftOut.length > 0 && `Left out: ${leftOut.join(', ')}.`,
  ]
    .filter(Boolean)
    .join(' ');
};

export const ImportResult = ({ created, rows }) => {
  const invalid = rows.filter(row => row.outcome === 'invalid');
  return (
    <>
      <div className="card" role="status" aria-label="Result">
        <Empty
          icon={CircleCheck}
          tone="success"
          title={
            created > 0
              ? `Imported ${countOf(created, 'task')}`
              : 'These orders are already imported'
          }
          action={
            <Group gap={8} justify="center">
              <Button component={Link} href="/tasks" variant="default">
                See the tasks
              </Button>
              <Button component={Link} href="/">
                Go to the live board
              </Button>
            </Group>
          }
        >
          {created > 0
            ? summaryOf(rows)
            : 'Nothing was created twice. To see if any row is still new, choose the file again.'}
        </Empty>
      </div>
      {invalid.length > 0 && (
        <Card title="Still to enter">
          <ul className="rows">
            {invalid.map(({ line, task, message }) => (
              <li key={line}>
                <b>Line {line}</b>{' '}
                <bdi>{task.reference ?? task.recipientName}</bdi>
                <div className="note">{message}</div>
              </li>
            ))}
          </ul>
        </Card>
      )}
    </>
  );
};

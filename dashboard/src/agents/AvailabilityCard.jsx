import './availabilityCard.css';
import { Button, Text } from '@mantine/core';
import { useAvailabilityChanges } from '../api/agents.js';
import { formatDuration, formatShortTime, formatTime } from '../time.js';
import { Card } from '../widgets/Card.jsx';
import { Loaded } from '../widgets/Loaded.jsx';
import { AvailabilityChip } from './AgentChips.jsx';

const Change = ({ change, next }) => (
  <li className="availability-change">
    <AvailabilityChip agent={change} />
    <div>
      {formatTime(change.at)}
      {change.timeIsApproximate && <b> (approximate)</b>}
      <div className="note">
        {next
          ? `For ${formatDuration(new Date(next.at) - new Date(change.at))}`
          : 'Until now'}
        {change.actor === 'admin'
          ? ' · set by an admin'
          : ` · received ${formatShortTime(change.receivedAt)}`}
      </div>
    </div>
  </li>
);

export const AvailabilityCard = ({ agentId }) => {
  const query = useAvailabilityChanges(agentId);
  const list = changes =>
    changes.length === 0 ? (
      <Text c="dimmed">Has not been Online yet.</Text>
    ) : (
      <>
        <ol className="rows">
          {changes.map((change, index) => (
            <Change key={index} change={change} next={changes[index - 1]} />
          ))}
        </ol>
        {query.hasNextPage && (
          <Button
            variant="subtle"
            loading={query.isFetchingNextPage}
            onClick={() => query.fetchNextPage()}
          >
            Show earlier
          </Button>
        )}
      </>
    );
  return (
    <Card title="Online and Offline times">
      <Loaded query={query}>{list}</Loaded>
    </Card>
  );
};

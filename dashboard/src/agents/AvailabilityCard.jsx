import { Box, Button, Group, Text } from '@mantine/core';
import { useState } from 'react';
import { useAvailabilityChanges } from '../api/agents.js';
import { formatDuration, formatShortTime, formatTime } from '../time.js';
import { Card } from '../widgets/Card.jsx';
import { Loaded } from '../widgets/Loaded.jsx';
import { AvailabilityChip } from './AgentChips.jsx';

const SHOWN_AT_A_TIME = 10;

const Change = ({ change, next }) => (
  <Group component="li" wrap="nowrap" align="flex-start" gap="sm">
    <Box w={84} flex="none">
      <AvailabilityChip agent={change} />
    </Box>
    <div>
      {formatTime(change.at)}
      <div className="note">
        {next
          ? `For ${formatDuration(new Date(next.at) - new Date(change.at))}`
          : 'Until now'}
        {change.actor === 'admin'
          ? ' · set by an admin'
          : ` · received ${formatShortTime(change.receivedAt)}`}
      </div>
    </div>
  </Group>
);

export const AvailabilityCard = ({ agentId }) => {
  const [shown, setShown] = useState(SHOWN_AT_A_TIME);
  const list = changes =>
    changes.length === 0 ? (
      <Text c="dimmed">Has not been Online yet.</Text>
    ) : (
      <>
        <ol className="rows">
          {changes.slice(0, shown).map((change, index) => (
            <Change key={index} change={change} next={changes[index - 1]} />
          ))}
        </ol>
        {changes.length > shown && (
          <Button
            variant="subtle"
            onClick={() => setShown(shown + SHOWN_AT_A_TIME)}
          >
            Show earlier
          </Button>
        )}
      </>
    );
  return (
    <Card title="Online and Offline times">
      <Loaded query={useAvailabilityChanges(agentId)}>{list}</Loaded>
    </Card>
  );
};

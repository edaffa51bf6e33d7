import { Box, Button, Group, Text, ThemeIcon } from '@mantine/core';
import { Smartphone } from 'lucide-react';
import { useState } from 'react';
import { signOutPhone, usePhones } from '../api/agents.js';
import { formatTime } from '../time.js';
import { Card } from '../widgets/Card.jsx';
import { ConfirmDialog } from '../widgets/Dialog.jsx';
import { Loaded } from '../widgets/Loaded.jsx';

const PLATFORMS = new Map([
  ['ios', 'iOS'],
  ['android', 'Android'],
  ['web', 'Browser'],
]);

const nameOf = phone => phone.model ?? 'Unknown phone';

const detailsOf = ({ platform, appVersion, lastSeenAt }) =>
  [
    PLATFORMS.get(platform) ?? platform,
    appVersion && `App ${appVersion}`,
    `Last seen: ${formatTime(lastSeenAt)}`,
  ]
    .filter(Boolean)
    .join(' · ');

export const PhonesCard = ({ agentId }) => {
  const [leaving, setLeaving] = useState(null);
  const list = phones =>
    phones.length === 0 ? (
      <Text c="dimmed">Not signed in on any phone.</Text>
    ) : (
      <ul className="rows">
        {phones.map(phone => (
          <Group component="li" key={phone.id} wrap="nowrap">
            <ThemeIcon variant="light" size={40}>
              <Smartphone size={20} />
            </ThemeIcon>
            <Box flex={1} className="typed">
              {nameOf(phone)}
              <div className="note">{detailsOf(phone)}</div>
            </Box>
            <Button
              variant="subtle"
              aria-label={`Sign out ${nameOf(phone)}`}
              onClick={() => setLeaving(phone)}
            >
              Sign out
            </Button>
          </Group>
        ))}
      </ul>
    );
  return (
    <Card title="Signed-in phones">
      <Loaded query={usePhones(agentId)}>{list}</Loaded>
      {leaving && (
        <ConfirmDialog
          title={`Sign out ${nameOf(leaving)}?`}
          confirmLabel="Sign out"
          onConfirm={() => signOutPhone(agentId, leaving.id)}
          onClose={() => setLeaving(null)}
        >
          <Text>
            It drops its saved tasks as soon as it next reaches the server. If
            someone else may know the password, reset that too.
          </Text>
        </ConfirmDialog>
      )}
    </Card>
  );
};

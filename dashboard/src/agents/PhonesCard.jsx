import { Text } from '@mantine/core';
import { RefreshCw, Smartphone } from 'lucide-react';
import { useState } from 'react';
import { countOf } from '../../../contract/messages.js';
import { dismissUnsent, signOutPhone, usePhones } from '../api/agents.js';
import { formatTime } from '../time.js';
import { Card } from '../widgets/Card.jsx';
import { ConfirmDialog } from '../widgets/Dialog.jsx';
import { IconRow } from '../widgets/IconRow.jsx';
import { Loaded } from '../widgets/Loaded.jsx';

const PLATFORMS = new Map([
  ['ios', 'iOS'],
  ['android', 'Android'],
  ['web', 'Browser'],
]);

const modelOf = phone => phone.model ?? 'Unknown phone';

const numberOf = phone => phone.number ?? phone.sessionNumber;

// Two phones of one model, in either list, also get the number that the app's
// Profile shows. A count from before 1.1 has none.
const withNames = (phones, { sessions, unsent }) =>
  phones.map(phone => {
    const [model, number] = [modelOf(phone), numberOf(phone)];
    const hasTwin = [...sessions, ...unsent].some(
      other => modelOf(other) === model && numberOf(other) !== number,
    );
    const name = hasTwin && number ? `${model} (sign-in ${number})` : model;
    return { ...phone, name };
  });

const line = (...parts) => parts.filter(Boolean).join(' · ');

const sessionNotes = ({ platform, appVersion, createdAt, lastSeenAt }) => [
  line(
    PLATFORMS.get(platform) ?? platform,
    appVersion && `App ${appVersion}`,
    `Last seen: ${formatTime(lastSeenAt)}`,
  ),
  `Signed in: ${formatTime(createdAt)}`,
];

const reportNotes = ({ waiting, stuck, reportedAt }) => [
  line(`${countOf(waiting, 'change')} waiting`, stuck > 0 && `${stuck} stuck`),
  `Reported: ${formatTime(reportedAt)}`,
];

const UnsentWorkCard = ({ agentId, phones }) => {
  const [dismissing, setDismissing] = useState(null);
  return (
    <Card title="Unsent work">
      <Text c="dimmed" size="sm">
        It arrives once the agent is signed in on that phone, with signal.
      </Text>
      <ul className="rows">
        {withNames(phones.unsent, phones).map(report => (
          <IconRow
            key={report.id}
            icon={RefreshCw}
            tone="warning"
            name={report.name}
            notes={reportNotes(report)}
            action="Dismiss"
            onAction={() => setDismissing(report)}
          />
        ))}
      </ul>
      {dismissing && (
        <ConfirmDialog
          title={`Stop counting the work on ${dismissing.name}?`}
          confirmLabel="Dismiss"
          tone="primary"
          onConfirm={() => dismissUnsent(agentId, dismissing.id)}
          onClose={() => setDismissing(null)}
        >
          <Text>
            This is for a phone that is lost or wiped. Nothing is deleted, and
            the count returns if the phone reports again.
          </Text>
        </ConfirmDialog>
      )}
    </Card>
  );
};

export const PhonesCard = ({ agentId }) => {
  const query = usePhones(agentId);
  const [signingOut, setSigningOut] = useState(null);
  const list = ({ sessions }) =>
    sessions.length === 0 ? (
      <Text c="dimmed">Not signed in on any phone.</Text>
    ) : (
      <ul className="rows">
        {withNames(sessions, query.data).map(session => (
          <IconRow
            key={session.id}
            icon={Smartphone}
            name={session.name}
            notes={sessionNotes(session)}
            action="Sign out"
            onAction={() => setSigningOut(session)}
          />
        ))}
      </ul>
    );
  return (
    <>
      {query.data?.unsent.length > 0 && (
        <UnsentWorkCard agentId={agentId} phones={query.data} />
      )}
      <Card title="Signed-in phones">
        <Loaded query={query}>{list}</Loaded>
      </Card>
      {signingOut && (
        <ConfirmDialog
          title={`Sign out ${signingOut.name}?`}
          confirmLabel="Sign out"
          onConfirm={() => signOutPhone(agentId, signingOut.id)}
          onClose={() => setSigningOut(null)}
        >
          <Text>
            It drops its saved tasks as soon as it next reaches the server.
            {query.data?.sessions.length === 1 &&
              ' It is their only phone, so they go Offline.'}{' '}
            If someone else may know the password, reset that too.
          </Text>
        </ConfirmDialog>
      )}
    </>
  );
};

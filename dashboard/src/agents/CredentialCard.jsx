import './credentialCard.css';
import { Box, Button, Group, Stack, Text } from '@mantine/core';
import { useClipboard } from '@mantine/hooks';
import { Check, Copy, Printer } from 'lucide-react';
import { QRCodeSVG } from 'qrcode.react';
import { createPortal } from 'react-dom';
import {
  BROWSER_APP_PATH,
  browserSignInLink,
  HOME_SCREEN_STEPS,
  signInLink,
} from '../../../contract/signInLink.js';
import { useAdmin } from '../api/account.js';
import { Notice } from '../widgets/Notice.jsx';
import { addressWarning } from './addressWarning.js';

const phoneApp = (loginId, downloadUrl) => ({
  address: { label: 'Get the app', value: downloadUrl },
  link: signInLink(loginId),
  steps: [],
  warning: null,
});

// It is served from the same address as this dashboard.
const browserApp = (loginId, location) => ({
  address: { label: 'Open the app', value: location.origin + BROWSER_APP_PATH },
  link: browserSignInLink(location.origin, loginId),
  steps: [
    'Add the app to your home screen, then open it from there and sign in.',
    ...Object.entries(HOME_SCREEN_STEPS).map(step => step.join(': ')),
  ],
  warning: addressWarning(location),
});

export const CredentialCard = ({ agent, password, onDone }) => {
  const { companyName, appDownloadUrl } = useAdmin().data ?? {};
  const clipboard = useClipboard();
  const app = appDownloadUrl
    ? phoneApp(agent.loginId, appDownloadUrl)
    : browserApp(agent.loginId, window.location);
  const heading = `Fleet Field sign-in for ${companyName}`;
  const lines = [
    { label: 'Login ID', value: agent.loginId, className: 'secret' },
    { label: 'Temporary password', value: password, className: 'secret' },
    app.address,
  ];
  const asText = [
    heading,
    agent.name,
    ...lines.map(({ label, value }) => `${label}: ${value}`),
    ...app.steps,
  ].join('\n');

  const card = (
    <section className="credential-card" aria-label="Sign-in card">
      <Box flex="1 1 240px" miw={0} className="typed">
        <div className="note">{heading}</div>
        <Text fz={20} fw={700}>
          {agent.name}
        </Text>
        <dl>
          {lines.map(({ label, value, className }) => (
            <div key={label}>
              <dt className="note">{label}</dt>
              <dd className={className}>{value}</dd>
            </div>
          ))}
        </dl>
      </Box>
      <Box w={152} ta="center" className="note">
        <QRCodeSVG
          value={app.link}
          size={152}
          marginSize={4}
          title="QR code that fills in the login ID"
        />
        Scan to open the app with this login ID
      </Box>
      {app.steps.length > 0 && (
        <div className="steps">
          {app.steps.map(step => (
            <div key={step}>{step}</div>
          ))}
        </div>
      )}
    </section>
  );

  return (
    <Stack>
      <Notice tone="primary">
        The password is shown only now. Copy or print the card before you close
        it.
      </Notice>
      {agent.active === false && (
        <Notice tone="warning">
          This agent is disabled, and cannot sign in until you enable them.
        </Notice>
      )}
      {app.warning && <Notice tone="warning">{app.warning}</Notice>}
      {card}
      {createPortal(<div className="print-only">{card}</div>, document.body)}
      {clipboard.error && (
        <Notice tone="danger">
          The browser would not copy. Select the text and copy it by hand.
        </Notice>
      )}
      <Group gap={8}>
        <Button
          variant="default"
          leftSection={
            clipboard.copied ? <Check size={18} /> : <Copy size={18} />
          }
          onClick={() => clipboard.copy(asText)}
          autoFocus
        >
          {clipboard.copied ? 'Copied' : 'Copy'}
        </Button>
        <Button
          variant="default"
          leftSection={<Printer size={18} />}
          onClick={() => window.print()}
        >
          Print
        </Button>
        <Button ml="auto" onClick={onDone}>
          Done
        </Button>
      </Group>
    </Stack>
  );
};

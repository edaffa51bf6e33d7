import { Box } from '@mantine/core';
import { QRCodeSVG } from 'qrcode.react';
import {
  BROWSER_APP_PATH,
  browserSignInLink,
  HOME_SCREEN_STEPS,
  signInLink,
} from '../../../contract/signInLink.js';
import { useAdmin } from '../api/account.js';
import { SignInCard } from '../credentials/SignInCard.jsx';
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
  const { appDownloadUrl } = useAdmin().data ?? {};
  const app = appDownloadUrl
    ? phoneApp(agent.loginId, appDownloadUrl)
    : browserApp(agent.loginId, window.location);
  return (
    <SignInCard
      name={agent.name}
      lines={[
        { label: 'Login ID', value: agent.loginId, className: 'secret' },
        { label: 'Temporary password', value: password, className: 'secret' },
        app.address,
      ]}
      steps={app.steps}
      aside={
        <Box w={152} ta="center" className="note">
          <QRCodeSVG
            value={app.link}
            size={152}
            marginSize={4}
            title="QR code that fills in the login ID"
          />
          Scan to open the app with this login ID
        </Box>
      }
      onDone={onDone}
    >
      {!agent.active && (
        <Notice tone="warning">
          This agent is disabled, and cannot sign in until you enable them.
        </Notice>
      )}
      {app.warning && <Notice tone="warning">{app.warning}</Notice>}
    </SignInCard>
  );
};

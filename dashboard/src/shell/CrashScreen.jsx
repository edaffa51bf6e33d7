import { Button } from '@mantine/core';
import { CircleAlert } from 'lucide-react';
import { Empty } from '../widgets/Empty.jsx';

// Also shown for a page whose code is gone because the server was upgraded.
export const CrashScreen = () => (
  <main role="alert">
    <Empty
      icon={CircleAlert}
      tone="danger"
      title="This page could not be shown"
      action={<Button onClick={() => location.reload()}>Reload</Button>}
    >
      Check the network, then reload. Everything that you saved is safe.
    </Empty>
  </main>
);

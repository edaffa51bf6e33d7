import { Button } from '@mantine/core';
import { CircleAlert } from 'lucide-react';
import { Component } from 'react';
import { Empty } from '../widgets/Empty.jsx';

// Also catches a page whose code is gone because the server was upgraded.
export class CrashScreen extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    if (!this.state.hasCrashed) {
      return this.props.children;
    }
    return (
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
  }
}

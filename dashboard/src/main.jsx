import '@fontsource/inter/400.css';
import '@fontsource/inter/600.css';
import '@fontsource/inter/700.css';
import '@mantine/core/styles.layer.css';
import './theme/base.css';
import './theme/controls.css';
import './theme/header.css';
import './theme/layout.css';
import { MantineProvider } from '@mantine/core';
import { QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { ErrorBoundary } from 'react-error-boundary';
import { Router } from 'wouter';
import { config } from 'zod';
import { queryClient } from './api/queryClient.js';
import { App } from './shell/App.jsx';
import { CrashScreen } from './shell/CrashScreen.jsx';
import { paletteVariables, theme } from './theme/theme.js';
import { guardDoubleClicks } from './widgets/guardDoubleClicks.js';

// The content security policy forbids eval. Schemas load later, with the pages.
config({ jitless: true });
guardDoubleClicks();

createRoot(document.getElementById('root')).render(
  <MantineProvider
    theme={theme}
    cssVariablesResolver={paletteVariables}
    defaultColorScheme="auto"
  >
    <ErrorBoundary FallbackComponent={CrashScreen}>
      <QueryClientProvider client={queryClient}>
        <Router base="/dashboard">
          <App />
        </Router>
      </QueryClientProvider>
    </ErrorBoundary>
  </MantineProvider>,
);

import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, StyleSheet } from 'react-native';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import { device } from './Device/index.js';
import { KeyboardProvider } from './Device/keyboard';
import { GestureRoot } from './Device/sheets';
import { RuntimeProvider } from './Hooks/runtime.js';
import { Routes } from './Routes.js';
import { CrashScreen } from './Screens/Startup/CrashScreen.js';
import { PaletteProvider } from './Theme/theme.js';
import { DoubleTapGuard } from './Widgets/DoubleTapGuard.js';
import { ToastHost } from './Widgets/Toast.js';
import { createRuntime } from './Workflows/createRuntime.js';

const styles = StyleSheet.create({ fill: { flex: 1 } });

// Sync starts with the process and not with a screen, since Android can run the
// app with none. It also outlives a screen's crash.
const runtime = createRuntime({ device });
runtime.account.start();

const Root = () => (
  <GestureRoot style={styles.fill}>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        <PaletteProvider>
          <RuntimeProvider runtime={runtime}>
            <StatusBar barStyle="light-content" />
            <DoubleTapGuard>
              <ErrorBoundary
                FallbackComponent={CrashScreen}
                onError={error => device.reportError(error)}
              >
                <Routes />
              </ErrorBoundary>
              <ToastHost />
            </DoubleTapGuard>
          </RuntimeProvider>
        </PaletteProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  </GestureRoot>
);

export default Root;

import { useEffect, useState } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { resumeDeployment } from './api/deployment';
import { watchConnection } from './api/online';
import { resumeSession, suspendSession } from './api/session';
import { ErrorBoundary } from './components/ErrorBoundary';
import { KeyboardRoot } from './components/KeyboardScroll';
import { SessionSwitch } from './navigation/SessionSwitch';
import { watchLinks } from './navigation/waitingLink';
import { colors } from './theme/tokens';

/** Start-up reads the device and nothing else, so it never waits on the network. */
function useStarted() {
  const [started, setStarted] = useState(false);
  useEffect(watchConnection, []);
  useEffect(watchLinks, []);
  useEffect(() => {
    const deployment = resumeDeployment();
    // A keychain that cannot be read leaves the user at Sign-in.
    Promise.allSettled([deployment, resumeSession()]).then(() => setStarted(true));
    return () => {
      suspendSession();
      deployment.then((stop) => stop());
    };
  }, []);
  return started;
}

export default function App() {
  const started = useStarted();
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.app}>
      <StatusBar barStyle="light-content" />
      <KeyboardRoot>
        <ErrorBoundary>{started && <SessionSwitch />}</ErrorBoundary>
      </KeyboardRoot>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ app: { backgroundColor: colors.page } });

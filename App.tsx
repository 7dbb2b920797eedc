import type { ReactElement } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/common/ErrorBoundary';
import { colors } from './src/constants/theme';
import { AccessProvider } from './src/contexts/AccessContext';
import { AppStateProvider } from './src/contexts/AppStateContext';
import { ServicesContext } from './src/contexts/ServicesContext';
import { ToastProvider } from './src/contexts/ToastContext';
import { AppRoot } from './src/navigations/AppRoot';
import type { Services } from './src/services/Services';

export function App({ services }: { services: Services }): ReactElement {
  async function handleLaunchError(): Promise<string> {
    await services.deviceShell.hideSplashScreen();
    return "Kithmap couldn't start. Your ecomaps have not been changed.";
  }

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar barStyle="dark-content" />
        <ServicesContext value={services}>
          <ErrorBoundary handleError={handleLaunchError}>
            <ToastProvider>
              <AppStateProvider>
                <AccessProvider>
                  <AppRoot />
                </AccessProvider>
              </AppStateProvider>
            </ToastProvider>
          </ErrorBoundary>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.SURFACE },
});

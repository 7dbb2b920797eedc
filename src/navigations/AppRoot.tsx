import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ErrorBoundary } from '../components/common/ErrorBoundary';
import { useLibrary } from '../contexts/AppStateContext';
import { useServices } from '../contexts/ServicesContext';
import { useLibraryLifecycle } from '../hooks/useLibraryLifecycle';
import { RootNavigator } from './RootNavigator';

/** The screens, below a boundary that saves pending edits when one of them fails to render. */
export function AppRoot(): ReactElement {
  const library = useLibrary();
  const { deviceShell } = useServices();
  useLibraryLifecycle();

  async function handleError(): Promise<string> {
    await Promise.all([library.flush(), deviceShell.hideSplashScreen()]);
    return 'Kithmap had to close this screen. Your ecomaps and your latest changes are kept.';
  }

  return (
    <ErrorBoundary handleError={handleError}>
      <NavigationContainer onReady={() => deviceShell.hideSplashScreen()}>
        <RootNavigator />
      </NavigationContainer>
    </ErrorBoundary>
  );
}

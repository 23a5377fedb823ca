import {useEffect, type ReactNode} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SessionProvider} from '../../features/auth';
import {
  configureApiClient,
  monitorAppState,
  monitorConnectivity,
} from '../../services/api';
import {usePlatformServices} from '../../services/platform';
import {QueryProvider} from './QueryProvider';

interface RootProvidersProps {
  children: ReactNode;
}

export function RootProviders({children}: RootProvidersProps) {
  const {apiBaseUrl, connectivity} = usePlatformServices();

  // Runs before any query, because SessionProvider renders its children asynchronously.
  useEffect(() => {
    configureApiClient(apiBaseUrl);
    monitorConnectivity(connectivity);
    monitorAppState();
  }, [apiBaseUrl, connectivity]);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <SessionProvider>
          <QueryProvider>{children}</QueryProvider>
        </SessionProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

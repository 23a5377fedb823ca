// Registers the instance that useTranslation reads; Metro defers a named import until its first use.
import './src/i18n';
import {ErrorBoundary} from './src/app/components/ErrorBoundary';
import {useLinkingOptions} from './src/app/hooks/useLinkingOptions';
import {RootNavigator} from './src/app/navigation/RootNavigator';
import {RootProviders} from './src/app/providers/RootProviders';
import {
  PlatformServicesProvider,
  type PlatformServices,
} from './src/services/platform';

interface AppProps {
  services: PlatformServices;
}

export function App({services}: AppProps) {
  const linking = useLinkingOptions();

  return (
    <PlatformServicesProvider services={services}>
      <ErrorBoundary onError={services.crashReports.recordError}>
        <RootProviders>
          <RootNavigator linking={linking} />
        </RootProviders>
      </ErrorBoundary>
    </PlatformServicesProvider>
  );
}

import {AppRegistry} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {App} from './App';
import {name as appName} from './app.json';
import {displayMissedNotifications} from './src/app/displayMissedNotifications';
import {registerHeadlessFetch} from './src/services/native/backgroundFetch.service';
import {getBuildSetting} from './src/services/native/buildSettings.service';
import {createCrashReportService} from './src/services/native/crashReports.service';
import {createNativeServices} from './src/services/native/createNativeServices';
import {createIdentityService} from './src/services/native/identity.service';

const services = createNativeServices({
  crashReports: createCrashReportService(),
  apiBaseUrl: getBuildSetting('API_BASE_URL').replace(/\/+$/, ''),
  identity: createIdentityService(),
});

function ReleaseApp() {
  return (
    <SafeAreaProvider>
      <App services={services} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => ReleaseApp);
registerHeadlessFetch(() => displayMissedNotifications(services));

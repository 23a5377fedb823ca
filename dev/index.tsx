import {AppRegistry} from 'react-native';
import Config from 'react-native-config';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {App} from '../App';
import {name as appName} from '../app.json';
import {displayMissedNotifications} from '../src/app/displayMissedNotifications';
import {registerHeadlessFetch} from '../src/services/native/backgroundFetch.service';
import {createNativeServices} from '../src/services/native/createNativeServices';
import {createTestIdentityService} from './testLogins/createTestIdentityService';

const apiBaseUrl =
  Config.DEV_API_BASE_URL?.replace(/\/+$/, '') || 'http://127.0.0.1:8000';

const services = createNativeServices({
  apiBaseUrl,
  identity: createTestIdentityService(apiBaseUrl),
  crashReports: {recordError: error => console.error(error)},
});

function DebugApp() {
  return (
    <SafeAreaProvider>
      <App services={services} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => DebugApp);
registerHeadlessFetch(() => displayMissedNotifications(services));

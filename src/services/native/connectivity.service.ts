import NetInfo from '@react-native-community/netinfo';
import type {ConnectivityService} from '../platform';

export function createConnectivityService(): ConnectivityService {
  // The default reachability check polls a Google host. Failed API calls reveal an unreachable server.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    // isConnected is null while the state is unknown.
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}

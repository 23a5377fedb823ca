import NetInfo from '@react-native-community/netinfo';
import {createConnectivityService} from '../../../src/services/native/connectivity.service';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

it.each([
  {isConnected: true, expectedIsOnline: true},
  {isConnected: null, expectedIsOnline: true},
  {isConnected: false, expectedIsOnline: false},
])(
  'reports isOnline=$expectedIsOnline when isConnected is $isConnected',
  ({isConnected, expectedIsOnline}) => {
    jest
      .mocked(NetInfo.addEventListener)
      .mockImplementation(callback =>
        callback({isConnected, isInternetReachable: false}),
      );
    const listener = jest.fn();

    createConnectivityService().subscribe(listener);

    expect(listener).toHaveBeenCalledWith(expectedIsOnline);
  },
);

it('disables the reachability requests to a third-party host', () => {
  createConnectivityService();

  const [{reachabilityShouldRun}] = jest.mocked(NetInfo.configure).mock
    .lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

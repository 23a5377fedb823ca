import {screen, waitFor} from '@testing-library/react-native';
import {Text} from 'react-native';
import {useFirmConfig} from '../../src/shared/hooks/useFirmConfig';
import {
  advanceTime,
  apiCalls,
  buildConfig,
  createErrorResponse,
  createFakeServices,
  emitLiveEvent,
  getApiCalls,
  mockApi,
  renderApp,
  renderComponent,
  restoreApi,
  setOnline,
  store,
} from '../support';

const TAB_NAME_PATTERN = /^(Home|Requests|Contracts|Jobs|Map|Manage|Account)$/;

function getTabNames() {
  return screen
    .getAllByRole('button', {name: TAB_NAME_PATTERN})
    .filter(button => button.props.accessibilityState.selected !== undefined)
    .map(tab => tab.props.accessibilityLabel);
}

function FirmClock() {
  const {currentDate, currentTime} = useFirmConfig();
  return <Text>{`${currentDate} ${currentTime.slice(11, 16)}`}</Text>;
}

describe('tabs', () => {
  it.each([
    ['customer', ['Home', 'Requests', 'Contracts', 'Account']],
    ['engineer', ['Jobs', 'Account']],
    ['dispatcher', ['Jobs', 'Map', 'Account']],
    ['manager', ['Jobs', 'Map', 'Manage', 'Account']],
  ] as const)('shows a %s the tabs %j', async (role, expectedNames) => {
    await renderApp({role});

    expect(getTabNames()).toEqual(expectedNames);
  });

  it('replaces the tabs when the role changes', async () => {
    await renderApp();
    store.currentUser.role = 'engineer';

    await emitLiveEvent({type: 'account_changed'});

    await waitFor(() => expect(getTabNames()).toEqual(['Jobs', 'Account']));
  });

  it("uses the user's locale instead of the device's", async () => {
    await renderApp({profile: {locale: 'es'}});

    expect(screen.getByRole('button', {name: 'Cuenta'})).toBeVisible();
  });
});

describe('launch', () => {
  it('opens the account on Retry after a server error', async () => {
    mockApi('getConfig', () => createErrorResponse(500, 'internal_error'));
    const {user} = await renderApp();
    const retryButton = await screen.findByRole('button', {name: 'Retry'});
    restoreApi();

    await user.press(retryButton);

    expect(await screen.findByRole('button', {name: 'Account'})).toBeVisible();
  });

  it('opens the account when an unreachable server returns', async () => {
    store.isReachable = false;
    await renderApp();

    store.isReachable = true;

    expect(await screen.findByRole('button', {name: 'Account'})).toBeVisible();
  });
});

describe("firm's clock", () => {
  it("changes the date at the firm's midnight while offline", async () => {
    jest.setSystemTime(new Date('2027-04-12T23:59:00+05:30'));
    const {services} = await renderComponent(<FirmClock />);
    await setOnline(services, false);

    await advanceTime(61_000);

    expect(screen.getByText('2027-04-13 00:00')).toBeVisible();
  });

  it('refetches at midnight', async () => {
    jest.setSystemTime(new Date('2027-04-12T23:59:00+05:30'));
    await renderComponent(<FirmClock />);
    apiCalls.splice(0);

    await advanceTime(61_000);

    await waitFor(() => expect(getApiCalls('getConfig')).toHaveLength(1));
  });

  it.each(['2030-01-31T22:15:00.123456-08:00', '2030-01-31T22:15:00Z'])(
    "follows the server's time %s when the device's clock is wrong",
    async currentTime => {
      mockApi('getConfig', () => ({...buildConfig(), currentTime}));
      await renderComponent(<FirmClock />);

      await advanceTime(61_000);

      expect(screen.getByText('2030-01-31 22:16')).toBeVisible();
    },
  );
});

describe('error boundary', () => {
  const renderError = new Error('Render failed');
  let consoleError;

  // React logs each error that a boundary catches.
  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error').mockImplementation();
  });
  afterEach(() => consoleError.mockRestore());

  function renderCrashingApp() {
    const services = createFakeServices();
    services.identity.SignInButton = () => {
      throw renderError;
    };
    return renderApp({isSignedIn: false, services});
  }

  it('reports a render error', async () => {
    const {services} = await renderCrashingApp();

    expect(services.crashReports.recordedErrors).toEqual([renderError]);
  });

  it('renders the app again on Restart', async () => {
    const {user, services} = await renderCrashingApp();
    services.identity = createFakeServices().identity;

    await user.press(screen.getByRole('button', {name: 'Restart Coolside'}));

    expect(await screen.findByRole('button', {name: 'Sign in'})).toBeVisible();
  });

  it('recovers on Restart when a cached response causes the error', async () => {
    const {user, services, restartApp} = await renderApp();
    await advanceTime(2_000);
    const {items} = services.cacheStorage;
    items.set(
      'queries',
      items.get('queries').replace('"currentTime"', '"renamedField"'),
    );
    await restartApp();

    await user.press(screen.getByRole('button', {name: 'Restart Coolside'}));

    expect(await screen.findByRole('button', {name: 'Account'})).toBeVisible();
  });
});

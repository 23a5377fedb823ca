import {
  createNavigationContainerRef,
  type InitialState,
} from '@react-navigation/native';
import {
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import type {ReactElement, ReactNode} from 'react';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {App} from '../../App';
import {createFakeServices, type FakeServices} from '../../dev/fakes';
import {buildUser, store} from '../../dev/fakes/api';
import {NavigationRoot} from '../../src/app/navigation/NavigationRoot';
import {RootNavigator} from '../../src/app/navigation/RootNavigator';
import {SignedInStack} from '../../src/app/navigation/SignedInStack';
import {Stack, STACK_SCREEN_OPTIONS} from '../../src/app/navigation/Stack';
import {AccountProvider} from '../../src/app/providers/AccountProvider';
import {RootProviders} from '../../src/app/providers/RootProviders';
import {useSession} from '../../src/features/auth';
import {saveSession} from '../../src/features/auth/session/session';
import type {Role, UserRead} from '../../src/services/api';
import {PlatformServicesProvider} from '../../src/services/platform';
import type {RouteName, StackParamList} from '../../src/shared/navigation';
import {advanceTime} from './device';

interface RenderOptions {
  role?: Role;
  /** Overrides fields of the user. */
  profile?: Partial<UserRead>;
  isSignedIn?: boolean;
  services?: FakeServices;
}

const SAFE_AREA_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, bottom: 24, left: 0, right: 0},
};
const FIRST_RESYNC_MS = 200;
const CACHE_WRITE_MS = 2_000;

let launchedServices: FakeServices | undefined;

// A push registration outlives the React tree, as it does on a phone.
afterEach(() => launchedServices?.push.unregister());

async function launchApp(app: ReactElement, services: FakeServices) {
  launchedServices = services;
  services.splash.isVisible = true;
  render(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      {app}
    </SafeAreaProvider>,
  );
  await waitFor(() => {
    expect(services.splash.isVisible).toBe(false);
    expect(screen.queryAllByTestId('launch-spinner').length).toBe(0);
  });
  // Every query refetches once the socket connects; a test starts after that.
  await advanceTime(FIRST_RESYNC_MS);
}

async function renderWithSession(
  createApp: (services: FakeServices) => ReactElement,
  {
    role,
    profile,
    isSignedIn = true,
    services = createFakeServices(),
  }: RenderOptions = {},
) {
  store.currentUser = buildUser({role, ...profile});
  if (isSignedIn) {
    const userId = store.currentUser.id;
    await saveSession(services, {token: `token-${userId}`, userId});
  }
  await launchApp(createApp(services), services);

  /** A cold start with the same device storage. */
  async function restartApp() {
    await advanceTime(CACHE_WRITE_MS);
    screen.unmount();
    await launchApp(createApp(services), services);
  }

  return {
    services,
    user: userEvent.setup({advanceTimers: advanceTime}),
    restartApp,
  };
}

function AccountScope({children}: {children: ReactNode}) {
  const {session} = useSession();
  return session ? (
    <AccountProvider session={session}>{children}</AccountProvider>
  ) : (
    <RootNavigator />
  );
}

async function renderNavigator(
  navigator: ReactElement,
  options?: RenderOptions,
  initialState?: InitialState,
) {
  const navigation = createNavigationContainerRef<StackParamList>();
  const result = await renderWithSession(
    services => (
      <PlatformServicesProvider services={services}>
        <RootProviders>
          <AccountScope>
            <NavigationRoot ref={navigation} initialState={initialState}>
              {navigator}
            </NavigationRoot>
          </AccountScope>
        </RootProviders>
      </PlatformServicesProvider>
    ),
    options,
  );
  return {...result, navigation};
}

/** Renders the whole app, by default signed in as a customer. */
export function renderApp(options?: RenderOptions) {
  return renderWithSession(services => <App services={services} />, options);
}

/** Renders the app's stack at the route `name`, above the Account tab, which every role has. */
export function renderScreen<Name extends RouteName>(
  name: Name,
  params?: StackParamList[Name],
  options?: RenderOptions,
) {
  const tabRoutes =
    name === 'Tabs' ? [] : [{name: 'Tabs', params: {screen: 'Account'}}];
  return renderNavigator(<SignedInStack />, options, {
    routes: [...tabRoutes, {name, params}],
  });
}

/** Renders `element` as the only screen, inside the app's providers. */
export function renderComponent(
  element: ReactElement,
  options?: RenderOptions,
) {
  return renderNavigator(
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs">{() => element}</Stack.Screen>
    </Stack.Navigator>,
    options,
  );
}

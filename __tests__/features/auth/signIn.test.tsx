import {screen} from '@testing-library/react-native';
import {
  createErrorResponse,
  createFakeServices,
  getApiCalls,
  mockApi,
  renderApp,
  setOnline,
} from '../../support';

const getSignInButton = () => screen.getByRole('button', {name: 'Sign in'});

it('opens the tabs after sign-in', async () => {
  const {user} = await renderApp({isSignedIn: false});

  await user.press(getSignInButton());

  expect(await screen.findByRole('button', {name: 'Contracts'})).toBeVisible();
});

it("sends the credential with the device's first supported language", async () => {
  const services = createFakeServices();
  services.languages.languageTags = ['de-DE', 'fr-CA', 'en-GB'];
  services.identity.signInResult = {identityToken: 'jwt', nonce: 'raw-nonce'};
  const {user} = await renderApp({isSignedIn: false, services});

  await user.press(getSignInButton());

  await screen.findByRole('button', {name: 'Account'});
  expect(getApiCalls('createSession')[0].body).toEqual({
    identityToken: 'jwt',
    nonce: 'raw-nonce',
    locale: 'fr',
  });
});

it('stays signed in after a restart', async () => {
  const {user, restartApp} = await renderApp({isSignedIn: false});
  await user.press(getSignInButton());
  await screen.findByRole('button', {name: 'Account'});

  await restartApp();

  expect(await screen.findByRole('button', {name: 'Account'})).toBeVisible();
});

it('shows a message when the server refuses the identity token', async () => {
  mockApi('createSession', () =>
    createErrorResponse(401, 'invalid_identity_token'),
  );
  const {user} = await renderApp({isSignedIn: false});

  await user.press(getSignInButton());

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'We could not verify your sign-in. Please try again.',
  );
});

it('shows a message when the identity provider fails', async () => {
  const {user, services} = await renderApp({isSignedIn: false});
  services.identity.signInResult = new Error('Play Services are unavailable');

  await user.press(getSignInButton());

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Sign-in did not finish. Please try again.',
  );
});

it('asks for a connection when offline', async () => {
  const {services} = await renderApp({isSignedIn: false});

  await setOnline(services, false);

  expect(screen.getByText('Connect to the internet to sign in.')).toBeVisible();
});

it.each([
  ['Help', 'http://api.coolside.test/help?locale=en'],
  ['Privacy', 'http://api.coolside.test/privacy?locale=en'],
])('opens the %s page while signed out', async (name, expectedUrl) => {
  const {user} = await renderApp({isSignedIn: false});

  await user.press(screen.getByRole('button', {name}));

  expect(await screen.findByText(expectedUrl)).toBeVisible();
});

import {act, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {renderApp, seedServiceRequest, waitForSocket} from '../support';
import {emitMockEvent} from '../support/emitMockEvent';

const DESCRIPTION = 'The bedroom unit rattles at night.';

function seedRequestLink() {
  const {id} = seedServiceRequest({description: DESCRIPTION});
  return `coolside://requests/${id}`;
}

async function openLink(url: string) {
  await act(async () => emitMockEvent(Linking.addEventListener, {url}));
}

afterEach(() => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
});

it.each(['customer', 'engineer', 'dispatcher'] as const)(
  'opens the request whose link launched the app of a %s',
  async role => {
    jest.mocked(Linking.getInitialURL).mockResolvedValue(seedRequestLink());

    await renderApp({role});

    expect(await screen.findByText(DESCRIPTION)).toBeOnTheScreen();
  },
);

it('opens a link while the app is running', async () => {
  await renderApp();

  await openLink(seedRequestLink());

  expect(await screen.findByText(DESCRIPTION)).toBeOnTheScreen();
});

it('opens a link after sign-in when it arrived while signed out', async () => {
  const {user} = await renderApp({isSignedIn: false});
  await openLink(seedRequestLink());

  await user.press(screen.getByText('Sign in'));

  expect(await screen.findByText(DESCRIPTION)).toBeOnTheScreen();
});

it('does not reopen the launch link after a later sign-in', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(seedRequestLink());
  const {user} = await renderApp();
  const socket = await waitForSocket();
  await act(async () => socket.close(4401));

  await user.press(screen.getByText('Sign in'));

  await screen.findByRole('button', {name: 'Account'});
  expect(screen.queryByRole('button', {name: 'Back'})).toBeNull();
});

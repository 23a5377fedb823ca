import {act, screen, waitFor} from '@testing-library/react-native';
import {
  advanceTime,
  createErrorResponse,
  emitLiveEvent,
  getApiCalls,
  getOpenSockets,
  mockApi,
  renderApp,
  setOnline,
  store,
  waitForSocket,
} from '../../support';

const SESSION_ENDED_MESSAGE =
  'Your session has ended. Sign in again to continue.';
const NEW_USER = {profile: {name: '', phone: ''}};
const DELETED_USER = {
  profile: {deletionRequestedAt: '2027-04-10T18:30:00+05:30'},
};

const findButton = (name: string) => screen.findByRole('button', {name});

describe('first sign-in', () => {
  it('saves the trimmed name and the phone number in E.164', async () => {
    const {user} = await renderApp(NEW_USER);

    await user.paste(screen.getByLabelText('Full name'), ' मीरा ');
    await user.paste(screen.getByLabelText('Phone number'), '098450-12345');
    await user.press(await findButton('Continue'));

    await findButton('Account');
    expect(store.currentUser).toMatchObject({
      name: 'मीरा',
      phone: '+919845012345',
    });
  });

  it('sends nothing when the phone number is incomplete', async () => {
    const {user} = await renderApp(NEW_USER);

    await user.paste(screen.getByLabelText('Full name'), 'Meera Rao');
    await user.paste(screen.getByLabelText('Phone number'), '98450');
    await user.press(await findButton('Continue'));

    expect(await screen.findByRole('alert')).toHaveTextContent(/number/);
    expect(getApiCalls('updateMe')).toEqual([]);
  });

  it('keeps the input when saving fails', async () => {
    mockApi('updateMe', () => createErrorResponse(500, 'internal_error'));
    const {user} = await renderApp(NEW_USER);

    await user.paste(screen.getByLabelText('Full name'), 'Meera Rao');
    await user.paste(screen.getByLabelText('Phone number'), '9845012345');
    await user.press(await findButton('Continue'));

    await findButton('Retry');
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Meera Rao');
  });

  it("prefills the identity provider's name", async () => {
    const {user, services} = await renderApp({...NEW_USER, isSignedIn: false});
    services.identity.signInResult = {identityToken: 'jwt', name: 'Asha Iyer'};

    await user.press(await findButton('Sign in'));

    expect(await screen.findByLabelText('Full name')).toHaveDisplayValue(
      'Asha Iyer',
    );
  });
});

describe('pending deletion', () => {
  it('shows the date of the request instead of the tabs', async () => {
    await renderApp(DELETED_USER);

    expect(screen.getByText(/You asked on 10 Apr\./)).toBeVisible();
    expect(screen.queryByRole('button', {name: 'Contracts'})).toBeNull();
  });

  it('opens the tabs when the request is withdrawn', async () => {
    const {user} = await renderApp(DELETED_USER);

    await user.press(await findButton('Keep my account'));

    expect(await findButton('Contracts')).toBeVisible();
  });
});

describe('sign-out', () => {
  it("revokes the server's session", async () => {
    const {user} = await renderApp(NEW_USER);

    await user.press(await findButton('Sign out'));

    await waitFor(() => expect(getApiCalls('deleteSession')).toHaveLength(1));
    expect(getApiCalls('deleteSession')[0].headers.get('Authorization')).toBe(
      'Bearer token-customer',
    );
  });

  it('leaves nothing in storage, even offline', async () => {
    const {user, services} = await renderApp(NEW_USER);
    await setOnline(services, false);

    await user.press(await findButton('Sign out'));
    await advanceTime(5_000);

    expect([
      ...services.secureStorage.items,
      ...services.cacheStorage.items,
    ]).toEqual([]);
  });

  it('closes the socket', async () => {
    const {user} = await renderApp(NEW_USER);
    await waitForSocket();

    await user.press(await findButton('Sign out'));
    await advanceTime(60_000);

    expect(getOpenSockets()).toEqual([]);
  });
});

describe('expired session', () => {
  it('returns to Sign-in with an explanation after a 401', async () => {
    await renderApp();
    mockApi('getMe', () => createErrorResponse(401, 'unauthorized'));

    await emitLiveEvent({type: 'account_changed'});

    expect(await screen.findByText(SESSION_ENDED_MESSAGE)).toBeVisible();
  });

  it('returns to Sign-in with an explanation when the socket closes with 4401', async () => {
    await renderApp();
    const socket = await waitForSocket();

    await act(async () => socket.close(4401));

    expect(await screen.findByText(SESSION_ENDED_MESSAGE)).toBeVisible();
  });
});

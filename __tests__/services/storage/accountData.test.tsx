import {act, screen} from '@testing-library/react-native';
import {seedNotification} from '../../../dev/fakes/api/handlers/notifications';
import {
  advanceTime,
  buildUser,
  createErrorResponse,
  mockApi,
  renderComponent,
  seedServiceRequest,
  setOnline,
  store,
  waitForSocket,
} from '../../support';
import {AccountDataProbe} from '../../support/AccountDataProbe';

async function renderWithAccountData() {
  seedServiceRequest();
  const app = await renderComponent(<AccountDataProbe />);
  await screen.findByText('CS-10482');
  await app.user.paste(screen.getByLabelText('Draft'), 'Replaced the pump');
  return app;
}

async function expireSession() {
  const socket = await waitForSocket();
  await act(async () => socket.close(4401));
}

async function signInAs(user, userId: string) {
  store.currentUser = buildUser({id: userId});
  await user.press(await screen.findByText('Sign in'));
  await screen.findByLabelText('Draft');
}

describe('query cache', () => {
  it('shows the list after a cold start with no network', async () => {
    const {services, restartApp} = await renderWithAccountData();
    await setOnline(services, false);

    await restartApp();

    expect(screen.getByText('CS-10482')).toBeVisible();
  });

  it('keeps the list through two cold starts while the server is unreachable', async () => {
    const {restartApp} = await renderWithAccountData();
    store.isReachable = false;

    await restartApp();
    await restartApp();

    expect(screen.getByText('CS-10482')).toBeVisible();
  });

  it('stores the list without the token after a failed refetch', async () => {
    const {user, services} = await renderWithAccountData();
    mockApi('listRequests', () => createErrorResponse(500, 'internal_error'));

    await user.press(screen.getByText('Refresh'));
    await advanceTime(5_000);

    const storedText = services.cacheStorage.items.get('queries');
    expect(storedText).toContain('CS-10482');
    expect(storedText).not.toContain('token-customer');
  });

  it('drops a response from storage once access to it is denied', async () => {
    const {user, services} = await renderWithAccountData();
    mockApi('listRequests', () => createErrorResponse(403, 'forbidden'));

    await user.press(screen.getByText('Refresh'));
    await advanceTime(5_000);

    expect(services.cacheStorage.items.get('queries')).not.toContain(
      'CS-10482',
    );
  });
});

describe('drafts', () => {
  it('restores a draft after a restart', async () => {
    const {restartApp} = await renderWithAccountData();

    await restartApp();

    expect(screen.getByLabelText('Draft')).toHaveDisplayValue(
      'Replaced the pump',
    );
  });

  it('does not restore a cleared draft', async () => {
    const {user, restartApp} = await renderWithAccountData();
    await user.press(screen.getByText('Clear draft'));

    await restartApp();

    expect(screen.getByLabelText('Draft')).toHaveDisplayValue('');
  });

  it('starts without drafts when they are corrupt', async () => {
    const {services, restartApp} = await renderWithAccountData();
    services.cacheStorage.items.set('drafts', '{"notes": "Repl');

    await restartApp();

    expect(screen.getByLabelText('Draft')).toHaveDisplayValue('');
  });

  it('keeps a draft when the same account signs in after an expired session', async () => {
    const {user} = await renderWithAccountData();
    await expireSession();

    await signInAs(user, 'customer');

    expect(screen.getByLabelText('Draft')).toHaveDisplayValue(
      'Replaced the pump',
    );
  });
});

describe.each([
  ['sign-out', user => user.press(screen.getByText('Sign out'))],
  ['an expired session', expireSession],
])("previous account's data after %s", (_name, endSession) => {
  it('shows no cached list to the next account, offline', async () => {
    const {user, services, restartApp} = await renderWithAccountData();
    await endSession(user);
    mockApi('listRequests', () => new Promise(() => {}));
    await signInAs(user, 'other-customer');
    await setOnline(services, false);

    await restartApp();

    expect(screen.getByText('Offline')).toBeVisible();
    expect(screen.queryByText('CS-10482')).toBeNull();
  });

  it('shows no draft to the next account', async () => {
    const {user} = await renderWithAccountData();
    await endSession(user);

    await signInAs(user, 'other-customer');

    expect(screen.getByLabelText('Draft')).toHaveDisplayValue('');
  });

  it('removes the displayed notifications', async () => {
    const {user, services} = await renderWithAccountData();
    await services.push.displayMissed({
      fetchUnread: async () => [seedNotification()],
    });

    await endSession(user);

    expect(services.push.displayedMessages).toEqual([]);
  });

  it("ignores a late 401 for the previous account's call", async () => {
    mockApi(
      'dismissFollowUp',
      () =>
        new Promise(resolve =>
          setTimeout(resolve, 5_000, createErrorResponse(401, 'unauthorized')),
        ),
    );
    const {user} = await renderWithAccountData();
    await user.press(screen.getByText('Mutate'));
    await endSession(user);
    await signInAs(user, 'other-customer');

    await advanceTime(10_000);

    expect(screen.getByText('Sign out')).toBeVisible();
  });
});

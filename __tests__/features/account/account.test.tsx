import {screen, waitFor} from '@testing-library/react-native';
import {seedDeletionRequest} from '../../../dev/fakes/api/handlers/account';
import type {Role} from '../../../src/services/api';
import {
  createErrorResponse,
  emitLiveEvent,
  getApiCalls,
  mockApi,
  renderScreen,
} from '../../support';

function renderAccount(role?: Role) {
  return renderScreen('Tabs', {screen: 'Account'}, {role});
}

function findButton(name: string | RegExp) {
  return screen.findByRole('button', {name});
}

describe('Account', () => {
  it('omits the customer’s rows for staff', async () => {
    await renderAccount('engineer');

    expect(screen.getByText('Engineer · Coolside Bengaluru')).toBeVisible();
    expect(screen.queryByRole('button', {name: 'Properties'})).toBeNull();
  });

  it('shows the new name after the profile is saved', async () => {
    const {user} = await renderAccount();

    await user.press(await findButton('Edit profile'));
    await user.paste(await screen.findByLabelText('Full name'), '林小雨');
    await user.press(await findButton('Save'));

    expect(await screen.findByText('林小雨')).toBeVisible();
  });

  it('switches to the chosen language', async () => {
    const {user} = await renderAccount();

    await user.press(await findButton(/Language/));
    await user.press(await screen.findByRole('radio', {name: 'Français'}));

    expect(await screen.findByText('Modifier le profil')).toBeVisible();
  });

  it('dials the firm’s number from its row', async () => {
    const {user, services} = await renderAccount();

    await user.press(await findButton('Call Coolside Bengaluru'));

    expect(services.links.openedLinks).toEqual([
      {type: 'dialer', phoneNumber: '+918040001234'},
    ]);
  });

  it('signs out after confirmation', async () => {
    const {user} = await renderAccount();

    await user.press(await findButton('Sign out'));
    await user.press(await findButton('Sign out'));

    expect(await findButton('Sign in')).toBeVisible();
  });

  it.each(['apple-code', null])(
    'requests deletion and signs out when the Apple code is %s',
    async code => {
      const {user, services} = await renderAccount();
      services.identity.appleAuthorizationCode = code;

      await user.press(await findButton('Request data deletion'));
      await user.press(await findButton('Request deletion'));

      expect(
        await screen.findByText(/We have your deletion request/),
      ).toBeVisible();
      expect(getApiCalls('requestDeletion')[0].body).toEqual({
        appleAuthorizationCode: code,
      });
    },
  );

  it('sends no deletion request when the dialog is declined', async () => {
    const {user} = await renderAccount();

    await user.press(await findButton('Request data deletion'));
    await user.press(await findButton('Keep my account'));

    expect(getApiCalls('requestDeletion')).toEqual([]);
  });

  it('tells the last manager why deletion is refused', async () => {
    mockApi('requestDeletion', () => createErrorResponse(409, 'last_manager'));
    const {user} = await renderAccount('manager');

    await user.press(await findButton('Request data deletion'));
    await user.press(await findButton('Request deletion'));

    expect(await screen.findByText(/This is the only manager/)).toBeVisible();
  });
});

describe('Deletion requests', () => {
  function renderQueue() {
    return renderScreen('DeletionRequests', undefined, {role: 'manager'});
  }

  it('names the consequences before erasing', async () => {
    seedDeletionRequest({
      cancellableRequestCount: 2,
      unpaidChargeTotal: 60_000,
    });
    const {user} = await renderQueue();

    await user.press(await findButton('Erase: Meera Rao'));

    expect(await screen.findByText(/erased for good/)).toHaveTextContent(
      /2 upcoming visits will be cancelled and refunded\. ₹600 in unpaid charges will be written off\./,
    );
  });

  it('erases the account after confirmation', async () => {
    const {userId} = seedDeletionRequest();
    const {user} = await renderQueue();

    await user.press(await findButton('Erase: Meera Rao'));
    await user.press(await findButton('Erase account'));

    await screen.findByText('No deletion requests');
    expect(getApiCalls('processDeletion')[0].path).toMatchObject({userId});
  });

  it('disables Erase and says why while a request blocks it', async () => {
    seedDeletionRequest({blockingRequestCount: 1});
    await renderQueue();

    expect(await findButton('Erase: Meera Rao')).toBeDisabled();
    expect(screen.getByText(/1 request is awaiting payment/)).toBeVisible();
  });

  it('withdraws the request after confirmation', async () => {
    seedDeletionRequest();
    const {user} = await renderQueue();

    await user.press(await findButton('Withdraw: Meera Rao'));
    await user.press(await findButton('Withdraw request'));

    await waitFor(() => expect(getApiCalls('dequeueDeletion')).toHaveLength(1));
  });

  it('shows a request that arrives while the queue is open', async () => {
    await renderQueue();
    await screen.findByText('No deletion requests');

    seedDeletionRequest();
    await emitLiveEvent({type: 'deletion_queue_changed'});

    expect(await screen.findByText('Meera Rao')).toBeVisible();
  });
});

import {screen} from '@testing-library/react-native';
import {seedCustomer} from '../../../dev/fakes/api/handlers/customers';
import {
  createErrorResponse,
  getApiCalls,
  mockApi,
  mockApiOnce,
  renderScreen,
  seedServiceRequest,
  START_TIME,
} from '../../support';

const AS_DISPATCHER = {role: 'dispatcher'} as const;

function renderNewCustomer(search: string) {
  return renderScreen(
    'NewCustomer',
    {search, nextRoute: 'CustomerDetail'},
    AS_DISPATCHER,
  );
}

async function submitLinkCode(text: string) {
  const {user} = await renderScreen('LinkAccount');
  await user.paste(screen.getByLabelText('Link code'), text);
  await user.press(screen.getByRole('button', {name: 'Link my bookings'}));
  return user;
}

describe('the office', () => {
  it('opens the request when its reference is searched for', async () => {
    const {id, reference} = seedServiceRequest();
    seedCustomer({matchedRequest: {id, reference}});
    const {user, navigation} = await renderScreen(
      'Customers',
      undefined,
      AS_DISPATCHER,
    );

    await user.type(screen.getByRole('searchbox'), 'CS-10482');
    await user.press(
      await screen.findByRole('button', {name: 'Open CS-10482'}),
    );

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'RequestDetail',
      params: {requestId: id},
    });
  });

  it('opens the customer page instead of the booking when the caller awaits deletion', async () => {
    seedCustomer({deletionRequestedAt: START_TIME});
    const {user, navigation} = await renderScreen(
      'Customers',
      {purpose: 'booking'},
      AS_DISPATCHER,
    );

    await user.press(await screen.findByRole('button', {name: /Meera Rao/}));

    expect(navigation.getCurrentRoute()?.name).toBe('CustomerDetail');
  });

  it('warns of the existing record when a caller has a known phone number', async () => {
    seedCustomer({phone: '+919845012345'});
    const {user} = await renderNewCustomer('Mrs Rao');

    await user.type(screen.getByLabelText('Phone number'), '098450/12345');

    expect(
      await screen.findByText('This number is already on file'),
    ).toBeVisible();
    expect(screen.getByText('Meera Rao')).toBeVisible();
  });

  it('repeats the idempotency key when saving a caller is retried', async () => {
    mockApiOnce('createCustomer', () =>
      createErrorResponse(500, 'internal_error'),
    );
    const {user} = await renderNewCustomer('098450 98765');
    await user.type(screen.getByLabelText('Full name'), '林小雨');
    await user.press(screen.getByRole('button', {name: 'Save'}));

    await user.press(await screen.findByRole('button', {name: 'Retry'}));

    await screen.findByRole('heading', {name: '林小雨'});
    const [firstKey, secondKey] = getApiCalls('createCustomer').map(call =>
      call.headers.get('Idempotency-Key'),
    );
    expect(firstKey).toBeTruthy();
    expect(secondKey).toBe(firstKey);
  });

  it('texts a link code in the language of a customer without an account', async () => {
    const {id} = seedCustomer({hasAccount: false, locale: 'fr'});
    const {user, services} = await renderScreen(
      'CustomerDetail',
      {customerId: id},
      AS_DISPATCHER,
    );

    await user.press(
      await screen.findByRole('button', {name: 'Text a link code'}),
    );

    await screen.findByText('Link code 7KQM-2XWD');
    expect(services.links.openedLinks).toEqual([
      {
        type: 'sms',
        phoneNumber: '+919845012345',
        body: expect.stringContaining('saisissez le code 7KQM-2XWD'),
      },
    ]);
  });

  it('offers no booking once the manager has queued the deletion', async () => {
    const customer = seedCustomer();
    mockApi('queueDeletion', () => {
      customer.deletionRequestedAt = START_TIME;
    });
    const {user} = await renderScreen(
      'CustomerDetail',
      {customerId: customer.id},
      {role: 'manager'},
    );

    await user.press(
      await screen.findByRole('button', {name: 'Request data deletion'}),
    );
    await user.press(screen.getByRole('button', {name: 'Request deletion'}));

    await screen.findByText('Deletion requested');
    expect(screen.queryByRole('button', {name: 'New request'})).toBeNull();
  });
});

describe('a customer with a link code', () => {
  it('sends only the code when the whole message is pasted', async () => {
    await submitLinkCode(
      'COOL-AIRE: enter the link code 7KQM-2XWD. It works once.',
    );

    await screen.findByText('Your bookings are now in this account');
    expect(getApiCalls('linkAccount')[0].body).toEqual({code: '7KQM-2XWD'});
  });

  it('makes no API call when the code is too short', async () => {
    await submitLinkCode('7KQM-2XW');

    await screen.findByText('Enter the 8 letters and digits from our message');
    expect(getApiCalls('linkAccount')).toEqual([]);
  });

  it('makes no second API call when the return key is pressed during the first', async () => {
    mockApi('linkAccount', () => new Promise(() => {}));
    const user = await submitLinkCode('7KQM-2XWD');

    await user.type(screen.getByLabelText('Link code'), '', {
      submitEditing: true,
    });

    expect(getApiCalls('linkAccount')).toHaveLength(1);
  });

  it('keeps the typed code when the server refuses it', async () => {
    mockApi('linkAccount', () => createErrorResponse(422, 'invalid_link_code'));

    await submitLinkCode('7kqm 2xwd');

    await screen.findByText(/This code is wrong/);
    expect(screen.getByDisplayValue('7kqm 2xwd')).toBeVisible();
  });
});

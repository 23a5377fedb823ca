import {screen, waitFor} from '@testing-library/react-native';
import {storeBooking} from '../../../dev/fakes/api/handlers/booking';
import {
  createErrorResponse,
  createNetworkError,
  getApiCalls,
  mockApi,
  mockApiOnce,
  renderScreen,
  seedServiceRequest,
  seedServiceType,
  store,
} from '../../support';
import {pressControl} from '../../support/pressControl';
import {renderProblemStep, renderScheduleStep, seedCatalog} from './support';

let catalog: ReturnType<typeof seedCatalog>;

beforeEach(() => {
  catalog = seedCatalog();
});

async function waitForBookingCalls(expectedCount: number) {
  await waitFor(() =>
    expect(getApiCalls('createRequest')).toHaveLength(expectedCount),
  );
  return getApiCalls('createRequest');
}

function loseNextResponse() {
  mockApiOnce('createRequest', call => {
    storeBooking(call);
    return createNetworkError();
  });
}

function seedCompletedRequest() {
  return seedServiceRequest({
    status: 'completed',
    propertyId: catalog.property.id,
    unitIds: [catalog.unit.id],
    service: catalog.serviceType,
    description: 'It drips after an hour.',
    workNotes: 'The drain pump must be replaced.',
  });
}

it('books the chosen work at the quoted total and opens Payment', async () => {
  const {user, navigation} = await renderScheduleStep();

  await pressControl(user, 'button', 'Confirm & pay');

  await waitFor(() =>
    expect(navigation.getCurrentRoute()?.name).toBe('Payment'),
  );
  expect(getApiCalls('createRequest')[0].body).toEqual({
    serviceTypeId: catalog.serviceType.id,
    unitIds: [catalog.unit.id],
    slotId: catalog.slot.id,
    description: 'The AC is leaking water.',
    photoKeys: [],
    expectedTotal: 70_000,
    isPaidOnSite: false,
  });
});

it('opens the confirmation when there is nothing to pay', async () => {
  mockApi('createRequest', () => seedServiceRequest({status: 'pending'}));
  const {user, navigation} = await renderScheduleStep();

  await pressControl(user, 'button', 'Confirm & pay');

  await waitFor(() =>
    expect(navigation.getCurrentRoute()?.name).toBe('BookingConfirmed'),
  );
});

it('shows the new total in the summary and the footer when the price has changed', async () => {
  const {user} = await renderScheduleStep();
  mockApi('createRequest', () => createErrorResponse(409, 'price_changed'));
  mockApi('createQuote', () => ({
    priceLines: [],
    total: 90_000,
    currency: 'INR',
  }));

  await pressControl(user, 'button', 'Confirm & pay');

  expect(await screen.findAllByText('₹900')).toHaveLength(2);
  expect(screen.getByText(/The price has changed/)).toBeVisible();
});

it('clears a refusal when the user returns from an earlier step', async () => {
  mockApi('createRequest', () => createErrorResponse(409, 'price_changed'));
  const {user} = await renderScheduleStep();
  await pressControl(user, 'button', 'Confirm & pay');
  await screen.findByText(/The price has changed/);

  await pressControl(user, 'button', 'Back');
  await pressControl(user, 'button', 'Continue');

  expect(screen.queryByText(/The price has changed/)).toBeNull();
});

it('shows the booked request when only its response was lost', async () => {
  loseNextResponse();
  const {user} = await renderScheduleStep();

  await pressControl(user, 'button', 'Confirm & pay');

  expect(
    await screen.findByRole('button', {name: 'Continue to payment'}),
  ).toBeVisible();
});

it('keeps the idempotency key through a failure, a restart and an edit', async () => {
  mockApiOnce('createRequest', createNetworkError);
  const {user, restartApp} = await renderScheduleStep();
  await pressControl(user, 'button', 'Confirm & pay');
  await screen.findByRole('button', {name: 'Retry'});

  await restartApp();
  await pressControl(user, 'button', 'Continue');
  await pressControl(user, 'checkbox', 'Noisy');
  await pressControl(user, 'button', 'Continue');
  await pressControl(user, 'button', 'Confirm & pay');

  const [first, second] = await waitForBookingCalls(2);
  expect(second.headers.get('Idempotency-Key')).toBe(
    first.headers.get('Idempotency-Key'),
  );
});

it('books with a new upload when the photo has expired', async () => {
  mockApi('uploadPhoto', () => ({key: 'new-key', url: ''}));
  mockApiOnce('uploadPhoto', () => ({key: 'expired-key', url: ''}));
  mockApiOnce('createRequest', () =>
    createErrorResponse(422, 'photo_unavailable'),
  );
  const {user} = await renderProblemStep();
  await pressControl(user, 'checkbox', 'Noisy');
  await pressControl(user, 'button', 'Take photo');
  await pressControl(user, 'button', 'Continue');
  await pressControl(user, 'radio', /9 – 11 am/);
  await pressControl(user, 'button', 'Confirm & pay');

  await pressControl(user, 'button', 'Continue');
  await pressControl(user, 'button', 'Confirm & pay');

  const calls = await waitForBookingCalls(2);
  expect(calls.map(call => call.body.photoKeys)).toEqual([
    ['expired-key'],
    ['new-key'],
  ]);
});

it('books a past request again with only a slot to choose', async () => {
  const {user} = await renderScreen('NewRequest', {
    sourceRequestId: seedCompletedRequest().id,
  });

  await pressControl(user, 'radio', /9 – 11 am/);
  await pressControl(user, 'button', 'Confirm & pay');

  const [{body}] = await waitForBookingCalls(1);
  expect(body).toMatchObject({
    serviceTypeId: catalog.serviceType.id,
    unitIds: [catalog.unit.id],
    description: 'It drips after an hour.',
  });
});

it('opens Book again on step 1 when its service is no longer offered', async () => {
  store.serviceTypes[0].active = false;

  await renderScreen('NewRequest', {
    sourceRequestId: seedCompletedRequest().id,
  });

  expect(await screen.findByText('Step 1 of 3')).toBeVisible();
});

it('tells the office that the customer approves parts', async () => {
  await renderScheduleStep({customerId: 'customer'}, {role: 'dispatcher'});

  expect(
    screen.getByText('Parts are extra, only with the customer’s approval'),
  ).toBeVisible();
});

it('lets the office book Pay on site for a caller', async () => {
  const {user} = await renderScheduleStep(
    {customerId: 'customer'},
    {role: 'dispatcher'},
  );

  await pressControl(user, 'radio', /Pay on site/);
  await pressControl(user, 'button', 'Confirm booking');

  const [{body}] = await waitForBookingCalls(1);
  expect(body.isPaidOnSite).toBe(true);
});

it('books a follow-up whose description is the earlier work notes', async () => {
  const followUpType = seedServiceType({kind: 'follow_up'});
  const {id} = seedCompletedRequest();
  const {user} = await renderScreen(
    'NewRequest',
    {followUpOfId: id},
    {role: 'dispatcher'},
  );

  await pressControl(user, 'button', 'Continue');
  await pressControl(user, 'radio', /9 – 11 am/);
  await pressControl(user, 'button', 'Confirm booking');

  const [{body}] = await waitForBookingCalls(1);
  expect(body).toMatchObject({
    followUpOfId: id,
    serviceTypeId: followUpType.id,
    description: 'The drain pump must be replaced.',
  });
});

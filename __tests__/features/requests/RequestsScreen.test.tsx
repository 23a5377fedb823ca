import {screen} from '@testing-library/react-native';
import {RequestCard} from '../../../src/features/requests';
import {
  mockApi,
  renderComponent,
  renderScreen,
  seedServiceRequest,
  setOnline,
} from '../../support';

function renderRequests() {
  return renderScreen('Tabs', {screen: 'Requests'});
}

it('lists only closed requests under Past', async () => {
  seedServiceRequest({status: 'assigned'});
  seedServiceRequest({status: 'completed', outcome: 'resolved'});
  const {user} = await renderRequests();

  await user.press(await screen.findByRole('radio', {name: 'Past'}));

  expect(await screen.findByText('Job done')).toBeOnTheScreen();
  expect(screen.queryByText('Assigned')).toBeNull();
});

it('shows the refund date on a cancelled request', async () => {
  seedServiceRequest({
    status: 'cancelled',
    refund: {status: 'succeeded', refundedAt: '2027-02-09T10:00:00+05:30'},
  });

  await renderRequests();

  expect(await screen.findByText('Refunded on 9 Feb')).toBeOnTheScreen();
});

it('shows the time left to pay on an unpaid request', async () => {
  seedServiceRequest({
    status: 'pending_payment',
    paymentExpiresAt: '2027-04-12T08:10:30+05:30',
  });

  await renderRequests();

  expect(await screen.findByText(/^Slot held for 10:/)).toBeOnTheScreen();
});

it('asks the office to collect an unpaid request, not to pay it', async () => {
  const serviceRequest = seedServiceRequest({status: 'pending_payment'});

  await renderComponent(<RequestCard serviceRequest={serviceRequest} />, {
    role: 'dispatcher',
  });

  expect(screen.getByText('Collect ₹700')).toBeOnTheScreen();
});

it('shows the cached list with no spinner while the server has not answered', async () => {
  seedServiceRequest({status: 'assigned'});
  const {restartApp} = await renderRequests();
  mockApi('listRequests', () => new Promise(() => {}));

  await restartApp();

  expect(screen.getByText('Assigned')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Loading')).toBeNull();
});

it('disables New request when offline', async () => {
  const {services} = await renderRequests();
  await screen.findByText('No requests yet');

  await setOnline(services, false);

  expect(screen.getByRole('button', {name: 'New request'})).toBeDisabled();
  expect(screen.getByText('Connect to the internet to book')).toBeOnTheScreen();
});

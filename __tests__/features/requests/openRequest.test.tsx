import {screen, waitFor} from '@testing-library/react-native';
import {
  buildExtraCharge,
  buildPayment,
  createErrorResponse,
  emitLiveEvent,
  getApiCalls,
  mockApi,
  seedSlot,
  START_TIME,
  store,
} from '../../support';
import {renderRequest} from './support';

describe('for the customer', () => {
  it('opens Payment from an unpaid request', async () => {
    const {pressButton, navigation} = await renderRequest({
      status: 'pending_payment',
      paymentExpiresAt: '2027-04-12T08:30:00+05:30',
    });

    await pressButton('Review & pay ₹700');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Payment',
      params: {requestId: 'request'},
    });
  });

  it('apologises when the date of an assigned request has passed', async () => {
    await renderRequest({status: 'assigned', date: '2027-04-11'});

    expect(screen.getByText('Sorry, your visit is overdue')).toBeOnTheScreen();
  });

  it('names the refund before cancelling a paid request', async () => {
    const {pressButton} = await renderRequest({
      allowedTransitions: ['cancelled'],
      payments: [
        buildPayment({status: 'paid', paidAt: START_TIME, isApplied: true}),
      ],
    });

    await pressButton('Cancel request');

    expect(
      await screen.findByText(/₹700 will be refunded in full/),
    ).toBeOnTheScreen();
  });

  it('does not cancel when the confirmation is declined', async () => {
    const {pressButton} = await renderRequest({
      allowedTransitions: ['cancelled'],
    });

    await pressButton('Cancel request');
    await pressButton('Keep request');

    expect(getApiCalls('changeRequestStatus')).toEqual([]);
  });

  it('omits Cancel when the server does not allow it', async () => {
    await renderRequest({canReschedule: true, allowedTransitions: []});

    expect(screen.queryByRole('button', {name: 'Cancel request'})).toBeNull();
  });

  it('offers to call the office when it is too late to reschedule', async () => {
    const {pressButton, services} = await renderRequest({
      canReschedule: false,
      allowedTransitions: ['cancelled'],
    });

    await pressButton('Call office');

    expect(services.links.openedLinks).toEqual([
      {type: 'dialer', phoneNumber: '+918040001234'},
    ]);
  });

  it.each([true, false])(
    'has one Call office button for an assigned request with canReschedule %s',
    async canReschedule => {
      await renderRequest({
        status: 'assigned',
        engineerName: 'Arun',
        canReschedule,
        allowedTransitions: ['cancelled'],
      });

      expect(screen.getAllByRole('button', {name: 'Call office'})).toHaveLength(
        1,
      );
    },
  );

  it('shows the refusal in the sheet when the new slot has filled', async () => {
    seedSlot({date: '2027-04-14', startTime: '14:00', endTime: '16:00'});
    mockApi('rescheduleRequest', () => createErrorResponse(409, 'slot_full'));
    const {pressButton, user} = await renderRequest({canReschedule: true});

    await pressButton('Reschedule');
    await user.press(await screen.findByRole('radio', {name: /Afternoon/}));
    await pressButton('Confirm new time');

    expect(
      await screen.findByText('Slot just filled, pick another'),
    ).toBeOnTheScreen();
  });

  it('closes Reschedule when the server no longer allows it', async () => {
    const {pressButton} = await renderRequest({canReschedule: true});
    await pressButton('Reschedule');
    await screen.findByText('Pick a new time');
    store.serviceRequests[0].canReschedule = false;

    await emitLiveEvent({type: 'request_changed', requestId: 'request'});

    await waitFor(() =>
      expect(screen.queryByText('Pick a new time')).toBeNull(),
    );
  });

  it('asks for approval when the engineer proposes an extra charge', async () => {
    await renderRequest({
      status: 'in_progress',
      engineerName: 'Arun',
      extraCharges: [buildExtraCharge()],
    });

    expect(
      screen.getByRole('button', {name: 'Approve & pay ₹850'}),
    ).toBeEnabled();
  });
});

describe('for the office', () => {
  it('dials the customer', async () => {
    const {pressButton, services} = await renderRequest({}, 'dispatcher');

    await pressButton('Call Meera Rao');

    expect(services.links.openedLinks).toEqual([
      {type: 'dialer', phoneNumber: '+919845012345'},
    ]);
  });

  it('opens Assign when the server allows a reassignment', async () => {
    const {pressButton, navigation} = await renderRequest(
      {status: 'assigned', engineerName: 'Arun Kumar', canReassign: true},
      'dispatcher',
    );

    await pressButton('Reassign');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Assign',
      params: {requestId: 'request'},
    });
  });
});

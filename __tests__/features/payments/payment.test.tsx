import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import type {
  PaymentRead,
  Role,
  ServiceRequestDetail,
} from '../../../src/services/api';
import {
  advanceTime,
  buildPayment,
  createErrorResponse,
  emitLiveEvent,
  getApiCalls,
  mockApi,
  renderScreen,
  seedServiceRequest,
  setAppState,
  setOnline,
  START_TIME,
  store,
} from '../../support';

const RETURN_URL = 'https://api.coolside.test/payments/return';

async function renderPayment(
  overrides: Partial<ServiceRequestDetail> = {},
  role: Role = 'customer',
) {
  const serviceRequest = seedServiceRequest({
    status: 'pending_payment',
    paymentExpiresAt: '2027-04-12T08:30:00+05:30',
    ...overrides,
  });
  const result = await renderScreen(
    'Payment',
    {requestId: serviceRequest.id},
    {role},
  );
  return {...result, serviceRequest};
}

async function renderCheckout() {
  const result = await renderPayment();
  await result.user.press(
    await screen.findByRole('button', {name: 'Pay ₹700'}),
  );
  const webView = await screen.findByLabelText('Secure checkout');
  const [payment] = result.serviceRequest.payments;
  return {
    ...result,
    webView,
    payment,
    returnUrl: `${RETURN_URL}?paymentId=${payment.id}`,
  };
}

/** The server learns the result only when the app reads the payment, as after a lost webhook. */
function setProviderResult(
  serviceRequest: ServiceRequestDetail,
  result: Partial<PaymentRead>,
) {
  mockApi('getPayment', () => {
    serviceRequest.status =
      result.status === 'paid' ? 'pending' : 'pending_payment';
    return buildPayment(Object.assign(serviceRequest.payments[0], result));
  });
}

describe('Payment', () => {
  it('shows a zero-decimal currency without decimals', async () => {
    Object.assign(store.config, {
      currency: 'JPY',
      currencyExponent: 0,
      phoneRegion: 'JP',
    });
    await renderPayment({
      total: 19_000,
      priceLines: [
        {
          kind: 'service',
          label: 'AC repair',
          unitPrice: 8000,
          quantity: 2,
          amount: 16_000,
        },
        {
          kind: 'visit_charge',
          label: 'Visit charge',
          unitPrice: 3000,
          quantity: 1,
          amount: 3000,
        },
      ],
    });

    expect(
      await screen.findByRole('button', {name: 'Pay ¥19,000'}),
    ).toBeVisible();
    expect(screen.getByText('AC repair ¥8,000 × 2')).toBeVisible();
  });

  it('counts down to the deadline', async () => {
    await renderPayment();
    await screen.findByText(/^Slot held for/);

    jest.setSystemTime(new Date('2027-04-12T08:20:30+05:30'));
    await advanceTime(1000);

    expect(screen.getByText(/^Slot held for 9:\d\d$/)).toBeVisible();
  });

  it('offers to book again when the deadline passes', async () => {
    const {user, navigation, serviceRequest} = await renderPayment({
      paymentExpiresAt: '2027-04-12T08:00:05+05:30',
    });

    await advanceTime(6000);
    await user.press(await screen.findByRole('button', {name: 'Book again'}));

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'NewRequest',
      params: {sourceRequestId: serviceRequest.id},
    });
  });

  it('shares the link with the amount and the deadline', async () => {
    mockApi('openCheckout', () =>
      buildPayment({checkoutUrl: 'https://pay.test/1'}),
    );
    const {user, services} = await renderPayment();

    await user.press(
      await screen.findByRole('button', {name: 'Share payment link'}),
    );

    const text =
      'Coolside Bengaluru: pay ₹700 by 8:30\u00a0am to confirm booking CS-10482: https://pay.test/1';
    await waitFor(() =>
      expect(services.links.openedLinks).toEqual([{type: 'share', text}]),
    );
  });

  it('offers Retry when the payment service is down', async () => {
    mockApi('openCheckout', () =>
      createErrorResponse(503, 'gateway_unavailable'),
    );
    const {user} = await renderPayment();

    await user.press(await screen.findByRole('button', {name: 'Pay ₹700'}));

    expect(
      await screen.findByText(/^The payment service is not responding/),
    ).toBeVisible();
    expect(screen.getByRole('button', {name: 'Retry'})).toBeVisible();
  });

  it('disables Pay when offline', async () => {
    const {services} = await renderPayment();
    const payButton = await screen.findByRole('button', {name: 'Pay ₹700'});

    await setOnline(services, false);

    expect(payButton).toBeDisabled();
    expect(screen.getByText('Connect to the internet to pay')).toBeVisible();
  });

  it('offers no way to pay again while a payment is processing', async () => {
    await renderPayment({
      payments: [buildPayment({checkoutStatus: 'processing'})],
    });

    expect(
      await screen.findByRole('button', {name: 'Check again'}),
    ).toBeVisible();
    expect(screen.queryByRole('button', {name: /^Pay|^Share/})).toBeNull();
  });

  it('lets the office record a transfer', async () => {
    const {user} = await renderPayment({}, 'dispatcher');

    await user.press(
      await screen.findByRole('button', {name: 'Record payment'}),
    );
    await user.press(await screen.findByRole('radio', {name: 'Bank transfer'}));
    await user.press(screen.getByRole('button', {name: 'Record ₹700 as paid'}));

    expect(await screen.findByText('Payment recorded')).toBeOnTheScreen();
    expect(getApiCalls('recordManualPayment')[0].body).toEqual({
      method: 'transfer',
    });
  });
});

describe('Booking confirmation', () => {
  it('triggers the success haptic once', async () => {
    const {services} = await renderPayment({status: 'pending'});

    await screen.findByText('You are booked');

    expect(services.haptics.triggeredFeedback).toEqual(['success']);
  });

  it('marks the first step as finished when an engineer is assigned', async () => {
    await renderPayment({status: 'assigned'});

    expect(await screen.findAllByLabelText('Finished step')).toHaveLength(1);
  });
});

describe('Checkout', () => {
  it('confirms the booking on return from a paid checkout', async () => {
    const {webView, serviceRequest, returnUrl} = await renderCheckout();
    setProviderResult(serviceRequest, {status: 'paid', paidAt: START_TIME});

    fireEvent(webView, 'navigate', returnUrl);

    expect(await screen.findByText('You are booked')).toBeVisible();
    expect(screen.getByText('₹700 paid · CS-10482')).toBeVisible();
  });

  it('offers Retry after a decline, whatever the redirect claims', async () => {
    const {webView, serviceRequest, returnUrl} = await renderCheckout();
    setProviderResult(serviceRequest, {status: 'failed'});

    fireEvent(webView, 'navigate', `${returnUrl}&status=succeeded`);

    expect(await screen.findByRole('button', {name: 'Retry'})).toBeVisible();
    expect(screen.getByText('Payment failed')).toBeVisible();
  });

  it('stays open on a 3-D Secure page that carries the return URL', async () => {
    const {webView, navigation, returnUrl} = await renderCheckout();

    fireEvent(
      webView,
      'navigate',
      `https://acs.bank.test/challenge?next=${returnUrl}`,
    );

    expect(navigation.getCurrentRoute()?.name).toBe('Checkout');
  });

  it.each(['upi://pay?pa=firm@bank', 'intent://pay#Intent;scheme=upi;end'])(
    'hands %s to the operating system',
    async url => {
      const {webView, services} = await renderCheckout();

      fireEvent(webView, 'navigate', url);

      expect(services.links.openedLinks).toEqual([{type: 'url', url}]);
    },
  );

  it('confirms the booking on return from a bank app', async () => {
    const {serviceRequest} = await renderCheckout();
    await setAppState('background');
    setProviderResult(serviceRequest, {status: 'paid', paidAt: START_TIME});

    await setAppState('active');

    expect(await screen.findByText('You are booked')).toBeVisible();
  });

  it('lets the customer pay again after closing during authentication', async () => {
    const {user, serviceRequest} = await renderCheckout();
    setProviderResult(serviceRequest, {checkoutStatus: 'authenticating'});

    await user.press(screen.getByRole('button', {name: 'Close'}));

    expect(await screen.findByText('Waiting for the bank')).toBeVisible();
    expect(await screen.findByRole('button', {name: 'Pay ₹700'})).toBeEnabled();
  });

  it('closes when the request expires', async () => {
    const {serviceRequest, payment} = await renderCheckout();
    payment.status = 'expired';
    serviceRequest.status = 'cancelled';
    serviceRequest.cancellationReason = 'payment_timeout';

    await emitLiveEvent({
      type: 'request_changed',
      requestId: serviceRequest.id,
    });

    expect(await screen.findByText('Time to pay ran out')).toBeVisible();
  });
});

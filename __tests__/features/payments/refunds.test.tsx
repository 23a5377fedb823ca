import {screen} from '@testing-library/react-native';
import {
  buildRefund,
  seedUnsettledRefund,
} from '../../../dev/fakes/api/handlers/payments';
import {PaymentSection} from '../../../src/features/payments';
import type {RefundRead} from '../../../src/services/api';
import {
  buildPayment,
  getApiCalls,
  renderComponent,
  renderScreen,
  seedServiceRequest,
  START_TIME,
} from '../../support';

/** A completed job with a payment of ₹700 and one refund of ₹200. */
function seedRefundedJob(refund: Partial<RefundRead> = {}) {
  return seedServiceRequest({
    id: 'request',
    status: 'completed',
    payments: [
      buildPayment({
        id: 'payment',
        status: 'paid',
        paidAt: START_TIME,
        isApplied: true,
      }),
    ],
    refunds: [buildRefund({paymentId: 'payment', amount: 20_000, ...refund})],
  });
}

async function submitRefund(amountText: string) {
  const params = {requestId: seedRefundedJob().id, paymentId: 'payment'};
  const {user} = await renderScreen('RefundPayment', params, {role: 'manager'});
  await user.paste(
    await screen.findByLabelText('Amount to refund'),
    amountText,
  );
  await user.press(screen.getByRole('button', {name: 'Issue refund'}));
  return user;
}

describe('PaymentSection', () => {
  it.each([
    ['customer', 'succeeded', '₹200 refunded'],
    ['customer', 'failed', '₹200 refund pending'],
    ['manager', 'failed', '₹200 refund failed'],
  ] as const)(
    'shows a %s a %s refund as "%s"',
    async (role, status, expectedText) => {
      await renderComponent(
        <PaymentSection serviceRequest={seedRefundedJob({status})} />,
        {role},
      );

      expect(await screen.findByText(expectedText)).toBeVisible();
    },
  );

  it.each([
    ['manager', 1],
    ['dispatcher', 0],
  ] as const)('shows a %s %i Refund links', async (role, expectedCount) => {
    await renderComponent(
      <PaymentSection serviceRequest={seedRefundedJob()} />,
      {role},
    );
    await screen.findByText('₹700 paid online');

    expect(screen.queryAllByRole('button', {name: /^Refund/})).toHaveLength(
      expectedCount,
    );
  });
});

describe('RefundPayment', () => {
  it('sends a partial refund in minor units after confirmation', async () => {
    const user = await submitRefund('150.50');

    await user.press(await screen.findByRole('button', {name: 'Refund'}));

    expect(await screen.findByText('Refund started')).toBeOnTheScreen();
    expect(getApiCalls('createRefund')[0].body).toEqual({amount: 15_050});
  });

  it('offers no refund when the payment is refunded in full', async () => {
    const {id} = seedRefundedJob({amount: 70_000});

    await renderScreen(
      'RefundPayment',
      {requestId: id, paymentId: 'payment'},
      {role: 'manager'},
    );

    expect(await screen.findByText(/refunded in full/)).toBeVisible();
    expect(screen.queryByRole('button', {name: 'Issue refund'})).toBeNull();
  });

  it('refuses more than is left to refund', async () => {
    await submitRefund('501');

    expect(await screen.findByRole('alert')).toHaveTextContent(/₹500/);
  });
});

describe('Refunds', () => {
  it('shows a retried refund as in progress', async () => {
    seedUnsettledRefund({status: 'failed'});
    const {user} = await renderScreen('Refunds', undefined, {role: 'manager'});

    await user.press(await screen.findByRole('button', {name: 'Retry'}));

    expect(await screen.findByText('In progress')).toBeOnTheScreen();
  });

  it('removes a cash refund that is marked as refunded', async () => {
    seedUnsettledRefund({method: 'cash'});
    const {user} = await renderScreen('Refunds', undefined, {role: 'manager'});

    await user.press(
      await screen.findByRole('button', {name: 'Mark as refunded'}),
    );
    await screen.findByText('Have you returned ₹700?');
    await user.press(screen.getByRole('button', {name: 'Mark as refunded'}));

    expect(
      await screen.findByText('No refunds need attention'),
    ).toBeOnTheScreen();
  });
});

import {screen} from '@testing-library/react-native';
import {seedUnpaidCharge} from '../../../dev/fakes/api/handlers/extraCharges';
import type {ExtraChargeRead, Role} from '../../../src/services/api';
import {
  buildExtraCharge,
  createErrorResponse,
  getApiCalls,
  mockApiOnce,
  renderScreen,
  seedServiceRequest,
} from '../../support';

function seedJob(extraCharges: ExtraChargeRead[] = []) {
  return seedServiceRequest({
    id: 'request',
    status: 'in_progress',
    engineerId: 'engineer',
    engineerName: 'Arun',
    extraCharges,
  });
}

function renderJob(role: Role, charge: Partial<ExtraChargeRead> = {}) {
  const {id} = seedJob([buildExtraCharge({id: 'charge', ...charge})]);
  return renderScreen('RequestDetail', {requestId: id}, {role});
}

/** Opens the form and enters two drain pipes at ₹450. */
async function fillProposal() {
  const params = {requestId: seedJob().id, hasCustomerAccount: true};
  const {user} = await renderScreen('ProposeCharge', params, {
    role: 'engineer',
  });
  await user.paste(
    await screen.findByLabelText('Part or labour'),
    'Drain pipe',
  );
  await user.paste(screen.getByLabelText('Price each'), '450');
  await user.press(screen.getByRole('button', {name: /^Increase/}));
  return user;
}

describe('ProposeCharge', () => {
  it('shows the running total', async () => {
    await fillProposal();

    expect(screen.getByText('₹900')).toBeVisible();
  });

  it('sends the lines in minor units', async () => {
    const user = await fillProposal();

    await user.press(screen.getByRole('button', {name: 'Send for approval'}));
    await screen.findByText('Sent for approval');

    expect(getApiCalls('proposeExtraCharge')[0].body).toEqual({
      lines: [{label: 'Drain pipe', unitPrice: 45_000, quantity: 2}],
      note: null,
    });
  });

  it('repeats the idempotency key on Retry', async () => {
    mockApiOnce('proposeExtraCharge', () =>
      createErrorResponse(500, 'internal_error'),
    );
    const user = await fillProposal();

    await user.press(screen.getByRole('button', {name: 'Send for approval'}));
    await user.press(await screen.findByRole('button', {name: 'Retry'}));
    await screen.findByText('Sent for approval');

    const keys = getApiCalls('proposeExtraCharge').map(call =>
      call.headers.get('Idempotency-Key'),
    );
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });
});

describe('the customer', () => {
  it('continues to payment after approving', async () => {
    const {user} = await renderJob('customer');

    await user.press(
      await screen.findByRole('button', {name: 'Approve & pay ₹850'}),
    );

    expect(await screen.findByText('Amount to pay')).toBeVisible();
    expect(getApiCalls('decideExtraCharge')[0].body).toEqual({
      status: 'approved',
    });
  });

  it('declines after a confirmation', async () => {
    const {user} = await renderJob('customer');

    await user.press(await screen.findByRole('button', {name: 'Decline'}));
    await screen.findByText('Decline the extra work?');
    await user.press(screen.getByRole('button', {name: 'Decline'}));

    expect(await screen.findByText('Extra work declined')).toBeOnTheScreen();
    expect(getApiCalls('decideExtraCharge')[0].body).toEqual({
      status: 'declined',
    });
  });

  it.each([
    ['Payment received', {status: 'approved', isPaid: true}],
    ['Nothing to pay', {status: 'withdrawn'}],
  ] as const)(
    'reads "%s" on the Payment screen of %j',
    async (expectedTitle, charge) => {
      const {id} = seedJob([buildExtraCharge({id: 'charge', ...charge})]);

      await renderScreen('Payment', {requestId: id, extraChargeId: 'charge'});

      expect(
        await screen.findByRole('heading', {name: expectedTitle}),
      ).toBeVisible();
    },
  );
});

describe('the engineer', () => {
  it('records cash for a charge', async () => {
    const {user} = await renderJob('engineer');

    await user.press(
      await screen.findByRole('button', {name: 'Record payment'}),
    );
    await user.press(
      await screen.findByRole('button', {name: 'Record ₹850 as paid'}),
    );
    await screen.findByText('Payment recorded');

    expect(getApiCalls('recordManualPayment')[0].body).toEqual({
      method: 'cash',
      extraChargeId: 'charge',
    });
  });

  it('withdraws a charge after a confirmation', async () => {
    const {user} = await renderJob('engineer');

    await user.press(await screen.findByRole('button', {name: 'Withdraw'}));
    await screen.findByText('Withdraw this charge?');
    await user.press(screen.getByRole('button', {name: 'Withdraw'}));

    expect(await screen.findByText('Withdrawn')).toBeVisible();
  });

  it('cannot withdraw a charge that the office added', async () => {
    await renderJob('engineer', {
      status: 'approved',
      proposedById: 'dispatcher',
    });
    await screen.findByText('Approved, unpaid');

    expect(screen.queryByRole('button', {name: 'Withdraw'})).toBeNull();
  });
});

describe('UnpaidCharges', () => {
  it('opens the request of a charge', async () => {
    seedUnpaidCharge({requestId: seedJob().id});
    const {user, navigation} = await renderScreen('UnpaidCharges', undefined, {
      role: 'dispatcher',
    });

    await user.press(await screen.findByRole('button', {name: /Meera Rao/}));

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'RequestDetail',
      params: {requestId: 'request'},
    });
  });
});

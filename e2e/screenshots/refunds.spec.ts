import type {Page} from '@playwright/test';
import {
  api,
  changeStatus,
  createServiceRequest,
  dispatchRequest,
  openTab,
  pressButton,
  test,
  type TestFirm,
} from '../support';

async function createCompletedJob(firm: TestFirm) {
  const customer = await firm.createUser('customer');
  const {id} = await createServiceRequest(customer, {status: 'completed'});
  return {account: await firm.signIn('manager'), path: `/requests/${id}`};
}

async function createCashRequest(firm: TestFirm) {
  const customer = await firm.createUser('customer');
  const {id} = await createServiceRequest(customer, {
    status: 'pending_payment',
  });
  const manager = await firm.signIn('manager');
  await api.recordManualPayment({
    client: manager.client,
    path: {id},
    body: {method: 'cash'},
  });
  return {id, manager};
}

/** Returns the manager who must refund it. */
async function createCashRefund(firm: TestFirm) {
  const {id, manager} = await createCashRequest(firm);
  await changeStatus(manager, id, {status: 'cancelled'});
  return manager;
}

const openRefundForm = (page: Page) => pressButton(page, /^Refund the payment/);

async function openRefunds(page: Page) {
  await openTab(page, 'Manage');
  await pressButton(page, /^Refunds/);
}

test('captures Refund a payment', async ({firm, captureScreen}) => {
  await captureScreen('refund-payment', {
    ...(await createCompletedJob(firm)),
    open: openRefundForm,
  });
});

test('captures the refund of a cash payment', async ({firm, captureScreen}) => {
  const {id, manager} = await createCashRequest(firm);
  await dispatchRequest(manager, id, 'completed');

  await captureScreen('refund-payment-cash', {
    account: manager,
    path: `/requests/${id}`,
    open: openRefundForm,
  });
});

for (const [name, amountText] of [
  ['refund-payment-dialog', '250'],
  ['refund-payment-errors', '9000'],
]) {
  test(`captures a submitted refund of ${amountText}`, async ({
    firm,
    captureScreen,
  }) => {
    await captureScreen(name, {
      ...(await createCompletedJob(firm)),
      async open(page) {
        await openRefundForm(page);
        await page.getByLabel('Amount to refund').fill(amountText);
      },
      getTrigger: page => page.getByRole('button', {name: 'Issue refund'}),
    });
  });
}

test('captures Refunds', async ({firm, captureScreen}) => {
  await captureScreen('refunds', {
    account: await createCashRefund(firm),
    open: openRefunds,
    dataPath: /^\/refunds$/,
    states: ['loading', 'error', 'empty', 'denied'],
  });
});

test('captures the dialog of "Mark as refunded"', async ({
  firm,
  captureScreen,
}) => {
  await captureScreen('refunds-dialog', {
    account: await createCashRefund(firm),
    open: openRefunds,
    getTrigger: page =>
      page.getByRole('button', {name: 'Mark as refunded'}).first(),
  });
});

import type {Page} from '@playwright/test';
import {
  api,
  changeStatus,
  createProperty,
  createServiceRequest,
  expect,
  getVisibleText,
  payRequest,
  pressButton,
  test,
  type TestFirm,
} from '../support';
import {finishCheckout, openPayment} from '../support/checkout';

const CHECKOUT_RESULTS = [
  {name: 'booking-confirmed', buttonName: 'Pay', title: 'You are booked'},
  {name: 'payment-failed', buttonName: 'Decline', title: 'Payment failed'},
  {
    name: 'payment-processing',
    buttonName: 'Keep processing',
    title: 'Payment still processing',
  },
  {
    name: 'payment-authenticating',
    buttonName: 'Wait for the bank',
    title: 'Waiting for the bank',
  },
] as const;

async function bookUnpaidRequest(firm: TestFirm) {
  const account = await firm.createUser('customer');
  const {units} = await createProperty(account, {
    roomLabels: ['Living room', 'Main bedroom'],
  });
  const {id} = await createServiceRequest(account, {
    status: 'pending_payment',
    unitIds: units.map(unit => unit.id),
  });
  return {id, account, path: `/requests/${id}`};
}

async function openCheckout(page: Page) {
  await openPayment(page);
  await pressButton(page, 'Pay ₹1,200');
}

async function openOfficePayment(page: Page) {
  await pressButton(page, /₹1,200/);
  await expect(getVisibleText(page, /^To collect from/)).toBeVisible();
}

test('captures Payment', async ({firm, captureScreen}) => {
  await captureScreen('payment', {
    ...(await bookUnpaidRequest(firm)),
    open: openPayment,
    // The request is always cached when this screen opens, so it has no loading or error state.
    dataPath: /^\/requests\/[^/]+$/,
    states: ['denied'],
  });
});

test('captures the checkout', async ({firm, captureScreen}) => {
  await captureScreen('checkout', {
    ...(await bookUnpaidRequest(firm)),
    open: openCheckout,
  });
});

for (const {name, buttonName, title} of CHECKOUT_RESULTS) {
  test(`captures "${title}"`, async ({firm, captureScreen}) => {
    await captureScreen(name, {
      ...(await bookUnpaidRequest(firm)),
      async open(page) {
        await openCheckout(page);
        await finishCheckout(page, buttonName);
        await expect(getVisibleText(page, title).first()).toBeVisible();
      },
    });
  });
}

test('captures an unavailable payment service', async ({
  firm,
  captureScreen,
}) => {
  await captureScreen('payment-unavailable', {
    ...(await bookUnpaidRequest(firm)),
    async open(page) {
      await page.route('**/payments', route =>
        route.fulfill({status: 503, json: {code: 'gateway_unavailable'}}),
      );
      await openPayment(page);
    },
    getTrigger: page => page.getByRole('button', {name: 'Pay ₹1,200'}),
  });
});

test('captures a Payment whose request was cancelled', async ({
  firm,
  captureScreen,
}) => {
  const {id, account, path} = await bookUnpaidRequest(firm);

  await captureScreen('payment-cancelled', {
    account,
    path,
    async open(page) {
      await openPayment(page);
      await payRequest(account, id);
      await changeStatus(account, id, {status: 'cancelled'});
      await expect(getVisibleText(page, 'Nothing to pay')).toBeVisible();
    },
  });
});

test('captures an expired Payment', async ({firm, captureScreen}) => {
  const {id, account, path} = await bookUnpaidRequest(firm);
  const {data} = await api.getRequest({client: account.client, path: {id}});
  const json = {...data, paymentExpiresAt: data.createdAt};

  await captureScreen('payment-expired', {
    account,
    path,
    async open(page) {
      await expect(getVisibleText(page, /^Slot held for/)).toBeVisible();
      // The shared firm has no worker, so the deadline is moved in the response.
      await page.route(`**${path}`, route => route.fulfill({json}));
      await pressButton(page, 'Review & pay ₹1,200');
      await expect(
        page.getByRole('button', {name: 'Book again'}),
      ).toBeVisible();
    },
  });
});

test("captures the office's Payment", async ({firm, captureScreen}) => {
  const {path} = await bookUnpaidRequest(firm);
  const account = await firm.signIn('dispatcher');
  await captureScreen('payment-office', {
    account,
    path,
    open: openOfficePayment,
  });
});

test('captures Record payment', async ({firm, captureScreen}) => {
  const {path} = await bookUnpaidRequest(firm);
  await captureScreen('record-payment', {
    account: await firm.signIn('dispatcher'),
    path,
    async open(page) {
      await openOfficePayment(page);
      await pressButton(page, 'Record payment');
    },
  });
});

test("captures the office's confirmation", async ({firm, captureScreen}) => {
  const {id, account, path} = await bookUnpaidRequest(firm);
  await captureScreen('booking-confirmed-office', {
    account: await firm.signIn('dispatcher'),
    path,
    async open(page) {
      await openOfficePayment(page);
      await payRequest(account, id);
      await expect(getVisibleText(page, 'What happens next')).toBeVisible();
    },
  });
});

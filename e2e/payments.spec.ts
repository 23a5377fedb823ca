import {
  api,
  createServiceRequest,
  expect,
  getVisibleText,
  pressButton,
  test,
} from './support';
import {finishCheckout, openPayment} from './support/checkout';

// The payment timeout, plus one interval of the periodic task and time for the worker to start.
const EXPIRY_TIMEOUT_MS = 60_000;

test('acceptance check 6: an unpaid request is cancelled and its slot is freed', async ({
  startFirm,
  openApp,
}) => {
  const firm = await startFirm({env: {PAYMENT_TIMEOUT_SECONDS: '20'}});
  const customer = await firm.createUser('customer');
  const slot = await firm.createSlot({capacity: 1});
  const page = await openApp(customer);
  const {id} = await createServiceRequest(customer, {
    status: 'pending_payment',
    slotId: slot.id,
  });
  await page.goto(`/requests/${id}`);
  await expect(getVisibleText(page, /^Slot held for/)).toBeVisible();

  await expect(getVisibleText(page, /^Cancelled$/)).toBeVisible({
    timeout: EXPIRY_TIMEOUT_MS,
  });

  const {client} = await firm.signIn('manager');
  const {data} = await api.getSlot({client, path: {id: slot.id}});
  expect(data.booked).toBe(0);
});

test('a declined payment is retried and charged once', async ({
  firm,
  openApp,
}) => {
  const customer = await firm.createUser('customer');
  const {id} = await createServiceRequest(customer, {
    status: 'pending_payment',
  });
  const page = await openApp(customer, {path: `/requests/${id}`});
  await openPayment(page);

  await pressButton(page, 'Pay ₹700');
  await finishCheckout(page, 'Decline');
  await expect(getVisibleText(page, 'Payment failed')).toBeVisible();
  await pressButton(page, 'Retry');
  await finishCheckout(page, 'Pay');

  await expect(
    page.getByRole('heading', {name: 'You are booked'}),
  ).toBeVisible();
  const {data} = await api.getRequest({client: customer.client, path: {id}});
  expect(data.payments.map(payment => payment.status)).toEqual([
    'failed',
    'paid',
  ]);
});

test('a part is proposed, approved and paid', async ({firm, openApp}) => {
  const customer = await firm.createUser('customer');
  const engineer = await firm.createUser('engineer');
  const {id} = await createServiceRequest(customer, {
    status: 'in_progress',
    engineer,
  });
  const customerPage = await openApp(customer, {path: `/requests/${id}`});
  const engineerPage = await openApp(engineer, {path: `/requests/${id}`});

  await pressButton(engineerPage, 'Add parts or labour');
  await engineerPage.getByLabel('Part or labour').fill('Drain pipe, 3 m');
  await engineerPage.getByLabel('Price each').fill('450');
  await pressButton(engineerPage, 'Send for approval');
  await openPayment(customerPage, 'Approve & pay ₹450');
  await expect(getVisibleText(engineerPage, 'Approved, unpaid')).toBeVisible();
  await pressButton(customerPage, 'Pay ₹450');
  await finishCheckout(customerPage, 'Pay');

  await expect(
    customerPage.getByRole('heading', {name: 'Payment received'}),
  ).toBeVisible();
  await expect(getVisibleText(engineerPage, /^Paid$/)).toBeVisible();
});

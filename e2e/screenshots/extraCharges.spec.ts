import {randomUUID} from 'node:crypto';
import {
  api,
  createServiceRequest,
  expect,
  openTab,
  payRequest,
  pressButton,
  test,
  type TestFirm,
} from '../support';
import {openPayment} from '../support/checkout';

const NOTE =
  'The drain pipe is cracked behind the unit. I have a new one in the van and can fit it now.';

async function proposeCharge(firm: TestFirm) {
  const customer = await firm.createUser('customer');
  const engineer = await firm.createUser('engineer');
  const {id} = await createServiceRequest(customer, {
    status: 'in_progress',
    engineer,
  });
  const {data: charge} = await api.proposeExtraCharge({
    client: engineer.client,
    path: {id},
    headers: {'Idempotency-Key': randomUUID()},
    body: {
      lines: [
        {label: 'Drain pipe, 3 m', unitPrice: 45_000},
        {label: 'Fitting', unitPrice: 15_000},
      ],
      note: NOTE,
    },
  });
  return {customer, engineer, charge, path: `/requests/${id}`};
}

test('captures Unpaid charges @demo', async ({firm, captureScreen}) => {
  await proposeCharge(firm);
  await captureScreen('unpaid-charges', {
    account: await firm.signIn('manager'),
    async open(page) {
      await openTab(page, 'Manage');
      await pressButton(page, /^Unpaid charges/);
    },
    dataPath: /^\/extra-charges$/,
    states: ['loading', 'error', 'empty'],
  });
});

test('captures the form for extra work', async ({firm, captureScreen}) => {
  const {engineer, path} = await proposeCharge(firm);
  await captureScreen('extra-charge-form', {
    account: engineer,
    path,
    async open(page) {
      await pressButton(page, 'Add parts or labour');
      await page.getByLabel('Part or labour').fill('Drain pipe, 3 m');
      await page.getByLabel('Price each').fill('450');
      await page.getByLabel('Why it is needed').fill(NOTE);
    },
  });
});

test('captures the errors of the form', async ({firm, captureScreen}) => {
  const {engineer, path} = await proposeCharge(firm);
  await captureScreen('extra-charge-form-errors', {
    account: engineer,
    path,
    async open(page) {
      await pressButton(page, 'Add parts or labour');
      await pressButton(page, 'Add another item');
    },
    getTrigger: page => page.getByRole('button', {name: 'Send for approval'}),
  });
});

test('captures the Withdraw dialog', async ({firm, captureScreen}) => {
  const {engineer, path} = await proposeCharge(firm);
  await captureScreen('extra-charge-withdraw', {
    account: engineer,
    path,
    getTrigger: page => page.getByRole('button', {name: 'Withdraw'}),
  });
});

test('captures the Decline dialog', async ({firm, captureScreen}) => {
  const {customer, path} = await proposeCharge(firm);
  await captureScreen('extra-charge-decline', {
    account: customer,
    path,
    getTrigger: page => page.getByRole('button', {name: 'Decline'}),
  });
});

test("captures the engineer's paid charge", async ({firm, captureScreen}) => {
  const {customer, engineer, charge, path} = await proposeCharge(firm);
  await payRequest(customer, charge.requestId, charge.id);
  await captureScreen('extra-charge-settled', {account: engineer, path});
});

test("captures the engineer's unpaid charge", async ({firm, captureScreen}) => {
  const {engineer, path} = await proposeCharge(firm);
  await captureScreen('extra-charge-collection', {
    account: engineer,
    path,
    open: page =>
      page
        .getByRole('heading', {name: 'Extra work'})
        .evaluate(heading => heading.scrollIntoView()),
  });
});

test("captures the customer's approval", async ({firm, captureScreen}) => {
  const {customer, path} = await proposeCharge(firm);
  await captureScreen('extra-charge-approval', {account: customer, path});
});

test('captures the Payment of an extra charge', async ({
  firm,
  captureScreen,
}) => {
  const {customer, path} = await proposeCharge(firm);
  await captureScreen('extra-charge-payment', {
    account: customer,
    path,
    open: page => openPayment(page, /^Approve/),
  });
});

test('captures a paid extra charge', async ({firm, captureScreen}) => {
  const {customer, charge, path} = await proposeCharge(firm);
  await captureScreen('extra-charge-paid', {
    account: customer,
    path,
    async open(page) {
      await openPayment(page, /^Approve/);
      await payRequest(customer, charge.requestId, charge.id);
      await expect(
        page.getByRole('heading', {name: 'Payment received'}),
      ).toBeVisible();
    },
  });
});

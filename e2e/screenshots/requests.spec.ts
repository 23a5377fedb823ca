import {
  api,
  createServiceRequest,
  openTab,
  pressButton,
  test,
} from '../support';
import {findDemoRequestPath} from './demoRequests';

test('captures Requests', async ({firm, captureScreen}) => {
  await captureScreen('requests', {
    account: await firm.signIn('customer'),
    open: page => openTab(page, 'Requests'),
    dataPath: /^\/requests$/,
    states: ['loading', 'error', 'empty'],
  });
});

for (const filterName of ['Active', 'Past']) {
  test(`captures the empty filter ${filterName}`, async ({
    firm,
    captureScreen,
  }) => {
    await captureScreen(`requests-no-${filterName.toLowerCase()}`, {
      account: await firm.createUser('customer'),
      async open(page) {
        await openTab(page, 'Requests');
        await page.getByRole('radio', {name: filterName}).click();
      },
    });
  });
}

test('captures photos that fail to load', async ({firm, captureScreen}) => {
  const account = await firm.signIn('customer');
  await captureScreen('request-photos-failed', {
    account,
    path: await findDemoRequestPath(account, 'completed'),
    async open(page) {
      await page.route('**/media/**', route => route.abort());
      await page.reload();
      await page.getByRole('heading').first().waitFor();
    },
  });
});

test('captures an unpaid request', async ({firm, captureScreen}) => {
  const account = await firm.createUser('customer');
  const {id} = await createServiceRequest(account, {
    status: 'pending_payment',
  });
  await captureScreen('request-unpaid', {account, path: `/requests/${id}`});
});

test('captures a pending request', async ({firm, captureScreen}) => {
  const account = await firm.createUser('customer');
  const {id} = await createServiceRequest(account);
  await captureScreen('request-pending', {account, path: `/requests/${id}`});
});

test('captures an assigned request', async ({firm, captureScreen}) => {
  const account = await firm.signIn('customer');
  await captureScreen('request-assigned', {
    account,
    path: await findDemoRequestPath(account, 'assigned'),
    dataPath: /^\/requests\/[^/]+$/,
    states: ['loading', 'error', 'denied'],
  });
});

test('captures work in progress', async ({firm, captureScreen}) => {
  const account = await firm.createUser('customer');
  const {id} = await createServiceRequest(account, {status: 'in_progress'});
  await captureScreen('request-in-progress', {
    account,
    path: `/requests/${id}`,
  });
});

test('captures an overdue request', async ({firm, captureScreen}) => {
  const account = await firm.createUser('customer');
  const serviceRequest = await createServiceRequest(account);
  // The API refuses a slot in the past.
  const json = {
    ...serviceRequest,
    date: await firm.getDate(-1),
    canReschedule: false,
  };
  await captureScreen('request-overdue', {
    account,
    async open(page) {
      await page.route(`**/requests/${json.id}`, route =>
        route.fulfill({json}),
      );
      await pressButton(page, /Pending/);
    },
  });
});

test('captures a completed request', async ({firm, captureScreen}) => {
  const account = await firm.signIn('customer');
  await captureScreen('request-done', {
    account,
    path: await findDemoRequestPath(account, 'completed'),
  });
});

test('captures the rating form', async ({firm, captureScreen}) => {
  const account = await firm.signIn('customer');
  await captureScreen('request-rating', {
    account,
    path: await findDemoRequestPath(account, 'completed'),
    open: page => page.getByRole('radio', {name: '4 stars'}).click(),
  });
});

test('captures a rated request', async ({firm, captureScreen}) => {
  const account = await firm.createUser('customer');
  const {id} = await createServiceRequest(account, {status: 'completed'});
  await api.rateRequest({
    client: account.client,
    path: {id},
    body: {rating: 4, comment: 'On time, and left the room spotless.'},
  });
  await captureScreen('request-rated', {account, path: `/requests/${id}`});
});

test('captures the photo viewer', async ({firm, captureScreen}) => {
  const account = await firm.signIn('customer');
  await captureScreen('photo-viewer', {
    account,
    path: await findDemoRequestPath(account, 'completed'),
    getTrigger: page => page.getByRole('button', {name: 'Open photo 2'}),
  });
});

test('captures the receipt', async ({firm, captureScreen}) => {
  const account = await firm.signIn('customer');
  await captureScreen('receipt', {
    account,
    path: await findDemoRequestPath(account, 'completed'),
    open: page => pressButton(page, 'Receipt'),
  });
});

// The server renders the page in the customer's stored language.
test('captures the receipt in French', async ({firm, captureScreen}) => {
  const account = await firm.createUser('customer', {locale: 'fr'});
  const {id} = await createServiceRequest(account, {status: 'cancelled'});
  await captureScreen('receipt-french', {
    account,
    path: `/requests/${id}`,
    open: page => pressButton(page, 'Reçu'),
  });
});

test('captures a missed visit', async ({firm, captureScreen}) => {
  const account = await firm.createUser('customer');
  const {id} = await createServiceRequest(account, {
    status: 'completed',
    outcome: 'no_access',
  });
  await captureScreen('request-missed', {account, path: `/requests/${id}`});
});

test('captures a refunded request', async ({firm, captureScreen}) => {
  const account = await firm.signIn('customer');
  await captureScreen('request-cancelled', {
    account,
    path: await findDemoRequestPath(
      account,
      'cancelled',
      ({refund}) => refund !== null,
    ),
  });
});

test('captures an expired request', async ({firm, captureScreen}) => {
  const account = await firm.signIn('customer');
  await captureScreen('request-expired', {
    account,
    path: await findDemoRequestPath(
      account,
      'cancelled',
      ({cancellationReason}) => cancellationReason === 'payment_timeout',
    ),
  });
});

test('captures Reschedule', async ({firm, captureScreen}) => {
  const account = await firm.createUser('customer');
  const {id} = await createServiceRequest(account);
  await captureScreen('request-reschedule', {
    account,
    path: `/requests/${id}`,
    open: page => pressButton(page, 'Reschedule'),
    dataPath: /^\/slots$/,
    states: ['loading', 'error', 'empty'],
  });
});

test('captures the cancellation dialog', async ({firm, captureScreen}) => {
  const account = await firm.signIn('customer');
  await captureScreen('request-cancel', {
    account,
    path: await findDemoRequestPath(account, 'assigned'),
    getTrigger: page => page.getByRole('button', {name: 'Cancel request'}),
  });
});

import {
  api,
  createServiceRequest,
  openTab,
  pressButton,
  test,
} from '../support';

test('captures Account', async ({firm, captureScreen}) => {
  await captureScreen('account', {
    account: await firm.signIn('customer'),
    open: page => openTab(page, 'Account'),
  });
});

test('captures Edit profile', async ({firm, captureScreen}) => {
  await captureScreen('profile-edit', {
    account: await firm.signIn('customer'),
    async open(page) {
      await openTab(page, 'Account');
      await pressButton(page, 'Edit profile');
    },
  });
});

test('captures the deletion dialog', async ({firm, captureScreen}) => {
  await captureScreen('deletion-dialog', {
    account: await firm.signIn('customer'),
    async open(page) {
      await openTab(page, 'Account');
      await pressButton(page, 'Request data deletion');
    },
  });
});

test('captures Deletion requests', async ({firm, captureScreen}) => {
  const customer = await firm.createUser('customer');
  await createServiceRequest(customer);
  await createServiceRequest(customer, {status: 'pending_payment'});
  await api.requestDeletion({client: customer.client});
  await captureScreen('deletion-requests', {
    account: await firm.signIn('manager'),
    async open(page) {
      await openTab(page, 'Manage');
      await pressButton(page, /^Deletion requests/);
    },
    dataPath: /^\/deletion-requests$/,
    states: ['loading', 'error', 'empty'],
  });
});

test('captures the language sheet', async ({firm, captureScreen}) => {
  await captureScreen('language', {
    account: await firm.signIn('customer'),
    async open(page) {
      await openTab(page, 'Account');
      await pressButton(page, /^Language/);
    },
  });
});

import type {Page} from '@playwright/test';
import {
  api,
  createServiceRequest,
  openTab,
  pressButton,
  test,
} from '../support';

const openAccount = (page: Page) => openTab(page, 'Account');

async function openProfileEdit(page: Page) {
  await openAccount(page);
  await pressButton(page, 'Edit profile');
}

async function openDeletionRequests(page: Page) {
  await openTab(page, 'Manage');
  await pressButton(page, /^Deletion requests/);
}

test("captures a customer's Account", async ({firm, captureScreen}) => {
  await captureScreen('account', {
    account: await firm.signIn('customer'),
    open: openAccount,
  });
});

test("captures an engineer's Account", async ({firm, captureScreen}) => {
  await captureScreen('account-staff', {
    account: await firm.createUser('engineer'),
    open: openAccount,
  });
});

test('captures Edit profile', async ({firm, captureScreen}) => {
  await captureScreen('profile-edit', {
    account: await firm.signIn('customer'),
    open: openProfileEdit,
  });
});

test('captures the toast after a saved profile', async ({
  firm,
  captureScreen,
}) => {
  await captureScreen('profile-saved', {
    account: await firm.createUser('customer'),
    open: openProfileEdit,
    getTrigger: page => page.getByRole('button', {name: 'Save'}),
  });
});

test('captures the language sheet', async ({firm, captureScreen}) => {
  await captureScreen('language', {
    account: await firm.signIn('customer'),
    async open(page) {
      await openAccount(page);
      await pressButton(page, /^Language/);
    },
  });
});

for (const [name, buttonName] of [
  ['sign-out-dialog', 'Sign out'],
  ['deletion-dialog', 'Request data deletion'],
]) {
  test(`captures the dialog of "${buttonName}"`, async ({
    firm,
    captureScreen,
  }) => {
    await captureScreen(name, {
      account: await firm.signIn('customer'),
      open: openAccount,
      getTrigger: page => page.getByRole('button', {name: buttonName}),
    });
  });
}

test("captures an engineer's deletion dialog", async ({
  firm,
  captureScreen,
}) => {
  await captureScreen('deletion-dialog-staff', {
    account: await firm.signIn('engineer'),
    open: openAccount,
    getTrigger: page =>
      page.getByRole('button', {name: 'Request data deletion'}),
  });
});

test('captures Deletion requests', async ({firm, captureScreen}) => {
  const customer = await firm.createUser('customer');
  await createServiceRequest(customer);
  await createServiceRequest(customer, {status: 'pending_payment'});
  await api.requestDeletion({client: customer.client});
  await captureScreen('deletion-requests', {
    account: await firm.signIn('manager'),
    open: openDeletionRequests,
    dataPath: /^\/deletion-requests$/,
    states: ['loading', 'error', 'empty', 'denied'],
  });
});

for (const [name, action] of [
  ['deletion-erase-dialog', 'Erase'],
  ['deletion-withdraw-dialog', 'Withdraw'],
]) {
  test(`captures the dialog of "${action}"`, async ({firm, captureScreen}) => {
    await captureScreen(name, {
      account: await firm.signIn('manager'),
      open: openDeletionRequests,
      getTrigger: page =>
        page.getByRole('button', {name: `${action}: Suresh Gowda`}),
    });
  });
}

import type {Page} from '@playwright/test';
import {api, openTab, pressButton, test} from '../support';

async function searchCustomers(page: Page, search: string) {
  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill(search);
}

async function openCustomer(page: Page, name: string) {
  await searchCustomers(page, name);
  await page.getByRole('button', {name}).first().click();
}

async function openLinkCodeForm(page: Page) {
  await openTab(page, 'Account');
  await pressButton(page, 'Link phone bookings');
}

test('captures Customers @demo', async ({firm, captureScreen}) => {
  await captureScreen('customers', {
    account: await firm.signIn('dispatcher'),
    open: page => pressButton(page, 'Book for a caller'),
    dataPath: /^\/customers$/,
    states: ['loading', 'error', 'empty'],
  });
});

test('captures a search by reference @demo', async ({firm, captureScreen}) => {
  await captureScreen('customers-search', {
    account: await firm.signIn('dispatcher'),
    async open(page) {
      await searchCustomers(page, 'cs 10042');
      await page.getByRole('button', {name: 'Open CS-10042'}).waitFor();
    },
    dataPath: /^\/customers$/,
    states: ['empty'],
  });
});

test('captures the customer page', async ({firm, captureScreen}) => {
  await captureScreen('customer-detail', {
    account: await firm.signIn('manager'),
    open: page => openCustomer(page, 'Meera Rao'),
    dataPath: /^\/customers\//,
    states: ['loading', 'error', 'denied'],
  });
});

test("captures a caller's page", async ({firm, captureScreen}) => {
  const account = await firm.signIn('dispatcher');
  await api.createCustomer({
    client: account.client,
    body: {name: 'Gopal Verma', phone: '+919886012121'},
  });

  await captureScreen('customer-detail-caller', {
    account,
    open: page => openCustomer(page, 'Gopal Verma'),
  });
});

test('captures a link code', async ({firm, captureScreen}) => {
  await captureScreen('customer-link-code', {
    account: await firm.signIn('dispatcher'),
    async open(page) {
      await openCustomer(page, 'Anil Shetty');
      await pressButton(page, 'Text a link code');
    },
  });
});

test("captures the manager's deletion dialog", async ({
  firm,
  captureScreen,
}) => {
  await captureScreen('customer-deletion-dialog', {
    account: await firm.signIn('manager'),
    open: page => openCustomer(page, 'Meera Rao'),
    getTrigger: page =>
      page.getByRole('button', {name: 'Request data deletion'}),
  });
});

test('captures a customer who awaits deletion', async ({
  firm,
  captureScreen,
}) => {
  await captureScreen('customer-deletion-requested', {
    account: await firm.signIn('manager'),
    open: page => openCustomer(page, 'Suresh Gowda'),
  });
});

test('captures the errors of New customer', async ({firm, captureScreen}) => {
  await captureScreen('customer-new-errors', {
    account: await firm.signIn('dispatcher'),
    async open(page) {
      await pressButton(page, 'Search');
      await pressButton(page, 'New customer');
      await page.getByRole('textbox', {name: 'Phone number'}).fill('98450');
    },
    getTrigger: page => page.getByRole('button', {name: 'Save'}),
  });
});

test('captures New customer with a known number', async ({
  firm,
  captureScreen,
}) => {
  const {phone} = await firm.signIn('customer');

  await captureScreen('customer-new', {
    account: await firm.signIn('dispatcher'),
    async open(page) {
      await searchCustomers(page, phone);
      await pressButton(page, 'New customer');
    },
  });
});

test('captures Edit customer', async ({firm, captureScreen}) => {
  await captureScreen('customer-edit', {
    account: await firm.signIn('dispatcher'),
    async open(page) {
      await openCustomer(page, 'Meera Rao');
      await pressButton(page, 'Edit customer');
    },
  });
});

test('captures the link code form', async ({firm, captureScreen}) => {
  await captureScreen('link-account', {
    account: await firm.signIn('customer'),
    open: openLinkCodeForm,
  });
});

test('captures an incomplete link code', async ({firm, captureScreen}) => {
  await captureScreen('link-account-errors', {
    account: await firm.signIn('customer'),
    async open(page) {
      await openLinkCodeForm(page);
      await page.getByRole('textbox', {name: 'Link code'}).fill('7KQM-2X');
    },
    getTrigger: page => page.getByRole('button', {name: 'Link my bookings'}),
  });
});

import type {Page} from '@playwright/test';
import {createProperty, openTab, pressButton, test} from '../support';

async function openManagerList(page: Page) {
  await openTab(page, 'Manage');
  await pressButton(page, /^Contracts/);
}

async function openEndingContract(page: Page) {
  await openManagerList(page);
  await page.getByRole('radio', {name: 'Ending soon'}).click();
  await page
    .getByRole('button', {name: /Ending soon/})
    .first()
    .click();
}

async function openNewContract(page: Page, customerName: RegExp) {
  await openManagerList(page);
  await pressButton(page, 'New contract');
  await pressButton(page, customerName);
}

test('captures the manager’s contracts @demo', async ({
  firm,
  captureScreen,
}) => {
  await captureScreen('manage-contracts', {
    account: await firm.signIn('manager'),
    open: openManagerList,
    dataPath: /^\/contracts$/,
    states: ['loading', 'error', 'empty', 'denied'],
  });
});

test('captures Contract detail for the manager', async ({
  firm,
  captureScreen,
}) => {
  await captureScreen('contract-detail-manager', {
    account: await firm.signIn('manager'),
    open: openEndingContract,
  });
});

test('captures Contract edit', async ({firm, captureScreen}) => {
  await captureScreen('contract-edit', {
    account: await firm.signIn('manager'),
    async open(page) {
      await openEndingContract(page);
      await pressButton(page, 'Edit');
    },
    dataPath: /^\/units$/,
  });
});

test('captures New contract for a customer without units', async ({
  firm,
  captureScreen,
}) => {
  await firm.createUser('customer', {name: 'Aarav Bose'});
  await captureScreen('contract-new-errors', {
    account: await firm.signIn('manager'),
    open: page => openNewContract(page, /Aarav Bose/),
    getTrigger: page => page.getByRole('button', {name: 'Create contract'}),
  });
});

test('captures New contract', async ({firm, captureScreen}) => {
  await createProperty(await firm.createUser('customer', {name: 'Aditi Sen'}));
  await captureScreen('contract-new', {
    account: await firm.signIn('manager'),
    open: page => openNewContract(page, /Aditi Sen/),
    dataPath: /^\/units$/,
  });
});

test('captures a contract search without results', async ({
  firm,
  captureScreen,
}) => {
  await captureScreen('manage-contracts-no-results', {
    account: await firm.signIn('manager'),
    async open(page) {
      await openManagerList(page);
      await page.getByRole('searchbox').fill('Zubin');
      await page.getByText('No results').waitFor();
    },
  });
});

test('captures the renewal dialog', async ({firm, captureScreen}) => {
  await captureScreen('contract-renew', {
    account: await firm.signIn('manager'),
    open: openEndingContract,
    getTrigger: page => page.getByRole('button', {name: 'Renew'}),
  });
});

test('captures the cancellation dialog', async ({firm, captureScreen}) => {
  await captureScreen('contract-cancel', {
    account: await firm.signIn('manager'),
    open: openEndingContract,
    getTrigger: page => page.getByRole('button', {name: 'Cancel contract'}),
  });
});

test('captures the date picker', async ({firm, captureScreen}) => {
  await captureScreen('contract-date-picker', {
    account: await firm.signIn('manager'),
    async open(page) {
      await openEndingContract(page);
      await pressButton(page, 'Edit');
      await pressButton(page, /^End date/);
    },
  });
});

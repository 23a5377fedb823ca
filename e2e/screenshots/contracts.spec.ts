import type {Page} from '@playwright/test';
import {createProperty, openTab, pressButton, test} from '../support';
import {createContract} from '../support/contracts';

async function openOwnContract(page: Page) {
  await openTab(page, 'Contracts');
  await pressButton(page, /^Maintenance contract/);
}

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

test('captures Contracts', async ({firm, captureScreen}) => {
  await captureScreen('contracts', {
    account: await firm.signIn('customer'),
    open: page => openTab(page, 'Contracts'),
    dataPath: /^\/contracts$/,
    states: ['loading', 'error', 'empty'],
  });
});

test('captures Contract detail', async ({firm, captureScreen}) => {
  await captureScreen('contract-detail', {
    account: await firm.signIn('customer'),
    open: openOwnContract,
    dataPath: /^\/contracts\/./,
    states: ['loading', 'error', 'denied'],
  });
});

test('captures an expired contract', async ({firm, captureScreen}) => {
  const account = await firm.createUser('customer');
  await createContract(account, {
    startDate: await firm.getDate(-380),
    visitsUsed: 3,
  });
  await captureScreen('contract-detail-expired', {
    account,
    open: openOwnContract,
  });
});

test('captures Schedule visit', async ({firm, captureScreen}) => {
  const account = await firm.createUser('customer');
  const home = await createProperty(account);
  const studio = await createProperty(account, {
    label: 'Studio',
    roomLabels: ['Front room'],
  });
  await createContract(account, {
    unitIds: [...home.units, ...studio.units].map(unit => unit.id),
  });
  await captureScreen('schedule-visit', {
    account,
    async open(page) {
      await openOwnContract(page);
      await pressButton(page, 'Schedule visit');
      await page.getByRole('radio', {name: 'Studio'}).click();
    },
  });
});

test('captures the manager’s contracts', async ({firm, captureScreen}) => {
  await captureScreen('manage-contracts', {
    account: await firm.signIn('manager'),
    open: openManagerList,
    dataPath: /^\/contracts$/,
    states: ['loading', 'error', 'empty'],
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
  });
});

test('captures New contract', async ({firm, captureScreen}) => {
  await firm.createUser('customer', {name: 'Aarav Bose'});
  await captureScreen('contract-new', {
    account: await firm.signIn('manager'),
    async open(page) {
      await openManagerList(page);
      await pressButton(page, 'New contract');
      await pressButton(page, /Aarav Bose/);
      await pressButton(page, 'Create contract');
    },
  });
});

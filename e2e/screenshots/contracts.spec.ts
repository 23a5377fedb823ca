import type {Page} from '@playwright/test';
import {api, createProperty, openTab, pressButton, test} from '../support';
import {createContract} from '../support/contracts';

async function openOwnContract(page: Page) {
  await openTab(page, 'Contracts');
  await page
    .getByRole('button', {name: /^Maintenance contract/})
    .first()
    .click();
}

async function openScheduleVisit(page: Page) {
  await openOwnContract(page);
  // The list has a button with the same name.
  await page.getByText('Covered units').waitFor();
  await pressButton(page, 'Schedule visit');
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

test('captures Schedule visit with several properties', async ({
  firm,
  captureScreen,
}) => {
  const account = await firm.createUser('customer');
  const home = await createProperty(account);
  const studio = await createProperty(account, {
    label: 'Studio',
    roomLabels: ['Front room'],
  });
  await createContract(account, {
    unitIds: [...home.units, ...studio.units].map(unit => unit.id),
  });
  await captureScreen('schedule-visit-properties', {
    account,
    async open(page) {
      await openScheduleVisit(page);
      await page.getByRole('radio', {name: 'Studio'}).click();
    },
  });
});

test('captures Schedule visit', async ({firm, captureScreen}) => {
  await captureScreen('schedule-visit', {
    account: await firm.signIn('customer'),
    open: openScheduleVisit,
    dataPath: /^\/service-types$/,
  });
});

test('captures the slot picker of Schedule visit', async ({
  firm,
  captureScreen,
}) => {
  await captureScreen('schedule-visit-slots', {
    account: await firm.signIn('customer'),
    async open(page) {
      await openScheduleVisit(page);
      await pressButton(page, 'Choose date and time');
    },
    dataPath: /^\/slots$/,
    states: ['loading', 'error', 'empty'],
  });
});

test('captures a renewed contract with no visits left', async ({
  firm,
  captureScreen,
}) => {
  const account = await firm.createUser('customer');
  const {id} = await createContract(account, {visitsUsed: 4});
  const {client} = await firm.signIn('manager');
  await api.renewContract({client, path: {id}});
  await captureScreen('contract-detail-renewed', {
    account,
    async open(page) {
      await openTab(page, 'Contracts');
      await pressButton(page, /4 of 4 visits used/);
    },
  });
});

test('captures Schedule visit once its contract is cancelled', async ({
  firm,
  captureScreen,
}) => {
  const account = await firm.createUser('customer');
  const {id} = await createContract(account);
  const {client} = await firm.signIn('manager');
  await captureScreen('schedule-visit-blocked', {
    account,
    async open(page) {
      await openScheduleVisit(page);
      await api.cancelContract({client, path: {id}});
      await page.getByText('No visit can be scheduled').waitFor();
    },
  });
});

test('captures a cancelled contract', async ({firm, captureScreen}) => {
  const account = await firm.createUser('customer');
  const {id} = await createContract(account, {visitsUsed: 0});
  const {client} = await firm.signIn('manager');
  await api.cancelContract({client, path: {id}});
  await captureScreen('contract-detail-cancelled', {
    account,
    open: openOwnContract,
  });
});

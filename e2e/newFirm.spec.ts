import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import type {Page} from '@playwright/test';
import {
  api,
  createProperty,
  expect,
  getVisibleText,
  openTab,
  pressButton,
  test,
  type Account,
} from './support';
import {
  chooseSlot,
  completeProblemStep,
  completeSelectionStep,
} from './support/booking';
import {finishCheckout} from './support/checkout';

async function runPromoteManager({firm, email}: Account) {
  await promisify(execFile)(
    '.venv/bin/python',
    ['-m', 'coolside.cli', 'promote-manager', String(email)],
    {
      cwd: 'server',
      env: {...process.env, ...firm.deployment.env},
    },
  );
}

async function addService(page: Page) {
  await pressButton(page, /^Add a service/);
  await pressButton(page, 'Add service');
  await page.getByRole('textbox', {name: 'Name'}).fill('AC repair');
  await page.getByRole('textbox', {name: 'Price per unit'}).fill('500');
  await page.getByRole('textbox', {name: 'Visit charge'}).fill('200');
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, 'Offered to customers')).toBeVisible();
  await pressButton(page, 'Back');
}

async function setWeeklyHours(page: Page) {
  await pressButton(page, /^Set your hours/);
  await pressButton(page, 'Start from typical hours');
  await pressButton(page, 'Save');
}

async function addEngineer(page: Page, name: string) {
  await pressButton(page, /^Add an engineer/);
  await page.getByLabel('Name, email or phone').fill(name);
  await pressButton(page, new RegExp(name));
  await page.getByRole('radio', {name: /^Engineer/}).click();
  await pressButton(page, 'Change role');
  await pressButton(page, 'Back');
}

async function bookAndPay(page: Page, {client}: Account) {
  const {data} = await api.listSlots({client});
  // The last slot is never today, so the test takes the same path at any hour.
  const slot = data.items[data.items.length - 1];
  await pressButton(page, 'New request');
  await completeSelectionStep(page);
  await completeProblemStep(page);
  await chooseSlot(page, slot);
  await pressButton(page, 'Confirm & pay');
  await pressButton(page, 'Pay ₹700');
  await finishCheckout(page, 'Pay');
  await pressButton(page, 'View request');
}

async function assignJob(page: Page, engineerName: string) {
  await pressButton(page, /^Assign/);
  await page.getByRole('radio', {name: engineerName}).click();
  await pressButton(page, /^Assign /);
  await expect(getVisibleText(page, /^Assigned to/).first()).toBeVisible();
}

async function completeJob(page: Page) {
  await pressButton(page, 'On the way');
  await pressButton(page, 'Go anyway');
  await pressButton(page, 'Start');
  await pressButton(page, 'Complete');
  await page
    .getByRole('textbox', {name: 'Work notes'})
    .fill('Cleared the drain line.');
  await pressButton(page, 'Complete job');
}

test('a new firm goes from an empty database to a completed job', async ({
  startFirm,
  openApp,
}) => {
  const firm = await startFirm({hasDemoData: false});
  const owner = await firm.createUser('customer', {name: 'Leela Bhat'});
  const engineer = await firm.createUser('customer', {name: 'Tarun Shetty'});
  const customer = await firm.createUser('customer');
  await createProperty(customer);

  await runPromoteManager(owner);
  const managerPage = await openApp(owner);
  await openTab(managerPage, 'Manage');
  await addService(managerPage);
  await setWeeklyHours(managerPage);
  await addEngineer(managerPage, engineer.name);
  await expect(managerPage.getByText('Get ready for bookings')).toHaveCount(0);

  const customerPage = await openApp(customer);
  await bookAndPay(customerPage, customer);
  const [{id}] = (await api.listRequests({client: customer.client})).data.items;
  await managerPage.goto(`/requests/${id}`);
  await assignJob(managerPage, engineer.name);
  await completeJob(await openApp(engineer, {path: `/requests/${id}`}));

  await expect(
    getVisibleText(customerPage, 'Cleared the drain line.'),
  ).toBeVisible();
});

import type {Page} from '@playwright/test';
import {
  expect,
  fillField,
  getVisibleText,
  pressButton,
  signInAsNewCustomer,
  test,
  type api,
} from './support';
import {
  attachPhotos,
  chooseSlot,
  completeProblemStep,
  completeSelectionStep,
} from './support/booking';
import {finishCheckout} from './support/checkout';

const WORK_NOTES = 'Cleared the drain line. Ran for 20 minutes with no leak.';

async function addPropertyWithUnit(page: Page) {
  await pressButton(page, 'Add property');
  await fillField(page, 'Label', 'Lake house');
  await fillField(page, 'Address', '3 Kingfisher Lane, Ulsoor');
  await page.getByRole('group', {name: 'Map'}).click();
  await pressButton(page, 'Save');

  await pressButton(page, /Add unit/);
  await fillField(page, 'Location in the building', 'Living room');
  await fillField(page, 'Brand', 'Daikin');
  await pressButton(page, 'Save');
}

async function bookAndPay(page: Page, slot: api.SlotRead) {
  await pressButton(page, 'Book a service');
  await completeSelectionStep(page);
  await completeProblemStep(page);
  await chooseSlot(page, slot);
  await pressButton(page, 'Confirm & pay');
  await pressButton(page, 'Pay ₹700');
  await finishCheckout(page, 'Pay');
  await pressButton(page, 'View request');
}

async function assignEngineer(page: Page) {
  await page.getByRole('radio', {name: 'Tomorrow'}).click();
  await pressButton(page, /Farah Siddiqui/);
  await page.getByRole('radio', {name: /Aadesh Gowda/}).click();
  await pressButton(page, 'Assign Aadesh');
}

async function completeJob(page: Page) {
  await pressButton(page, /Ulsoor/);
  await pressButton(page, 'On the way');
  await pressButton(page, 'Go anyway');
  await pressButton(page, 'Start');
  await pressButton(page, 'Complete');
  await fillField(page, 'Work notes', WORK_NOTES);
  await attachPhotos(page, 1);
  await pressButton(page, 'Complete job');
  await pressButton(page, 'Back to my jobs');
}

test('a new customer goes from sign-in to a rated job, using only the screens', async ({
  firm,
  openApp,
}) => {
  // Tomorrow, because a customer cannot book today at every hour.
  const slot = await firm.createSlot({dayOffset: 1});
  const engineer = await firm.createUser('engineer', {name: 'Aadesh Gowda'});
  const page = await openApp(firm);

  await signInAsNewCustomer(page);
  await addPropertyWithUnit(page);
  await bookAndPay(page, slot);
  await assignEngineer(await openApp(await firm.signIn('dispatcher')));
  await completeJob(await openApp(engineer));

  await expect(getVisibleText(page, /^Job done$/).first()).toBeVisible();
  await expect(getVisibleText(page, WORK_NOTES)).toBeVisible();
  await expect(page.getByRole('button', {name: 'Open photo 1'})).toBeVisible();

  await page.getByRole('radio', {name: '5 stars'}).click();
  await pressButton(page, 'Send rating');

  await expect(getVisibleText(page, 'Thanks for your rating')).toBeVisible();
});

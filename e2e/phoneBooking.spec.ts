import type {Page} from '@playwright/test';
import {expect, getVisibleText, openTab, pressButton, test} from './support';
import {
  chooseSlot,
  completeProblemStep,
  completeSelectionStep,
} from './support/booking';

/** Returns the part of the text, handed to another app, that matches `pattern`. */
async function readSharedText(page: Page, pattern: RegExp): Promise<string> {
  const notice = page.getByRole('status', {name: 'Phone link'});
  await expect(notice).toContainText(pattern);
  return pattern.exec(await notice.innerText())![0];
}

async function addCaller(page: Page) {
  await pressButton(page, 'Book for a caller');
  await page.getByRole('searchbox').fill('098860 47110');
  await pressButton(page, 'New customer');
  await page.getByRole('textbox', {name: 'Full name'}).fill('मीरा जोशी');
  await pressButton(page, 'Save');
}

async function addPropertyWithUnit(page: Page) {
  await pressButton(page, 'Add property');
  await page.getByRole('textbox', {name: 'Label'}).fill('Home');
  await page
    .getByRole('textbox', {name: 'Address'})
    .fill('5 Cross Road, Ulsoor');
  await page.getByRole('group', {name: 'Map'}).click();
  await pressButton(page, 'Save');

  await pressButton(page, 'Add unit');
  await page
    .getByRole('textbox', {name: 'Location in the building'})
    .fill('Living room');
  await page.getByRole('textbox', {name: 'Brand'}).fill('Voltas');
  await pressButton(page, 'Save');
}

test('a caller is booked, pays by link and links the record to their account', async ({
  firm,
  openApp,
  createPage,
}) => {
  const slot = await firm.createSlot();
  const officePage = await openApp(await firm.createUser('dispatcher'));
  await addCaller(officePage);
  await addPropertyWithUnit(officePage);
  await completeSelectionStep(officePage);
  await completeProblemStep(officePage);
  await chooseSlot(officePage, slot);
  await pressButton(officePage, 'Confirm booking');

  await pressButton(officePage, 'Share payment link');
  const checkoutUrl = await readSharedText(officePage, /http\S+/);
  const browserPage = await createPage(firm);
  await browserPage.goto(checkoutUrl);
  await pressButton(browserPage, 'Pay');
  await expect(getVisibleText(officePage, 'Booking confirmed')).toBeVisible();

  await officePage.goto('/');
  await pressButton(officePage, 'Search');
  await officePage.getByRole('searchbox').fill('+91 98860-47110');
  await pressButton(officePage, /मीरा जोशी/);
  await pressButton(officePage, 'Text a link code');
  const code = await readSharedText(officePage, /\w{4}-\w{4}/);

  const customerPage = await openApp(await firm.createUser('customer'));
  await openTab(customerPage, 'Account');
  await pressButton(customerPage, 'Link phone bookings');
  await customerPage
    .getByRole('textbox', {name: 'Link code'})
    .fill(code.toLowerCase());
  await pressButton(customerPage, 'Link my bookings');

  await expect(
    customerPage.getByRole('button', {name: /AC repair.*Pending/}),
  ).toBeVisible();
  await expect(
    getVisibleText(customerPage, '5 Cross Road, Ulsoor'),
  ).toBeVisible();
});

import {
  createServiceRequest,
  expect,
  getVisibleText,
  openTab,
  pressButton,
  test,
} from './support';
import {chooseDate, chooseSlot, getSlotOption} from './support/booking';

test('a customer reschedules, then cancels and sees the refund', async ({
  firm,
  openApp,
}) => {
  const customer = await firm.createUser('customer');
  const {id} = await createServiceRequest(customer);
  const newSlot = await firm.createSlot({dayOffset: 3});
  const page = await openApp(customer, {path: `/requests/${id}`});

  await pressButton(page, 'Reschedule');
  await chooseSlot(page, newSlot);
  await pressButton(page, 'Confirm new time');
  await expect(getVisibleText(page, /^Rescheduled$/)).toBeVisible();

  await pressButton(page, 'Cancel request');
  const dialog = page.getByRole('alertdialog');
  await expect(dialog).toContainText('₹700 will be refunded in full');
  await pressButton(dialog, 'Cancel request');

  await expect(getVisibleText(page, '₹700 refunded')).toBeVisible();
});

test('Book again reaches Payment in five taps from Requests', async ({
  firm,
  openApp,
}) => {
  const customer = await firm.createUser('customer');
  await createServiceRequest(customer, {status: 'completed'});
  const newSlot = await firm.createSlot({dayOffset: 3});
  const page = await openApp(customer);
  await openTab(page, 'Requests');

  await pressButton(page, /Job done/);
  await pressButton(page, 'Book again');
  await chooseDate(page, newSlot.date);
  await getSlotOption(page, newSlot).click();
  await pressButton(page, 'Confirm & pay');

  await expect(page.getByRole('button', {name: 'Pay ₹700'})).toBeVisible();
});

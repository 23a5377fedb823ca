import type {Page} from '@playwright/test';
import {format, parseISO} from 'date-fns';
import {
  api,
  createProperty,
  createServiceRequest,
  expect,
  getVisibleText,
  pressButton,
  test,
} from './support';
import {
  attachPhotos,
  chooseDate,
  chooseSlot,
  completeProblemStep,
  completeSelectionStep,
  getSlotOption,
} from './support/booking';

async function openScheduleStep(page: Page, roomLabels?: string[]) {
  await pressButton(page, 'New request');
  await completeSelectionStep(page, roomLabels);
  await completeProblemStep(page);
}

test('acceptance check 1: Home leads a new customer to add a property', async ({
  firm,
  openApp,
}) => {
  const page = await openApp(await firm.createUser('customer'));
  await expect(
    getVisibleText(page, 'Add a property to get started'),
  ).toBeVisible();

  await pressButton(page, 'Add property');
  await page.getByRole('textbox', {name: 'Label'}).fill('Lake house');
  await page.getByRole('textbox', {name: 'Address'}).fill('14 Lake View Road');
  await page.getByRole('group', {name: 'Map'}).click();
  await pressButton(page, 'Save');

  await expect(page.getByRole('heading', {name: 'Lake house'})).toBeVisible();
});

test('acceptance check 2: two units at 500 with a visit charge of 200 total 1200', async ({
  firm,
  openApp,
}) => {
  const roomLabels = ['Living room', 'Main bedroom'];
  const customer = await firm.createUser('customer');
  await createProperty(customer, {roomLabels});
  const page = await openApp(customer);

  await openScheduleStep(page, roomLabels);

  await expect(
    getVisibleText(
      page,
      /^AC repair ₹500 × 2\s*₹1,000\s*Visit charge\s*₹200\s*Total\s*₹1,200$/,
    ),
  ).toBeVisible();
});

test('acceptance check 4: a full slot is not offered', async ({
  firm,
  openApp,
}) => {
  const fullSlot = await firm.createSlot({dayOffset: 9, capacity: 1});
  const openSlot = await firm.createSlot({dayOffset: 9});
  const customer = await firm.createUser('customer');
  await createServiceRequest(customer, {slotId: fullSlot.id});
  const page = await openApp(customer);

  await openScheduleStep(page);
  await chooseDate(page, fullSlot.date);

  await expect(getSlotOption(page, openSlot)).toBeVisible();
  await expect(getSlotOption(page, fullSlot)).toBeHidden();
});

test('acceptance check 4: a slot that fills before Confirm shows "Slot just filled"', async ({
  firm,
  openApp,
}) => {
  const slot = await firm.createSlot({dayOffset: 9, capacity: 1});
  const customer = await firm.createUser('customer');
  await createProperty(customer);
  const page = await openApp(customer);
  await openScheduleStep(page);
  await chooseSlot(page, slot);
  await createServiceRequest(await firm.createUser('customer'), {
    slotId: slot.id,
  });

  await pressButton(page, 'Confirm & pay');

  await expect(
    getVisibleText(page, 'Slot just filled, pick another'),
  ).toBeVisible();
  await expect(getSlotOption(page, slot)).toBeHidden();
});

test('acceptance check 10: a sixth photo is blocked with a message', async ({
  firm,
  openApp,
}) => {
  const customer = await firm.createUser('customer');
  await createProperty(customer);
  const page = await openApp(customer);
  await pressButton(page, 'New request');
  await completeSelectionStep(page);
  await attachPhotos(page, 5);

  await pressButton(page, 'From gallery');

  await expect(
    getVisibleText(page, 'You can add up to 5 photos.'),
  ).toBeVisible();
  await expect(page.getByRole('button', {name: 'Remove photo'})).toHaveCount(5);
});

test('a phone in Los Angeles shows the slot in the firm’s time on every screen', async ({
  firm,
  openApp,
}) => {
  const {data: slot} = await api.createSlot({
    client: (await firm.signIn('manager')).client,
    body: {
      date: await firm.getDate(11),
      startTime: '09:00',
      endTime: '10:00',
      capacity: 1,
    },
  });
  const day = format(parseISO(slot.date), 'd MMM');
  const slotText = new RegExp(`\\b${day}\\D*(\\d{4}\\D*)?9\\s–\\s10\\sam`);
  const customer = await firm.createUser('customer');
  await createProperty(customer);
  const page = await openApp(customer, {timezoneId: 'America/Los_Angeles'});

  await openScheduleStep(page);
  await chooseDate(page, slot.date);
  await page.getByRole('radio', {name: '9 – 10 am'}).click();
  await pressButton(page, 'Confirm & pay');
  await expect(
    page.getByRole('heading', {name: 'Payment', exact: true}),
  ).toBeVisible();
  await expect(getVisibleText(page, slotText)).toBeVisible();

  await pressButton(page, 'Back');
  await page.getByRole('button', {name: slotText}).click();

  await expect(getVisibleText(page, /^CS-\d+$/)).toBeVisible();
  await expect(getVisibleText(page, slotText).first()).toBeVisible();
});

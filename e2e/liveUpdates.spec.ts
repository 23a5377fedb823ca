import type {Locator} from '@playwright/test';
import {
  createServiceRequest,
  expect,
  getVisibleText,
  openTab,
  pressButton,
  test,
} from './support';
import {finishCheckout, openPayment} from './support/checkout';
import {getPhoneNotification, loadAppWithPush} from './support/liveUpdates';

// No other test books this day, so Assign lists its engineers by name.
const UNUSED_DAY_OFFSET = 19;

async function expectPinToMove(pin: Locator) {
  const firstCoordinates = await pin.getAttribute('data-coordinates');
  await expect(pin).not.toHaveAttribute(
    'data-coordinates',
    String(firstCoordinates),
  );
}

test('acceptance check 5: the test checkout makes the request pending, and a notification arrives', async ({
  firm,
  createPage,
}) => {
  const customer = await firm.createUser('customer');
  const {id} = await createServiceRequest(customer, {
    status: 'pending_payment',
  });
  const customerPage = await loadAppWithPush(
    await createPage(customer),
    `/requests/${id}`,
  );
  const dispatcherPage = await loadAppWithPush(
    await createPage(await firm.signIn('dispatcher')),
    `/requests/${id}`,
  );
  await expect(getVisibleText(dispatcherPage, 'Not paid yet')).toBeVisible();

  await openPayment(customerPage);
  await pressButton(customerPage, 'Pay ₹700');
  await finishCheckout(customerPage, 'Pay');

  await expect(getPhoneNotification(customerPage)).toContainText(
    'You are booked',
  );
  await getPhoneNotification(customerPage).click();
  await expect(getVisibleText(customerPage, /^Pending$/)).toBeVisible();
  await expect(
    getVisibleText(dispatcherPage, /^Needs an engineer$/),
  ).toBeVisible();
});

test('acceptance check 7: an assignment reaches the engineer, and the customer gets a push and sees "Assigned"', async ({
  firm,
  createPage,
  openApp,
}) => {
  const customer = await firm.createUser('customer');
  const engineer = await firm.createUser('engineer', {name: 'Aadhav Nambiar'});
  const {id} = await createServiceRequest(customer, {
    dayOffset: UNUSED_DAY_OFFSET,
  });
  const customerPage = await loadAppWithPush(await createPage(customer));
  const engineerPage = await loadAppWithPush(await createPage(engineer));
  const dispatcherPage = await openApp(await firm.signIn('dispatcher'), {
    path: `/requests/${id}`,
  });
  await expect(getVisibleText(customerPage, /^Pending$/)).toBeVisible();
  await expect(getVisibleText(engineerPage, 'No jobs right now')).toBeVisible();

  await pressButton(dispatcherPage, 'Assign engineer');
  await dispatcherPage.getByRole('radio', {name: /Aadhav Nambiar/}).click();
  await pressButton(dispatcherPage, 'Assign Aadhav');

  await expect(getPhoneNotification(customerPage)).toContainText(
    'Engineer assigned',
  );
  await expect(getPhoneNotification(engineerPage)).toContainText('New job');
  await expect(getVisibleText(customerPage, /^Assigned$/)).toBeVisible();
  await expect(
    getVisibleText(engineerPage, '27 Palm Grove Road, Ulsoor'),
  ).toBeVisible();
});

test('acceptance check 8: after "On the way" the maps show the engineer moving, until Start', async ({
  firm,
  openApp,
}) => {
  const customer = await firm.createUser('customer');
  const engineer = await firm.createUser('engineer', {name: 'Farhan Sait'});
  const {id} = await createServiceRequest(customer, {
    status: 'assigned',
    engineer,
    dayOffset: 0,
  });
  const customerPage = await openApp(customer, {path: `/requests/${id}`});
  const dispatcherPage = await openApp(await firm.signIn('dispatcher'));
  const engineerPage = await openApp(engineer);
  const customerPin = customerPage.getByLabel('Engineer’s position');
  const dispatcherPin = dispatcherPage.getByLabel('Position of Farhan Sait');
  await openTab(dispatcherPage, 'Map');
  await expect(
    getVisibleText(customerPage, 'Farhan will visit you'),
  ).toBeVisible();

  await pressButton(engineerPage, 'On the way');
  await pressButton(engineerPage, /^(Yes, on the way|Go anyway)$/);

  await expect(
    getVisibleText(engineerPage, 'Sharing your location until you start'),
  ).toBeVisible();
  await expect(
    getVisibleText(customerPage, /km away · updated just now$/),
  ).toBeVisible();
  await expectPinToMove(customerPin);
  await expectPinToMove(dispatcherPin);

  await pressButton(engineerPage, 'Start');

  await expect(customerPin).toHaveCount(0);
  await expect(dispatcherPin).toHaveCount(0);
});

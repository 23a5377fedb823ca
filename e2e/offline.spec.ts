import type {Page} from '@playwright/test';
import {
  changeStatus,
  createProperty,
  createServiceRequest,
  expect,
  getVisibleText,
  openTab,
  pressButton,
  test,
  type Account,
} from './support';
import {
  getPhoneNotification,
  loadAppWithPush,
  readStorage,
  waitForPushRegistration,
  waitUntilStored,
} from './support/liveUpdates';

const PROPERTY_LABEL = 'Garden flat';
const CARD_TEXT = `${PROPERTY_LABEL} · 1 unit`;
const DRAFT_TEXT = 'It rattles all night long.';
const OFFLINE_BANNER = /^Offline · last updated/;

async function createLabelledRequest(customer: Account) {
  const {units} = await createProperty(customer, {label: PROPERTY_LABEL});
  return createServiceRequest(customer, {unitIds: [units[0].id]});
}

/** Home omits a past request, so its reference in storage shows that the Requests list is cached. */
async function createPastRequest(customer: Account) {
  const serviceRequest = await createLabelledRequest(customer);
  await changeStatus(customer, serviceRequest.id, {status: 'cancelled'});
  return serviceRequest;
}

async function assignRequest(firm: Account['firm'], requestId: string) {
  const engineer = await firm.createUser('engineer');
  await changeStatus(await firm.signIn('dispatcher'), requestId, {
    status: 'assigned',
    engineerId: engineer.id,
  });
}

async function openRequestList(page: Page) {
  await openTab(page, 'Requests');
  await expect(
    page.getByRole('heading', {name: 'Requests', exact: true}),
  ).toBeVisible();
}

async function expectOfflineRequestList(page: Page) {
  await expect(getVisibleText(page, CARD_TEXT)).toBeVisible();
  await expect(getVisibleText(page, OFFLINE_BANNER)).toBeVisible();
  await expect(page.getByRole('button', {name: 'New request'})).toBeDisabled();
  await expect(
    getVisibleText(page, 'Connect to the internet to book'),
  ).toBeVisible();
}

/** The phone keeps its connection, but no call or socket reaches the API. */
async function restartWithoutServer(page: Page) {
  await page.route('**/*', (route, request) =>
    request.resourceType() === 'xhr' ? route.abort() : route.fallback(),
  );
  await page.routeWebSocket('**/events', socket => socket.close());
  await page.goto('/');
}

async function saveBookingDraft(page: Page) {
  await pressButton(page, 'New request');
  await page.getByRole('radio', {name: /AC repair/}).click();
  await pressButton(page, 'Continue');
  await page.getByLabel('Problem description').fill(DRAFT_TEXT);
  await waitUntilStored(page, DRAFT_TEXT);
}

async function switchToNewCustomer(page: Page) {
  await openTab(page, 'Account');
  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('alertdialog'), 'Sign out');
  await pressButton(page, 'Choose a test login');
  await pressButton(page, /New customer/);
  await page.getByLabel('Full name').fill('Bina Paul');
  await page.getByLabel('Phone number').fill('098450 12345');
  await Promise.all([
    waitForPushRegistration(page),
    pressButton(page, 'Continue'),
  ]);
}

test('acceptance check 11: offline, Requests shows the cached list and a banner, and "New request" is disabled', async ({
  firm,
  openApp,
}) => {
  const customer = await firm.createUser('customer');
  const {reference} = await createPastRequest(customer);
  const page = await openApp(customer);
  await waitUntilStored(page, reference);

  await page.context().setOffline(true);
  await openRequestList(page);

  await expectOfflineRequestList(page);
});

test('a change made while the phone was offline appears on reconnection, with its notification', async ({
  firm,
  createPage,
}) => {
  const customer = await firm.createUser('customer');
  const {id} = await createLabelledRequest(customer);
  const page = await loadAppWithPush(await createPage(customer));
  await openRequestList(page);
  await page.context().setOffline(true);
  await expect(getVisibleText(page, OFFLINE_BANNER)).toBeVisible();
  await assignRequest(firm, id);

  await page.context().setOffline(false);

  await expect(getPhoneNotification(page)).toContainText('Engineer assigned');
  await expect(getVisibleText(page, /^Assigned$/)).toBeVisible();
});

test("a cold start with an unreachable server shows the customer's cached requests", async ({
  firm,
  openApp,
}) => {
  const customer = await firm.createUser('customer');
  const {reference} = await createPastRequest(customer);
  const page = await openApp(customer);
  await waitUntilStored(page, reference);

  await restartWithoutServer(page);
  await openRequestList(page);

  await expectOfflineRequestList(page);
});

test("a cold start with an unreachable server shows tomorrow's job, which the engineer never opened", async ({
  firm,
  openApp,
}) => {
  const engineer = await firm.createUser('engineer');
  const {description} = await createServiceRequest(
    await firm.createUser('customer'),
    {status: 'assigned', engineer, dayOffset: 1},
  );
  const page = await openApp(engineer);
  await waitUntilStored(page, description);

  await restartWithoutServer(page);
  await pressButton(page, /AC repair/);

  await expect(getVisibleText(page, description)).toBeVisible();
  await expect(page.getByRole('button', {name: 'On the way'})).toBeDisabled();
});

test("the next account on a phone gets none of the previous account's notifications, lists or drafts", async ({
  firm,
  openApp,
}) => {
  const previousCustomer = await firm.createUser('customer');
  const {id} = await createLabelledRequest(previousCustomer);
  const page = await openApp(previousCustomer);
  await saveBookingDraft(page);
  await loadAppWithPush(page);
  await waitUntilStored(page, id);

  await switchToNewCustomer(page);
  await assignRequest(firm, id);
  await openRequestList(page);
  await expect(getVisibleText(page, 'No requests yet')).toBeVisible();
  await page.context().setOffline(true);

  await expect(getVisibleText(page, OFFLINE_BANNER)).toBeVisible();
  await expect(page.getByText(PROPERTY_LABEL)).toHaveCount(0);
  // A retrying assertion would pass once the notification had timed out.
  expect(await getPhoneNotification(page).count()).toBe(0);
  expect(await readStorage(page)).not.toMatch(
    new RegExp(`${previousCustomer.id}|${id}|${DRAFT_TEXT}`),
  );
});

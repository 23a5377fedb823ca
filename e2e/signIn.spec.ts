import {api, expect, pressButton, test} from './support';

test('a new customer enters a name and a phone number once', async ({
  firm,
  openApp,
}) => {
  const page = await openApp(firm);
  await pressButton(page, 'Choose a test login');
  await pressButton(page, /New customer/);

  await page.getByLabel('Full name').fill('林小雨');
  await page.getByLabel('Phone number').fill('098450 12345');
  await pressButton(page, 'Continue');
  await expect(page.getByRole('tab', {name: 'Home'})).toBeVisible();
  await page.reload();

  await expect(page.getByRole('tab', {name: 'Home'})).toBeVisible();
});

test('a revoked session returns to Sign-in without a reload', async ({
  firm,
  openApp,
}) => {
  const customer = await firm.createUser('customer');
  const page = await openApp(customer);
  await expect(page.getByRole('tab', {name: 'Home'})).toBeVisible();

  await api.deleteSession({client: customer.client});

  await expect(page.getByText('Your session has ended.')).toBeVisible();
});

test('a role change replaces the tabs without a reload', async ({
  firm,
  openApp,
}) => {
  const customer = await firm.createUser('customer');
  const {client} = await firm.signIn('manager');
  const page = await openApp(customer);
  await expect(page.getByRole('tab', {name: 'Home'})).toBeVisible();

  await api.changeRole({
    client,
    path: {id: customer.id},
    body: {role: 'dispatcher'},
  });

  await expect(page.getByRole('tab')).toHaveText([/Jobs/, /Map/, /Account/]);
});

test('signing in after a deletion request offers to withdraw it', async ({
  firm,
  openApp,
}) => {
  const {client, subject} = await firm.createUser('customer');
  await api.requestDeletion({client});
  const page = await openApp(await firm.signIn(subject));

  await pressButton(page, 'Keep my account');

  await expect(page.getByRole('tab', {name: 'Home'})).toBeVisible();
});

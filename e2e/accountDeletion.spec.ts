import {expect, getVisibleText, openTab, pressButton, test} from './support';

test('acceptance check 12: a deletion request signs the customer out and reaches the manager’s queue', async ({
  firm,
  openApp,
}) => {
  const customer = await firm.createUser('customer', {name: 'Farida Quraishi'});
  const managerPage = await openApp(await firm.signIn('manager'));
  await openTab(managerPage, 'Manage');
  await pressButton(managerPage, /^Deletion requests/);
  const customerPage = await openApp(customer);
  await openTab(customerPage, 'Account');

  await pressButton(customerPage, 'Request data deletion');
  await pressButton(customerPage, 'Request deletion');

  await expect(
    getVisibleText(customerPage, 'We have your deletion request'),
  ).toBeVisible();
  await expect(customerPage.getByRole('tab')).toHaveCount(0);
  await expect(getVisibleText(managerPage, 'Farida Quraishi')).toBeVisible();
});

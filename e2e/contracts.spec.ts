import {
  api,
  changeStatus,
  expect,
  getVisibleText,
  openTab,
  pressButton,
  test,
  type Account,
} from './support';
import {createContract} from './support/contracts';

async function completeOnlyRequest({client, firm}: Account) {
  const [{id}] = (await api.listRequests({client})).data.items;
  const engineer = await firm.createUser('engineer');
  await changeStatus(await firm.signIn('dispatcher'), id, {
    status: 'assigned',
    engineerId: engineer.id,
  });
  await changeStatus(engineer, id, {status: 'on_the_way'});
  await changeStatus(engineer, id, {status: 'in_progress'});
  await changeStatus(engineer, id, {
    status: 'completed',
    workNotes: 'Filters and coils cleaned',
  });
}

test('acceptance check 3: a contract visit has no visit charge and is used once completed', async ({
  firm,
  openApp,
}) => {
  const customer = await firm.createUser('customer');
  await createContract(customer, {visitsIncluded: 4, visitsUsed: 1});
  const page = await openApp(customer);
  await openTab(page, 'Contracts');
  await pressButton(page, /1 of 4 visits used/);
  await expect(getVisibleText(page, 'Covered units')).toBeVisible();

  await pressButton(page, 'Schedule visit');
  await expect(getVisibleText(page, /^Visit charge₹0$/)).toBeVisible();
  await pressButton(page, 'Choose date and time');
  await page
    .getByRole('radio', {name: /\d\s[ap]m/})
    .first()
    .click();
  await pressButton(page, 'Confirm visit');
  await expect(
    page.getByRole('heading', {name: 'You are booked'}),
  ).toBeVisible();
  await completeOnlyRequest(customer);

  await page.goto('/');
  await openTab(page, 'Contracts');
  await expect(getVisibleText(page, '2 of 4 visits used')).toBeVisible();
});

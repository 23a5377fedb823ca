import {
  api,
  changeStatus,
  createServiceRequest,
  expect,
  getVisibleText,
  openTab,
  pressButton,
  test,
  type Account,
} from './support';
import {chooseSlot} from './support/booking';
import {createContract} from './support/contracts';

async function createMissedContractVisit(customer: Account, engineer: Account) {
  const {firm} = customer;
  const {id: contractId, unitIds} = await createContract(customer, {
    visitsUsed: 0,
  });
  await createServiceRequest(customer, {
    serviceTypeId: (await firm.getServiceType('Contract visit')).id,
    contractId,
    unitIds,
    engineer,
    status: 'completed',
    outcome: 'no_access',
  });
}

async function completeAssignedJob(engineer: Account) {
  const {data} = await api.listRequests({
    client: engineer.client,
    query: {status: ['assigned']},
  });
  for (const status of ['on_the_way', 'in_progress', 'completed'] as const) {
    await changeStatus(engineer, data.items[0].id, {
      status,
      workNotes: 'Serviced the unit.',
    });
  }
}

test('a missed contract visit gets a free follow-up and uses one visit', async ({
  firm,
  openApp,
}) => {
  const customer = await firm.createUser('customer', {name: 'Usha Kamath'});
  const engineer = await firm.createUser('engineer', {name: 'Abhay Gowda'});
  await createMissedContractVisit(customer, engineer);
  const slot = await firm.createSlot({dayOffset: 3});
  const officePage = await openApp(await firm.createUser('dispatcher'));

  await pressButton(officePage, /^To follow up/);
  await pressButton(officePage, /Usha Kamath.*Visit missed/);
  await pressButton(officePage, 'Book a follow-up');
  await pressButton(officePage, 'Continue');
  await chooseSlot(officePage, slot);
  await pressButton(officePage, 'Confirm booking');
  await expect(getVisibleText(officePage, 'Nothing to pay')).toBeVisible();
  await pressButton(officePage, 'View request');
  await pressButton(officePage, /^Assign/);
  await officePage.getByRole('radio', {name: 'Abhay Gowda'}).click();
  await pressButton(officePage, 'Assign Abhay');
  await expect(
    officePage.getByRole('button', {name: /^Reassign/}),
  ).toBeVisible();
  await completeAssignedJob(engineer);

  const customerPage = await openApp(customer);
  await openTab(customerPage, 'Contracts');
  await expect(
    getVisibleText(customerPage, '1 of 4 visits used'),
  ).toBeVisible();
});

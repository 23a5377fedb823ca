import {
  api,
  createServiceRequest,
  expect,
  getVisibleText,
  test,
} from './support';

test('acceptance check 9: an engineer is denied another engineer’s job', async ({
  firm,
  openApp,
}) => {
  const customer = await firm.createUser('customer');
  const {id} = await createServiceRequest(customer, {status: 'assigned'});
  const otherEngineer = await firm.createUser('engineer');

  const page = await openApp(otherEngineer, {path: `/requests/${id}`});

  await expect(getVisibleText(page, 'Access denied')).toBeVisible();
  await expect(page.getByText('Palm Grove Road')).toHaveCount(0);
});

test('an open job is denied as soon as it is reassigned', async ({
  firm,
  openApp,
}) => {
  const customer = await firm.createUser('customer');
  const engineer = await firm.createUser('engineer');
  const newEngineer = await firm.createUser('engineer');
  const {client} = await firm.signIn('dispatcher');
  const {id} = await createServiceRequest(customer, {
    status: 'assigned',
    engineer,
  });
  const page = await openApp(engineer, {path: `/requests/${id}`});
  await expect(page.getByRole('button', {name: 'Directions'})).toBeVisible();

  await api.reassignRequest({
    client,
    path: {id},
    body: {engineerId: newEngineer.id},
  });

  await expect(getVisibleText(page, 'Access denied')).toBeVisible();
  await expect(page.getByText('Palm Grove Road')).toHaveCount(0);
});

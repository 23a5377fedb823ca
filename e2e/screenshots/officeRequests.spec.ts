import {createServiceRequest, test, type Account} from '../support';
import {findDemoRequestPath} from './demoRequests';

function findFollowUpPath(account: Account) {
  return findDemoRequestPath(
    account,
    'completed',
    ({outcome}) => outcome === 'follow_up_required',
  );
}

test('captures an unpaid request', async ({firm, captureScreen}) => {
  const {id} = await createServiceRequest(await firm.createUser('customer'), {
    status: 'pending_payment',
  });
  await captureScreen('request-office-unpaid', {
    account: await firm.signIn('dispatcher'),
    path: `/requests/${id}`,
  });
});

test('captures a pending request', async ({firm, captureScreen}) => {
  const account = await firm.signIn('dispatcher');
  const currentDate = await firm.getDate(0);
  await captureScreen('request-office-pending', {
    account,
    path: await findDemoRequestPath(
      account,
      'pending',
      ({date}) => date >= currentDate,
    ),
  });
});

test('captures an overdue request', async ({firm, captureScreen}) => {
  const account = await firm.signIn('dispatcher');
  await captureScreen('request-office-overdue', {
    account,
    path: await findDemoRequestPath(account, 'pending'),
  });
});

test('captures a request in progress', async ({firm, captureScreen}) => {
  const account = await firm.signIn('dispatcher');
  await captureScreen('request-office-in-progress', {
    account,
    path: await findDemoRequestPath(account, 'in_progress'),
  });
});

test('captures a request that needs a follow-up', async ({
  firm,
  captureScreen,
}) => {
  const account = await firm.signIn('dispatcher');
  await captureScreen('request-office-follow-up', {
    account,
    path: await findFollowUpPath(account),
  });
});

test('captures the dismissal of a follow-up', async ({firm, captureScreen}) => {
  const account = await firm.signIn('dispatcher');
  await captureScreen('request-office-dismiss', {
    account,
    path: await findFollowUpPath(account),
    getTrigger: page => page.getByRole('button', {name: 'Dismiss'}),
  });
});

test('captures a completed request', async ({firm, captureScreen}) => {
  const account = await firm.signIn('manager');
  await captureScreen('request-office-done', {
    account,
    path: await findDemoRequestPath(await firm.signIn('customer'), 'completed'),
  });
});

import {createServiceRequest, test} from '../support';
import {createCustomer} from './bookingSteps';

test('captures Home @demo', async ({firm, captureScreen}) => {
  await captureScreen('home', {
    account: await firm.signIn('customer'),
    dataPath: /^\/properties$/,
  });
});

test('captures Home of a new customer', async ({firm, captureScreen}) => {
  await captureScreen('home-empty', {
    account: await firm.createUser('customer'),
  });
});

test('captures Home without active requests', async ({firm, captureScreen}) => {
  await captureScreen('home-no-requests', {
    account: await createCustomer(firm),
    dataPath: /^\/requests$/,
  });
});

test('captures Home with an unpaid request', async ({firm, captureScreen}) => {
  const account = await firm.createUser('customer');
  await createServiceRequest(account, {status: 'pending_payment'});

  await captureScreen('home-unpaid', {account});
});

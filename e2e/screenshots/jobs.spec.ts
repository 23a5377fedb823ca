import {createServiceRequest, expect, pressButton, test} from '../support';
import {findDemoRequestPath} from './demoRequests';

test('captures My jobs', async ({firm, captureScreen}) => {
  await captureScreen('my-jobs', {
    account: await firm.signIn('engineer'),
    dataPath: /^\/engineer\/job/,
    states: ['loading', 'error', 'empty'],
  });
});

test('captures Done jobs', async ({firm, captureScreen}) => {
  await captureScreen('done-jobs', {
    account: await firm.signIn('engineer'),
    open: page => pressButton(page, 'Done jobs'),
    dataPath: /^\/requests$/,
    states: ['loading', 'error', 'empty'],
  });
});

test('captures Job detail', async ({firm, captureScreen}) => {
  const account = await firm.signIn('engineer');
  await captureScreen('job-detail', {
    account,
    path: await findDemoRequestPath(account, 'assigned'),
    dataPath: /^\/(engineer\/jobs|requests\/[^/]+)$/,
    states: ['loading', 'error', 'denied'],
  });
});

test('captures the On the way dialog', async ({firm, captureScreen}) => {
  await captureScreen('job-on-the-way', {
    account: await firm.signIn('engineer'),
    open: page => pressButton(page, 'On the way'),
  });
});

test('captures a job in progress', async ({firm, captureScreen}) => {
  const account = await firm.signIn('engineer-2');
  await captureScreen('job-in-progress', {
    account,
    path: await findDemoRequestPath(account, 'in_progress'),
  });
});

test('captures a completed job', async ({firm, captureScreen}) => {
  const account = await firm.signIn('engineer');
  await captureScreen('job-done', {
    account,
    path: await findDemoRequestPath(account, 'completed'),
  });
});

test('captures Complete', async ({firm, captureScreen}) => {
  await captureScreen('job-complete', {
    account: await firm.signIn('engineer-2'),
    open: page => pressButton(page, 'Complete'),
  });
});

test('captures the completion confirmation', async ({firm, captureScreen}) => {
  const customer = await firm.createUser('customer');
  const engineer = await firm.createUser('engineer');
  const {id} = await createServiceRequest(customer, {
    status: 'in_progress',
    engineer,
  });
  await captureScreen('job-completed', {
    account: engineer,
    path: `/requests/${id}`,
    async open(page) {
      await pressButton(page, 'Complete');
      await page
        .getByRole('textbox', {name: 'Work notes'})
        .fill('Cleared the drain line. Ran for 20 minutes with no leak.');
      await pressButton(page, 'Complete job');
      await expect(page.getByRole('heading', {name: 'Job done'})).toBeVisible();
    },
  });
});

import type {Page} from '@playwright/test';
import {
  api,
  changeStatus,
  createProperty,
  createServiceRequest,
  pressButton,
  test,
  type TestFirm,
} from '../support';
import {advanceAppDate} from './advanceAppDate';
import {findDemoRequestPath} from './demoRequests';

// The list of jobs also fills each job's detail.
const JOB_PATH = /^\/(engineer\/jobs|requests\/[^/]+)$/;

const getOnTheWayButton = (page: Page) =>
  page.getByRole('button', {name: 'On the way', exact: true});

async function createJob(firm: TestFirm, status: api.RequestStatus) {
  const customer = await firm.createUser('customer');
  const engineer = await firm.createUser('engineer');
  const {units} = await createProperty(customer, {
    contactName: 'Rohan Mehta',
    contactPhone: '+919845099999',
  });
  const {id} = await createServiceRequest(customer, {
    status,
    engineer,
    unitIds: units.map(unit => unit.id),
  });
  return {customer, engineer, id, path: `/requests/${id}`};
}

async function completeJob(page: Page, outcome: string, workNotes: string) {
  await pressButton(page, 'Complete');
  await page.getByRole('radio', {name: outcome}).click();
  await page.getByRole('textbox', {name: 'Work notes'}).fill(workNotes);
  await pressButton(page, 'Complete job');
  await page.getByRole('button', {name: 'Back to my jobs'}).waitFor();
}

test('captures My jobs', async ({firm, captureScreen}) => {
  await captureScreen('my-jobs', {
    account: await firm.signIn('engineer'),
    dataPath: /^\/engineer\/job/,
    states: ['loading', 'error', 'empty'],
  });
});

test('captures My jobs on a free day', async ({firm, captureScreen}) => {
  const {engineer} = await createJob(firm, 'assigned');
  await captureScreen('my-jobs-none-today', {account: engineer});
});

test('captures My jobs during a trip', async ({firm, captureScreen}) => {
  const {engineer} = await createJob(firm, 'on_the_way');
  await captureScreen('my-jobs-on-the-way', {account: engineer});
});

test('captures My jobs with overdue jobs', async ({firm, captureScreen}) => {
  await captureScreen('my-jobs-overdue', {
    account: await firm.signIn('engineer'),
    async open(page) {
      await advanceAppDate(page, 1);
      await page.getByRole('heading', {name: 'Overdue'}).waitFor();
    },
  });
});

test('captures a trip with no location signal', async ({
  firm,
  captureScreen,
}) => {
  const {engineer, path} = await createJob(firm, 'on_the_way');
  await captureScreen('job-no-signal', {
    account: engineer,
    path: `${path}?noLocationSignal`,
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
    dataPath: JOB_PATH,
    states: ['loading', 'error', 'denied'],
  });
});

test('captures the On the way dialog', async ({firm, captureScreen}) => {
  await captureScreen('job-on-the-way', {
    account: await firm.signIn('engineer'),
    getTrigger: getOnTheWayButton,
  });
});

test('captures the warning for another day', async ({firm, captureScreen}) => {
  const {engineer, path} = await createJob(firm, 'assigned');
  await captureScreen('job-not-today', {
    account: engineer,
    path,
    getTrigger: getOnTheWayButton,
  });
});

test('captures a job with a site contact', async ({firm, captureScreen}) => {
  const {engineer, path} = await createJob(firm, 'assigned');
  await captureScreen('job-site-contact', {account: engineer, path});
});

test('captures a cancelled job', async ({firm, captureScreen}) => {
  const {customer, engineer, id, path} = await createJob(firm, 'assigned');
  await changeStatus(customer, id, {status: 'cancelled'});
  await captureScreen('job-cancelled', {account: engineer, path});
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
    dataPath: JOB_PATH,
    states: ['denied'],
  });
});

test('captures Complete without notes', async ({firm, captureScreen}) => {
  await captureScreen('job-complete-errors', {
    account: await firm.signIn('engineer-2'),
    async open(page) {
      await pressButton(page, 'Complete');
      await page.getByRole('radio', {name: 'Needs another visit'}).click();
    },
    getTrigger: page => page.getByRole('button', {name: 'Complete job'}),
  });
});

test('captures the completion confirmation', async ({firm, captureScreen}) => {
  const {engineer, path} = await createJob(firm, 'in_progress');
  await captureScreen('job-completed', {
    account: engineer,
    path,
    open: page =>
      completeJob(
        page,
        'Work finished',
        'Cleared the drain line. Ran for 20 minutes with no leak.',
      ),
  });
});

test('captures an unresolved visit', async ({firm, captureScreen}) => {
  const {customer, engineer, path} = await createJob(firm, 'in_progress');
  await createServiceRequest(customer, {
    status: 'assigned',
    engineer,
    dayOffset: 0,
  });
  await captureScreen('job-completed-unresolved', {
    account: engineer,
    path,
    open: page =>
      completeJob(
        page,
        'Needs another visit',
        'The fan motor has failed. A new one is on order.',
      ),
  });
});

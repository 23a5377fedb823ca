import type {Page} from '@playwright/test';
import {
  api,
  changeStatus,
  createServiceRequest,
  pressButton,
  test,
} from '../support';
import {findDemoRequestPath} from './demoRequests';

async function selectRadio(page: Page, name: string | RegExp) {
  await page.getByRole('radio', {name}).click();
}

test('captures the dispatch board', async ({firm, captureScreen}) => {
  await captureScreen('dispatch-board', {
    account: await firm.signIn('manager'),
    dataPath: /^\/dispatch\//,
    states: ['loading', 'error', 'empty'],
  });
});

test('captures the board with assigned jobs', async ({firm, captureScreen}) => {
  await captureScreen('dispatch-board-assigned', {
    account: await firm.signIn('dispatcher'),
    open: page => selectRadio(page, /^Assigned/),
  });
});

test('captures the board with active jobs', async ({firm, captureScreen}) => {
  await captureScreen('dispatch-board-active', {
    account: await firm.signIn('dispatcher'),
    open: page => selectRadio(page, /^Active/),
  });
});

test('captures the board with no matches', async ({firm, captureScreen}) => {
  await captureScreen('dispatch-board-no-matches', {
    account: await firm.signIn('dispatcher'),
    async open(page) {
      await selectRadio(page, /^Done/);
      await selectRadio(page, 'Tomorrow');
    },
  });
});

test('captures the filter sheet', async ({firm, captureScreen}) => {
  await captureScreen('dispatch-filter', {
    account: await firm.signIn('dispatcher'),
    open: page => pressButton(page, 'Filter jobs'),
  });
});

test('captures the office tools', async ({firm, captureScreen}) => {
  await captureScreen('dispatch-menu', {
    account: await firm.signIn('dispatcher'),
    open: page => pressButton(page, 'Office tools'),
  });
});

test('captures Assign', async ({firm, captureScreen}) => {
  await captureScreen('assign', {
    account: await firm.signIn('dispatcher'),
    open: page => pressButton(page, /Priya Menon/),
    dataPath: /\/ranking$/,
    states: ['loading', 'error', 'empty'],
  });
});

test('captures Assign for an overdue job', async ({firm, captureScreen}) => {
  await captureScreen('assign-overdue', {
    account: await firm.signIn('dispatcher'),
    open: page => pressButton(page, /Ravi Iyer/),
  });
});

test('captures Assign for a cancelled job', async ({firm, captureScreen}) => {
  const customer = await firm.createUser('customer');
  const {id} = await createServiceRequest(customer);
  await captureScreen('assign-cancelled', {
    account: await firm.signIn('dispatcher'),
    path: `/requests/${id}`,
    async open(page) {
      await pressButton(page, 'Assign engineer');
      await changeStatus(customer, id, {status: 'cancelled'});
      await page.getByText('does not need an engineer').waitFor();
    },
  });
});

test('captures Auto-assign', async ({firm, captureScreen}) => {
  await captureScreen('auto-assign', {
    account: await firm.signIn('dispatcher'),
    open: page => pressButton(page, 'Auto-assign'),
    dataPath: /^\/dispatch\/proposal$/,
  });
});

for (const [name, hasRemainingJobs] of [
  ['auto-assign-empty', false],
  ['auto-assign-no-engineers', true],
] as const) {
  test(`captures ${name}`, async ({firm, captureScreen}) => {
    const json: api.AssignmentProposal = {assignments: [], hasRemainingJobs};
    await captureScreen(name, {
      account: await firm.signIn('dispatcher'),
      async open(page) {
        await page.route(/\/dispatch\/proposal/, route =>
          route.fulfill({json}),
        );
        await pressButton(page, 'Auto-assign');
      },
    });
  });
}

test('captures Reassign', async ({firm, captureScreen}) => {
  const account = await firm.signIn('dispatcher');
  await captureScreen('reassign', {
    account,
    path: await findDemoRequestPath(account, 'assigned'),
    open: page => pressButton(page, /^Reassign/),
  });
});

test('captures the jobs to follow up', async ({firm, captureScreen}) => {
  await captureScreen('job-queue', {
    account: await firm.signIn('dispatcher'),
    open: page => pressButton(page, /^To follow up/),
    dataPath: /^\/dispatch\/jobs$/,
    states: ['loading', 'error', 'empty'],
  });
});

test("captures an absent engineer's job", async ({firm, captureScreen}) => {
  const account = await firm.signIn('dispatcher');
  const engineer = await firm.createUser('engineer');
  const {id, date} = await createServiceRequest(
    await firm.createUser('customer'),
    {status: 'assigned', engineer, dayOffset: 1},
  );
  await api.addTimeOff({
    client: account.client,
    body: {engineerId: engineer.id, fromDate: date, toDate: date},
  });

  await captureScreen('dispatch-board-engineer-off', {account});
  await captureScreen('auto-assign-replacement', {
    account,
    open: page => selectRadio(page, 'Tomorrow'),
    getTrigger: page => page.getByRole('button', {name: 'Auto-assign'}),
  });

  // The job would stay at the top of every later capture of the board.
  await changeStatus(account, id, {status: 'cancelled'});
});

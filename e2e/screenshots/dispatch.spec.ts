import type {Page} from '@playwright/test';
import {
  api,
  changeStatus,
  createServiceRequest,
  pressButton,
  test,
} from '../support';

async function selectRadio(page: Page, name: string | RegExp) {
  await page.getByRole('radio', {name}).click();
}

test('captures the dispatch board @demo', async ({firm, captureScreen}) => {
  await captureScreen('dispatch-board', {
    account: await firm.signIn('manager'),
    dataPath: /^\/dispatch\//,
    states: ['loading', 'error', 'empty'],
  });
});

test('captures the board with assigned jobs @demo', async ({
  firm,
  captureScreen,
}) => {
  await captureScreen('dispatch-board-assigned', {
    account: await firm.signIn('dispatcher'),
    open: page => selectRadio(page, /^Assigned/),
  });
});

test('captures the board with active jobs @demo', async ({
  firm,
  captureScreen,
}) => {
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

test('captures the filter sheet @demo', async ({firm, captureScreen}) => {
  await captureScreen('dispatch-filter', {
    account: await firm.signIn('dispatcher'),
    open: page => pressButton(page, 'Filter jobs'),
  });
});

test('captures the office tools @demo', async ({firm, captureScreen}) => {
  await captureScreen('dispatch-menu', {
    account: await firm.signIn('dispatcher'),
    open: page => pressButton(page, 'Office tools'),
  });
});

test('captures the jobs to follow up @demo', async ({firm, captureScreen}) => {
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

import type {Page} from '@playwright/test';
import {
  api,
  createServiceRequest,
  expect,
  openTab,
  pressButton,
  test,
  type TestFirm,
} from '../support';

async function openStaffRoles(page: Page) {
  await openTab(page, 'Manage');
  await pressButton(page, /^Staff roles/);
}

async function chooseDispatcherRole(page: Page) {
  const option = page.getByRole('radio', {name: /^Dispatcher/});
  // A click before the sheet has opened would scroll its container.
  await expect(option).toBeInViewport({ratio: 1});
  await option.click();
}

async function demoteEngineerWithJobs(page: Page) {
  await openStaffRoles(page);
  await pressButton(page, /^Arun Kumar/);
  await chooseDispatcherRole(page);
  await pressButton(page, 'Change role');
}

async function openTimeOff(page: Page) {
  await pressButton(page, 'Office tools');
  await pressButton(page, /^Time off/);
}

/** Returns the dispatcher who added it. */
async function addAbsence(firm: TestFirm) {
  const dispatcher = await firm.signIn('dispatcher');
  await api.addTimeOff({
    client: dispatcher.client,
    body: {
      engineerId: (await firm.signIn('engineer-2')).id,
      fromDate: await firm.getDate(25),
      toDate: await firm.getDate(29),
    },
  });
  return dispatcher;
}

async function openRemovalSheet(page: Page) {
  await openTimeOff(page);
  await pressButton(page, /^Remove time off: Divya.* 5\sdays$/);
}

test('captures Staff roles @demo', async ({firm, captureScreen}) => {
  await captureScreen('staff-roles', {
    account: await firm.signIn('manager'),
    open: openStaffRoles,
    dataPath: /^\/users$/,
    states: ['loading', 'error', 'empty', 'denied'],
  });
});

test('captures a manager changing their own role', async ({
  firm,
  captureScreen,
}) => {
  await captureScreen('staff-role-own', {
    account: await firm.signIn('manager'),
    async open(page) {
      await openStaffRoles(page);
      await pressButton(page, /^Rohan Desai/);
      await chooseDispatcherRole(page);
    },
  });
});

test('captures an account without a verified email', async ({
  firm,
  captureScreen,
}) => {
  const account = await firm.signIn('manager');
  const {data} = await api.listUsers({
    client: account.client,
    query: {search: 'Arun Kumar'},
  });
  const json = {...data, items: [{...data.items[0], email: null}]};
  await captureScreen('staff-role-unverified', {
    account,
    async open(page) {
      await page.route(/\/users\?/, route => route.fulfill({json}));
      await openStaffRoles(page);
      await pressButton(page, /^Arun Kumar/);
    },
  });
});

test('captures a refused role change', async ({firm, captureScreen}) => {
  await captureScreen('staff-role-refused', {
    account: await firm.signIn('manager'),
    open: demoteEngineerWithJobs,
  });
});

test("captures an engineer's open jobs", async ({firm, captureScreen}) => {
  await captureScreen('engineer-jobs', {
    account: await firm.signIn('manager'),
    async open(page) {
      await demoteEngineerWithJobs(page);
      await pressButton(page, 'See their open jobs');
    },
    dataPath: /^\/dispatch\/jobs$/,
    states: ['loading', 'error', 'empty', 'denied'],
  });
});

test('captures Time off', async ({firm, captureScreen}) => {
  const account = await firm.signIn('dispatcher');
  const engineer = await firm.signIn('engineer');
  const {date} = await createServiceRequest(await firm.createUser('customer'), {
    status: 'assigned',
    engineer,
    dayOffset: 20,
  });
  await api.addTimeOff({
    client: account.client,
    body: {engineerId: engineer.id, fromDate: date, toDate: date},
  });
  await captureScreen('time-off', {
    account,
    open: openTimeOff,
    dataPath: /^\/time-off$/,
    states: ['loading', 'error', 'empty', 'denied'],
  });
});

test('captures Add time off', async ({firm, captureScreen}) => {
  await captureScreen('time-off-add', {
    account: await firm.signIn('dispatcher'),
    async open(page) {
      await openTimeOff(page);
      await pressButton(page, 'Add time off');
    },
    dataPath: /^\/engineers$/,
    states: ['loading', 'error', 'empty'],
  });
});

test('captures a range of days off without an engineer', async ({
  firm,
  captureScreen,
}) => {
  await captureScreen('time-off-errors', {
    account: await firm.signIn('dispatcher'),
    async open(page) {
      await openTimeOff(page);
      await pressButton(page, 'Add time off');
      await pressButton(page, 'Next month');
      await page.getByRole('radio', {name: / 9 /}).click();
      await page.getByRole('radio', {name: / 17 /}).click();
    },
    getTrigger: page => page.getByRole('button', {name: 'Save'}),
  });
});

test('captures the engineer picker', async ({firm, captureScreen}) => {
  await captureScreen('time-off-engineers', {
    account: await firm.signIn('dispatcher'),
    async open(page) {
      await openTimeOff(page);
      await pressButton(page, 'Add time off');
      await pressButton(page, /^Engineer/);
    },
  });
});

test('captures the offer to reduce capacity', async ({firm, captureScreen}) => {
  await captureScreen('time-off-capacity', {
    account: await firm.signIn('dispatcher'),
    open: openTimeOff,
    getTrigger: page =>
      page.getByRole('button', {name: 'Reduce capacity'}).first(),
  });
});

test('captures the days of an absence', async ({firm, captureScreen}) => {
  await captureScreen('time-off-days', {
    account: await addAbsence(firm),
    open: openRemovalSheet,
  });
});

test('captures the dialog that removes an absence', async ({
  firm,
  captureScreen,
}) => {
  await captureScreen('time-off-remove', {
    account: await addAbsence(firm),
    open: openRemovalSheet,
    getTrigger: page => page.getByRole('button', {name: 'Remove all 5 days'}),
  });
});

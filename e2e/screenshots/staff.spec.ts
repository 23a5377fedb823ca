import type {Page} from '@playwright/test';
import {openTab, pressButton, test} from '../support';

async function openStaffRoles(page: Page) {
  await openTab(page, 'Manage');
  await pressButton(page, /^Staff roles/);
}

async function demoteEngineerWithJobs(page: Page) {
  await openStaffRoles(page);
  await pressButton(page, /^Arun Kumar/);
  await page.getByRole('radio', {name: /^Dispatcher/}).click();
  await pressButton(page, 'Change role');
}

async function openTimeOff(page: Page) {
  await pressButton(page, 'Office tools');
  await pressButton(page, /^Time off/);
}

test('captures Staff roles', async ({firm, captureScreen}) => {
  await captureScreen('staff-roles', {
    account: await firm.signIn('manager'),
    open: openStaffRoles,
    dataPath: /^\/users$/,
    states: ['loading', 'error', 'empty', 'denied'],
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
    states: ['loading', 'error', 'empty'],
  });
});

test('captures Time off', async ({firm, captureScreen}) => {
  await captureScreen('time-off', {
    account: await firm.signIn('dispatcher'),
    open: openTimeOff,
    dataPath: /^\/time-off$/,
    states: ['loading', 'error', 'empty'],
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

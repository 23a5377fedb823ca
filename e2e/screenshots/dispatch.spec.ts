import type {Page} from '@playwright/test';
import {pressButton, test} from '../support';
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
    open: page => page.getByRole('button', {name: /^2.pm/}).first().click(),
    dataPath: /\/ranking$/,
    states: ['loading', 'error', 'empty'],
  });
});

test('captures Auto-assign', async ({firm, captureScreen}) => {
  await captureScreen('auto-assign', {
    account: await firm.signIn('dispatcher'),
    open: page => pressButton(page, 'Auto-assign'),
    dataPath: /^\/dispatch\/proposal$/,
  });
});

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

import type {Page} from '@playwright/test';
import {api, openTab, pressButton, test} from '../support';

async function openTimeSlots(page: Page, ...buttonNames: RegExp[]) {
  await openTab(page, 'Manage');
  for (const name of [/^Time slots/, ...buttonNames]) {
    await pressButton(page, name);
  }
}

test('captures Time slots', async ({firm, captureScreen}) => {
  await captureScreen('time-slots', {
    account: await firm.signIn('manager'),
    open: openTimeSlots,
    dataPath: /^\/slots$/,
    states: ['loading', 'error', 'empty'],
  });
});

test('captures Slot edit', async ({firm, captureScreen}) => {
  await captureScreen('slot-edit', {
    account: await firm.signIn('manager'),
    open: page => openTimeSlots(page, /^Add slot/),
  });
});

test('captures Weekly hours', async ({firm, captureScreen}) => {
  await captureScreen('slot-template', {
    account: await firm.signIn('manager'),
    open: page => openTimeSlots(page, /^Weekly hours/),
    dataPath: /^\/slot-template$/,
    states: ['loading', 'error', 'empty'],
  });
});

test('captures the sheet of a weekly slot', async ({firm, captureScreen}) => {
  await captureScreen('slot-template-entry', {
    account: await firm.signIn('manager'),
    open: page => openTimeSlots(page, /^Weekly hours/, /^9 – 11 am/),
  });
});

test('captures the sheet that copies a weekday', async ({
  firm,
  captureScreen,
}) => {
  await captureScreen('slot-template-copy', {
    account: await firm.signIn('manager'),
    open: page => openTimeSlots(page, /^Weekly hours/, /^Copy to other days/),
  });
});

test('captures a slot with bookings', async ({firm, captureScreen}) => {
  await captureScreen('slot-edit-booked', {
    account: await firm.signIn('manager'),
    open: page => openTimeSlots(page, /^9 – 11 am/),
  });
});

test('captures Closed dates', async ({firm, captureScreen}) => {
  const manager = await firm.signIn('manager');
  // Beyond the booking window, where it affects no other test.
  await api.closeDate({
    client: manager.client,
    path: {date: await firm.getDate(45)},
  });

  await captureScreen('closed-dates', {
    account: manager,
    open: page => openTimeSlots(page, /^Closed dates/),
    dataPath: /^\/closed-dates$/,
    states: ['loading', 'error', 'empty'],
  });
});

import type {Page} from '@playwright/test';
import {api, openTab, pressButton, test} from '../support';
import {chooseDate} from '../support/booking';

async function openTimeSlots(page: Page, ...buttonNames: RegExp[]) {
  await openTab(page, 'Manage');
  for (const name of [/^Time slots/, ...buttonNames]) {
    await pressButton(page, name);
  }
}

test('captures Time slots @demo', async ({firm, captureScreen}) => {
  await captureScreen('time-slots', {
    account: await firm.signIn('manager'),
    open: openTimeSlots,
    dataPath: /^\/slots$/,
    states: ['loading', 'error', 'empty', 'denied'],
  });
});

test('captures the slots of a closed date', async ({firm, captureScreen}) => {
  const account = await firm.signIn('manager');
  const {data} = await api.listClosedDates({client: account.client});
  await captureScreen('time-slots-closed', {
    account,
    async open(page) {
      await openTimeSlots(page);
      await chooseDate(page, data.items[0].date);
    },
  });
});

test('captures New slot', async ({firm, captureScreen}) => {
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
    states: ['loading', 'error', 'empty', 'denied'],
  });
});

test('captures a weekday without slots', async ({firm, captureScreen}) => {
  const account = await firm.signIn('manager');
  const {data} = await api.getSlotTemplate({client: account.client});
  const json = {entries: data.entries.filter(({weekday}) => weekday > 0)};
  await captureScreen('slot-template-closed', {
    account,
    async open(page) {
      await page.route('**/slot-template', route => route.fulfill({json}));
      await openTimeSlots(page, /^Weekly hours/);
    },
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
    async open(page) {
      await openTimeSlots(page);
      await page
        .getByRole('progressbar', {name: /[1-9] of/})
        .first()
        .click();
    },
  });
});

test('captures the errors of New slot', async ({firm, captureScreen}) => {
  await captureScreen('slot-edit-errors', {
    account: await firm.signIn('manager'),
    open: page => openTimeSlots(page, /^Add slot/),
    getTrigger: page => page.getByRole('button', {name: 'Save'}),
  });
});

test('captures the time picker', async ({firm, captureScreen}) => {
  await captureScreen('slot-time-picker', {
    account: await firm.signIn('manager'),
    open: page => openTimeSlots(page, /^Add slot/, /^Starts/),
  });
});

test('captures the dialog that deletes a slot', async ({
  firm,
  captureScreen,
}) => {
  await captureScreen('slot-delete', {
    account: await firm.signIn('manager'),
    async open(page) {
      await openTimeSlots(page);
      await chooseDate(page, await firm.getDate(28));
      await pressButton(page, /^9 – 11 am/);
    },
    getTrigger: page => page.getByRole('button', {name: 'Delete slot'}),
  });
});

test('captures Closed dates', async ({firm, captureScreen}) => {
  await captureScreen('closed-dates', {
    account: await firm.signIn('manager'),
    open: page => openTimeSlots(page, /^Closed dates/),
    dataPath: /^\/closed-dates$/,
    states: ['loading', 'error', 'empty', 'denied'],
  });
});

test('captures a date selected for closing', async ({firm, captureScreen}) => {
  await captureScreen('closed-dates-selected', {
    account: await firm.signIn('manager'),
    async open(page) {
      await openTimeSlots(page, /^Closed dates/);
      await chooseDate(page, await firm.getDate(0));
    },
  });
});

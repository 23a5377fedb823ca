import type {Page} from '@playwright/test';
import {createProperty, openTab, pressButton, test} from '../support';
import {selectWork} from '../support/booking';
import {createCustomer, openProblemStep, ROOM_LABELS} from './bookingSteps';

const openSelectionStep = (page: Page) => pressButton(page, 'New request');

async function openRestoredDraft(page: Page) {
  await openProblemStep(page);
  await page.getByRole('checkbox', {name: 'Leaking water'}).check();
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await openSelectionStep(page);
}

test('captures step 1', async ({firm, captureScreen}) => {
  await captureScreen('new-request-1', {
    account: await createCustomer(firm),
    async open(page) {
      await openSelectionStep(page);
      await selectWork(page, ROOM_LABELS);
    },
  });
});

test('captures a property without units', async ({firm, captureScreen}) => {
  await captureScreen('new-request-no-units', {
    account: await createCustomer(firm, []),
    open: openSelectionStep,
    dataPath: /^\/service-types$/,
    states: ['loading', 'error', 'empty'],
  });
});

test('captures units under a contract', async ({firm, captureScreen}) => {
  await captureScreen('new-request-contract', {
    account: await firm.signIn('customer'),
    async open(page) {
      await openSelectionStep(page);
      await selectWork(page, ROOM_LABELS);
      // Pressing the service card has scrolled the content.
      await page
        .getByRole('heading', {name: 'What needs attention?'})
        .evaluate(heading => heading.scrollIntoView({block: 'end'}));
    },
  });
});

test('captures the sheet of a long unit list', async ({
  firm,
  captureScreen,
}) => {
  const roomLabels = [
    'Reception',
    'Open office',
    'Board room',
    'Server room',
    'Pantry',
    'Store',
  ];

  await captureScreen('new-request-units', {
    account: await createCustomer(firm, roomLabels),
    async open(page) {
      await openSelectionStep(page);
      await selectWork(page, ['Reception']);
      await pressButton(page, /^All 6 units/);
      await page
        .getByRole('dialog')
        .getByRole('checkbox', {name: 'Board room'})
        .check();
    },
  });
});

test('captures the sheet of a long property list', async ({
  firm,
  captureScreen,
}) => {
  const account = await createCustomer(firm);
  for (const label of ['Shop', 'Clinic', 'Guest house']) {
    await createProperty(account, {label});
  }

  await captureScreen('new-request-properties', {
    account,
    async open(page) {
      await openSelectionStep(page);
      await pressButton(page, 'Change property');
    },
  });
});

test('captures a restored draft', async ({firm, captureScreen}) => {
  await captureScreen('new-request-draft', {
    account: await createCustomer(firm),
    open: openRestoredDraft,
  });
});

test('captures the Start over dialog', async ({firm, captureScreen}) => {
  await captureScreen('new-request-start-over', {
    account: await createCustomer(firm),
    open: openRestoredDraft,
    getTrigger: page => page.getByRole('button', {name: 'Start over'}),
  });
});

test('captures step 1 without a property', async ({firm, captureScreen}) => {
  await captureScreen('new-request-no-property', {
    account: await firm.createUser('customer'),
    async open(page) {
      await openTab(page, 'Requests');
      await pressButton(page, 'New request');
    },
  });
});

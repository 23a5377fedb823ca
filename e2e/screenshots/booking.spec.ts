import type {Page} from '@playwright/test';
import {
  createProperty,
  createServiceRequest,
  pressButton,
  test,
  type TestFirm,
} from '../support';
import {
  attachPhotos,
  chooseSlot,
  completeProblemStep,
  completeSelectionStep,
  selectWork,
} from '../support/booking';

const ROOM_LABELS = ['Living room', 'Main bedroom'];

async function createCustomer(firm: TestFirm, roomLabels = ROOM_LABELS) {
  const customer = await firm.createUser('customer');
  await createProperty(customer, {roomLabels});
  await createProperty(customer, {label: 'Studio'});
  return customer;
}

async function openProblemStep(page: Page) {
  await pressButton(page, 'New request');
  await completeSelectionStep(page, ROOM_LABELS);
}

async function openScheduleStep(page: Page) {
  await openProblemStep(page);
  await completeProblemStep(page);
}

async function chooseFirstSlot(page: Page) {
  await page.getByRole('radio', {name: ' – '}).first().click();
}

test('captures Home', async ({firm, captureScreen}) => {
  await captureScreen('home', {
    account: await firm.signIn('customer'),
    dataPath: /^\/properties$/,
    states: ['loading', 'error', 'empty'],
  });
});

test('captures Home without active requests', async ({firm, captureScreen}) => {
  await captureScreen('home-no-requests', {
    account: await createCustomer(firm),
  });
});

test('captures Home with an unpaid request', async ({firm, captureScreen}) => {
  const account = await firm.createUser('customer');
  await createServiceRequest(account, {status: 'pending_payment'});

  await captureScreen('home-unpaid', {account});
});

test('captures step 1', async ({firm, captureScreen}) => {
  await captureScreen('new-request-1', {
    account: await createCustomer(firm),
    async open(page) {
      await pressButton(page, 'New request');
      await selectWork(page, ROOM_LABELS);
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
      await pressButton(page, 'New request');
      await selectWork(page, ['Reception']);
      await pressButton(page, /^All 6 units/);
      await page
        .getByRole('dialog')
        .getByRole('checkbox', {name: 'Board room'})
        .check();
    },
  });
});

test('captures step 2', async ({firm, captureScreen}) => {
  await captureScreen('new-request-2', {
    account: await createCustomer(firm),
    async open(page) {
      await openProblemStep(page);
      await page.getByRole('checkbox', {name: 'Leaking water'}).check();
      await attachPhotos(page, 2);
    },
  });
});

test('captures a restored draft', async ({firm, captureScreen}) => {
  await captureScreen('new-request-draft', {
    account: await createCustomer(firm),
    async open(page) {
      await openProblemStep(page);
      await page.getByRole('checkbox', {name: 'Leaking water'}).check();
      await pressButton(page, 'Back');
      await pressButton(page, 'Back');
      await pressButton(page, 'New request');
    },
  });
});

test('captures a slot that has just filled', async ({firm, captureScreen}) => {
  const slot = await firm.createSlot({dayOffset: 4, capacity: 1});
  const otherCustomer = await firm.createUser('customer');

  await captureScreen('new-request-slot-filled', {
    account: await createCustomer(firm),
    async open(page) {
      await openScheduleStep(page);
      await chooseSlot(page, slot);
      await createServiceRequest(otherCustomer, {slotId: slot.id});
      await pressButton(page, 'Confirm & pay');
    },
  });
});

test('captures the photo viewer', async ({firm, captureScreen}) => {
  await captureScreen('photo-viewer', {
    account: await createCustomer(firm),
    async open(page) {
      await openProblemStep(page);
      await attachPhotos(page, 2);
      await pressButton(page, 'Open photo 2');
    },
  });
});

test('captures step 3', async ({firm, captureScreen}) => {
  await captureScreen('new-request-3', {
    account: await createCustomer(firm),
    async open(page) {
      await openScheduleStep(page);
      await chooseFirstSlot(page);
    },
  });
});

test('captures step 3 before a slot is chosen', async ({
  firm,
  captureScreen,
}) => {
  await captureScreen('new-request-slots', {
    account: await createCustomer(firm),
    open: openScheduleStep,
    dataPath: /^\/slots$/,
    states: ['loading', 'error', 'empty'],
  });
});

test('captures units under a contract', async ({firm, captureScreen}) => {
  await captureScreen('new-request-contract', {
    account: await firm.signIn('customer'),
    async open(page) {
      await pressButton(page, 'New request');
      await selectWork(page, ROOM_LABELS);
    },
  });
});

test('captures a booking whose response was lost', async ({
  firm,
  captureScreen,
}) => {
  await captureScreen('new-request-already-booked', {
    account: await createCustomer(firm),
    async open(page) {
      await page.route('**/requests', async route => {
        await route.fetch();
        await route.abort();
      });
      await openScheduleStep(page);
      await chooseFirstSlot(page);
      await pressButton(page, 'Confirm & pay');
      await page.getByRole('button', {name: 'Continue to payment'}).waitFor();
    },
  });
});

test('captures Book again in the office', async ({firm, captureScreen}) => {
  const {id} = await createServiceRequest(await firm.createUser('customer'), {
    status: 'cancelled',
  });

  await captureScreen('new-request-office', {
    account: await firm.signIn('dispatcher'),
    path: `/requests/${id}`,
    async open(page) {
      await pressButton(page, 'Book again');
      await chooseFirstSlot(page);
    },
  });
});

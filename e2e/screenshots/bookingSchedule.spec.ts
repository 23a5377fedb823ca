import type {Page} from '@playwright/test';
import {createServiceRequest, pressButton, test} from '../support';
import {chooseSlot} from '../support/booking';
import {createCustomer, openScheduleStep, rejectPosts} from './bookingSteps';

async function chooseFirstSlot(page: Page) {
  await page.getByRole('radio', {name: ' – '}).first().click();
}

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

test('captures the use of a contract visit', async ({firm, captureScreen}) => {
  await captureScreen('new-request-3-contract', {
    account: await firm.signIn('customer'),
    async open(page) {
      await openScheduleStep(page);
      await chooseFirstSlot(page);
      await page.getByRole('switch').check();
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

test('captures a failed quote', async ({firm, captureScreen}) => {
  await captureScreen('new-request-quote-failed', {
    account: await createCustomer(firm),
    async open(page) {
      await rejectPosts(page, '/quotes', 500, 'internal_error');
      await openScheduleStep(page);
      await page.getByRole('button', {name: 'Retry'}).first().waitFor();
    },
  });
});

test('captures a changed price', async ({firm, captureScreen}) => {
  await captureScreen('new-request-price-changed', {
    account: await createCustomer(firm),
    async open(page) {
      await rejectPosts(page, '/requests', 409, 'price_changed');
      await openScheduleStep(page);
      await chooseFirstSlot(page);
      await pressButton(page, 'Confirm & pay');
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

test('captures the booking of a follow-up', async ({firm, captureScreen}) => {
  const {id} = await createServiceRequest(await firm.createUser('customer'), {
    status: 'completed',
  });

  await captureScreen('new-request-follow-up', {
    account: await firm.signIn('dispatcher'),
    path: `/requests/${id}`,
    async open(page) {
      await pressButton(page, /^Book a follow-up/);
      await pressButton(page, 'Continue');
      await chooseFirstSlot(page);
    },
  });
});

import type {Page} from '@playwright/test';
import {
  createProperty,
  pressButton,
  type Account,
  type api,
  type TestFirm,
} from '../support';
import {completeProblemStep, completeSelectionStep} from '../support/booking';

export const ROOM_LABELS = ['Living room', 'Main bedroom'];

/** Creates a customer with two properties, the first with `roomLabels`. */
export async function createCustomer(
  firm: TestFirm,
  roomLabels = ROOM_LABELS,
): Promise<Account> {
  const customer = await firm.createUser('customer');
  await createProperty(customer, {roomLabels});
  await createProperty(customer, {
    label: 'Studio',
    addressText: '5 Museum Road, Ashok Nagar',
  });
  return customer;
}

export async function openProblemStep(page: Page): Promise<void> {
  await pressButton(page, 'New request');
  await completeSelectionStep(page, ROOM_LABELS);
}

export async function openScheduleStep(page: Page): Promise<void> {
  await openProblemStep(page);
  await completeProblemStep(page);
}

/** Answers each POST to `path` with an error. */
export async function rejectPosts(
  page: Page,
  path: string,
  status: number,
  code: api.ErrorCode,
): Promise<void> {
  await page.route(`**${path}`, (route, request) =>
    request.method() === 'POST'
      ? route.fulfill({status, json: {code, message: `status=${status}`}})
      : route.fallback(),
  );
}

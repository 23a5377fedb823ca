import {expect, type Page} from '@playwright/test';
import {getVisibleText, pressButton} from './actions';

/** Goes from Request detail to the Payment screen. */
export async function openPayment(
  page: Page,
  buttonName: string | RegExp = /^Review & pay /,
): Promise<void> {
  await pressButton(page, buttonName);
  await expect(getVisibleText(page, 'Amount to pay')).toBeVisible();
}

/** Presses a button of the test checkout page, inside the app's web view. */
export async function finishCheckout(
  page: Page,
  buttonName: 'Pay' | 'Decline' | 'Keep processing' | 'Wait for the bank',
): Promise<void> {
  const checkout = page.getByTitle('Secure checkout').contentFrame();
  await checkout.getByRole('button', {name: buttonName, exact: true}).click();
}

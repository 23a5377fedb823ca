import type {Locator, Page} from '@playwright/test';

/** A string `name` matches the whole accessible name. */
export async function pressButton(
  scope: Page | Locator,
  name: string | RegExp,
): Promise<void> {
  await scope.getByRole('button', {name, exact: true}).click();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', {name, exact: true}).click();
}

/** Like `getByText`, without the screens that stay mounted behind the current one. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page
    .getByText(text)
    .and(page.locator(':visible:not([aria-hidden="true"] *)'));
}

export async function fillField(
  page: Page,
  name: string,
  value: string,
): Promise<void> {
  await page.getByRole('textbox', {name}).fill(value);
}

export async function signInAsNewCustomer(page: Page): Promise<void> {
  await pressButton(page, 'Choose a test login');
  await pressButton(page, /New customer/);
  await fillField(page, 'Full name', 'Farah Siddiqui');
  await fillField(page, 'Phone number', '98450 67890');
  await pressButton(page, 'Continue');
}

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

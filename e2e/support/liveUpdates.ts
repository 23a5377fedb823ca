import {expect, type Locator, type Page} from '@playwright/test';

/** Resolves once the app has stored its push token. Notifications from before then are not displayed. */
export async function waitForPushRegistration(page: Page): Promise<void> {
  await page.waitForResponse(
    response => response.request().postData()?.includes('pushToken') ?? false,
    {timeout: 60_000},
  );
}

/** Loads the app in a blank `page`, and returns the page once it displays new notifications. */
export async function loadAppWithPush(page: Page, path = '/'): Promise<Page> {
  await Promise.all([waitForPushRegistration(page), page.goto(path)]);
  return page;
}

export function getPhoneNotification(page: Page): Locator {
  return page.getByRole('status', {name: 'Phone notification'});
}

/** The app writes its cache to storage at most once a second. */
export async function waitUntilStored(page: Page, text: string): Promise<void> {
  await expect.poll(() => readStorage(page)).toContain(text);
}

export function readStorage(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify(sessionStorage));
}

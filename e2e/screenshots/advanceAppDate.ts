import type {Page} from '@playwright/test';
import {addDaysToDate} from '../../src/shared/utils/date.utils';
import type {api} from '../support';

/** Reloads the app with the firm's date `dayCount` days ahead. The server's clock is unchanged. */
export async function advanceAppDate(
  page: Page,
  dayCount: number,
): Promise<void> {
  await page.route('**/config', async route => {
    const config: api.FirmConfig = await (await route.fetch()).json();
    const currentDate = addDaysToDate(config.currentDate, dayCount);
    const currentTime = config.currentTime.replace(
      config.currentDate,
      currentDate,
    );
    await route.fulfill({json: {...config, currentDate, currentTime}});
  });
  await page.reload();
}

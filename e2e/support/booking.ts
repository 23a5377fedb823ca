import {expect, type Locator, type Page} from '@playwright/test';
import {format, parseISO} from 'date-fns';
import type {SlotRead} from '../../src/services/api/generated';
import {formatTimeRange} from '../../src/shared/utils/timeFormat.utils';
import {pressButton} from './actions';

const PHOTO_PATH = 'e2e/support/photo.jpg';

export async function selectWork(
  page: Page,
  roomLabels: string[] = [],
): Promise<void> {
  for (const name of roomLabels) {
    await page.getByRole('checkbox', {name}).check();
  }
  await page.getByRole('radio', {name: 'AC repair'}).click();
}

/** Without `roomLabels`, it relies on the preselection of a property's only unit. */
export async function completeSelectionStep(
  page: Page,
  roomLabels?: string[],
): Promise<void> {
  await selectWork(page, roomLabels);
  await pressButton(page, 'Continue');
}

export async function completeProblemStep(page: Page): Promise<void> {
  await page.getByRole('checkbox', {name: 'Leaking water'}).check();
  await pressButton(page, 'Continue');
}

export async function choosePhotos(
  page: Page,
  photoCount: number,
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'From gallery');
  await (await fileChooser).setFiles(Array(photoCount).fill(PHOTO_PATH));
}

/** Resolves when the photos have been uploaded. */
export async function attachPhotos(
  page: Page,
  photoCount: number,
): Promise<void> {
  await choosePhotos(page, photoCount);
  await expect(page.getByRole('button', {name: 'Remove photo'})).toHaveCount(
    photoCount,
  );
  await expect(page.getByRole('progressbar', {name: 'Uploading'})).toHaveCount(
    0,
  );
}

export async function chooseDate(page: Page, date: string): Promise<void> {
  const name = format(parseISO(date), 'EEEE d MMMM yyyy');
  await page.getByRole('radio', {name, exact: true}).click();
}

export function getSlotOption(page: Page, slot: SlotRead): Locator {
  const times = formatTimeRange(slot.startTime, slot.endTime, 'en');
  return page
    .getByRole('radio')
    .filter({has: page.getByText(times, {exact: true})});
}

export async function chooseSlot(page: Page, slot: SlotRead): Promise<void> {
  await chooseDate(page, slot.date);
  await getSlotOption(page, slot).click();
}

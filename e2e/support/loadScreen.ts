import {expect} from '@playwright/test';
import type {Capture} from './capture.types';

export async function loadScreen({
  page,
  path = '/',
  open,
}: Capture): Promise<void> {
  await page.goto(path);
  await expect(page.getByRole('heading').first()).toBeVisible();
  await open?.(page);
}

import type {Page} from '@playwright/test';
import {openTab, pressButton, test} from '../support';

async function openServiceTypes(page: Page) {
  await openTab(page, 'Manage');
  await pressButton(page, /^Services and prices/);
}

test('captures Services and prices', async ({firm, captureScreen}) => {
  await captureScreen('service-types', {
    account: await firm.signIn('manager'),
    open: openServiceTypes,
    dataPath: /^\/service-types$/,
    states: ['loading', 'error', 'empty'],
  });
});

test('captures Service edit', async ({firm, captureScreen}) => {
  await captureScreen('service-type-edit', {
    account: await firm.signIn('manager'),
    async open(page) {
      await openServiceTypes(page);
      await pressButton(page, /^Gas refill/);
    },
  });
});

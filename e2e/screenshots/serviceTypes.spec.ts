import type {Page} from '@playwright/test';
import {openTab, pressButton, test} from '../support';

async function openServiceTypes(page: Page) {
  await openTab(page, 'Manage');
  await pressButton(page, /^Services and prices/);
}

test('captures Services and prices @demo', async ({firm, captureScreen}) => {
  await captureScreen('service-types', {
    account: await firm.signIn('manager'),
    open: openServiceTypes,
    dataPath: /^\/service-types$/,
    states: ['loading', 'error', 'empty', 'denied'],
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

test('captures New service', async ({firm, captureScreen}) => {
  await captureScreen('service-type-new', {
    account: await firm.signIn('manager'),
    async open(page) {
      await openServiceTypes(page);
      await pressButton(page, 'Add service');
    },
    dataPath: /^\/service-types$/,
  });
});

test('captures the errors of New service', async ({firm, captureScreen}) => {
  await captureScreen('service-type-errors', {
    account: await firm.signIn('manager'),
    async open(page) {
      await openServiceTypes(page);
      await pressButton(page, 'Add service');
      await page.getByRole('textbox', {name: 'Price per unit'}).fill('1.500');
    },
    getTrigger: page => page.getByRole('button', {name: 'Save'}),
  });
});

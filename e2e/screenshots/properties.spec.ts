import type {Page} from '@playwright/test';
import {pressButton, test} from '../support';

async function openProperty(page: Page) {
  await pressButton(page, /^Home /);
}

async function openUnit(page: Page) {
  await openProperty(page);
  await pressButton(page, /^Living room/);
}

test('captures Properties', async ({firm, captureScreen}) => {
  await captureScreen('properties', {
    account: await firm.signIn('customer'),
    open: page => pressButton(page, 'Manage'),
    dataPath: /^\/properties$/,
    states: ['empty'],
  });
});

test('captures Property detail', async ({firm, captureScreen}) => {
  await captureScreen('property-detail', {
    account: await firm.signIn('customer'),
    open: openProperty,
    dataPath: /^\/units$/,
    states: ['loading', 'error', 'empty'],
  });
});

test('captures Property edit', async ({firm, captureScreen}) => {
  await captureScreen('property-edit', {
    account: await firm.signIn('customer'),
    async open(page) {
      await openProperty(page);
      await pressButton(page, 'Edit property');
    },
  });
});

test('captures Unit detail', async ({firm, captureScreen}) => {
  await captureScreen('unit-detail', {
    account: await firm.signIn('customer'),
    open: openUnit,
    dataPath: /^\/units\/./,
    states: ['loading', 'error', 'denied'],
  });
});

test('captures Unit edit', async ({firm, captureScreen}) => {
  await captureScreen('unit-edit', {
    account: await firm.signIn('customer'),
    async open(page) {
      await openUnit(page);
      await pressButton(page, 'Edit unit');
    },
  });
});

test('captures the errors of an empty property form', async ({
  firm,
  captureScreen,
}) => {
  await captureScreen('property-new-errors', {
    account: await firm.createUser('customer'),
    async open(page) {
      await pressButton(page, 'Add property');
      await pressButton(page, 'Save');
    },
  });
});

test('captures the discard dialog', async ({firm, captureScreen}) => {
  await captureScreen('discard-dialog', {
    account: await firm.createUser('customer'),
    async open(page) {
      await pressButton(page, 'Add property');
      await page.getByRole('textbox', {name: 'Label'}).fill('Lake house');
      await pressButton(page, 'Back');
    },
  });
});

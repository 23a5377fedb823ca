import type {Page} from '@playwright/test';
import {createProperty, openTab, pressButton, test} from '../support';
import {advanceAppDate} from './advanceAppDate';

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
    async open(page) {
      await openTab(page, 'Account');
      await pressButton(page, /^Properties/);
    },
    dataPath: /^\/properties$/,
    states: ['loading', 'error', 'empty'],
  });
});

test('captures Property detail', async ({firm, captureScreen}) => {
  await captureScreen('property-detail', {
    account: await firm.signIn('customer'),
    open: openProperty,
    dataPath: /^\/units$/,
  });
});

test('captures units that are due for service', async ({
  firm,
  captureScreen,
}) => {
  await captureScreen('property-service-due', {
    account: await firm.signIn('customer'),
    async open(page) {
      await advanceAppDate(page, 365);
      await openProperty(page);
    },
  });
});

test('captures a property with a site contact and no units', async ({
  firm,
  captureScreen,
}) => {
  const account = await firm.createUser('customer');
  await createProperty(account, {
    roomLabels: [],
    accessNotes: 'Third floor. Park behind the building.',
    contactName: 'Dev Nair',
    contactPhone: '+919845067890',
  });

  await captureScreen('property-no-units', {
    account,
    open: openProperty,
    dataPath: /^\/properties\/./,
    states: ['loading', 'error', 'denied'],
  });
});

test('captures the deletion dialog', async ({firm, captureScreen}) => {
  await captureScreen('property-delete', {
    account: await firm.signIn('customer'),
    open: openProperty,
    getTrigger: page => page.getByRole('button', {name: 'Delete property'}),
  });
});

test('captures Property edit', async ({firm, captureScreen}) => {
  await captureScreen('property-edit', {
    account: await firm.signIn('customer'),
    open: openProperty,
    getTrigger: page => page.getByRole('button', {name: 'Edit property'}),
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

test('captures a unit without visits', async ({firm, captureScreen}) => {
  const account = await firm.createUser('customer');
  await createProperty(account);

  await captureScreen('unit-no-history', {
    account,
    open: openUnit,
    dataPath: /^\/requests$/,
  });
});

test('captures a refused deletion', async ({firm, captureScreen}) => {
  await captureScreen('unit-delete-refused', {
    account: await firm.signIn('customer'),
    async open(page) {
      await openUnit(page);
      await pressButton(page, 'Delete unit');
      await pressButton(page.getByRole('alertdialog'), 'Delete');
      await page.getByRole('alert').waitFor();
    },
  });
});

test('captures Unit edit', async ({firm, captureScreen}) => {
  await captureScreen('unit-edit', {
    account: await firm.signIn('customer'),
    open: openUnit,
    getTrigger: page => page.getByRole('button', {name: 'Edit unit'}),
  });
});

test('captures the errors of an empty property form', async ({
  firm,
  captureScreen,
}) => {
  await captureScreen('property-new-errors', {
    account: await firm.createUser('customer'),
    open: page => pressButton(page, 'Add property'),
    getTrigger: page => page.getByRole('button', {name: 'Save'}),
  });
});

test('captures a property form without a pin', async ({
  firm,
  captureScreen,
}) => {
  await captureScreen('property-new-no-pin', {
    account: await firm.createUser('customer'),
    async open(page) {
      await pressButton(page, 'Add property');
      await page.getByRole('textbox', {name: 'Label'}).fill('Lake house');
      await page
        .getByRole('textbox', {name: 'Address'})
        .fill('3 Kingfisher Lane, Ulsoor');
    },
    getTrigger: page => page.getByRole('button', {name: 'Save'}),
  });
});

test('captures the errors of a unit form', async ({firm, captureScreen}) => {
  await captureScreen('unit-new-errors', {
    account: await firm.signIn('customer'),
    async open(page) {
      await openProperty(page);
      await pressButton(page, 'Add unit');
      await page.getByRole('textbox', {name: 'Capacity'}).fill('18,000');
    },
    getTrigger: page => page.getByRole('button', {name: 'Save'}),
  });
});

test('captures the discard dialog', async ({firm, captureScreen}) => {
  await captureScreen('discard-dialog', {
    account: await firm.createUser('customer'),
    async open(page) {
      await pressButton(page, 'Add property');
      await page.getByRole('textbox', {name: 'Label'}).fill('Lake house');
    },
    getTrigger: page => page.getByRole('button', {name: 'Back'}),
  });
});

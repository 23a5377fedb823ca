import type {Page} from '@playwright/test';
import {openTab, pressButton, test, type api} from '../support';

const NEW_FIRM_OVERVIEW: api.FirmOverview = {
  hasServiceTypes: true,
  hasSlots: false,
  hasEngineers: false,
  endingContractCount: 0,
  refundToReviewCount: 0,
  unpaidChargeCount: 0,
  deletionRequestCount: 0,
};

async function openReport(page: Page, unitName: string) {
  await openTab(page, 'Manage');
  await pressButton(page, 'Reports');
  await page.getByRole('radio', {name: unitName}).click();
}

test('captures Manage @demo', async ({firm, captureScreen}) => {
  await captureScreen('manage', {
    account: await firm.signIn('manager'),
    open: page => openTab(page, 'Manage'),
    dataPath: /^\/reports\/overview$/,
    states: ['error'],
  });
});

test('captures the checklist of a new firm', async ({firm, captureScreen}) => {
  await captureScreen('manage-setup', {
    account: await firm.signIn('manager'),
    async open(page) {
      await page.route('**/reports/overview', route =>
        route.fulfill({json: NEW_FIRM_OVERVIEW}),
      );
      await openTab(page, 'Manage');
    },
  });
});

test('captures the figures of Manage', async ({firm, captureScreen}) => {
  await captureScreen('manage-figures', {
    account: await firm.signIn('manager'),
    open: page => openTab(page, 'Manage'),
    dataPath: /^\/reports$/,
  });
});

test('captures Reports @demo', async ({firm, captureScreen}) => {
  await captureScreen('reports', {
    account: await firm.signIn('manager'),
    open: page => openReport(page, 'Month'),
    dataPath: /^\/reports$/,
    states: ['loading', 'error', 'empty', 'denied'],
  });
});

test('captures the export sheet @demo', async ({firm, captureScreen}) => {
  await captureScreen('reports-export', {
    account: await firm.signIn('manager'),
    async open(page) {
      await openReport(page, 'Year');
      await pressButton(page, 'Export');
    },
  });
});

test('captures the definitions of the figures @demo', async ({
  firm,
  captureScreen,
}) => {
  await captureScreen('reports-definitions', {
    account: await firm.signIn('manager'),
    async open(page) {
      await openReport(page, 'Week');
      await pressButton(page, 'How figures are counted');
    },
  });
});

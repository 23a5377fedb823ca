import type {Page} from '@playwright/test';
import {createServiceRequest, pressButton, test} from '../support';
import {waitUntilStored} from '../support/liveUpdates';

const DENIAL_PATH = '/?denyPermissions';

const openInbox = (page: Page) => pressButton(page, /^Notifications/);

test('captures Notifications', async ({firm, captureScreen}) => {
  await captureScreen('notifications', {
    account: await firm.signIn('customer'),
    open: openInbox,
    dataPath: /^\/notifications/,
    states: ['loading', 'error', 'empty'],
  });
});

test("captures the server's French texts", async ({firm, captureScreen}) => {
  const account = await firm.createUser('customer', {locale: 'fr'});
  await createServiceRequest(account, {status: 'completed'});
  await captureScreen('notifications-french', {account, open: openInbox});
});

test('captures Notifications before permission', async ({
  firm,
  captureScreen,
}) => {
  await captureScreen('notifications-off', {
    account: await firm.signIn('engineer-2'),
    path: DENIAL_PATH,
    open: openInbox,
  });
});

test('captures Notifications with permission denied', async ({
  firm,
  captureScreen,
}) => {
  await captureScreen('notifications-denied', {
    account: await firm.signIn('engineer'),
    path: DENIAL_PATH,
    async open(page) {
      await openInbox(page);
      await pressButton(page, 'Turn on');
    },
  });
});

// No control opens the prompt, so it keeps the account's language in every variant.
for (const locale of ['en', 'es', 'fr'] as const) {
  test(`captures the push prompt with locale=${locale}`, async ({
    firm,
    captureScreen,
  }) => {
    const account = await firm.createUser('customer', {locale});
    await captureScreen(`push-prompt-${locale}`, {
      account,
      path: DENIAL_PATH,
      async open(page) {
        await waitUntilStored(page, 'push.token');
        await createServiceRequest(account);
        await page.getByRole('alertdialog').waitFor();
      },
    });
  });
}

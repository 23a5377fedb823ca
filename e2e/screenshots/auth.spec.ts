import {
  api,
  expect,
  openTab,
  pressButton,
  signInAsNewCustomer,
  test,
} from '../support';

test('captures Sign-in', async ({captureScreen}) => {
  await captureScreen('sign-in');
});

for (const [name, locale] of [
  ['sign-in-french', 'fr-FR'],
  ['sign-in-spanish', 'es-ES'],
]) {
  test.describe(`on a phone set to ${locale}`, () => {
    test.use({locale});

    test('captures Sign-in', async ({captureScreen}) => {
      await captureScreen(name);
    });
  });
}

test('captures a failed sign-in', async ({captureScreen}) => {
  await captureScreen('sign-in-failed', {
    async open(page) {
      await page.route('**/auth/session', route =>
        route.fulfill({status: 401, json: {code: 'invalid_identity_token'}}),
      );
      await pressButton(page, 'Choose a test login');
      await pressButton(page, /Meera Rao/);
      await expect(page.getByRole('alert')).toBeVisible();
    },
  });
});

for (const title of ['Help', 'Privacy']) {
  test(`captures ${title}`, async ({firm, captureScreen}) => {
    await captureScreen(title.toLowerCase(), {
      account: await firm.signIn('customer'),
      open: page => openTab(page, 'Account'),
      getTrigger: page => page.getByRole('button', {name: title}),
    });
  });
}

test('captures a page that did not load', async ({firm, captureScreen}) => {
  await captureScreen('browser-error', {
    account: await firm.signIn('customer'),
    async open(page) {
      await page.route('**/help?*', route =>
        route.fulfill({status: 502, body: 'Bad Gateway'}),
      );
      await openTab(page, 'Account');
    },
    getTrigger: page => page.getByRole('button', {name: 'Help'}),
  });
});

test('captures the first sign-in', async ({firm, captureScreen}) => {
  await captureScreen('profile-setup', {
    account: await firm.signIn('profile-setup'),
  });
});

test("captures the profile form's errors", async ({firm, captureScreen}) => {
  await captureScreen('profile-setup-errors', {
    account: await firm.signIn('profile-setup'),
    open: page => page.getByLabel('Phone number').fill('98450'),
    getTrigger: page => page.getByRole('button', {name: 'Continue'}),
  });
});

test('captures a pending deletion', async ({firm, captureScreen}) => {
  const {client, subject} = await firm.createUser('customer');
  await api.requestDeletion({client});

  await captureScreen('deletion-pending', {
    account: await firm.signIn(subject),
  });
});

test('captures Sign-in after a deletion request', async ({captureScreen}) => {
  await captureScreen('sign-in-deletion-requested', {
    async open(page) {
      await signInAsNewCustomer(page);
      await openTab(page, 'Account');
      await pressButton(page, 'Request data deletion');
      await pressButton(page, 'Request deletion');
      await page.getByRole('button', {name: 'Choose a test login'}).waitFor();
    },
  });
});

test('captures Sign-in after a session has ended', async ({captureScreen}) => {
  await captureScreen('sign-in-session-ended', {
    async open(page) {
      await page.route(/\/properties/, route => route.fulfill({status: 401}));
      await signInAsNewCustomer(page);
      await page.getByText('Your session has ended.').waitFor();
    },
  });
});

import {pressButton, test} from '../support';

test('captures Sign-in', async ({captureScreen}) => {
  await captureScreen('sign-in');
});

test.describe('on a French phone', () => {
  test.use({locale: 'fr-FR'});

  test('captures Sign-in', async ({captureScreen}) => {
    await captureScreen('sign-in-french');
  });
});

test('captures Help', async ({captureScreen}) => {
  await captureScreen('help', {open: page => pressButton(page, 'Help')});
});

test('captures the first sign-in', async ({firm, captureScreen}) => {
  await captureScreen('profile-setup', {
    account: await firm.signIn('profile-setup'),
  });
});

import {api, pressButton, test} from '../support';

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

test('captures a pending deletion', async ({firm, captureScreen}) => {
  const {client, subject} = await firm.createUser('customer');
  await api.requestDeletion({client});

  await captureScreen('deletion-pending', {
    account: await firm.signIn(subject),
  });
});

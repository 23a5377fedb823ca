import {pressButton, test} from '../support';

test('captures Notifications', async ({firm, captureScreen}) => {
  await captureScreen('notifications', {
    account: await firm.signIn('customer'),
    open: page => pressButton(page, /^Notifications/),
    dataPath: /^\/notifications/,
    states: ['loading', 'error', 'empty'],
  });
});

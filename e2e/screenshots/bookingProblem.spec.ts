import {pressButton, test} from '../support';
import {attachPhotos, choosePhotos} from '../support/booking';
import {createCustomer, openProblemStep, rejectPosts} from './bookingSteps';

test('captures step 2', async ({firm, captureScreen}) => {
  await captureScreen('new-request-2', {
    account: await createCustomer(firm),
    async open(page) {
      await openProblemStep(page);
      await attachPhotos(page, 2);
    },
    getTrigger: page => page.getByRole('checkbox', {name: 'Leaking water'}),
  });
});

test('captures a short description and a sixth photo', async ({
  firm,
  captureScreen,
}) => {
  await captureScreen('new-request-2-errors', {
    account: await createCustomer(firm),
    async open(page) {
      await openProblemStep(page);
      await attachPhotos(page, 5);
      await pressButton(page, 'From gallery');
      await page.getByRole('textbox').fill('Drips');
      await pressButton(page, 'Continue');
    },
  });
});

test('captures a failed upload', async ({firm, captureScreen}) => {
  await captureScreen('new-request-upload-failed', {
    account: await createCustomer(firm),
    async open(page) {
      await rejectPosts(page, '/media', 500, 'internal_error');
      await openProblemStep(page);
      await attachPhotos(page, 1);
    },
  });
});

test('captures an upload in progress', async ({firm, captureScreen}) => {
  await captureScreen('new-request-uploading', {
    account: await createCustomer(firm),
    pendingPath: /^\/media$/,
    async open(page) {
      await page.route('**/media', () => {});
      await openProblemStep(page);
      await choosePhotos(page, 2);
    },
  });
});

import {
  createProperty,
  createServiceRequest,
  pressButton,
  test,
} from '../support';
import {completeSelectionStep} from '../support/booking';

const DENIAL_QUERY = '?denyPermissions';

test('captures a denied camera', async ({firm, captureScreen}) => {
  const account = await firm.createUser('customer');
  const roomLabels = ['Living room', 'Study'];
  await createProperty(account, {roomLabels});

  await captureScreen('camera-denied', {
    account,
    path: `/${DENIAL_QUERY}`,
    async open(page) {
      await pressButton(page, 'New request');
      await completeSelectionStep(page, roomLabels);
      await pressButton(page, 'Take photo');
    },
  });
});

test('captures a job with location denied', async ({firm, captureScreen}) => {
  const engineer = await firm.createUser('engineer');
  const {id} = await createServiceRequest(await firm.createUser('customer'), {
    status: 'on_the_way',
    engineer,
  });

  await captureScreen('job-location-denied', {
    account: engineer,
    path: `/requests/${id}${DENIAL_QUERY}`,
  });
});

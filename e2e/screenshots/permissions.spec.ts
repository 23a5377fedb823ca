import {createServiceRequest, pressButton, test} from '../support';
import {createCustomer, openProblemStep} from './bookingSteps';

const DENIAL_QUERY = '?denyPermissions';

test('captures a denied camera', async ({firm, captureScreen}) => {
  await captureScreen('camera-denied', {
    account: await createCustomer(firm),
    path: `/${DENIAL_QUERY}`,
    async open(page) {
      await openProblemStep(page);
      await pressButton(page, 'Take photo');
    },
  });
});

test('captures a property form with location denied', async ({
  firm,
  captureScreen,
}) => {
  await captureScreen('property-location-denied', {
    account: await firm.createUser('customer'),
    path: `/${DENIAL_QUERY}`,
    async open(page) {
      await pressButton(page, 'Add property');
      await pressButton(page, 'Use my location');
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

import type {Page} from '@playwright/test';
import {
  api,
  createServiceRequest,
  openTab,
  pressButton,
  test,
} from '../support';

async function selectPin(page: Page, name: RegExp) {
  await openTab(page, 'Map');
  // A neighbouring pin can cover the point that a click would use.
  await page.getByRole('button', {name}).first().dispatchEvent('click');
}

test('captures the Map @demo', async ({firm, captureScreen}) => {
  await captureScreen('map', {
    account: await firm.signIn('manager'),
    open: page => openTab(page, 'Map'),
    dataPath: /^\/map\/jobs$/,
    states: ['loading', 'error', 'empty'],
  });
});

test('captures the Map with an engineer selected @demo', async ({
  firm,
  captureScreen,
}) => {
  await captureScreen('map-engineer', {
    account: await firm.signIn('manager'),
    open: page => selectPin(page, /^Position of Imran/),
  });
});

test('captures the Map with a job selected @demo', async ({
  firm,
  captureScreen,
}) => {
  await captureScreen('map-job', {
    account: await firm.signIn('dispatcher'),
    open: page => selectPin(page, /^CS-.* · Unassigned$/),
  });
});

for (const filterName of ['Unassigned', 'Engineers']) {
  test(`captures the Map with ${filterName}`, async ({firm, captureScreen}) => {
    await captureScreen(`map-filter-${filterName.toLowerCase()}`, {
      account: await firm.signIn('dispatcher'),
      async open(page) {
        await openTab(page, 'Map');
        await page.getByRole('radio', {name: filterName, exact: true}).click();
      },
      dataPath: /^\/map\/jobs$/,
      states: ['empty'],
    });
  });
}

test('captures the Map with a shared pin', async ({firm, captureScreen}) => {
  for (const name of ['Asha Iyer', 'Rohan Mehta']) {
    const customer = await firm.createUser('customer', {name});
    await createServiceRequest(customer, {status: 'assigned', dayOffset: 0});
  }
  await captureScreen('map-shared-pin', {
    account: await firm.signIn('dispatcher'),
    open: page => selectPin(page, /Job 1 of/),
  });
});

test("captures the customer's live map @demo", async ({
  firm,
  captureScreen,
}) => {
  await captureScreen('request-on-the-way', {
    account: await firm.signIn('customer'),
    open: page => pressButton(page, /Track Imran/),
  });
});

test('captures a trip without a position', async ({firm, captureScreen}) => {
  const account = await firm.createUser('customer');
  const {id} = await createServiceRequest(account, {status: 'on_the_way'});
  await captureScreen('request-no-location', {
    account,
    path: `/requests/${id}`,
  });
});

test('captures a job whose location is shared', async ({
  firm,
  captureScreen,
}) => {
  const engineer = await firm.createUser('engineer');
  const {id} = await createServiceRequest(await firm.createUser('customer'), {
    status: 'on_the_way',
    engineer,
  });
  await captureScreen('job-sharing', {
    account: engineer,
    path: `/requests/${id}`,
  });
});

test('captures a job that was reassigned on the way', async ({
  firm,
  captureScreen,
}) => {
  const engineer = await firm.createUser('engineer');
  const {client} = await firm.signIn('dispatcher');
  const {id} = await createServiceRequest(await firm.createUser('customer'), {
    status: 'on_the_way',
  });
  await api.reassignRequest({
    client,
    path: {id},
    body: {engineerId: engineer.id},
  });
  await captureScreen('job-not-sharing', {
    account: engineer,
    path: `/requests/${id}`,
  });
});

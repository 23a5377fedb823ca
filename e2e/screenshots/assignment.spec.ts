import {randomUUID} from 'node:crypto';
import {
  changeStatus,
  createServiceRequest,
  pressButton,
  test,
  type api,
} from '../support';
import {findDemoRequestPath} from './demoRequests';

test('captures Assign @demo', async ({firm, captureScreen}) => {
  await captureScreen('assign', {
    account: await firm.signIn('dispatcher'),
    open: page => pressButton(page, /Priya Menon/),
    dataPath: /\/ranking$/,
    states: ['loading', 'error', 'empty'],
  });
});

test('captures Assign before its job loads', async ({firm, captureScreen}) => {
  await captureScreen('assign-first-load', {
    account: await firm.signIn('dispatcher'),
    open: page => pressButton(page, /Priya Menon/),
    dataPath: /^\/requests\/[^/]+$/,
  });
});

test('captures Assign after a colleague has assigned', async ({
  firm,
  captureScreen,
}) => {
  const engineer = await firm.createUser('engineer');
  const {id} = await createServiceRequest(await firm.createUser('customer'));
  await captureScreen('assign-conflict', {
    account: await firm.signIn('dispatcher'),
    path: `/requests/${id}`,
    async open(page) {
      await pressButton(page, 'Assign engineer');
      await changeStatus(await firm.signIn('manager'), id, {
        status: 'assigned',
        engineerId: engineer.id,
      });
      await page.getByText('Someone else has just assigned').waitFor();
    },
  });
});

test('captures Assign for an overdue job @demo', async ({
  firm,
  captureScreen,
}) => {
  await captureScreen('assign-overdue', {
    account: await firm.signIn('dispatcher'),
    open: page => pressButton(page, /Ravi Iyer/),
  });
});

test('captures Assign for a cancelled job', async ({firm, captureScreen}) => {
  const customer = await firm.createUser('customer');
  const {id} = await createServiceRequest(customer);
  await captureScreen('assign-cancelled', {
    account: await firm.signIn('dispatcher'),
    path: `/requests/${id}`,
    async open(page) {
      await pressButton(page, 'Assign engineer');
      await changeStatus(customer, id, {status: 'cancelled'});
      await page.getByText('does not need an engineer').waitFor();
    },
  });
});

test('captures Auto-assign @demo', async ({firm, captureScreen}) => {
  await captureScreen('auto-assign', {
    account: await firm.signIn('dispatcher'),
    open: page => pressButton(page, 'Auto-assign'),
    dataPath: /^\/dispatch\/proposal$/,
  });
});

test('captures Auto-assign with a skipped job', async ({
  firm,
  captureScreen,
}) => {
  const json: api.AssignmentBatchResult = {
    assignedCount: 0,
    skippedRequestIds: [randomUUID()],
  };
  await captureScreen('auto-assign-skipped', {
    account: await firm.signIn('dispatcher'),
    async open(page) {
      await page.route('**/dispatch/assignments', route =>
        route.fulfill({json}),
      );
      await pressButton(page, 'Auto-assign');
      await pressButton(page, /^Assign \d+ job/);
    },
  });
});

for (const [name, hasRemainingJobs] of [
  ['auto-assign-empty', false],
  ['auto-assign-no-engineers', true],
] as const) {
  test(`captures ${name}`, async ({firm, captureScreen}) => {
    const json: api.AssignmentProposal = {assignments: [], hasRemainingJobs};
    await captureScreen(name, {
      account: await firm.signIn('dispatcher'),
      async open(page) {
        await page.route(/\/dispatch\/proposal/, route =>
          route.fulfill({json}),
        );
        await pressButton(page, 'Auto-assign');
      },
    });
  });
}

test('captures Reassign @demo', async ({firm, captureScreen}) => {
  const account = await firm.signIn('dispatcher');
  await captureScreen('reassign', {
    account,
    path: await findDemoRequestPath(account, 'assigned'),
    open: page => pressButton(page, /^Reassign/),
  });
});

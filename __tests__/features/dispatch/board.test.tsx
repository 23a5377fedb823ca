import {screen, within} from '@testing-library/react-native';
import {
  buildBoardSummary,
  buildDispatchJob,
} from '../../../dev/fakes/api/handlers/dispatch';
import type {DispatchJob, JobQueue} from '../../../src/services/api';
import {
  emitLiveEvent,
  mockApi,
  renderScreen,
  seedServiceRequest,
  setAppState,
} from '../../support';

const TOMORROW = '2027-04-13';

function renderBoard() {
  return renderScreen('Tabs', {screen: 'Jobs'}, {role: 'dispatcher'});
}

function mockQueue(queue: JobQueue, job: Partial<DispatchJob>) {
  const queues = [{queue, jobCount: 1, firstJobs: [buildDispatchJob(job)]}];
  mockApi('getBoardSummary', () => buildBoardSummary({queues}));
}

it('opens Assign when an unassigned job is pressed', async () => {
  const {id} = seedServiceRequest();
  const {user, navigation} = await renderBoard();

  await user.press(await screen.findByText('AC repair · 1 unit'));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Assign',
    params: {requestId: id},
  });
});

it('shows the whole address when it ends with a state and a country', async () => {
  const {property} = seedServiceRequest();
  property.addressText = '500 Oak Street, Austin, TX 78701, USA';

  await renderBoard();

  expect(
    await screen.findByText('500 Oak Street, Austin, TX 78701, USA'),
  ).toBeVisible();
});

it('lists jobs on the way and in progress when Active is pressed', async () => {
  seedServiceRequest({status: 'on_the_way', customerName: 'Farah Khan'});
  seedServiceRequest({status: 'in_progress', customerName: 'Omar Khan'});
  seedServiceRequest({status: 'assigned', customerName: 'Sara Khan'});
  const {user} = await renderBoard();

  await user.press(screen.getByRole('radio', {name: /^Active/}));

  expect(await screen.findAllByText(/Khan/)).toHaveLength(2);
});

it('lists a past cancelled job when the filter selects its status and all dates', async () => {
  seedServiceRequest({status: 'cancelled', date: '2027-03-02'});
  const {user} = await renderBoard();
  await user.press(screen.getByRole('button', {name: 'Filter jobs'}));

  await user.press(await screen.findByRole('radio', {name: 'Cancelled'}));
  await user.press(screen.getByRole('switch', {name: 'All dates'}));
  await user.press(screen.getByRole('button', {name: 'Show jobs'}));

  expect(await screen.findByRole('heading', {name: 'Tue 2 Mar'})).toBeVisible();
});

it('keeps overdue jobs on the board when another day is selected', async () => {
  mockQueue('overdue', {date: '2027-04-11', customerName: 'Ravi Iyer'});
  const {user} = await renderBoard();

  await user.press(screen.getByRole('radio', {name: 'Tomorrow'}));

  expect(await screen.findByText(/Ravi Iyer/)).toBeVisible();
});

it('marks a job when it is late and its engineer is off', async () => {
  mockQueue('engineer_off', {
    status: 'assigned',
    engineerName: 'Arun Kumar',
    isEngineerOff: true,
    isLate: true,
  });

  await renderBoard();

  const row = await screen.findByRole('button', {name: /Arun is off/});
  expect(within(row).getByText('Late')).toBeVisible();
});

it('opens Assign when the pressed job has an engineer who is off', async () => {
  const {id} = seedServiceRequest({status: 'assigned'});
  mockQueue('engineer_off', {id, status: 'assigned', isEngineerOff: true});
  const {user, navigation} = await renderBoard();

  await user.press(await screen.findByText('Reassign'));

  expect(navigation.getCurrentRoute()?.name).toBe('Assign');
});

it('shows a new booking when its live event arrives', async () => {
  await renderBoard();
  await screen.findByText('Nothing to assign');

  await emitLiveEvent({
    type: 'request_changed',
    requestId: seedServiceRequest().id,
  });

  expect(await screen.findByText('AC repair · 1 unit')).toBeVisible();
});

it('mounts only a window of rows when the day has hundreds of jobs', async () => {
  Array.from({length: 600}, () => seedServiceRequest());

  await renderBoard();

  const rows = await screen.findAllByText('AC repair · 1 unit');
  expect(rows.length).toBeLessThan(50);
});

it('moves to the new day when it stays open past midnight', async () => {
  seedServiceRequest({date: TOMORROW});
  await renderBoard();
  await setAppState('background');

  jest.setSystemTime(new Date(`${TOMORROW}T07:00:00+05:30`));
  await setAppState('active');

  expect(await screen.findByText('AC repair · 1 unit')).toBeVisible();
});

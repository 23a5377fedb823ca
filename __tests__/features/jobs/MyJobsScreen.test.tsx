import {act, screen} from '@testing-library/react-native';
import {
  emitLiveEvent,
  getApiCalls,
  mockApi,
  restoreApi,
  setOnline,
} from '../../support';
import {renderAsEngineer, seedJob} from './support';

function renderMyJobs() {
  return renderAsEngineer('Tabs', {screen: 'Jobs'});
}

it('groups jobs into Overdue, Up next, Later today and each later day', async () => {
  for (const date of [
    '2027-04-10',
    '2027-04-12',
    '2027-04-12',
    '2027-04-13',
    '2027-04-15',
  ]) {
    seedJob({date});
  }

  await renderMyJobs();
  await screen.findByText('Overdue');

  expect(
    screen.getAllByRole('heading').map(heading => heading.props.children),
  ).toEqual([
    'My jobs',
    'Overdue',
    'Up next',
    'Later today',
    'Tomorrow',
    'Thu 15 Apr',
  ]);
});

it('offers the action of a job under way before that of an earlier job', async () => {
  seedJob();
  seedJob({
    startTime: '14:00',
    endTime: '16:00',
    status: 'in_progress',
    allowedTransitions: ['completed'],
  });

  await renderMyJobs();

  expect(await screen.findByRole('button', {name: 'Complete'})).toBeEnabled();
  expect(screen.queryByRole('button', {name: 'On the way'})).toBeNull();
});

it('offers Start when the engineer is on the way to an overdue job', async () => {
  seedJob({
    date: '2027-04-11',
    status: 'on_the_way',
    allowedTransitions: ['in_progress'],
  });
  seedJob();

  await renderMyJobs();

  expect(await screen.findByRole('button', {name: 'Start'})).toBeEnabled();
});

it("does not say that the day is over during a trip to tomorrow's job", async () => {
  seedJob({date: '2027-04-13', status: 'on_the_way'});

  await renderMyJobs();

  await screen.findByText('Up next');
  expect(screen.queryByText('You have no jobs left today.')).toBeNull();
});

it('shows a newly assigned job without a refresh', async () => {
  await renderMyJobs();
  await screen.findByText('No jobs right now');

  await emitLiveEvent({type: 'request_changed', requestId: seedJob().id});

  expect(await screen.findByText('Up next')).toBeOnTheScreen();
});

it('opens a job offline after a restart, although its detail was never requested', async () => {
  seedJob({date: '2027-04-13', accessNotes: 'Ring the side gate.'});
  const {pressButton, restartApp, services} = await renderMyJobs();
  await screen.findByText('Tomorrow');
  await setOnline(services, false);
  await restartApp();

  await pressButton(/AC repair/);

  expect(await screen.findByText('Ring the side gate.')).toBeOnTheScreen();
  expect(getApiCalls('getRequest')).toEqual([]);
});

it('lists completed jobs with their outcome under Done jobs', async () => {
  seedJob({status: 'completed', outcome: 'no_access'});
  const {pressButton} = await renderMyJobs();

  await pressButton('Done jobs');

  expect(await screen.findByText('Visit missed')).toBeOnTheScreen();
});

describe('after a job is reassigned to another engineer', () => {
  async function reassignJob(requestId: string) {
    mockApi('listOpenJobs', () => ({items: [], nextCursor: null}));
    await emitLiveEvent({type: 'request_changed', requestId});
    await screen.findByText('No jobs right now');
  }

  it('does not open the job offline', async () => {
    const {id: requestId} = seedJob();
    const {navigation, services} = await renderMyJobs();
    await screen.findByText('Up next');
    await reassignJob(requestId);
    await setOnline(services, false);

    await act(async () => navigation.navigate('RequestDetail', {requestId}));

    expect(screen.getByRole('heading', {name: 'Job'})).toBeOnTheScreen();
    expect(screen.queryByText('Meera Rao')).toBeNull();
  });

  it('discards the draft of its work notes', async () => {
    const {id: requestId} = seedJob({
      status: 'in_progress',
      allowedTransitions: ['completed'],
    });
    const {user, pressButton} = await renderMyJobs();
    await pressButton('Complete');
    await user.paste(
      await screen.findByLabelText('Work notes'),
      'Gate code 4411.',
    );
    await pressButton('Back');
    await reassignJob(requestId);

    restoreApi();
    await emitLiveEvent({type: 'request_changed', requestId});
    await pressButton('Complete');

    expect(await screen.findByLabelText('Work notes')).toHaveDisplayValue('');
  });
});

import {screen, waitFor} from '@testing-library/react-native';
import {
  buildEngineerFit,
  seedEngineerFit,
  seedProposedAssignment,
} from '../../../dev/fakes/api/handlers/dispatch';
import type {ServiceRequestDetail} from '../../../src/services/api';
import {
  advanceTime,
  createErrorResponse,
  emitLiveEvent,
  getApiCalls,
  mockApi,
  renderScreen,
  seedServiceRequest,
  TODAY,
} from '../../support';

const LIVE_REFETCH_MS = 1_000;

async function renderAssign(overrides: Partial<ServiceRequestDetail> = {}) {
  const job = seedServiceRequest({
    allowedTransitions: ['assigned'],
    ...overrides,
  });
  seedEngineerFit({id: 'divya', name: 'Divya Nair'});
  seedEngineerFit({id: 'imran', name: 'Imran Shah', isBusy: true});
  const view = await renderScreen(
    'Assign',
    {requestId: job.id},
    {role: 'dispatcher'},
  );
  return {...view, job};
}

function renderAutoAssign() {
  return renderScreen('AutoAssign', {date: TODAY}, {role: 'dispatcher'});
}

function mockSkippedJob(requestId: string) {
  mockApi('applyAssignments', () => ({
    assignedCount: 0,
    skippedRequestIds: [requestId],
  }));
}

describe('Assign', () => {
  it('assigns the best fit when no other engineer is chosen', async () => {
    const {user} = await renderAssign();

    await user.press(await screen.findByRole('button', {name: 'Assign Divya'}));

    await screen.findByText('Assigned to Divya Nair');
    expect(getApiCalls('changeRequestStatus')[0].body).toEqual({
      status: 'assigned',
      engineerId: 'divya',
    });
  });

  it('reassigns to a busy engineer when the dispatcher chooses one', async () => {
    const {user} = await renderAssign({status: 'assigned', canReassign: true});

    await user.press(await screen.findByRole('radio', {name: /Busy then/}));
    await user.press(screen.getByRole('button', {name: 'Reassign to Imran'}));

    await screen.findByText('Assigned to Imran Shah');
    expect(getApiCalls('reassignRequest')[0].body).toEqual({
      engineerId: 'imran',
    });
  });

  it('shows the refusal when the engineer is now off', async () => {
    mockApi('changeRequestStatus', () =>
      createErrorResponse(409, 'engineer_off'),
    );
    const {user} = await renderAssign();

    await user.press(await screen.findByRole('button', {name: 'Assign Divya'}));

    expect(
      await screen.findByText(/This engineer is off that day/),
    ).toBeVisible();
  });

  it('confirms the assignment when it was saved although the response failed', async () => {
    const {user, job, navigation} = await renderAssign();
    mockApi('changeRequestStatus', () => {
      Object.assign(job, {engineerId: 'divya', engineerName: 'Divya Nair'});
      return createErrorResponse(504, 'internal_error');
    });

    await user.press(await screen.findByRole('button', {name: 'Assign Divya'}));

    await waitFor(() =>
      expect(navigation.getCurrentRoute()?.name).not.toBe('Assign'),
    );
    expect(screen.getByText('Assigned to Divya Nair')).toBeOnTheScreen();
  });

  it('preselects no engineer once a colleague has assigned the job', async () => {
    const {job} = await renderAssign();
    await screen.findByRole('button', {name: 'Assign Divya'});

    Object.assign(job, {engineerId: 'arun', engineerName: 'Arun Kumar'});
    await emitLiveEvent({type: 'request_changed', requestId: job.id});

    await screen.findByText(
      'Someone else has just assigned this job to Arun Kumar.',
    );
    expect(
      screen.getByRole('button', {name: 'Choose an engineer'}),
    ).toBeDisabled();
  });

  it('offers no engineer when the job is cancelled', async () => {
    await renderAssign({status: 'cancelled', allowedTransitions: []});

    await screen.findByText('This job does not need an engineer now.');
    expect(screen.queryByText('Divya Nair')).toBeNull();
  });
});

describe('Auto-assign', () => {
  it('excludes a job by default when its engineer is busy', async () => {
    const {job, engineer} = seedProposedAssignment();
    seedProposedAssignment({engineer: buildEngineerFit({isBusy: true})});
    const {user} = await renderAutoAssign();

    await user.press(await screen.findByRole('button', {name: 'Assign 1 job'}));

    await screen.findByText('1 job assigned');
    expect(getApiCalls('applyAssignments')[0].body.assignments).toEqual([
      {
        requestId: job.id,
        engineerId: engineer.id,
        expectedSlotId: job.slotId,
        expectedEngineerId: null,
        canOverlap: false,
      },
    ]);
  });

  it('keeps the proposal unchanged when a live event arrives', async () => {
    seedProposedAssignment();
    await renderAutoAssign();
    await screen.findByRole('checkbox');

    await emitLiveEvent({
      type: 'request_changed',
      requestId: seedProposedAssignment().job.id,
    });
    await advanceTime(LIVE_REFETCH_MS);

    expect(screen.getAllByRole('checkbox')).toHaveLength(1);
  });

  it('explains and proposes again when a job was skipped', async () => {
    const proposed = seedProposedAssignment();
    mockSkippedJob(proposed.job.id);
    const {user} = await renderAutoAssign();
    const confirmButton = await screen.findByRole('button', {
      name: 'Assign 1 job',
    });
    proposed.engineer = buildEngineerFit({name: 'Imran Shah'});

    await user.press(confirmButton);

    expect(await screen.findByText('Imran Shah')).toBeVisible();
    expect(screen.getByText(/1 job was skipped/)).toBeVisible();
  });

  it('deselects a job when the next proposal double-books another engineer', async () => {
    const proposed = seedProposedAssignment({
      engineer: buildEngineerFit({isBusy: true}),
    });
    mockSkippedJob(proposed.job.id);
    const {user} = await renderAutoAssign();
    await user.press(await screen.findByRole('checkbox'));
    proposed.engineer = buildEngineerFit({name: 'Imran Shah', isBusy: true});

    await user.press(screen.getByRole('button', {name: 'Assign 1 job'}));

    await screen.findByText('Imran Shah');
    expect(screen.getByRole('checkbox')).not.toBeChecked();
  });
});

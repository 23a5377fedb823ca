import {screen, waitFor, within} from '@testing-library/react-native';
import {
  buildCoveredUnit,
  seedContract,
} from '../../../dev/fakes/api/handlers/contracts';
import {
  createErrorResponse,
  emitLiveEvent,
  getApiCalls,
  mockApi,
  mockApiOnce,
  renderScreen,
  seedServiceRequest,
  seedServiceType,
  seedSlot,
} from '../../support';
import {pressControl} from '../../support/pressControl';

type User = Awaited<ReturnType<typeof renderScreen>>['user'];

const AS_MANAGER = {role: 'manager'} as const;

describe('Contracts', () => {
  it('shows "No contracts yet" to a customer without one', async () => {
    await renderScreen('Tabs', {screen: 'Contracts'});

    expect(await screen.findByText('No contracts yet')).toBeVisible();
  });

  it('opens Schedule visit for the contract whose visit is due', async () => {
    seedContract();
    seedContract({id: 'due-contract', isVisitDue: true});
    const {user, navigation} = await renderScreen('Tabs', {
      screen: 'Contracts',
    });

    await pressControl(user, 'button', 'Schedule visit');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'ScheduleVisit',
      params: {contractId: 'due-contract'},
    });
  });

  it('shows the status, period and visits of each contract', async () => {
    seedContract();
    await renderScreen('Tabs', {screen: 'Contracts'});

    const card = within(
      await screen.findByRole('button', {name: /Maintenance contract/}),
    );

    expect(card.getByText('Active')).toBeVisible();
    expect(card.getByText('1 Jan – 31 Dec 2027')).toBeVisible();
    expect(card.getByText('1 of 4 visits used')).toBeVisible();
  });
});

describe('Contract detail', () => {
  function renderContractDetail(options) {
    return renderScreen(
      'ContractDetail',
      {contractId: seedContract().id},
      options,
    );
  }

  it('lists the visits that are not cancelled', async () => {
    const {id: contractId} = seedContract();
    seedServiceRequest({contractId, status: 'assigned', date: '2027-04-24'});
    seedServiceRequest({contractId, status: 'cancelled', date: '2027-04-20'});

    await renderScreen('ContractDetail', {contractId});

    expect(await screen.findByText('Sat 24 Apr')).toBeVisible();
    expect(screen.queryByText('Tue 20 Apr')).toBeNull();
  });

  it('names the outcome of a visit that had no access', async () => {
    const {id: contractId} = seedContract();
    seedServiceRequest({contractId, status: 'completed', outcome: 'no_access'});

    await renderScreen('ContractDetail', {contractId});

    expect(await screen.findByText('Visit missed')).toBeVisible();
  });

  it.each([
    [
      {status: 'expired', endDate: '2027-03-31'},
      'This contract ended on 31 Mar 2027.',
    ],
    [
      {visitsUsed: 4, nextVisitDueDate: null},
      'All the visits in this contract are used.',
    ],
    [
      {openVisitCount: 3, nextVisitDueDate: null},
      'All the remaining visits are already scheduled.',
    ],
    [{startDate: '2027-07-01'}, 'Visits can be scheduled from 1 Jun 2027.'],
  ] as const)(
    'disables Schedule visit and says why with %j',
    async (fields, expectedReason) => {
      await renderScreen('ContractDetail', {
        contractId: seedContract(fields).id,
      });

      expect(await screen.findByText(expectedReason)).toBeVisible();
      expect(
        screen.getByRole('button', {name: 'Schedule visit'}),
      ).toBeDisabled();
    },
  );

  it('lets a dispatcher schedule a visit but not edit the contract', async () => {
    await renderContractDetail({role: 'dispatcher'});

    expect(
      await screen.findByRole('button', {name: 'Schedule visit'}),
    ).toBeEnabled();
    expect(screen.queryByRole('button', {name: 'Edit'})).toBeNull();
  });

  it('renews after the manager confirms', async () => {
    const {user} = await renderContractDetail(AS_MANAGER);

    await pressControl(user, 'button', 'Renew');
    await pressControl(user, 'button', 'Renew for a year');

    expect(
      await screen.findByText('Renewed until 31 Dec 2028'),
    ).toBeOnTheScreen();
  });

  it('shows the reason when cancelling is refused', async () => {
    mockApi('cancelContract', () =>
      createErrorResponse(409, 'has_open_visits'),
    );
    const {user} = await renderContractDetail(AS_MANAGER);

    await pressControl(user, 'button', 'Cancel contract');
    await pressControl(user, 'button', 'Cancel contract');

    expect(
      await screen.findByText(/This contract has scheduled visits/),
    ).toBeVisible();
  });
});

describe('Schedule visit', () => {
  beforeEach(() => {
    seedServiceType({kind: 'contract_visit'});
    seedSlot({date: '2027-04-13'});
  });

  async function confirmFirstSlot(user: User) {
    await pressControl(user, 'button', 'Choose date and time');
    await user.press(await screen.findByRole('radio', {name: /11\sam/}));
    await pressControl(user, 'button', 'Confirm visit');
  }

  it('books the units of the chosen property when several are covered', async () => {
    const studioUnit = buildCoveredUnit({
      propertyId: 'studio',
      propertyLabel: 'Studio',
    });
    const {id: contractId} = seedContract({
      units: [buildCoveredUnit(), studioUnit],
    });
    const {user, navigation} = await renderScreen('ScheduleVisit', {
      contractId,
    });

    await user.press(await screen.findByRole('radio', {name: /Studio/}));
    await confirmFirstSlot(user);

    await waitFor(() =>
      expect(navigation.getCurrentRoute()?.name).toBe('BookingConfirmed'),
    );
    expect(getApiCalls('createRequest')[0].body).toMatchObject({
      contractId,
      unitIds: [studioUnit.id],
    });
  });

  it('confirms the last visit when its live event precedes the response', async () => {
    const contract = seedContract();
    let releaseResponse = () => {};
    const released = new Promise<void>(resolve => (releaseResponse = resolve));
    mockApi('createRequest', () => released.then(() => seedServiceRequest()));
    const {user} = await renderScreen('ScheduleVisit', {
      contractId: contract.id,
    });
    await confirmFirstSlot(user);

    Object.assign(contract, {openVisitCount: 3, nextVisitDueDate: null});
    await emitLiveEvent({type: 'contract_changed', contractId: contract.id});
    await screen.findByText(/visit 4 of 4/, {includeHiddenElements: true});
    releaseResponse();

    expect(await screen.findByText('You are booked')).toBeOnTheScreen();
  });

  it('asks only for slots inside the contract period', async () => {
    const {id} = seedContract({startDate: '2027-04-15', endDate: '2027-04-20'});
    const {user} = await renderScreen('ScheduleVisit', {contractId: id});

    await pressControl(user, 'button', 'Choose date and time');

    await waitFor(() => expect(getApiCalls('listSlots')).toHaveLength(1));
    const [{query}] = getApiCalls('listSlots');
    expect([query.get('fromDate'), query.get('toDate')]).toEqual([
      '2027-04-15',
      '2027-04-20',
    ]);
  });

  it('repeats the idempotency key on Retry', async () => {
    mockApiOnce('createRequest', () =>
      createErrorResponse(500, 'internal_error'),
    );
    const {user} = await renderScreen('ScheduleVisit', {
      contractId: seedContract().id,
    });
    await confirmFirstSlot(user);

    await pressControl(user, 'button', 'Retry');

    await screen.findByText('You are booked');
    const [firstKey, secondKey] = getApiCalls('createRequest').map(
      ({headers}) => headers.get('Idempotency-Key'),
    );
    expect(firstKey).toBeTruthy();
    expect(secondKey).toBe(firstKey);
  });
});

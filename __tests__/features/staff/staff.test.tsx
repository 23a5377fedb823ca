import {screen} from '@testing-library/react-native';
import {seedTimeOff} from '../../../dev/fakes/api/handlers/staff';
import {
  createErrorResponse,
  getApiCalls,
  mockApi,
  renderScreen,
  seedServiceRequest,
  seedUser,
} from '../../support';

async function changeRole(name: string, role: RegExp) {
  const {user} = await renderScreen('StaffRoles', undefined, {role: 'manager'});
  await user.press(await screen.findByText(name));
  await user.press(await screen.findByRole('radio', {name: role}));
  await user.press(screen.getByRole('button', {name: 'Change role'}));
  return user;
}

async function addDayOff() {
  seedUser({role: 'engineer'});
  const {user} = await renderScreen('TimeOff', undefined, {role: 'dispatcher'});
  await user.press(screen.getByRole('button', {name: 'Add time off'}));
  await user.press(await screen.findByRole('button', {name: /^Engineer/}));
  await user.press(await screen.findByRole('radio', {name: 'Arun Kumar'}));
  await user.press(screen.getByRole('button', {name: /^First day/}));
  await user.press(
    await screen.findByRole('radio', {name: 'Friday 16 April 2027'}),
  );
  await user.press(screen.getByRole('button', {name: 'Save'}));
  await screen.findByText('Take fewer bookings?');
  return user;
}

describe('Staff roles', () => {
  it('shows the verified email when a searched customer is opened', async () => {
    seedUser({name: 'Imran Shah', email: 'imran@example.com'});
    const {user} = await renderScreen('StaffRoles', undefined, {
      role: 'manager',
    });

    await user.type(screen.getByRole('searchbox'), 'Imran');
    await user.press(await screen.findByText('Imran Shah'));

    expect(await screen.findByText('imran@example.com')).toBeVisible();
    expect(screen.getByText(/^Verified at sign-in/)).toBeVisible();
  });

  it('gives the reason when the last manager changes their own role', async () => {
    seedUser({role: 'manager'});
    mockApi('changeRole', () => createErrorResponse(409, 'last_manager'));

    await changeRole('Rohan Desai', /^Dispatcher/);

    expect(await screen.findByText(/This is the only manager/)).toBeVisible();
  });

  it('leads to the open jobs when they keep an engineer in the role', async () => {
    seedUser({role: 'engineer'});
    seedServiceRequest({status: 'assigned', engineerId: 'engineer'});
    mockApi('changeRole', () =>
      createErrorResponse(409, 'engineer_has_open_jobs'),
    );
    const user = await changeRole('Arun Kumar', /^Customer/);

    await user.press(
      await screen.findByRole('button', {name: 'See their open jobs'}),
    );

    expect(await screen.findByText('AC repair · 1 unit')).toBeVisible();
  });
});

describe('Time off', () => {
  it('reduces the capacity of the added day when the offer is accepted', async () => {
    const user = await addDayOff();

    await user.press(screen.getByRole('button', {name: 'Reduce capacity'}));

    await screen.findByText('Capacity reduced');
    expect(getApiCalls('reduceCapacity')[0].body).toEqual({
      engineerId: 'engineer',
      fromDate: '2027-04-16',
      toDate: '2027-04-16',
    });
  });

  it('keeps the offer in the list when it is declined', async () => {
    const user = await addDayOff();

    await user.press(screen.getByRole('button', {name: 'Keep capacity'}));

    await screen.findByRole('heading', {name: 'Fri 16 Apr'});
    expect(screen.getByRole('button', {name: 'Reduce capacity'})).toBeVisible();
    expect(getApiCalls('reduceCapacity')).toEqual([]);
  });

  it('removes a day off when the dispatcher confirms', async () => {
    seedTimeOff();
    const {user} = await renderScreen('TimeOff', undefined, {
      role: 'dispatcher',
    });

    await user.press(
      await screen.findByRole('button', {name: /^Remove day off/}),
    );
    await user.press(screen.getByRole('button', {name: 'Remove'}));

    expect(await screen.findByText('Everyone is working')).toBeVisible();
  });
});

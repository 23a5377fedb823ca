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
import {pressControl} from '../../support/pressControl';

async function changeRole(name: string, role: RegExp) {
  const {user} = await renderScreen('StaffRoles', undefined, {role: 'manager'});
  await user.press(await screen.findByText(name));
  await user.press(await screen.findByRole('radio', {name: role}));
  await user.press(screen.getByRole('button', {name: 'Change role'}));
  return user;
}

function renderTimeOff() {
  return renderScreen('TimeOff', undefined, {role: 'dispatcher'});
}

async function addTimeOff(...dayLabels: string[]) {
  seedUser({role: 'engineer'});
  const {user} = await renderTimeOff();
  await pressControl(user, 'button', 'Add time off');
  await pressControl(user, 'button', /^Engineer/);
  await pressControl(user, 'radio', 'Arun Kumar');
  for (const dayLabel of dayLabels) {
    await user.press(await screen.findByLabelText(dayLabel));
  }
  await pressControl(user, 'button', 'Save');
  return user;
}

function seedDaysOff(...dates: string[]) {
  dates.forEach(date => seedTimeOff({date}));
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
  it('adds the days between the two that are pressed', async () => {
    await addTimeOff('Friday 16 April 2027', 'Monday 19 April 2027');

    await screen.findByText('Time off added');
    expect(getApiCalls('addTimeOff')[0].body).toMatchObject({
      fromDate: '2027-04-16',
      toDate: '2027-04-19',
    });
  });

  it('reduces the capacity of the added day when the offer is accepted', async () => {
    const user = await addTimeOff('Friday 16 April 2027');

    await pressControl(user, 'button', 'Reduce capacity');

    await screen.findByText('Capacity reduced');
    expect(getApiCalls('reduceCapacity')[0].body).toEqual({
      engineerId: 'engineer',
      fromDate: '2027-04-16',
      toDate: '2027-04-16',
    });
  });

  it('keeps the offer in the list when it is declined', async () => {
    const user = await addTimeOff('Friday 16 April 2027');

    await pressControl(user, 'button', 'Keep capacity');

    await screen.findByRole('heading', {name: 'Coming up'});
    expect(screen.getByRole('button', {name: 'Reduce capacity'})).toBeVisible();
    expect(getApiCalls('reduceCapacity')).toEqual([]);
  });

  it('joins only the consecutive days of one engineer', async () => {
    seedDaysOff('2027-04-16');
    seedTimeOff({engineerId: 'engineer-2', date: '2027-04-17'});
    seedDaysOff('2027-04-17', '2027-04-19');

    await renderTimeOff();

    expect(await screen.findByText('16 Apr – 17 Apr · 2 days')).toBeVisible();
    expect(screen.getByText('Sat 17 Apr · 1 day')).toBeVisible();
    expect(screen.getByText('Mon 19 Apr · 1 day')).toBeVisible();
  });

  it('removes every day of an absence after one confirmation', async () => {
    seedDaysOff('2027-04-16', '2027-04-17', '2027-04-18');
    const {user} = await renderTimeOff();

    await pressControl(user, 'button', /^Remove time off/);
    await pressControl(user, 'button', 'Remove all 3 days');
    await pressControl(user, 'button', 'Remove');

    expect(await screen.findByText('Everyone is working')).toBeVisible();
  });

  it('keeps the other days of an absence when one is removed', async () => {
    seedDaysOff('2027-04-16', '2027-04-17', '2027-04-18');
    const {user} = await renderTimeOff();

    await pressControl(user, 'button', /^Remove time off/);
    await pressControl(user, 'button', 'Remove day off: Fri 16 Apr');
    await pressControl(user, 'button', 'Remove');

    expect(await screen.findByText('17 Apr – 18 Apr · 2 days')).toBeVisible();
  });
});

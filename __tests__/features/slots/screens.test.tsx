import {screen, waitFor} from '@testing-library/react-native';
import {
  seedClosedDate,
  templateEntries,
} from '../../../dev/fakes/api/handlers/slots';
import {SlotPickerSheet} from '../../../src/features/slots';
import {renderComponent, renderScreen, seedSlot} from '../../support';
import {pressControl} from '../../support/pressControl';

const AS_MANAGER = {role: 'manager'} as const;
const MONDAY_MORNING = {
  weekday: 0,
  startTime: '09:00',
  endTime: '11:00',
  capacity: 3,
};

function renderPicker() {
  return renderComponent(
    <SlotPickerSheet
      title="Reschedule"
      confirmLabel="Move visit"
      isOpen
      onClose={jest.fn()}
      onConfirm={jest.fn()}
    />,
  );
}

describe('slot picker', () => {
  it('clears the chosen slot when the date changes', async () => {
    seedSlot();
    seedSlot({date: '2027-04-13'});
    const {user} = await renderPicker();
    await pressControl(user, 'radio', /9 – 11 am/);

    await pressControl(user, 'radio', 'Tuesday 13 April 2027');

    expect(screen.getByRole('button', {name: 'Move visit'})).toBeDisabled();
  });

  it('offers a date whose slots are on the second page', async () => {
    Array.from({length: 20}, () => seedSlot());
    seedSlot({date: '2027-05-12'});

    await renderPicker();

    expect(
      await screen.findByRole('radio', {name: 'Wednesday 12 May 2027'}),
    ).toBeEnabled();
  });
});

describe('Weekly hours', () => {
  it('saves typical hours as four slots on six days', async () => {
    const {user} = await renderScreen('SlotTemplate', undefined, AS_MANAGER);

    await pressControl(user, 'button', 'Start from typical hours');
    await pressControl(user, 'button', 'Save');

    await waitFor(() => expect(templateEntries).toHaveLength(24));
  });

  it('replaces the slots of the day that another is copied to', async () => {
    templateEntries.push(MONDAY_MORNING, {
      ...MONDAY_MORNING,
      weekday: 4,
      endTime: '17:00',
    });
    const {user} = await renderScreen('SlotTemplate', undefined, AS_MANAGER);

    await pressControl(user, 'button', 'Copy to other days');
    await pressControl(user, 'checkbox', 'Friday');
    await pressControl(user, 'button', 'Replace their slots');
    await pressControl(user, 'button', 'Save');

    await waitFor(() =>
      expect(templateEntries).toEqual([
        MONDAY_MORNING,
        {...MONDAY_MORNING, weekday: 4},
      ]),
    );
  });

  it('starts a new weekly slot where the last one ends', async () => {
    templateEntries.push(MONDAY_MORNING);
    const {user} = await renderScreen('SlotTemplate', undefined, AS_MANAGER);

    await pressControl(user, 'button', 'Add slot');

    expect(await screen.findByLabelText(/^Starts: 11\sam/)).toBeVisible();
  });

  it('changes the capacity of one weekly slot', async () => {
    templateEntries.push(MONDAY_MORNING);
    const {user} = await renderScreen('SlotTemplate', undefined, AS_MANAGER);

    await pressControl(user, 'button', /^9 – 11 am/);
    await pressControl(user, 'button', 'Increase Capacity');
    await pressControl(user, 'button', 'Done');
    await pressControl(user, 'button', 'Save');

    await waitFor(() =>
      expect(templateEntries).toEqual([{...MONDAY_MORNING, capacity: 4}]),
    );
  });
});

describe('Time slots', () => {
  it('counts no free capacity on a closed date', async () => {
    seedSlot({capacity: 7, booked: 2});
    seedClosedDate('2027-04-12');

    await renderScreen('TimeSlots', undefined, AS_MANAGER);

    await screen.findByText('2 of 7 booked');
    expect(await screen.findByText('0')).toBeVisible();
  });

  it('does not lower a capacity below the booked count', async () => {
    seedSlot({capacity: 2, booked: 2});
    const {user} = await renderScreen('TimeSlots', undefined, AS_MANAGER);

    await pressControl(user, 'button', /9 – 11 am/);

    expect(
      screen.getByRole('button', {name: 'Decrease Capacity'}),
    ).toBeDisabled();
  });

  it('removes a deleted slot from its day', async () => {
    seedSlot();
    const {user} = await renderScreen('TimeSlots', undefined, AS_MANAGER);
    await pressControl(user, 'button', /9 – 11 am/);

    await pressControl(user, 'button', 'Delete slot');
    await pressControl(user, 'button', 'Delete');

    expect(await screen.findByText('No slots on this day')).toBeVisible();
  });
});

describe('Closed dates', () => {
  it('lists a date that was closed in the calendar', async () => {
    const {user} = await renderScreen('ClosedDates', undefined, AS_MANAGER);

    await pressControl(user, 'radio', 'Friday 16 April 2027');
    await pressControl(user, 'button', 'Close on 16 Apr');

    expect(await screen.findByText('Fri 16 Apr')).toBeVisible();
  });

  it('removes a reopened date', async () => {
    seedClosedDate('2027-04-16');
    const {user} = await renderScreen('ClosedDates', undefined, AS_MANAGER);

    await pressControl(user, 'button', 'Reopen 16 Apr');

    expect(await screen.findByText('No closed dates')).toBeVisible();
  });
});

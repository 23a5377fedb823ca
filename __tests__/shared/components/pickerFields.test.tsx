import {screen} from '@testing-library/react-native';
import {useForm} from 'react-hook-form';
import {
  FormDateField,
  FormSelectField,
  FormTimeField,
  MonthCalendar,
} from '../../../src/shared/components';
import {pressControl, renderInScreen} from '../renderInScreen';

function PickerForm({FieldComponent, defaultValue = '', ...fieldProps}) {
  const {control} = useForm({defaultValues: {value: defaultValue}});
  return (
    <FieldComponent
      control={control}
      name="value"
      label="Value"
      {...fieldProps}
    />
  );
}

async function openPicker(FieldComponent, props) {
  await renderInScreen(
    <PickerForm FieldComponent={FieldComponent} {...props} />,
  );
  await pressControl(/^Value:/);
  await screen.findByRole('heading', {name: 'Value'});
}

function queryField() {
  return screen.queryByRole('button', {name: /^Value:/});
}

describe('FormSelectField', () => {
  const options = [
    {value: 'split', label: 'Split'},
    {value: 'window', label: 'Window'},
  ];

  it('shows the label of an option after it is chosen', async () => {
    await openPicker(FormSelectField, {options});

    await pressControl('Window', 'radio');

    expect(queryField()).toHaveAccessibleName('Value: Window');
  });

  it('hides the screen from screen readers while the sheet is open', async () => {
    await openPicker(FormSelectField, {options});

    expect(queryField()).not.toBeOnTheScreen();
  });
});

describe('FormDateField', () => {
  it('shows a date after it is chosen in the next month', async () => {
    await openPicker(FormDateField);

    await pressControl('Next month');
    await pressControl('Tuesday 18 May 2027', 'radio');

    expect(queryField()).toHaveAccessibleName('Value: 18 May 2027');
  });

  it('opens on the month of minDate when that is after today', async () => {
    await openPicker(FormDateField, {minDate: '2027-09-05'});

    expect(screen.getByText('September 2027')).toBeOnTheScreen();
  });
});

describe('MonthCalendar', () => {
  it('enables only the days from minDate through maxDate', async () => {
    await renderInScreen(
      <MonthCalendar minDate="2027-04-12" maxDate="2027-04-14" />,
    );

    expect(screen.getAllByRole('radio', {disabled: false})).toHaveLength(3);
  });
});

describe('FormTimeField', () => {
  it('combines the hour and the minute when confirmed', async () => {
    await openPicker(FormTimeField);

    await pressControl('2 pm', 'radio');
    await pressControl('30 minutes', 'radio');
    await pressControl('Set to 2:30 pm');

    expect(queryField()).toHaveAccessibleName('Value: 2:30 pm');
  });

  it('keeps the value when the sheet is closed unconfirmed', async () => {
    await openPicker(FormTimeField, {defaultValue: '11:00'});

    await pressControl('2 pm', 'radio');
    await pressControl('Close');

    expect(queryField()).toHaveAccessibleName('Value: 11 am');
  });
});

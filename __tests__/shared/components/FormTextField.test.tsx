import {screen, userEvent} from '@testing-library/react-native';
import {useForm} from 'react-hook-form';
import {FormTextField} from '../../../src/shared/components';
import {renderInScreen} from '../renderInScreen';

function NotesForm({errors}) {
  const {control} = useForm({defaultValues: {notes: ''}, errors});
  return (
    <FormTextField
      control={control}
      name="notes"
      label="Notes"
      characterLimit={3}
    />
  );
}

describe('FormTextField', () => {
  it('counts every pasted code point when the text exceeds characterLimit', async () => {
    await renderInScreen(<NotesForm />);

    await userEvent.paste(screen.getByLabelText('Notes'), 'Hot🥵');

    expect(screen.getByText('4 / 3')).toBeOnTheScreen();
  });

  it('shows an alert when the field has an error', async () => {
    await renderInScreen(
      <NotesForm errors={{notes: {message: 'Fill in this field'}}} />,
    );

    expect(screen.getByRole('alert')).toHaveTextContent('Fill in this field');
  });
});

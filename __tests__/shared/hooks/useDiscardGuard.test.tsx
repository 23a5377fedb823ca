import {useNavigation} from '@react-navigation/native';
import {fireEvent, screen} from '@testing-library/react-native';
import {BackHeader, Button} from '../../../src/shared/components';
import {useDiscardGuard} from '../../../src/shared/hooks/useDiscardGuard';
import {pressControl, renderInScreen} from '../renderInScreen';

function GuardedForm({isDirty}) {
  const navigation = useNavigation();
  const disableDiscardGuard = useDiscardGuard(isDirty);

  function handleSave() {
    disableDiscardGuard();
    navigation.goBack();
  }

  return (
    <>
      <BackHeader title="Edit unit" />
      <Button label="Save" onPress={handleSave} />
    </>
  );
}

describe('useDiscardGuard', () => {
  it('leaves without asking when the form is clean', async () => {
    await renderInScreen(<GuardedForm isDirty={false} />);

    await pressControl('Back');

    expect(screen.getByText('Previous screen')).toBeOnTheScreen();
  });

  it('stays when the user keeps editing', async () => {
    await renderInScreen(<GuardedForm isDirty />);

    await pressControl('Back');
    await pressControl('Keep editing');

    expect(screen.getByText('Edit unit')).toBeOnTheScreen();
  });

  it('leaves when the user discards the changes', async () => {
    await renderInScreen(<GuardedForm isDirty />);

    await pressControl('Back');
    await pressControl('Discard');

    expect(screen.getByText('Previous screen')).toBeOnTheScreen();
  });

  it('leaves without asking after the guard is disabled', async () => {
    await renderInScreen(<GuardedForm isDirty />);

    await pressControl('Save');

    expect(screen.getByText('Previous screen')).toBeOnTheScreen();
  });

  it('closes its dialog when a save succeeds behind it', async () => {
    await renderInScreen(<GuardedForm isDirty />);
    const saveButton = screen.getByRole('button', {name: 'Save'});
    await pressControl('Back');

    fireEvent.press(saveButton);

    expect(screen.queryByText('Discard changes?')).toBeNull();
  });
});

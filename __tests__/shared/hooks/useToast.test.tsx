import {act, screen} from '@testing-library/react-native';
import {Button} from '../../../src/shared/components';
import {useToast} from '../../../src/shared/hooks/useToast';
import {pressControl, renderInScreen} from '../renderInScreen';

function SaveButton() {
  const showToast = useToast();
  return <Button label="Save" onPress={() => showToast('Unit saved')} />;
}

describe('useToast', () => {
  beforeEach(async () => {
    await renderInScreen(<SaveButton />);
    await pressControl('Save');
  });

  it('shows the message when called', () => {
    expect(screen.getByText('Unit saved')).toBeOnTheScreen();
  });

  it('hides a success message after 3.5 seconds', () => {
    act(() => jest.advanceTimersByTime(3500));

    expect(screen.queryByText('Unit saved')).not.toBeOnTheScreen();
  });
});

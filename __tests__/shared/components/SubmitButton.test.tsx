import {screen} from '@testing-library/react-native';
import {AxiosError} from 'axios';
import {SubmitButton} from '../../../src/shared/components';
import {buildHttpError, pressControl, renderInScreen} from '../renderInScreen';

describe('SubmitButton', () => {
  it('is disabled with a message when offline', async () => {
    await renderInScreen(<SubmitButton label="Save" onPress={jest.fn()} />, {
      isOffline: true,
    });

    expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
    expect(
      screen.getByText('Connect to the internet to continue'),
    ).toBeOnTheScreen();
  });

  it('ignores a press while loading', async () => {
    const onPress = jest.fn();
    await renderInScreen(
      <SubmitButton label="Save" onPress={onPress} isLoading />,
    );

    await pressControl('Save');

    expect(onPress).not.toHaveBeenCalled();
  });

  it('repeats the action when Retry is pressed after a timeout', async () => {
    const onPress = jest.fn();
    const error = new AxiosError('timeout', AxiosError.ETIMEDOUT);
    await renderInScreen(
      <SubmitButton label="Save" onPress={onPress} error={error} />,
    );

    await pressControl('Retry');

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('shows the error without Retry after a 409', async () => {
    await renderInScreen(
      <SubmitButton
        label="Save"
        onPress={jest.fn()}
        error={buildHttpError(409)}
      />,
    );

    expect(screen.getByRole('alert')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Retry'})).not.toBeOnTheScreen();
  });
});

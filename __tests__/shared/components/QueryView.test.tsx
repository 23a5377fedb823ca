import {screen} from '@testing-library/react-native';
import {QueryView, Text} from '../../../src/shared/components';
import {buildHttpError, pressControl, renderInScreen} from '../renderInScreen';

function renderQueryView(query, options) {
  return renderInScreen(
    <QueryView query={query}>{data => <Text>{data}</Text>}</QueryView>,
    options,
  );
}

describe('QueryView', () => {
  it('shows a skeleton while there is no data', async () => {
    await renderQueryView({data: undefined});

    expect(
      screen.getByRole('progressbar', {name: 'Loading'}),
    ).toBeOnTheScreen();
  });

  it('refetches when Retry is pressed after a failure', async () => {
    const refetch = jest.fn();
    await renderQueryView({error: buildHttpError(500), refetch});

    await pressControl('Retry');

    expect(refetch).toHaveBeenCalledTimes(1);
  });

  it('keeps cached data when a refetch fails with 500', async () => {
    await renderQueryView({data: 'CS-10482', error: buildHttpError(500)});

    expect(screen.getByText('CS-10482')).toBeOnTheScreen();
  });

  it.each([
    [403, 'Access denied'],
    [404, 'No longer here'],
  ])(
    'replaces cached data after a %i with "%s"',
    async (status, expectedTitle) => {
      await renderQueryView({data: 'CS-10482', error: buildHttpError(status)});

      expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
      expect(screen.queryByText('CS-10482')).not.toBeOnTheScreen();
    },
  );

  it('returns to the previous screen on Go back when access is denied', async () => {
    await renderQueryView({error: buildHttpError(403)});

    await pressControl('Go back');

    expect(screen.getByText('Previous screen')).toBeOnTheScreen();
  });

  it('shows the offline state when the first fetch is paused', async () => {
    await renderQueryView({isPaused: true}, {isOffline: true});

    expect(screen.getByText('No connection')).toBeOnTheScreen();
  });
});

import {screen, waitFor} from '@testing-library/react-native';
import {HttpResponse} from 'msw';
import {createIdempotencyKey} from '../../../src/services/api';
import {
  advanceTime,
  createErrorResponse,
  createNetworkError,
  getApiCalls,
  mockApi,
  mockApiOnce,
  renderComponent,
  seedServiceRequest,
  setAppState,
  setOnline,
  store,
} from '../../support';
import {AccountDataProbe} from '../../support/AccountDataProbe';

const renderProbe = () => renderComponent(<AccountDataProbe />);

describe('queries', () => {
  it('sends the bearer token', async () => {
    await renderProbe();

    expect(getApiCalls('getMe')[0].headers.get('Authorization')).toBe(
      'Bearer token-customer',
    );
  });

  it('appends the page at nextCursor', async () => {
    ['CS-1', 'CS-2', 'CS-3'].forEach(reference =>
      seedServiceRequest({reference}),
    );
    const {user} = await renderProbe();

    await user.press(screen.getByText('Load more'));

    await screen.findByText('CS-3');
    expect(screen.getAllByText(/^CS-/)).toHaveLength(3);
  });

  it.each([
    [403, 1],
    [500, 2],
  ])(
    'makes a call that fails with %i a total of %i times',
    async (status, expectedCount) => {
      const {user} = await renderProbe();
      const resolve = jest.fn(() =>
        createErrorResponse(status, 'internal_error'),
      );
      mockApi('listRequests', resolve);

      await user.press(screen.getByText('Refresh'));

      await screen.findByRole('alert');
      expect(resolve).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it('refetches on returning to the foreground', async () => {
    store.canOpenSockets = false;
    await renderProbe();
    await setAppState('background');
    seedServiceRequest();

    await setAppState('active');

    expect(await screen.findByText('CS-10482')).toBeVisible();
  });
});

describe('mutations', () => {
  it('refetches only the tags in meta.invalidates', async () => {
    mockApi('dismissFollowUp', () => {
      seedServiceRequest();
    });
    const {user} = await renderProbe();
    const userCallCount = getApiCalls('getMe').length;

    await user.press(screen.getByText('Mutate'));

    await screen.findByText('CS-10482');
    expect(getApiCalls('getMe')).toHaveLength(userCallCount);
  });

  it('does not send an offline mutation after reconnecting', async () => {
    mockApi('dismissFollowUp', () => {});
    const {user, services} = await renderProbe();
    await setOnline(services, false);

    await user.press(screen.getByText('Mutate'));
    await screen.findByRole('alert');
    await setOnline(services, true);
    await advanceTime(10_000);

    expect(getApiCalls('dismissFollowUp')).toEqual([]);
  });

  it('times out after 15 s', async () => {
    mockApi('dismissFollowUp', () => new Promise(() => {}));
    const {user} = await renderProbe();

    await user.press(screen.getByText('Mutate'));
    await advanceTime(14_000);
    expect(screen.queryByRole('alert')).toBeNull();
    await advanceTime(1_500);

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'This is taking too long. Please try again.',
    );
  });

  it.each([
    [
      'a known code',
      () => createErrorResponse(409, 'slot_full'),
      'Slot just filled, pick another',
    ],
    [
      'an unknown code',
      () => HttpResponse.json({code: 'added_later'}, {status: 409}),
      'Something went wrong. Please try again.',
    ],
    [
      "a proxy's error page",
      () => HttpResponse.html('Bad Gateway', {status: 502}),
      'Coolside is unavailable right now. Please try again in a moment.',
    ],
    [
      'a lost connection',
      createNetworkError,
      'We could not connect. Check your connection and try again.',
    ],
  ])('translates %s', async (_name, resolve, expectedMessage) => {
    mockApi('dismissFollowUp', resolve);
    const {user} = await renderProbe();

    await user.press(screen.getByText('Mutate'));

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('creates distinct idempotency keys within one millisecond', () => {
    expect(new Set(Array.from({length: 1000}, createIdempotencyKey)).size).toBe(
      1000,
    );
  });
});

describe('connectivity', () => {
  it('reports the time of the last response when the device goes offline', async () => {
    jest.setSystemTime(new Date(2027, 3, 12, 9, 12));
    const {services} = await renderProbe();
    await advanceTime(5 * 60_000);

    await setOnline(services, false);

    expect(screen.getByText(/last updated 9:12.am/)).toBeVisible();
  });

  it('reports offline when the server is unreachable', async () => {
    const {user} = await renderProbe();
    store.isReachable = false;

    await user.press(screen.getByText('Refresh'));

    expect(await screen.findByText('Offline')).toBeVisible();
  });

  it('recovers without input when the server returns', async () => {
    const {user} = await renderProbe();
    store.isReachable = false;
    await user.press(screen.getByText('Refresh'));
    await advanceTime(20_000);
    seedServiceRequest();

    store.isReachable = true;

    await screen.findByText('CS-10482');
    expect(screen.queryByText('Offline')).toBeNull();
  });

  it('stays online when one call fails and the server is healthy', async () => {
    mockApiOnce('dismissFollowUp', createNetworkError);
    const {user} = await renderProbe();

    await user.press(screen.getByText('Mutate'));

    await waitFor(() => expect(getApiCalls('getHealth')).toHaveLength(1));
    await screen.findByRole('alert');
    expect(screen.queryByText('Offline')).toBeNull();
  });
});

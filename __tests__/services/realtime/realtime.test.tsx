import {act, screen, waitFor} from '@testing-library/react-native';
import {subscribeToRealtime} from '../../../src/services/realtime';
import {
  advanceTime,
  apiCalls,
  emitLiveEvent,
  getApiCalls,
  getOpenSockets,
  mockApiOnce,
  renderComponent,
  seedServiceRequest,
  setAppState,
  setOnline,
  START_TIME,
  store,
  waitForSocket,
} from '../../support';
import {AccountDataProbe} from '../../support/AccountDataProbe';

const LOCATION_EVENT = {
  type: 'location_changed',
  requestId: 'request',
  engineerId: 'engineer',
  location: {lat: 12.97, lng: 77.59, at: START_TIME},
} as const;

const renderProbe = () => renderComponent(<AccountDataProbe />);

it('authenticates with the first message, not the URL', async () => {
  await renderProbe();

  expect(await waitForSocket()).toMatchObject({
    url: 'ws://api.coolside.test/events',
    sentMessages: [{token: 'token-customer'}],
  });
});

it('refetches the list on request_changed', async () => {
  await renderProbe();
  const {id} = seedServiceRequest();

  await emitLiveEvent({type: 'request_changed', requestId: id});

  expect(await screen.findByText('CS-10482')).toBeVisible();
});

it('refetches when an event arrives during the first fetch', async () => {
  mockApiOnce(
    'listRequests',
    () =>
      new Promise(resolve =>
        setTimeout(resolve, 2_000, {items: [], nextCursor: null}),
      ),
  );
  await renderProbe();
  const {id} = seedServiceRequest();

  await emitLiveEvent({type: 'request_changed', requestId: id});

  expect(await screen.findByText('CS-10482')).toBeVisible();
});

it('refetches once for a burst of events', async () => {
  await renderProbe();
  apiCalls.splice(0);

  for (const requestId of ['first', 'second', 'third']) {
    await emitLiveEvent({type: 'request_changed', requestId});
  }
  await advanceTime(1_000);

  expect(getApiCalls('listRequests')).toHaveLength(1);
});

it('passes location_changed to subscribers', async () => {
  await renderProbe();
  const listener = jest.fn();
  const unsubscribe = subscribeToRealtime(listener);

  await emitLiveEvent(LOCATION_EVENT);
  unsubscribe();

  expect(listener.mock.calls).toEqual([[LOCATION_EVENT]]);
});

it('makes no call on location_changed', async () => {
  await renderProbe();
  apiCalls.splice(0);

  await emitLiveEvent(LOCATION_EVENT);
  await advanceTime(60_000);

  expect(apiCalls).toEqual([]);
});

it('refetches after reconnecting', async () => {
  await renderProbe();
  const socket = await waitForSocket();
  seedServiceRequest();

  await act(async () => socket.close(1012));

  expect(await screen.findByText('CS-10482')).toBeVisible();
});

it('polls while the socket cannot connect', async () => {
  store.canOpenSockets = false;
  await renderProbe();
  seedServiceRequest();

  await advanceTime(15_000);

  expect(await screen.findByText('CS-10482')).toBeVisible();
});

it('writes to an idle socket every 15 s', async () => {
  await renderProbe();
  const socket = await waitForSocket();

  await advanceTime(30_000);

  expect(socket.sentMessages.slice(1)).toEqual([
    {type: 'ping'},
    {type: 'ping'},
  ]);
});

it('does not poll in the background', async () => {
  store.canOpenSockets = false;
  await renderProbe();
  apiCalls.splice(0);

  await setAppState('background');
  await advanceTime(60_000);

  expect(apiCalls).toEqual([]);
});

it('replaces the socket on returning to the foreground', async () => {
  await renderProbe();
  const suspendedSocket = await waitForSocket();

  await setAppState('background');
  await setAppState('active');

  expect(await waitForSocket()).not.toBe(suspendedSocket);
});

it('reconnects without backoff when the device is online again', async () => {
  const {services} = await renderProbe();
  await setOnline(services, false);
  await advanceTime(120_000);
  expect(getOpenSockets()).toHaveLength(0);

  await setOnline(services, true);

  await waitFor(() => expect(getOpenSockets()).toHaveLength(1), {timeout: 500});
});

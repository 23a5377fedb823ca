import {waitFor} from '@testing-library/react-native';
import {FakeStorage} from '../../../dev/fakes/FakeStorage';
import {LocalPushService, createEmitter} from '../../../src/services/platform';
import {emitAppState} from '../../support/emitAppState';

const buildMessages = (...ids) =>
  ids.map(id => ({
    id,
    title: 'Assigned',
    body: 'Arun will come',
    requestId: 'r1',
    contractId: null,
  }));

async function registerService({
  storage = new FakeStorage(),
  unread = [],
} = {}) {
  const shownIds = [];
  const device = {
    showNotification: async ({id}) => shownIds.push(id),
    getPermission: jest.fn(async () => 'granted'),
    removeNotifications: jest.fn(),
    startBackgroundFetch: jest.fn(),
    stopBackgroundFetch: jest.fn(),
  };
  const socket = createEmitter();
  const fetchUnread = jest.fn().mockResolvedValue(unread);
  const service = new LocalPushService(device, storage);
  const token = await service.register({
    source: {fetchUnread, subscribe: socket.subscribe},
    channelName: 'Updates',
  });
  const [runBackgroundFetch] = device.startBackgroundFetch.mock.lastCall;
  return {
    service,
    device,
    storage,
    socket,
    fetchUnread,
    runBackgroundFetch,
    shownIds,
    token,
  };
}

it('displays a message that the socket announces', async () => {
  const {fetchUnread, socket, shownIds} = await registerService();
  fetchUnread.mockResolvedValue(buildMessages('n1'));

  socket.emit();

  await waitFor(() => expect(shownIds).toEqual(['n1']));
});

it('displays missed messages when the app returns to the foreground', async () => {
  const {fetchUnread, shownIds} = await registerService();
  fetchUnread.mockResolvedValue(buildMessages('n1'));

  emitAppState('active');

  await waitFor(() => expect(shownIds).toEqual(['n1']));
});

it('displays missed messages oldest first on background fetch', async () => {
  const {fetchUnread, runBackgroundFetch, shownIds} = await registerService();
  fetchUnread.mockResolvedValue(buildMessages('n2', 'n1'));

  await runBackgroundFetch();

  expect(shownIds).toEqual(['n1', 'n2']);
});

it('displays a message once when two catch-ups run at the same time', async () => {
  const {fetchUnread, runBackgroundFetch, shownIds} = await registerService();
  fetchUnread.mockResolvedValue(buildMessages('n1'));

  await Promise.all([runBackgroundFetch(), runBackgroundFetch()]);

  expect(shownIds).toEqual(['n1']);
});

it('passes a message only to onMessage listeners when notifications are blocked', async () => {
  const {service, device, fetchUnread, runBackgroundFetch, shownIds} =
    await registerService();
  const listener = jest.fn();
  service.onMessage(listener);
  device.getPermission.mockResolvedValue('blocked');
  fetchUnread.mockResolvedValue(buildMessages('n1'));

  await runBackgroundFetch();

  expect(listener).toHaveBeenCalledWith(expect.objectContaining({id: 'n1'}));
  expect(shownIds).toEqual([]);
});

it('does not display the messages that exist at sign-in', async () => {
  const {runBackgroundFetch, shownIds} = await registerService({
    unread: buildMessages('n1'),
  });

  await runBackgroundFetch();

  expect(shownIds).toEqual([]);
});

it('displays only the new messages after a restart', async () => {
  const {storage} = await registerService();
  await registerService({storage, unread: buildMessages('n1')});

  const {shownIds} = await registerService({
    storage,
    unread: buildMessages('n2', 'n1'),
  });

  expect(shownIds).toEqual(['n2']);
});

it('displays a message on the next catch-up after a failed fetch', async () => {
  const {fetchUnread, runBackgroundFetch, shownIds} = await registerService();
  fetchUnread
    .mockRejectedValueOnce(new Error('Network Error'))
    .mockResolvedValue(buildMessages('n1'));

  await runBackgroundFetch();
  await runBackgroundFetch();

  expect(shownIds).toEqual(['n1']);
});

it('keeps the push token after a restart', async () => {
  const {storage, token} = await registerService();

  expect((await registerService({storage})).token).toBe(token);
});

describe('unregister', () => {
  it('discards the result of a fetch that was in flight', async () => {
    const {service, fetchUnread, runBackgroundFetch, shownIds} =
      await registerService();
    fetchUnread.mockResolvedValue(buildMessages('n1'));

    await Promise.all([runBackgroundFetch(), service.unregister()]);

    expect(shownIds).toEqual([]);
  });

  it('stops every catch-up trigger', async () => {
    const {service, device, fetchUnread, socket} = await registerService();
    fetchUnread.mockClear();

    await service.unregister();
    socket.emit();
    emitAppState('active');

    expect(fetchUnread).not.toHaveBeenCalled();
    expect(device.stopBackgroundFetch).toHaveBeenCalledTimes(1);
  });

  it("removes the account's notifications and stored state", async () => {
    const {service, device, storage} = await registerService();

    await service.unregister();

    expect(device.removeNotifications).toHaveBeenCalledTimes(1);
    expect(storage.items.size).toBe(0);
  });
});

describe('displayMissed', () => {
  const source = {fetchUnread: async () => buildMessages('n1')};

  it('displays on the registered channel in a new process', async () => {
    const {device, storage} = await registerService();
    const showNotification = jest.fn();

    await new LocalPushService(
      {...device, showNotification},
      storage,
    ).displayMissed(source);

    expect(showNotification).toHaveBeenCalledWith(
      expect.objectContaining({id: 'n1'}),
      'Updates',
    );
  });

  it('stores nothing after sign-out', async () => {
    const {service, storage} = await registerService();
    await service.unregister();

    await service.displayMissed(source);

    expect(storage.items.size).toBe(0);
  });
});

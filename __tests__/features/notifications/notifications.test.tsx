import {act, screen, waitFor} from '@testing-library/react-native';
import {seedNotification} from '../../../dev/fakes/api/handlers/notifications';
import {NotificationBell} from '../../../src/features/notifications';
import type {Role} from '../../../src/services/api';
import type {PushPermission} from '../../../src/services/platform';
import {
  createFakeServices,
  emitLiveEvent,
  renderComponent,
  renderScreen,
  seedServiceRequest,
  setAppState,
  setOnline,
  store,
} from '../../support';

const findButton = (name: string | RegExp) =>
  screen.findByRole('button', {name});

function renderInbox(permission: PushPermission = 'granted', role?: Role) {
  const services = createFakeServices();
  services.push.permission = permission;
  return renderScreen('Notifications', undefined, {services, role});
}

async function sendNotification(title = 'You are booked') {
  const {id} = seedNotification({title, userId: store.currentUser.id});
  await emitLiveEvent({type: 'notification_created', notificationId: id});
}

describe('inbox', () => {
  it('counts a new notification on the bell', async () => {
    await renderComponent(<NotificationBell />);

    await sendNotification();

    expect(await findButton('Notifications, 1 unread')).toBeVisible();
  });

  it('opens the request of a notification', async () => {
    const requestId = seedServiceRequest().id;
    seedNotification({requestId});
    const {user, navigation} = await renderInbox();

    await user.press(await findButton(/Engineer assigned/));

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'RequestDetail',
      params: {requestId},
    });
  });

  it('marks a notification opened offline as read on reconnection', async () => {
    seedNotification();
    const {user, services} = await renderInbox();
    await setOnline(services, false);
    await user.press(await findButton(/^Unread · Engineer assigned/));

    await setOnline(services, true);

    expect(await findButton(/^Engineer assigned/)).toBeVisible();
  });

  it('marks every notification as read', async () => {
    seedNotification();
    seedNotification();
    const {user} = await renderInbox();

    await user.press(await findButton('Mark all read'));

    expect(
      await screen.findAllByRole('button', {name: /^Engineer assigned/}),
    ).toHaveLength(2);
  });
});

describe('push delivery', () => {
  it('stores the push token on the server', async () => {
    await renderInbox();

    expect(store.currentUser).toMatchObject({pushToken: 'push-token-1'});
  });

  it('displays a notification that the socket announces', async () => {
    const {services} = await renderInbox();

    await sendNotification('Arun is on the way');

    await waitFor(() =>
      expect(services.push.displayedMessages).toMatchObject([
        {title: 'Arun is on the way'},
      ]),
    );
  });

  it('opens the request of the notification that launched the app', async () => {
    const requestId = seedServiceRequest().id;
    const services = createFakeServices();
    services.push.pressNotification(seedNotification({requestId}));

    const {navigation} = await renderScreen(
      'Tabs',
      {screen: 'Account'},
      {services},
    );

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'RequestDetail',
      params: {requestId},
    });
  });

  it('opens the contract of a tapped reminder', async () => {
    const notification = seedNotification({contractId: 'contract'});
    const {services, navigation} = await renderInbox();

    await act(async () => services.push.pressNotification(notification));

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'ContractDetail',
      params: {contractId: 'contract'},
    });
  });

  it("ignores a tap on a previous account's notification", async () => {
    const notification = seedNotification({
      userId: 'previous-customer',
      requestId: 'request',
    });
    const {services, navigation} = await renderInbox();

    await act(async () => services.push.pressNotification(notification));

    expect(navigation.getCurrentRoute()?.name).toBe('Notifications');
  });
});

describe('push permission', () => {
  it('does not ask at launch', async () => {
    const {services} = await renderInbox('requestable');

    expect(screen.queryByText('Get updates on this phone?')).toBeNull();
    expect(services.push.permission).toBe('requestable');
  });

  it("explains it in the engineer's terms at the first new job", async () => {
    await renderInbox('requestable', 'engineer');

    await sendNotification('New job');

    expect(await screen.findByText(/when you get a job/)).toBeOnTheScreen();
  });

  it('requests it when the user accepts', async () => {
    const {user, services} = await renderInbox('requestable');
    await sendNotification();
    await findButton('Not now');

    await user.press(await findButton('Turn on'));

    expect(services.push.permission).toBe('granted');
  });

  it('shows a toast instead of asking again after "Not now"', async () => {
    const {user, navigation} = await renderInbox('requestable');
    await act(async () => navigation.goBack());
    await sendNotification();
    await user.press(await findButton('Not now'));

    await sendNotification('Arun is on the way');

    expect(await screen.findByText('Arun is on the way')).toBeOnTheScreen();
    expect(screen.queryByText('Get updates on this phone?')).toBeNull();
  });

  it('offers Settings in the inbox when it is blocked', async () => {
    const {user, services} = await renderInbox('blocked');

    await user.press(await findButton('Open Settings'));

    expect(services.permissions.openSettingsCount).toBe(1);
  });

  it('removes the banner on return from Settings', async () => {
    const {services} = await renderInbox('blocked');
    await screen.findByText('Alerts are off on this phone');

    services.push.permission = 'granted';
    await setAppState('active');

    expect(screen.queryByText('Alerts are off on this phone')).toBeNull();
  });
});

import notifee, {EventType} from '@notifee/react-native';
import {Platform} from 'react-native';
import {
  observeNotificationPresses,
  showNotification,
  startLocationForegroundService,
} from '../../../src/services/native/notifications.service';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  default: {
    createChannel: jest.fn(),
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(async () => null),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
    registerForegroundService: jest.fn(),
  },
  AndroidForegroundServiceType: {FOREGROUND_SERVICE_TYPE_LOCATION: 8},
  AndroidImportance: {LOW: 2, HIGH: 4},
  AndroidStyle: {BIGTEXT: 1},
  EventType: {DISMISSED: 0, PRESS: 1},
}));

const {
  createChannel,
  displayNotification,
  getInitialNotification,
  onBackgroundEvent,
  onForegroundEvent,
} = jest.mocked(notifee);
const message = {
  id: 'n1',
  title: 'Assigned',
  body: '<b>5 > 3</b> & more',
  requestId: 'r1',
  contractId: null,
};
const sharingTexts = {
  channelName: 'Location',
  title: 'Sharing',
  body: 'On the way',
};

async function displayMessage() {
  await showNotification(message, 'Mises à jour');
  return displayNotification.mock.lastCall[0];
}

async function addPressListener(onPress) {
  const listener = jest.fn();
  onPress(listener);
  await getInitialNotification.mock.results.at(-1).value;
  return listener;
}

function emitEvent(subscribe, type, notification) {
  return subscribe.mock.lastCall[0]({type, detail: {notification}});
}

beforeEach(() => {
  Platform.OS = 'android';
});

describe('showNotification', () => {
  it('displays on a channel with the translated name', async () => {
    const notification = await displayMessage();

    expect(createChannel.mock.lastCall[0]).toMatchObject({
      id: 'updates',
      name: 'Mises à jour',
    });
    expect(notification.android.channelId).toBe('updates');
  });

  it('sets the press action that opens the app on Android', async () => {
    expect((await displayMessage()).android.pressAction).toEqual({
      id: 'default',
    });
  });

  it.each([
    ['android', '&lt;b&gt;5 &gt; 3&lt;/b&gt; &amp; more'],
    ['ios', '<b>5 > 3</b> & more'],
  ])(
    'displays markup as literal text on %s',
    async (platform, expectedBody) => {
      Platform.OS = platform;

      expect((await displayMessage()).body).toBe(expectedBody);
    },
  );
});

describe('observeNotificationPresses', () => {
  it('passes the message of a notification tapped in the foreground', async () => {
    const listener = await addPressListener(observeNotificationPresses());

    await emitEvent(onForegroundEvent, EventType.PRESS, await displayMessage());

    expect(listener.mock.calls).toEqual([[message]]);
  });

  it('keeps a tap from the background until a listener exists', async () => {
    const onPress = observeNotificationPresses();
    await emitEvent(onBackgroundEvent, EventType.PRESS, await displayMessage());

    const listener = await addPressListener(onPress);

    expect(listener.mock.calls).toEqual([[message]]);
  });

  it('passes the notification that launched the app', async () => {
    getInitialNotification.mockResolvedValueOnce({
      notification: await displayMessage(),
    });

    const listener = await addPressListener(observeNotificationPresses());

    expect(listener.mock.calls).toEqual([[message]]);
  });

  it('passes a launch tap once when it also arrives as an event', async () => {
    const notification = await displayMessage();
    getInitialNotification.mockResolvedValueOnce({notification});
    const listener = await addPressListener(observeNotificationPresses());

    await emitEvent(onForegroundEvent, EventType.PRESS, notification);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('ignores a dismissed notification', async () => {
    const listener = await addPressListener(observeNotificationPresses());

    await emitEvent(
      onForegroundEvent,
      EventType.DISMISSED,
      await displayMessage(),
    );

    expect(listener).not.toHaveBeenCalled();
  });

  it('ignores a tap on the location sharing notification', async () => {
    const listener = await addPressListener(observeNotificationPresses());

    await emitEvent(onForegroundEvent, EventType.PRESS, {
      id: 'location-sharing',
    });

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('startLocationForegroundService', () => {
  it('starts a service of the location type on Android', async () => {
    await startLocationForegroundService(sharingTexts);

    expect(displayNotification.mock.lastCall[0].android).toMatchObject({
      asForegroundService: true,
      foregroundServiceTypes: [8],
    });
  });

  it('displays nothing on iOS', async () => {
    Platform.OS = 'ios';

    await startLocationForegroundService(sharingTexts);

    expect(displayNotification).not.toHaveBeenCalled();
  });
});

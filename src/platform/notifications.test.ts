import type * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { LocalNotification } from '@/core/services/notifications';

import { keyValueStorage } from './key-value-storage';
import { createLazyNotificationService } from './lazy-notifications';
import { createNotificationService } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DAILY: 'daily', TIME_INTERVAL: 'timeInterval' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const TIMER_NOTIFICATION: LocalNotification = {
  id: 'timer-1',
  title: "Time's up",
  body: 'Your 20 minutes are over.',
  target: { kind: 'timer', profileId: 'profile-1' },
  trigger: { kind: 'delay', delaySec: 1200 },
};

const library =
  jest.requireMock<Record<keyof typeof Notifications, jest.Mock>>('expo-notifications');
const responseListeners = new Set<(response: unknown) => void>();

function createService() {
  return createNotificationService(keyValueStorage);
}

function buildResponse(data: object) {
  return { notification: { request: { content: { data } } } };
}

function tapNotification(data: object) {
  library.getLastNotificationResponse.mockReturnValue(buildResponse(data));
  responseListeners.forEach((listener) => listener(buildResponse(data)));
}

beforeEach(async () => {
  jest.clearAllMocks();
  await keyValueStorage.clear();
  responseListeners.clear();
  library.requestPermissionsAsync.mockResolvedValue({ granted: true });
  library.getLastNotificationResponse.mockReturnValue(null);
  library.clearLastNotificationResponse.mockImplementation(() =>
    library.getLastNotificationResponse.mockReturnValue(null),
  );
  library.addNotificationResponseReceivedListener.mockImplementation((listener: () => void) => {
    responseListeners.add(listener);
    return { remove: () => responseListeners.delete(listener) };
  });
});

describe('permission', () => {
  it.each([
    { granted: true, canAskAgain: true, expected: 'granted' },
    { granted: false, canAskAgain: true, expected: 'undetermined' },
    { granted: false, canAskAgain: false, expected: 'denied' },
  ])(
    'is $expected for granted $granted and canAskAgain $canAskAgain',
    async ({ expected, ...response }) => {
      library.getPermissionsAsync.mockResolvedValue(response);

      expect(await createService().getPermission()).toBe(expected);
    },
  );

  it('stays denied after a refusal although Android allows a second request', async () => {
    library.requestPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
    library.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

    await createService().requestPermission();

    expect(await createService().getPermission()).toBe('denied');
  });

  it('is requested after the channels exist, which only Android has', async () => {
    let channelCountAtRequest;
    library.requestPermissionsAsync.mockImplementation(async () => {
      channelCountAtRequest = library.setNotificationChannelAsync.mock.calls.length;
      return { granted: true };
    });

    await createService().requestPermission();

    expect(channelCountAtRequest).toBe(Platform.OS === 'android' ? 2 : 0);
  });
});

describe('schedule', () => {
  it('sends a timer alert as time-sensitive on the timer channel', async () => {
    await createService().schedule(TIMER_NOTIFICATION);

    expect(library.scheduleNotificationAsync.mock.lastCall).toMatchObject([
      {
        identifier: 'timer-1',
        content: {
          data: TIMER_NOTIFICATION.target,
          interruptionLevel: 'timeSensitive',
          sound: true,
        },
        trigger: { type: 'timeInterval', seconds: 1200, channelId: 'timer' },
      },
    ]);
  });

  it('sends a daily review reminder that does not interrupt a Focus', async () => {
    await createService().schedule({
      ...TIMER_NOTIFICATION,
      target: { kind: 'review' },
      trigger: { kind: 'daily', hour: 18, minute: 30 },
    });

    expect(library.scheduleNotificationAsync.mock.lastCall).toMatchObject([
      {
        content: { interruptionLevel: 'active' },
        trigger: { type: 'daily', hour: 18, minute: 30, channelId: 'review' },
      },
    ]);
  });

  it.each([
    { delaySec: 0, seconds: 1 },
    { delaySec: 59.2, seconds: 60 },
  ])('rounds delaySec $delaySec up to $seconds', async ({ delaySec, seconds }) => {
    await createService().schedule({ ...TIMER_NOTIFICATION, trigger: { kind: 'delay', delaySec } });

    expect(library.scheduleNotificationAsync.mock.lastCall).toMatchObject([
      { trigger: { seconds } },
    ]);
  });
});

it('removes scheduled and delivered notifications on cancelAll', async () => {
  await createService().cancelAll();

  expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(library.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

describe('subscribeToTaps', () => {
  it('reports the tap that launched the app only once', () => {
    const listener = jest.fn();
    tapNotification(TIMER_NOTIFICATION.target);

    createService().subscribeToTaps(listener);
    createService().subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([[TIMER_NOTIFICATION.target]]);
  });

  it('reports taps until the listener unsubscribes', () => {
    const listener = jest.fn();
    const unsubscribe = createService().subscribeToTaps(listener);

    tapNotification({ kind: 'review' });
    unsubscribe();
    tapNotification({ kind: 'review' });

    expect(listener.mock.calls).toEqual([[{ kind: 'review' }]]);
  });

  it.each([{}, { kind: 'timer' }, { kind: 'unknown' }])('ignores a tap with data %j', (data) => {
    const listener = jest.fn();
    createService().subscribeToTaps(listener);

    tapNotification(data);

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('createLazyNotificationService', () => {
  it('loads the service once, on first use', async () => {
    const loadService = jest.fn(async () => createService());
    const service = createLazyNotificationService(loadService);
    expect(loadService).not.toHaveBeenCalled();

    await Promise.all([service.cancel('timer-1'), service.schedule(TIMER_NOTIFICATION)]);

    expect(loadService).toHaveBeenCalledTimes(1);
  });

  it('keeps the launch tap from a listener that unsubscribed during loading', async () => {
    const service = createLazyNotificationService(async () => createService());
    const [removedListener, activeListener] = [jest.fn(), jest.fn()];
    tapNotification({ kind: 'review' });

    const unsubscribe = service.subscribeToTaps(removedListener);
    unsubscribe();
    service.subscribeToTaps(activeListener);
    await service.cancelAll();

    expect(removedListener).not.toHaveBeenCalled();
    expect(activeListener).toHaveBeenCalledWith({ kind: 'review' });
  });
});

import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { KeyValueStorage } from '@/core/services/key-value-storage';
import type {
  LocalNotification,
  NotificationPermission,
  NotificationService,
  NotificationTarget,
} from '@/core/services/notifications';

const PERMISSION_REQUESTED_KEY = 'notificationPermissionRequested';

// Android fixes a channel's importance at creation. Omitting `sound` selects the default sound.
const CHANNELS: Record<NotificationTarget['kind'], Notifications.NotificationChannelInput> = {
  timer: { name: 'Screen time timer', importance: Notifications.AndroidImportance.HIGH },
  review: { name: 'Review reminders', importance: Notifications.AndroidImportance.DEFAULT },
};

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') {
    return;
  }
  for (const [channelId, channel] of Object.entries(CHANNELS)) {
    await Notifications.setNotificationChannelAsync(channelId, channel);
  }
}

async function getPermission(storage: KeyValueStorage): Promise<NotificationPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) {
    return 'granted';
  }
  // Android 13 and later answer the same before the first request and after the first refusal.
  const wasRequested = (await storage.getItem(PERMISSION_REQUESTED_KEY)) !== null;
  return canAskAgain && !wasRequested ? 'undetermined' : 'denied';
}

async function requestPermission(storage: KeyValueStorage): Promise<NotificationPermission> {
  // Android shows the permission prompt only once a channel exists.
  await createChannels();
  const { granted } = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  await storage.setItem(PERMISSION_REQUESTED_KEY, 'true');
  return granted ? 'granted' : 'denied';
}

function toTriggerInput({
  trigger,
  target,
}: LocalNotification): Notifications.NotificationTriggerInput {
  const { DAILY, TIME_INTERVAL } = Notifications.SchedulableTriggerInputTypes;
  const channelId = target.kind;
  if (trigger.kind === 'daily') {
    return { type: DAILY, hour: trigger.hour, minute: trigger.minute, channelId };
  }
  // iOS rejects an interval of 0, and Android truncates fractions of a second.
  return { type: TIME_INTERVAL, seconds: Math.max(1, Math.ceil(trigger.delaySec)), channelId };
}

async function scheduleNotification(notification: LocalNotification): Promise<void> {
  const { id, title, body, target } = notification;
  // Android 12 and earlier grant the permission without a call to requestPermission.
  await createChannels();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      data: target,
      sound: true,
      interruptionLevel: target.kind === 'timer' ? 'timeSensitive' : 'active',
    },
    trigger: toTriggerInput(notification),
  });
}

async function cancelAllNotifications(): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

function parseTarget(response: Notifications.NotificationResponse): NotificationTarget | null {
  const { kind, profileId } = response.notification.request.content.data ?? {};
  if (kind === 'timer' && typeof profileId === 'string') {
    return { kind, profileId };
  }
  return kind === 'review' ? { kind } : null;
}

function subscribeToTaps(listener: (target: NotificationTarget) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse): void {
    // Otherwise the next subscriber would receive this tap as the one that launched the app.
    Notifications.clearLastNotificationResponse();
    const target = parseTarget(response);
    if (target !== null) {
      listener(target);
    }
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  return () => subscription.remove();
}

export function createNotificationService(storage: KeyValueStorage): NotificationService {
  // Without a handler, a notification that arrives while the app is open is not shown.
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
  return {
    getPermission: () => getPermission(storage),
    requestPermission: () => requestPermission(storage),
    schedule: scheduleNotification,
    cancel: Notifications.cancelScheduledNotificationAsync,
    cancelAll: cancelAllNotifications,
    subscribeToTaps,
  };
}

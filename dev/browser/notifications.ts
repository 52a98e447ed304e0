import dayjs from 'dayjs';
import { clear, createStore, del, set, values } from 'idb-keyval';

import type { Clock } from '@/core/services/clock';
import type { KeyValueStorage } from '@/core/services/key-value-storage';
import type {
  LocalNotification,
  NotificationService,
  NotificationTarget,
  NotificationTrigger,
} from '@/core/services/notifications';

import { dismissBanner, showBanner } from './banner';

const PERMISSION_KEY = 'notificationPermission';
const POLL_INTERVAL_MS = 500;

interface ScheduledNotification extends LocalNotification {
  dueAt: number;
}

interface BrowserNotifications extends NotificationService {
  deliverDueNotifications: () => Promise<void>;
}

function calculateDueAt(trigger: NotificationTrigger, nowAt: number): number {
  const now = dayjs(nowAt);
  if (trigger.kind === 'delay') {
    return now.add(trigger.delaySec, 'second').valueOf();
  }
  const timeToday = now.hour(trigger.hour).minute(trigger.minute).startOf('minute');
  return timeToday.add(timeToday.isAfter(now) ? 0 : 1, 'day').valueOf();
}

/** Keeps scheduled notifications in IndexedDB and shows each as a banner when `clock` reaches it. */
export function createBrowserNotifications(
  clock: Clock,
  devStorage: KeyValueStorage,
): BrowserNotifications {
  const store = createStore('notifications', 'scheduled');
  const tapListeners = new Set<(target: NotificationTarget) => void>();

  function scheduleNotification(notification: LocalNotification): Promise<void> {
    const dueAt = calculateDueAt(notification.trigger, clock.getTime());
    return set(notification.id, { ...notification, dueAt }, store);
  }

  async function deliverDueNotifications(): Promise<void> {
    const dueNotifications = (await values<ScheduledNotification>(store))
      .filter(({ dueAt }) => dueAt <= clock.getTime())
      .sort((first, second) => first.dueAt - second.dueAt);
    for (const notification of dueNotifications) {
      const { id, title, body, target, trigger } = notification;
      showBanner({
        title,
        body,
        onPress: () => tapListeners.forEach((listener) => listener(target)),
      });
      await (trigger.kind === 'daily' ? scheduleNotification(notification) : del(id, store));
    }
  }

  // A timeout per notification would miss a jump of the dev clock.
  setInterval(() => void deliverDueNotifications(), POLL_INTERVAL_MS);

  return {
    deliverDueNotifications,
    getPermission: async () =>
      (await devStorage.getItem(PERMISSION_KEY)) === 'granted' ? 'granted' : 'undetermined',
    async requestPermission() {
      await devStorage.setItem(PERMISSION_KEY, 'granted');
      return 'granted';
    },
    schedule: scheduleNotification,
    cancel: (notificationId) => del(notificationId, store),
    async cancelAll() {
      await clear(store);
      dismissBanner();
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}

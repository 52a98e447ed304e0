import type { Clock } from '@/core/services/clock';
import type {
  LocalNotification,
  NotificationPermission,
  NotificationService,
  NotificationTarget,
} from '@/core/services/notifications';
import { MS_PER_SEC } from '@/core/time/duration';

/** Delivers a delayed notification once the clock passes its time, as the operating system does. */
export class FakeNotifications implements NotificationService {
  permission: NotificationPermission = 'granted';
  /** What the user answers while `permission` is undetermined. */
  permissionAnswer: NotificationPermission = 'granted';
  private requests: { notification: LocalNotification; dueAt: number }[] = [];
  private readonly tapListeners = new Set<(target: NotificationTarget) => void>();
  private readonly clock: Clock;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  listScheduled() {
    return this.requests
      .filter(({ dueAt }) => !this.isDue(dueAt))
      .map(({ notification }) => notification);
  }

  listDelivered() {
    return this.requests
      .filter(({ dueAt }) => this.isDue(dueAt))
      .map(({ notification }) => notification);
  }

  emitTap(target: NotificationTarget) {
    this.tapListeners.forEach((listener) => listener(target));
  }

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'undetermined') {
      this.permission = this.permissionAnswer;
    }
    return this.permission;
  }

  async schedule(notification: LocalNotification) {
    await this.cancel(notification.id);
    const { trigger } = notification;
    const dueAt =
      trigger.kind === 'delay' ? this.clock.getTime() + trigger.delaySec * MS_PER_SEC : Infinity;
    this.requests.push({ notification, dueAt });
  }

  async cancel(notificationId: string) {
    this.requests = this.requests.filter(
      ({ notification, dueAt }) => notification.id !== notificationId || this.isDue(dueAt),
    );
  }

  async cancelAll() {
    this.requests = [];
  }

  subscribeToTaps(listener: (target: NotificationTarget) => void) {
    this.tapListeners.add(listener);
    return () => void this.tapListeners.delete(listener);
  }

  private isDue(dueAt: number) {
    return dueAt <= this.clock.getTime();
  }
}

import type { NotificationService } from '@/core/services/notifications';

/** Returns a service that calls `loadService` on its first use and delegates to the result. */
export function createLazyNotificationService(
  loadService: () => Promise<NotificationService>,
): NotificationService {
  let servicePromise: Promise<NotificationService> | undefined;

  function getService(): Promise<NotificationService> {
    servicePromise ??= loadService();
    return servicePromise;
  }

  return {
    getPermission: async () => (await getService()).getPermission(),
    requestPermission: async () => (await getService()).requestPermission(),
    schedule: async (notification) => (await getService()).schedule(notification),
    cancel: async (notificationId) => (await getService()).cancel(notificationId),
    cancelAll: async () => (await getService()).cancelAll(),
    subscribeToTaps(listener) {
      let isSubscribed = true;
      let unsubscribe: (() => void) | undefined;
      void getService().then((service) => {
        // A listener that was removed during loading must not consume the launch tap.
        if (isSubscribed) {
          unsubscribe = service.subscribeToTaps(listener);
        }
      });
      return () => {
        isSubscribed = false;
        unsubscribe?.();
      };
    },
  };
}

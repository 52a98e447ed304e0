import type { Services } from '@/core/services';
import type { NotificationService } from '@/core/services/notifications';

import type { PermissionName } from './dev-options';

function denyNotifications(notifications: NotificationService): NotificationService {
  return {
    ...notifications,
    getPermission: async () => 'denied',
    requestPermission: async () => 'denied',
    schedule: async () => undefined,
  };
}

/** Returns `services` as they behave on a device where the user refused `deniedNames`. */
export function denyPermissions(services: Services, deniedNames: PermissionName[]): Services {
  const { deviceSettings, notifications, photos } = services;
  return {
    ...services,
    deviceSettings: {
      ...deviceSettings,
      canScheduleExactAlarms: async () => !deniedNames.includes('exactAlarms'),
    },
    notifications: deniedNames.includes('notifications')
      ? denyNotifications(notifications)
      : notifications,
    photos: {
      ...photos,
      pickPhoto: async (source) =>
        deniedNames.includes(source) ? { status: 'denied' } : photos.pickPhoto(source),
    },
  };
}

import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { NotificationPermission } from '@/core/services/notifications';

import { getQueryKey } from './query-keys';
import { useServices } from './services';

interface AlertStatus {
  permission: NotificationPermission;
  canScheduleExactAlarms: boolean;
}

/** It is read again on each return to the foreground, as after a visit to the system settings. */
export function useAlertStatus(): UseQueryResult<AlertStatus> {
  const { notifications, deviceSettings } = useServices();
  return useQuery({
    queryKey: getQueryKey('alertStatus'),
    queryFn: async () => ({
      permission: await notifications.getPermission(),
      canScheduleExactAlarms: await deviceSettings.canScheduleExactAlarms(),
    }),
  });
}

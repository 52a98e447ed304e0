import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import type { ReactElement } from 'react';

import { useAlertStatus } from '@/state/notifications';
import { useServices } from '@/state/services';
import { Banner } from '@/ui/components/banner';

import { useAction } from './use-action';

/** Warns when the system blocks or may delay notifications, and opens the setting that fixes it. */
export function AlertBanner(): ReactElement | null {
  const { deviceSettings } = useServices();
  const { data: status } = useAlertStatus();
  const isDenied = status?.permission === 'denied';
  const settingsAction = useAction(() =>
    isDenied ? deviceSettings.openAppSettings() : deviceSettings.openExactAlarmSettings(),
  );

  if (isDenied) {
    return (
      <Banner
        tone="warning"
        icon={BellSlashIcon}
        title="Alerts are off"
        message="The timer works, but won’t ring."
        action={{ label: 'Turn on', onPress: settingsAction.run }}
      />
    );
  }
  if (status?.permission === 'granted' && !status.canScheduleExactAlarms) {
    return (
      <Banner
        tone="warning"
        title="Alerts may be late"
        message="Allow “Alarms & reminders”."
        action={{ label: 'Allow', onPress: settingsAction.run }}
      />
    );
  }
  return null;
}

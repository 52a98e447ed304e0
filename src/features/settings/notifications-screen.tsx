import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import { HourglassLowIcon } from 'phosphor-react-native/src/icons/HourglassLow';
import { TimerIcon } from 'phosphor-react-native/src/icons/Timer';
import { TrayIcon } from 'phosphor-react-native/src/icons/Tray';
import type { ReactElement } from 'react';

import type { Settings } from '@/core/family/family-schema';
import { rescheduleTimerNotifications, TIMER_WARNING_MIN } from '@/core/timer/timer-notifications';
import { AlertBanner } from '@/features/common/alert-banner';
import { useAction } from '@/features/common/use-action';
import { useSettingsAction } from '@/features/common/use-settings-action';
import { useFamily } from '@/state/app-status';
import { useCore } from '@/state/core';
import { useAlertStatus } from '@/state/notifications';
import { useParentMode } from '@/state/parent-mode';
import { Banner } from '@/ui/components/banner';
import { SwitchRow } from '@/ui/forms/switch-row';
import { PageScreen } from '@/ui/layout/page-screen';

import { ReminderHourRow } from './reminder-hour-row';
import { SettingIcon, SettingsGroup } from './settings-group';

const DEFAULT_REMINDER_HOUR = 18;

function PermissionBanner({ onRequest }: { onRequest: () => void }): ReactElement {
  const { data: status } = useAlertStatus();

  if (status?.permission === 'undetermined') {
    return (
      <Banner
        tone="warning"
        message="Alerts need your permission."
        action={{ label: 'Allow', onPress: onRequest }}
      />
    );
  }
  if (status?.permission === 'granted' && status.canScheduleExactAlarms) {
    return <Banner icon={BellRingingIcon} message="Alerts are allowed on this device." />;
  }
  return <AlertBanner />;
}

export function NotificationsScreen(): ReactElement {
  const { services, runCommand } = useCore();
  const { runWithSystemOverlay } = useParentMode();
  const { timerEndAlert, timerWarningAlert, reviewReminderHour } = useFamily();
  const { data: status } = useAlertStatus();

  const permissionAction = useAction(async () => {
    await runWithSystemOverlay(() => services.notifications.requestPermission());
    // A timer that started without permission has no notification yet.
    await runCommand(rescheduleTimerNotifications);
  });
  const settingsAction = useSettingsAction();

  function toggleAlert(isOn: boolean, changes: Partial<Settings>): void {
    settingsAction.run(changes);
    if (isOn && status?.permission === 'undetermined') {
      permissionAction.run();
    }
  }

  return (
    <PageScreen title="Notifications">
      <PermissionBanner onRequest={permissionAction.run} />
      <SettingsGroup title="Timer">
        <SwitchRow
          title="Time’s up"
          caption="When a timer ends"
          leading={<SettingIcon icon={TimerIcon} tint="yellow" />}
          value={timerEndAlert}
          onChange={(isOn) => toggleAlert(isOn, { timerEndAlert: isOn })}
        />
        <SwitchRow
          title={`${TIMER_WARNING_MIN}-minute warning`}
          caption="To find a good place to stop"
          leading={<SettingIcon icon={HourglassLowIcon} tint="yellow" />}
          value={timerWarningAlert}
          onChange={(isOn) => toggleAlert(isOn, { timerWarningAlert: isOn })}
        />
      </SettingsGroup>
      <SettingsGroup title="Reviews">
        <SwitchRow
          title="Daily reminder"
          caption="Only while something is waiting"
          leading={<SettingIcon icon={TrayIcon} tint="blue" />}
          value={reviewReminderHour !== null}
          onChange={(isOn) =>
            toggleAlert(isOn, { reviewReminderHour: isOn ? DEFAULT_REMINDER_HOUR : null })
          }
        />
        {reviewReminderHour !== null && (
          <ReminderHourRow
            value={reviewReminderHour}
            onChange={(hour) => settingsAction.run({ reviewReminderHour: hour })}
          />
        )}
      </SettingsGroup>
    </PageScreen>
  );
}

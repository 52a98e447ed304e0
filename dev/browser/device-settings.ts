import type { DeviceSettingsService } from '@/core/services/device-settings';

import { showBanner } from './banner';

async function showSettingsBanner(pageName: string): Promise<void> {
  showBanner({ title: 'Settings', body: `A phone opens ${pageName} here.` });
}

export const browserDeviceSettings: DeviceSettingsService = {
  canScheduleExactAlarms: async () => true,
  openExactAlarmSettings: () => showSettingsBanner('Alarms & reminders'),
  openAppSettings: () => showSettingsBanner('the settings for Pocket Thyme'),
  excludeDataFromCloudBackup: async () => undefined,
};

import { Linking, Platform } from 'react-native';

import type { DeviceSettingsService } from '@/core/services/device-settings';

import { ensureDirectory } from './directories';
import { getAndroidSettingsModule, getIosSettingsModule } from '../../modules/device-settings';

export const deviceSettings: DeviceSettingsService = {
  async canScheduleExactAlarms() {
    return Platform.OS !== 'android' || getAndroidSettingsModule().canScheduleExactAlarms();
  },

  async openExactAlarmSettings() {
    if (Platform.OS === 'android') {
      await getAndroidSettingsModule().openExactAlarmSettings();
    }
  },

  openAppSettings: () => Linking.openSettings(),

  async excludeDataFromCloudBackup() {
    // On Android, the manifest turns off backups for the whole app.
    if (Platform.OS === 'ios') {
      await getIosSettingsModule().excludeFromBackup(ensureDirectory('database').uri);
      await getIosSettingsModule().excludeFromBackup(ensureDirectory('photos').uri);
    }
  },
};

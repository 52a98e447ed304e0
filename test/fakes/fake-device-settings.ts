import type { DeviceSettingsService } from '@/core/services/device-settings';

export class FakeDeviceSettings implements DeviceSettingsService {
  allowsExactAlarms = true;
  isExcludedFromCloudBackup = false;
  readonly openedPages: ('app' | 'exactAlarms')[] = [];

  async canScheduleExactAlarms() {
    return this.allowsExactAlarms;
  }

  async openExactAlarmSettings() {
    this.openedPages.push('exactAlarms');
  }

  async openAppSettings() {
    this.openedPages.push('app');
  }

  async excludeDataFromCloudBackup() {
    this.isExcludedFromCloudBackup = true;
  }
}

export interface DeviceSettingsService {
  /** False when Android would deliver a scheduled notification up to an hour late. */
  canScheduleExactAlarms(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
  /** Opens the system page where a denied permission can be granted. */
  openAppSettings(): Promise<void>;
  /** Excludes the database and photo directories from the operating system's cloud backup. */
  excludeDataFromCloudBackup(): Promise<void>;
}

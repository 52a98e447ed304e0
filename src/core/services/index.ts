import type { BillingService } from './billing';
import type { Clock } from './clock';
import type { CryptoService } from './crypto';
import type { DeviceInfo } from './device-info';
import type { DeviceSettingsService } from './device-settings';
import type { FileService } from './files';
import type { KeyValueStorage } from './key-value-storage';
import type { NotificationService } from './notifications';
import type { PhotoService } from './photos';
import type { SharingService } from './sharing';
import type { SqlStorage } from './sql';
import type { Telemetry } from './telemetry';

/** Everything that the app needs from the device. Each entry point passes its own set. */
export interface Services {
  billing: BillingService;
  clock: Clock;
  crypto: CryptoService;
  deviceInfo: DeviceInfo;
  deviceSettings: DeviceSettingsService;
  files: FileService;
  keyValueStorage: KeyValueStorage;
  notifications: NotificationService;
  photos: PhotoService;
  sharing: SharingService;
  sqlStorage: SqlStorage;
  telemetry: Telemetry;
}

import type { Services } from '@/core/services';

import { clock } from './clock';
import { crypto } from './crypto';
import { deviceInfo } from './device-info';
import { files } from './files';
import { keyValueStorage } from './key-value-storage';
import { createLazyNotificationService } from './lazy-notifications';
import { photos } from './photos';
import { sharing } from './sharing';
import { sqlStorage } from './sql-storage';
import { noOpTelemetry } from './telemetry';

/** The services that need none of the app's local native modules. */
export type ExpoServices = Omit<Services, 'billing' | 'deviceSettings'>;

// Importing expo-notifications initializes all its native modules, which would delay the launch.
const notifications = createLazyNotificationService(async () => {
  const { createNotificationService } = await import('./notifications');
  return createNotificationService(keyValueStorage);
});

export const expoServices: ExpoServices = {
  clock,
  crypto,
  deviceInfo,
  files,
  keyValueStorage,
  notifications,
  photos,
  sharing,
  sqlStorage,
  telemetry: noOpTelemetry,
};

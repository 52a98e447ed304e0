import { createHash, randomBytes, randomUUID } from 'node:crypto';

import type { Services } from '@/core/services';
import type { CryptoService } from '@/core/services/crypto';
import type { DeviceInfo } from '@/core/services/device-info';
import { FakeBilling } from '@dev/FakeBilling';

import { FakeClock } from './fakes/fake-clock';
import { FakeDeviceSettings } from './fakes/fake-device-settings';
import { FakeFiles } from './fakes/fake-files';
import { FakeNotifications } from './fakes/fake-notifications';
import { FakePhotos } from './fakes/fake-photos';
import { FakeSharing } from './fakes/fake-sharing';
import { FakeTelemetry } from './fakes/fake-telemetry';
import { MemoryKeyValueStorage } from './fakes/memory-key-value-storage';
import { MemorySqlStorage } from './fakes/memory-sql-storage';

const nodeCrypto: CryptoService = {
  createUuid: randomUUID,
  createSalt: () => randomBytes(16).toString('hex'),
  hashSha256: async (text) => createHash('sha256').update(text).digest('hex'),
};

/** Returns the services of a device on which the app was just installed. */
export function createTestServices() {
  const clock = new FakeClock();
  const files = new FakeFiles();
  const network = { isOnline: true };
  const deviceInfo: DeviceInfo = {
    appVersion: '1.0.0',
    platform: 'ios',
    getLocale: () => ({
      languageTag: 'en-GB',
      regionCode: 'GB',
      firstWeekday: 1,
      uses24HourClock: true,
    }),
  };
  const services = {
    billing: new FakeBilling({
      clock,
      storage: new MemoryKeyValueStorage(),
      isOnline: () => network.isOnline,
    }),
    clock,
    crypto: nodeCrypto,
    deviceInfo,
    deviceSettings: new FakeDeviceSettings(),
    files,
    keyValueStorage: new MemoryKeyValueStorage(),
    notifications: new FakeNotifications(clock),
    photos: new FakePhotos(),
    sharing: new FakeSharing(files),
    sqlStorage: new MemorySqlStorage(),
    telemetry: new FakeTelemetry(),
  } satisfies Services;
  return { ...services, network };
}

export type TestServices = ReturnType<typeof createTestServices>;

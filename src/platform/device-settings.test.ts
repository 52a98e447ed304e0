import { Platform } from 'react-native';

import { deviceSettings } from './device-settings';
import { Directory, resetFileSystem } from './test-support/memory-file-system';

jest.mock('expo-file-system', () =>
  jest.requireActual<object>('./test-support/memory-file-system'),
);
jest.mock('expo', () => ({ requireNativeModule: () => mockNativeModule }));

const mockNativeModule = {
  canScheduleExactAlarms: async () => false,
  excludeFromBackup: jest.fn(),
};

beforeEach(() => {
  resetFileSystem();
  mockNativeModule.excludeFromBackup.mockClear();
});
afterEach(() => jest.restoreAllMocks());

it("reports the system's exact alarm setting on Android", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(await deviceSettings.canScheduleExactAlarms()).toBe(false);
});

it('always allows exact alarms on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  expect(await deviceSettings.canScheduleExactAlarms()).toBe(true);
});

it.each(['file:///document/SQLite', 'file:///document/photos'])(
  'creates %s and excludes it from backups on iOS',
  async (directoryUri) => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await deviceSettings.excludeDataFromCloudBackup();

    expect(new Directory(directoryUri).exists).toBe(true);
    expect(mockNativeModule.excludeFromBackup).toHaveBeenCalledWith(directoryUri);
  },
);

it('leaves the backup exclusion to the manifest on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await deviceSettings.excludeDataFromCloudBackup();

  expect(mockNativeModule.excludeFromBackup).not.toHaveBeenCalled();
});

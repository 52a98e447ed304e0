import { reloadAppAsync } from 'expo';
import { SQLiteStorage } from 'expo-sqlite/kv-store';
import type { PropsWithChildren, ReactElement } from 'react';
import { AppRegistry, Linking } from 'react-native';

import type { Services } from '@/core/services';
import type { DeviceSettingsService } from '@/core/services/device-settings';
import { expoServices } from '@/platform/expo-services';

import { DevMenu } from './dev-menu';
import { createDevClock } from '../controls/dev-clock';
import { parseDevOptions } from '../controls/dev-options';
import { createDevEnvironment } from '../dev-environment';

const LAUNCH_QUERY_KEY = 'launchQuery';

const devStorage = new SQLiteStorage('dev-storage.db');

// Expo Go does not contain the DeviceSettings native module.
const deviceSettings: DeviceSettingsService = {
  canScheduleExactAlarms: async () => true,
  openExactAlarmSettings: () => Linking.openSettings(),
  openAppSettings: () => Linking.openSettings(),
  excludeDataFromCloudBackup: async () => undefined,
};

function relaunchWithQuery(query: string): void {
  devStorage.setItemSync(LAUNCH_QUERY_KEY, query);
  void reloadAppAsync();
}

function RootWrapper({ children }: PropsWithChildren): ReactElement {
  return <DevMenu onSelectQuery={relaunchWithQuery}>{children}</DevMenu>;
}

/** Installs the dev menu and returns the services for Expo Go. */
export function setUpPhone(): Services {
  AppRegistry.setWrapperComponentProvider(() => RootWrapper);

  const query = devStorage.getItemSync(LAUNCH_QUERY_KEY) ?? '';
  devStorage.removeItemSync(LAUNCH_QUERY_KEY);

  const host = {
    services: { ...expoServices, deviceSettings },
    clock: createDevClock(expoServices.clock, devStorage),
    devStorage,
    // The connectivity check belongs to the billing module. Use `billing=unreachable` instead.
    isOnline: () => true,
  };
  return createDevEnvironment(host, parseDevOptions(query)).services;
}

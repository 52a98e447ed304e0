import type { Services } from '@/core/services';
import { expoServices } from '@/platform/expo-services';

import { createBrowserDevStorage } from './dev-storage';
import { browserDeviceSettings } from './device-settings';
import { createBrowserFiles, type ExportDirectory } from './files';
import { createBrowserNotifications } from './notifications';
import { createBrowserPhotos } from './photos';
import { installPolyfills } from './polyfills';
import { createBrowserSharing } from './sharing';
import { browserSqlStorage } from './sql-storage';
import { createDevClock } from '../controls/dev-clock';
import { type DevOptions, ONE_SHOT_PARAMETERS, parseDevOptions } from '../controls/dev-options';
import { createDevEnvironment, type DevControls } from '../dev-environment';

declare global {
  interface Window {
    /** The dev controls, for end-to-end tests and the browser's console. */
    pocketThyme: DevControls;
  }
}

function consumeUrlOptions(): DevOptions {
  const url = new URL(window.location.href);
  const options = parseDevOptions(url.search);
  ONE_SHOT_PARAMETERS.forEach((name) => url.searchParams.delete(name));
  window.history.replaceState(null, '', url);
  return options;
}

function exposeControls(controls: DevControls, deliverDueNotifications: () => Promise<void>): void {
  window.pocketThyme = {
    ...controls,
    async advanceClock(minutes) {
      await controls.advanceClock(minutes);
      // A phone delivers these while the app is away, and the app cancels any that are overdue.
      await deliverDueNotifications();
      // AppState reports this as a return to the foreground, where the app reads the clock again.
      document.dispatchEvent(new Event('visibilitychange'));
    },
  };
}

/** Applies the URL's dev options and returns the services for the browser preview. */
export function setUpBrowser(): Services {
  const devStorage = createBrowserDevStorage();
  const clock = createDevClock(expoServices.clock, devStorage);
  const exportDirectory: ExportDirectory = new Map();
  const notifications = createBrowserNotifications(clock, devStorage);
  const browserServices = {
    ...expoServices,
    deviceSettings: browserDeviceSettings,
    files: createBrowserFiles(exportDirectory),
    notifications,
    photos: createBrowserPhotos(),
    sharing: createBrowserSharing(exportDirectory),
    sqlStorage: browserSqlStorage,
  };
  const { services, controls } = createDevEnvironment(
    { services: browserServices, clock, devStorage, isOnline: () => navigator.onLine },
    consumeUrlOptions(),
  );

  installPolyfills();
  exposeControls(controls, notifications.deliverDueNotifications);
  return services;
}

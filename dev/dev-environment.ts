import type { Services } from '@/core/services';
import type { KeyValueStorage } from '@/core/services/key-value-storage';

import { denyPermissions } from './controls/denied-permissions';
import type { DevClock } from './controls/dev-clock';
import type { DevOptions, FaultName } from './controls/dev-options';
import { injectSqlFaults } from './controls/sql-faults';
import { BILLING_MODES, type BillingMode, FakeBilling } from './FakeBilling';
import { loadSample } from './samples/load-sample';

const BILLING_MODE_KEY = 'billingMode';

/** The parts of the dev environment that differ between a phone and a browser. */
interface DevHost {
  services: Omit<Services, 'billing' | 'clock'>;
  clock: DevClock;
  /** Separate from `services.keyValueStorage`, which the app clears when it erases its data. */
  devStorage: KeyValueStorage;
  isOnline: () => boolean;
}

interface DevServices extends Services {
  billing: FakeBilling;
  clock: DevClock;
}

export interface DevControls {
  advanceClock(minutes: number): Promise<void>;
  setFault(name: FaultName | null): void;
  setBillingMode(mode: BillingMode): Promise<void>;
  approvePurchase(): Promise<void>;
}

async function resetDevice(services: DevServices, devStorage: KeyValueStorage): Promise<void> {
  await services.notifications.cancelAll();
  await services.sqlStorage.deleteDatabase();
  await services.photos.deleteAllPhotos();
  await services.files.deleteExports();
  await services.keyValueStorage.clear();
  await devStorage.clear();
}

async function applyOptions(
  services: DevServices,
  devStorage: KeyValueStorage,
  options: DevOptions,
): Promise<void> {
  const { billing, clock, notifications } = services;
  if (options.reset !== undefined) {
    await resetDevice(services, devStorage);
  }

  await clock.loadOffset();
  if (options.now) {
    await clock.setTime(options.now.getTime());
  }

  // FakeBilling is still in its initial `succeed` mode, so a Premium sample can make its purchase.
  if (options.sample) {
    await notifications.cancelAll();
    await billing.clearPurchases();
    await loadSample(services, options.sample);
  }
  await clock.advanceTime(options.advanceMin ?? 0);

  if (options.approvePurchase !== undefined) {
    await billing.approvePendingPurchase();
  }
  if (options.refundPurchase !== undefined) {
    await billing.clearPurchases();
  }
  if (options.billing) {
    await devStorage.setItem(BILLING_MODE_KEY, options.billing);
  }
  const storedMode = await devStorage.getItem(BILLING_MODE_KEY);
  billing.mode = BILLING_MODES.find((mode) => mode === storedMode) ?? 'succeed';
}

/** Delays the app's reads until `setup` resolves, because the app is registered synchronously. */
function deferReads(services: Services, setup: Promise<void>): Services {
  const { keyValueStorage, sqlStorage } = services;
  return {
    ...services,
    keyValueStorage: {
      ...keyValueStorage,
      getItem: (key) => setup.then(() => keyValueStorage.getItem(key)),
    },
    sqlStorage: {
      ...sqlStorage,
      openConnection: () => setup.then(() => sqlStorage.openConnection()),
    },
  };
}

/** Starts applying `options`, and returns the app's services and the controls that alter them. */
export function createDevEnvironment(
  { services: hostServices, clock, devStorage, isOnline }: DevHost,
  options: DevOptions,
): { services: Services; controls: DevControls } {
  const billing = new FakeBilling({ clock, storage: devStorage, isOnline });
  const devServices = { ...hostServices, billing, clock };
  const setup = applyOptions(devServices, devStorage, options);
  // The app shows only its database error screen, so the cause is rethrown for the console.
  void setup.catch((error: unknown) => {
    throw error;
  });

  let fault = options.fault ?? null;
  const sqlStorage = injectSqlFaults(devServices.sqlStorage, () => fault);

  return {
    services: deferReads(denyPermissions({ ...devServices, sqlStorage }, options.deny), setup),
    controls: {
      async advanceClock(minutes) {
        await setup;
        await clock.advanceTime(minutes);
      },
      setFault(name) {
        fault = name;
      },
      async setBillingMode(mode) {
        await setup;
        billing.mode = mode;
        await devStorage.setItem(BILLING_MODE_KEY, mode);
      },
      approvePurchase: () => billing.approvePendingPurchase(),
    },
  };
}

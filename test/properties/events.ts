import { PRODUCT_IDS } from '@/core/billing/products';
import { purchasePremium, refreshEntitlement } from '@/core/billing/store-operations';
import { openCore } from '@/core/core';
import { cleanUpFiles } from '@/core/storage/clean-up';
import { createBackupBytes, restoreBackupBytes } from '@test/backup-helpers';

import type { Device } from './device';
import type { RandomInput } from './random-input';

// The first two are 25 hours apart. In Santiago, daylight saving starts and ends at midnight.
const TIME_ZONES = [
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'America/Santiago',
  'Asia/Kathmandu',
  'UTC',
];

/** What happens to a device between commands. */
export const EVENTS = {
  advanceMinutes: ({ services }, input) =>
    services.clock.advance({ seconds: input.pickInteger(1, 20 * 60) }),
  advanceHours: ({ services }, input) =>
    services.clock.advance({ hours: input.pickInteger(1, 30) }),
  advanceDays: ({ services }, input) =>
    services.clock.advance({ days: input.pickOne([2, 3, 5, 7, 8, 40]) }),
  rewindMinutes: ({ services }, input) =>
    services.clock.advance({ minutes: -input.pickOne([1, 10, 60, 600]) }),
  rewindDays: ({ services }, input) =>
    services.clock.advance({ days: -input.pickOne([1, 2, 3, 9]) }),
  changeTimeZone: ({ services }, input) => {
    services.clock.timeZone = input.pickOne(TIME_ZONES);
  },
  changeNetwork: ({ services }, input) => {
    services.network.isOnline = input.pickBoolean(70);
  },
  restartApp: async (device) => {
    await device.core.close();
    device.core = await openCore(device.services);
    await cleanUpFiles(device.core);
  },
  purchasePremium: ({ core }) => purchasePremium(core, PRODUCT_IDS.monthly),
  revokePremium: async ({ core, services }) => {
    await services.billing.clearPurchases();
    await refreshEntitlement(core);
  },
  backUpAndRestore: async (device) => restoreBackupBytes(device, await createBackupBytes(device)),
} satisfies Record<string, (device: Device, input: RandomInput) => unknown>;

export type EventName = keyof typeof EVENTS;

export function isEventName(name: string): name is EventName {
  return name in EVENTS;
}

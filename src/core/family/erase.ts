import type { Core } from '@/core/core';
import { verifyPin } from '@/core/pin/verify-secret';
import { RefusalError, refuseOnFailure } from '@/core/refusal';
import type { Services } from '@/core/services';

export const ERASE_CONFIRMATION = 'ERASE';

export function isEraseConfirmed(confirmation: string): boolean {
  return confirmation.trim().toUpperCase() === ERASE_CONFIRMATION;
}

export async function eraseDeviceData({
  notifications,
  photos,
  files,
  keyValueStorage,
}: Services): Promise<void> {
  const deletions = Promise.all([
    notifications.cancelAll(),
    photos.deleteAllPhotos(),
    files.deleteExports(),
    keyValueStorage.clear(),
  ]);
  await refuseOnFailure(deletions, { code: 'eraseIncomplete' });
}

/** Removes the database, photos, exports, flags and notifications. */
export async function eraseAllData(
  core: Core,
  input: { pin: string; confirmation: string },
): Promise<void> {
  if (!isEraseConfirmed(input.confirmation)) {
    throw new RefusalError({
      code: 'invalidInput',
      message: `Type ${ERASE_CONFIRMATION} to confirm.`,
    });
  }
  await core.runQuery(verifyPin, input.pin);
  // The database goes first: if the app is killed after it, the next launch removes the rest.
  await core.eraseDatabase();
  await eraseDeviceData(core.services);
}

/** Removes the same data after a failed start. The caller checks the PIN with `verifyStoredPin`. */
export async function eraseStoredData(services: Services): Promise<void> {
  await services.sqlStorage.deleteDatabase();
  await eraseDeviceData(services);
}

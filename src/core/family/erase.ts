import type { Core } from '@/core/core';
import { verifyPin } from '@/core/pin/verify-secret';
import { RefusalError } from '@/core/refusal';

export const ERASE_CONFIRMATION = 'ERASE';

export function isEraseConfirmed(confirmation: string): boolean {
  return confirmation.trim().toUpperCase() === ERASE_CONFIRMATION;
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

  // The database goes first: if the app is killed after it, the next launch removes the orphaned files.
  await core.eraseDatabase();
  const { notifications, photos, files, keyValueStorage } = core.services;
  await Promise.all([
    notifications.cancelAll(),
    photos.deleteAllPhotos(),
    files.deleteExports(),
    keyValueStorage.clear(),
  ]);
}

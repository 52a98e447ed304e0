import type { Services } from '@/core/services';

import { recordAttempt } from './attempts';
import { hashSecret, type PinColumns } from './hash-credentials';

async function selectPinColumns({ sqlStorage }: Services): Promise<PinColumns | null> {
  const connection = await sqlStorage.openConnection();
  try {
    const [row] = await connection.execute('SELECT pinHash, pinSalt, pinLength FROM FamilySpace');
    if (!row) {
      return null;
    }
    const [pinHash, pinSalt, pinLength] = row;
    return { pinHash: String(pinHash), pinSalt: String(pinSalt), pinLength: Number(pinLength) };
  } finally {
    await connection.close();
  }
}

/**
 * Reads the PIN's hash after a failed start, without a migration or any other table. Returns `null`
 * when the `FamilySpace` row is missing or unreadable.
 */
export function readStoredPin(services: Services): Promise<PinColumns | null> {
  return selectPinColumns(services).catch(() => null);
}

/** Refuses with `wrongPin` or `lockedOut`, and shares the attempt count of `verifyPin`. */
export async function verifyStoredPin(
  services: Services,
  { pinHash, pinSalt }: PinColumns,
  pin: string,
): Promise<void> {
  const isCorrect = pinHash === (await hashSecret(services.crypto, pinSalt, pin));
  await recordAttempt({ services, now: services.clock.getTime() }, 'pin', isCorrect);
}

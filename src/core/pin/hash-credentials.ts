import type { CryptoService } from '@/core/services/crypto';

import type { Credentials, Recovery } from './pin-schema';

export interface PinColumns {
  pinHash: string;
  pinSalt: string;
  pinLength: number;
}

interface RecoveryColumns {
  recoveryQ: string;
  recoveryHash: string;
  recoverySalt: string;
}

/** Removes the differences of letter case, spacing, Unicode form and iOS's curly apostrophes. */
export function normalizeAnswer(answer: string): string {
  return answer.normalize('NFKC').trim().replace(/\s+/g, ' ').replace(/[‘’]/g, "'").toUpperCase();
}

export function hashSecret(crypto: CryptoService, salt: string, secret: string): Promise<string> {
  return crypto.hashSha256(salt + secret);
}

export async function hashPin(crypto: CryptoService, pin: string): Promise<PinColumns> {
  const pinSalt = crypto.createSalt();
  return { pinHash: await hashSecret(crypto, pinSalt, pin), pinSalt, pinLength: pin.length };
}

export async function hashRecovery(
  crypto: CryptoService,
  recovery: Recovery,
): Promise<RecoveryColumns> {
  const recoverySalt = crypto.createSalt();
  const recoveryHash = await hashSecret(crypto, recoverySalt, normalizeAnswer(recovery.answer));
  return { recoveryQ: recovery.question, recoveryHash, recoverySalt };
}

export async function hashCredentials(
  crypto: CryptoService,
  { pin, recovery }: Credentials,
): Promise<PinColumns & RecoveryColumns> {
  return { ...(await hashPin(crypto, pin)), ...(await hashRecovery(crypto, recovery)) };
}

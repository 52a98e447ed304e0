import type { Context } from '@/core/context';
import { familySpaces } from '@/core/database/schema';
import { secretColumns } from '@/core/family/family-queries';
import { requireFound } from '@/core/refusal';

import { recordAttempt, type SecretKind } from './attempts';
import { hashSecret, normalizeAnswer } from './hash-credentials';

const COLUMNS_BY_KIND = {
  pin: { hash: secretColumns.pinHash, salt: secretColumns.pinSalt },
  recoveryAnswer: { hash: secretColumns.recoveryHash, salt: secretColumns.recoverySalt },
};

async function verifySecret(context: Context, kind: SecretKind, secret: string): Promise<void> {
  const [row] = await context.db.select(COLUMNS_BY_KIND[kind]).from(familySpaces);
  const { hash, salt } = requireFound(row);
  await recordAttempt(
    context,
    kind,
    hash === (await hashSecret(context.services.crypto, salt, secret)),
  );
}

/** Refuses with `wrongPin` or `lockedOut`. */
export function verifyPin(context: Context, pin: string): Promise<void> {
  return verifySecret(context, 'pin', pin);
}

/** Refuses with `wrongRecoveryAnswer` or `lockedOut`. */
export function verifyRecoveryAnswer(context: Context, answer: string): Promise<void> {
  return verifySecret(context, 'recoveryAnswer', normalizeAnswer(answer));
}

import type { CommandContext } from '@/core/context';
import { familySpaces } from '@/core/database/schema';
import { parseInput } from '@/core/validation';

import { clearAttempts } from './attempts';
import { hashPin, hashRecovery } from './hash-credentials';
import { pinSchema, type Recovery, recoverySchema } from './pin-schema';
import { verifyPin, verifyRecoveryAnswer } from './verify-secret';

async function writePin({ db, services }: CommandContext, pin: string): Promise<void> {
  await db.update(familySpaces).set(await hashPin(services.crypto, parseInput(pinSchema, pin)));
}

export async function changePin(
  context: CommandContext,
  input: { currentPin: string; newPin: string },
): Promise<void> {
  await verifyPin(context, input.currentPin);
  await writePin(context, input.newPin);
}

/** Replaces a forgotten PIN and ends its lockout. */
export async function resetPin(
  context: CommandContext,
  input: { recoveryAnswer: string; newPin: string },
): Promise<void> {
  await verifyRecoveryAnswer(context, input.recoveryAnswer);
  await writePin(context, input.newPin);
  context.afterCommit(() => clearAttempts(context, 'pin'));
}

export async function changeRecovery(
  context: CommandContext,
  input: { currentPin: string; recovery: Recovery },
): Promise<void> {
  const recovery = parseInput(recoverySchema, input.recovery);
  await verifyPin(context, input.currentPin);
  await context.db.update(familySpaces).set(await hashRecovery(context.services.crypto, recovery));
}

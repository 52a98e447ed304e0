import type { Context } from '@/core/context';
import { RefusalError } from '@/core/refusal';
import { type FieldValidators, hasValidFields, readStoredJson } from '@/core/storage/stored-json';
import { advanceCountdown, type Countdown } from '@/core/time/duration';

const MAX_ATTEMPT_COUNT = 5;
const LOCKOUT_SEC = 60;

const WRONG_SECRET_CODES = { pin: 'wrongPin', recoveryAnswer: 'wrongRecoveryAnswer' } as const;

/** The PIN and the recovery answer each have their own count. */
export type SecretKind = keyof typeof WRONG_SECRET_CODES;

interface Attempts {
  failedCount: number;
  lockout?: Countdown;
}

/** Needs no database, so that attempts are also counted when the app fails to start. */
type AttemptContext = Pick<Context, 'services' | 'now'>;

const ATTEMPTS_VALIDATORS: FieldValidators<Attempts> = {
  failedCount: Number.isInteger,
  lockout: (lockout) =>
    lockout === undefined ||
    hasValidFields<Countdown>(lockout, {
      remainingSec: Number.isInteger,
      checkpointAt: Number.isFinite,
    }),
};

function getStorageKey(kind: SecretKind): string {
  return `attempts.${kind}`;
}

async function readAttempts({ services }: AttemptContext, kind: SecretKind): Promise<Attempts> {
  const attempts = await readStoredJson<Attempts>(
    services.keyValueStorage,
    getStorageKey(kind),
    ATTEMPTS_VALIDATORS,
  );
  return attempts ?? { failedCount: 0 };
}

function writeAttempts(
  { services }: AttemptContext,
  kind: SecretKind,
  attempts: Attempts,
): Promise<void> {
  return services.keyValueStorage.setItem(getStorageKey(kind), JSON.stringify(attempts));
}

export function clearAttempts({ services }: AttemptContext, kind: SecretKind): Promise<void> {
  return services.keyValueStorage.removeItem(getStorageKey(kind));
}

/**
 * Returns the seconds until the next attempt, or 0. It stores the value, so that setting the
 * clock back cannot lengthen the lockout.
 */
export async function advanceLockout(context: AttemptContext, kind: SecretKind): Promise<number> {
  const attempts = await readAttempts(context, kind);
  if (!attempts.lockout?.remainingSec) {
    return 0;
  }
  const lockout = advanceCountdown(attempts.lockout, context.now);
  await writeAttempts(context, kind, { ...attempts, lockout });
  return lockout.remainingSec;
}

/** Counts an attempt, and refuses if it is wrong or made during a lockout. */
export async function recordAttempt(
  context: AttemptContext,
  kind: SecretKind,
  isCorrect: boolean,
): Promise<void> {
  const remainingSec = await advanceLockout(context, kind);
  if (remainingSec > 0) {
    throw new RefusalError({ code: 'lockedOut', remainingSec });
  }
  if (isCorrect) {
    return clearAttempts(context, kind);
  }

  const failedCount = (await readAttempts(context, kind)).failedCount + 1;
  if (failedCount < MAX_ATTEMPT_COUNT) {
    await writeAttempts(context, kind, { failedCount });
    throw new RefusalError({
      code: WRONG_SECRET_CODES[kind],
      remainingAttemptCount: MAX_ATTEMPT_COUNT - failedCount,
    });
  }
  const lockout = { remainingSec: LOCKOUT_SEC, checkpointAt: context.now };
  await writeAttempts(context, kind, { failedCount: 0, lockout });
  throw new RefusalError({ code: 'lockedOut', remainingSec: LOCKOUT_SEC });
}

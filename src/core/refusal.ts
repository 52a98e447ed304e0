import type { Bucket } from './ledger/ledger-entry';
import type { PremiumFeature } from './plans/plan';

/** Every reason for which core declines a request, with the values that explain it. */
export type Refusal =
  | { code: 'invalidInput'; message: string }
  | { code: 'notFound' }
  | { code: 'alreadyHandled' }
  | { code: 'databaseTooNew' }
  // PIN
  | { code: 'wrongPin'; remainingAttemptCount: number }
  | { code: 'wrongRecoveryAnswer'; remainingAttemptCount: number }
  | { code: 'lockedOut'; remainingSec: number }
  // Plans and billing
  | { code: 'premiumRequired'; feature: PremiumFeature }
  | { code: 'storeUnavailable' }
  // Profiles
  | { code: 'profileUnavailable' }
  | { code: 'lastActiveProfile' }
  // Ledger
  | { code: 'insufficientMinutes'; bucket: Bucket; availableMin: number }
  | { code: 'exceedsMaxAvailable'; fitMin: number }
  | { code: 'minutesAlreadySpent'; bucket: Bucket; availableMin: number }
  | { code: 'minutesExpired' }
  // Reports, rewards, rules and the timer
  | { code: 'taskUnavailable' }
  | { code: 'dailyLimitReached'; dailyLimit: number }
  | { code: 'rewardUnavailable' }
  | { code: 'rewardAlreadyRequested' }
  | { code: 'duplicateRuleSet' }
  | { code: 'defaultRuleSetRequired' }
  | { code: 'dayInPast' }
  | { code: 'dayNotLoggable'; pastDayCount: number }
  | { code: 'timerAlreadyActive' }
  // Device services
  | { code: 'notificationFailed' }
  | { code: 'photoSaveFailed' }
  | { code: 'fileWriteFailed' }
  | { code: 'eraseIncomplete' }
  | { code: 'printFailed' }
  | { code: 'shareFailed' }
  // Exports and backups
  | { code: 'pdfTooLong'; maxRowCount: number }
  | { code: 'photosTooLargeForBackup'; maxBytes: number }
  | { code: 'notABackup' }
  | { code: 'backupTruncated' }
  | { code: 'backupTooNew' }
  | { code: 'backupInvalidData'; tableName: string }
  | { code: 'backupInconsistentLedger' }
  | { code: 'backupUnexpectedEntry' }
  | { code: 'backupTooLarge'; part: 'file' | 'data' | 'photo'; maxBytes: number };

export class RefusalError extends Error {
  override readonly name = 'RefusalError';
  readonly refusal: Refusal;

  constructor(refusal: Refusal, options?: ErrorOptions) {
    super(`Request refused: ${JSON.stringify(refusal)}`, options);
    this.refusal = refusal;
  }
}

/** Returns `null` for an unexpected error. */
export function getRefusal(error: unknown): Refusal | null {
  return error instanceof RefusalError ? error.refusal : null;
}

/** Returns `value`, or refuses with `notFound` when a lookup gave none. */
export function requireFound<Value>(value: Value | undefined): Value {
  if (value === undefined) {
    throw new RefusalError({ code: 'notFound' });
  }
  return value;
}

/** Awaits a call to a device service and turns any failure into `refusal`. */
export async function refuseOnFailure<Result>(
  call: Promise<Result>,
  refusal: Refusal,
): Promise<Result> {
  try {
    return await call;
  } catch (cause) {
    throw new RefusalError(refusal, { cause });
  }
}

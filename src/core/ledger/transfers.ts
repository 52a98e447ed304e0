import type { CommandContext } from '@/core/context';
import { requireUsableProfile } from '@/core/profiles/profile-queries';
import { RefusalError } from '@/core/refusal';
import { parseInput } from '@/core/validation';

import { buildTransfer, TRANSFER_BUCKETS } from './ledger-entry';
import { listEffectiveEntries, reverseEntries } from './reverse-entries';
import {
  type BalanceChange,
  findTransferRefusal,
  getAdjustmentChange,
  getTransferLimits,
} from './transfer-limits';
import {
  type AdjustmentInput,
  adjustmentSchema,
  type TransferInput,
  transferSchema,
} from './transfer-schema';
import { writeLedger } from './write-ledger';

async function requirePossibleChange(
  context: CommandContext,
  change: BalanceChange & { profileId: string; refId: string },
): Promise<void> {
  await requireUsableProfile(context, change.profileId);
  const earlierEntries = await listEffectiveEntries(context, change.refId);
  if (earlierEntries.length > 0) {
    throw new RefusalError({ code: 'alreadyHandled' });
  }
  const refusal = findTransferRefusal(await getTransferLimits(context, change.profileId), change);
  if (refusal) {
    throw new RefusalError(refusal);
  }
}

export async function transferMinutes(
  context: CommandContext,
  input: TransferInput,
): Promise<void> {
  const transfer = parseInput(transferSchema, input);
  await requirePossibleChange(context, { ...transfer, ...TRANSFER_BUCKETS[transfer.type] });
  await writeLedger(context, buildTransfer(transfer));
}

export async function adjustMinutes(
  context: CommandContext,
  input: AdjustmentInput,
): Promise<void> {
  const { direction, ...adjustment } = parseInput(adjustmentSchema, input);
  const change = getAdjustmentChange({ ...adjustment, direction });
  await requirePossibleChange(context, { ...adjustment, ...change });

  const minutes = direction === 'add' ? adjustment.minutes : -adjustment.minutes;
  await writeLedger(context, [{ ...adjustment, type: 'adjust', minutes }]);
}

/** Undoes the transfer or adjustment that was made with `refId`. */
export async function undoTransfer(context: CommandContext, refId: string): Promise<void> {
  const entries = await listEffectiveEntries(context, refId);
  if (!entries[0]) {
    throw new RefusalError({ code: 'alreadyHandled' });
  }
  await requireUsableProfile(context, entries[0].profileId);
  await reverseEntries(context, entries);
}

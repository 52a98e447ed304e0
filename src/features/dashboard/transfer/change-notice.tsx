import type { ReactElement } from 'react';

import {
  type BalanceChange,
  calculateExpiringMin,
  findTransferRefusal,
  type TransferLimits,
} from '@/core/ledger/transfer-limits';
import { transferSchema } from '@/core/ledger/transfer-schema';
import { findInputError } from '@/core/validation';
import { describeRefusal } from '@/features/common/error-messages';
import { Banner } from '@/ui/components/banner';

interface ChangeError {
  message: string;
  /** The largest amount that is possible instead, or 0. */
  possibleMin: number;
}

export function findChangeError(limits: TransferLimits, change: BalanceChange): ChangeError | null {
  const inputError = findInputError(transferSchema.shape.minutes, change.minutes);
  if (inputError !== undefined) {
    return { message: inputError, possibleMin: 0 };
  }
  const refusal = findTransferRefusal(limits, change);
  return (
    refusal && {
      message: describeRefusal(refusal),
      possibleMin: refusal.code === 'exceedsMaxAvailable' ? refusal.fitMin : refusal.availableMin,
    }
  );
}

interface ChangeNoticeProps {
  limits: TransferLimits;
  change: BalanceChange;
  onChangeMinutes: (minutes: number) => void;
}

/** Says before the tap why a change cannot succeed, or that its minutes would expire tonight. */
export function ChangeNotice({
  limits,
  change,
  onChangeMinutes,
}: ChangeNoticeProps): ReactElement | null {
  const error = findChangeError(limits, change);
  if (error) {
    const { message, possibleMin } = error;
    const action = { label: `Use ${possibleMin}`, onPress: () => onChangeMinutes(possibleMin) };
    return <Banner tone="error" message={message} action={possibleMin > 0 ? action : undefined} />;
  }

  const expiringMin = calculateExpiringMin(limits, change);
  return expiringMin > 0 ? (
    <Banner tone="warning" message={`${expiringMin} min of these expire tonight if unused.`} />
  ) : null;
}

import type { ReactElement } from 'react';

import type { Day, DayRange } from '@/core/time/day';
import { Button } from '@/ui/components/button';
import { FieldError } from '@/ui/forms/field';
import { Sheet } from '@/ui/overlays/sheet';

import { MonthGrid } from './month-grid';
import { SelectionSummary } from './selection-summary';
import { useRangeSelection } from './use-range-selection';

interface DayRangeSheetProps {
  title: string;
  initialRange?: DayRange;
  minDay?: Day;
  maxDay?: Day;
  /** Returns the reason why `range` cannot be confirmed, if there is one. */
  findError?: (range: DayRange) => string | undefined;
  confirmLabel: string;
  onConfirm: (range: DayRange) => void;
  onClose: () => void;
}

/** Picks a day or a range. It calls `onClose` and then `onConfirm`. */
export function DayRangeSheet({
  title,
  initialRange,
  minDay,
  maxDay,
  findError,
  confirmLabel,
  onConfirm,
  onClose,
}: DayRangeSheetProps): ReactElement {
  const selection = useRangeSelection(initialRange);
  const { range, selectDay } = selection;
  const error = range && findError?.(range);

  function confirmRange(): void {
    if (range) {
      onClose();
      onConfirm(range);
    }
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <MonthGrid selectedRange={range} onPressDay={selectDay} minDay={minDay} maxDay={maxDay} />
      <SelectionSummary selection={selection} />
      {error !== undefined && <FieldError message={error} />}
      <Button
        label={confirmLabel}
        disabled={!range || error !== undefined}
        onPress={confirmRange}
      />
    </Sheet>
  );
}

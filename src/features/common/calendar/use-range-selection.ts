import { useState } from 'react';

import type { Day, DayRange } from '@/core/time/day';

export interface RangeSelection {
  range: DayRange | undefined;
  /** True after the first tap: `range` is one day, and the next tap extends it. */
  isExtendable: boolean;
  selectDay: (day: Day) => void;
  clearRange: () => void;
}

/** Selects a day with one tap and a range with two, in either order. A third tap starts again. */
export function useRangeSelection(initialRange?: DayRange): RangeSelection {
  const [selection, setSelection] = useState({ range: initialRange, isExtendable: false });

  function selectDay(day: Day): void {
    setSelection(({ range, isExtendable }) => {
      if (!range || !isExtendable) {
        return { range: { startDay: day, endDay: day }, isExtendable: true };
      }
      return {
        range: day < range.startDay ? { ...range, startDay: day } : { ...range, endDay: day },
        isExtendable: false,
      };
    });
  }

  return {
    ...selection,
    selectDay,
    clearRange: () => setSelection({ range: undefined, isExtendable: false }),
  };
}

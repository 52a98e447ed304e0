import { MoonStarsIcon } from 'phosphor-react-native/src/icons/MoonStars';
import type { ReactElement } from 'react';

import { formatList, joinCaption } from '@/core/format/phrases';
import { addDays, type Day, type DayRange } from '@/core/time/day';
import type { DayNote } from '@/features/common/calendar/day-cell';
import { MonthGrid } from '@/features/common/calendar/month-grid';
import type { RangeSelection } from '@/features/common/calendar/use-range-selection';
import { useAppStatus, useDateFormatter } from '@/state/app-status';
import { ListCard } from '@/ui/components/card';
import { Text } from '@/ui/components/text';
import { SwitchRow } from '@/ui/forms/switch-row';

interface RestDayPickerProps {
  selectableRange: DayRange;
  selection: RangeSelection;
  profileCount: number;
  /** Lists the names of the selected profiles for which `day` is a rest day. */
  listRestDayProfileNames: (day: Day) => string[];
  onChange: (range: DayRange, isRestDay: boolean) => void;
}

/** A switch for yesterday, above the grid for any other day. */
export function RestDayPicker({
  selectableRange,
  selection,
  profileCount,
  listRestDayProfileNames,
  onChange,
}: RestDayPickerProps): ReactElement {
  const yesterday = addDays(useAppStatus().today, -1);
  const { formatDay } = useDateFormatter();

  function getDayNote(day: Day): DayNote | undefined {
    const names = listRestDayProfileNames(day);
    if (names.length === 0) {
      return undefined;
    }
    return {
      icon: MoonStarsIcon,
      tint: 'purple',
      text: names.length < profileCount ? String(names.length) : undefined,
      label: `rest day for ${formatList(names)}`,
    };
  }

  return (
    <>
      <ListCard>
        <SwitchRow
          title="Yesterday"
          caption={joinCaption(formatDay(yesterday, 'medium'), getDayNote(yesterday)?.label)}
          value={listRestDayProfileNames(yesterday).length === profileCount}
          onChange={(isRestDay) => onChange({ startDay: yesterday, endDay: yesterday }, isRestDay)}
        />
      </ListCard>
      <MonthGrid
        selectedRange={selection.range}
        onPressDay={selection.selectDay}
        minDay={selectableRange.startDay}
        maxDay={selectableRange.endDay}
        getDayNote={getDayNote}
      />
      <Text variant="caption" color="textSecondary">
        Tap any day, past or future, or the first and last of several. Allowances and tasks stay as
        they are.
        {profileCount > 1 && ' A number shows how many are resting when it isn’t everyone.'}
      </Text>
    </>
  );
}

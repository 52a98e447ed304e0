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
  listRestingNames: (day: Day) => string[];
  onChange: (range: DayRange, isRestDay: boolean) => void;
}

/** Switches for yesterday and today, above the grid for any other day. */
export function RestDayPicker({
  selectableRange,
  selection,
  profileCount,
  listRestingNames,
  onChange,
}: RestDayPickerProps): ReactElement {
  const { today } = useAppStatus();
  const { formatDay, formatRelativeDay } = useDateFormatter();

  function getDayNote(day: Day): DayNote {
    const names = listRestingNames(day);
    if (names.length === 0) {
      return {};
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
        {[addDays(today, -1), today].map((day) => {
          const names = listRestingNames(day);
          const isRestDay = names.length === profileCount;
          return (
            <SwitchRow
              key={day}
              title={formatRelativeDay(day, 'long')}
              caption={joinCaption(
                formatDay(day, 'medium'),
                names.length > 0 && (isRestDay ? 'rest day' : `only ${formatList(names)}`),
              )}
              value={isRestDay}
              onChange={(value) => onChange({ startDay: day, endDay: day }, value)}
            />
          );
        })}
      </ListCard>
      <MonthGrid
        selectedRange={selection.range}
        onPressDay={selection.selectDay}
        minDay={selectableRange.startDay}
        maxDay={selectableRange.endDay}
        getDayNote={getDayNote}
      />
      <Text variant="caption" color="textSecondary">
        Tap a day, or the first and last of several. Allowances and tasks stay as they are.
        {profileCount > 1 && ' A number shows how many are resting when it isn’t everyone.'}
      </Text>
    </>
  );
}

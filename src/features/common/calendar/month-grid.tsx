import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { type ReactElement, useState } from 'react';

import {
  addMonths,
  type Day,
  type DayRange,
  getMonthRange,
  listWeekdays,
  WEEKDAYS,
} from '@/core/time/day';
import { useAppStatus, useDateFormatter } from '@/state/app-status';
import { IconButton } from '@/ui/components/icon-button';
import { Text } from '@/ui/components/text';
import { useAnnouncement } from '@/ui/components/use-announcement';
import { useScreenSize } from '@/ui/layout/dimensions';
import { Column, Row } from '@/ui/layout/stacks';
import { sizes } from '@/ui/theme/tokens';

import { DayCell, type DayNote, MAX_GRID_FONT_SCALE } from './day-cell';
import { listMonthWeeks } from './month-weeks';

function WeekdayHeader(): ReactElement {
  const { locale } = useAppStatus();
  const { formatWeekday } = useDateFormatter();

  return (
    <Row aria-hidden>
      {listWeekdays(locale.firstWeekday).map((weekday) => (
        <Column key={weekday} fill align="center">
          <Text
            variant="tag"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          >
            {formatWeekday(weekday, 'short')}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

interface MonthGridProps {
  /** The grid opens on the month of its last day, or of today. */
  selectedRange: DayRange | undefined;
  onPressDay: (day: Day) => void;
  minDay?: Day;
  maxDay?: Day;
  getDayNote?: (day: Day) => DayNote | undefined;
}

export function MonthGrid({
  selectedRange,
  onPressDay,
  minDay = '0000-01-01',
  maxDay = '9999-12-31',
  getDayNote,
}: MonthGridProps): ReactElement {
  const { today, locale } = useAppStatus();
  const { formatDay } = useDateFormatter();
  const { contentWidth } = useScreenSize();
  const [month, setMonth] = useState(getMonthRange(selectedRange?.endDay ?? today));
  const monthName = formatDay(month.startDay, 'month');
  useAnnouncement(monthName);
  // On a narrow screen, seven full-size touch targets fit only by extending into the gutters.
  const marginHorizontal = Math.min(0, (contentWidth - WEEKDAYS.length * sizes.control) / 2);

  return (
    <Column gap="xs">
      <Row gap="xs">
        <Text variant="heading" role="heading" style={{ flex: 1 }}>
          {monthName}
        </Text>
        <IconButton
          icon={CaretLeftIcon}
          label="Previous month"
          variant="tinted"
          disabled={month.startDay <= minDay}
          onPress={() => setMonth(getMonthRange(addMonths(month.startDay, -1)))}
        />
        <IconButton
          icon={CaretRightIcon}
          label="Next month"
          variant="tinted"
          disabled={month.endDay >= maxDay}
          onPress={() => setMonth(getMonthRange(addMonths(month.startDay, 1)))}
        />
      </Row>
      <Column gap="xxs" style={{ marginHorizontal }}>
        <WeekdayHeader />
        {listMonthWeeks(month.startDay, locale.firstWeekday).map((week, weekIndex) => (
          <Row key={weekIndex} align="stretch">
            {week.map((day, columnIndex) =>
              day === null ? (
                <Column key={columnIndex} fill />
              ) : (
                <DayCell
                  key={columnIndex}
                  day={day}
                  note={getDayNote?.(day)}
                  selectedRange={selectedRange}
                  disabled={day < minDay || day > maxDay}
                  onPress={onPressDay}
                />
              ),
            )}
          </Row>
        ))}
      </Column>
    </Column>
  );
}

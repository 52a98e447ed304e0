import type { ReactElement } from 'react';

import { listWeekdays, type Weekday, WEEKDAYS } from '@/core/time/day';
import { useAppStatus, useDateFormatter } from '@/state/app-status';
import { Chip } from '@/ui/forms/chip';
import { Field, type FieldProps } from '@/ui/forms/field';
import { toggleValue } from '@/ui/forms/options';
import { useScreenSize } from '@/ui/layout/dimensions';
import { Row } from '@/ui/layout/stacks';
import { sizes, spacing } from '@/ui/theme/tokens';

/** Seven touch targets. On a narrow screen they reach into the page gutters. */
const MIN_WIDTH = WEEKDAYS.length * sizes.control + spacing.xxs;
const MAX_WIDTH = 400;

interface WeekdayFieldProps extends FieldProps {
  value: Weekday[];
  onChange: (value: Weekday[]) => void;
}

export function WeekdayField({ value, onChange, ...fieldProps }: WeekdayFieldProps): ReactElement {
  const { contentWidth } = useScreenSize();
  const { locale } = useAppStatus();
  const { formatWeekday } = useDateFormatter();

  return (
    <Field {...fieldProps}>
      <Row
        wrap
        justify="space-between"
        style={{
          maxWidth: MAX_WIDTH,
          marginHorizontal: Math.min(0, (contentWidth - MIN_WIDTH) / 2),
        }}
      >
        {listWeekdays(locale.firstWeekday).map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            label={formatWeekday(weekday, 'narrow')}
            accessibilityLabel={formatWeekday(weekday, 'long')}
            isSelected={value.includes(weekday)}
            onPress={() => onChange(toggleValue(value, weekday).sort())}
          />
        ))}
      </Row>
    </Field>
  );
}

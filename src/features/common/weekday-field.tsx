import type { ReactElement } from 'react';

import { listWeekdays, type Weekday } from '@/core/time/day';
import { useAppStatus, useDateFormatter } from '@/state/app-status';
import { Chip } from '@/ui/forms/chip';
import { Field, type FieldProps } from '@/ui/forms/field';
import { toggleValue } from '@/ui/forms/options';
import { Row } from '@/ui/layout/stacks';

interface WeekdayFieldProps extends FieldProps {
  value: Weekday[];
  onChange: (value: Weekday[]) => void;
}

export function WeekdayField({ value, onChange, ...fieldProps }: WeekdayFieldProps): ReactElement {
  const { locale } = useAppStatus();
  const { formatWeekday } = useDateFormatter();

  return (
    <Field {...fieldProps}>
      <Row wrap gap="xxs">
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

import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';

import { joinCaption } from '@/core/format/phrases';
import { TIMES_OF_DAY } from '@/core/tasks/task';
import type { TaskInput } from '@/core/tasks/task-schema';
import { AssigneeField, describeAssignees } from '@/features/common/profile-chips';
import { TIME_OF_DAY_DISPLAY } from '@/features/common/time-of-day';
import { WeekdayField } from '@/features/common/weekday-field';
import { useDateFormatter } from '@/state/app-status';
import { useUsableProfiles } from '@/state/profiles';
import { ListCard } from '@/ui/components/card';
import { Chip } from '@/ui/forms/chip';
import { Disclosure } from '@/ui/forms/disclosure';
import { Field } from '@/ui/forms/field';
import { FormSwitchRow } from '@/ui/forms/form-fields';
import { Row } from '@/ui/layout/stacks';

import { describeWeekdays } from './task-captions';

/** The schedule and assignment of a task, folded away behind their summary. */
export function TaskOptions({ control }: { control: Control<TaskInput> }): ReactElement {
  const dateFormatter = useDateFormatter();
  const profiles = useUsableProfiles();
  const { field: weekdays, fieldState: weekdaysState } = useController({
    control,
    name: 'weekdays',
  });
  const { field: timeOfDay } = useController({ control, name: 'timeOfDay' });
  const { field: assignees } = useController({ control, name: 'assignedProfileIds' });
  const hasSeveralProfiles = profiles.length > 1;
  const summary = joinCaption(
    describeWeekdays(weekdays.value, dateFormatter),
    TIME_OF_DAY_DISPLAY[timeOfDay.value].label.toLowerCase(),
    describeAssignees(assignees.value, profiles),
  );

  return (
    <Disclosure
      title={hasSeveralProfiles ? 'When and who' : 'When'}
      summary={summary}
      hasError={weekdaysState.invalid}
    >
      <WeekdayField
        label="Days"
        value={weekdays.value}
        onChange={weekdays.onChange}
        error={weekdaysState.error?.message}
      />
      <Field label="Time of day">
        <Row wrap gap="xs">
          {TIMES_OF_DAY.map((value) => (
            <Chip
              key={value}
              role="radio"
              label={TIME_OF_DAY_DISPLAY[value].label}
              isSelected={value === timeOfDay.value}
              onPress={() => timeOfDay.onChange(value)}
            />
          ))}
        </Row>
      </Field>
      <AssigneeField value={assignees.value} onChange={assignees.onChange} />
      {hasSeveralProfiles && (
        <ListCard>
          <FormSwitchRow
            control={control}
            name="isShared"
            title="Shared task"
            caption="One daily limit for the whole family"
          />
        </ListCard>
      )}
    </Disclosure>
  );
}

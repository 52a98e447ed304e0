import { CalendarPlusIcon } from 'phosphor-react-native/src/icons/CalendarPlus';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { type ReactElement, useImperativeHandle, useState } from 'react';
import { type Control, useController } from 'react-hook-form';

import { joinCaption } from '@/core/format/phrases';
import { formatCount } from '@/core/format/quantities';
import type { RuleSetInput } from '@/core/rules/rule-set-schema';
import { countDaysBetween } from '@/core/time/day';
import { dayRangeSchema, findInputError } from '@/core/validation';
import { DayRangeSheet } from '@/features/common/calendar/day-range-sheet';
import { useAppStatus, useDateFormatter } from '@/state/app-status';
import { Button } from '@/ui/components/button';
import { ListCard } from '@/ui/components/card';
import { IconButton } from '@/ui/components/icon-button';
import { ListRow } from '@/ui/components/list-row';
import { Field } from '@/ui/forms/field';
import { SwitchRow } from '@/ui/forms/switch-row';
import { Row } from '@/ui/layout/stacks';
import { useFeedback } from '@/ui/overlays/feedback';

type RangeInput = RuleSetInput['specialRanges'][number];

interface RangeCardProps {
  range: RangeInput;
  onChange: (range: RangeInput) => void;
  onEdit: () => void;
  onRemove: () => void;
}

function RangeCard({ range, onChange, onEdit, onRemove }: RangeCardProps): ReactElement {
  const { today } = useAppStatus();
  const title = useDateFormatter().formatDayRange(range);
  const dayCount = countDaysBetween(range.startDay, range.endDay) + 1;
  const hasEnded = !range.isYearly && range.endDay < today;

  return (
    <ListCard>
      <ListRow
        title={title}
        caption={joinCaption(formatCount(dayCount, 'day'), hasEnded && 'in the past')}
        trailing={
          <Row gap="xxs">
            <IconButton icon={PencilSimpleIcon} label={`Change ${title}`} onPress={onEdit} />
            <IconButton icon={XIcon} label={`Remove ${title}`} onPress={onRemove} />
          </Row>
        }
      />
      <SwitchRow
        title="Every year"
        value={range.isYearly}
        onChange={(isYearly) => onChange({ ...range, isYearly })}
      />
    </ListCard>
  );
}

export function SpecialRangesField({ control }: { control: Control<RuleSetInput> }): ReactElement {
  const {
    field: { ref, value: ranges, onChange },
    fieldState,
  } = useController({ control, name: 'specialRanges' });
  // An index of `ranges.length` adds a range.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const { showError } = useFeedback();
  // The form focuses its first invalid field. This one has no input to scroll into view.
  useImperativeHandle(ref, () => ({ focus: () => showError('Check the dates for these rules.') }));

  function setRange(index: number, range: RangeInput): void {
    onChange([...ranges.slice(0, index), range, ...ranges.slice(index + 1)]);
  }

  return (
    <Field
      label="Dates"
      hint="Where special days overlap, the shorter stretch wins."
      error={fieldState.error?.message}
    >
      {ranges.map((range, index) => (
        <RangeCard
          key={index}
          range={range}
          onChange={(changedRange) => setRange(index, changedRange)}
          onEdit={() => setEditedIndex(index)}
          onRemove={() => onChange(ranges.filter((otherRange) => otherRange !== range))}
        />
      ))}
      <Button
        label="Add dates"
        icon={CalendarPlusIcon}
        variant="secondary"
        size="small"
        onPress={() => setEditedIndex(ranges.length)}
      />
      {editedIndex !== null && (
        <DayRangeSheet
          title="Special days"
          initialRange={ranges[editedIndex]}
          findError={(range) => findInputError(dayRangeSchema, range)}
          confirmLabel="Use these dates"
          onConfirm={(range) =>
            setRange(editedIndex, { ...range, isYearly: ranges[editedIndex]?.isYearly ?? false })
          }
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Field>
  );
}

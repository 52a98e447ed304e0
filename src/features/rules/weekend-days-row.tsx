import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { type ReactElement, useState } from 'react';

import { updateSettings } from '@/core/family/family-commands';
import { settingsSchema } from '@/core/family/family-schema';
import { formatList } from '@/core/format/phrases';
import { listWeekdays, MONDAY } from '@/core/time/day';
import { findInputError } from '@/core/validation';
import { useAction } from '@/features/common/use-action';
import { WeekdayField } from '@/features/common/weekday-field';
import { useDateFormatter, useFamily } from '@/state/app-status';
import { useCore } from '@/state/core';
import { Button } from '@/ui/components/button';
import { IconTile } from '@/ui/components/icon-tile';
import { ButtonRow } from '@/ui/components/list-row';
import { useFeedback } from '@/ui/overlays/feedback';
import { Sheet } from '@/ui/overlays/sheet';

function WeekendDaysSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { runCommand } = useCore();
  const { showSuccess } = useFeedback();
  const [weekendDays, setWeekendDays] = useState(useFamily().weekendDays);
  const error = findInputError(settingsSchema.shape.weekendDays, weekendDays);
  const saveAction = useAction(async () => {
    await runCommand(updateSettings, { weekendDays });
    onClose();
    showSuccess('Weekend days saved');
  });

  return (
    <Sheet title="Weekend days" onClose={onClose}>
      <WeekdayField
        label="Which days are your weekend?"
        hint="Weekend rules apply on these days, and weekday rules on the others."
        error={error}
        value={weekendDays}
        onChange={setWeekendDays}
      />
      <Button label="Save weekend days" disabled={error !== undefined} onPress={saveAction.run} />
    </Sheet>
  );
}

export function WeekendDaysRow(): ReactElement {
  const { weekendDays } = useFamily();
  const { formatWeekday } = useDateFormatter();
  const [isEditing, setIsEditing] = useState(false);
  // A locale whose week starts on Sunday would give "Sunday and Saturday".
  const dayNames = listWeekdays(MONDAY)
    .filter((weekday) => weekendDays.includes(weekday))
    .map((weekday) => formatWeekday(weekday, 'long'));

  return (
    <>
      <ButtonRow
        leading={<IconTile icon={CalendarCheckIcon} tint="blue" />}
        title="Weekend days"
        caption={formatList(dayNames)}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <WeekendDaysSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}

import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { type ReactElement, useState } from 'react';

import { joinCaption } from '@/core/format/phrases';
import type { Profile } from '@/core/profiles/profile';
import { logTask, undoLoggedTask } from '@/core/reports/log-task';
import { getFullValueMin } from '@/core/reports/report';
import { QUANTITY_RANGE, reportDetailsSchema } from '@/core/reports/report-schema';
import type { Task } from '@/core/tasks/task';
import type { Day } from '@/core/time/day';
import { findInputError } from '@/core/validation';
import { describeAward } from '@/features/common/award-message';
import { useAction } from '@/features/common/use-action';
import { useUndoToast } from '@/features/common/use-undo-toast';
import { useDateFormatter } from '@/state/app-status';
import { useCore } from '@/state/core';
import { useUuid } from '@/state/services';
import { Button } from '@/ui/components/button';
import { ListCard } from '@/ui/components/card';
import { PictureTile } from '@/ui/components/picture-tile';
import { Text } from '@/ui/components/text';
import { StepperRow } from '@/ui/forms/stepper-row';
import { Sheet } from '@/ui/overlays/sheet';

interface LogTaskSheetProps {
  profile: Profile;
  task: Task;
  day: Day;
  onClose: () => void;
}

export function LogTaskSheet({ profile, task, day, onClose }: LogTaskSheetProps): ReactElement {
  const { runCommand } = useCore();
  const { formatRelativeDay } = useDateFormatter();
  const showUndoToast = useUndoToast();
  const reportId = useUuid();
  const [quantity, setQuantity] = useState(1);
  const error = findInputError(reportDetailsSchema.shape.quantity, quantity);

  const logAction = useAction(async () => {
    const award = await runCommand(logTask, {
      id: reportId,
      profileId: profile.id,
      taskId: task.id,
      quantity,
      day,
    });
    onClose();
    showUndoToast(describeAward(award), () => runCommand(undoLoggedTask, reportId));
  });

  return (
    <Sheet
      leading={<PictureTile name={task.icon} />}
      title={task.title}
      caption={joinCaption(profile.name, formatRelativeDay(day, 'medium'))}
      onClose={onClose}
    >
      <Text color="textSecondary">
        It is recorded as done and approved, and that day counts for the streak.
      </Text>
      {task.countable && (
        <ListCard>
          <StepperRow
            label="How many?"
            value={quantity}
            onChange={setQuantity}
            range={QUANTITY_RANGE}
            error={error}
          />
        </ListCard>
      )}
      <Button
        label={
          error === undefined
            ? `Log for ${getFullValueMin({ valueMin: task.valueMin, quantity })} min`
            : 'Log'
        }
        icon={CheckIcon}
        disabled={error !== undefined}
        onPress={logAction.run}
      />
    </Sheet>
  );
}

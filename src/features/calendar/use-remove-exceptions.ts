import { deleteCalendarExceptions } from '@/core/rules/calendar-exceptions';
import type { DayRange } from '@/core/time/day';
import { type Action, useAction } from '@/features/common/use-action';
import { useCore } from '@/state/core';
import { useFeedback } from '@/ui/overlays/feedback';

export function useRemoveExceptions(onRemoved: () => void): Action<[DayRange]> {
  const { runCommand } = useCore();
  const { showSuccess } = useFeedback();

  return useAction(async (range: DayRange) => {
    await runCommand(deleteCalendarExceptions, range);
    onRemoved();
    showSuccess('Exception removed');
  });
}

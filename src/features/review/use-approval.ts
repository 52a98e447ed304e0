import { approveReports, undoReviews } from '@/core/reports/review-commands';
import { describeAward } from '@/features/common/award-message';
import { type Action, useAction } from '@/features/common/use-action';
import { useUndoToast } from '@/features/common/use-undo-toast';
import { useCore } from '@/state/core';

/** Approves reports in full and offers to undo it. */
export function useApproval(onApproved?: () => void): Action<[reportIds: string[]]> {
  const { runCommand } = useCore();
  const showUndoToast = useUndoToast();

  return useAction(async (reportIds: string[]) => {
    const award = await runCommand(approveReports, reportIds);
    onApproved?.();
    showUndoToast(describeAward(award), () => runCommand(undoReviews, reportIds));
  });
}

import type { ReactElement } from 'react';

import { deleteReport } from '@/core/reports/report-commands';
import type { QueueReport } from '@/core/reports/review-queue';
import { useAction } from '@/features/common/use-action';
import { useCore } from '@/state/core';
import { ConfirmSheet } from '@/ui/overlays/confirm-sheet';
import { useFeedback } from '@/ui/overlays/feedback';

export function DeleteSheet({
  report,
  onClose,
}: {
  report: QueueReport;
  onClose: () => void;
}): ReactElement {
  const { runCommand } = useCore();
  const { showSuccess } = useFeedback();
  const deleteAction = useAction(async () => {
    await runCommand(deleteReport, report.id);
    showSuccess('Report deleted');
  });

  return (
    <ConfirmSheet
      title="Delete this report?"
      message={`It earns no minutes, and its note and photo are deleted for good. ${report.profile.name} can send the task again.`}
      confirmLabel="Delete"
      isDestructive
      onConfirm={deleteAction.run}
      onClose={onClose}
    />
  );
}

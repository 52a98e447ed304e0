import type { ReactElement } from 'react';

import { joinCaption } from '@/core/format/phrases';
import { getFullValueMin, type Report } from '@/core/reports/report';
import { deleteReport } from '@/core/reports/report-commands';
import { useAction } from '@/features/common/use-action';
import { useDateFormatter } from '@/state/app-status';
import { useCore } from '@/state/core';
import { PictureTile } from '@/ui/components/picture-tile';
import { ConfirmSheet } from '@/ui/overlays/confirm-sheet';
import { useFeedback } from '@/ui/overlays/feedback';

interface WithdrawSheetProps {
  report: Report;
  onWithdrawn: () => void;
  onClose: () => void;
}

/** Lets a member take back a pending or retry report. */
export function WithdrawSheet({ report, onWithdrawn, onClose }: WithdrawSheetProps): ReactElement {
  const { runCommand } = useCore();
  const { formatRelativeDay } = useDateFormatter();
  const { showSuccess } = useFeedback();
  const withdrawAction = useAction(async () => {
    await runCommand(deleteReport, report.id);
    showSuccess('Taken back');
    onWithdrawn();
  });

  return (
    <ConfirmSheet
      leading={<PictureTile name={report.icon} />}
      title={report.title}
      caption={joinCaption(
        formatRelativeDay(report.day, 'medium'),
        `${getFullValueMin(report)} min`,
      )}
      message="Sent this by mistake? You can take it back. It earns no minutes then, and its note and photo are deleted."
      confirmLabel="Take it back"
      cancelLabel="Keep it"
      isDestructive
      prefersCancel
      onConfirm={withdrawAction.run}
      onClose={onClose}
    />
  );
}

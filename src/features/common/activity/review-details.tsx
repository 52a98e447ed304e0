import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { type ReactElement, useState } from 'react';

import { joinCaption } from '@/core/format/phrases';
import { getFullValueMin, type Report } from '@/core/reports/report';
import { removeReportPhoto } from '@/core/reports/report-commands';
import { undoReviews } from '@/core/reports/review-commands';
import { useDateFormatter } from '@/state/app-status';
import { useCore } from '@/state/core';
import { useHistoryReview } from '@/state/history';
import { Banner } from '@/ui/components/banner';
import { Button } from '@/ui/components/button';
import { Card } from '@/ui/components/card';
import { Text } from '@/ui/components/text';
import { Column } from '@/ui/layout/stacks';
import { ConfirmSheet } from '@/ui/overlays/confirm-sheet';
import { useFeedback } from '@/ui/overlays/feedback';

import { QueryView } from '../query-view';
import { ReportPhoto } from '../report-photo';
import { useAction, useInlineAction } from '../use-action';
import { DetailText } from './detail-text';

function RemovePhotoButton({ reportId }: { reportId: string }): ReactElement {
  const { runCommand } = useCore();
  const { showSuccess } = useFeedback();
  const [isConfirming, setIsConfirming] = useState(false);
  const removeAction = useAction(async () => {
    setIsConfirming(false);
    await runCommand(removeReportPhoto, reportId);
    showSuccess('Photo removed');
  });

  return (
    <>
      <Button
        label="Remove photo"
        variant="plainDanger"
        size="small"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Remove this photo?"
          message="It is deleted from this device for good. The task and its minutes stay."
          confirmLabel="Remove"
          isDestructive
          onConfirm={removeAction.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

interface ReviewedReportProps {
  report: Report;
  onUndone: () => void;
}

function UndoReviewButton({ report, onUndone }: ReviewedReportProps): ReactElement {
  const { runCommand } = useCore();
  const { showSuccess } = useFeedback();
  const undoAction = useInlineAction(async () => {
    await runCommand(undoReviews, [report.id]);
    onUndone();
    showSuccess('Undone. The task is back in Review.');
  });

  return (
    <Column gap="xs">
      {undoAction.errorMessage !== undefined && (
        <Banner tone="error" message={undoAction.errorMessage} />
      )}
      <Button
        label="Undo review"
        variant="secondary"
        icon={ArrowCounterClockwiseIcon}
        onPress={undoAction.run}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {report.awardedMin
          ? 'Takes the minutes back and returns the task to Review.'
          : 'Returns the task to Review.'}
      </Text>
    </Column>
  );
}

function describeReview(report: Report): string {
  if (report.status === 'retry') {
    return 'Asked for another try';
  }
  return joinCaption(
    report.status === 'partial'
      ? `Approved ${report.awardedMin} of ${getFullValueMin(report)} min`
      : 'Approved in full',
    report.quantity > 1 && `${report.quantity} × ${report.valueMin} min`,
  );
}

export function ReviewedReportDetails({ report, onUndone }: ReviewedReportProps): ReactElement {
  const { formatRelativeDay } = useDateFormatter();
  return (
    <>
      <Card>
        <DetailText label="Day of the task" text={formatRelativeDay(report.day, 'long')} />
        <DetailText label="Note" text={report.note} />
        <DetailText label="Review" text={describeReview(report)} />
        <DetailText label="Your comment" text={report.parentComment} />
      </Card>
      {report.photoUri !== null && (
        <Column>
          <ReportPhoto fileName={report.photoUri} />
          {report.status !== 'retry' && <RemovePhotoButton reportId={report.id} />}
        </Column>
      )}
      <UndoReviewButton report={report} onUndone={onUndone} />
    </>
  );
}

/** The report behind the `earn` entry with `sequence`. */
export function ReviewDetails({
  sequence,
  onUndone,
}: {
  sequence: number;
  onUndone: () => void;
}): ReactElement {
  return (
    <QueryView query={useHistoryReview(sequence)}>
      {(report) =>
        report ? (
          <ReviewedReportDetails report={report} onUndone={onUndone} />
        ) : (
          <Banner message="This review was undone, so its minutes don’t count." />
        )
      }
    </QueryView>
  );
}

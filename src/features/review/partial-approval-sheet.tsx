import { type ReactElement, useState } from 'react';

import { getFullValueMin } from '@/core/reports/report';
import { COMMENT_MAX_LENGTH, commentSchema } from '@/core/reports/report-schema';
import { approveReportPartially, undoReviews } from '@/core/reports/review-commands';
import type { QueueReport } from '@/core/reports/review-queue';
import { createWholeNumberSchema, findInputError } from '@/core/validation';
import { describeAward } from '@/features/common/award-message';
import { useAction } from '@/features/common/use-action';
import { useUndoToast } from '@/features/common/use-undo-toast';
import { useCore } from '@/state/core';
import { Avatar } from '@/ui/components/avatar';
import { Button } from '@/ui/components/button';
import { FieldError } from '@/ui/forms/field';
import { Slider } from '@/ui/forms/slider';
import { Stepper } from '@/ui/forms/stepper';
import { TextField } from '@/ui/forms/text-field';
import { Column } from '@/ui/layout/stacks';
import { Sheet } from '@/ui/overlays/sheet';

export function PartialApprovalSheet({
  report,
  onClose,
}: {
  report: QueueReport;
  onClose: () => void;
}): ReactElement {
  const { runCommand } = useCore();
  const showUndoToast = useUndoToast();
  const range = { min: 0, max: getFullValueMin(report) };
  const [awardedMin, setAwardedMin] = useState(Math.round(range.max / 2));
  const [comment, setComment] = useState('');
  const awardError = findInputError(createWholeNumberSchema(range), awardedMin);
  const commentError = findInputError(commentSchema, comment);
  const validLabel = awardedMin === 0 ? 'Close with no minutes' : `Approve ${awardedMin} min`;

  const approveAction = useAction(async () => {
    const award = await runCommand(approveReportPartially, {
      reportId: report.id,
      awardedMin,
      comment,
    });
    onClose();
    showUndoToast(describeAward(award), () => runCommand(undoReviews, [report.id]));
  });

  return (
    <Sheet
      leading={<Avatar profile={report.profile} />}
      title="Approve part"
      caption={report.title}
      hasChanges={comment !== ''}
      onClose={onClose}
    >
      <Column gap="xxs">
        <Stepper
          label="Minutes"
          variant="large"
          unit={`of ${range.max}`}
          value={awardedMin}
          onChange={setAwardedMin}
          range={range}
        />
        <Slider
          label="Minutes to approve"
          value={awardedMin}
          onChange={setAwardedMin}
          range={range}
        />
        {awardError !== undefined && <FieldError message={awardError} />}
      </Column>
      <TextField
        label="Comment"
        isOptional
        placeholder="e.g. Good start!"
        value={comment}
        onChangeText={setComment}
        characterLimit={COMMENT_MAX_LENGTH}
        error={commentError}
      />
      <Button
        label={awardError === undefined ? validLabel : 'Approve'}
        disabled={Boolean(awardError ?? commentError)}
        onPress={approveAction.run}
      />
    </Sheet>
  );
}

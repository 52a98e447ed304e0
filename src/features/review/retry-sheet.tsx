import { type ReactElement, useState } from 'react';

import { COMMENT_MAX_LENGTH } from '@/core/reports/report-schema';
import { requestRetry, undoReviews } from '@/core/reports/review-commands';
import type { QueueReport } from '@/core/reports/review-queue';
import { useAction } from '@/features/common/use-action';
import { useUndoToast } from '@/features/common/use-undo-toast';
import { useCore } from '@/state/core';
import { Avatar } from '@/ui/components/avatar';
import { Button } from '@/ui/components/button';
import { Chip } from '@/ui/forms/chip';
import { TextField } from '@/ui/forms/text-field';
import { Row } from '@/ui/layout/stacks';
import { Sheet } from '@/ui/overlays/sheet';

const SUGGESTED_COMMENTS = ['Nearly there!', 'Finish it', 'Add a photo'];

export function RetrySheet({
  report,
  onClose,
}: {
  report: QueueReport;
  onClose: () => void;
}): ReactElement {
  const { runCommand } = useCore();
  const showUndoToast = useUndoToast();
  const [comment, setComment] = useState('');
  const [error, setError] = useState<string>();

  const sendAction = useAction(
    async () => {
      await runCommand(requestRetry, report.id, comment);
      onClose();
      showUndoToast(`Sent back to ${report.profile.name}`, () =>
        runCommand(undoReviews, [report.id]),
      );
    },
    { onError: setError },
  );

  function changeComment(text: string): void {
    setComment(text);
    setError(undefined);
  }

  return (
    <Sheet
      leading={<Avatar profile={report.profile} />}
      title="Ask again"
      caption={report.title}
      hasChanges={comment !== ''}
      onClose={onClose}
    >
      <TextField
        label="What needs another try?"
        value={comment}
        onChangeText={changeComment}
        characterLimit={COMMENT_MAX_LENGTH}
        error={error}
        multiline
      />
      <Row wrap gap="xs">
        {SUGGESTED_COMMENTS.map((suggestion) => (
          <Chip
            key={suggestion}
            role="radio"
            label={suggestion}
            isSelected={suggestion === comment}
            onPress={() => changeComment(suggestion)}
          />
        ))}
      </Row>
      <Button label="Send back" onPress={sendAction.run} />
    </Sheet>
  );
}

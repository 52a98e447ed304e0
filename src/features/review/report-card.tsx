import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { type ReactElement, useState } from 'react';

import { getFullValueMin } from '@/core/reports/report';
import type { QueueReport } from '@/core/reports/review-queue';
import { ReportPhoto } from '@/features/common/report-photo';
import { Button } from '@/ui/components/button';
import { Card } from '@/ui/components/card';
import { IconButton } from '@/ui/components/icon-button';
import { Tag } from '@/ui/components/tag';
import { Text } from '@/ui/components/text';
import { Column, Row } from '@/ui/layout/stacks';

import { CardHeader } from './card-header';
import { DeleteSheet } from './delete-sheet';
import { PartialApprovalSheet } from './partial-approval-sheet';
import { RetrySheet } from './retry-sheet';
import { useApproval } from './use-approval';

const SHEETS = { partial: PartialApprovalSheet, retry: RetrySheet, delete: DeleteSheet };

export function ReportCard({ report }: { report: QueueReport }): ReactElement {
  const approval = useApproval();
  const [sheetName, setSheetName] = useState<keyof typeof SHEETS | null>(null);
  const OpenSheet = sheetName && SHEETS[sheetName];

  return (
    <Card>
      <CardHeader
        profile={report.profile}
        title={report.title}
        day={report.day}
        sentAt={report.createdAt}
        accessory={
          <IconButton
            icon={TrashIcon}
            label="Delete report"
            variant="quiet"
            onPress={() => setSheetName('delete')}
          />
        }
      />
      {report.photoUri !== null && <ReportPhoto fileName={report.photoUri} />}
      {report.note !== null && <Text>{`“${report.note}”`}</Text>}
      {report.parentComment !== null && (
        <Text
          variant="caption"
          color="textSecondary"
        >{`Another try. You said: “${report.parentComment}”`}</Text>
      )}
      {report.countable && (
        <Row>
          <Tag label={`${report.quantity} × ${report.valueMin} min`} tint="neutral" />
        </Row>
      )}
      <Column gap="xs">
        <Button
          label={`Approve all ${getFullValueMin(report)} min`}
          icon={CheckIcon}
          onPress={() => approval.run([report.id])}
        />
        <Row gap="xs" align="stretch">
          <Button
            label="Approve part"
            variant="secondary"
            size="small"
            onPress={() => setSheetName('partial')}
            style={{ flex: 1 }}
          />
          <Button
            label="Ask again"
            variant="secondary"
            size="small"
            onPress={() => setSheetName('retry')}
            style={{ flex: 1 }}
          />
        </Row>
      </Column>
      {OpenSheet && <OpenSheet report={report} onClose={() => setSheetName(null)} />}
    </Card>
  );
}

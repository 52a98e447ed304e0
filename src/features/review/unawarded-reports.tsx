import { type ReactElement, useState } from 'react';

import { joinCaption } from '@/core/format/phrases';
import type { QueueReport } from '@/core/reports/review-queue';
import { ReviewedReportDetails } from '@/features/common/activity/review-details';
import { useDateFormatter } from '@/state/app-status';
import { Avatar } from '@/ui/components/avatar';
import { Button } from '@/ui/components/button';
import { ListCard } from '@/ui/components/card';
import { ButtonRow } from '@/ui/components/list-row';
import { Section } from '@/ui/layout/section';
import { Sheet } from '@/ui/overlays/sheet';

import { DeleteSheet } from './delete-sheet';

function UnawardedReportRow({ report }: { report: QueueReport }): ReactElement {
  const { formatRelativeDay } = useDateFormatter();
  const [sheetName, setSheetName] = useState<'details' | 'delete' | null>(null);
  const closeSheet = (): void => setSheetName(null);
  const isRetry = report.status === 'retry';

  return (
    <>
      <ButtonRow
        leading={<Avatar profile={report.profile} size={40} />}
        title={report.title}
        caption={joinCaption(
          report.profile.name,
          formatRelativeDay(report.day, 'medium'),
          isRetry ? 'trying again' : 'closed',
        )}
        onPress={() => setSheetName('details')}
      />
      {sheetName === 'details' && (
        <Sheet
          leading={<Avatar profile={report.profile} />}
          title={report.title}
          caption={report.profile.name}
          onClose={closeSheet}
        >
          <ReviewedReportDetails report={report} onUndone={closeSheet} />
          {isRetry && (
            <Button
              label="Delete report"
              variant="plainDanger"
              size="small"
              onPress={() => setSheetName('delete')}
            />
          )}
        </Sheet>
      )}
      {sheetName === 'delete' && <DeleteSheet report={report} onClose={closeSheet} />}
    </>
  );
}

export function UnawardedReports({ reports }: { reports: QueueReport[] }): ReactElement {
  return (
    <Section title="No minutes given">
      <ListCard>
        {reports.map((report) => (
          <UnawardedReportRow key={report.id} report={report} />
        ))}
      </ListCard>
    </Section>
  );
}

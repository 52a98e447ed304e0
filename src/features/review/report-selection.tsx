import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { type ReactElement, useState } from 'react';

import { formatCount } from '@/core/format/quantities';
import { getFullValueMin } from '@/core/reports/report';
import type { QueueReport } from '@/core/reports/review-queue';
import { Avatar } from '@/ui/components/avatar';
import { Button } from '@/ui/components/button';
import { ListCard } from '@/ui/components/card';
import { LinkButton } from '@/ui/components/link-button';
import { ChoiceRow } from '@/ui/forms/choice-row';
import { toggleValue } from '@/ui/forms/options';
import { Section } from '@/ui/layout/section';

import { describeItem } from './review-items';
import { useApproval } from './use-approval';

/** Approves several reports together. All of them start selected. */
export function ReportSelection({
  reports,
  onClose,
}: {
  reports: QueueReport[];
  onClose: () => void;
}): ReactElement {
  const approval = useApproval(onClose);
  const [selectedIds, setSelectedIds] = useState(reports.map(({ id }) => id));
  const selectedReports = reports.filter(({ id }) => selectedIds.includes(id));
  const totalMin = selectedReports.reduce((total, report) => total + getFullValueMin(report), 0);

  return (
    <Section title="Approve together" trailing={<LinkButton label="Cancel" onPress={onClose} />}>
      <ListCard>
        {reports.map((report) => (
          <ChoiceRow
            key={report.id}
            {...describeItem(report)}
            role="checkbox"
            leading={<Avatar profile={report.profile} size={40} />}
            isSelected={selectedIds.includes(report.id)}
            onPress={() => setSelectedIds(toggleValue(selectedIds, report.id))}
          />
        ))}
      </ListCard>
      <Button
        label={
          selectedReports.length === 0
            ? 'Choose a task to approve'
            : `Approve ${formatCount(selectedReports.length, 'task')} · ${totalMin} min`
        }
        icon={CheckIcon}
        disabled={selectedReports.length === 0}
        onPress={() => approval.run(selectedReports.map(({ id }) => id))}
      />
    </Section>
  );
}

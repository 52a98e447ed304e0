import { type ReactElement, useState } from 'react';

import { listPendingItems, type ReviewQueue } from '@/core/reports/review-queue';
import { Avatar } from '@/ui/components/avatar';
import { ListCard } from '@/ui/components/card';
import { LinkButton } from '@/ui/components/link-button';
import { ButtonRow } from '@/ui/components/list-row';
import { Section } from '@/ui/layout/section';
import { DoubleTapGuard } from '@/ui/motion/double-tap-guard';

import { ReportCard } from './report-card';
import { ReportSelection } from './report-selection';
import { describeItem, isReport } from './review-items';
import { RewardRequestCard } from './reward-request-card';

/** One item as a full card, and the others as rows that take its position when tapped. */
export function ReviewList({
  queue,
  onOpenItem,
}: {
  queue: ReviewQueue;
  onOpenItem: () => void;
}): ReactElement {
  const [openItemId, setOpenItemId] = useState<string | null>(null);
  const [isSelecting, setIsSelecting] = useState(false);
  const items = listPendingItems(queue);
  const openItem = items.find(({ id }) => id === openItemId) ?? items[0];
  const otherItems = items.filter((item) => item !== openItem);

  if (isSelecting) {
    return <ReportSelection reports={queue.reports} onClose={() => setIsSelecting(false)} />;
  }
  return (
    <>
      {openItem && (
        <DoubleTapGuard key={openItem.id}>
          {isReport(openItem) ? (
            <ReportCard report={openItem} />
          ) : (
            <RewardRequestCard request={openItem} />
          )}
        </DoubleTapGuard>
      )}
      {otherItems.length > 0 && (
        <Section
          title="Up next"
          trailing={
            queue.reports.length > 1 && (
              <LinkButton label="Approve several" onPress={() => setIsSelecting(true)} />
            )
          }
        >
          <ListCard>
            {otherItems.map((item) => (
              <ButtonRow
                key={item.id}
                {...describeItem(item)}
                leading={<Avatar profile={item.profile} size={40} />}
                onPress={() => {
                  setOpenItemId(item.id);
                  onOpenItem();
                }}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}

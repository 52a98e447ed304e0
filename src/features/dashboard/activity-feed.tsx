import { router } from 'expo-router';
import { memo, type ReactElement, useState } from 'react';

import type { HistoryRow } from '@/core/history/history-queries';
import { ActivityRow } from '@/features/common/activity/activity-row';
import { ActivitySheet } from '@/features/common/activity/activity-sheet';
import { QueryView } from '@/features/common/query-view';
import { useRecentActivity } from '@/state/history';
import { Card, ListCard } from '@/ui/components/card';
import { LinkButton } from '@/ui/components/link-button';
import { Text } from '@/ui/components/text';
import { Illustration } from '@/ui/illustrations/illustration';
import { Section } from '@/ui/layout/section';
import { Row } from '@/ui/layout/stacks';

const FEED_ROW_COUNT = 4;

function EmptyFeed(): ReactElement {
  return (
    <Card>
      <Row gap="sm">
        <Illustration name="noHistory" size={56} />
        <Text color="textSecondary">Minutes earned, moved and used will show here.</Text>
      </Row>
    </Card>
  );
}

export const ActivityFeed = memo(function ActivityFeed(): ReactElement {
  const activityQuery = useRecentActivity({}, FEED_ROW_COUNT);
  const [openRow, setOpenRow] = useState<HistoryRow | null>(null);

  return (
    <Section
      title="Activity"
      trailing={<LinkButton label="See all" onPress={() => router.navigate('/parent/history')} />}
    >
      <QueryView query={activityQuery}>
        {(rows) =>
          rows.length === 0 ? (
            <EmptyFeed />
          ) : (
            <ListCard>
              {rows.map((row) => (
                <ActivityRow key={row.sequence} row={row} isInFeed onPress={setOpenRow} />
              ))}
            </ListCard>
          )
        }
      </QueryView>
      {openRow && <ActivitySheet row={openRow} onClose={() => setOpenRow(null)} />}
    </Section>
  );
});

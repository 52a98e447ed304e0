import { router } from 'expo-router';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { type ReactElement, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { formatCount } from '@/core/format/quantities';
import { countPendingReviews } from '@/core/reports/review-queue';
import { LockButton } from '@/features/common/lock-button';
import { QueryView } from '@/features/common/query-view';
import { useSettingsAction } from '@/features/common/use-settings-action';
import { useFamily } from '@/state/app-status';
import { usePendingReviewCount, useReviewQueue } from '@/state/reports';
import { Banner } from '@/ui/components/banner';
import { ListCard } from '@/ui/components/card';
import { EmptyState } from '@/ui/components/empty-state';
import { SwitchRow } from '@/ui/forms/switch-row';
import { TabScreen } from '@/ui/layout/tab-screen';

import { ReviewList } from './review-list';
import { UnawardedReports } from './unawarded-reports';

function StraightToTodaySwitch(): ReactElement {
  const family = useFamily();
  const settingsAction = useSettingsAction();

  return (
    <ListCard>
      <SwitchRow
        title="Straight to today"
        caption="Approved minutes can be used at once, as far as they fit"
        value={family.straightToToday}
        onChange={(straightToToday) => settingsAction.run({ straightToToday })}
      />
    </ListCard>
  );
}

function ReadOnlyNotice({ itemCount }: { itemCount: number }): ReactElement {
  return (
    <Banner
      icon={LockSimpleIcon}
      title={`${formatCount(itemCount, 'item')} from read-only profiles`}
      message="They are kept, and return here when those profiles do."
      action={{ label: 'See profiles', onPress: () => router.navigate('/parent/profiles') }}
    />
  );
}

function describePendingCount(pendingCount: number | undefined): string {
  if (pendingCount === undefined) {
    return 'Tasks and rewards';
  }
  return pendingCount === 0 ? 'Nothing waiting' : `${pendingCount} waiting`;
}

export function ReviewScreen(): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const queueQuery = useReviewQueue();
  const pendingCount = usePendingReviewCount();

  return (
    <TabScreen
      overline={describePendingCount(pendingCount)}
      title="Review"
      actions={<LockButton />}
      scrollRef={scrollRef}
    >
      <QueryView query={queueQuery}>
        {(queue) => (
          <>
            {countPendingReviews(queue) > 0 ? (
              <ReviewList queue={queue} onOpenItem={() => scrollRef.current?.scrollTo({ y: 0 })} />
            ) : (
              <EmptyState
                isCompact={queue.unawardedReports.length > 0}
                illustration="caughtUp"
                title="All caught up"
                message="Finished tasks and reward requests will appear here."
                action={{
                  label: 'See today’s activity',
                  onPress: () => router.navigate('/parent/history'),
                }}
              />
            )}
            <StraightToTodaySwitch />
            {queue.unawardedReports.length > 0 && (
              <UnawardedReports reports={queue.unawardedReports} />
            )}
            {queue.readOnlyCount > 0 && <ReadOnlyNotice itemCount={queue.readOnlyCount} />}
          </>
        )}
      </QueryView>
    </TabScreen>
  );
}

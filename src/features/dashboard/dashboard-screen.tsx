import type { ReactElement } from 'react';

import { countPendingReviews, type ReviewQueue } from '@/core/reports/review-queue';
import { LockButton } from '@/features/common/lock-button';
import { QueryView } from '@/features/common/query-view';
import { useAppStatus, useDateFormatter, useFamily } from '@/state/app-status';
import { useProfileSummaries } from '@/state/profiles';
import { useReviewQueue } from '@/state/reports';
import { useSetupProgress } from '@/state/setup';
import { AfterFirstFrame } from '@/ui/layout/after-first-frame';
import { TabScreen } from '@/ui/layout/tab-screen';

import { ActivityFeed } from './activity-feed';
import { DateNotice } from './date-notice';
import { ProfileCard } from './profile-card';
import { ReadOnlyProfilesNotice } from './read-only-profiles-notice';
import { ReviewSummary } from './review-summary';
import { isSetupComplete, SetupChecklist } from './setup-checklist';
import { Shortcuts } from './shortcuts';

/** The screen's main action: waiting reviews come before the setup checklist. */
function MainCard({ queue }: { queue: ReviewQueue }): ReactElement | null {
  const { checklistDismissed } = useFamily();
  const { data: progress } = useSetupProgress();

  if (
    countPendingReviews(queue) > 0 ||
    checklistDismissed ||
    (progress && isSetupComplete(progress))
  ) {
    return <ReviewSummary queue={queue} />;
  }
  return progress ? <SetupChecklist progress={progress} /> : null;
}

export function DashboardScreen(): ReactElement {
  const { today } = useAppStatus();
  const { formatDay } = useDateFormatter();
  const queueQuery = useReviewQueue();
  const { data: summaries } = useProfileSummaries();

  return (
    <TabScreen overline={formatDay(today, 'long')} title="Today" actions={<LockButton />}>
      <DateNotice />
      <ReadOnlyProfilesNotice />
      <QueryView query={queueQuery}>
        {(queue) => (
          <>
            <MainCard queue={queue} />
            {summaries?.map((summary) => (
              <ProfileCard key={summary.profile.id} summary={summary} />
            ))}
            <AfterFirstFrame>
              <ActivityFeed />
              <Shortcuts />
            </AfterFirstFrame>
          </>
        )}
      </QueryView>
    </TabScreen>
  );
}

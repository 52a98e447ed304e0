import { useMember } from '@/state/profiles';
import { useReviewQueue } from '@/state/reports';

/** Tells a member who has no minutes today what comes next. */
export function useNoMinutesHint(): string {
  const { profile, balance } = useMember();
  const hasPendingReport = useReviewQueue().data?.reports.some(
    ({ profileId }) => profileId === profile.id,
  );

  if (balance.bankMin > 0) {
    return 'Ask a parent for minutes from your bank.';
  }
  return hasPendingReport
    ? 'A parent will check your tasks soon.'
    : 'Finish a task to earn some minutes.';
}

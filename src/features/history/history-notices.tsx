import { router } from 'expo-router';
import { CrownIcon } from 'phosphor-react-native/src/icons/Crown';
import type { ReactElement } from 'react';

import { isPeriodAvailable } from '@/core/history/history-period';
import { FREE_HISTORY_DAY_COUNT, getHistoryStartDay } from '@/core/plans/plan';
import { openPaywall } from '@/features/common/open-paywall';
import { QueryView } from '@/features/common/query-view';
import { useAppStatus } from '@/state/app-status';
import { useFirstHistoryDay } from '@/state/history';
import { Banner } from '@/ui/components/banner';
import { EmptyState } from '@/ui/components/empty-state';

import type { HistorySelection } from './history-selection';

interface EmptyHistoryProps {
  selection: HistorySelection;
  onChange: (selection: HistorySelection) => void;
}

/** Tells a family without any history apart from a filter without matches. */
export function EmptyHistory({ selection, onChange }: EmptyHistoryProps): ReactElement {
  const { plan, today } = useAppStatus();
  const longestPeriod = isPeriodAvailable('allTime', plan, today) ? 'allTime' : '15days';
  const isFiltered =
    selection.period !== longestPeriod || Boolean(selection.profileId ?? selection.typeGroup);
  const clearAction = {
    label: 'Show all activity',
    onPress: () => onChange({ period: longestPeriod }),
  };

  return (
    <QueryView query={useFirstHistoryDay()}>
      {(firstDay) =>
        firstDay === null ? (
          <EmptyState
            illustration="noHistory"
            title="No history yet"
            message="Every minute earned, moved or used will be listed here."
            action={{
              label: 'Log a finished task',
              onPress: () => router.navigate('/parent/log-task'),
            }}
          />
        ) : (
          <EmptyState
            isCompact
            illustration="noResults"
            title="Nothing to show"
            message="No activity matches these days and filters."
            action={isFiltered ? clearAction : undefined}
          />
        )
      }
    </QueryView>
  );
}

/** Ends the list when the plan hides older entries. */
export function OlderHistoryNotice(): ReactElement | null {
  const { plan, today } = useAppStatus();
  const { data: firstDay } = useFirstHistoryDay();
  const startDay = getHistoryStartDay(plan, today);
  if (!firstDay || !startDay || firstDay >= startDay) {
    return null;
  }

  return (
    <Banner
      icon={CrownIcon}
      title="Older history is kept"
      message={`Free shows the last ${FREE_HISTORY_DAY_COUNT} days. Premium shows everything.`}
      action={{ label: 'See Premium', onPress: () => openPaywall('history') }}
    />
  );
}

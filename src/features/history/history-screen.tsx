import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { type ReactElement, useState } from 'react';

import type { HistoryFilter } from '@/core/history/history-filter';
import { getPeriodRange, isPeriodAvailable } from '@/core/history/history-period';
import type { HistoryRow } from '@/core/history/history-queries';
import { hasFeature } from '@/core/plans/plan';
import { ActivitySheet } from '@/features/common/activity/activity-sheet';
import { LockButton } from '@/features/common/lock-button';
import { openPaywall } from '@/features/common/open-paywall';
import { useAppStatus, useDateFormatter } from '@/state/app-status';
import { IconButton } from '@/ui/components/icon-button';
import { TabBarFade } from '@/ui/layout/page-fade';
import { ScreenFrame } from '@/ui/layout/screen-frame';
import { Column } from '@/ui/layout/stacks';
import { TabHeader } from '@/ui/layout/tab-screen';

import { ExportSheet } from './export-sheet';
import { FilterChips } from './filter-chips';
import { HistoryList } from './history-list';
import { EmptyHistory } from './history-notices';
import { DEFAULT_PERIOD, describePeriod, type HistorySelection } from './history-selection';
import { InsightsSection } from './insights-section';

/** Falls back to the default period when Premium ends while a longer one is selected. */
function useHistorySelection(): [HistorySelection, (selection: HistorySelection) => void] {
  const { plan, today } = useAppStatus();
  const [selection, setSelection] = useState<HistorySelection>({ period: DEFAULT_PERIOD });
  const period = isPeriodAvailable(selection.period, plan, today)
    ? selection.period
    : DEFAULT_PERIOD;
  return [{ ...selection, period }, setSelection];
}

export function HistoryScreen(): ReactElement {
  const { plan, today } = useAppStatus();
  const [selection, setSelection] = useHistorySelection();
  const [openRow, setOpenRow] = useState<HistoryRow | null>(null);
  const [isExportOpen, setIsExportOpen] = useState(false);
  const { period, profileId, typeGroup } = selection;
  const filter: HistoryFilter = { profileId, typeGroup, range: getPeriodRange(period, today) };
  const periodLabel = describePeriod(period, 'long', useDateFormatter());

  const actions = (
    <>
      <IconButton
        icon={ExportIcon}
        label="Export"
        onPress={() =>
          hasFeature(plan, 'exports') ? setIsExportOpen(true) : openPaywall('exports')
        }
      />
      <LockButton />
    </>
  );
  const header = (
    <Column gap="sm">
      <TabHeader overline={periodLabel} title="History" actions={actions} />
      <FilterChips selection={selection} onChange={setSelection} />
      <InsightsSection filter={filter} />
    </Column>
  );

  return (
    <ScreenFrame>
      <HistoryList
        filter={filter}
        header={header}
        emptyState={<EmptyHistory selection={selection} onChange={setSelection} />}
        onPressRow={setOpenRow}
      />
      <TabBarFade />
      {openRow && <ActivitySheet row={openRow} onClose={() => setOpenRow(null)} />}
      {isExportOpen && (
        <ExportSheet
          filter={filter}
          periodLabel={periodLabel}
          onClose={() => setIsExportOpen(false)}
        />
      )}
    </ScreenFrame>
  );
}

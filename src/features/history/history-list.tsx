import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { type ReactElement, useRef } from 'react';

import type { HistoryFilter } from '@/core/history/history-filter';
import type { HistoryRow } from '@/core/history/history-queries';
import { QueryFallback } from '@/features/common/query-view';
import { useHistoryRows } from '@/state/history';
import { CONTENT_STYLE, useTabBarClearance } from '@/ui/layout/dimensions';
import { Column } from '@/ui/layout/stacks';
import { spacing } from '@/ui/theme/tokens';

import { getDayPosition, HistoryItem } from './history-item';
import { OlderHistoryNotice } from './history-notices';

interface HistoryListProps {
  filter: HistoryFilter;
  header: ReactElement;
  emptyState: ReactElement;
  onPressRow: (row: HistoryRow) => void;
}

export function HistoryList({
  filter,
  header,
  emptyState,
  onPressRow,
}: HistoryListProps): ReactElement {
  const listRef = useRef<FlashListRef<HistoryRow>>(null);
  const paddingBottom = useTabBarClearance();
  const rowsQuery = useHistoryRows(filter);
  const { data: rows = [], isSuccess, hasNextPage, fetchNextPage } = rowsQuery;
  useScrollToTop(listRef);

  const footer = (
    <Column gap="md" style={{ paddingTop: spacing.md }}>
      {isSuccess && rows.length === 0 && emptyState}
      {isSuccess && !hasNextPage ? <OlderHistoryNotice /> : <QueryFallback query={rowsQuery} />}
    </Column>
  );

  async function loadNextPage(): Promise<void> {
    // Fetching at once would cancel the refresh after a command and keep its stale rows.
    if (rowsQuery.isRefetching) {
      await rowsQuery.refetch({ cancelRefetch: false });
    }
    await fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={(row) => String(row.sequence)}
      renderItem={({ item, index }) => (
        <HistoryItem row={item} {...getDayPosition(rows, index)} onPress={onPressRow} />
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      onEndReached={hasNextPage ? () => void loadNextPage() : undefined}
      onEndReachedThreshold={1}
      // Following a row that two filters share would scroll the filter chips out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ ...CONTENT_STYLE, paddingBottom }}
    />
  );
}

import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/ui/components/empty-state';
import { Skeleton } from '@/ui/components/skeleton';
import { PageScreen } from '@/ui/layout/page-screen';
import { EnterView } from '@/ui/motion/enter-view';
import { spacing } from '@/ui/theme/tokens';

interface QueryState {
  isError: boolean;
  refetch: () => Promise<unknown>;
}

/** The skeleton or the error of a query that has no data. */
export function QueryFallback({ query }: { query: QueryState }): ReactElement {
  if (!query.isError) {
    return <Skeleton />;
  }
  return (
    <EmptyState
      illustration="error"
      title="This didn’t load"
      message="Your family’s minutes are safe on this device."
      action={{ label: 'Try again', onPress: () => void query.refetch() }}
    />
  );
}

/** A whole page for `QueryFallback`, for a form that needs its data before it can render. */
export function PageFallback({ title, query }: { title: string; query: QueryState }): ReactElement {
  return (
    <PageScreen title={title}>
      <QueryFallback query={query} />
    </PageScreen>
  );
}

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or its skeleton or error. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactElement {
  return query.isSuccess ? (
    <EnterView style={styles.content}>{children(query.data)}</EnterView>
  ) : (
    <QueryFallback query={query} />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm },
});

import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { sizes, spacing } from '@/ui/theme/tokens';

/** One line of chips that scrolls to the screen's edges. */
export function ChipScroller({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -sizes.pageGutter },
  content: { gap: spacing.xs, paddingHorizontal: sizes.pageGutter },
});

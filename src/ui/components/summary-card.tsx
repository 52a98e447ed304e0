import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { useTheme } from '@/ui/theme/theme';
import { radius, spacing } from '@/ui/theme/tokens';

/** The theme's dark gradient. Its content uses the `onSummary` and `accent` roles. */
export function SummaryGradient(props: ViewProps): ReactElement {
  const { colors } = useTheme();
  return (
    <LinearGradient
      {...props}
      colors={[colors.summaryStart, colors.summaryEnd]}
      start={{ x: 0.3, y: 0 }}
      end={{ x: 0.7, y: 1 }}
    />
  );
}

export function SummaryCard({ style, ...props }: ViewProps): ReactElement {
  return <SummaryGradient {...props} style={[styles.card, style]} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg, borderRadius: radius.summary, overflow: 'hidden' },
});

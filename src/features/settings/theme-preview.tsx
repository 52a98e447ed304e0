import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import type { ThemeName } from '@/core/family/appearance';
import { SummaryGradient } from '@/ui/components/summary-card';
import { Mascot } from '@/ui/illustrations/mascot';
import { Column, Row } from '@/ui/layout/stacks';
import { buildTheme, createStyles, ThemeContext, useTheme } from '@/ui/theme/theme';
import { radius, spacing } from '@/ui/theme/tokens';

function ScreenThumbnail(): ReactElement {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.page}>
      <SummaryGradient style={styles.summary}>
        <Column fill gap="xs">
          <View style={styles.summaryText} />
          <View style={styles.accentButton} />
        </Column>
        <Mascot stage={3} size={42} />
      </SummaryGradient>
      <Row gap="xs" style={styles.row}>
        <View style={styles.rowIcon} />
        <View style={styles.rowText} />
        <View style={styles.rowButton} />
      </Row>
    </View>
  );
}

/** A thumbnail of Member Home in the theme `name`, in the current colour scheme. */
export function ThemePreview({ name }: { name: ThemeName }): ReactElement {
  const { scheme } = useTheme();
  const theme = useMemo(() => buildTheme(name, scheme), [name, scheme]);

  return (
    <ThemeContext value={theme}>
      <ScreenThumbnail />
    </ThemeContext>
  );
}

const useStyles = createStyles(({ colors }) => {
  const pill = { borderRadius: radius.pill };
  return {
    page: { gap: 6, padding: spacing.xs, backgroundColor: colors.primaryTint },
    summary: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs, borderRadius: 10 },
    summaryText: { ...pill, width: '80%', height: 7, backgroundColor: colors.onSummary },
    accentButton: { ...pill, width: '55%', height: 13, backgroundColor: colors.accent },
    row: { padding: 6, borderRadius: 10, backgroundColor: colors.card },
    rowIcon: { width: 18, height: 18, borderRadius: 6, backgroundColor: colors.primaryTint },
    rowText: { ...pill, flex: 1, height: 6, backgroundColor: colors.muted },
    rowButton: { ...pill, width: 26, height: 13, backgroundColor: colors.primary },
  };
});

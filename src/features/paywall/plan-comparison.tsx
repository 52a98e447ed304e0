import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { FREE_HISTORY_DAY_COUNT, FREE_LIMITS } from '@/core/plans/plan';
import { Card, ListCard } from '@/ui/components/card';
import { ListRow } from '@/ui/components/list-row';
import { Text } from '@/ui/components/text';
import { useScreenSize } from '@/ui/layout/dimensions';
import { Column, Row } from '@/ui/layout/stacks';
import { useTheme } from '@/ui/theme/theme';
import { spacing } from '@/ui/theme/tokens';

interface Benefit {
  label: string;
  /** Absent for a feature that only Premium has. */
  limits?: { free: string | number; premium: string };
}

const BENEFITS: Benefit[] = [
  { label: 'Profiles', limits: { free: FREE_LIMITS.profiles, premium: 'Unlimited' } },
  { label: 'Your own tasks', limits: { free: FREE_LIMITS.customTasks, premium: 'Unlimited' } },
  { label: 'Your own rewards', limits: { free: FREE_LIMITS.customRewards, premium: 'Unlimited' } },
  { label: 'History', limits: { free: `${FREE_HISTORY_DAY_COUNT} days`, premium: 'All' } },
  { label: 'Weekend and holiday rules' },
  { label: 'Exports and themes' },
];

function describeLimits({ limits }: Benefit): string {
  return limits ? `${limits.premium} with Premium, ${limits.free} on Free` : 'Only with Premium';
}

interface TableRowProps extends ViewProps {
  label?: string;
  free: string | number;
  premium: ReactNode;
}

function TableRow({ label, free, premium, ...viewProps }: TableRowProps): ReactElement {
  return (
    <Row {...viewProps}>
      <Column fill>
        <Text variant="label">{label}</Text>
      </Column>
      <Text variant="caption" color="textSecondary" align="center" style={styles.freeCell}>
        {free}
      </Text>
      <Column align="center" style={styles.premiumCell}>
        {typeof premium === 'string' ? (
          <Text variant="label" color="primary">
            {premium}
          </Text>
        ) : (
          premium
        )}
      </Column>
    </Row>
  );
}

/** A table of Free against Premium, or a list where three columns do not fit. */
export function PlanComparison(): ReactElement {
  const { colors } = useTheme();
  const { isNarrow, hasLargeText } = useScreenSize();
  const checkMark = <CheckCircleIcon size={19} weight="fill" color={colors.primary} />;

  if (isNarrow || hasLargeText) {
    return (
      <ListCard>
        {BENEFITS.map((benefit) => (
          <ListRow key={benefit.label} title={benefit.label} caption={describeLimits(benefit)} />
        ))}
      </ListCard>
    );
  }
  return (
    <Card style={styles.table}>
      <TableRow aria-hidden free="Free" premium="Premium" />
      {BENEFITS.map((benefit) => (
        <TableRow
          key={benefit.label}
          accessible
          aria-label={`${benefit.label}: ${describeLimits(benefit)}`}
          label={benefit.label}
          free={benefit.limits?.free ?? '–'}
          premium={benefit.limits?.premium ?? checkMark}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The rows spread into spare height, and close up when the prices need it.
  table: {
    flexGrow: 1,
    maxHeight: 280,
    justifyContent: 'space-around',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
    paddingLeft: 14,
    paddingRight: spacing.xs,
  },
  freeCell: { width: 52 },
  premiumCell: { width: 80 },
});

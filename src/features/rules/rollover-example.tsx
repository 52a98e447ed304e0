import type { ReactElement } from 'react';
import { View } from 'react-native';

import { calculateRollover, type Rollover } from '@/core/rollover/calculate-rollover';
import type { DayRules } from '@/core/rules/rule-set';
import { Card } from '@/ui/components/card';
import { Text } from '@/ui/components/text';
import { Column, Row } from '@/ui/layout/stacks';
import type { ColorRole } from '@/ui/theme/palettes';
import { createStyles, useTheme } from '@/ui/theme/theme';
import { radius } from '@/ui/theme/tokens';

import { findExampleError, getExampleRemainingMin } from './example-input';

/** Shows the opening balance as a part of `maxAvailableMin`. */
function OpeningBar({
  rollover: { carriedMin, todayMin },
  maxAvailableMin,
}: {
  rollover: Rollover;
  maxAvailableMin: number;
}): ReactElement {
  const styles = useStyles();

  return (
    <Row aria-hidden align="stretch" style={styles.bar}>
      {carriedMin > 0 && <View style={[styles.carried, { flex: carriedMin }]} />}
      {todayMin > carriedMin && (
        <View style={[styles.allowance, { flex: todayMin - carriedMin }]} />
      )}
      {maxAvailableMin > todayMin && <View style={{ flex: maxAvailableMin - todayMin }} />}
    </Row>
  );
}

interface LegendRowProps {
  label: string;
  minutes: number;
  color: ColorRole;
}

function LegendRow({ label, minutes, color }: LegendRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Row gap="xs" accessible role="group" aria-label={`${label}, ${minutes} min`}>
      <View style={[styles.dot, { backgroundColor: colors[color] }]} />
      <Text style={{ flex: 1 }}>{label}</Text>
      <Text variant="label" tabular>{`${minutes} min`}</Text>
    </Row>
  );
}

interface RolloverExampleProps {
  rules: DayRules;
  /** Adds the example's assumption, because tomorrow may have another rule set. */
  hasOtherRuleSets: boolean;
}

export function RolloverExample({ rules, hasOtherRuleSets }: RolloverExampleProps): ReactElement {
  const error = findExampleError(rules);
  if (error !== undefined) {
    return (
      <Card tint="neutral">
        <Text variant="overline" color="textSecondary">
          To see how tomorrow starts
        </Text>
        <Text>{error}</Text>
      </Card>
    );
  }

  const remainingMin = getExampleRemainingMin(rules);
  const rollover = calculateRollover(remainingMin, rules, rules);
  return (
    <Card tint="primary">
      <Column gap="xxs">
        <Text variant="overline" color="primary">{`If ${remainingMin} min are left tonight`}</Text>
        <Text variant="headline">{`Tomorrow starts at ${rollover.todayMin} min`}</Text>
      </Column>
      <OpeningBar rollover={rollover} maxAvailableMin={rules.maxAvailableMin} />
      <Column gap="xs">
        <LegendRow label="Carried over" minutes={rollover.carriedMin} color="accentStrong" />
        <LegendRow label="Allowance" minutes={rollover.allowanceMin} color="primary" />
        {rollover.toBankMin > 0 && (
          <LegendRow label="Goes to the bank" minutes={rollover.toBankMin} color="controlBorder" />
        )}
        {rollover.expiredMin > 0 && (
          <LegendRow label="Expires" minutes={rollover.expiredMin} color="controlBorder" />
        )}
      </Column>
      {hasOtherRuleSets && (
        <Text variant="caption" color="textSecondary">
          When these rules apply on both days.
        </Text>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    gap: 2,
    height: 16,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  carried: { backgroundColor: colors.accentStrong },
  allowance: { backgroundColor: colors.primary },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
}));

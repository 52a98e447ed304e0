import type { ReactElement } from 'react';

import type { DayRules } from '@/core/rules/rule-set';
import { Text } from '@/ui/components/text';
import { Column, Row } from '@/ui/layout/stacks';
import { spacing } from '@/ui/theme/tokens';

import { NUMBER_FIELDS } from './number-fields';

function SummaryRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row wrap justify="space-between" accessible role="group" aria-label={`${label}, ${value}`}>
      <Text color="textSecondary">{label}</Text>
      <Text variant="rowTitle">{value}</Text>
    </Row>
  );
}

/** The numbers of a rule set, as a row of a `ListCard`. */
export function RuleSummary({ rules }: { rules: DayRules }): ReactElement {
  const carryDescriptions = {
    none: 'Expires',
    capped: `Carry up to ${rules.carryCapMin} min`,
    all: 'Carry all',
  };

  return (
    <Column gap="xs" style={{ paddingVertical: spacing.sm }}>
      <SummaryRow
        label={NUMBER_FIELDS.allowance.label}
        value={rules.allowanceMin === 0 ? 'None' : `${rules.allowanceMin} min`}
      />
      <SummaryRow label={NUMBER_FIELDS.maxAvailable.label} value={`${rules.maxAvailableMin} min`} />
      <SummaryRow label="Unused time" value={carryDescriptions[rules.carryMode]} />
    </Column>
  );
}

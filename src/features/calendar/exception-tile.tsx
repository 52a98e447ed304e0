import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import type { ReactElement } from 'react';

import type { RuleSet } from '@/core/rules/rule-set';
import { RuleSetTile } from '@/features/common/calendar/rule-set-display';
import { IconTile } from '@/ui/components/icon-tile';

/** An exception without a `ruleSet` means no allowance. */
export function ExceptionTile({ ruleSet }: { ruleSet?: RuleSet }): ReactElement {
  return ruleSet ? (
    <RuleSetTile ruleSet={ruleSet} />
  ) : (
    <IconTile icon={ProhibitIcon} tint="neutral" />
  );
}

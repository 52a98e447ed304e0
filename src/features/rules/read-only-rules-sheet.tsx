import { type ReactElement, useState } from 'react';

import type { RuleSet } from '@/core/rules/rule-set';
import { deleteRuleSet } from '@/core/rules/rule-set-commands';
import type { RuleConfig } from '@/core/rules/select-rule-set';
import { RuleSetTile } from '@/features/common/calendar/rule-set-display';
import { useAction } from '@/features/common/use-action';
import { useDateFormatter } from '@/state/app-status';
import { useCore } from '@/state/core';
import { Button } from '@/ui/components/button';
import { ListCard } from '@/ui/components/card';
import { Text } from '@/ui/components/text';
import { ConfirmSheet } from '@/ui/overlays/confirm-sheet';
import { useFeedback } from '@/ui/overlays/feedback';
import { Sheet } from '@/ui/overlays/sheet';

import { describeDays, describeDeletion } from './rule-captions';
import { RuleSummary } from './rule-summary';

interface ReadOnlyRulesSheetProps {
  ruleSet: RuleSet;
  ruleConfig: RuleConfig;
  onClose: () => void;
}

/** Shows a rule set that was kept after a downgrade, and can delete it. */
export function ReadOnlyRulesSheet({
  ruleSet,
  ruleConfig,
  onClose,
}: ReadOnlyRulesSheetProps): ReactElement {
  const { runCommand } = useCore();
  const { showSuccess } = useFeedback();
  const dateFormatter = useDateFormatter();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const deleteAction = useAction(async () => {
    await runCommand(deleteRuleSet, ruleSet.id);
    onClose();
    showSuccess('Rules deleted');
  });

  if (isConfirmingDeletion) {
    return (
      <ConfirmSheet
        title="Delete rules?"
        message={describeDeletion(ruleSet, ruleConfig, dateFormatter)}
        confirmLabel="Delete"
        isDestructive
        onConfirm={deleteAction.run}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title={ruleSet.name}
      caption={describeDays(ruleSet, dateFormatter)}
      leading={<RuleSetTile ruleSet={ruleSet} />}
      onClose={onClose}
    >
      <ListCard>
        <RuleSummary rules={ruleSet} />
      </ListCard>
      <Text color="textSecondary">
        These rules are kept but read-only. They apply again if you go back to Premium.
      </Text>
      <Button
        label="Delete rules"
        variant="plainDanger"
        onPress={() => setIsConfirmingDeletion(true)}
      />
    </Sheet>
  );
}

import type { ReactElement } from 'react';

import { formatList } from '@/core/format/phrases';
import { grantMissingAllowances } from '@/core/rollover/missing-allowances';
import { useAction } from '@/features/common/use-action';
import { useCore } from '@/state/core';
import { useMissingAllowances } from '@/state/rules';
import { Button } from '@/ui/components/button';
import { Card } from '@/ui/components/card';
import { Text } from '@/ui/components/text';
import { Column } from '@/ui/layout/stacks';
import { useFeedback } from '@/ui/overlays/feedback';

/** Offers today's allowance to the members who have not had one. Hidden when there are none. */
export function AllowanceOffer(): ReactElement | null {
  const { runCommand } = useCore();
  const { showSuccess } = useFeedback();
  const { data: missingAllowances = [] } = useMissingAllowances();
  const grantAction = useAction(async () => {
    const profileIds = missingAllowances.map(({ profile }) => profile.id);
    await runCommand(grantMissingAllowances, profileIds);
    showSuccess('Today’s allowance given');
  });
  if (missingAllowances.length === 0) {
    return null;
  }

  const amounts = missingAllowances.map(
    ({ profile, ruleSet }) => `${profile.name} ${ruleSet.allowanceMin} min`,
  );
  return (
    <Card tint="yellow">
      <Column gap="xxs">
        <Text variant="heading" role="heading">
          Start today?
        </Text>
        <Text>
          {`Allowances arrive at midnight. You can give ${formatList(amounts)} for today now.`}
        </Text>
      </Column>
      <Button label="Give today’s allowance" size="small" onPress={grantAction.run} />
    </Card>
  );
}

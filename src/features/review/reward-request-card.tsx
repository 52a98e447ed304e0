import { GiftIcon } from 'phosphor-react-native/src/icons/Gift';
import type { ReactElement } from 'react';

import type { Command } from '@/core/core';
import type { PendingRewardRequest } from '@/core/reports/review-queue';
import { declineReward, giveReward, undoRewardDecision } from '@/core/rewards/reward-requests';
import { useAction } from '@/features/common/use-action';
import { useUndoToast } from '@/features/common/use-undo-toast';
import { useCore } from '@/state/core';
import { Button } from '@/ui/components/button';
import { Card } from '@/ui/components/card';
import { PictureTile } from '@/ui/components/picture-tile';
import { PICTURES } from '@/ui/components/pictures';
import { Text } from '@/ui/components/text';
import { Column } from '@/ui/layout/stacks';

import { CardHeader } from './card-header';

export function RewardRequestCard({ request }: { request: PendingRewardRequest }): ReactElement {
  const { runCommand } = useCore();
  const showUndoToast = useUndoToast();
  const decideAction = useAction(
    async (decide: Command<[requestId: string], void>, message: string) => {
      await runCommand(decide, request.id);
      showUndoToast(message, () => runCommand(undoRewardDecision, request.id));
    },
  );

  return (
    <Card>
      <CardHeader
        profile={request.profile}
        title={request.name}
        day={request.day}
        sentAt={request.at}
      />
      <Card tint={PICTURES[request.icon].tint} style={{ alignItems: 'center' }}>
        <PictureTile name={request.icon} size={88} isOnTint />
        <Column align="center">
          <Text variant="heading">{`${request.costMin} min set aside`}</Text>
          <Text variant="caption" color="textSecondary" align="center">
            If you decline, they go back to the bank.
          </Text>
        </Column>
      </Card>
      <Column gap="xs">
        <Button
          label="Mark as given"
          icon={GiftIcon}
          onPress={() => decideAction.run(giveReward, `${request.name} given`)}
        />
        <Button
          label="Decline"
          variant="secondary"
          size="small"
          onPress={() =>
            decideAction.run(declineReward, `${request.costMin} min returned to the bank`)
          }
        />
      </Column>
    </Card>
  );
}

import { PaperPlaneTiltIcon } from 'phosphor-react-native/src/icons/PaperPlaneTilt';
import { PiggyBankIcon } from 'phosphor-react-native/src/icons/PiggyBank';
import type { ReactElement } from 'react';

import type { Reward } from '@/core/rewards/reward';
import { setRewardGoal } from '@/core/rewards/reward-commands';
import { requestReward } from '@/core/rewards/reward-requests';
import { useAction } from '@/features/common/use-action';
import { useCore } from '@/state/core';
import { useMember } from '@/state/profiles';
import { Button } from '@/ui/components/button';
import { PictureTile } from '@/ui/components/picture-tile';
import { ProgressBar } from '@/ui/components/progress-bar';
import { Text } from '@/ui/components/text';
import { Column } from '@/ui/layout/stacks';
import { useFeedback } from '@/ui/overlays/feedback';
import { Sheet } from '@/ui/overlays/sheet';

interface RewardSheetProps {
  reward: Reward;
  spendableMin: number;
  onClose: () => void;
}

/** Lets a member ask for a reward, or save for it. */
export function RewardSheet({ reward, spendableMin, onClose }: RewardSheetProps): ReactElement {
  const { runCommand } = useCore();
  const { profile } = useMember();
  const { showSuccess, showCelebration } = useFeedback();
  const missingMin = reward.costMin - spendableMin;
  const isGoal = profile.goalRewardId === reward.id;

  const requestAction = useAction(async () => {
    await runCommand(requestReward, profile.id, reward.id);
    onClose();
    showCelebration({
      picture: <PictureTile name={reward.icon} size={120} />,
      title: 'Asked!',
      text: 'A parent will answer soon.',
    });
  });
  const goalAction = useAction(async () => {
    await runCommand(setRewardGoal, profile.id, isGoal ? null : reward.id);
    onClose();
    showSuccess(isGoal ? 'No longer saving for it' : `Saving for ${reward.name}`);
  });

  return (
    <Sheet
      leading={<PictureTile name={reward.icon} size={56} />}
      title={reward.name}
      caption={`${reward.costMin} min`}
      onClose={onClose}
    >
      {missingMin > 0 && (
        <ProgressBar
          fraction={spendableMin / reward.costMin}
          label="Saved"
          height={12}
          color="accentStrong"
        />
      )}
      <Text color="textSecondary">
        {missingMin > 0
          ? `You need ${missingMin} min more. Every task gets you closer.`
          : 'Your minutes are set aside until a parent answers. If it’s a no, you get them all back.'}
      </Text>
      <Column gap="xxs">
        {missingMin <= 0 && (
          <Button label="Ask a parent" icon={PaperPlaneTiltIcon} onPress={requestAction.run} />
        )}
        {missingMin > 0 && !isGoal && (
          <Button label="Save for this" icon={PiggyBankIcon} onPress={goalAction.run} />
        )}
        {isGoal && (
          <Button
            label="Stop saving for this"
            variant={missingMin > 0 ? 'secondary' : 'plain'}
            onPress={goalAction.run}
          />
        )}
      </Column>
    </Sheet>
  );
}

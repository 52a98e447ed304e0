import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { joinCaption } from '@/core/format/phrases';
import { formatCount } from '@/core/format/quantities';
import type { Reward } from '@/core/rewards/reward';
import { PlanTabScreen } from '@/features/common/plan-tab-screen';
import { describeAssignees } from '@/features/common/profile-chips';
import { QueryView } from '@/features/common/query-view';
import { ReadOnlyTag } from '@/features/common/read-only-tag';
import { useUsableProfiles } from '@/state/profiles';
import { useRewards } from '@/state/rewards';
import { ListCard } from '@/ui/components/card';
import { EmptyState } from '@/ui/components/empty-state';
import { ButtonRow } from '@/ui/components/list-row';
import { Minutes } from '@/ui/components/minutes';
import { PictureTile } from '@/ui/components/picture-tile';
import { PromoRow } from '@/ui/components/promo-row';
import { Mascot } from '@/ui/illustrations/mascot';

import { REWARD_KIND_LABELS } from './reward-kinds';

function openIdeas(): void {
  router.navigate('/parent/reward-ideas');
}

function RewardList({ rewards }: { rewards: Reward[] }): ReactElement {
  const profiles = useUsableProfiles();
  if (rewards.length === 0) {
    return (
      <EmptyState
        illustration="noRewards"
        title="No rewards yet"
        message="Give them something to save up for, like baking together or a bike trip."
        action={{ label: 'Browse reward ideas', onPress: openIdeas }}
      />
    );
  }

  return (
    <>
      <PromoRow
        leading={<Mascot stage={4} size={58} />}
        title="Reward ideas"
        caption="Baking, camp-outs and more"
        onPress={openIdeas}
      />
      <ListCard>
        {[...rewards]
          .sort((first, second) => first.costMin - second.costMin)
          .map((reward) => (
            <ButtonRow
              key={reward.id}
              leading={<PictureTile name={reward.icon} />}
              title={reward.name}
              caption={joinCaption(
                REWARD_KIND_LABELS[reward.kind],
                describeAssignees(reward.assignedProfileIds, profiles),
              )}
              trailing={reward.isReadOnly ? <ReadOnlyTag /> : <Minutes value={reward.costMin} />}
              onPress={() => router.navigate(`/parent/reward?rewardId=${reward.id}`)}
            />
          ))}
      </ListCard>
    </>
  );
}

export function RewardListScreen(): ReactElement {
  const rewardsQuery = useRewards();
  const rewardCount = rewardsQuery.data?.length;

  return (
    <PlanTabScreen
      section="rewards"
      overline={rewardCount ? formatCount(rewardCount, 'reward') : 'Treats'}
      addLabel="Add reward"
      onAdd={() => router.navigate('/parent/reward')}
    >
      <QueryView query={rewardsQuery}>{(rewards) => <RewardList rewards={rewards} />}</QueryView>
    </PlanTabScreen>
  );
}

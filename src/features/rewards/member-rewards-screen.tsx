import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import type { Reward } from '@/core/rewards/reward';
import type { MemberRewards } from '@/core/rewards/reward-queries';
import { QueryView } from '@/features/common/query-view';
import { useMember } from '@/state/profiles';
import { useMemberRewards } from '@/state/rewards';
import { Avatar } from '@/ui/components/avatar';
import { ListCard } from '@/ui/components/card';
import { EmptyState } from '@/ui/components/empty-state';
import { Grid } from '@/ui/layout/grid';
import { Section } from '@/ui/layout/section';
import { TabScreen } from '@/ui/layout/tab-screen';

import { OpenRequestRow } from './open-request-row';
import { GoalCard, RewardCard } from './reward-cards';
import { RewardSheet } from './reward-sheet';

function RewardChoices({ rewards, openRequests, spendableMin }: MemberRewards): ReactElement {
  const { profile } = useMember();
  const [openReward, setOpenReward] = useState<Reward | null>(null);
  const unrequestedRewards = rewards.filter(
    ({ id }) => !openRequests.some((request) => request.rewardId === id),
  );
  const goal = unrequestedRewards.find(({ id }) => id === profile.goalRewardId);
  const otherRewards = unrequestedRewards.filter((reward) => reward !== goal);

  if (rewards.length === 0 && openRequests.length === 0) {
    return (
      <EmptyState
        illustration="noRewards"
        title="No rewards yet"
        message="Tell a parent what you’d love to save for. Your minutes stay in your bank."
        action={{ label: 'See my tasks', onPress: () => router.navigate(`/member/${profile.id}`) }}
      />
    );
  }
  return (
    <>
      {goal && (
        <GoalCard reward={goal} spendableMin={spendableMin} onPress={() => setOpenReward(goal)} />
      )}
      {openRequests.length > 0 && (
        <ListCard>
          {openRequests.map((request) => (
            <OpenRequestRow key={request.id} request={request} />
          ))}
        </ListCard>
      )}
      {otherRewards.length > 0 && (
        <Section title="Pick a reward">
          <Grid minCellWidth={132} maxColumnCount={3}>
            {otherRewards.map((reward) => (
              <RewardCard
                key={reward.id}
                reward={reward}
                spendableMin={spendableMin}
                onPress={() => setOpenReward(reward)}
              />
            ))}
          </Grid>
        </Section>
      )}
      {openReward && (
        <RewardSheet
          reward={openReward}
          spendableMin={spendableMin}
          onClose={() => setOpenReward(null)}
        />
      )}
    </>
  );
}

export function MemberRewardsScreen(): ReactElement {
  const { profile, balance } = useMember();
  const rewardsQuery = useMemberRewards(profile.id);
  const spendableMin = rewardsQuery.data?.spendableMin ?? balance.bankMin;

  return (
    <TabScreen
      overline={`${spendableMin} min to spend`}
      title="Rewards"
      actions={<Avatar profile={profile} size={48} />}
    >
      <QueryView query={rewardsQuery}>
        {(memberRewards) => <RewardChoices {...memberRewards} />}
      </QueryView>
    </TabScreen>
  );
}

import type { ReactElement } from 'react';

import { joinCaption } from '@/core/format/phrases';
import { addRewardIdeas, isIdeaAdded, REWARD_IDEAS } from '@/core/rewards/reward-ideas';
import { CatalogScreen } from '@/features/common/catalog-screen';
import { PageFallback } from '@/features/common/query-view';
import { useCore } from '@/state/core';
import { useRewards } from '@/state/rewards';
import { Text } from '@/ui/components/text';

import { REWARD_KIND_LABELS } from './reward-kinds';

const TITLE = 'Reward ideas';

export function RewardIdeasScreen(): ReactElement {
  const { runCommand } = useCore();
  const rewardsQuery = useRewards();
  if (!rewardsQuery.data) {
    return <PageFallback title={TITLE} query={rewardsQuery} />;
  }

  const items = REWARD_IDEAS.map((idea) => ({
    key: idea.key,
    title: idea.name,
    caption: joinCaption(`${idea.costMin} min`, REWARD_KIND_LABELS[idea.kind]),
    icon: idea.icon,
    isAdded: isIdeaAdded(idea, rewardsQuery.data),
  }));

  return (
    <CatalogScreen
      title={TITLE}
      noun="reward"
      items={items}
      isPreselected={false}
      onAdd={(ideaKeys, assignedProfileIds) =>
        runCommand(addRewardIdeas, { ideaKeys, assignedProfileIds })
      }
      listHref="/parent/plan/rewards"
    >
      <Text color="textSecondary" align="center">
        Add as many as you like. You can change what they cost afterwards.
      </Text>
    </CatalogScreen>
  );
}

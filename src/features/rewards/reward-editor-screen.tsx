import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';

import { exceedsCustomLimit } from '@/core/plans/custom-items';
import { type Reward, REWARD_KINDS } from '@/core/rewards/reward';
import { deleteReward, saveReward } from '@/core/rewards/reward-commands';
import {
  REWARD_COST_MIN_RANGE,
  REWARD_NAME_MAX_LENGTH,
  type RewardInput,
  rewardSchema,
} from '@/core/rewards/reward-schema';
import { CustomLimitBanner } from '@/features/common/custom-limit-banner';
import { EditorScreen } from '@/features/common/editor-screen';
import { createResolver } from '@/features/common/form-resolver';
import { IconField } from '@/features/common/icon-field';
import { AssigneeField } from '@/features/common/profile-chips';
import { PageFallback } from '@/features/common/query-view';
import { useAppStatus } from '@/state/app-status';
import { useCore } from '@/state/core';
import { useRewards } from '@/state/rewards';
import { useUuid } from '@/state/services';
import { ListCard } from '@/ui/components/card';
import { Field } from '@/ui/forms/field';
import { FormStepperRow, FormTextField } from '@/ui/forms/form-fields';
import { SegmentedControl } from '@/ui/forms/segmented-control';

import { REWARD_KIND_LABELS } from './reward-kinds';

const NEW_REWARD: Omit<RewardInput, 'id'> = {
  name: '',
  icon: 'gift',
  costMin: 60,
  kind: 'nonScreen',
  assignedProfileIds: [],
};

const KIND_OPTIONS = REWARD_KINDS.map((value) => ({ value, label: REWARD_KIND_LABELS[value] }));

function RewardEditor({
  title,
  rewards,
  rewardId,
}: {
  title: string;
  rewards: Reward[];
  rewardId: string;
}): ReactElement {
  const { runCommand } = useCore();
  const { plan } = useAppStatus();
  const [reward] = useState(rewards.find(({ id }) => id === rewardId));
  const form = useForm<RewardInput>({
    defaultValues: reward ?? { ...NEW_REWARD, id: rewardId },
    resolver: createResolver(rewardSchema),
  });
  const { control } = form;
  const { field: icon } = useController({ control, name: 'icon' });
  const { field: kind } = useController({ control, name: 'kind' });
  const { field: assignees } = useController({ control, name: 'assignedProfileIds' });
  const name = useWatch({ control, name: 'name' });
  const needsPremium = exceedsCustomLimit(plan, 'customRewards', rewards, {
    id: rewardId,
    isRenamed: reward?.name !== name.trim(),
  });

  return (
    <EditorScreen
      title={title}
      form={form}
      saveLabel="Save reward"
      onSave={(values) => runCommand(saveReward, values).then(() => 'Reward saved')}
      deletion={
        reward && {
          label: 'Delete reward',
          consequence: `Nobody can ask for “${reward.name}” any more. Requests that are waiting can still be given or declined.`,
          onDelete: () => runCommand(deleteReward, rewardId).then(() => 'Reward deleted'),
        }
      }
    >
      {needsPremium && <CustomLimitBanner feature="customRewards" item={reward} />}
      <IconField value={icon.value} onChange={icon.onChange} />
      <FormTextField
        control={control}
        name="name"
        label="Reward name"
        placeholder="e.g. Pancakes for dinner"
        characterLimit={REWARD_NAME_MAX_LENGTH}
      />
      <ListCard>
        <FormStepperRow
          control={control}
          name="costMin"
          label="Cost"
          caption="Minutes from the bank"
          range={REWARD_COST_MIN_RANGE}
          step={15}
        />
      </ListCard>
      <Field label="Type" hint="Just a label. A screen reward doesn’t add minutes to the timer.">
        <SegmentedControl
          label="Type"
          options={KIND_OPTIONS}
          value={kind.value}
          onChange={kind.onChange}
        />
      </Field>
      <AssigneeField value={assignees.value} onChange={assignees.onChange} />
    </EditorScreen>
  );
}

export function RewardEditorScreen(): ReactElement {
  const { rewardId } = useLocalSearchParams<{ rewardId?: string }>();
  const newRewardId = useUuid();
  const rewardsQuery = useRewards();
  const title = rewardId ? 'Edit reward' : 'New reward';

  return rewardsQuery.data ? (
    <RewardEditor title={title} rewards={rewardsQuery.data} rewardId={rewardId ?? newRewardId} />
  ) : (
    <PageFallback title={title} query={rewardsQuery} />
  );
}

import { PaperPlaneTiltIcon } from 'phosphor-react-native/src/icons/PaperPlaneTilt';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Reward } from '@/core/rewards/reward';
import { ActionLabel } from '@/ui/components/action-label';
import { Card } from '@/ui/components/card';
import { PictureTile } from '@/ui/components/picture-tile';
import { ProgressBar } from '@/ui/components/progress-bar';
import { Text } from '@/ui/components/text';
import { Column, Row } from '@/ui/layout/stacks';
import { Touchable } from '@/ui/motion/touchable';
import { sizes } from '@/ui/theme/tokens';

interface RewardCardProps {
  reward: Reward;
  spendableMin: number;
  onPress: () => void;
}

export function GoalCard({ reward, spendableMin, onPress }: RewardCardProps): ReactElement {
  const missingMin = reward.costMin - spendableMin;

  return (
    <Touchable onPress={onPress}>
      <Card tint="yellow">
        <Row gap="sm">
          <PictureTile name={reward.icon} size={64} isOnTint />
          <Column fill>
            <Text variant="overline" tint="yellow">
              Saving for
            </Text>
            <Text variant="heading">{reward.name}</Text>
          </Column>
        </Row>
        <ProgressBar
          fraction={spendableMin / reward.costMin}
          label="Saved"
          height={12}
          color="accentStrong"
          trackColor="card"
        />
        <Row gap="sm" justify="space-between">
          <Text
            variant="label"
            tint="yellow"
          >{`${Math.min(spendableMin, reward.costMin)} of ${reward.costMin} min`}</Text>
          <Text variant="label" tint="yellow">
            {missingMin > 0 ? `${missingMin} to go` : 'You can ask for it!'}
          </Text>
        </Row>
      </Card>
    </Touchable>
  );
}

export function RewardCard({ reward, spendableMin, onPress }: RewardCardProps): ReactElement {
  const missingMin = reward.costMin - spendableMin;

  return (
    <Touchable onPress={onPress} style={styles.growing}>
      <Card style={styles.card}>
        <PictureTile name={reward.icon} size={52} />
        <Column style={styles.growing}>
          <Text variant="rowTitle">{reward.name}</Text>
          <Text variant="caption" color="textSecondary">{`${reward.costMin} min`}</Text>
        </Column>
        {missingMin > 0 ? (
          <Column gap="xs" justify="flex-end" style={styles.progress}>
            <ProgressBar fraction={spendableMin / reward.costMin} label="Saved" />
            <Text variant="label" color="textSecondary">{`${missingMin} to go`}</Text>
          </Column>
        ) : (
          <ActionLabel label="Ask for it" icon={PaperPlaneTiltIcon} />
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  card: { flexGrow: 1, gap: 10, padding: 14 },
  progress: { minHeight: sizes.control },
});

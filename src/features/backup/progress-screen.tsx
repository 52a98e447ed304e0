import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { StepScreen } from '@/features/common/step-screen';
import { Button } from '@/ui/components/button';
import { EmptyState } from '@/ui/components/empty-state';
import { ProgressBar } from '@/ui/components/progress-bar';
import { Text } from '@/ui/components/text';
import { useAnnouncement } from '@/ui/components/use-announcement';
import { Column } from '@/ui/layout/stacks';

interface ProgressScreenProps {
  title: string;
  heading: string;
  percent: number;
  onCancel: () => void;
}

export function ProgressScreen({
  title,
  heading,
  percent,
  onCancel,
}: ProgressScreenProps): ReactElement {
  // A sleeping screen sends the app to the background, which locks Parent Mode.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useAnnouncement(heading);

  return (
    <StepScreen
      title={title}
      onBack={onCancel}
      footer={<Button label="Cancel" variant="secondary" onPress={onCancel} />}
    >
      <EmptyState
        illustration="backup"
        title={heading}
        message="Keep the app open. If you stop now, nothing changes."
      >
        <Column gap="xs" style={styles.progress}>
          <ProgressBar fraction={percent / 100} label={heading} />
          <Text variant="label" color="textSecondary" align="center" tabular aria-hidden>
            {percent}%
          </Text>
        </Column>
      </EmptyState>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  progress: { width: '100%', maxWidth: 300 },
});

import { type Href, router } from 'expo-router';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import type { ReactElement } from 'react';

import type { SetupProgress } from '@/core/family/setup-progress';
import { useSettingsAction } from '@/features/common/use-settings-action';
import { useParentMode } from '@/state/parent-mode';
import { Button } from '@/ui/components/button';
import { LinkButton } from '@/ui/components/link-button';
import { SummaryCard } from '@/ui/components/summary-card';
import { Text } from '@/ui/components/text';
import { Column, Row } from '@/ui/layout/stacks';
import { Touchable } from '@/ui/motion/touchable';
import { useTheme } from '@/ui/theme/theme';
import { sizes } from '@/ui/theme/tokens';

interface SetupStep {
  key: keyof SetupProgress;
  label: string;
  buttonLabel: string;
  /** `null` locks Parent Mode, which opens the Profile Picker. */
  href: Href | null;
}

const STEPS: SetupStep[] = [
  {
    key: 'hasTasks',
    label: 'Add some tasks',
    buttonLabel: 'Choose a task pack',
    href: '/parent/packs',
  },
  {
    key: 'hasOwnRules',
    label: 'Set the daily screen time',
    buttonLabel: 'Open time rules',
    href: '/parent/plan/rules',
  },
  {
    key: 'hasRewards',
    label: 'Pick a reward to save for',
    buttonLabel: 'Browse reward ideas',
    href: '/parent/reward-ideas',
  },
  {
    key: 'hasReports',
    label: 'Let your child send a first task',
    buttonLabel: 'Lock and hand over',
    href: null,
  },
];

export function isSetupComplete(progress: SetupProgress): boolean {
  return STEPS.every(({ key }) => progress[key]);
}

export function SetupChecklist({ progress }: { progress: SetupProgress }): ReactElement {
  const { colors } = useTheme();
  const { lock } = useParentMode();
  const settingsAction = useSettingsAction();
  const nextStep = STEPS.find(({ key }) => !progress[key]);
  const openStep = ({ href }: SetupStep): void => (href ? router.navigate(href) : lock());

  return (
    <SummaryCard>
      <Row justify="space-between">
        <Text variant="heading" color="onSummary" role="heading">
          Let’s get started
        </Text>
        <LinkButton
          label="Hide"
          color="onSummary"
          isUnderlined
          onPress={() => settingsAction.run({ checklistDismissed: true })}
        />
      </Row>
      <Column>
        {STEPS.map((step) => (
          <Touchable
            key={step.key}
            aria-label={progress[step.key] ? `${step.label}, done` : step.label}
            onPress={() => openStep(step)}
          >
            <Row gap="sm" style={{ minHeight: sizes.control }}>
              {progress[step.key] ? (
                <CheckCircleIcon size={26} weight="fill" color={colors.accent} />
              ) : (
                <CircleIcon size={26} color={colors.onSummarySecondary} />
              )}
              <Text variant={step === nextStep ? 'rowTitle' : 'body'} color="onSummary">
                {step.label}
              </Text>
            </Row>
          </Touchable>
        ))}
      </Column>
      {nextStep && (
        <Button label={nextStep.buttonLabel} variant="accent" onPress={() => openStep(nextStep)} />
      )}
    </SummaryCard>
  );
}

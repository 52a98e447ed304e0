import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { type ReactElement, useState } from 'react';

import type { NotificationService } from '@/core/services/notifications';
import { startTimer } from '@/core/timer/timer-commands';
import { createWholeNumberSchema, findInputError } from '@/core/validation';
import { useAction } from '@/features/common/use-action';
import { useFamily } from '@/state/app-status';
import { useCore } from '@/state/core';
import { useMember } from '@/state/profiles';
import { Banner } from '@/ui/components/banner';
import { Button } from '@/ui/components/button';
import { Text } from '@/ui/components/text';
import { Stepper } from '@/ui/forms/stepper';
import { useScreenSize } from '@/ui/layout/dimensions';
import { Column, Row } from '@/ui/layout/stacks';
import { playHaptic } from '@/ui/motion/haptics';

import { TimerRing } from './timer-ring';

const PRESETS_MIN = [5, 10, 15, 30, 45, 60];
const PRESET_COUNT = 3;

/** Android would show its prompt a second time after a denial. */
async function requestPermissionOnce(notifications: NotificationService): Promise<void> {
  if ((await notifications.getPermission()) === 'undetermined') {
    await notifications.requestPermission();
  }
}

export function TimerChooser(): ReactElement {
  const { services, runCommand } = useCore();
  const { timerEndAlert } = useFamily();
  const { profile, balance } = useMember();
  const { isShort } = useScreenSize();
  const [chosenMin, setChosenMin] = useState<number | null>(null);
  const range = { min: 1, max: balance.todayMin };
  const minutes = chosenMin ?? range.max;
  const error = findInputError(createWholeNumberSchema(range), minutes);
  const presetsMin = [
    ...PRESETS_MIN.filter((presetMin) => presetMin < range.max).slice(-PRESET_COUNT),
    range.max,
  ];

  const startAction = useAction(async () => {
    if (timerEndAlert) {
      // The timer starts whatever the answer.
      await requestPermissionOnce(services.notifications).catch(() => undefined);
    }
    await runCommand(startTimer, profile.id, minutes);
    playHaptic('success');
  });

  return (
    <>
      <Column gap="lg" align="center" justify="center" style={{ flexGrow: 1 }}>
        <TimerRing isAnimated fraction={error === undefined ? minutes / range.max : 0}>
          <Stepper
            label="Minutes"
            variant={isShort ? 'smallOnSummary' : 'onSummary'}
            value={minutes}
            onChange={setChosenMin}
            range={range}
            step={range.max > 10 ? 5 : 1}
          />
          <Text color="onSummarySecondary">
            {minutes === range.max ? 'minutes' : `of ${range.max} min`}
          </Text>
        </TimerRing>
        <Row gap="xs">
          {presetsMin.map((presetMin) => (
            <Button
              key={presetMin}
              label={presetMin === range.max ? 'All' : String(presetMin)}
              accessibilityLabel={
                presetMin === range.max ? `All ${presetMin} min` : `${presetMin} min`
              }
              variant="onSummary"
              size="small"
              onPress={() => setChosenMin(presetMin)}
              style={{ minWidth: 60 }}
            />
          ))}
        </Row>
      </Column>
      {error !== undefined && <Banner tone="error" message={error} />}
      <Button
        label="Start"
        icon={PlayIcon}
        iconWeight="fill"
        variant="accent"
        disabled={error !== undefined}
        onPress={startAction.run}
      />
    </>
  );
}

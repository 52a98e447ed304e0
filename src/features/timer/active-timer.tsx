import { useKeepAwake } from 'expo-keep-awake';
import { useIsFocused } from 'expo-router';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { StopIcon } from 'phosphor-react-native/src/icons/Stop';
import type { ReactElement } from 'react';

import { formatCountdown } from '@/core/format/quantities';
import { SEC_PER_MIN } from '@/core/time/duration';
import { pauseTimer, resumeTimer, stopTimer } from '@/core/timer/timer-commands';
import {
  calculateRefund,
  getSessionEndAt,
  type TimerRefund,
  type TimerSession,
} from '@/core/timer/timer-session';
import { useAction } from '@/features/common/use-action';
import { useDateFormatter } from '@/state/app-status';
import { useCore } from '@/state/core';
import { useTransferLimits } from '@/state/ledger';
import { useRemainingSec, useSessionValue } from '@/state/timer';
import { Button } from '@/ui/components/button';
import { Tag } from '@/ui/components/tag';
import { Text } from '@/ui/components/text';
import { useScreenSize } from '@/ui/layout/dimensions';
import { Column, Row } from '@/ui/layout/stacks';
import { useFeedback } from '@/ui/overlays/feedback';
import { motion } from '@/ui/theme/tokens';

import { TimerRing } from './timer-ring';

/** Gives "19 min back for today", naming the bank for the part that does not fit. */
function describeRefund({ refundMin, toBankMin }: TimerRefund): string {
  if (refundMin === 0) {
    return 'no minutes back';
  }
  return toBankMin === 0
    ? `${refundMin} min back for today`
    : `${refundMin} min back, ${toBankMin} of them in your bank`;
}

function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function Countdown({ session }: { session: TimerSession }): ReactElement {
  const { isShort } = useScreenSize();
  const remainingSec = useRemainingSec(session);
  const countdown = formatCountdown(remainingSec);
  const largeVariant = countdown.length > 'mm:ss'.length ? 'amount' : 'hero';

  return (
    <TimerRing fraction={remainingSec / (session.debitMin * SEC_PER_MIN)}>
      <Text variant={isShort ? 'title' : largeVariant} color="onSummary" role="timer" tabular>
        {countdown}
      </Text>
      <Text color="onSummarySecondary">{`of ${session.debitMin} min`}</Text>
    </TimerRing>
  );
}

function RefundHint({ session }: { session: TimerSession }): ReactElement {
  const { data: limits } = useTransferLimits(session.profileId);
  const hint = useSessionValue(session, (currentSession) =>
    limits
      ? `Stop now and you get ${describeRefund(calculateRefund(currentSession, limits.balance.todayMin, limits.rules))}`
      : ' ',
  );

  return (
    <Text variant="caption" color="onSummarySecondary" align="center">
      {hint}
    </Text>
  );
}

export function ActiveTimer({ session }: { session: TimerSession }): ReactElement {
  const { runCommand } = useCore();
  const { formatTime } = useDateFormatter();
  const { showSuccess } = useFeedback();
  const { isShort } = useScreenSize();
  const isFocused = useIsFocused();
  const isRunning = session.state === 'running';

  const toggleAction = useAction(async () => {
    await runCommand(isRunning ? pauseTimer : resumeTimer, session.profileId);
    // The action ignores taps until it ends, so that a double tap on Pause does not resume.
    await new Promise((resolve) => setTimeout(resolve, motion.doubleTapMs));
  });
  const stopAction = useAction(async () => {
    const refund = await runCommand(stopTimer, session.profileId);
    showSuccess(`Stopped. You got ${describeRefund(refund)}.`);
  });

  return (
    <>
      {isRunning && isFocused && <KeepAwake />}
      <Column gap={isShort ? 'sm' : 'xl'} align="center" justify="center" style={{ flexGrow: 1 }}>
        <Countdown session={session} />
        {isRunning ? (
          <Tag
            label={`Ends at ${formatTime(getSessionEndAt(session))}`}
            icon={BellIcon}
            tint="onSummary"
            size="large"
          />
        ) : (
          <Tag label="Paused" icon={PauseIcon} tint="yellow" size="large" />
        )}
      </Column>
      <Row gap="sm">
        <Button
          label="Stop"
          icon={StopIcon}
          iconWeight="fill"
          variant="onSummary"
          onPress={stopAction.run}
          style={{ flex: 2 }}
        />
        <Button
          label={isRunning ? 'Pause' : 'Resume'}
          icon={isRunning ? PauseIcon : PlayIcon}
          iconWeight="fill"
          variant="accent"
          onPress={toggleAction.run}
          style={{ flex: 3 }}
        />
      </Row>
      <RefundHint session={session} />
    </>
  );
}

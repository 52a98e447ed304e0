import { router } from 'expo-router';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { TimerIcon } from 'phosphor-react-native/src/icons/Timer';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatCountdown } from '@/core/format/quantities';
import { dismissEndedTimer } from '@/core/timer/timer-commands';
import { isActiveSession, type TimerSession } from '@/core/timer/timer-session';
import { describeStreak, getMascotStage } from '@/features/common/streak-display';
import { useAction } from '@/features/common/use-action';
import { useNoMinutesHint } from '@/features/common/use-no-minutes-hint';
import { useCore } from '@/state/core';
import { useMember } from '@/state/profiles';
import { useRemainingSec } from '@/state/timer';
import { Button } from '@/ui/components/button';
import { Minutes } from '@/ui/components/minutes';
import { SummaryCard } from '@/ui/components/summary-card';
import { Text } from '@/ui/components/text';
import { Mascot } from '@/ui/illustrations/mascot';
import { useScreenSize } from '@/ui/layout/dimensions';
import { Column, Row } from '@/ui/layout/stacks';
import { createStyles } from '@/ui/theme/theme';
import { radius, spacing } from '@/ui/theme/tokens';

function ActiveTimerButton({
  session,
  onPress,
}: {
  session: TimerSession;
  onPress: () => void;
}): ReactElement {
  const countdown = formatCountdown(useRemainingSec(session));
  const label = `${session.state === 'paused' ? 'Paused' : 'Timer on'} · ${countdown} left`;
  return (
    <Button label={label} icon={TimerIcon} iconWeight="fill" variant="accent" onPress={onPress} />
  );
}

function TimerAction(): ReactElement {
  const { runCommand } = useCore();
  const { profile, balance, timerSession } = useMember();
  const noMinutesHint = useNoMinutesHint();
  const openTimer = (): void => router.navigate(`/member/${profile.id}/timer`);
  const startAction = useAction(async () => {
    // The timer screen would show the ended session instead of Start.
    if (timerSession?.state === 'ended') {
      await runCommand(dismissEndedTimer, profile.id);
    }
    openTimer();
  });

  if (timerSession && isActiveSession(timerSession)) {
    return <ActiveTimerButton session={timerSession} onPress={openTimer} />;
  }
  if (balance.todayMin === 0) {
    return <Text color="onSummary">{noMinutesHint}</Text>;
  }
  return (
    <Button
      label="Start timer"
      icon={PlayIcon}
      iconWeight="fill"
      variant="accent"
      onPress={startAction.run}
    />
  );
}

export function TodayCard(): ReactElement {
  const styles = useStyles();
  const { isNarrow } = useScreenSize();
  const { balance, streak } = useMember();

  return (
    <SummaryCard style={styles.card}>
      <View style={[styles.halo, { right: isNarrow ? -66 : -40 }]} />
      <Row gap="xs" align="flex-end">
        <Column
          fill
          accessible
          role="group"
          aria-label={`Screen time today, ${balance.todayMin} min`}
        >
          <Text color="onSummarySecondary">Screen time today</Text>
          <Minutes
            value={balance.todayMin}
            variant={isNarrow ? 'amount' : 'hero'}
            color="onSummary"
          />
        </Column>
        <Column align="center" style={styles.streak}>
          <Mascot stage={getMascotStage(streak.current)} size={isNarrow ? 84 : 100} />
          <Text variant="tag" color="onSummary" align="center">
            {describeStreak(streak.current)}
          </Text>
        </Column>
      </Row>
      <TimerAction />
    </SummaryCard>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { paddingTop: spacing.xs },
  halo: {
    position: 'absolute',
    top: -44,
    width: 200,
    height: 200,
    borderRadius: radius.pill,
    backgroundColor: colors.summaryOverlay,
  },
  streak: { width: 100, marginRight: -spacing.xxs },
}));

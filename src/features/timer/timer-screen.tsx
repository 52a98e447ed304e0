import { router } from 'expo-router';
import { SunIcon } from 'phosphor-react-native/src/icons/Sun';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AlertBanner } from '@/features/common/alert-banner';
import { useNoMinutesHint } from '@/features/common/use-no-minutes-hint';
import { useFamily } from '@/state/app-status';
import { useMember } from '@/state/profiles';
import { Avatar } from '@/ui/components/avatar';
import { SummaryGradient } from '@/ui/components/summary-card';
import { Text } from '@/ui/components/text';
import { CONTENT_STYLE, useTabBarClearance } from '@/ui/layout/dimensions';
import { Row } from '@/ui/layout/stacks';
import { DoubleTapGuard } from '@/ui/motion/double-tap-guard';
import { LightStatusBar } from '@/ui/navigation/light-status-bar';
import { spacing } from '@/ui/theme/tokens';

import { ActiveTimer } from './active-timer';
import { EndedTimer } from './ended-timer';
import { TimerChooser } from './timer-chooser';
import { TimerMessage } from './timer-message';

function TimerContent(): ReactElement {
  const { profile, balance, timerSession } = useMember();
  const noMinutesHint = useNoMinutesHint();

  if (timerSession) {
    return timerSession.state === 'ended' ? (
      <EndedTimer session={timerSession} />
    ) : (
      <ActiveTimer session={timerSession} />
    );
  }
  if (balance.todayMin > 0) {
    return <TimerChooser />;
  }
  return (
    <TimerMessage
      illustration="noMinutes"
      title="No minutes right now"
      message={noMinutesHint}
      action={{
        label: 'See my tasks',
        icon: SunIcon,
        onPress: () => router.navigate(`/member/${profile.id}`),
      }}
    />
  );
}

export function TimerScreen(): ReactElement {
  const { timerEndAlert } = useFamily();
  const { profile, timerSession } = useMember();
  const { top } = useSafeAreaInsets();
  const paddingBottom = useTabBarClearance();

  return (
    <SummaryGradient style={[styles.screen, { paddingTop: top }]}>
      <LightStatusBar />
      <KeyboardAwareScrollView
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        style={styles.screen}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        <Row gap="sm">
          <Avatar profile={profile} />
          <Text variant="heading" color="onSummary" role="heading" numberOfLines={1}>
            {`${profile.name}’s timer`}
          </Text>
        </Row>
        {timerEndAlert && <AlertBanner />}
        <DoubleTapGuard key={timerSession?.id ?? 'none'} style={styles.timer}>
          <TimerContent />
        </DoubleTapGuard>
      </KeyboardAwareScrollView>
    </SummaryGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  timer: { flexGrow: 1, gap: spacing.md },
  content: { ...CONTENT_STYLE, flexGrow: 1, gap: spacing.md, paddingTop: spacing.md },
});

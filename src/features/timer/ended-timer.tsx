import { router } from 'expo-router';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { type ReactElement, useEffect } from 'react';

import { formatCount } from '@/core/format/quantities';
import { dismissEndedTimer } from '@/core/timer/timer-commands';
import type { TimerSession } from '@/core/timer/timer-session';
import { useAction } from '@/features/common/use-action';
import { useCore } from '@/state/core';
import { useAnnouncement } from '@/ui/components/use-announcement';
import { playHaptic } from '@/ui/motion/haptics';

import { TimerMessage } from './timer-message';

const TITLE = 'Time’s up';

export function EndedTimer({ session }: { session: TimerSession }): ReactElement {
  const { runCommand } = useCore();
  const dismissAction = useAction(async () => {
    await runCommand(dismissEndedTimer, session.profileId);
    router.navigate(`/member/${session.profileId}`);
  });
  useAnnouncement(TITLE);
  useEffect(() => playHaptic('success'), []);

  return (
    <TimerMessage
      illustration="timerEnded"
      title={TITLE}
      message={`That was your ${formatCount(session.debitMin, 'minute')}. Have a big stretch and look out of the window.`}
      action={{ label: 'Done', icon: CheckIcon, onPress: dismissAction.run }}
    />
  );
}

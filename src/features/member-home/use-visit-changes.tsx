import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { recordMemberVisit, type VisitChanges } from '@/core/profiles/member-visit';
import { getMascotStage } from '@/features/common/streak-display';
import { useAppStatus } from '@/state/app-status';
import { useCore } from '@/state/core';
import { useMember } from '@/state/profiles';
import { runDetached } from '@/state/run-detached';
import { Minutes } from '@/ui/components/minutes';
import { Illustration } from '@/ui/illustrations/illustration';
import { Mascot } from '@/ui/illustrations/mascot';
import { Column } from '@/ui/layout/stacks';
import { useCountUp } from '@/ui/motion/use-count-up';
import { useFeedback } from '@/ui/overlays/feedback';

function EarnedMinutes({ earnedMin }: { earnedMin: number }): ReactElement {
  return <Minutes value={`+${useCountUp(earnedMin, 0)}`} variant="amount" color="primary" />;
}

/** Celebrates the minutes that were approved since the member's last visit. */
export function useVisitChanges(): VisitChanges | null {
  const core = useCore();
  const { today } = useAppStatus();
  const { profile, streak } = useMember();
  const { showCelebration } = useFeedback();
  const [visitChanges, setVisitChanges] = useState<VisitChanges | null>(null);

  const handleVisitChanges = useEffectEvent((loadedChanges: VisitChanges) => {
    setVisitChanges(loadedChanges);
    if (loadedChanges.earnedMin <= 0) {
      return;
    }
    const stage = getMascotStage(streak.current);
    const hasGrown = stage > getMascotStage(loadedChanges.previousStreakDayCount);
    showCelebration({
      picture: (
        <Column align="center" gap="xs">
          {hasGrown ? (
            <Mascot stage={stage} mood="cheering" size={150} />
          ) : (
            <Illustration name="minutesArrived" size={150} />
          )}
          <EarnedMinutes earnedMin={loadedChanges.earnedMin} />
        </Column>
      ),
      title: 'Minutes for you!',
      text: hasGrown ? 'And look, your plant has grown.' : 'A parent said yes. Well done.',
    });
  });

  useEffect(() => {
    runDetached(
      core.services,
      recordMemberVisit(core, profile.id).then((loadedChanges) =>
        handleVisitChanges(loadedChanges),
      ),
    );
  }, [core, profile.id, today]);

  return visitChanges;
}

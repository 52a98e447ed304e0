import { SunHorizonIcon } from 'phosphor-react-native/src/icons/SunHorizon';
import type { ReactElement } from 'react';

import { formatCount } from '@/core/format/quantities';
import { useMember, useYesterdaySummary } from '@/state/profiles';
import { Banner } from '@/ui/components/banner';

export function NewDayGreeting(): ReactElement | null {
  const { data: yesterday } = useYesterdaySummary(useMember().profile.id);
  if (!yesterday?.taskCount) {
    return null;
  }

  return (
    <Banner
      icon={SunHorizonIcon}
      title="It’s a new day"
      message={`Yesterday you did ${formatCount(yesterday.taskCount, 'task')} and earned ${yesterday.earnedMin} min.`}
    />
  );
}

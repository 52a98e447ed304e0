import { router } from 'expo-router';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import type { ReactElement } from 'react';

import { formatCount } from '@/core/format/quantities';
import { QueryView } from '@/features/common/query-view';
import { useAppStatus, useDateFormatter } from '@/state/app-status';
import { useMember } from '@/state/profiles';
import { useMemberTasks } from '@/state/tasks';
import { Avatar } from '@/ui/components/avatar';
import { ListCard } from '@/ui/components/card';
import { IconButton } from '@/ui/components/icon-button';
import { IconTile } from '@/ui/components/icon-tile';
import { ButtonRow } from '@/ui/components/list-row';
import { TabScreen } from '@/ui/layout/tab-screen';

import { BalanceCards } from './balance-cards';
import { NewDayGreeting } from './new-day-greeting';
import { RewardAnswers } from './reward-answers';
import { TaskList } from './task-list';
import { TodayCard } from './today-card';
import { useVisitChanges } from './use-visit-changes';

export function MemberHomeScreen(): ReactElement {
  const { today } = useAppStatus();
  const { formatDay } = useDateFormatter();
  const { profile, streak } = useMember();
  const tasksQuery = useMemberTasks(profile.id);
  const visitChanges = useVisitChanges();

  return (
    <TabScreen
      leading={<Avatar profile={profile} size={52} />}
      overline={formatDay(today, 'long')}
      title={`Hi, ${profile.name}`}
      actions={
        <IconButton icon={UsersIcon} label="Switch profile" onPress={() => router.dismissTo('/')} />
      }
    >
      <TodayCard />
      <BalanceCards />
      {visitChanges?.isFirstVisitToday && <NewDayGreeting />}
      {visitChanges && <RewardAnswers requests={visitChanges.decidedRequests} />}
      <QueryView query={tasksQuery}>{(tasks) => <TaskList {...tasks} />}</QueryView>
      <ListCard>
        <ButtonRow
          leading={<IconTile icon={ClockCounterClockwiseIcon} />}
          title="My activity"
          caption={
            streak.best > 0
              ? `Best streak: ${formatCount(streak.best, 'day')}`
              : 'Where my minutes came from'
          }
          onPress={() => router.navigate(`/member/${profile.id}/activity`)}
        />
      </ListCard>
    </TabScreen>
  );
}

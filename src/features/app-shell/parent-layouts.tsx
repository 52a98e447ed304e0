import { Stack } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { ChartBarIcon } from 'phosphor-react-native/src/icons/ChartBar';
import { DotsThreeOutlineIcon } from 'phosphor-react-native/src/icons/DotsThreeOutline';
import { HouseIcon } from 'phosphor-react-native/src/icons/House';
import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';
import { TrayIcon } from 'phosphor-react-native/src/icons/Tray';
import type { ReactElement } from 'react';

import { usePendingReviewCount } from '@/state/reports';
import { MODAL_OPTIONS, STACK_OPTIONS } from '@/ui/navigation/screen-options';
import { TabNavigator } from '@/ui/navigation/tab-navigator';

/** The root navigator's guard names this layout, which closes every route below it. */
export function ParentLayout(): ReactElement {
  return (
    <Stack screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="paywall" options={MODAL_OPTIONS} />
    </Stack>
  );
}

export function ParentTabsLayout(): ReactElement {
  const pendingCount = usePendingReviewCount();

  return (
    <TabNavigator
      tabs={[
        { routeName: 'index', label: 'Today', icon: HouseIcon },
        { routeName: 'review', label: 'Review', icon: TrayIcon, pendingCount },
        { routeName: 'plan', label: 'Plan', icon: ListChecksIcon },
        { routeName: 'history', label: 'History', icon: ChartBarIcon },
        { routeName: 'more', label: 'More', icon: DotsThreeOutlineIcon },
      ]}
    />
  );
}

/** The sections switch with the segmented control in their own header. */
export function PlanLayout(): ReactElement {
  return (
    <Tabs backBehavior="none" screenOptions={{ headerShown: false }} tabBar={() => null}>
      <Tabs.Screen name="tasks" />
    </Tabs>
  );
}

import { router, Stack, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { GiftIcon } from 'phosphor-react-native/src/icons/Gift';
import { SunIcon } from 'phosphor-react-native/src/icons/Sun';
import { TimerIcon } from 'phosphor-react-native/src/icons/Timer';
import type { ReactElement } from 'react';

import { MemberContext, useProfileSummaries } from '@/state/profiles';
import { MODAL_OPTIONS, STACK_OPTIONS } from '@/ui/navigation/screen-options';
import type { Tab } from '@/ui/navigation/tab-bar';
import { TabNavigator } from '@/ui/navigation/tab-navigator';

const MEMBER_TABS: Tab[] = [
  { routeName: 'index', label: 'My day', icon: SunIcon },
  { routeName: 'timer', label: 'Timer', icon: TimerIcon },
  { routeName: 'rewards', label: 'Rewards', icon: GiftIcon },
];

function returnToProfilePicker(): void {
  router.dismissTo('/');
}

/** The router's `Redirect` would add a second Profile Picker above the first. */
function ProfilePickerRedirect(): null {
  useFocusEffect(returnToProfilePicker);
  return null;
}

/**
 * The router compares a parameter only when it is the whole route name. Without this layout the
 * name is `member/[profileId]`, and a path to a sibling opens the current member's screen.
 */
export function MemberRootLayout(): ReactElement {
  return <Stack screenOptions={STACK_OPTIONS} />;
}

export function MemberLayout(): ReactElement {
  const { profileId } = useLocalSearchParams<{ profileId: string }>();
  const member = useProfileSummaries().data?.find(({ profile }) => profile.id === profileId);
  if (!member || member.profile.isReadOnly) {
    return <ProfilePickerRedirect />;
  }

  return (
    <MemberContext value={member}>
      <Stack screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="report" options={MODAL_OPTIONS} />
      </Stack>
    </MemberContext>
  );
}

export function MemberTabsLayout(): ReactElement {
  return <TabNavigator tabs={MEMBER_TABS} />;
}

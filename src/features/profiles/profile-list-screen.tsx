import { router } from 'expo-router';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactElement } from 'react';

import { hasFeature } from '@/core/plans/plan';
import type { Profile } from '@/core/profiles/profile';
import { unarchiveProfile } from '@/core/profiles/profile-commands';
import { getLocalDay } from '@/core/time/day';
import { QueryView } from '@/features/common/query-view';
import { useAction } from '@/features/common/use-action';
import { useAppStatus, useDateFormatter } from '@/state/app-status';
import { useCore } from '@/state/core';
import { useProfiles } from '@/state/profiles';
import { ActionLabel } from '@/ui/components/action-label';
import { Avatar } from '@/ui/components/avatar';
import { Button } from '@/ui/components/button';
import { ListCard } from '@/ui/components/card';
import { IconTile } from '@/ui/components/icon-tile';
import { ButtonRow } from '@/ui/components/list-row';
import { PageIntro } from '@/ui/components/page-intro';
import { Illustration } from '@/ui/illustrations/illustration';
import { PageScreen } from '@/ui/layout/page-screen';
import { Section } from '@/ui/layout/section';
import { useFeedback } from '@/ui/overlays/feedback';

import { ProfileLimitBanner } from './profile-limit-banner';

const AVATAR_SIZE = 52;

function ActiveProfileRow({ profile }: { profile: Profile }): ReactElement {
  const { timeZone } = useAppStatus();
  const { formatDay } = useDateFormatter();
  const createdDay = getLocalDay(profile.createdAt, timeZone);

  return (
    <ButtonRow
      title={profile.name}
      caption={profile.isReadOnly ? 'Read-only' : `Joined ${formatDay(createdDay, 'month')}`}
      leading={<Avatar profile={profile} size={AVATAR_SIZE} />}
      trailing={profile.isReadOnly && <IconTile icon={LockSimpleIcon} tint="neutral" size={32} />}
      onPress={() => router.navigate(`/parent/profile?profileId=${profile.id}`)}
    />
  );
}

function ArchivedProfileRow({ profile }: { profile: Profile }): ReactElement {
  const { runCommand } = useCore();
  const { plan } = useAppStatus();
  const { showSuccess } = useFeedback();
  const unarchiveAction = useAction(async () => {
    await runCommand(unarchiveProfile, profile.id);
    showSuccess(`${profile.name} is back`);
  });

  return (
    <ButtonRow
      title={profile.name}
      caption={!hasFeature(plan, 'profiles') ? 'Needs Premium' : undefined}
      leading={<Avatar profile={profile} size={AVATAR_SIZE} />}
      trailing={<ActionLabel label="Bring back" />}
      onPress={unarchiveAction.run}
    />
  );
}

function ProfileList({ profiles }: { profiles: Profile[] }): ReactElement {
  const activeProfiles = profiles.filter(({ archived }) => !archived);
  const archivedProfiles = profiles.filter(({ archived }) => archived);

  return (
    <>
      {profiles.some(({ isReadOnly }) => isReadOnly) ? (
        <ProfileLimitBanner message="The others are read-only. Their minutes and history are safe." />
      ) : (
        <PageIntro
          picture={<Illustration name="minutesArrived" size={132} />}
          title="Who’s earning minutes?"
          message="Everyone has their own bank, streak and timer."
        />
      )}
      <ListCard>
        {activeProfiles.map((profile) => (
          <ActiveProfileRow key={profile.id} profile={profile} />
        ))}
      </ListCard>
      {archivedProfiles.length > 0 && (
        <Section title="Archived">
          <ListCard>
            {archivedProfiles.map((profile) => (
              <ArchivedProfileRow key={profile.id} profile={profile} />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}

export function ProfileListScreen(): ReactElement {
  const profilesQuery = useProfiles();

  return (
    <PageScreen
      title="Profiles"
      footer={
        <Button
          label="Add a profile"
          icon={PlusIcon}
          onPress={() => router.navigate('/parent/profile')}
        />
      }
    >
      <QueryView query={profilesQuery}>
        {(profiles) => <ProfileList profiles={profiles} />}
      </QueryView>
    </PageScreen>
  );
}

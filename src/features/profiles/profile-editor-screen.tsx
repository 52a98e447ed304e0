import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { hasFeature, isAtLimit } from '@/core/plans/plan';
import type { Profile } from '@/core/profiles/profile';
import { saveProfile } from '@/core/profiles/profile-commands';
import { type ProfileInput, profileSchema } from '@/core/profiles/profile-schema';
import { EditorScreen } from '@/features/common/editor-screen';
import { createResolver } from '@/features/common/form-resolver';
import { ProfileFields } from '@/features/common/profile-fields';
import { PageFallback } from '@/features/common/query-view';
import { useAppStatus } from '@/state/app-status';
import { useCore } from '@/state/core';
import { useProfiles } from '@/state/profiles';
import { useUuid } from '@/state/services';

import { ArchiveCard } from './archive-card';
import { buildNewProfile } from './new-profile';
import { ProfileLimitBanner } from './profile-limit-banner';
import { ProfilePreview } from './profile-preview';
import { ReadOnlyProfile } from './read-only-profile';

interface ProfileEditorProps {
  title: string;
  profiles: Profile[];
  profileId: string;
}

function ProfileEditor({ title, profiles, profileId }: ProfileEditorProps): ReactElement {
  const { runCommand } = useCore();
  const { plan } = useAppStatus();
  // The page keeps its first state, so that saving or archiving does not change it as it closes.
  const [profile] = useState(profiles.find(({ id }) => id === profileId));
  const form = useForm<ProfileInput>({
    defaultValues: profile ?? buildNewProfile(profileId, profiles),
    resolver: createResolver(profileSchema),
  });
  const otherActiveCount = profiles.filter(
    ({ id, archived }) => id !== profileId && !archived,
  ).length;

  if (profile?.isReadOnly && !hasFeature(plan, 'profiles')) {
    return <ReadOnlyProfile profile={profile} />;
  }
  return (
    <EditorScreen
      title={title}
      form={form}
      saveLabel="Save profile"
      onSave={(values) => runCommand(saveProfile, values).then(() => 'Profile saved')}
    >
      {!profile && isAtLimit(plan, 'profiles', otherActiveCount) && (
        <ProfileLimitBanner message="You can rename the one you have. Saving another needs Premium." />
      )}
      <ProfilePreview control={form.control} />
      <ProfileFields control={form.control} />
      {profile && !profile.archived && (
        <ArchiveCard profile={profile} isLastActive={otherActiveCount === 0} />
      )}
    </EditorScreen>
  );
}

export function ProfileEditorScreen(): ReactElement {
  const { profileId } = useLocalSearchParams<{ profileId?: string }>();
  const newProfileId = useUuid();
  const profilesQuery = useProfiles();
  const title = profileId ? 'Edit profile' : 'New profile';

  return profilesQuery.data ? (
    <ProfileEditor
      title={title}
      profiles={profilesQuery.data}
      profileId={profileId ?? newProfileId}
    />
  ) : (
    <PageFallback title={title} query={profilesQuery} />
  );
}

import type { ReactElement } from 'react';

import type { Profile } from '@/core/profiles/profile';
import { openPaywall } from '@/features/common/open-paywall';
import { Avatar } from '@/ui/components/avatar';
import { Button } from '@/ui/components/button';
import { PageIntro } from '@/ui/components/page-intro';
import { PageScreen } from '@/ui/layout/page-screen';

import { ArchiveCard } from './archive-card';
import { ProfileLimitBanner } from './profile-limit-banner';

export function ReadOnlyProfile({ profile }: { profile: Profile }): ReactElement {
  return (
    <PageScreen
      title="Read-only profile"
      footer={
        <Button label="See Premium" variant="secondary" onPress={() => openPaywall('profiles')} />
      }
    >
      <PageIntro
        picture={<Avatar profile={profile} size={112} />}
        title={profile.name}
        message="Minutes and history are safe. For now, this profile can’t earn or spend minutes."
      />
      <ProfileLimitBanner message="The oldest one stays in use. Archive the older ones to use this one instead, or go back to Premium for everyone." />
      <ArchiveCard profile={profile} />
    </PageScreen>
  );
}

import { ArchiveIcon } from 'phosphor-react-native/src/icons/Archive';
import { type ReactElement, useState } from 'react';

import type { Plan } from '@/core/plans/plan';
import type { Profile } from '@/core/profiles/profile';
import { archiveProfile } from '@/core/profiles/profile-commands';
import { describeRefusal } from '@/features/common/error-messages';
import { useAction } from '@/features/common/use-action';
import { useAppStatus } from '@/state/app-status';
import { useCore } from '@/state/core';
import { Avatar } from '@/ui/components/avatar';
import { ListCard } from '@/ui/components/card';
import { IconTile } from '@/ui/components/icon-tile';
import { ButtonRow, ListRow } from '@/ui/components/list-row';
import { goBack } from '@/ui/navigation/go-back';
import { ConfirmSheet } from '@/ui/overlays/confirm-sheet';
import { useFeedback } from '@/ui/overlays/feedback';

const UNARCHIVE_NOTES: Record<Plan, string> = {
  free: 'Bringing the profile back will need Premium.',
  premium: 'You can bring the profile back while you have Premium.',
};

interface ArchiveCardProps {
  profile: Profile;
  isLastActive?: boolean;
}

/** Archives `profile` after a confirmation and closes its page, or says why it cannot. */
export function ArchiveCard({ profile, isLastActive = false }: ArchiveCardProps): ReactElement {
  const { runCommand } = useCore();
  const { plan } = useAppStatus();
  const { showSuccess } = useFeedback();
  const [isConfirming, setIsConfirming] = useState(false);
  const icon = <IconTile icon={ArchiveIcon} tint="neutral" />;

  const archiveAction = useAction(async () => {
    setIsConfirming(false);
    await runCommand(archiveProfile, profile.id);
    showSuccess(`${profile.name} archived`);
    goBack();
  });

  return (
    <>
      <ListCard>
        {isLastActive ? (
          <ListRow
            title="Can’t be archived"
            titleColor="textSecondary"
            caption={describeRefusal({ code: 'lastActiveProfile' })}
            leading={icon}
          />
        ) : (
          <ButtonRow
            title="Archive profile"
            caption="Hides it and keeps its history"
            leading={icon}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </ListCard>
      {isConfirming && (
        <ConfirmSheet
          title={`Archive ${profile.name}?`}
          leading={<Avatar profile={profile} />}
          message={`${profile.name} leaves the start screen and Review, and gets no daily allowance. Minutes and history are kept. ${UNARCHIVE_NOTES[plan]}`}
          confirmLabel="Archive"
          onConfirm={archiveAction.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

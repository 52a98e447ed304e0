import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium';
import { type ReactElement, useState } from 'react';

import type { RewardRequest } from '@/core/rewards/reward';
import { declineReward } from '@/core/rewards/reward-requests';
import { useAction } from '@/features/common/use-action';
import { useCore } from '@/state/core';
import { ButtonRow } from '@/ui/components/list-row';
import { PictureTile } from '@/ui/components/picture-tile';
import { Tag } from '@/ui/components/tag';
import { ConfirmSheet } from '@/ui/overlays/confirm-sheet';
import { useFeedback } from '@/ui/overlays/feedback';

export function OpenRequestRow({ request }: { request: RewardRequest }): ReactElement {
  const { runCommand } = useCore();
  const { showSuccess } = useFeedback();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const withdrawAction = useAction(async () => {
    await runCommand(declineReward, request.id);
    showSuccess(`${request.costMin} min back in your bank`);
  });

  return (
    <>
      <ButtonRow
        leading={<PictureTile name={request.icon} size={48} />}
        title={request.name}
        caption={`${request.costMin} min set aside`}
        trailing={<Tag label="Asked" icon={HourglassMediumIcon} tint="yellow" />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ConfirmSheet
          leading={<PictureTile name={request.icon} />}
          title={request.name}
          caption="Waiting for a parent"
          message={`Changed your mind? The ${request.costMin} min go back to your bank.`}
          confirmLabel="Take it back"
          cancelLabel="Keep waiting"
          onConfirm={withdrawAction.run}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

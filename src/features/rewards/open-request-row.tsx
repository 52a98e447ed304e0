import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium';
import { type ReactElement, useState } from 'react';

import type { RewardRequest } from '@/core/rewards/reward';
import { withdrawRewardRequest } from '@/core/rewards/reward-requests';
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
    const refundMin = await runCommand(withdrawRewardRequest, request.id);
    showSuccess(refundMin > 0 ? `${refundMin} min back in your bank` : 'Taken back');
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
          message={`Changed your mind? You get the ${request.costMin} min back to spend.`}
          confirmLabel="Take it back"
          cancelLabel="Keep waiting"
          prefersCancel
          onConfirm={withdrawAction.run}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

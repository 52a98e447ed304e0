import { type ReactElement, useState } from 'react';

import { ERASE_CONFIRMATION, eraseStoredData, isEraseConfirmed } from '@/core/family/erase';
import { useAction } from '@/features/common/use-action';
import { useServices } from '@/state/services';
import { Banner } from '@/ui/components/banner';
import { Button } from '@/ui/components/button';
import { Text } from '@/ui/components/text';
import { TextField } from '@/ui/forms/text-field';
import { PageScreen } from '@/ui/layout/page-screen';

export function StartOverScreen({
  onErased,
  onCancel,
}: {
  onErased: () => void;
  onCancel: () => void;
}): ReactElement {
  const services = useServices();
  const [confirmation, setConfirmation] = useState('');
  const eraseAction = useAction(async () => {
    await eraseStoredData(services);
    onErased();
  });

  return (
    <PageScreen
      title="Start over"
      onExit={onCancel}
      footer={
        <Button
          label="Erase and start over"
          variant="danger"
          disabled={!isEraseConfirmed(confirmation)}
          onPress={eraseAction.run}
        />
      }
    >
      <Text>
        This is a job for a parent. If the data never opens, you can erase it and then restore a
        backup or set up your family again.
      </Text>
      <Banner
        tone="warning"
        title="This can’t be undone"
        message="Every profile, task, minute and photo on this device is deleted."
      />
      <TextField
        label={`Type ${ERASE_CONFIRMATION} to confirm`}
        value={confirmation}
        onChangeText={setConfirmation}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </PageScreen>
  );
}

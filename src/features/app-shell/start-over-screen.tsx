import { type ReactElement, useState } from 'react';

import { eraseStoredData } from '@/core/family/erase';
import type { PinColumns } from '@/core/pin/hash-credentials';
import { verifyStoredPin } from '@/core/pin/stored-pin';
import { EraseConfirmationPage } from '@/features/common/erase-confirmation-page';
import { PinEntry } from '@/features/common/pin/pin-entry';
import { useInlineAction } from '@/features/common/use-action';
import { useServices } from '@/state/services';
import { Banner } from '@/ui/components/banner';
import { Text } from '@/ui/components/text';
import { PageScreen } from '@/ui/layout/page-screen';

const TITLE = 'Start over';

/** `PinCheck` needs the open database and the query cache, which a failed start does not have. */
function StoredPinCheck({
  storedPin,
  onVerified,
}: {
  storedPin: PinColumns;
  onVerified: () => void;
}): ReactElement {
  const services = useServices();
  const [pin, setPin] = useState('');
  const verifyAction = useInlineAction(async (enteredPin: string) => {
    await verifyStoredPin(services, storedPin, enteredPin).finally(() => setPin(''));
    onVerified();
  });

  function handleChange(nextPin: string): void {
    setPin(nextPin);
    if (nextPin.length === storedPin.pinLength) {
      verifyAction.run(nextPin);
    }
  }

  return (
    <PinEntry
      title="Enter the parent PIN"
      error={verifyAction.errorMessage}
      value={pin}
      onChange={handleChange}
      lengthRange={{ min: storedPin.pinLength, max: storedPin.pinLength }}
    />
  );
}

interface StartOverScreenProps {
  /** `null` when the database has no readable PIN. */
  storedPin: PinColumns | null;
  onErased: () => void;
  onCancel: () => void;
}

export function StartOverScreen({
  storedPin,
  onErased,
  onCancel,
}: StartOverScreenProps): ReactElement {
  const services = useServices();
  const [isVerified, setIsVerified] = useState(false);

  if (storedPin && !isVerified) {
    return (
      <PageScreen title={TITLE} onExit={onCancel}>
        <StoredPinCheck storedPin={storedPin} onVerified={() => setIsVerified(true)} />
      </PageScreen>
    );
  }
  return (
    <EraseConfirmationPage
      title={TITLE}
      buttonLabel="Erase and start over"
      onErase={() => eraseStoredData(services).then(onErased)}
      onExit={onCancel}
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
    </EraseConfirmationPage>
  );
}

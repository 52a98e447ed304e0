import { type ReactElement, useState } from 'react';

import { useFamily } from '@/state/app-status';

import { PinEntry } from './pin-entry';
import { useSecretCheck } from './use-secret-check';

/** Asks for the current PIN and checks it on its last digit. */
export function PinCheck({
  title,
  onVerified,
}: {
  title: string;
  onVerified: (pin: string) => void;
}): ReactElement {
  const { pinLength } = useFamily();
  const [pin, setPin] = useState('');
  const { checkSecret, error, lockoutMessage } = useSecretCheck('pin', {
    onVerified,
    onRejected: () => setPin(''),
  });

  function handleChange(nextPin: string): void {
    setPin(nextPin);
    if (nextPin.length === pinLength) {
      checkSecret(nextPin);
    }
  }

  return (
    <PinEntry
      title={title}
      hint={lockoutMessage}
      error={pin === '' ? error : undefined}
      value={pin}
      onChange={handleChange}
      lengthRange={{ min: pinLength, max: pinLength }}
      disabled={lockoutMessage !== undefined}
    />
  );
}

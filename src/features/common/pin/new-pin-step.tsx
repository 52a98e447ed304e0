import { type ReactElement, useState } from 'react';

import { PIN_LENGTH_RANGE } from '@/core/pin/pin-schema';
import { type StepProps, StepScreen } from '@/features/common/step-screen';
import { Button } from '@/ui/components/button';
import { useAnnouncement } from '@/ui/components/use-announcement';
import { playHaptic } from '@/ui/motion/haptics';

import { PinEntry } from './pin-entry';

const PROMPTS = {
  choose: {
    title: 'Choose a parent PIN',
    hint: `${PIN_LENGTH_RANGE.min} to ${PIN_LENGTH_RANGE.max} digits that the children won’t guess`,
  },
  repeat: { title: 'Enter it once more', hint: 'Just to be sure' },
};

/** Asks for a new PIN twice. */
export function NewPinStep({
  title,
  onBack,
  onSubmit,
}: StepProps & { onSubmit: (pin: string) => void }): ReactElement {
  const [chosenPin, setChosenPin] = useState<string | null>(null);
  const [pin, setPin] = useState('');
  const [error, setError] = useState<string>();
  const prompt = chosenPin === null ? PROMPTS.choose : PROMPTS.repeat;
  useAnnouncement(prompt.title);

  function restartEntry(nextChosenPin: string | null): void {
    setChosenPin(nextChosenPin);
    setPin('');
  }

  function handleContinue(): void {
    if (chosenPin === null) {
      restartEntry(pin);
    } else if (pin === chosenPin) {
      onSubmit(pin);
    } else {
      playHaptic('error');
      setError('The PINs didn’t match. Start again.');
      restartEntry(null);
    }
  }

  return (
    <StepScreen
      title={title}
      onBack={chosenPin === null ? onBack : () => restartEntry(null)}
      footer={
        <Button
          label="Continue"
          disabled={pin.length < PIN_LENGTH_RANGE.min}
          onPress={handleContinue}
        />
      }
    >
      <PinEntry
        {...prompt}
        error={error}
        value={pin}
        onChange={(nextPin) => {
          setPin(nextPin);
          setError(undefined);
        }}
        lengthRange={PIN_LENGTH_RANGE}
      />
    </StepScreen>
  );
}

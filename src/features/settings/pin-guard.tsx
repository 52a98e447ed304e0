import { type ReactElement, useState } from 'react';

import { PinCheck } from '@/features/common/pin/pin-check';
import { PageScreen } from '@/ui/layout/page-screen';

interface PinGuardProps {
  title: string;
  children: (currentPin: string) => ReactElement;
}

/** Asks for the PIN again, because a child may have picked up an unlocked device. */
export function PinGuard({ title, children }: PinGuardProps): ReactElement {
  const [currentPin, setCurrentPin] = useState<string | null>(null);

  if (currentPin !== null) {
    return children(currentPin);
  }
  return (
    <PageScreen title={title}>
      <PinCheck title="Enter your current PIN" onVerified={setCurrentPin} />
    </PageScreen>
  );
}

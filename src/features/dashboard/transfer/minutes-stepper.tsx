import type { ReactElement } from 'react';

import { TRANSFER_MIN_RANGE } from '@/core/ledger/transfer-schema';
import { Stepper, type StepperProps } from '@/ui/forms/stepper';

export function MinutesStepper(props: Pick<StepperProps, 'value' | 'onChange'>): ReactElement {
  return (
    <Stepper
      {...props}
      label="Minutes"
      variant="large"
      unit="min"
      range={TRANSFER_MIN_RANGE}
      step={5}
    />
  );
}

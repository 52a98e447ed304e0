import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/ui/components/list-row';
import { spacing } from '@/ui/theme/tokens';

import { FieldError } from './field';
import { Stepper, type StepperProps } from './stepper';

export interface StepperRowProps extends Omit<StepperProps, 'variant' | 'unit'> {
  caption?: string;
  error?: string;
}

export function StepperRow({ caption, error, ...stepperProps }: StepperRowProps): ReactElement {
  return (
    <View style={error !== undefined && { paddingBottom: spacing.sm }}>
      <ListRow
        title={stepperProps.label}
        caption={caption}
        trailing={<Stepper {...stepperProps} />}
      />
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

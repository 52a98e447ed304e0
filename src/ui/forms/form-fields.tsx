import type { ReactElement } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { StepperRow, type StepperRowProps } from './stepper-row';
import { SwitchRow, type SwitchRowProps } from './switch-row';
import { TextField, type TextFieldProps } from './text-field';

/** A control's props, with its value and error supplied by react-hook-form. */
type BoundProps<Values extends FieldValues, Props extends { value: unknown }> = {
  control: Control<Values>;
  name: FieldPathByValue<Values, Props['value']>;
} & Omit<Props, 'value' | 'onChange' | 'onChangeText' | 'error'>;

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...props
}: BoundProps<Values, TextFieldProps>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormStepperRow<Values extends FieldValues>({
  control,
  name,
  ...props
}: BoundProps<Values, StepperRowProps>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <StepperRow
      {...props}
      inputRef={ref}
      value={value}
      onChange={onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormSwitchRow<Values extends FieldValues>({
  control,
  name,
  ...props
}: BoundProps<Values, SwitchRowProps>): ReactElement {
  const { field } = useController({ control, name });
  return <SwitchRow {...props} value={field.value} onChange={field.onChange} />;
}

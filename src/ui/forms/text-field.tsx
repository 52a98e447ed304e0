import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { getMaxFontScale, Text } from '@/ui/components/text';
import { createStyles } from '@/ui/theme/theme';
import { fontFamilies, radius, sizes, spacing } from '@/ui/theme/tokens';

import { Field, type FieldProps } from './field';
import { Input, type InputProps } from './input';

const COUNTER_THRESHOLD_FRACTION = 0.8;

export interface TextFieldProps
  extends FieldProps, Omit<InputProps, 'style' | 'onFocus' | 'onBlur'> {
  value: string;
  /** Shows a counter. Unlike `maxLength` it never cuts off pasted text; the schema refuses the excess. */
  characterLimit?: number;
}

export function TextField({
  label,
  isOptional,
  hint,
  error,
  characterLimit,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = [...inputProps.value].length;
  const showsCounter =
    characterLimit !== undefined &&
    (inputProps.multiline || characterCount >= characterLimit * COUNTER_THRESHOLD_FRACTION);

  return (
    <Field label={label} isOptional={isOptional} hint={hint} error={error}>
      <View
        style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        <Input
          aria-label={label}
          maxFontSizeMultiplier={getMaxFontScale('body')}
          returnKeyType={inputProps.multiline ? 'default' : 'done'}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {showsCounter && (
          <Text
            variant="caption"
            color={characterCount > characterLimit ? 'danger' : 'textSecondary'}
            align="right"
            style={styles.counter}
          >
            {`${characterCount} / ${characterLimit}`}
          </Text>
        )}
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    borderWidth: 1.5,
    borderColor: colors.hairline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  input: {
    minHeight: sizes.mainButton - 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
  },
  multiline: { minHeight: 72, maxHeight: 160, textAlignVertical: 'top' },
  counter: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
}));

import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { IconButton } from '@/ui/components/icon-button';
import { getMaxFontScale, Text } from '@/ui/components/text';
import { Row } from '@/ui/layout/stacks';
import { playHaptic } from '@/ui/motion/haptics';
import { useTheme } from '@/ui/theme/theme';
import { sizes, typography } from '@/ui/theme/tokens';

import { Input, type InputProps } from './input';
import { parseWholeNumber } from './parse-whole-number';

const DIGIT_WIDTH_EM = 0.66;
const MAX_VISIBLE_DIGIT_COUNT = 4;

const VARIANTS = {
  regular: {
    textVariant: 'heading',
    minWidth: sizes.control,
    color: 'text',
    buttonVariant: 'tinted',
  },
  large: { textVariant: 'amount', minWidth: 156, color: 'text', buttonVariant: 'tinted' },
  onSummary: { textVariant: 'hero', minWidth: 132, color: 'onSummary', buttonVariant: 'onSummary' },
  smallOnSummary: {
    textVariant: 'title',
    minWidth: 68,
    color: 'onSummary',
    buttonVariant: 'onSummary',
  },
} as const;

export interface StepperProps {
  /** Read by screen readers. */
  label: string;
  /** A typed value is passed on as it is, `NaN` or out of range, for the caller's schema to refuse. */
  value: number;
  onChange: (value: number) => void;
  range: { min: number; max: number };
  /** The buttons move to the next multiple of `step`. */
  step?: number;
  variant?: keyof typeof VARIANTS;
  unit?: string;
  inputRef?: InputProps['ref'];
}

export function Stepper({
  label,
  value,
  onChange,
  range,
  step = 1,
  variant = 'regular',
  unit,
  inputRef,
}: StepperProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const [typedText, setTypedText] = useState('');
  // The typed text stays as long as it is the source of `value`, so that "007" is not rewritten.
  const text = Object.is(parseWholeNumber(typedText), value) ? typedText : String(value);

  const { textVariant, minWidth, color, buttonVariant } = VARIANTS[variant];
  const { fontFamily, fontSize } = typography[textVariant];
  const digitWidth = fontSize * DIGIT_WIDTH_EM * Math.min(fontScale, getMaxFontScale(textVariant));
  const width = Math.max(
    sizes.control,
    Math.min(text.length, MAX_VISIBLE_DIGIT_COUNT) * digitWidth,
  );
  const stepCount = (value || 0) / step;

  function changeValue(nextValue: number): void {
    playHaptic('selection');
    setTypedText('');
    onChange(Math.min(range.max, Math.max(range.min, nextValue)));
  }

  return (
    <Row gap="xxs" justify="center">
      <IconButton
        icon={MinusIcon}
        label={`Decrease ${label}`}
        variant={buttonVariant}
        disabled={value <= range.min}
        onPress={() => changeValue((Math.ceil(stepCount) - 1) * step)}
      />
      <Row gap="xxs" justify="center" style={{ minWidth }}>
        <Input
          ref={inputRef}
          aria-label={label}
          value={text}
          onChangeText={(nextText) => {
            setTypedText(nextText);
            onChange(parseWholeNumber(nextText));
          }}
          inputMode="numeric"
          returnKeyType="done"
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          // Android selects again when `width` changes, so the second digit would replace the first.
          selectTextOnFocus={!isFocused}
          maxFontSizeMultiplier={getMaxFontScale(textVariant)}
          style={{
            color: colors[color],
            fontFamily,
            fontSize,
            width,
            minHeight: sizes.control,
            padding: 0,
            textAlign: 'center',
          }}
        />
        {unit !== undefined && (
          <Text variant="rowTitle" color="textSecondary" style={{ marginTop: fontSize / 2 }}>
            {unit}
          </Text>
        )}
      </Row>
      <IconButton
        icon={PlusIcon}
        label={`Increase ${label}`}
        variant={buttonVariant}
        disabled={value >= range.max}
        onPress={() => changeValue((Math.floor(stepCount) + 1) * step)}
      />
    </Row>
  );
}

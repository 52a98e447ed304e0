import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';

import { useTheme } from '@/ui/theme/theme';
import { sizes } from '@/ui/theme/tokens';

import type { StepperProps } from './stepper';

/** A slider over the whole numbers of `range`. */
export function Slider({
  label,
  value,
  onChange,
  range,
}: Pick<StepperProps, 'label' | 'value' | 'onChange' | 'range'>): ReactElement {
  const { colors } = useTheme();

  return (
    <NativeSlider
      accessibilityLabel={label}
      value={Math.min(range.max, value || range.min)}
      onValueChange={onChange}
      minimumValue={range.min}
      maximumValue={range.max}
      step={1}
      tapToSeek
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.controlBorder}
      thumbTintColor={colors.primary}
      style={{ height: sizes.control }}
    />
  );
}

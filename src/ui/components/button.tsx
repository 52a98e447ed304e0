import type { Icon } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Touchable } from '@/ui/motion/touchable';
import type { ColorRole } from '@/ui/theme/palettes';
import { useTheme } from '@/ui/theme/theme';
import { radius, sizes, spacing } from '@/ui/theme/tokens';

import { Text } from './text';

type ButtonVariant =
  'primary' | 'secondary' | 'plain' | 'accent' | 'onSummary' | 'danger' | 'plainDanger';

const VARIANT_COLORS: Record<ButtonVariant, { background?: ColorRole; foreground: ColorRole }> = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primaryTint', foreground: 'primary' },
  plain: { foreground: 'primary' },
  accent: { background: 'accent', foreground: 'onAccent' },
  onSummary: { background: 'summaryOverlay', foreground: 'onSummary' },
  danger: { background: 'danger', foreground: 'onDanger' },
  plainDanger: { foreground: 'danger' },
};

const SIZES = {
  large: { minHeight: sizes.mainButton, textVariant: 'rowTitle', iconSize: 20 },
  small: { minHeight: sizes.control, textVariant: 'label', iconSize: 17 },
} as const;

interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers where several buttons share it. It must contain `label`. */
  accessibilityLabel?: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: keyof typeof SIZES;
  icon?: Icon;
  iconWeight?: 'bold' | 'fill';
  disabled?: boolean;
  /** Shows a spinner. Use it for work that takes long enough to notice, not for a local command. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon: ButtonIcon,
  iconWeight = 'bold',
  disabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  const { minHeight, textVariant, iconSize } = SIZES[size];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        { minHeight, backgroundColor: background && colors[background] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {!isBusy && ButtonIcon && (
        <ButtonIcon size={iconSize} weight={iconWeight} color={colors[foreground]} />
      )}
      <Text variant={textVariant} color={foreground} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: sizes.control,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
});

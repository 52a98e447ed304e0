import type { Icon } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/ui/motion/touchable';
import type { ColorRole } from '@/ui/theme/palettes';
import { useTheme } from '@/ui/theme/theme';
import { radius, sizes } from '@/ui/theme/tokens';

const VARIANTS = {
  outline: { background: 'card', foreground: 'primary', borderWidth: 1 },
  tinted: { background: 'primaryTint', foreground: 'primary', borderWidth: 0 },
  danger: { background: 'card', foreground: 'danger', borderWidth: 1 },
  quiet: { background: 'card', foreground: 'textSecondary', borderWidth: 0 },
  onSummary: { background: 'summaryOverlay', foreground: 'onSummary', borderWidth: 0 },
} satisfies Record<string, { background: ColorRole; foreground: ColorRole; borderWidth: number }>;

interface IconButtonProps {
  icon: Icon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  disabled?: boolean;
}

export function IconButton({
  icon: ButtonIcon,
  label,
  onPress,
  variant = 'outline',
  disabled,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground, borderWidth } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: colors[background], borderColor: colors.hairline, borderWidth },
      ]}
    >
      <ButtonIcon size={20} weight="bold" color={colors[foreground]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.control,
    height: sizes.control,
    borderRadius: radius.pill,
  },
});

import type { Icon } from 'phosphor-react-native';
import type { ReactElement, ReactNode } from 'react';

import { Text } from '@/ui/components/text';
import { Touchable } from '@/ui/motion/touchable';
import { createStyles, useTheme } from '@/ui/theme/theme';
import { radius, sizes } from '@/ui/theme/tokens';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  /** A `button` chip opens a sheet of options. */
  role: 'radio' | 'checkbox' | 'button';
  isSelected: boolean;
  onPress: () => void;
  /** An avatar. */
  leading?: ReactNode;
  trailingIcon?: Icon;
  /** Grows with its neighbours to fill the row. */
  fill?: boolean;
}

export function Chip({
  label,
  accessibilityLabel = label,
  role,
  isSelected,
  onPress,
  leading,
  trailingIcon: TrailingIcon,
  fill = false,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const foreground = isSelected ? 'onPrimary' : 'text';

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[
        styles.chip,
        leading !== undefined && styles.withLeading,
        isSelected && styles.selected,
        fill && styles.fill,
      ]}
    >
      {leading}
      <Text variant="label" color={foreground} numberOfLines={1}>
        {label}
      </Text>
      {TrailingIcon && <TrailingIcon size={14} weight="bold" color={colors[foreground]} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: sizes.control,
    maxWidth: 240,
    minHeight: sizes.control,
    paddingHorizontal: 13,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  fill: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: 8 },
  withLeading: { paddingLeft: 6 },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
